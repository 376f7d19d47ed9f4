package app

import (
	"context"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"readdress.app/server/internal/document"
)

const (
	retentionInterval   = time.Minute
	retentionJobTimeout = 3 * time.Minute
)

// retentionArgs has no period, so a job that was queued before DOCUMENT_RETENTION_DAYS changed uses the new value.
type retentionArgs struct{}

func (retentionArgs) Kind() string { return "erase_expired_documents" }

// InsertOpts allows one unfinished job. It waits behind the removals that the previous one queued, so a backlog
// advances only as fast as the store deletes files.
func (retentionArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: document.RemovalQueue, MaxAttempts: 1, UniqueOpts: river.UniqueOpts{ByState: []rivertype.JobState{
		rivertype.JobStateAvailable, rivertype.JobStatePending, rivertype.JobStateRunning, rivertype.JobStateScheduled,
	}}}
}

func createPeriodicRetentionJob() *river.PeriodicJob {
	return river.NewPeriodicJob(
		river.PeriodicInterval(retentionInterval),
		func() (river.JobArgs, *river.InsertOpts) { return retentionArgs{}, nil },
		&river.PeriodicJobOpts{RunOnStart: true})
}

type retentionWorker struct {
	river.WorkerDefaults[retentionArgs]
	documents *document.Service
	// retentionDays is nil if DOCUMENT_RETENTION_DAYS is unset.
	retentionDays *int
}

func (*retentionWorker) Timeout(*river.Job[retentionArgs]) time.Duration { return retentionJobTimeout }

func (w *retentionWorker) Work(ctx context.Context, _ *river.Job[retentionArgs]) error {
	if w.retentionDays == nil {
		return nil
	}
	return w.documents.EraseExpiredDocuments(ctx, *w.retentionDays)
}
