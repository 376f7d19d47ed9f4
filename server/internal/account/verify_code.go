package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"net/netip"
	"regexp"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/text"
)

// validCodeCount is how many of the latest codes are accepted: the first email may arrive after the user has asked for
// another.
const validCodeCount = 2

var verificationCodePattern = regexp.MustCompile(`^[0-9]{6}$`)

// CodeEntry is a verification code as the user typed or pasted it.
type CodeEntry struct {
	AuthRequest AuthRequest
	Code        string
	Locale      locale.Locale
	ClientIP    netip.Addr
}

// VerifyCode ends the AuthRequest and returns an authorization code, if entry has one of the attempt's valid codes.
func (s *Service) VerifyCode(ctx context.Context, entry CodeEntry) (authorizationCode string, err error) {
	err = s.checkCode(ctx, entry, func(tx *postgres.Tx, attempt db.SignInAttempt) error {
		authorizationCode, err = s.completeAttempt(ctx, tx, attempt, entry.Locale)
		return err
	})
	return authorizationCode, err
}

// checkCode calls onMatch, with the attempt locked, if entry has one of the attempt's valid codes.
func (s *Service) checkCode(ctx context.Context, entry CodeEntry, onMatch func(*postgres.Tx, db.SignInAttempt) error) error {
	currentAttempt, err := s.getCurrentAttempt(ctx, entry.AuthRequest)
	if err != nil {
		return err
	}
	code := text.NormalizeDigits(entry.Code)
	if !verificationCodePattern.MatchString(code) {
		return ErrMalformedCode
	}
	counters := []ratelimit.Counter{
		wrongEntriesPerPair.For(currentAttempt.Email, ratelimit.FormatIPSubject(entry.ClientIP)),
		wrongEntriesPerEmail.For(currentAttempt.Email),
	}

	// entryErr is not returned from the transaction, which would roll back the count of the wrong entry.
	var entryErr error
	err = s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		// The attempt and the counters stay locked while the code is compared,
		// so concurrent entries cannot exceed a limit.
		attempt, err := tx.LockSignInAttempt(ctx, currentAttempt.ID)
		if err != nil {
			return mapAttemptError(err)
		}
		if attempt.WrongEntryCount >= maxWrongEntries {
			return ErrAttemptLocked
		}
		if err := s.Limiter.Check(ctx, tx, counters...); err != nil {
			return err
		}
		codes, err := tx.ListLatestVerificationCodes(ctx, db.ListLatestVerificationCodesParams{
			AttemptID: attempt.ID, MaxCount: validCodeCount,
		})
		if err != nil {
			return fmt.Errorf("read verification codes: %w", err)
		}
		if !codes[0].ExpiresAt.After(s.Now()) {
			return ErrExpiredCode
		}
		if entryErr = s.compareCode(codes, s.hashVerificationCode(attempt.ID, code)); entryErr != nil {
			return errors.Join(tx.CountWrongEntry(ctx, attempt.ID), s.Limiter.Record(ctx, tx, counters...))
		}
		return onMatch(tx, attempt)
	})
	if err != nil {
		return err
	}
	return entryErr
}

func (s *Service) compareCode(codes []db.VerificationCode, enteredHMAC []byte) error {
	for _, code := range codes {
		if !hmac.Equal(code.CodeHmac, enteredHMAC) {
			continue
		}
		if !code.ExpiresAt.After(s.Now()) {
			return ErrExpiredCode
		}
		return nil
	}
	return ErrWrongCode
}

const authorizationCodeLifetime = 60 * time.Second

// ExchangeAuthorizationCode starts a session for the app that holds the AuthRequest's PKCE verifier.
// The first use consumes authorizationCode, whether or not codeVerifier is right.
func (s *Service) ExchangeAuthorizationCode(
	ctx context.Context, authorizationCode, codeVerifier string, deviceType db.DeviceType,
) (Session, error) {
	grant, err := s.Database.ConsumeAuthorizationCode(ctx, s.hashAuthorizationCode(authorizationCode))
	if err != nil && !postgres.IsNotFound(err) {
		return Session{}, fmt.Errorf("consume authorization code: %w", err)
	}
	if err != nil || !grant.ExpiresAt.After(s.Now()) || grant.CodeChallenge != computeChallenge(codeVerifier) {
		return Session{}, apperror.New(apperror.InvalidAuthorizationCode,
			"authorizationCode is unknown, used or expired, or codeVerifier does not match its challenge")
	}
	return s.IssueSession(ctx, grant.Email, locale.Parse(grant.Locale), deviceType)
}

// completeAttempt replaces all of the AuthRequest's verification codes with one authorization code.
func (s *Service) completeAttempt(
	ctx context.Context, tx *postgres.Tx, attempt db.SignInAttempt, language locale.Locale,
) (string, error) {
	err := tx.DeleteSignInAttempts(ctx, db.DeleteSignInAttemptsParams{
		CodeChallenge: attempt.CodeChallenge, State: attempt.State,
	})
	if err != nil {
		return "", fmt.Errorf("delete sign-in attempts: %w", err)
	}
	authorizationCode := rand.Text()
	return authorizationCode, tx.InsertAuthorizationCode(ctx, db.InsertAuthorizationCodeParams{
		CodeHmac:      s.hashAuthorizationCode(authorizationCode),
		CodeChallenge: attempt.CodeChallenge,
		Email:         attempt.Email,
		Locale:        string(language),
		ExpiresAt:     s.Now().Add(authorizationCodeLifetime),
	})
}

func (s *Service) hashAuthorizationCode(authorizationCode string) []byte {
	return s.computeHMAC("authorization code", authorizationCode)
}

// computeChallenge is PKCE's S256 method (RFC 7636).
func computeChallenge(codeVerifier string) string {
	hash := sha256.Sum256([]byte(codeVerifier))
	return base64.RawURLEncoding.EncodeToString(hash[:])
}
