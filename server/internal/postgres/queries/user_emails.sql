-- name: ListInstitutionNames :many
SELECT name FROM institutions WHERE id = ANY(@ids::uuid[]) ORDER BY name_key;

-- name: ClaimAdminDigests :many
-- A pending request has no decided_at: the coalesce only selects the queue's index.
INSERT INTO admin_digests (admin_id, queued_at)
SELECT users.id, @now::timestamptz
FROM users
WHERE users.role = 'admin' AND users.deleted_at IS NULL AND EXISTS (
    SELECT 1 FROM requests
    WHERE requests.status = 'pending' AND coalesce(decided_at, submitted_at) < @submitted_before::timestamptz
      AND requests.user_id <> users.id
)
ORDER BY users.id
ON CONFLICT (admin_id) DO UPDATE SET queued_at = excluded.queued_at
WHERE admin_digests.queued_at <= @previous_digest_until::timestamptz
RETURNING admin_id;

-- name: SummarizePendingRequests :one
SELECT count(*) AS request_count, min(submitted_at)::timestamptz AS oldest_submitted_at
FROM requests
WHERE status = 'pending' AND user_id <> @admin_id
HAVING count(*) > 0;

-- name: FindOpenResponse :one
SELECT sqlc.embed(notices), users.email::text AS email, users.locale
FROM notices
JOIN requests ON requests.id = notices.request_id
JOIN users ON users.id = requests.user_id
WHERE notices.id = @notice_id AND notices.response = @response::institution_response
    AND notices.sorted_at IS NULL AND notices.superseded_at IS NULL AND users.deleted_at IS NULL;
