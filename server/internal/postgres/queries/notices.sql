-- name: GetNoticeSource :one
SELECT sqlc.embed(notifications), sqlc.embed(requests), sqlc.embed(institutions),
       (users.deleted_at IS NOT NULL)::boolean AS requester_deleted
FROM notifications
JOIN requests ON requests.id = notifications.request_id
JOIN users ON users.id = requests.user_id
JOIN institutions ON institutions.id = notifications.institution_id
WHERE notifications.id = $1;

-- name: FindNotificationByToken :one
-- An attempt that was reported as failed may have been delivered all the same. Its token is valid only until the
-- institution's address changes, because no revocation is offered for it.
SELECT notifications.id
FROM notifications JOIN institutions ON institutions.id = notifications.institution_id
WHERE token_hash = $1 AND (notifications.status = 'sent' OR recipient_email = institutions.email);

-- name: RecordInstitutionResponse :exec
UPDATE notifications
SET institution_response = @response, institution_note = @note, responded_at = @now::timestamptz, updated_at = @now
WHERE id = @id;

-- name: ListMisdirectedNotices :many
SELECT notifications.id, requests.user_id
FROM notifications
JOIN institutions ON institutions.id = notifications.institution_id
JOIN requests ON requests.id = notifications.request_id
JOIN users ON users.id = requests.user_id
WHERE institution_id = @institution_id AND token_hash IS NOT NULL AND token_expires_at > @now::timestamptz
  AND notifications.status = 'sent' AND recipient_email <> institutions.email AND users.deleted_at IS NULL;

-- name: LockRequesters :exec
SELECT id FROM users WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: RevokeNotices :many
-- An answer came from the wrong recipient, so it is discarded with the token.
UPDATE notifications
SET status = 'failed', failure_cause = 'link_revoked', token_hash = NULL, token_expires_at = NULL, sent_at = NULL,
    institution_response = NULL, institution_note = NULL, responded_at = NULL, updated_at = @now
WHERE id = ANY(@ids::uuid[])
RETURNING *;
