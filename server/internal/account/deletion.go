package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
)

const deletedUserName = "Deleted user"

// DeleteAccount erases the caller's personal data in one transaction. Their submitted requests stay as the
// audit record, with their addresses, statuses and times.
func (s *Service) DeleteAccount(ctx context.Context, principal auth.Principal) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		// A submission takes this lock too, so none can commit between the check and the erasure.
		user, err := tx.LockActiveUser(ctx, principal.UserID)
		if err != nil {
			return err
		}
		return s.eraseAccount(ctx, tx, user, &user.ID, s.Now())
	})
}

// DeleteUser is DeleteAccount for the operator. It first withdraws the open requests, which a restored backup can have
// although the user had closed them. An account that is already deleted is no error.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		user, err := tx.LockUser(ctx, userID)
		if err != nil || user.DeletedAt != nil {
			return err
		}
		now := s.Now()
		if err := s.Requests.WithdrawOpenRequests(ctx, tx, user.ID, now); err != nil {
			return err
		}
		return s.eraseAccount(ctx, tx, user, nil, now)
	})
}

// eraseAccount requires the lock on user's row. actorID is nil for the operator.
func (s *Service) eraseAccount(ctx context.Context, tx *postgres.Tx, user db.User, actorID *uuid.UUID, now time.Time) error {
	if err := checkDeletionIsAllowed(ctx, tx, user.ID); err != nil {
		return err
	}
	if user.Role == db.UserRoleAdmin {
		if err := s.removeAdmin(ctx, tx, user.ID, actorID, now); err != nil {
			return err
		}
	}
	if err := s.Documents.EraseUserDocuments(ctx, tx, user.ID); err != nil {
		return err
	}
	if err := anonymizeRequests(ctx, tx, user.ID); err != nil {
		return fmt.Errorf("anonymize requests: %w", err)
	}
	if err := deleteCredentials(ctx, tx, user); err != nil {
		return fmt.Errorf("delete sessions and codes: %w", err)
	}
	if err := audit.RecordChange(ctx, tx, audit.Change{At: now, Action: db.AccessActionAccountDeleted, ActorID: actorID, UserID: &user.ID}); err != nil {
		return err
	}
	if err := tx.InsertJobs(ctx, logDeletionArgs{UserID: user.ID}); err != nil {
		return err
	}
	return tx.AnonymizeUser(ctx, db.AnonymizeUserParams{
		ID: user.ID, FullName: deletedUserName, DeletedAt: &now,
	})
}

// logDeletionArgs is a job, so that the server's log also has the deletions of a command. That log outlives the
// database, and tells an operator which deletions to repeat after a restore.
type logDeletionArgs struct {
	UserID uuid.UUID `json:"userId"`
}

func (logDeletionArgs) Kind() string { return "log_account_deletion" }

func (s *Service) logDeletion(ctx context.Context, job *river.Job[logDeletionArgs]) error {
	s.Logger.InfoContext(ctx, "account deleted", "userId", job.Args.UserID)
	return nil
}

// IsAccountDeleted reports whether userID's account is deleted, so that a device without a valid session can erase
// that user's draft. An unknown userID gives false, as an active account does.
func (s *Service) IsAccountDeleted(ctx context.Context, userID uuid.UUID) (bool, error) {
	return s.Database.IsUserDeleted(ctx, userID)
}

func checkDeletionIsAllowed(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	statuses, err := tx.LockUserRequests(ctx, userID)
	if err != nil {
		return fmt.Errorf("lock requests: %w", err)
	}
	hasQueuedEmails, err := tx.HasQueuedDeliveries(ctx, userID)
	if err != nil {
		return fmt.Errorf("look for queued emails: %w", err)
	}
	switch {
	case slices.Contains(statuses, db.RequestStatusPending):
		return apperror.New(apperror.DeletionBlockedPending, "a request is pending: withdraw it first")
	case slices.Contains(statuses, db.RequestStatusInReview):
		return apperror.New(apperror.DeletionBlockedInReview, "a request is in review")
	case hasQueuedEmails:
		return apperror.New(apperror.DeletionBlockedEmailsQueued, "emails to institutions are still queued")
	default:
		return nil
	}
}

// anonymizeRequests publishes a change of each request, so that admins' screens drop the erased data.
func anonymizeRequests(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	requestIDs, err := tx.AnonymizeRequests(ctx, db.AnonymizeRequestsParams{UserID: userID, RequesterName: deletedUserName})
	if err != nil {
		return err
	}
	push.PublishRequestChange(tx, userID, requestIDs...)
	if err := tx.AnonymizeVersions(ctx, db.AnonymizeVersionsParams{UserID: userID, RequesterName: deletedUserName}); err != nil {
		return err
	}
	if err := tx.DeleteMatchKeys(ctx, userID); err != nil {
		return err
	}
	if err := tx.AnonymizeNotices(ctx, db.AnonymizeNoticesParams{UserID: userID, RequesterName: deletedUserName, Salt: rand.Text()}); err != nil {
		return err
	}
	if err := tx.AnonymizeUnlistedNotices(ctx, userID); err != nil {
		return err
	}
	return tx.EraseAuditNotes(ctx, userID)
}

func deleteCredentials(ctx context.Context, tx *postgres.Tx, user db.User) error {
	if err := deleteSignInRecords(ctx, tx, *user.Email); err != nil {
		return err
	}
	if err := tx.DeleteUserEmailChangeAlerts(ctx, user.ID); err != nil {
		return err
	}
	return tx.DeleteUserSessions(ctx, user.ID)
}

func deleteSignInRecords(ctx context.Context, tx *postgres.Tx, email string) error {
	if err := tx.DeleteSignInAttemptsByEmail(ctx, email); err != nil {
		return err
	}
	return tx.DeleteAuthorizationCodesByEmail(ctx, email)
}
