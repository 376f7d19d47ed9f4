package notice

import (
	"context"
	"fmt"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// ResendNotice queues a new delivery to the institution's current address. The notice may be sent, failed, or waiting
// for a retry.
func (s *Service) ResendNotice(
	ctx context.Context, principal auth.Principal, target Target, dropAttachments bool,
) (db.NoticeState, error) {
	return s.changeNotice(ctx, principal, target, func(tx *postgres.Tx, locked record) error {
		if err := checkNotSuperseded(locked); err != nil {
			return err
		}
		delivery := locked.Delivery
		if delivery.Status == db.DeliveryStatusQueued && (delivery.Attempts == 0 || delivery.IsSending) {
			return apperror.New(apperror.InvalidStatus, "the notice is being sent")
		}
		return resendNotices(ctx, tx, principal, []record{locked}, dropAttachments, s.Now())
	})
}

func checkNotSuperseded(locked record) error {
	if locked.Notice.SupersededAt != nil {
		return apperror.New(apperror.NoticeSuperseded, "the notice was replaced or cancelled")
	}
	return nil
}

func resendNotices(
	ctx context.Context, tx *postgres.Tx, principal auth.Principal, locked []record, dropAttachments bool, now time.Time,
) error {
	if err := appendDeliveries(ctx, tx, locked, dropAttachments, now); err != nil {
		return err
	}
	return recordEvents(ctx, tx, createAdminEvent(principal, db.AuditActionEmailResent, now), locked...)
}

// appendDeliveries replaces the current delivery of each notice with a queued one. A link that the relay accepted
// stays open, because a clerk may hold it; any other is closed.
func appendDeliveries(ctx context.Context, tx *postgres.Tx, locked []record, dropAttachments bool, now time.Time) error {
	unaccepted := filterRecords(locked, func(candidate record) bool { return !candidate.Notice.IsAccepted })
	if err := tx.CloseLinks(ctx, listNoticeIDs(unaccepted)); err != nil {
		return fmt.Errorf("close links: %w", err)
	}
	noticeIDs := listNoticeIDs(locked)
	if err := tx.StopQueuedDeliveries(ctx, db.StopQueuedDeliveriesParams{NoticeIDs: noticeIDs, Now: now}); err != nil {
		return fmt.Errorf("stop queued deliveries: %w", err)
	}
	if err := tx.ArchiveDeliveries(ctx, noticeIDs); err != nil {
		return fmt.Errorf("archive deliveries: %w", err)
	}
	deliveries, err := tx.AppendDeliveries(ctx, db.AppendDeliveriesParams{
		NoticeIDs: noticeIDs, DropAttachments: dropAttachments, Now: now,
	})
	if err != nil {
		return fmt.Errorf("append deliveries: %w", err)
	}
	return insertDeliveryJobs(ctx, tx, deliveries)
}
