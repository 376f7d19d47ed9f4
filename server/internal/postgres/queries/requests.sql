-- name: GetRequest :one
SELECT * FROM requests WHERE id = $1;

-- name: ListUserRequests :many
SELECT * FROM requests
WHERE user_id = @user_id AND (submitted_at, id) < (@before_at::timestamptz, @before_id::uuid)
ORDER BY submitted_at DESC, id DESC
LIMIT @row_limit;

-- name: GetLastApprovedRequest :one
SELECT * FROM requests WHERE user_id = $1 AND status = 'approved' ORDER BY submitted_at DESC, id DESC LIMIT 1;

-- name: ListRequestInstitutions :many
SELECT * FROM institutions
WHERE institutions.id = ANY (ARRAY(
    SELECT unnest(requests.institution_ids) FROM requests WHERE requests.id = @request_id
    UNION
    SELECT unnest(earlier_versions.institution_ids) FROM earlier_versions WHERE request_id = @request_id
))
ORDER BY name_key;

-- name: ListCurrentDocuments :many
SELECT documents.* FROM requests
JOIN documents ON documents.request_id = requests.id AND documents.id = ANY (requests.document_ids)
WHERE requests.id = $1
ORDER BY array_position(requests.document_ids, documents.id);

-- name: ListRequestNotices :many
SELECT * FROM notice_states WHERE request_id = $1 ORDER BY institution_id;

-- name: ListEarlierVersions :many
SELECT * FROM earlier_versions WHERE request_id = $1 ORDER BY version;
