-- name: LockRateLimitKey :exec
SELECT pg_advisory_xact_lock(@lock_id::bigint);

-- name: ListRateLimitExpiries :many
SELECT expires_at FROM rate_limit_events
WHERE key = @key AND expires_at > @now
ORDER BY expires_at DESC
LIMIT @max_count;

-- name: InsertRateLimitEvent :exec
INSERT INTO rate_limit_events (key, expires_at) VALUES ($1, $2);

-- name: DeleteLatestRateLimitEvent :exec
DELETE FROM rate_limit_events
WHERE id = (SELECT max(latest.id) FROM rate_limit_events latest WHERE latest.key = $1);

-- name: DeleteExpiredRateLimitEvents :exec
DELETE FROM rate_limit_events WHERE expires_at <= @now;
