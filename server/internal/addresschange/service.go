// Package addresschange implements the life of a request: submission, review and decision.
//
// Each use case is one transaction with one timestamp. It locks the request before it checks the status,
// and announces the change only after the commit.
package addresschange

import (
	"context"
	"fmt"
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

// Dependencies holds what a Service needs.
type Dependencies struct {
	Database *postgres.Database
	Notices  *notice.Service
	UserMail *usermail.Service
	Notifier *push.Notifier
	Now      func() time.Time
}

// Service holds the use cases of requesters and admins.
type Service struct {
	dependencies Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{dependencies: dependencies}
}

func lockRequest(ctx context.Context, tx *postgres.Tx, requestID uuid.UUID) (db.Request, error) {
	request, err := tx.LockRequest(ctx, requestID)
	return request, describeLookupError(err, requestID)
}

func describeLookupError(err error, requestID uuid.UUID) error {
	switch {
	case postgres.IsNotFound(err):
		return apperror.New(apperror.NotFound, "request %s does not exist", requestID)
	case err != nil:
		return fmt.Errorf("read request %s: %w", requestID, err)
	default:
		return nil
	}
}

// recordTransition writes the audit event of a status change, and announces the change after the commit.
func (s *Service) recordTransition(ctx context.Context, tx *postgres.Tx, request db.Request, event audit.Event) error {
	event.RequestID = request.ID
	tx.AfterCommit(func() {
		s.dependencies.Notifier.PublishRequestChange(ctx, request.ID, request.UserID)
		switch event.Action {
		case db.AuditActionSubmitted, db.AuditActionResubmitted:
			s.dependencies.Notifier.PushToAdmins(ctx, push.Kind(event.Action), request.ID)
		case db.AuditActionApproved, db.AuditActionRejected:
			s.dependencies.Notifier.PushToUser(ctx, request.UserID, push.Kind(event.Action), request.ID)
		}
	})
	return audit.RecordEvent(ctx, tx, event)
}
