// Package account implements sign-in by emailed code, sessions, the profile, the admin role and account deletion.
package account

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/riverqueue/river"

	"readdress.app/server/internal/addresschange"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/text"
	"readdress.app/server/internal/usermail"
)

// Service implements the account use cases.
type Service struct {
	Database   *postgres.Database
	Documents  *document.Service
	Requests   *addresschange.Service
	UserMail   *usermail.Service
	MailSender *mail.SMTPSender
	Limiter    *ratelimit.Limiter
	Operator   config.Operator
	Now        func() time.Time
	Logger     *slog.Logger
	// SessionSecret keys the session tokens and the hashes of codes.
	SessionSecret string
}

// RegisterWorkers adds the package's jobs to workers.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(s.logDeletion))
}

// PruneExpiredRecords deletes ended sessions, sign-in attempts with their codes, and rate limit events.
func (s *Service) PruneExpiredRecords(ctx context.Context) error {
	database, now := s.Database, s.Now()
	return errors.Join(
		database.DeleteExpiredSessions(ctx, now),
		database.DeleteIdleAdminSessions(ctx, now),
		database.DeleteExpiredSignInAttempts(ctx, now),
		database.DeleteExpiredAuthorizationCodes(ctx, now),
		database.DeleteExpiredRateLimitEvents(ctx, now),
	)
}

func (s *Service) computeHMAC(purpose string, values ...string) []byte {
	return auth.ComputeHMAC(s.SessionSecret, purpose, values...)
}

func parseEmail(value string) (string, error) {
	email, isValid := text.NormalizeEmail(value)
	if !isValid {
		return "", ErrInvalidEmail
	}
	return email, nil
}
