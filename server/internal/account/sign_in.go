package account

import (
	"context"
	"errors"
	"fmt"
	"regexp"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// The refusals of a sign-in step. A rate limit's refusal is a *ratelimit.ExceededError.
var (
	ErrInvalidEmail     = errors.New("email is not an email address")
	ErrRecipientRefused = errors.New("the relay refused the email address")
	ErrSendFailed       = errors.New("the verification code could not be sent")
	ErrNoAttempt        = errors.New("the sign-in attempt has ended or never began")
	ErrAttemptLocked    = errors.New("the sign-in attempt has too many wrong entries")
	ErrMalformedCode    = errors.New("verificationCode is not 6 digits")
	ErrWrongCode        = errors.New("verificationCode is wrong")
	ErrExpiredCode      = errors.New("verificationCode has expired")
)

var (
	// A SHA-256 hash in unpadded base64url (RFC 7636).
	codeChallengePattern = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)
	// Printable ASCII (RFC 6749).
	statePattern = regexp.MustCompile(`^[ -~]{1,256}$`)
)

// Flow identifies one run of the hosted page by the two random values that the app opened it with.
// A flow has one attempt per email address.
type Flow struct {
	State         string
	CodeChallenge string
	// sessionID is set only in the flow of an email change, whose attempts end with that session.
	sessionID *uuid.UUID
}

// IsValid reports whether the flow has a state and a PKCE S256 challenge.
func (f Flow) IsValid() bool {
	return statePattern.MatchString(f.State) && codeChallengePattern.MatchString(f.CodeChallenge)
}

// Attempt is a flow's progress for one email address.
type Attempt struct {
	Email string
	// RemainingEntryCount is the number of wrong codes that lock the attempt.
	RemainingEntryCount int
}

// GetAttempt returns the flow's attempt that was sent a code last, or ErrNoAttempt.
func (s *Service) GetAttempt(ctx context.Context, flow Flow) (Attempt, error) {
	attempt, err := s.getCurrentAttempt(ctx, flow)
	if err != nil {
		return Attempt{}, err
	}
	return Attempt{Email: attempt.Email, RemainingEntryCount: maxWrongEntries - int(attempt.WrongEntryCount)}, nil
}

func (s *Service) getCurrentAttempt(ctx context.Context, flow Flow) (db.SignInAttempt, error) {
	attempt, err := s.Database.GetCurrentSignInAttempt(ctx, db.GetCurrentSignInAttemptParams{
		CodeChallenge: flow.CodeChallenge, State: flow.State, Now: s.Now(),
	})
	return attempt, describeAttemptError(err)
}

func describeAttemptError(err error) error {
	switch {
	case err == nil:
		return nil
	case postgres.IsNotFound(err):
		return ErrNoAttempt
	default:
		return fmt.Errorf("read sign-in attempt: %w", err)
	}
}
