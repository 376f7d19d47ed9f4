-- A notice's reminder is its delivery with the sequence 0, which is never the current one.

-- name: TakeDueReminders :many
-- Skips locked notices, which the next run takes, and so waits for no other transaction.
WITH due AS (
    SELECT id, reminder_delay_started_at AS started_at FROM notices
    WHERE reminder_delay_started_at <= @started_until::timestamptz
        AND response IS NULL AND sorted_at IS NULL AND superseded_at IS NULL
    ORDER BY reminder_delay_started_at
    LIMIT @row_limit
    FOR NO KEY UPDATE SKIP LOCKED
)
UPDATE notices SET reminder_delay_started_at = NULL FROM due WHERE notices.id = due.id
RETURNING notices.id, due.started_at::timestamptz AS started_at, notices.migrated_at;

-- name: EnsureReminder :one
-- It is archived from the start, which keeps its failure out of the failed list.
INSERT INTO deliveries (notice_id, sequence, kind, attach_documents, is_archived, created_at, updated_at)
VALUES (@notice_id, 0, 'reminder', false, true, @now, @now)
ON CONFLICT (notice_id, sequence) DO UPDATE SET is_archived = true
RETURNING *;

-- name: GetReminder :one
SELECT * FROM deliveries WHERE notice_id = $1 AND sequence = 0;

-- name: StopReminder :exec
UPDATE deliveries
SET status = 'failed', failure_cause = coalesce(failure_cause, 'interrupted'), is_sending = false,
    next_attempt_at = NULL, updated_at = @now
WHERE notice_id = @notice_id AND sequence = 0 AND status = 'queued';

-- name: IssueReminderLink :exec
UPDATE notices SET reminder_token_hash = @token_hash WHERE id = @id;

-- name: MarkReminded :exec
UPDATE notices SET reminded_at = @now::timestamptz WHERE id = @id;

-- name: DiscardReminder :exec
UPDATE notices SET reminded_at = NULL, reminder_token_hash = NULL WHERE id = $1;
