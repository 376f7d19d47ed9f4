-- name: ListRecentReviewSeconds :many
-- The wait for each of the latest decisions, shortest first.
SELECT extract(epoch FROM latest.decided_at - latest.submitted_at)::bigint AS review_seconds
FROM (
    SELECT submitted_at, decided_at FROM request_versions
    WHERE decided_at > @since::timestamptz
    ORDER BY decided_at DESC
    LIMIT @row_limit
) latest
ORDER BY review_seconds;
