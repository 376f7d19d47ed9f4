// Package usermail sends the emails that reach users while the app is closed: decisions and institutions' responses
// to a requester, and the digest to admins.
package usermail

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/riverqueue/river"

	"readdress.app/server/internal/config"
	"readdress.app/server/internal/jobqueue"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
)

// Queue has its own workers, so that a backlog of notices delays no email to a user.
const Queue = "user_email"

const (
	retryPeriod   = 3 * 24 * time.Hour
	minRetryDelay = time.Second
	maxRetryDelay = 30 * time.Minute
)

// Service implements the package's use cases.
type Service struct {
	Database   *postgres.Database
	MailSender mail.Sender
	Operator   config.Operator
	Now        func() time.Time
	Logger     *slog.Logger
	// PublicURL supplies the host of each Message-ID.
	PublicURL string

	lostEmailCount atomic.Int64
}

// RegisterWorkers adds the workers of Queue.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	jobqueue.AddWorker(workers, mail.JobTimeout, s.sendDecisionEmail)
	jobqueue.AddWorker(workers, mail.JobTimeout, s.sendResponseEmail)
	jobqueue.AddWorker(workers, mail.JobTimeout, s.sendEmailChangeAlert)
	jobqueue.AddWorker(workers, mail.JobTimeout, s.sendDigestEmail)
}

// CountLostEmails returns how many emails this process has given up on.
func (s *Service) CountLostEmails() int64 { return s.lostEmailCount.Load() }

// sendUserEmail logs a failed send and reports it as isSent, not as err: River logs and stores a job's error, and a
// relay's reply can contain the recipient's address.
func (s *Service) sendUserEmail(
	ctx context.Context, recipient string, content mail.Content, messageID string,
) (isSent bool, err error) {
	message, err := mail.Compose(s.Operator, recipient, content)
	if err != nil {
		return false, err
	}
	message.MessageID = messageID
	if err := s.MailSender.Send(ctx, message); err != nil {
		s.Logger.WarnContext(ctx, "user email failed", "failure", mail.BuildFailureLogValue(err))
		return false, nil
	}
	return true, nil
}

// retryLater snoozes the job that was queued at queuedAt, until retryPeriod has passed. A snooze uses none of the
// job's attempts, which are left for crashes and database errors.
func (s *Service) retryLater(ctx context.Context, queuedAt time.Time) error {
	age := s.Now().Sub(queuedAt)
	if age >= retryPeriod {
		s.lostEmailCount.Add(1)
		s.Logger.ErrorContext(ctx, "user email lost", "queuedAt", queuedAt)
		return nil
	}
	// The delay equals the job's age, so it doubles with each retry.
	return river.JobSnooze(min(max(age, minRetryDelay), maxRetryDelay))
}
