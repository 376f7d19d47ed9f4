// Package addresschange implements the life of a request: submission, review, decision, correction and cancellation.
//
// Each use case is one transaction with one timestamp. It locks the request before it checks the status.
// One that changes or depends on other requests of the move locks the requester first.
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
	return request, wrapLookupError(err, requestID)
}

func wrapLookupError(err error, requestID uuid.UUID) error {
	switch {
	case postgres.IsNotFound(err):
		return apperror.New(apperror.NotFound, "request %s does not exist", requestID)
	case err != nil:
		return fmt.Errorf("read request %s: %w", requestID, err)
	default:
		return nil
	}
}

// recordTransition writes the audit event of a status change, and publishes the change.
func recordTransition(ctx context.Context, tx *postgres.Tx, request db.Request, event audit.Event) error {
	event.RequestID = request.ID
	push.PublishRequestChange(tx, request.UserID, request.ID)
	return audit.RecordEvent(ctx, tx, event)
}
