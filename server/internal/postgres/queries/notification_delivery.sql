-- name: InsertNotifications :many
INSERT INTO notifications (id, request_id, institution_id, attach_documents, updated_at)
SELECT gen_random_uuid(), @request_id::uuid, unnest(@institution_ids::uuid[]), @attach_documents::boolean, @now::timestamptz
RETURNING *;

-- name: LockNotificationRequester :one
SELECT users.*
FROM notifications
JOIN requests ON requests.id = notifications.request_id
JOIN users ON users.id = requests.user_id
WHERE notifications.id = $1
FOR NO KEY UPDATE OF users;

-- name: LockNotification :one
SELECT * FROM notifications WHERE id = $1 FOR NO KEY UPDATE;

-- name: ListAttachedDocuments :many
SELECT * FROM documents WHERE id = ANY(@ids::uuid[]) ORDER BY array_position(@ids::uuid[], id);

-- name: StartDeliveryAttempt :exec
-- An attempt that was reported as failed may have been answered. The answer is discarded if recipient_email changes.
UPDATE notifications
SET recipient_email = @recipient_email::text, token_hash = @token_hash, token_expires_at = @token_expires_at::timestamptz,
    institution_response = CASE WHEN recipient_email = @recipient_email::text THEN institution_response END,
    institution_note = CASE WHEN recipient_email = @recipient_email::text THEN institution_note END,
    responded_at = CASE WHEN recipient_email = @recipient_email::text THEN responded_at END
WHERE id = @id;

-- name: RecordDeliveryOutcome :exec
UPDATE notifications
SET status = @status, attempts = @attempts, provider_message_id = @provider_message_id, last_error = @last_error,
    failure_cause = @failure_cause, next_attempt_at = @next_attempt_at, sent_at = @sent_at, updated_at = @now
WHERE id = @id;

-- name: RequeueNotifications :many
UPDATE notifications
SET status = 'queued', cycle = cycle + 1, attempts = 0,
    attach_documents = attach_documents AND NOT @drop_attachments::boolean,
    provider_message_id = NULL, last_error = NULL, failure_cause = NULL,
    next_attempt_at = NULL, sent_at = NULL, token_hash = NULL, token_expires_at = NULL, updated_at = @now
WHERE id = ANY(@ids::uuid[])
RETURNING *;

-- name: ListFailedNotifications :many
-- A deleted requester's emails cannot be resent, so neither this list nor GetQueueCounts includes them.
SELECT sqlc.embed(notifications), requests.reference_code, requests.requester_name,
       institutions.name AS institution_name, institutions.email AS institution_email
FROM notifications
JOIN requests ON requests.id = notifications.request_id
JOIN institutions ON institutions.id = notifications.institution_id
WHERE notifications.status = 'failed' AND NOT requester_deleted
  AND (notifications.updated_at, notifications.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY notifications.updated_at DESC, notifications.id DESC
LIMIT @row_limit;
