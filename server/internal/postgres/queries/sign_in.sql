-- name: UpsertSignInAttempt :one
INSERT INTO sign_in_attempts (id, code_challenge, state, email, expires_at, session_id) VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (code_challenge, state, email) DO UPDATE SET expires_at = excluded.expires_at
RETURNING *;

-- The current attempt is the one that was sent a code last.
-- name: GetCurrentSignInAttempt :one
SELECT sign_in_attempts.*
FROM sign_in_attempts
JOIN verification_codes ON verification_codes.attempt_id = sign_in_attempts.id
WHERE code_challenge = @code_challenge AND state = @state AND sign_in_attempts.expires_at > @now
ORDER BY verification_codes.sequence DESC
LIMIT 1;

-- name: LockSignInAttempt :one
SELECT * FROM sign_in_attempts WHERE id = $1 FOR UPDATE;

-- name: CountWrongEntry :exec
UPDATE sign_in_attempts SET wrong_entry_count = wrong_entry_count + 1 WHERE id = $1;

-- name: DeleteSignInAttempts :exec
DELETE FROM sign_in_attempts WHERE code_challenge = $1 AND state = $2;

-- Inserts nothing if the attempt has ended meanwhile.
-- name: InsertVerificationCode :exec
INSERT INTO verification_codes (attempt_id, code_hmac, expires_at)
SELECT id, @code_hmac, @expires_at FROM sign_in_attempts WHERE id = @attempt_id FOR KEY SHARE;

-- name: ListLatestVerificationCodes :many
SELECT * FROM verification_codes WHERE attempt_id = @attempt_id ORDER BY sequence DESC LIMIT @max_count;

-- name: InsertAuthorizationCode :exec
INSERT INTO authorization_codes (code_hmac, code_challenge, email, locale, expires_at) VALUES ($1, $2, $3, $4, $5);

-- name: ConsumeAuthorizationCode :one
DELETE FROM authorization_codes WHERE code_hmac = $1 RETURNING *;

-- name: DeleteExpiredSignInAttempts :exec
DELETE FROM sign_in_attempts WHERE expires_at <= @now;

-- name: DeleteExpiredAuthorizationCodes :exec
DELETE FROM authorization_codes WHERE expires_at <= @now;
