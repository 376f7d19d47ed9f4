// Package usermail sends the emails that reach users while the app is closed: decisions and institutions' responses
// to a requester, and the digest to admins.
package usermail

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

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
	MailSender *mail.SMTPSender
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

// sendUserEmail snoozes job after a failed send, until retryPeriod has passed. A snooze uses none of the job's attempts,
// which are left for crashes and database errors. A job that allows one attempt is not snoozed.
func (s *Service) sendUserEmail(ctx context.Context, job *rivertype.JobRow, recipient string, content mail.Content, messageID string) error {
	message, err := mail.Compose(s.Operator, recipient, content)
	if err != nil {
		return err
	}
	message.MessageID = messageID
	sendErr := s.MailSender.Send(ctx, message)
	if sendErr == nil {
		return nil
	}
	// sendErr is not returned: River logs and stores a job's error, and a relay's reply can contain the recipient's address.
	s.Logger.WarnContext(ctx, "user email failed", "failure", mail.BuildFailureLogValue(sendErr))
	switch age := s.Now().Sub(job.CreatedAt); {
	case job.MaxAttempts == 1:
		return nil
	case age < retryPeriod:
		// The delay equals the job's age, so it doubles with each retry.
		return river.JobSnooze(min(max(age, minRetryDelay), maxRetryDelay))
	default:
		s.lostEmailCount.Add(1)
		s.Logger.ErrorContext(ctx, "user email lost", "queuedAt", job.CreatedAt)
		return nil
	}
}
