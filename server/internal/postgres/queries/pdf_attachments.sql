-- name: SetPDFAttachment :one
UPDATE documents SET pdf_attachment = $2, rendered_size_bytes = $3, rendered_sha256 = $4 WHERE id = $1 RETURNING *;

-- name: ResetPDFAttachment :execrows
UPDATE documents SET pdf_attachment = 'pending', rendered_size_bytes = 0, rendered_sha256 = NULL
WHERE id = $1 AND pdf_attachment <> 'pending';

-- name: ListPendingPDFAttachmentsOfOpenRequests :many
SELECT documents.id FROM documents JOIN requests ON requests.id = documents.request_id
WHERE pdf_attachment = 'pending' AND mime_type = 'application/pdf' AND requests.status IN ('pending', 'in_review')
LIMIT @max_count;
