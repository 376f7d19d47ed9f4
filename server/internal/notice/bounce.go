package notice

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/bounce"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// RecordBounce is a bounce.RecordFunc. It fails the delivery that has report.MessageID, and closes the notice's link
// unless a later delivery has replaced that one.
func (s *Service) RecordBounce(ctx context.Context, report bounce.Report) (isKnown bool, err error) {
	delivery, err := s.Database.FindDeliveryByMessageID(ctx, report.MessageID)
	if postgres.IsNotFound(err) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("find delivery by Message-ID: %w", err)
	}
	return true, s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := lockNotice(ctx, tx, delivery.NoticeID)
		if err != nil {
			return err
		}
		// The delivery can have changed before the lock was granted.
		if delivery, err = tx.FindDeliveryByMessageID(ctx, report.MessageID); err != nil {
			return fmt.Errorf("read delivery: %w", err)
		}
		if hasFailureCause(delivery, causeBounced) || hasFailureCause(delivery, causeLinkRevoked) {
			return nil
		}
		params := db.RecordDeliveryBounceParams{MessageID: report.MessageID, Now: s.Now()}
		if !locked.Notice.RequesterDeleted {
			// Account deletion erases SMTP errors, which can quote the subject with the requester's name.
			params.Reason = &report.Reason
		}
		if err := tx.RecordDeliveryBounce(ctx, params); err != nil {
			return fmt.Errorf("record bounce: %w", err)
		}
		publishChanges(tx, locked)
		if delivery.Kind == db.DeliveryKindReminder {
			return tx.DiscardReminder(ctx, delivery.NoticeID)
		}
		if delivery.ID != locked.Delivery.ID {
			return nil
		}
		if err := closeBouncedLink(ctx, tx, delivery); err != nil {
			return err
		}
		if delivery.Status == db.DeliveryStatusFailed {
			// The timeline already has this delivery's failure.
			return nil
		}
		return recordEvents(ctx, tx, audit.Event{Action: db.AuditActionEmailFailed, At: params.Now}, locked)
	})
}

// closeBouncedLink discards the response too, since whoever read the bounce could have given it. It keeps the
// response if an earlier delivery did reach the same address.
func closeBouncedLink(ctx context.Context, tx *postgres.Tx, bounced db.Delivery) error {
	noticeIDs := []uuid.UUID{bounced.NoticeID}
	if err := tx.CloseLinks(ctx, noticeIDs); err != nil {
		return fmt.Errorf("close link: %w", err)
	}
	wasDelivered, err := tx.HasSentDelivery(ctx, db.HasSentDeliveryParams{
		NoticeID: bounced.NoticeID, RecipientEmail: bounced.RecipientEmail,
	})
	if err != nil {
		return fmt.Errorf("look for a sent delivery: %w", err)
	}
	if wasDelivered {
		return nil
	}
	return tx.DiscardRecipients(ctx, noticeIDs)
}
