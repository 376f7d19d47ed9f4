-- name: ListUnretractedFraudReports :many
SELECT * FROM fraud_reports WHERE token_hash = ANY (@token_hashes::bytea[]) AND NOT is_retracted;

-- name: UpsertFraudReport :exec
INSERT INTO fraud_reports (notice_id, token_hash, note, reported_at) VALUES (@notice_id, @token_hash, @note, @now)
ON CONFLICT (token_hash) DO UPDATE
SET note = coalesce(excluded.note, fraud_reports.note), reported_at = excluded.reported_at, is_retracted = false,
    status = 'open', dismissed_by = NULL;

-- name: RetractFraudReport :exec
UPDATE fraud_reports SET is_retracted = true WHERE token_hash = $1;

-- name: ListOpenFraudReports :many
SELECT * FROM fraud_report_items
WHERE status = 'open' AND user_id <> @admin_id AND (reported_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY reported_at DESC, id DESC
LIMIT @row_limit;

-- name: ListMoveFraudReports :many
SELECT * FROM fraud_report_items
WHERE move_id = (SELECT requests.move_id FROM requests WHERE requests.id = @request_id)
ORDER BY reported_at DESC, id DESC;

-- name: GetFraudReport :one
SELECT * FROM fraud_report_items WHERE id = @id AND user_id <> @admin_id;

-- name: DismissFraudReport :exec
UPDATE fraud_reports SET status = 'dismissed', dismissed_by = @admin_id::uuid WHERE id = @id AND status = 'open';

-- name: CloseMoveFraudReports :exec
UPDATE fraud_reports SET status = 'move_cancelled'
WHERE fraud_reports.id IN (SELECT items.id FROM fraud_report_items items WHERE items.move_id = $1 AND items.status = 'open');
