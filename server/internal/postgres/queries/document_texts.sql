-- name: InsertPendingDocumentText :execrows
INSERT INTO document_texts (document_id) VALUES ($1) ON CONFLICT DO NOTHING;

-- name: GetDocumentText :one
SELECT pages FROM document_texts WHERE document_id = $1;

-- name: SetDocumentText :one
UPDATE document_texts SET pages = $2 FROM documents
WHERE document_id = $1 AND documents.id = document_id
RETURNING documents.*;

-- name: ListDocumentTexts :many
SELECT documents.id, pages, (preview_status = 'pending' OR document_id IS NOT NULL AND pages IS NULL)::boolean AS is_pending
FROM documents LEFT JOIN document_texts ON document_id = documents.id
WHERE documents.id = ANY (@document_ids::uuid[]) AND user_id = @user_id
ORDER BY array_position(@document_ids::uuid[], documents.id);
