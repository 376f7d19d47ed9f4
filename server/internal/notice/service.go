// Package notice tells institutions of an approved request. A notice holds what one institution may know, a delivery
// is one email of it, and a response is what the institution reports on the notice's page.
package notice

import (
	"context"
	"fmt"
	"log/slog"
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

// Queue has its own workers, so that a backlog of notices delays no other job.
const Queue = "institution_email"

// Service implements the package's use cases.
type Service struct {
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

// RegisterWorkers adds the worker of Queue.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, &institutionEmailWorker{service: s})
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
	tx.AfterCommit(func() { s.Notifier.PublishRequestChange(ctx, requestID, ownerID) })
}
