package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const (
	sessionLifetime  = 30 * 24 * time.Hour
	adminIdleTimeout = 12 * time.Hour
	// lastUseResolution is the shortest time between two writes of a session's last use.
	lastUseResolution = 5 * time.Minute
	tokenAudience     = "readdress-api"
)

// Session is a signed-in user and their bearer token.
type Session struct {
	Token string
	User  db.User
}

// SessionParams describes a session. Its token depends only on ID, ExpiresAt and the session secret.
type SessionParams struct {
	ID        uuid.UUID
	ExpiresAt time.Time
	// DeviceType is stored as unknown if it is not valid.
	DeviceType db.DeviceType
	Email      string
	// Locale is the language of a new user, English if empty. An existing user keeps theirs.
	Locale locale.Locale
}

// IssueSession starts a 30-day session for email, and creates the user if the address is new.
// The caller has established that the session's holder controls the address.
func (s *Service) IssueSession(ctx context.Context, email string, language locale.Locale, deviceType db.DeviceType) (Session, error) {
	return s.SaveSession(ctx, SessionParams{
		ID: uuid.New(), ExpiresAt: s.Now().Add(sessionLifetime), DeviceType: deviceType, Email: email, Locale: language,
	})
}

// SaveSession is IssueSession for a session that the caller describes. It is idempotent.
func (s *Service) SaveSession(ctx context.Context, params SessionParams) (Session, error) {
	expiry := jwt.NewNumericDate(params.ExpiresAt)
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID: params.ID.String(), Audience: jwt.ClaimStrings{tokenAudience}, ExpiresAt: expiry,
	}).SignedString(s.deriveTokenKey())
	if err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}

	if !params.DeviceType.Valid() {
		params.DeviceType = db.DeviceTypeUnknown
	}

	var user db.User
	err = s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		// The lock keeps a concurrent deletion from missing the new session.
		if user, err = s.lockOrCreateUser(ctx, tx, params.Email, params.Locale); err != nil {
			return err
		}
		now := s.Now()
		return tx.UpsertSession(ctx, db.UpsertSessionParams{
			ID: params.ID, UserID: user.ID, CreatedAt: now, ExpiresAt: expiry.Time,
			IdleExpiresAt: now.Add(adminIdleTimeout), DeviceType: params.DeviceType,
		})
	})
	if err != nil {
		return Session{}, fmt.Errorf("save session: %w", err)
	}
	return Session{Token: token, User: user}, nil
}

// Authenticate verifies token and reads its session and the user's role from the database,
// so a sign-out, a deletion or a role change applies to the next call. It also records the session's use.
func (s *Service) Authenticate(ctx context.Context, token string) (auth.Principal, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return auth.Principal{}, apperror.New(apperror.Unauthenticated, "the session token is invalid or expired")
	}
	now := s.Now()
	caller, err := s.Database.GetSessionCaller(ctx, sessionID, now)
	if postgres.IsNotFound(err) {
		return auth.Principal{}, apperror.New(apperror.Unauthenticated, "the session has ended")
	}
	if err != nil {
		return auth.Principal{}, fmt.Errorf("read session: %w", err)
	}
	if caller.LastUsedAt == nil || now.Sub(*caller.LastUsedAt) >= lastUseResolution {
		params := db.RecordSessionUseParams{ID: sessionID, Now: now, IdleExpiresAt: now.Add(adminIdleTimeout)}
		// The call continues after an error, so that reads still work while the database refuses writes.
		if err := s.Database.RecordSessionUse(ctx, params); err != nil {
			s.Logger.WarnContext(ctx, "session use not recorded", "error", err)
		}
	}
	return auth.Principal{
		UserID:           caller.UserID,
		SessionID:        sessionID,
		SessionExpiresAt: caller.EndsAt,
		IsAdmin:          caller.Role == db.UserRoleAdmin,
	}, nil
}

// SignOut ends the caller's session, with its push token. The user's other sessions continue.
func (s *Service) SignOut(ctx context.Context, principal auth.Principal) error {
	return s.Database.DeleteSession(ctx, principal.SessionID)
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.deriveTokenKey(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithAudience(tokenAudience),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

func (s *Service) deriveTokenKey() []byte { return s.computeHMAC("session token key") }

// ListSessions returns the caller's valid sessions, newest first.
func (s *Service) ListSessions(ctx context.Context, principal auth.Principal, params paging.Params) (paging.Page[db.SessionState], error) {
	getKey := func(session db.SessionState) paging.TimeKey {
		return paging.TimeKey{At: session.CreatedAt, ID: session.ID}
	}
	return paging.FetchNewestFirst(params, getKey, func(before paging.TimeKey, rowLimit int32) ([]db.SessionState, error) {
		return s.listSessionsBefore(ctx, principal.UserID, before, rowLimit)
	})
}

func (s *Service) listSessionsBefore(ctx context.Context, userID uuid.UUID, key paging.TimeKey, rowLimit int32) ([]db.SessionState, error) {
	return s.Database.ListUserSessions(ctx, db.ListUserSessionsParams{
		UserID: userID, Now: s.Now(), BeforeCreatedAt: key.At, BeforeID: key.ID, RowLimit: rowLimit,
	})
}

// EndSession ends one of the caller's sessions, with its push token and its sockets. An unknown sessionID is a
// success, so that the call can be repeated.
func (s *Service) EndSession(ctx context.Context, principal auth.Principal, sessionID uuid.UUID) error {
	ownerID, err := s.Database.GetSessionOwner(ctx, sessionID)
	if postgres.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read session: %w", err)
	}
	if err := principal.RequireOwner(ownerID); err != nil {
		return err
	}
	return s.Database.DeleteSession(ctx, sessionID)
}

// EndOtherSessions ends every session of the caller but the one that makes the call.
func (s *Service) EndOtherSessions(ctx context.Context, principal auth.Principal) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		// An email change takes this lock too, so a session that this call ends cannot complete one afterwards.
		if _, err := tx.LockActiveUser(ctx, principal.UserID); err != nil {
			return err
		}
		return tx.DeleteOtherSessions(ctx, db.DeleteOtherSessionsParams{UserID: principal.UserID, KeptSessionID: principal.SessionID})
	})
}

// RevokeSessions ends every session of the user with the address rawEmail.
func (s *Service) RevokeSessions(ctx context.Context, rawEmail string) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		user, err := lockExistingUser(ctx, tx, rawEmail)
		if err != nil {
			return err
		}
		return tx.DeleteUserSessions(ctx, user.ID)
	})
}

// lockExistingUser refuses an unknown address, so that a command does not report a typing error as a success.
func lockExistingUser(ctx context.Context, tx *postgres.Tx, rawEmail string) (db.User, error) {
	email, err := parseEmail(rawEmail)
	if err != nil {
		return db.User{}, err
	}
	user, err := tx.LockUserByEmail(ctx, email)
	if postgres.IsNotFound(err) {
		return db.User{}, apperror.New(apperror.NotFound, "no user has the email address %s", email)
	}
	return user, err
}
