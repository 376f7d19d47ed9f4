// Package notification sends the emails that follow a review: the notice to each institution, the decision to the
// requester and the digest to admins. It also serves the notice behind an emailed link, and records the answer.
package notification

import (
	"context"
	"fmt"
	"log/slog"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/document"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/ratelimit"
)

// The job queues. Each has its own workers, so that a backlog of institution emails delays no other job.
const (
	InstitutionQueue = "institution_email"
	UserQueue        = "user_email"
)

// JobTimeout bounds every email job. It exceeds the mail sender's timeout, and River's RescueStuckJobsAfter must
// exceed it, or a second replica could repeat a send that is still running.
const JobTimeout = 3 * time.Minute

// Dependencies holds what a Service needs.
type Dependencies struct {
	Database   *postgres.Database
	Documents  *document.Service
	MailSender mail.Sender
	Notifier   *push.Notifier
	Limiter    *ratelimit.Limiter
	Now        func() time.Time
	Logger     *slog.Logger
	// PublicURL is the origin of notice links.
	PublicURL string
	// SessionSecret keys the notice tokens.
	SessionSecret string
	// RetryDelays has one delay for each attempt after the first.
	RetryDelays     []time.Duration
	MaxMessageBytes int
}

// Service implements the package's use cases.
type Service struct {
	dependencies Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{dependencies: dependencies}
}

// RegisterWorkers adds the workers of both queues.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, &institutionEmailWorker{service: s})
	river.AddWorker(workers, &decisionEmailWorker{service: s})
	river.AddWorker(workers, &digestEmailWorker{service: s})
}

// formatMessageID returns a Message-ID that is the same for every attempt to send one email.
func (s *Service) formatMessageID(kind string, id uuid.UUID, sequence int32) string {
	host := "localhost"
	if publicURL, err := url.Parse(s.dependencies.PublicURL); err == nil {
		host = publicURL.Hostname()
	}
	return fmt.Sprintf("%s.%s.%d@%s", kind, id, sequence, host)
}

// lockNotification locks the requester first, which orders the caller's change against account deletion.
func lockNotification(ctx context.Context, tx *postgres.Tx, id uuid.UUID) (db.Notification, db.User, error) {
	requester, err := tx.LockNotificationRequester(ctx, id)
	if err != nil {
		return db.Notification{}, db.User{}, fmt.Errorf("lock requester: %w", err)
	}
	notification, err := tx.LockNotification(ctx, id)
	if err != nil {
		return db.Notification{}, db.User{}, fmt.Errorf("lock notification: %w", err)
	}
	return notification, requester, nil
}

func (s *Service) publishAfterCommit(ctx context.Context, tx *postgres.Tx, requestID, ownerID uuid.UUID) {
	tx.AfterCommit(func() { s.dependencies.Notifier.PublishRequestChange(ctx, requestID, ownerID) })
}
