package addresschange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const (
	// reviewTimeout is how long an admin keeps a request without deciding it.
	reviewTimeout    = 24 * time.Hour
	releaseBatchSize = 100
)

// OpenRequest assigns a pending request to the caller. A request that is already in review is left as it is.
func (s *Service) OpenRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		if err := lockAdmin(ctx, tx, principal); err != nil {
			return err
		}
		request, err := lockRequestForReview(ctx, tx, principal, requestID)
		if err != nil || request.Status == db.RequestStatusInReview {
			return err
		}
		if err := checkTransition(request, db.AuditActionOpened); err != nil {
			return err
		}
		return s.assignRequest(ctx, tx, principal, request, nil)
	})
}

// ClaimNextRequest opens the next pending request of another user. Concurrent callers get different ones.
// claimID is an optional idempotency key: while the request that it opened is the caller's review, a repeated call
// returns that request.
func (s *Service) ClaimNextRequest(ctx context.Context, principal auth.Principal, claimID *uuid.UUID) (uuid.UUID, error) {
	var requestID uuid.UUID
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) (err error) {
		// The lock also makes a retry wait for the call that it repeats.
		if err := lockAdmin(ctx, tx, principal); err != nil {
			return err
		}
		if claimID != nil {
			requestID, err = tx.GetClaimedRequestID(ctx, db.GetClaimedRequestIDParams{AdminID: principal.UserID, ClaimID: *claimID})
			if !postgres.IsNotFound(err) {
				return err
			}
		}
		request, err := lockNextRequest(ctx, tx, principal.UserID)
		if err != nil {
			return err
		}
		requestID = request.ID
		return s.assignRequest(ctx, tx, principal, request, claimID)
	})
	return requestID, err
}

// lockNextRequest returns the oldest pending request that adminID has not released. If only released ones are
// pending, it returns the one that adminID released longest ago.
func lockNextRequest(ctx context.Context, tx *postgres.Tx, adminID uuid.UUID) (db.Request, error) {
	request, err := tx.LockOldestPendingRequest(ctx, adminID)
	if postgres.IsNotFound(err) {
		request, err = tx.LockEarliestReleasedRequest(ctx, adminID)
	}
	if postgres.IsNotFound(err) {
		return db.Request{}, apperror.New(apperror.QueueEmpty, "no request of another user is pending")
	}
	if err != nil {
		return db.Request{}, fmt.Errorf("lock the next pending request: %w", err)
	}
	return request, nil
}

// ReleaseRequest returns the caller's review to the pending queue, at its original position. note is for
// other admins, and may be empty.
func (s *Service) ReleaseRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID, note string) error {
	fieldErrors := apperror.FieldErrors{}
	note = text.ValidateParagraphs(fieldErrors, "note", note, 0, maxNoteLength)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		request, err := lockRequestForReview(ctx, tx, principal, requestID)
		if err != nil {
			return err
		}
		if err := checkAssignee(request, principal, db.AuditActionReleased); err != nil {
			return err
		}
		event := audit.Event{Action: db.AuditActionReleased, ActorID: &principal.UserID, Note: optional.OmitZero(note), At: s.Now()}
		return releaseRequests(ctx, tx, []db.Request{request}, event)
	})
}

// ReleaseReviews releases every review of an admin who loses the role. tx must hold the lock on that user.
func (s *Service) ReleaseReviews(ctx context.Context, tx *postgres.Tx, adminID uuid.UUID, now time.Time) error {
	requests, err := tx.LockAdminReviews(ctx, adminID)
	if err != nil {
		return fmt.Errorf("lock the admin's reviews: %w", err)
	}
	return releaseRequests(ctx, tx, requests, audit.Event{Action: db.AuditActionReleased, At: now})
}

// ReleaseExpiredReviews releases the requests that have been in review for reviewTimeout.
func (s *Service) ReleaseExpiredReviews(ctx context.Context) error {
	for hasMore := true; hasMore; {
		err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
			now := s.Now()
			requests, err := tx.LockExpiredReviews(ctx, db.LockExpiredReviewsParams{
				OpenedBy: now.Add(-reviewTimeout),
				RowLimit: releaseBatchSize,
			})
			if err != nil {
				return fmt.Errorf("lock expired reviews: %w", err)
			}
			hasMore = len(requests) == releaseBatchSize
			return releaseRequests(ctx, tx, requests, audit.Event{Action: db.AuditActionReleased, At: now})
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// lockAdmin rechecks the role under the user's lock, so that no review is assigned to a revoked admin.
func lockAdmin(ctx context.Context, tx *postgres.Tx, principal auth.Principal) error {
	user, err := tx.LockActiveUser(ctx, principal.UserID)
	if err != nil {
		return err
	}
	principal.IsAdmin = user.Role == db.UserRoleAdmin
	return principal.RequireAdmin()
}

func lockRequestForReview(ctx context.Context, tx *postgres.Tx, principal auth.Principal, requestID uuid.UUID) (db.Request, error) {
	if err := principal.RequireAdmin(); err != nil {
		return db.Request{}, err
	}
	request, err := lockRequest(ctx, tx, requestID)
	if err != nil {
		return db.Request{}, err
	}
	if request.UserID == principal.UserID {
		return db.Request{}, apperror.New(apperror.OwnRequest, "an admin cannot review their own request")
	}
	if request.Status == db.RequestStatusDraft {
		return db.Request{}, apperror.New(apperror.Forbidden, "request %s is another user's draft", requestID)
	}
	return request, nil
}

func isAssignedTo(request db.Request, principal auth.Principal) bool {
	return request.AssignedAdminID != nil && *request.AssignedAdminID == principal.UserID
}

func checkAssignee(request db.Request, principal auth.Principal, action db.AuditAction) error {
	if err := checkTransition(request, action); err != nil {
		return err
	}
	if !isAssignedTo(request, principal) {
		return apperror.New(apperror.NotAssignee, "the request is assigned to another admin")
	}
	return nil
}

func (s *Service) assignRequest(ctx context.Context, tx *postgres.Tx, principal auth.Principal, request db.Request, claimID *uuid.UUID) error {
	now := s.Now()
	if err := tx.AssignRequest(ctx, db.AssignRequestParams{ID: request.ID, AdminID: principal.UserID, ClaimID: claimID, Now: now}); err != nil {
		return fmt.Errorf("assign request: %w", err)
	}
	return recordTransition(ctx, tx, request, audit.Event{Action: db.AuditActionOpened, ActorID: &principal.UserID, At: now})
}

func releaseRequests(ctx context.Context, tx *postgres.Tx, requests []db.Request, event audit.Event) error {
	for _, request := range requests {
		if err := tx.ReleaseRequest(ctx, db.ReleaseRequestParams{ID: request.ID, Now: event.At}); err != nil {
			return fmt.Errorf("release request: %w", err)
		}
		if err := recordTransition(ctx, tx, request, event); err != nil {
			return err
		}
	}
	return nil
}
