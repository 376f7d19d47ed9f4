package account

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"net/netip"
	"regexp"

	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/text"
)

// validCodeCount is two because the first email may arrive after the user has asked for another.
const validCodeCount = 2

var verificationCodePattern = regexp.MustCompile(`^[0-9]{6}$`)

// CodeEntry is a verification code as the user typed or pasted it.
type CodeEntry struct {
	Flow     Flow
	Code     string
	Locale   locale.Locale
	ClientIP netip.Addr
}

// VerifyCode ends the flow and returns an authorization code, if entry has one of the attempt's valid codes.
func (s *Service) VerifyCode(ctx context.Context, entry CodeEntry) (authorizationCode string, err error) {
	err = s.checkCode(ctx, entry, func(tx *postgres.Tx, attempt db.SignInAttempt) error {
		authorizationCode, err = s.completeAttempt(ctx, tx, attempt, entry.Locale)
		return err
	})
	return authorizationCode, err
}

// checkCode calls onMatch, with the attempt locked, if entry has one of the attempt's valid codes.
func (s *Service) checkCode(ctx context.Context, entry CodeEntry, onMatch func(*postgres.Tx, db.SignInAttempt) error) error {
	currentAttempt, err := s.getCurrentAttempt(ctx, entry.Flow)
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

	// A wrong entry is returned outside the transaction, because its count must commit.
	var refusal error
	err = s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		// The attempt and the counters stay locked while the code is compared,
		// so concurrent entries cannot exceed a limit.
		attempt, err := tx.LockSignInAttempt(ctx, currentAttempt.ID)
		if err != nil {
			return describeAttemptError(err)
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
		if refusal = s.compareCode(codes, s.hashVerificationCode(attempt.ID, code)); refusal != nil {
			return errors.Join(tx.CountWrongEntry(ctx, attempt.ID), s.Limiter.Record(ctx, tx, counters...))
		}
		return onMatch(tx, attempt)
	})
	if err != nil {
		return err
	}
	return refusal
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
