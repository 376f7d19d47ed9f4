-- name: ListRecentReviewSeconds :many
-- The wait for each of the latest decisions, shortest first. Each branch reads one end of requests_by_queue_order.
SELECT extract(epoch FROM latest.decided_at - latest.submitted_at)::bigint AS review_seconds
FROM (
    SELECT decisions.submitted_at, decisions.decided_at
    FROM unnest('{approved,rejected}'::request_status[]) AS decided_status, LATERAL (
        SELECT submitted_at, decided_at FROM requests
        WHERE status = decided_status AND coalesce(decided_at, submitted_at) > @since::timestamptz
        ORDER BY coalesce(decided_at, submitted_at) DESC
        LIMIT @row_limit
    ) decisions
    ORDER BY decisions.decided_at DESC
    LIMIT @row_limit
) latest
ORDER BY review_seconds;
