package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const authorizationCodeLifetime = 60 * time.Second

// ExchangeAuthorizationCode starts a session for the app that holds the flow's PKCE verifier.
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
	return s.startSession(ctx, grant.Email, locale.Parse(grant.Locale), deviceType)
}

// completeAttempt replaces all of the flow's verification codes with one authorization code.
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
	err = tx.InsertAuthorizationCode(ctx, db.InsertAuthorizationCodeParams{
		CodeHmac:      s.hashAuthorizationCode(authorizationCode),
		CodeChallenge: attempt.CodeChallenge,
		Email:         attempt.Email,
		Locale:        string(language),
		ExpiresAt:     s.Now().Add(authorizationCodeLifetime),
	})
	if err != nil {
		return "", fmt.Errorf("save authorization code: %w", err)
	}
	return authorizationCode, nil
}

func (s *Service) hashAuthorizationCode(authorizationCode string) []byte {
	return s.computeHMAC("authorization code", authorizationCode)
}

// computeChallenge is PKCE's S256 method (RFC 7636).
func computeChallenge(codeVerifier string) string {
	hash := sha256.Sum256([]byte(codeVerifier))
	return base64.RawURLEncoding.EncodeToString(hash[:])
}
