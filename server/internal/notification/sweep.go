package notification

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres/db"
)

const sweepBatchSize = 1000

// FailAbandonedNotifications marks as failed each queued notification whose job no longer exists or was discarded,
// which River does without calling the worker after a crash on the last attempt. The admin then sees Resend.
func (s *Service) FailAbandonedNotifications(ctx context.Context) error {
	params := db.ListQueuedNotificationsParams{AfterID: uuid.Nil, RowLimit: sweepBatchSize}
	for {
		queued, err := s.dependencies.Database.ListQueuedNotifications(ctx, params)
		if err != nil {
			return fmt.Errorf("list queued notifications: %w", err)
		}
		if len(queued) == 0 {
			return nil
		}
		if err := s.failNotificationsWithoutJob(ctx, queued); err != nil {
			return err
		}
		params.AfterID = queued[len(queued)-1].ID
	}
}

// failNotificationsWithoutJob reads the jobs after the notifications. A job that finished in between has recorded
// its outcome, so recordOutcome leaves its notification unchanged.
func (s *Service) failNotificationsWithoutJob(ctx context.Context, queued []db.ListQueuedNotificationsRow) error {
	hasLiveJob, err := s.findLiveJobs(ctx, queued)
	if err != nil {
		return err
	}
	outcome := deliveryOutcome{cause: mail.Interrupted, errorText: "the job ended before it recorded an outcome"}
	for _, notification := range queued {
		args := institutionEmailArgs{NotificationID: notification.ID, Cycle: notification.Cycle}
		if hasLiveJob[args] {
			continue
		}
		if err := s.recordOutcome(ctx, args, outcome); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) findLiveJobs(ctx context.Context, queued []db.ListQueuedNotificationsRow) (map[institutionEmailArgs]bool, error) {
	notificationIDs := make([]string, len(queued))
	for index, notification := range queued {
		notificationIDs[index] = notification.ID.String()
	}
	client, err := river.ClientFromContextSafely[pgx.Tx](ctx)
	if err != nil {
		return nil, fmt.Errorf("the sweep must run in a job: %w", err)
	}
	// The limit allows for jobs of earlier cycles that have not been finalized yet.
	result, err := client.JobList(ctx, river.NewJobListParams().
		Kinds(institutionEmailArgs{}.Kind()).
		States(rivertype.JobStateAvailable, rivertype.JobStateRunning, rivertype.JobStateRetryable, rivertype.JobStateScheduled).
		Where("args->>'notificationId' = ANY(@notification_ids)", river.NamedArgs{"notification_ids": notificationIDs}).
		First(10*sweepBatchSize))
	if err != nil {
		return nil, fmt.Errorf("list live jobs: %w", err)
	}
	hasLiveJob := make(map[institutionEmailArgs]bool, len(result.Jobs))
	for _, job := range result.Jobs {
		var args institutionEmailArgs
		if err := json.Unmarshal(job.EncodedArgs, &args); err != nil {
			return nil, fmt.Errorf("decode arguments of job %d: %w", job.ID, err)
		}
		hasLiveJob[args] = true
	}
	return hasLiveJob, nil
}
