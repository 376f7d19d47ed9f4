-- name: GetSubmissionHistory :one
SELECT
    EXISTS (
        SELECT FROM requests WHERE requests.user_id = @user_id AND status IN ('pending', 'in_review')
    ) AS has_open_request,
    (
        SELECT count(*) FROM requests JOIN request_versions ON request_versions.request_id = requests.id
        WHERE requests.user_id = @user_id AND requests.submitted_at > @since AND request_versions.submitted_at > @since
    )::bigint AS version_count;

-- name: IsReferenceCodeTaken :one
SELECT EXISTS (SELECT FROM requests WHERE reference_code = $1 AND status <> 'draft');

-- name: MarkDocumentsSubmitted :exec
UPDATE documents SET submitted = true WHERE id = ANY (@ids::uuid[]) AND NOT submitted;

-- name: SubmitNextVersion :exec
WITH submitted AS (
    UPDATE requests
    SET status = 'pending',
        version = requests.version + 1,
        reference_code = @reference_code,
        corrects_request_id = sqlc.narg(corrects_request_id),
        extends_request_id = sqlc.narg(extends_request_id),
        first_request_id = (
            SELECT linked.move_id FROM requests linked
            WHERE linked.id = coalesce(sqlc.narg(corrects_request_id)::uuid, sqlc.narg(extends_request_id)::uuid)
        ),
        search_text = @search_text,
        queue_requester_name = @requester_name,
        queue_institution_count = jsonb_array_length(@content::jsonb -> 'institutionIds'),
        assigned_admin_id = NULL,
        opened_at = NULL,
        decided_at = NULL,
        submitted_at = @now::timestamptz,
        updated_at = @now::timestamptz
    WHERE requests.id = @id
    RETURNING requests.version
), deleted_match_keys AS (
    DELETE FROM request_match_keys WHERE request_match_keys.request_id = @id
)
INSERT INTO request_versions (request_id, version, requester_name, content, reference_labels, submitted_at)
VALUES (
    @id, (SELECT version FROM submitted), @requester_name, @content,
    resolve_reference_labels(@labelled_references::jsonb), @now::timestamptz
);

-- name: InsertMatchKeys :exec
INSERT INTO request_match_keys SELECT * FROM computed_match_keys WHERE computed_match_keys.request_id = $1;

-- name: InsertReferenceMatchKey :exec
INSERT INTO request_match_keys (request_id, match_key, institution_id, submitted_at)
SELECT @request_id::uuid, match_key, @institution_id::uuid, @now::timestamptz
FROM compute_reference_key(@institution_id::uuid, @reference::text) AS match_key
WHERE match_key IS NOT NULL
ON CONFLICT DO NOTHING;

-- name: WithdrawRequest :exec
UPDATE requests SET status = 'withdrawn', assigned_admin_id = NULL, opened_at = NULL, updated_at = @now WHERE id = @id;
