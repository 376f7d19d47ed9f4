-- Every range is bounded on both sides, so that a generic plan also expects few rows and uses the index.

-- name: CountSubmissionsByDay :many
SELECT (
    SELECT count(*) FROM request_versions WHERE submitted_at >= days.start_time AND submitted_at < days.end_time
) AS submitted_count
FROM (SELECT unnest(@start_times::timestamptz[]) AS start_time, unnest(@end_times::timestamptz[]) AS end_time) days
ORDER BY days.start_time;

-- name: SummarizeDecisions :one
-- Both waits are 0 without a decision. The two percentiles share one sort.
SELECT
    count(*) FILTER (WHERE reject_reason IS NULL) AS approved_count,
    count(*) FILTER (WHERE reject_reason = 'invalid_document') AS invalid_document_count,
    count(*) FILTER (WHERE reject_reason = 'address_mismatch') AS address_mismatch_count,
    count(*) FILTER (WHERE reject_reason = 'needs_more_info') AS needs_more_info_count,
    count(*) FILTER (WHERE reject_reason = 'other') AS other_reason_count,
    coalesce(percentile_disc(0.5) WITHIN GROUP (ORDER BY wait_seconds), 0)::bigint AS median_wait_seconds,
    coalesce(percentile_disc(0.9) WITHIN GROUP (ORDER BY wait_seconds), 0)::bigint AS p90_wait_seconds
FROM (
    SELECT reject_reason, date_part('epoch', decided_at - submitted_at)::integer AS wait_seconds
    FROM request_versions
    WHERE decided_at BETWEEN @start_time::timestamptz AND @end_time::timestamptz
) decisions;

-- name: CountResponsesByInstitution :many
-- The conditions are those of the index notices_expecting_response.
SELECT institution_id, count(*) AS notice_count, count(response) AS answered_count,
    count(*) FILTER (WHERE response = 'updated') AS confirmed_count
FROM notices
WHERE token_expires_at BETWEEN @earliest_expiry::timestamptz AND @latest_expiry::timestamptz
    AND is_accepted AND kind <> 'cancellation'
    AND (response IS NOT NULL OR superseded_at IS NULL AND cancelled_at IS NULL AND NOT requester_deleted)
GROUP BY institution_id;

-- name: CountUnlistedNames :many
-- name is the most common spelling.
SELECT (mode() WITHIN GROUP (ORDER BY institution_name COLLATE "C"))::text AS name, count(DISTINCT user_id) AS requester_count
FROM unlisted_notices
WHERE approved_at BETWEEN @start_time::timestamptz AND @end_time::timestamptz AND institution_name <> ''
GROUP BY name_key
ORDER BY requester_count DESC, name;

-- name: ListDirectory :many
SELECT id, name, name_key, category, active, keywords FROM institutions;
