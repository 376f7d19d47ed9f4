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

-- name: DecideRequest :exec
WITH decided AS (
    UPDATE requests
    SET status = @status, attach_documents = @attach_documents, decided_at = @now::timestamptz, updated_at = @now::timestamptz
    WHERE id = @id
    RETURNING id, version, decided_at
)
UPDATE request_versions
SET admin_note = @admin_note, reject_reason = @reject_reason, decided_at = decided.decided_at
FROM decided
WHERE request_id = decided.id AND request_versions.version = decided.version;

-- name: GetReviewContext :one
SELECT
    coalesce(requester.email, '')::text AS requester_email,
    requester.phone AS requester_phone,
    requester.locale AS requester_locale,
    (requester.deleted_at IS NOT NULL)::boolean AS requester_deleted,
    assignee.full_name AS assignee_name,
    coalesce((
        SELECT previous.requester_name FROM submitted_requests previous
        WHERE previous.user_id = requests.user_id AND previous.status = 'approved'
            AND previous.id <> requests.id AND previous.submitted_at <= requests.submitted_at
        ORDER BY previous.submitted_at DESC, previous.id DESC
        LIMIT 1
    ), '')::text AS last_approved_name,
    ARRAY(
        SELECT own.id FROM documents own
        WHERE own.request_id = requests.id AND own.id = ANY (current_version.document_ids) AND EXISTS (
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
        WHERE removed.request_id = requests.id AND removed.submitted AND removed.id <> ALL (current_version.document_ids)
    )::jsonb AS removed_file_names
FROM requests
JOIN request_versions current_version ON current_version.request_id = requests.id AND current_version.version = requests.version
JOIN users requester ON requester.id = requests.user_id
LEFT JOIN users assignee ON assignee.id = requests.assigned_admin_id
WHERE requests.id = $1;

-- name: ListApprovedProofs :many
-- Returns, for each current document of the request, the latest earlier approval of the same bytes for the same user.
-- A cancelled move does not count, since its requester may have cancelled it while a fraud report was open.
SELECT DISTINCT ON (own.id)
    own.id AS document_id, approved.id AS request_id, approved.reference_code, approved.decided_at::timestamptz AS approved_at
FROM requests
JOIN documents own ON own.request_id = requests.id AND own.id = ANY (@document_ids::uuid[])
JOIN requests approved ON approved.user_id = requests.user_id AND approved.submitted_at <= requests.submitted_at
JOIN request_versions ON request_versions.request_id = approved.id AND request_versions.version = approved.version
JOIN documents earlier ON earlier.request_id = approved.id AND earlier.sha256 = own.sha256
WHERE requests.id = @request_id AND approved.id <> requests.id AND approved.status = 'approved' AND approved.cancelled_at IS NULL
    AND earlier.id = ANY (request_versions.document_ids)
ORDER BY own.id, approved.submitted_at DESC;

-- name: ListRepeatedInstitutionIDs :many
SELECT DISTINCT institution_id FROM notices JOIN requests ON requests.id = request_id
WHERE requests.move_id = @move_id AND requests.id <> @request_id AND requests.submitted_at <= @submitted_at::timestamptz
    AND institution_id = ANY (@institution_ids::uuid[])
ORDER BY institution_id;

-- name: ListSimilarRequests :many
-- The inner limit bounds the work for a key that many requests share. A match of the name and address has no
-- institution_id, and takes precedence over a match of a reference in the same request.
SELECT DISTINCT ON (matches.submitted_at, matches.id) matches.id::uuid AS id, matches.reference_code::text AS reference_code, own.institution_id
FROM request_match_keys own, LATERAL (
    SELECT requests.id, requests.reference_code, other.submitted_at
    FROM request_match_keys other JOIN requests ON requests.id = other.request_id
    WHERE other.match_key = own.match_key AND other.submitted_at > @since::timestamptz AND requests.user_id <> @user_id
    ORDER BY other.submitted_at DESC
    LIMIT @row_limit
) matches
WHERE own.request_id = @request_id
ORDER BY matches.submitted_at DESC, matches.id, own.institution_id NULLS FIRST
LIMIT @row_limit;
