-- name: ListMoveInstitutionIDs :many
SELECT DISTINCT institution_id FROM notices JOIN requests ON requests.id = request_id
WHERE requests.move_id = $1
ORDER BY institution_id;

-- name: ListEarlierMoveContents :many
SELECT content FROM submitted_requests
WHERE move_id = @move_id AND status = 'approved' AND id <> @request_id
    AND (sqlc.narg(submitted_at)::timestamptz IS NULL OR submitted_at <= sqlc.narg(submitted_at))
ORDER BY submitted_at, id;

-- name: ListMoveRequestIDs :many
SELECT id FROM requests WHERE move_id = $1;

-- name: ReplaceMoveRequests :many
UPDATE requests SET replaced_by_request_id = @correction_id::uuid, updated_at = @now
WHERE move_id = @move_id AND status = 'approved' AND replaced_by_request_id IS NULL AND id <> @correction_id::uuid
RETURNING id;

-- name: CancelMoveRequests :many
UPDATE requests SET cancelled_at = @now::timestamptz, is_recalled = @is_recalled, updated_at = @now::timestamptz
WHERE move_id = @move_id
RETURNING *;
