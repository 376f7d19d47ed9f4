-- name: GetDocument :one
SELECT * FROM documents WHERE id = $1;

-- name: GetDocumentByHash :one
SELECT * FROM documents WHERE request_id = $1 AND sha256 = $2;

-- name: InsertDraftIfAbsent :exec
INSERT INTO requests (id, user_id, created_at, updated_at) VALUES ($1, $2, @now, @now)
ON CONFLICT (id) DO NOTHING;

-- name: InsertDocument :one
INSERT INTO documents (
    id, request_id, user_id, file_name, mime_type, size_bytes, page_count, sha256, storage_path, uploaded_at,
    pdf_attachment
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
RETURNING *;

-- name: SetDocumentPreview :one
UPDATE documents SET preview_status = $2, preview_size_bytes = $3, preview_sha256 = $4 WHERE id = $1 RETURNING *;

-- name: DeleteDocument :exec
DELETE FROM documents WHERE id = $1;

-- name: DeleteDocumentsOfUser :many
DELETE FROM documents WHERE user_id = $1 RETURNING storage_path;

-- name: DeleteDraftsOfUser :exec
DELETE FROM requests WHERE user_id = $1 AND status = 'draft';

-- name: ListOrphanOwners :many
SELECT documents.user_id FROM documents WHERE NOT documents.submitted AND documents.uploaded_at < @cutoff
UNION
SELECT requests.user_id FROM requests
WHERE status = 'draft' AND created_at < @cutoff
  AND NOT EXISTS (SELECT FROM documents WHERE request_id = requests.id);

-- name: DeleteOrphanDocuments :many
DELETE FROM documents WHERE user_id = $1 AND NOT submitted AND uploaded_at < @cutoff RETURNING storage_path;

-- name: DeleteEmptyDrafts :exec
DELETE FROM requests
WHERE requests.user_id = $1 AND status = 'draft'
  AND NOT EXISTS (SELECT FROM documents WHERE request_id = requests.id);
