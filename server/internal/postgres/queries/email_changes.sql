-- name: DeleteLockedEmailChangeAttempts :exec
DELETE FROM sign_in_attempts WHERE session_id = @session_id::uuid AND wrong_entry_count >= @max_wrong_entries;

-- name: DeleteOtherEmailChangeAttempts :exec
DELETE FROM sign_in_attempts WHERE session_id = @session_id::uuid AND id <> @kept_attempt_id;

-- name: SetUserEmail :one
UPDATE users SET email = @email::text WHERE id = @id RETURNING *;

-- name: ListSearchTextSources :many
SELECT requests.id, requests.reference_code, request_versions.requester_name, request_versions.content
FROM requests
JOIN request_versions ON request_versions.request_id = requests.id AND request_versions.version = requests.version
WHERE requests.user_id = $1
ORDER BY requests.id;

-- name: SetSearchText :exec
UPDATE requests SET search_text = $2 WHERE id = $1;

-- name: InsertEmailChangeAlert :exec
INSERT INTO email_change_alerts (id, user_id, old_email) VALUES ($1, $2, $3);

-- name: GetEmailChangeAlert :one
SELECT email_change_alerts.old_email, users.locale
FROM email_change_alerts JOIN users ON users.id = email_change_alerts.user_id
WHERE email_change_alerts.id = $1;

-- name: DeleteEmailChangeAlert :exec
DELETE FROM email_change_alerts WHERE id = $1;

-- name: DeleteUserEmailChangeAlerts :exec
DELETE FROM email_change_alerts WHERE user_id = $1;
