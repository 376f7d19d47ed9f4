-- Rows are locked in the order user, request, then documents and notices. A check that depends on a
-- lock belongs in a later statement: at READ COMMITTED, a waiting statement keeps its old snapshot.
-- NO KEY UPDATE lets other transactions insert rows that reference the locked one.

-- name: LockUser :one
SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockRequest :one
SELECT * FROM requests WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockRequester :exec
SELECT users.id FROM users WHERE users.id = (SELECT user_id FROM requests WHERE requests.id = $1) FOR NO KEY UPDATE;
