package addresschange

import (
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres/db"
)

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
