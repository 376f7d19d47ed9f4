package notice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// ListFailedNotifications returns the failed emails that can be resent, newest first.
func (s *Service) ListFailedNotifications(
	ctx context.Context, principal auth.Principal, params paging.Params,
) (paging.Page[db.ListFailedNotificationsRow], error) {
	if err := principal.RequireAdmin(); err != nil {
		return paging.Page[db.ListFailedNotificationsRow]{}, err
	}
	return paging.FetchPage(params, paging.List[db.ListFailedNotificationsRow, paging.TimeKey]{
		Limits:   paging.StandardLimits,
		StartKey: paging.MaximumTimeKey,
		GetKey: func(row db.ListFailedNotificationsRow) paging.TimeKey {
			return paging.TimeKey{At: row.Notification.UpdatedAt, ID: row.Notification.ID}
		},
		FetchItems: func(after paging.TimeKey, rowLimit int32) ([]db.ListFailedNotificationsRow, error) {
			return s.Database.ListFailedNotifications(ctx, db.ListFailedNotificationsParams{
				BeforeTime: after.At, BeforeID: after.ID, RowLimit: rowLimit,
			})
		},
	})
}

// ResendNotification starts a new cycle of attempts for a failed email, to the institution's current address.
func (s *Service) ResendNotification(
	ctx context.Context, principal auth.Principal, id uuid.UUID, dropAttachments bool,
) (db.Notification, error) {
	if err := principal.RequireAdmin(); err != nil {
		return db.Notification{}, err
	}
	var requeued []db.Notification
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		notification, requester, err := lockNotification(ctx, tx, id)
		switch {
		case postgres.IsNotFound(err):
			return apperror.New(apperror.NotFound, "no notification has the id %s", id)
		case err != nil:
			return err
		case requester.DeletedAt != nil:
			return apperror.New(apperror.RequesterDeleted, "the requester's account is deleted")
		case notification.Status != db.NotificationStatusFailed:
			return apperror.New(apperror.InvalidStatus, "resend requires the status failed, not %s", notification.Status)
		}
		s.publishAfterCommit(ctx, tx, notification.RequestID, requester.ID)
		requeued, err = requeueNotifications(ctx, tx, principal, db.RequeueNotificationsParams{
			IDs: []uuid.UUID{id}, DropAttachments: dropAttachments, Now: s.Now(),
		})
		return err
	})
	if err != nil {
		return db.Notification{}, err
	}
	return requeued[0], nil
}

// requeueNotifications requires the locks of the notifications' requesters.
func requeueNotifications(
	ctx context.Context, tx *postgres.Tx, principal auth.Principal, params db.RequeueNotificationsParams,
) ([]db.Notification, error) {
	requeued, err := tx.RequeueNotifications(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("requeue notifications: %w", err)
	}
	if err := recordAdminEvents(ctx, tx, principal, db.AuditActionEmailResent, requeued, params.Now); err != nil {
		return nil, err
	}
	return requeued, insertDeliveryJobs(ctx, tx, requeued)
}

func recordAdminEvents(
	ctx context.Context, tx *postgres.Tx, principal auth.Principal,
	action db.AuditAction, notifications []db.Notification, now time.Time,
) error {
	for _, notification := range notifications {
		err := audit.RecordEvent(ctx, tx, audit.Event{
			RequestID:     notification.RequestID,
			Action:        action,
			ActorID:       &principal.UserID,
			InstitutionID: &notification.InstitutionID,
			At:            now,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
