package app

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"readdress.app/server/internal/document"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/usermail"
)

const (
	// jobFetchCooldown is the least time between two fetches of a queue. River's 100 ms would limit each worker
	// to 10 jobs a second.
	jobFetchCooldown = 20 * time.Millisecond
	// stuckJobAge is when a job of a process that died runs again. It exceeds every job's timeout.
	stuckJobAge = 4 * time.Minute
	// jobStopTimeout is how long running jobs may take to finish at shutdown.
	jobStopTimeout = 20 * time.Second
)

func (a *App) getJobQueues() map[string]river.QueueConfig {
	// More workers would only spend their jobs' timeouts waiting for a connection.
	mailWorkerCount := mail.CountBackgroundConnections(a.Config.SMTP.MaxConnections)
	return map[string]river.QueueConfig{
		river.QueueDefault:    {MaxWorkers: 2},
		document.RenderQueue:  {MaxWorkers: document.RenderWorkerCount},
		document.TextQueue:    {MaxWorkers: document.RenderWorkerCount},
		document.RemovalQueue: {MaxWorkers: 2},
		notice.Queue:          {MaxWorkers: mailWorkerCount},
		usermail.Queue:        {MaxWorkers: mailWorkerCount},
	}
}

// Sweep is periodic, idempotent maintenance. One replica schedules it, at start-up and at each interval.
type Sweep struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

type sweepArgs struct {
	Name string `json:"name"`
}

func (sweepArgs) Kind() string { return "sweep" }

// InsertOpts allows one attempt, because the next interval is the retry.
func (sweepArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

func (a *App) runSweep(ctx context.Context, job *river.Job[sweepArgs]) error {
	for _, sweep := range a.Sweeps {
		if sweep.Name == job.Args.Name {
			return sweep.Run(ctx)
		}
	}
	return fmt.Errorf("unknown sweep %q", job.Args.Name)
}

// runJobs works the queues until ctx ends, then waits for the running jobs.
func (a *App) runJobs(ctx context.Context) error {
	workers := river.NewWorkers()
	a.Accounts.RegisterWorkers(workers)
	a.Documents.RegisterWorkers(workers)
	a.Notices.RegisterWorkers(workers)
	a.UserMail.RegisterWorkers(workers)
	river.AddWorker(workers, river.WorkFunc(a.runSweep))
	river.AddWorker(workers, &retentionWorker{documents: a.Documents, retentionDays: a.Config.DocumentRetentionDays})
	periodicJobs := make([]*river.PeriodicJob, len(a.Sweeps))
	for index, sweep := range a.Sweeps {
		periodicJobs[index] = river.NewPeriodicJob(
			river.PeriodicInterval(sweep.Interval),
			func() (river.JobArgs, *river.InsertOpts) { return sweepArgs{Name: sweep.Name}, nil },
			&river.PeriodicJobOpts{RunOnStart: true})
	}
	if a.Config.DocumentRetentionDays != nil {
		periodicJobs = append(periodicJobs, createPeriodicRetentionJob())
	}
	client, err := river.NewClient(riverpgxv5.New(a.Database.Pool), &river.Config{
		FetchCooldown:        jobFetchCooldown,
		Logger:               a.Logger,
		PeriodicJobs:         periodicJobs,
		Queues:               a.getJobQueues(),
		RescueStuckJobsAfter: stuckJobAge,
		SoftStopTimeout:      jobStopTimeout,
		Workers:              workers,
	})
	if err != nil {
		return fmt.Errorf("create job client: %w", err)
	}
	if err := client.Start(ctx); err != nil && ctx.Err() == nil {
		return fmt.Errorf("start job client: %w", err)
	}
	<-client.Stopped()
	return nil
}
