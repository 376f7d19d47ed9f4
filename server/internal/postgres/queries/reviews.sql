-- name: GetClaimedRequestID :one
SELECT id FROM requests WHERE status = 'in_review' AND assigned_admin_id = @admin_id::uuid AND claim_id = @claim_id::uuid;

-- name: LockOldestPendingRequest :one
-- Skips the versions that the admin has released. OFFSET 0 keeps the subquery a lookup per request: as a join it
-- scans all of audit_events when releases are rare.
SELECT * FROM requests
WHERE status = 'pending' AND user_id <> @admin_id AND NOT EXISTS (
    SELECT FROM audit_events
    WHERE request_id = requests.id AND audit_events.version = requests.version AND action = 'released' AND actor_id = @admin_id
    OFFSET 0
)
ORDER BY coalesce(decided_at, submitted_at), requests.id
LIMIT 1
FOR NO KEY UPDATE SKIP LOCKED;

-- name: LockEarliestReleasedRequest :one
-- Sorts every pending request, so it is only for when LockOldestPendingRequest finds none.
SELECT * FROM requests
WHERE status = 'pending' AND user_id <> @admin_id
ORDER BY (SELECT max(sequence) FROM audit_events WHERE request_id = requests.id AND action = 'released' AND actor_id = @admin_id)
LIMIT 1
FOR NO KEY UPDATE SKIP LOCKED;

-- name: AssignRequest :exec
UPDATE requests
SET status = 'in_review', assigned_admin_id = @admin_id::uuid, claim_id = @claim_id,
    opened_at = @now::timestamptz, updated_at = @now::timestamptz
WHERE id = @id;

-- name: LockAdminReviews :many
SELECT * FROM requests WHERE status = 'in_review' AND assigned_admin_id = @admin_id::uuid ORDER BY id FOR NO KEY UPDATE;

-- name: LockExpiredReviews :many
SELECT * FROM requests
WHERE status = 'in_review' AND opened_at <= @opened_by::timestamptz
LIMIT @row_limit
FOR NO KEY UPDATE SKIP LOCKED;

-- name: ReleaseRequest :exec
UPDATE requests SET status = 'pending', assigned_admin_id = NULL, opened_at = NULL, updated_at = @now WHERE id = @id;

-- name: DecideRequest :one
UPDATE requests
SET status = @status,
    admin_note = @admin_note,
    reject_reason = @reject_reason,
    attach_documents = @attach_documents,
    decided_at = @now::timestamptz,
    updated_at = @now::timestamptz
WHERE id = @id
RETURNING *;

-- name: GetReviewContext :one
SELECT
    coalesce(requester.email, '')::text AS requester_email,
    requester.phone AS requester_phone,
    requester.locale AS requester_locale,
    (requester.deleted_at IS NOT NULL)::boolean AS requester_deleted,
    assignee.full_name AS assignee_name,
    coalesce((
        SELECT previous.requester_name FROM requests previous
        WHERE previous.user_id = requests.user_id AND previous.status = 'approved'
            AND previous.id <> requests.id AND previous.submitted_at <= requests.submitted_at
        ORDER BY previous.submitted_at DESC, previous.id DESC
        LIMIT 1
    ), '')::text AS last_approved_name,
    ARRAY(
        SELECT own.id FROM documents own
        WHERE own.request_id = requests.id AND own.id = ANY (requests.document_ids) AND EXISTS (
            SELECT FROM documents other
            WHERE other.sha256 = own.sha256 AND other.submitted AND other.user_id <> own.user_id
        )
    )::uuid[] AS reused_document_ids,
    (
        SELECT coalesce(jsonb_object_agg(actor.id, actor.full_name), '{}') FROM users actor
        WHERE actor.deleted_at IS NULL
            AND actor.id = ANY (ARRAY(SELECT actor_id FROM audit_events WHERE audit_events.request_id = requests.id))
    )::jsonb AS actor_names,
    (
        SELECT coalesce(jsonb_object_agg(removed.id, removed.file_name), '{}') FROM documents removed
        WHERE removed.request_id = requests.id AND removed.submitted AND removed.id <> ALL (requests.document_ids)
    )::jsonb AS removed_file_names
FROM requests
JOIN users requester ON requester.id = requests.user_id
LEFT JOIN users assignee ON assignee.id = requests.assigned_admin_id
WHERE requests.id = $1;
