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
	unaccepted := filterRecords(locked, func(row record) bool { return !row.Notice.IsAccepted })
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

// RevokeNotice closes the notice's link, discards its response and stops its retries. With resend, it is then sent to
// the institution's current address; without, it joins the failed list.
func (s *Service) RevokeNotice(ctx context.Context, principal auth.Principal, target Target, resend bool) (db.NoticeState, error) {
	return s.changeNotice(ctx, principal, target, func(tx *postgres.Tx, locked record) error {
		if resend {
			if err := checkNotSuperseded(locked); err != nil {
				return err
			}
		}
		return revokeNotices(ctx, tx, principal, []record{locked}, resend, s.Now())
	})
}

// revokeNotices resends no superseded notice.
func revokeNotices(ctx context.Context, tx *postgres.Tx, principal auth.Principal, locked []record, resend bool, now time.Time) error {
	revocable := filterRecords(locked, func(row record) bool {
		return row.Delivery.Status != db.DeliveryStatusFailed ||
			row.Notice.TokenHash != nil || row.Notice.Response != nil
	})
	noticeIDs := listNoticeIDs(revocable)
	if err := tx.CloseLinks(ctx, noticeIDs); err != nil {
		return fmt.Errorf("close links: %w", err)
	}
	if err := tx.DiscardRecipients(ctx, noticeIDs); err != nil {
		return fmt.Errorf("discard responses: %w", err)
	}
	if err := tx.RevokeDeliveries(ctx, db.RevokeDeliveriesParams{NoticeIDs: noticeIDs, Now: now}); err != nil {
		return fmt.Errorf("revoke deliveries: %w", err)
	}
	err := recordEvents(ctx, tx, createAdminEvent(principal, db.AuditActionNoticeRevoked, now), revocable...)
	if err != nil || !resend {
		return err
	}
	resendable := filterRecords(locked, func(row record) bool { return row.Notice.SupersededAt == nil })
	return resendNotices(ctx, tx, principal, resendable, false, now)
}
