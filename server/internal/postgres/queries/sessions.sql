-- name: ListSessionCallers :many
-- The subquery hides the length of ids from the planner, which would otherwise plan each call anew.
SELECT id, user_id, role, last_used_at, ends_at FROM session_states WHERE id = ANY ((SELECT @ids::uuid[])::uuid[]);

-- name: GetSessionOwner :one
SELECT user_id FROM sessions WHERE id = $1;

-- name: ListUserSessions :many
SELECT * FROM session_states
WHERE user_id = @user_id AND ends_at > @now AND (created_at, id) < (@before_created_at::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- Skips a locked row, so that concurrent calls of one session do not wait for each other.
-- name: RecordSessionUse :exec
UPDATE sessions SET last_used_at = @now::timestamptz, idle_expires_at = @idle_expires_at
WHERE id = (SELECT used.id FROM sessions used WHERE used.id = @id FOR NO KEY UPDATE SKIP LOCKED);

-- name: UpsertSession :exec
INSERT INTO sessions (id, user_id, device_type, created_at, last_used_at, expires_at, idle_expires_at)
VALUES (@id, @user_id, @device_type, @created_at::timestamptz, @created_at::timestamptz, @expires_at, @idle_expires_at)
ON CONFLICT (id) DO UPDATE SET user_id = excluded.user_id, expires_at = excluded.expires_at;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id;

-- name: DeleteEndedUserSessions :exec
DELETE FROM sessions WHERE id IN (SELECT ended.id FROM session_states ended WHERE ended.user_id = @user_id AND ended.ends_at <= @now);

-- name: DeleteIdleAdminSessions :exec
DELETE FROM sessions WHERE idle_expires_at <= @now AND user_id IN (SELECT users.id FROM users WHERE role = 'admin');
