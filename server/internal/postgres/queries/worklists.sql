-- name: InsertWorklistLink :exec
WITH pruned AS (
    DELETE FROM worklist_links old WHERE old.institution_id = @institution_id AND old.expires_at < @prune_before
)
INSERT INTO worklist_links (token_hash, institution_id, recipient_email, expires_at)
VALUES (@token_hash, @institution_id, @recipient_email, @expires_at);

-- name: FindWorklistLink :one
-- Comparing the addresses covers a link that was inserted while the address was being changed.
SELECT institution_id, recipient_email, expires_at, institutions.name AS institution_name, resolved_reference_label
FROM worklist_links JOIN institutions ON institutions.id = institution_id AND institutions.email = recipient_email
WHERE token_hash = $1;

-- name: FindWorklistNotice :one
SELECT * FROM notices
WHERE id = @id AND institution_id = @institution_id AND recipient_email = @recipient_email::text
    AND is_accepted AND token_hash IS NOT NULL;

-- name: ListUnansweredNotices :many
-- The key also excludes the expired notices: a second lower bound could make the index scan start before the key.
SELECT notices.* FROM (
    SELECT entries.id FROM worklist_entries entries
    WHERE entries.institution_id = @institution_id AND entries.recipient_email = @recipient_email::text AND NOT is_answered
        AND (entries.token_expires_at, entries.id) > (@key_time::timestamptz, @key_id::uuid)
    ORDER BY entries.token_expires_at, entries.id
    LIMIT @row_limit
) page JOIN notices ON notices.id = page.id
ORDER BY notices.token_expires_at, notices.id;

-- name: ListAnsweredNotices :many
SELECT notices.* FROM (
    SELECT entries.id FROM worklist_entries entries
    WHERE entries.institution_id = @institution_id AND entries.recipient_email = @recipient_email::text AND is_answered
        AND entries.token_expires_at > @now::timestamptz
        AND (entries.token_expires_at, entries.id) < (@key_time::timestamptz, @key_id::uuid)
    ORDER BY entries.token_expires_at DESC, entries.id DESC
    LIMIT @row_limit
) page JOIN notices ON notices.id = page.id
ORDER BY notices.token_expires_at DESC, notices.id DESC;

-- name: CountWorklistEntries :one
-- The order keeps the planner on the index, which it leaves after row_limit entries.
SELECT (SELECT count(*) FROM (
    SELECT 1 FROM worklist_entries entries
    WHERE entries.institution_id = @institution_id AND entries.recipient_email = @recipient_email::text AND NOT entries.is_answered
        AND entries.token_expires_at > @now::timestamptz
    ORDER BY entries.token_expires_at
    LIMIT @row_limit
) counted) AS unanswered_count, (SELECT count(*) FROM (
    SELECT 1 FROM worklist_entries entries
    WHERE entries.institution_id = @institution_id AND entries.recipient_email = @recipient_email::text AND entries.is_answered
        AND entries.token_expires_at > @now::timestamptz
    ORDER BY entries.token_expires_at
    LIMIT @row_limit
) counted) AS answered_count;

-- name: AcknowledgeNotice :exec
UPDATE notices SET acknowledged_token_hash = token_hash WHERE id = $1;
