-- name: ListRequestDeliveries :many
SELECT deliveries.* FROM deliveries JOIN notices ON notices.id = notice_id
WHERE request_id = $1
ORDER BY notices.sequence, deliveries.created_at, deliveries.sequence;

-- name: FindDeliveryByMessageID :one
SELECT * FROM deliveries WHERE message_id = @message_id::text;

-- name: ListAttachedDocuments :many
SELECT * FROM documents WHERE id = ANY(@ids::uuid[]) ORDER BY array_position(@ids::uuid[], id);

-- name: AppendDeliveries :many
-- A delivery has no attachments once retention has erased the request's documents.
WITH advanced AS (
    UPDATE notices SET delivery_sequence = delivery_sequence + 1 WHERE notices.id = ANY (@notice_ids::uuid[])
    RETURNING id, request_id, delivery_sequence
)
INSERT INTO deliveries (notice_id, sequence, kind, attach_documents, created_at, updated_at)
SELECT advanced.id, delivery_sequence, 'resend',
    previous.attach_documents AND NOT @drop_attachments::boolean
        AND EXISTS (SELECT FROM documents WHERE documents.request_id = advanced.request_id AND submitted),
    @now::timestamptz, @now::timestamptz
FROM advanced JOIN deliveries previous ON previous.notice_id = advanced.id AND previous.sequence = delivery_sequence - 1
RETURNING *;

-- name: ArchiveDeliveries :exec
UPDATE deliveries SET is_archived = true WHERE notice_id = ANY (@notice_ids::uuid[]) AND NOT is_archived;

-- name: StopQueuedDeliveries :exec
-- Each keeps the cause of its last attempt. Without one, its process died mid-send.
UPDATE deliveries
SET status = 'failed', failure_cause = coalesce(failure_cause, 'interrupted'), is_sending = false,
    next_attempt_at = NULL, updated_at = @now
WHERE notice_id = ANY (@notice_ids::uuid[]) AND status = 'queued';

-- name: SupersedeQueuedDeliveries :exec
-- A delivery that is being sent stays queued until its attempt has an outcome.
UPDATE deliveries
SET status = 'failed', failure_cause = 'superseded', next_attempt_at = NULL, updated_at = @now
WHERE notice_id = ANY (@notice_ids::uuid[]) AND status = 'queued' AND NOT is_sending;

-- name: RevokeDeliveries :exec
UPDATE deliveries
SET status = 'failed', failure_cause = 'link_revoked', is_sending = false, next_attempt_at = NULL, updated_at = @now
FROM notices
WHERE notices.id = ANY (@notice_ids::uuid[]) AND notice_id = notices.id AND deliveries.sequence = delivery_sequence;

-- name: IsSupersededNoticeBeingSent :one
SELECT EXISTS (
    SELECT FROM requests
    JOIN notices ON notices.request_id = requests.id
    JOIN deliveries ON deliveries.notice_id = notices.id
    WHERE user_id = @user_id AND institution_id = @institution_id AND is_sending AND (superseded_at IS NOT NULL OR (
        notices.sequence < @sequence AND (is_requester_superseded OR household_members @> '[{"isSuperseded": true}]')
    ))
);

-- name: StartDeliveryAttempt :exec
-- If is_sending is already true, the process of the previous attempt died.
UPDATE deliveries
SET recipient_email = @recipient_email::text, message_id = @message_id::text, is_bounce_tracked = @is_bounce_tracked,
    was_interrupted = was_interrupted OR is_sending, is_sending = true
WHERE notice_id = @notice_id AND sequence = @sequence;

-- name: RecordDeliveryOutcome :exec
UPDATE deliveries
SET status = @status, attempts = @attempts, is_sending = false, last_error = @last_error, failure_cause = @failure_cause,
    was_interrupted = was_interrupted OR @is_interrupted::boolean, next_attempt_at = @next_attempt_at,
    sent_at = @sent_at, updated_at = @now
WHERE notice_id = @notice_id AND sequence = @sequence;

-- name: RecordDeliveryBounce :exec
-- A bounce proves that the relay accepted an attempt, also one whose outcome is not yet recorded.
UPDATE deliveries
SET status = 'failed', failure_cause = 'bounced', last_error = @reason, attempts = attempts + is_sending::integer,
    is_sending = false, next_attempt_at = NULL, sent_at = coalesce(sent_at, @now), updated_at = @now
WHERE message_id = @message_id::text;

-- name: HasSentDelivery :one
SELECT EXISTS (SELECT FROM deliveries WHERE notice_id = $1 AND recipient_email = $2 AND status = 'sent');

-- name: ListFailedNotices :many
-- The query is planned on every call, and with joins in place of the subqueries that takes longer than running it.
SELECT sqlc.embed(notice_states),
    (SELECT reference_code FROM notices WHERE notices.id = notice_states.id) AS reference_code,
    (SELECT email FROM institutions WHERE institutions.id = notice_states.institution_id) AS institution_email,
    EXISTS (SELECT FROM documents WHERE documents.request_id = notice_states.request_id AND submitted OFFSET 0) AS has_documents
FROM notice_states
WHERE notice_states.status = 'failed' AND NOT is_archived
  AND (notice_states.updated_at, notice_states.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY notice_states.updated_at DESC, notice_states.id DESC
LIMIT @row_limit;

-- name: CountFailedNoticesByInstitution :many
-- Only a notice's current delivery can be unarchived, so this query and the next need no join to notices.
SELECT institutions.id AS institution_id, institutions.name AS institution_name, counts.notice_count
FROM (
    SELECT failed_institution_id, count(*) AS notice_count FROM deliveries
    WHERE status = 'failed' AND NOT is_archived
    GROUP BY failed_institution_id
) counts
JOIN institutions ON institutions.id = counts.failed_institution_id
ORDER BY institutions.name_key;

-- name: ListFailedNoticeIDs :many
SELECT notice_id FROM deliveries
WHERE status = 'failed' AND NOT is_archived
  AND (sqlc.narg(institution_id)::uuid IS NULL OR failed_institution_id = sqlc.narg(institution_id))
ORDER BY updated_at, notice_id;
