package notice

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/mail"
)

// listAbandonedSQL is not in queries/ because River's table is not in the schema that sqlc reads.
const listAbandonedSQL = `
SELECT notice_id, sequence FROM deliveries
WHERE status = 'queued' AND NOT EXISTS (
    SELECT 1 FROM river_job
    WHERE kind = $1 AND state IN ('available', 'running', 'retryable', 'scheduled')
      AND args->>'notificationId' = deliveries.notice_id::text AND args->>'cycle' = deliveries.sequence::text
)`

// FailAbandonedDeliveries marks as failed each queued delivery that has no live job, so that an admin can
// resend it. After a crash on a job's last attempt, River discards the job without calling the worker.
func (s *Service) FailAbandonedDeliveries(ctx context.Context) error {
	// pgx reports a query's error through its rows.
	rows, _ := s.Database.Pool.Query(ctx, listAbandonedSQL, deliveryArgs{}.Kind())
	abandoned, err := pgx.CollectRows(rows, pgx.RowToStructByPos[deliveryArgs])
	if err != nil {
		return fmt.Errorf("list abandoned deliveries: %w", err)
	}
	outcome := deliveryOutcome{cause: mail.Interrupted, errorText: "the job ended before it recorded an outcome"}
	for _, args := range abandoned {
		if err := s.recordOutcome(ctx, args, outcome); err != nil {
			return err
		}
	}
	return nil
}
