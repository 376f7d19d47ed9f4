-- name: LockNoticeRequesters :exec
-- In this and the next two queries, the subquery hides the length of ids from the planner, which would otherwise plan each call anew.
SELECT users.id FROM users
WHERE users.id IN (
    SELECT user_id FROM notices JOIN requests ON requests.id = request_id WHERE notices.id = ANY ((SELECT @ids::uuid[])::uuid[])
)
ORDER BY users.id
FOR NO KEY UPDATE;

-- name: LockNotices :exec
-- A notice's lock also covers its deliveries.
SELECT id FROM notices WHERE id = ANY ((SELECT @ids::uuid[])::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: ListNoticeRecords :many
SELECT sqlc.embed(notices), sqlc.embed(deliveries), requests.user_id, request_versions.document_ids,
    institutions.email AS institution_email, requests.move_id,
    ARRAY(SELECT linked.id FROM requests linked WHERE linked.move_id = requests.move_id)::uuid[] AS move_request_ids
FROM notices
JOIN deliveries ON deliveries.notice_id = notices.id AND deliveries.sequence = notices.delivery_sequence
JOIN requests ON requests.id = notices.request_id
JOIN request_versions ON request_versions.request_id = requests.id AND request_versions.version = requests.version
JOIN institutions ON institutions.id = notices.institution_id
WHERE notices.id = ANY ((SELECT @ids::uuid[])::uuid[])
ORDER BY notices.id;

-- name: GetNoticeState :one
SELECT * FROM notice_states WHERE id = $1;

-- name: FindNoticeByToken :one
-- An attempt that was reported as failed may have been delivered all the same. Its token is valid only until the
-- institution's address changes, because it is not among the misdirected notices that an admin is offered.
SELECT sqlc.embed(notices), institutions.email AS institution_email
FROM notices JOIN institutions ON institutions.id = notices.institution_id
WHERE (token_hash = $1 OR reminder_token_hash = $1) AND (is_accepted OR recipient_email = institutions.email);

-- name: IssueLink :exec
UPDATE notices
SET recipient_email = @recipient_email::text, token_hash = @token_hash, token_expires_at = @token_expires_at::timestamptz
WHERE id = @id;

-- name: AcceptLink :exec
UPDATE notices
SET is_accepted = true, migrated_at = NULL,
    reminder_delay_started_at = CASE WHEN reminded_at IS NULL AND kind <> 'cancellation' THEN @now::timestamptz END
WHERE id = @id;

-- name: CloseLinks :exec
UPDATE notices
SET token_generation = token_generation + 1, token_hash = NULL, reminder_token_hash = NULL, token_expires_at = NULL
WHERE id = ANY (@ids::uuid[]);

-- name: DiscardRecipients :exec
-- Forgets that the notices reached recipient_email, and discards the responses that came from there.
WITH discarded AS (
    UPDATE notices
    SET is_accepted = false, response = NULL, response_note = NULL, responded_at = NULL, reminder_token_hash = NULL
    WHERE notices.id = ANY (@ids::uuid[])
    RETURNING notices.id, request_id
)
UPDATE audit_events SET is_discarded = true
FROM discarded
WHERE audit_events.request_id = discarded.request_id AND audit_events.notice_id = discarded.id
    AND action = 'institution_responded';

-- name: RecordResponse :exec
UPDATE notices
SET response = @response, response_note = @note, responded_at = @now::timestamptz, sorted_at = NULL
WHERE id = @id;

-- name: ListMisdirectedNotices :many
SELECT id, recipient_email::text, (response IS NOT NULL)::boolean AS has_response
FROM misdirected_notices
WHERE institution_id = @institution_id AND token_expires_at > @now::timestamptz
ORDER BY recipient_email;

-- name: CountMisdirectedNotices :many
-- The subquery makes the planner search the index once per institution, and not scan every notice.
SELECT listed.id::uuid AS institution_id, (
    SELECT count(*) FROM misdirected_notices WHERE institution_id = listed.id AND token_expires_at > @now::timestamptz
) AS notice_count
FROM (SELECT unnest(@institution_ids::uuid[]) AS id) listed;
