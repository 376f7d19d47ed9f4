package notice

import (
	"context"
	"fmt"
	"time"

	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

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
	revocable := filterRecords(locked, func(candidate record) bool {
		return candidate.Delivery.Status != db.DeliveryStatusFailed ||
			candidate.Notice.TokenHash != nil || candidate.Notice.Response != nil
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
	resendable := filterRecords(locked, func(candidate record) bool { return candidate.Notice.SupersededAt == nil })
	return resendNotices(ctx, tx, principal, resendable, false, now)
}
