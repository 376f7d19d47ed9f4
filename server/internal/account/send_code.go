package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/text"
)

const (
	// VerificationCodeLifetime is how long an emailed code is valid.
	VerificationCodeLifetime = 10 * time.Minute
	// attemptLifetime starts at the last send. Until it ends, the page offers a new code for the same address.
	attemptLifetime = time.Hour
	codeSendTimeout = 10 * time.Second
)

// CodeRequest asks for a verification code.
type CodeRequest struct {
	Flow     Flow
	Email    string
	Locale   locale.Locale
	ClientIP netip.Addr
}

// SendCode emails a new verification code. It never reads the users, so known and unknown addresses get the
// same answer. It sends without the job queue, so that queued emails cannot delay a sign-in.
func (s *Service) SendCode(ctx context.Context, request CodeRequest) error {
	email, isValid := text.NormalizeEmail(request.Email)
	if !isValid {
		return ErrInvalidEmail
	}
	ipSubject := ratelimit.FormatIPSubject(request.ClientIP)
	refundableCounters := []ratelimit.Counter{
		sendsPerAttempt.For(request.Flow.CodeChallenge, request.Flow.State, email),
		sendsPerPair.For(email, ipSubject),
		sendsPerEmail.For(email),
		dailySendsPerIP.For(ipSubject),
	}
	attemptID, err := s.reserveSend(ctx, request.Flow, email, append(refundableCounters, sendsPerIP.For(ipSubject)))
	if err != nil {
		return err
	}
	code, err := generateVerificationCode()
	if err != nil {
		return err
	}
	message, err := s.composeCodeEmail(email, code, request.Flow, request.Locale)
	if err != nil {
		return err
	}
	message.IsInteractive = true

	// From here the work is finished even if the client leaves: a code that was emailed must be valid,
	// and disconnecting must not earn a refund.
	ctx = context.WithoutCancel(ctx)
	sendCtx, cancel := context.WithTimeout(ctx, codeSendTimeout)
	defer cancel()
	if err := s.MailSender.Send(sendCtx, message); err != nil {
		return s.handleSendFailure(ctx, err, refundableCounters)
	}
	// Stored last, so that a failed send does not displace a code that the user has.
	return s.Database.InsertVerificationCode(ctx, db.InsertVerificationCodeParams{
		AttemptID: attemptID,
		CodeHmac:  s.hashVerificationCode(attemptID, code),
		ExpiresAt: s.Now().Add(VerificationCodeLifetime),
	})
}

// reserveSend creates or extends the attempt, and counts one send against counters.
func (s *Service) reserveSend(
	ctx context.Context, flow Flow, email string, counters []ratelimit.Counter,
) (attemptID uuid.UUID, err error) {
	err = s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		attempt, err := tx.UpsertSignInAttempt(ctx, db.UpsertSignInAttemptParams{
			ID: uuid.New(), CodeChallenge: flow.CodeChallenge, State: flow.State, Email: email,
			SessionID: flow.sessionID, ExpiresAt: s.Now().Add(attemptLifetime),
		})
		if err != nil {
			return fmt.Errorf("save sign-in attempt: %w", err)
		}
		if attempt.WrongEntryCount >= maxWrongEntries {
			return ErrAttemptLocked
		}
		attemptID = attempt.ID
		if err := s.Limiter.Check(ctx, tx, counters...); err != nil {
			return err
		}
		return s.Limiter.Record(ctx, tx, counters...)
	})
	return attemptID, err
}

// handleSendFailure refunds refundableCounters, so that a relay outage does not lock the user out afterwards.
func (s *Service) handleSendFailure(ctx context.Context, sendErr error, refundableCounters []ratelimit.Counter) error {
	s.Logger.WarnContext(ctx, "verification code not sent", "failure", mail.DescribeFailure(sendErr))
	if err := s.Limiter.Refund(ctx, refundableCounters...); err != nil {
		return err
	}
	if mail.GetFailureCause(sendErr) == mail.RecipientRejected {
		return ErrRecipientRefused
	}
	return ErrSendFailed
}

func generateVerificationCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate verification code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (s *Service) hashVerificationCode(attemptID uuid.UUID, code string) []byte {
	return s.computeHMAC("verification code", attemptID.String(), code)
}

// composeCodeEmail keeps code out of the subject, which lock screens and relays' logs show.
func (s *Service) composeCodeEmail(recipient, code string, flow Flow, language locale.Locale) (mail.Message, error) {
	prefix := "signIn.message."
	if flow.sessionID != nil {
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
