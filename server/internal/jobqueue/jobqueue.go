// Package jobqueue has what the packages that define River jobs share.
package jobqueue

import (
	"context"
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
