-- name: GetActiveUser :one
SELECT * FROM users WHERE id = $1 AND deleted_at IS NULL;

-- name: FindUser :one
SELECT * FROM users WHERE id = sqlc.narg(id) OR email = sqlc.narg(email);

-- name: LockUserByEmail :one
SELECT * FROM users WHERE email = @email::text FOR NO KEY UPDATE;

-- The update changes nothing: it locks and returns an existing row.
-- name: LockOrCreateUser :one
INSERT INTO users (id, email, locale, created_at) VALUES (@id, @email::text, @locale, @created_at)
ON CONFLICT (email) DO UPDATE SET locale = users.locale
RETURNING *;

-- name: UpdateUserProfile :one
UPDATE users
SET full_name = coalesce(sqlc.narg(full_name), full_name),
    phone     = coalesce(sqlc.narg(phone), phone),
    locale    = coalesce(sqlc.narg(locale), locale)
WHERE id = @id AND deleted_at IS NULL
RETURNING *;

-- name: SetUserRole :exec
UPDATE users SET role = $2 WHERE id = $1;

-- Serializes the transactions that remove an admin.
-- name: LockAdminRemoval :exec
SELECT pg_advisory_xact_lock(hashtext('admin removal'), 0);

-- name: ListAdmins :many
SELECT * FROM users WHERE role = 'admin' ORDER BY email;

-- name: HasOtherAdmin :one
SELECT EXISTS (SELECT FROM users WHERE role = 'admin' AND id <> $1);

-- name: ListUserDocuments :many
SELECT * FROM documents WHERE user_id = $1 ORDER BY uploaded_at, id;
