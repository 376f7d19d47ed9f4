// Package addresschange implements the life of a request: submission, review, decision, correction and cancellation.
//
// Each use case is one transaction with one timestamp. It locks the request before it checks the status.
// One that changes or depends on other requests of the move locks the requester first.
package addresschange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/usermail"
)

// Service holds the use cases of requesters and admins.
type Service struct {
	Database *postgres.Database
	Notices  *notice.Service
	UserMail *usermail.Service
	Notifier *push.Notifier
	Now      func() time.Time
}

func lockRequest(ctx context.Context, tx *postgres.Tx, requestID uuid.UUID) (db.Request, error) {
	request, err := tx.LockRequest(ctx, requestID)
	return request, postgres.WrapLookupError(err, "request", requestID)
}

// recordTransition writes the audit event of a status change, and publishes the change.
func recordTransition(ctx context.Context, tx *postgres.Tx, request db.Request, event audit.Event) error {
	event.RequestID = request.ID
	push.PublishRequestChange(tx, request.UserID, request.ID)
	return audit.RecordEvent(ctx, tx, event)
}

// requiredStatusByAction is the state machine: each action starts from exactly one status.
// Approved and withdrawn are final: a cancelled or recalled request stays approved.
var requiredStatusByAction = map[db.AuditAction]db.RequestStatus{
	db.AuditActionSubmitted:   db.RequestStatusDraft,
	db.AuditActionWithdrawn:   db.RequestStatusPending,
	db.AuditActionOpened:      db.RequestStatusPending,
	db.AuditActionReleased:    db.RequestStatusInReview,
	db.AuditActionApproved:    db.RequestStatusInReview,
	db.AuditActionRejected:    db.RequestStatusInReview,
	db.AuditActionResubmitted: db.RequestStatusRejected,
	db.AuditActionCancelled:   db.RequestStatusApproved,
	db.AuditActionRecalled:    db.RequestStatusApproved,
}

func checkTransition(request db.Request, action db.AuditAction) error {
	if requiredStatus := requiredStatusByAction[action]; request.Status != requiredStatus {
		return apperror.New(apperror.InvalidStatus,
			"a request can be %s only while its status is %s, and it is %s", action, requiredStatus, request.Status)
	}
	return nil
}

func checkVersion(request db.Request, expectedVersion int) error {
	if expectedVersion < 1 {
		return apperror.FieldErrors{"expectedVersion": apperror.FieldRequired}.Err()
	}
	if int(request.Version) != expectedVersion {
		return apperror.New(apperror.VersionMismatch,
			"expectedVersion is %d, and the request is at version %d", expectedVersion, request.Version)
	}
	return nil
}
