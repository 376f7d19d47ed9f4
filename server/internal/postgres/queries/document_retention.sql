-- name: LockExpiredMoves :many
-- Locks the requesters, whose lock a submission and a resend also take. A move is skipped while its requester is
-- locked, and while an email with its documents is queued. OFFSET 0 keeps the subquery a lookup per move.
SELECT settled_moves.move_id FROM settled_moves
JOIN requests ON requests.id = settled_moves.move_id
JOIN users ON users.id = requests.user_id
WHERE settled_at <= @cutoff AND NOT EXISTS (
    SELECT FROM queued_attachment_moves WHERE queued_attachment_moves.move_id = settled_moves.move_id OFFSET 0
)
ORDER BY settled_at
LIMIT @row_limit
FOR NO KEY UPDATE OF users SKIP LOCKED;

-- name: DeleteExpiredMoves :many
-- Repeats the conditions of LockExpiredMoves, whose snapshot predates its locks.
DELETE FROM settled_moves
WHERE settled_moves.move_id = ANY (@ids::uuid[]) AND settled_at <= @cutoff AND NOT EXISTS (
    SELECT FROM queued_attachment_moves WHERE queued_attachment_moves.move_id = settled_moves.move_id OFFSET 0
)
RETURNING move_id;

-- name: DeleteSubmittedDocumentsOfMoves :many
DELETE FROM documents
WHERE submitted AND request_id = ANY (ARRAY(SELECT id FROM requests WHERE move_id = ANY (@move_ids::uuid[])))
RETURNING request_id, user_id, storage_path;
