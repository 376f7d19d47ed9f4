// Package account implements sign-in by emailed code, sessions, the profile, the admin role and account deletion.
package account

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/text"
)

// Dependencies holds what a Service needs.
type Dependencies struct {
	Database      *postgres.Database
	Now           func() time.Time
	Logger        *slog.Logger
	SessionSecret string
	MailSender    mail.Sender
	Operator      config.Operator
	Limiter       *ratelimit.Limiter
	Notifier      *push.Notifier
	// ReleaseReviews returns the requests that adminID is reviewing to the queue.
	ReleaseReviews func(ctx context.Context, tx *postgres.Tx, adminID uuid.UUID, now time.Time) error
	// WithdrawOpenRequests withdraws userID's requests that are pending or in review.
	WithdrawOpenRequests func(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error
	// ReindexRequests updates the admin's search after a change of requester's email address.
	ReindexRequests func(ctx context.Context, tx *postgres.Tx, requester db.User) error
	// QueueEmailChangeAlert emails oldEmail once tx commits.
	QueueEmailChangeAlert func(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, oldEmail string) error
	// EraseDocuments deletes userID's documents and drafts, and the files once tx commits.
	EraseDocuments func(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error
}

// Service implements the account use cases.
type Service struct {
	dependencies Dependencies
	tokenKey     []byte
	tokenParser  *jwt.Parser
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	service := &Service{dependencies: dependencies, tokenParser: createTokenParser(dependencies.Now)}
	service.tokenKey = service.computeHMAC("session token key")
	return service
}

// RegisterWorkers adds the package's jobs to workers.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(s.logDeletion))
}

// PruneExpiredRecords deletes ended sessions, sign-in attempts with their codes, and rate limit events.
func (s *Service) PruneExpiredRecords(ctx context.Context) error {
	database, now := s.dependencies.Database, s.dependencies.Now()
	return errors.Join(
		database.DeleteExpiredSessions(ctx, now),
		database.DeleteIdleAdminSessions(ctx, now),
		database.DeleteExpiredSignInAttempts(ctx, now),
		database.DeleteExpiredAuthorizationCodes(ctx, now),
		database.DeleteExpiredRateLimitEvents(ctx, now),
	)
}

func (s *Service) computeHMAC(purpose string, values ...string) []byte {
	return auth.ComputeHMAC(s.dependencies.SessionSecret, purpose, values...)
}

func parseEmail(value string) (string, error) {
	email, isValid := text.NormalizeEmail(value)
	if !isValid {
		return "", apperror.FieldErrors{"email": apperror.FieldInvalid}.Err()
	}
	return email, nil
}
