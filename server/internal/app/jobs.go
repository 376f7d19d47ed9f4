package app

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/riverqueue/river"

	"readdress.app/server/internal/bounce"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/jobqueue"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/usermail"
)

const (
	// jobFetchCooldown is the least time between two fetches of a queue. River's 100 ms would limit each worker
	// to 10 jobs a second.
	jobFetchCooldown = 20 * time.Millisecond
	// minJobPollInterval bounds the queries of idle queues when MAIL_RETRY_DELAYS is shorter.
	minJobPollInterval = 200 * time.Millisecond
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

// getJobPollInterval shortens River's interval of 1 s to the shortest of MAIL_RETRY_DELAYS. No notification announces
// that a retry is due, so it waits for the next poll.
func (a *App) getJobPollInterval() time.Duration {
	return max(minJobPollInterval, min(river.FetchPollIntervalDefault, slices.Min(a.Config.MailRetryDelays)))
}

// The periodic jobs have no arguments, so one that was queued before a restart uses the new configuration.
type (
	releaseExpiredReviewsArgs      struct{}
	failAbandonedNotificationsArgs struct{}
	queueRemindersArgs             struct{}
	queueAdminDigestsArgs          struct{}
	queuePendingAttachmentsArgs    struct{}
	deleteOrphanDocumentsArgs      struct{}
	pruneExpiredRecordsArgs        struct{}
	pollBounceMailboxArgs          struct{}
	eraseExpiredDocumentsArgs      struct{}
)

func (releaseExpiredReviewsArgs) Kind() string      { return "release_expired_reviews" }
func (failAbandonedNotificationsArgs) Kind() string { return "fail_abandoned_notifications" }
func (queueRemindersArgs) Kind() string             { return "queue_reminders" }
func (queueAdminDigestsArgs) Kind() string          { return "queue_admin_digests" }
func (queuePendingAttachmentsArgs) Kind() string    { return "queue_pending_attachments" }
func (deleteOrphanDocumentsArgs) Kind() string      { return "delete_orphan_documents" }
func (pruneExpiredRecordsArgs) Kind() string        { return "prune_expired_records" }
func (pollBounceMailboxArgs) Kind() string          { return "poll_bounce_mailbox" }
func (eraseExpiredDocumentsArgs) Kind() string      { return "erase_expired_documents" }

// InsertOpts puts the job behind the removals that the previous one queued, so a backlog advances only as fast as the
// store deletes files.
func (eraseExpiredDocumentsArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: document.RemovalQueue, UniqueOpts: jobqueue.OneUnfinishedJob}
}

// registerWorkers sets a.workers and a.PeriodicJobs.
func (a *App) registerWorkers() {
	a.workers = river.NewWorkers()
	a.Accounts.RegisterWorkers(a.workers)
	a.Documents.RegisterWorkers(a.workers)
	a.Notices.RegisterWorkers(a.workers)
	a.UserMail.RegisterWorkers(a.workers)

	a.PeriodicJobs = []*river.PeriodicJob{
		addPeriodicWorker[releaseExpiredReviewsArgs](a.workers, time.Minute, time.Minute, a.Requests.ReleaseExpiredReviews),
		addPeriodicWorker[failAbandonedNotificationsArgs](a.workers, time.Minute, time.Minute, a.Notices.FailAbandonedDeliveries),
		addPeriodicWorker[queueRemindersArgs](a.workers, time.Minute, time.Minute, a.Notices.QueueReminders),
		addPeriodicWorker[queueAdminDigestsArgs](a.workers, time.Minute, 30*time.Second, a.UserMail.QueueAdminDigests),
		addPeriodicWorker[queuePendingAttachmentsArgs](a.workers, time.Minute, 30*time.Second, a.Documents.QueuePendingAttachments),
		addPeriodicWorker[deleteOrphanDocumentsArgs](a.workers, time.Hour, 3*time.Minute, a.Documents.DeleteOrphans),
		addPeriodicWorker[pruneExpiredRecordsArgs](a.workers, time.Hour, 3*time.Minute, a.Accounts.PruneExpiredRecords),
	}
	if a.Config.IMAP.Host != "" {
		mailbox := &bounce.Mailbox{Config: a.Config.IMAP, Record: a.Notices.RecordBounce}
		a.PeriodicJobs = append(a.PeriodicJobs, addPeriodicWorker[pollBounceMailboxArgs](a.workers, time.Minute, time.Minute, mailbox.Poll))
	}
	retentionJob := addPeriodicWorker[eraseExpiredDocumentsArgs](a.workers, time.Minute, 3*time.Minute, a.eraseExpiredDocuments)
	if a.Config.DocumentRetentionDays != nil {
		a.PeriodicJobs = append(a.PeriodicJobs, retentionJob)
	}
}

// addPeriodicWorker registers run, which must be idempotent, and returns its schedule. The elected replica inserts the
// job at start-up and at each interval. A job has one attempt, because the next interval is the retry.
func addPeriodicWorker[Args river.JobArgs](workers *river.Workers, interval, timeout time.Duration, run func(context.Context) error) *river.PeriodicJob {
	jobqueue.AddWorker(workers, timeout, func(ctx context.Context, _ *river.Job[Args]) error { return run(ctx) })
	var args Args
	return river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, &river.InsertOpts{MaxAttempts: 1} },
		&river.PeriodicJobOpts{RunOnStart: true})
}

// eraseExpiredDocuments does nothing in a job that was queued before DOCUMENT_RETENTION_DAYS was unset.
func (a *App) eraseExpiredDocuments(ctx context.Context) error {
	if a.Config.DocumentRetentionDays == nil {
		return nil
	}
	return a.Documents.EraseExpiredDocuments(ctx, *a.Config.DocumentRetentionDays)
}

// runJobs works the queues until ctx ends, then waits for the running jobs.
func (a *App) runJobs(ctx context.Context) error {
	client, err := river.NewClient(a.JobDriver, &river.Config{
		ErrorHandler:         jobqueue.FailureLogger{Logger: a.Logger},
		FetchCooldown:        jobFetchCooldown,
		FetchPollInterval:    a.getJobPollInterval(),
		Logger:               a.Logger,
		PeriodicJobs:         a.PeriodicJobs,
		Queues:               a.getJobQueues(),
		RescueStuckJobsAfter: stuckJobAge,
		SoftStopTimeout:      jobStopTimeout,
		Workers:              a.workers,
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
