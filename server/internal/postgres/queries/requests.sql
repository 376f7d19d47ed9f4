-- name: GetRequest :one
SELECT * FROM requests WHERE id = $1;

-- name: GetSubmittedRequest :one
SELECT * FROM submitted_requests WHERE id = $1;

-- name: ListUserRequests :many
SELECT * FROM submitted_requests
WHERE user_id = @user_id AND (submitted_at, id) < (@before_at::timestamptz, @before_id::uuid)
ORDER BY submitted_at DESC, id DESC
LIMIT @row_limit;

-- name: GetLastApprovedRequest :one
SELECT * FROM submitted_requests
WHERE user_id = $1 AND status = 'approved' AND cancelled_at IS NULL
ORDER BY submitted_at DESC, id DESC
LIMIT 1;

-- name: ListCurrentDocuments :many
SELECT documents.* FROM documents, (
    SELECT document_ids FROM request_versions WHERE request_versions.request_id = $1 ORDER BY version DESC LIMIT 1
) current_version
WHERE documents.request_id = $1 AND documents.id = ANY (current_version.document_ids)
ORDER BY array_position(current_version.document_ids, documents.id);

-- name: GetRequestVersion :one
SELECT * FROM request_versions WHERE request_id = $1 AND version = $2;
