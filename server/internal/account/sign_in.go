package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"net/netip"
	"regexp"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
)

// The errors of a sign-in step. The sign-in page has its own text for each, also where the API's are equal.
// A rate limit's error is a *ratelimit.ExceededError.
var (
	ErrInvalidEmail = apperror.FieldErrors{"email": apperror.FieldInvalid}.Err()
	// ErrRecipientRefused means that the relay refused the email address.
	ErrRecipientRefused = apperror.FieldErrors{"email": apperror.FieldInvalid}.Err()
	ErrSendFailed       = apperror.New(apperror.Unavailable, "the verification code could not be sent")
	ErrNoAttempt        = apperror.New(apperror.VerificationCodeExpired, "no verification code is valid: request a new one")
	ErrAttemptLocked    = apperror.New(apperror.VerificationCodeLocked, "too many wrong codes were entered: request a new one")
	ErrMalformedCode    = apperror.FieldErrors{"verificationCode": apperror.FieldInvalid}.Err()
	ErrWrongCode        = apperror.FieldErrors{"verificationCode": apperror.FieldInvalid}.Err()
	ErrExpiredCode      = apperror.New(apperror.VerificationCodeExpired, "verificationCode has expired: request a new one")
)

var (
	// A SHA-256 hash in unpadded base64url (RFC 7636).
	codeChallengePattern = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)
	// Printable ASCII (RFC 6749).
	statePattern = regexp.MustCompile(`^[ -~]{1,256}$`)
)

// AuthRequest is an OAuth authorization request. It identifies one run of the hosted page by the two random values that
// the app opened it with. An AuthRequest has one attempt per email address.
type AuthRequest struct {
	State         string
	CodeChallenge string
	// sessionID is set only in the AuthRequest of an email change, whose attempts end with that session.
	sessionID *uuid.UUID
}

// IsValid reports whether the AuthRequest has a state and a PKCE S256 challenge.
func (r AuthRequest) IsValid() bool {
	return statePattern.MatchString(r.State) && codeChallengePattern.MatchString(r.CodeChallenge)
}

// Attempt is an AuthRequest's progress for one email address.
type Attempt struct {
	Email string
	// RemainingEntryCount is the number of wrong codes that lock the attempt.
	RemainingEntryCount int
}

// GetAttempt returns the AuthRequest's attempt that was sent a code last, or ErrNoAttempt.
func (s *Service) GetAttempt(ctx context.Context, authRequest AuthRequest) (Attempt, error) {
	attempt, err := s.getCurrentAttempt(ctx, authRequest)
	if err != nil {
		return Attempt{}, err
	}
	return Attempt{Email: attempt.Email, RemainingEntryCount: maxWrongEntries - int(attempt.WrongEntryCount)}, nil
}

func (s *Service) getCurrentAttempt(ctx context.Context, authRequest AuthRequest) (db.SignInAttempt, error) {
	attempt, err := s.Database.GetCurrentSignInAttempt(ctx, db.GetCurrentSignInAttemptParams{
		CodeChallenge: authRequest.CodeChallenge, State: authRequest.State, Now: s.Now(),
	})
	return attempt, mapAttemptError(err)
}

func mapAttemptError(err error) error {
	if postgres.IsNotFound(err) {
		return ErrNoAttempt
	}
	return err
}

// maxWrongEntries locks an attempt. A new code does not reset the count.
const maxWrongEntries = 5

// Each limit on an email address is above the limit on a pair of email and IP address,
// so that calls from one other IP address cannot use up the limit on a user's email address.
var (
	wrongEntriesPerPair  = ratelimit.Limit{Name: "wrong entries per pair", MaxCount: 10, Window: 24 * time.Hour}
	wrongEntriesPerEmail = ratelimit.Limit{Name: "wrong entries per email", MaxCount: 50, Window: 24 * time.Hour}

	sendsPerAttempt = ratelimit.Limit{Name: "sends per attempt", MaxCount: 1, Window: 30 * time.Second}
	sendsPerPair    = ratelimit.Limit{Name: "sends per pair", MaxCount: 5, Window: time.Hour}
	sendsPerEmail   = ratelimit.Limit{Name: "sends per email", MaxCount: 20, Window: time.Hour}
	sendsPerIP      = ratelimit.Limit{Name: "sends per IP", MaxCount: 60, Window: 10 * time.Minute}
	// dailySendsPerIP keeps one client from using up the relay's daily quota.
	dailySendsPerIP = ratelimit.Limit{Name: "daily sends per IP", MaxCount: 100, Window: 24 * time.Hour}
)

const (
	// VerificationCodeLifetime is how long an emailed code is valid.
	VerificationCodeLifetime = 10 * time.Minute
	// attemptLifetime starts at the last send. Until it ends, the page offers a new code for the same address.
	attemptLifetime = time.Hour
)

// CodeRequest asks for a verification code.
type CodeRequest struct {
	AuthRequest AuthRequest
	Email       string
	Locale      locale.Locale
	ClientIP    netip.Addr
}

// SendCode emails a new verification code. It never reads the users, so known and unknown addresses get the
// same answer. It sends without the job queue, so that queued emails cannot delay a sign-in.
func (s *Service) SendCode(ctx context.Context, request CodeRequest) error {
	email, err := parseEmail(request.Email)
	if err != nil {
		return err
	}
	ipSubject := ratelimit.FormatIPSubject(request.ClientIP)
	refundableCounters := []ratelimit.Counter{
		sendsPerAttempt.For(request.AuthRequest.CodeChallenge, request.AuthRequest.State, email),
		sendsPerPair.For(email, ipSubject),
		sendsPerEmail.For(email),
		dailySendsPerIP.For(ipSubject),
	}
	attemptID, err := s.reserveSend(ctx, request.AuthRequest, email, append(refundableCounters, sendsPerIP.For(ipSubject)))
	if err != nil {
		return err
	}
	code := generateVerificationCode()
	message, err := s.composeCodeEmail(email, code, request.AuthRequest, request.Locale)
	if err != nil {
		return err
	}
	message.IsInteractive = true

	// ctx no longer ends when the client disconnects. Otherwise an emailed code might not be stored, and a client
	// could disconnect to have refundableCounters refunded.
	ctx = context.WithoutCancel(ctx)
	if err := s.MailSender.Send(ctx, message); err != nil {
		return s.handleSendFailure(ctx, err, refundableCounters)
	}
	// The code is stored after the send, because only the last validCodeCount codes are accepted: storing an unsent
	// one would invalidate a code that the user has received.
	return s.Database.InsertVerificationCode(ctx, db.InsertVerificationCodeParams{
		AttemptID: attemptID,
		CodeHmac:  s.hashVerificationCode(attemptID, code),
		ExpiresAt: s.Now().Add(VerificationCodeLifetime),
	})
}

// reserveSend creates or extends the attempt, and counts one send against counters.
func (s *Service) reserveSend(
	ctx context.Context, authRequest AuthRequest, email string, counters []ratelimit.Counter,
) (attemptID uuid.UUID, err error) {
	err = s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		attempt, err := tx.UpsertSignInAttempt(ctx, db.UpsertSignInAttemptParams{
			ID: uuid.New(), CodeChallenge: authRequest.CodeChallenge, State: authRequest.State, Email: email,
			SessionID: authRequest.sessionID, ExpiresAt: s.Now().Add(attemptLifetime),
		})
		if err != nil {
			return fmt.Errorf("save sign-in attempt: %w", err)
		}
		if attempt.WrongEntryCount >= maxWrongEntries {
			return ErrAttemptLocked
		}
		attemptID = attempt.ID
		return s.Limiter.ConsumeIn(ctx, tx, counters...)
	})
	return attemptID, err
}

// handleSendFailure refunds refundableCounters, so that a relay outage does not lock the user out afterwards.
func (s *Service) handleSendFailure(ctx context.Context, sendErr error, refundableCounters []ratelimit.Counter) error {
	s.Logger.WarnContext(ctx, "verification code not sent", "failure", mail.BuildFailureLogValue(sendErr))
	if err := s.Limiter.Refund(ctx, refundableCounters...); err != nil {
		return err
	}
	if mail.GetFailureCause(sendErr) == mail.RecipientRejected {
		return ErrRecipientRefused
	}
	return ErrSendFailed
}

func generateVerificationCode() string {
	number, _ := rand.Int(rand.Reader, big.NewInt(1_000_000)) // rand.Reader never returns an error.
	return fmt.Sprintf("%06d", number)
}

func (s *Service) hashVerificationCode(attemptID uuid.UUID, code string) []byte {
	return s.computeHMAC("verification code", attemptID.String(), code)
}

// composeCodeEmail keeps code out of the subject, which lock screens and relays' logs show.
func (s *Service) composeCodeEmail(recipient, code string, authRequest AuthRequest, language locale.Locale) (mail.Message, error) {
	prefix := "signIn.message."
	if authRequest.sessionID != nil {
		prefix = "emailChange.message."
	}
	values := locale.Values{"Lifetime": language.FormatDuration(VerificationCodeLifetime)}
	return mail.Compose(s.Operator, recipient, mail.Content{
		Locale:  language,
		Subject: language.Translate(prefix + "subject"),
		Heading: language.Translate(prefix + "heading"),
		Blocks: []mail.Block{
			{Paragraph: language.Translate("signIn.message.instruction", values)},
			{Code: code},
			{Paragraph: language.Translate("signIn.message.warning")},
		},
		Footer: language.Translate(prefix + "footer"),
	})
}
