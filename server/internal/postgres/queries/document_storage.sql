-- name: InsertBlobStoreIfAbsent :exec
INSERT INTO blob_store DEFAULT VALUES ON CONFLICT DO NOTHING;

-- name: GetBlobStore :one
SELECT * FROM blob_store;

-- name: SetBlobStoreBound :exec
UPDATE blob_store SET is_bound = true;

-- Document ids are random, so the lowest ones are a uniform sample.
-- name: SampleStoragePaths :many
SELECT storage_path FROM documents ORDER BY id LIMIT @sample_size;

-- name: InsertDocumentWrite :one
INSERT INTO document_writes (document_id, started_at) VALUES ($1, $2) RETURNING *;

-- name: ListDocumentWritesBefore :many
SELECT * FROM document_writes WHERE started_at < @cutoff;

-- name: DeleteDocumentWriteIfRecorded :execrows
DELETE FROM document_writes
WHERE document_writes.id = $1 AND EXISTS (SELECT FROM documents WHERE documents.id = document_id);

-- name: DeleteDocumentWrite :exec
DELETE FROM document_writes WHERE id = $1;

-- name: ListUserDocumentsByHash :many
SELECT * FROM documents WHERE user_id = $1 AND sha256 = $2
ORDER BY request_id = @preferred_request_id DESC, uploaded_at DESC
LIMIT @max_count;

-- name: ResetDocumentPreview :execrows
UPDATE documents SET preview_status = 'pending', preview_size_bytes = 0, preview_sha256 = NULL
WHERE id = $1 AND preview_status <> 'pending';

-- name: GetDocumentUsage :one
SELECT
    (SELECT count(*) FROM documents WHERE documents.user_id = @user_id AND NOT submitted) AS unsubmitted_count,
    (SELECT coalesce(sum(upload_usage.size_bytes), 0) FROM upload_usage
     WHERE upload_usage.user_id = @user_id AND last_uploaded_at > @since)::bigint AS uploaded_bytes;

-- name: AddUploadUsage :exec
INSERT INTO upload_usage (user_id, day, size_bytes, last_uploaded_at)
VALUES (@user_id, (@now::timestamptz AT TIME ZONE 'UTC')::date, @size_bytes, @now)
ON CONFLICT (user_id, day) DO UPDATE
SET size_bytes = upload_usage.size_bytes + excluded.size_bytes, last_uploaded_at = excluded.last_uploaded_at;

-- name: DeleteExpiredUploadUsage :exec
DELETE FROM upload_usage WHERE last_uploaded_at <= @since;

-- name: DeleteUploadUsageOfUser :exec
DELETE FROM upload_usage WHERE user_id = $1;
