-- name: ListNoticeHistory :many
-- was_notified is true if the institution holds the notice, or may hold it.
SELECT sqlc.embed(notices), requests.move_id, (notices.is_accepted OR EXISTS (
    SELECT FROM deliveries
    WHERE deliveries.notice_id = notices.id AND deliveries.recipient_email = institutions.email
        AND deliveries.failure_cause IS DISTINCT FROM 'bounced'
        AND (deliveries.is_sending OR deliveries.was_interrupted OR deliveries.sent_at IS NOT NULL)
))::boolean AS was_notified
FROM requests
JOIN notices ON notices.request_id = requests.id
JOIN institutions ON institutions.id = notices.institution_id
WHERE requests.user_id = @user_id AND notices.institution_id = ANY (@institution_ids::uuid[])
ORDER BY notices.sequence, notices.approved_at;

-- name: ListNoticesByID :many
SELECT * FROM notices WHERE id = ANY (@ids::uuid[]) ORDER BY array_position(@ids::uuid[], id);

-- name: InsertNotices :copyfrom
INSERT INTO notices (
    id, request_id, institution_id, kind, earlier_notice_ids, reissue_count, institution_name, requester_name,
    reference_code, reference_label, customer_reference, current_address, new_address, effective_date, approved_at,
    cancelled_at, requester_deleted, household_members, is_household_only, end_date
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20);

-- name: InsertFirstDeliveries :many
-- A reissue has no attachments once retention has erased the request's documents.
INSERT INTO deliveries (notice_id, kind, attach_documents, created_at, updated_at)
SELECT notices.id, 'initial',
    @attach_documents::boolean AND EXISTS (SELECT FROM documents WHERE documents.request_id = notices.request_id AND submitted),
    @now::timestamptz, @now::timestamptz
FROM notices WHERE notices.id = ANY (@notice_ids::uuid[])
ORDER BY notices.sequence
RETURNING *;

-- name: SupersedeNotices :exec
UPDATE notices SET superseded_at = @now::timestamptz WHERE id = ANY (@ids::uuid[]);

-- name: SupersedePeople :exec
UPDATE notices SET is_requester_superseded = @is_requester_superseded, household_members = @household_members WHERE id = @id;

-- name: CancelMoveNotices :many
UPDATE notices SET cancelled_at = @now::timestamptz
FROM requests
WHERE requests.id = notices.request_id AND requests.move_id = @move_id AND notices.cancelled_at IS NULL
RETURNING notices.institution_id, requests.user_id;

-- name: SetNoticeSortedAt :exec
UPDATE notices SET sorted_at = @sorted_at WHERE id = @id;
