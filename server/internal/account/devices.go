package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// ListSessions returns the caller's valid sessions, newest first.
func (s *Service) ListSessions(ctx context.Context, principal auth.Principal, params paging.Params) (paging.Page[db.SessionState], error) {
	return paging.FetchPage(params, paging.List[db.SessionState, paging.TimeKey]{
		Limits:   paging.StandardLimits,
		StartKey: paging.MaximumTimeKey,
		GetKey: func(session db.SessionState) paging.TimeKey {
			return paging.TimeKey{At: session.CreatedAt, ID: session.ID}
		},
		FetchItems: func(after paging.TimeKey, rowLimit int32) ([]db.SessionState, error) {
			return s.listSessionsBefore(ctx, principal.UserID, after, rowLimit)
		},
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
