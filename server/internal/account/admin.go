package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

// FindUser returns the account that an operator names by its email address or its id. Only the id finds a deleted one.
func (s *Service) FindUser(ctx context.Context, emailOrID string) (db.User, error) {
	var params db.FindUserParams
	if id, err := uuid.Parse(emailOrID); err == nil {
		params.ID = &id
	} else if email, isValid := text.NormalizeEmail(emailOrID); isValid {
		params.Email = &email
	}
	user, err := s.Database.FindUser(ctx, params)
	if postgres.IsNotFound(err) {
		return user, apperror.New(apperror.NotFound, "no account has the email address or id %q", emailOrID)
	}
	return user, err
}

// GrantAdmin gives email the admin role, and creates the user if the address has never signed in.
func (s *Service) GrantAdmin(ctx context.Context, email string) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		user, err := s.lockOrCreateUser(ctx, tx, email, locale.English)
		if err != nil || user.Role == db.UserRoleAdmin {
			return err
		}
		if err := tx.SetUserRole(ctx, db.SetUserRoleParams{ID: user.ID, Role: db.UserRoleAdmin}); err != nil {
			return fmt.Errorf("set role: %w", err)
		}
		return audit.RecordChange(ctx, tx, audit.Change{At: s.Now(), Action: db.AccessActionAdminGranted, UserID: &user.ID})
	})
}

// RevokeAdmin takes the admin role from rawEmail and releases their reviews. It refuses the last admin, and an
// address that is not an admin's, so that a typing error is not reported as a success.
func (s *Service) RevokeAdmin(ctx context.Context, rawEmail string) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		user, err := lockExistingUser(ctx, tx, rawEmail)
		if err != nil {
			return err
		}
		if user.Role != db.UserRoleAdmin {
			return apperror.New(apperror.NotFound, "no admin has the email address %s", *user.Email)
		}
		return s.removeAdmin(ctx, tx, user.ID, nil, s.Now())
	})
}

// removeAdmin requires the lock on adminID's row. actorID is nil for the operator.
func (s *Service) removeAdmin(ctx context.Context, tx *postgres.Tx, adminID uuid.UUID, actorID *uuid.UUID, now time.Time) error {
	// Without this lock, the last two admins could each see the other and both be removed.
	if err := tx.LockAdminRemoval(ctx); err != nil {
		return fmt.Errorf("lock admin removal: %w", err)
	}
	hasOtherAdmin, err := tx.HasOtherAdmin(ctx, adminID)
	if err != nil {
		return fmt.Errorf("look for another admin: %w", err)
	}
	if !hasOtherAdmin {
		return apperror.New(apperror.LastAdmin, "the last admin cannot be removed: grant the role to another user first")
	}
	// The idle timeout applies only to admins, so a session past it would be valid again once the role is removed.
	if err := tx.DeleteEndedUserSessions(ctx, db.DeleteEndedUserSessionsParams{UserID: adminID, Now: now}); err != nil {
		return fmt.Errorf("delete ended sessions: %w", err)
	}
	if err := tx.SetUserRole(ctx, db.SetUserRoleParams{ID: adminID, Role: db.UserRoleUser}); err != nil {
		return fmt.Errorf("set role: %w", err)
	}
	if err := s.Requests.ReleaseReviews(ctx, tx, adminID, now); err != nil {
		return err
	}
	return audit.RecordChange(ctx, tx, audit.Change{At: now, Action: db.AccessActionAdminRevoked, ActorID: actorID, UserID: &adminID})
}
