package notice

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/institution"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// CountMisdirectedNotices counts the valid notice links that went to an earlier address of the institution.
func (s *Service) CountMisdirectedNotices(ctx context.Context, principal auth.Principal, institutionID uuid.UUID) (int, error) {
	if err := principal.RequireAdmin(); err != nil {
		return 0, err
	}
	ownerByNotification, err := findMisdirectedNotices(ctx, s.Database.Queries, institutionID, s.Now())
	return len(ownerByNotification), err
}

// RevokeMisdirectedNotices invalidates those links and returns their count. With resend, each notice is sent to the
// current address; without, it becomes a failed email that can be resent later.
func (s *Service) RevokeMisdirectedNotices(
	ctx context.Context, principal auth.Principal, institutionID uuid.UUID, resend bool,
) (int, error) {
	if err := principal.RequireAdmin(); err != nil {
		return 0, err
	}
	now := s.Now()
	var revoked []db.Notification
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		ownerByNotification, err := lockMisdirectedNotices(ctx, tx, institutionID, now)
		if err != nil {
			return err
		}
		ids := slices.Collect(maps.Keys(ownerByNotification))
		if revoked, err = tx.RevokeNotices(ctx, db.RevokeNoticesParams{IDs: ids, Now: now}); err != nil {
			return fmt.Errorf("revoke notices: %w", err)
		}
		for _, notification := range revoked {
			s.publishAfterCommit(ctx, tx, notification.RequestID, ownerByNotification[notification.ID])
		}
		if err := recordAdminEvents(ctx, tx, principal, db.AuditActionNoticeRevoked, revoked, now); err != nil || !resend {
			return err
		}
		_, err = requeueNotifications(ctx, tx, principal, db.RequeueNotificationsParams{IDs: ids, Now: now})
		return err
	})
	return len(revoked), err
}

// lockMisdirectedNotices returns the notices that are still misdirected once their requesters are locked.
func lockMisdirectedNotices(
	ctx context.Context, tx *postgres.Tx, institutionID uuid.UUID, now time.Time,
) (map[uuid.UUID]uuid.UUID, error) {
	locked, err := findMisdirectedNotices(ctx, tx.Queries, institutionID, now)
	if err != nil {
		return nil, err
	}
	if err := tx.LockRequesters(ctx, slices.Collect(maps.Values(locked))); err != nil {
		return nil, fmt.Errorf("lock requesters: %w", err)
	}
	current, err := findMisdirectedNotices(ctx, tx.Queries, institutionID, now)
	maps.DeleteFunc(locked, func(id, ownerID uuid.UUID) bool { return current[id] != ownerID })
	return locked, err
}

// findMisdirectedNotices maps the id of each misdirected notification to the id of its requester.
func findMisdirectedNotices(
	ctx context.Context, queries *db.Queries, institutionID uuid.UUID, now time.Time,
) (map[uuid.UUID]uuid.UUID, error) {
	if _, err := institution.ReadInstitution(ctx, queries, institutionID); err != nil {
		return nil, err
	}
	rows, err := queries.ListMisdirectedNotices(ctx, db.ListMisdirectedNoticesParams{InstitutionID: institutionID, Now: now})
	if err != nil {
		return nil, fmt.Errorf("list misdirected notices: %w", err)
	}
	ownerByNotification := make(map[uuid.UUID]uuid.UUID, len(rows))
	for _, row := range rows {
		ownerByNotification[row.ID] = row.UserID
	}
	return ownerByNotification, nil
}
