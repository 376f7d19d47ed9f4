package account

import (
	"context"
	"fmt"
	"net/netip"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

var errAdminEmailChange = apperror.New(apperror.Forbidden, "only the operator can change an admin's email address")

// createEmailChangeRequest returns an AuthRequest that fails IsValid, so the sign-in page cannot read it or redeem its
// codes.
func createEmailChangeRequest(sessionID uuid.UUID) AuthRequest {
	return AuthRequest{State: "email change", CodeChallenge: "session:" + sessionID.String(), sessionID: &sessionID}
}

// RequestEmailChange emails a verification code to rawEmail, with the limits and errors of SendCode. It does not
// check whether the address is registered: only ConfirmEmailChange reveals that, to the holder of the code.
func (s *Service) RequestEmailChange(ctx context.Context, principal auth.Principal, rawEmail string, clientIP netip.Addr) error {
	if principal.IsAdmin {
		return errAdminEmailChange
	}
	email, err := parseEmail(rawEmail)
	if err != nil {
		return err
	}
	user, err := s.GetUser(ctx, principal)
	if err != nil {
		return err
	}
	if email == *user.Email {
		return apperror.FieldErrors{"email": apperror.FieldDuplicate}.Err()
	}
	// A locked attempt is replaced, as when a sign-in starts again. The daily limits on wrong entries still apply.
	err = s.Database.DeleteLockedEmailChangeAttempts(ctx, db.DeleteLockedEmailChangeAttemptsParams{
		SessionID: principal.SessionID, MaxWrongEntries: maxWrongEntries,
	})
	if err != nil {
		return fmt.Errorf("delete locked attempts: %w", err)
	}
	return s.SendCode(ctx, CodeRequest{
		AuthRequest: createEmailChangeRequest(principal.SessionID), Email: email, Locale: locale.Parse(user.Locale), ClientIP: clientIP,
	})
}

// ConfirmEmailChange gives the caller the address that code was sent to, and ends their other sessions. It has the
// limits and errors of VerifyCode. The attempt is kept, so a replay succeeds and changes nothing.
func (s *Service) ConfirmEmailChange(ctx context.Context, principal auth.Principal, code string, clientIP netip.Addr) (db.User, error) {
	if principal.IsAdmin {
		return db.User{}, errAdminEmailChange
	}
	var attemptID uuid.UUID
	entry := CodeEntry{AuthRequest: createEmailChangeRequest(principal.SessionID), Code: code, ClientIP: clientIP}
	err := s.checkCode(ctx, entry, func(_ *postgres.Tx, attempt db.SignInAttempt) error {
		attemptID = attempt.ID
		return nil
	})
	if err != nil {
		return db.User{}, err
	}

	// This is a second transaction because the user must be locked before the attempt, as account deletion does.
	var user db.User
	err = s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		if user, err = tx.LockActiveUser(ctx, principal.UserID); err != nil {
			return err
		}
		if user.Role == db.UserRoleAdmin {
			return errAdminEmailChange
		}
		// The attempt is gone if the caller's session has ended meanwhile.
		attempt, err := tx.LockSignInAttempt(ctx, attemptID)
		if err != nil {
			return mapAttemptError(err)
		}
		if attempt.Email == *user.Email {
			return nil
		}
		if user, err = s.applyEmailChange(ctx, tx, user, attempt.Email, principal.SessionID); err != nil {
			return err
		}
		return tx.DeleteOtherEmailChangeAttempts(ctx, db.DeleteOtherEmailChangeAttemptsParams{
			SessionID: principal.SessionID, KeptAttemptID: attempt.ID,
		})
	})
	return user, err
}

// ChangeEmail is the operator's change of any user's address. It sends no code, and ends all of the user's sessions.
func (s *Service) ChangeEmail(ctx context.Context, rawOldEmail, rawNewEmail string) error {
	newEmail, err := parseEmail(rawNewEmail)
	if err != nil {
		return err
	}
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		user, err := lockExistingUser(ctx, tx, rawOldEmail)
		if err != nil {
			return err
		}
		if newEmail == *user.Email {
			return apperror.New(apperror.EmailTaken, "the user already has the email address %s", newEmail)
		}
		_, err = s.applyEmailChange(ctx, tx, user, newEmail, uuid.Nil)
		return err
	})
}

// applyEmailChange requires the lock on user's row. It ends every session but keptSessionID.
func (s *Service) applyEmailChange(
	ctx context.Context, tx *postgres.Tx, user db.User, newEmail string, keptSessionID uuid.UUID,
) (db.User, error) {
	changedUser, err := tx.SetUserEmail(ctx, db.SetUserEmailParams{ID: user.ID, Email: newEmail})
	if postgres.ViolatesUniqueIndex(err, "users_email_key") {
		return db.User{}, apperror.New(apperror.EmailTaken, "another account has the email address %s", newEmail)
	}
	if err != nil {
		return db.User{}, fmt.Errorf("set email address: %w", err)
	}
	if err := tx.DeleteOtherSessions(ctx, db.DeleteOtherSessionsParams{UserID: user.ID, KeptSessionID: keptSessionID}); err != nil {
		return db.User{}, fmt.Errorf("delete sessions: %w", err)
	}
	// A later account deletion finds these rows only by the current address.
	if err := deleteSignInRecords(ctx, tx, *user.Email); err != nil {
		return db.User{}, fmt.Errorf("delete sign-in records: %w", err)
	}
	if err := s.Requests.ReindexRequests(ctx, tx, changedUser); err != nil {
		return db.User{}, err
	}
	return changedUser, s.UserMail.QueueEmailChangeAlert(ctx, tx, user.ID, *user.Email)
}
