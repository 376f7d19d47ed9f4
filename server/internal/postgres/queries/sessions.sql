-- name: GetSessionCaller :one
SELECT sessions.user_id, sessions.expires_at, users.role
FROM sessions
JOIN users ON users.id = sessions.user_id
WHERE sessions.id = @id AND sessions.expires_at > @now;

-- name: UpsertSession :exec
INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (id) DO UPDATE SET user_id = excluded.user_id, expires_at = excluded.expires_at;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;
