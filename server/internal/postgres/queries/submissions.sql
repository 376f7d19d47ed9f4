-- name: GetSubmissionHistory :one
SELECT
    EXISTS (
        SELECT FROM requests WHERE requests.user_id = @user_id AND status IN ('pending', 'in_review')
    ) AS has_open_request,
    (
        SELECT count(*) FROM requests WHERE requests.user_id = @user_id AND requests.submitted_at > @since
    )::bigint AS current_version_count,
    (
        SELECT count(*) FROM requests JOIN earlier_versions ON earlier_versions.request_id = requests.id
        WHERE requests.user_id = @user_id AND requests.submitted_at > @since AND earlier_versions.submitted_at > @since
    )::bigint AS earlier_version_count;

-- name: ListInstitutionsByID :many
SELECT * FROM institutions WHERE id = ANY (@ids::uuid[]);

-- name: ListDocumentsByID :many
SELECT * FROM documents WHERE id = ANY (@ids::uuid[]);

-- name: IsReferenceCodeTaken :one
SELECT EXISTS (SELECT FROM requests WHERE reference_code = $1 AND status <> 'draft');

-- name: MarkDocumentsSubmitted :exec
UPDATE documents SET submitted = true WHERE id = ANY (@ids::uuid[]) AND NOT submitted;

-- name: ArchiveCurrentVersion :exec
INSERT INTO earlier_versions (
    request_id, version, requester_name, current_address, new_address, effective_date, institution_ids,
    document_ids, customer_references, reference_labels, user_message, admin_note, reject_reason, submitted_at, decided_at
)
SELECT
    id, version, requester_name, current_address, new_address, effective_date, institution_ids,
    document_ids, customer_references, reference_labels, user_message, admin_note, reject_reason, submitted_at, decided_at
FROM requests WHERE id = $1;

-- name: SubmitNextVersion :exec
UPDATE requests
SET status = 'pending',
    version = version + 1,
    reference_code = @reference_code,
    requester_name = @requester_name,
    current_address = @current_address,
    new_address = @new_address,
    effective_date = @effective_date,
    institution_ids = @institution_ids,
    document_ids = @document_ids,
    customer_references = @customer_references,
    reference_labels = resolve_reference_labels(@customer_references),
    user_message = @user_message,
    search_text = @search_text,
    assigned_admin_id = NULL,
    opened_at = NULL,
    admin_note = NULL,
    reject_reason = NULL,
    decided_at = NULL,
    submitted_at = @now::timestamptz,
    updated_at = @now::timestamptz
WHERE id = @id;

-- name: WithdrawRequest :exec
UPDATE requests SET status = 'withdrawn', updated_at = @now WHERE id = @id;
