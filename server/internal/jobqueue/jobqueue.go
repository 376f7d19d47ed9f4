// Package jobqueue has what the packages that define River jobs share.
package jobqueue

import (
	"context"
	"log/slog"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
)

// OneUnfinishedJob makes River skip an insert while a job of the same kind and arguments waits or runs.
var OneUnfinishedJob = river.UniqueOpts{ByArgs: true, ByState: []rivertype.JobState{
	rivertype.JobStateAvailable, rivertype.JobStatePending, rivertype.JobStateRetryable,
	rivertype.JobStateRunning, rivertype.JobStateScheduled,
}}

// AddWorker registers work for the jobs of Args. The context of work ends after timeout.
func AddWorker[Args river.JobArgs](workers *river.Workers, timeout time.Duration, work func(context.Context, *river.Job[Args]) error) {
	river.AddWorker(workers, &workerWithTimeout[Args]{Worker: river.WorkFunc(work), timeout: timeout})
}

type workerWithTimeout[Args river.JobArgs] struct {
	river.Worker[Args]
	timeout time.Duration
}

func (w *workerWithTimeout[Args]) Timeout(*river.Job[Args]) time.Duration { return w.timeout }

// FailureLogger is a river.ErrorHandler that logs a job's error as a warning. River logs it only at the info level.
type FailureLogger struct{ Logger *slog.Logger }

// HandleError returns nil, which leaves the job's retries as they are.
func (l FailureLogger) HandleError(ctx context.Context, job *rivertype.JobRow, err error) *river.ErrorHandlerResult {
	l.Logger.WarnContext(ctx, "job failed", "kind", job.Kind, "attempt", job.Attempt, "error", err)
	return nil
}

// HandlePanic does nothing, because River logs a panic at the error level.
func (FailureLogger) HandlePanic(context.Context, *rivertype.JobRow, any, string) *river.ErrorHandlerResult {
	return nil
}
