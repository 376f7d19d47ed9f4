package notice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/institution"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

// ResendNotice queues a new delivery to the institution's current address. The notice may be sent, failed, or waiting
// for a retry.
func (s *Service) ResendNotice(
	ctx context.Context, principal auth.Principal, target Target, dropAttachments bool,
) (db.NoticeState, error) {
	return s.changeNotice(ctx, principal, target, func(tx *postgres.Tx, locked record) error {
		if locked.Notice.SupersededAt != nil {
			return ErrNoticeWithdrawn
		}
		delivery := locked.Delivery
		if delivery.Status == db.DeliveryStatusQueued && (delivery.Attempts == 0 || delivery.IsSending) {
			return apperror.New(apperror.InvalidStatus, "the notice is being sent")
		}
		return resendNotices(ctx, tx, principal, []record{locked}, dropAttachments, s.Now())
	})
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
	unaccepted := sliceutil.Filter(locked, func(row record) bool { return !row.Notice.IsAccepted })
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
		if resend && locked.Notice.SupersededAt != nil {
			return ErrNoticeWithdrawn
		}
		return revokeNotices(ctx, tx, principal, []record{locked}, resend, s.Now())
	})
}

// revokeNotices resends no superseded notice.
func revokeNotices(ctx context.Context, tx *postgres.Tx, principal auth.Principal, locked []record, resend bool, now time.Time) error {
	revocable := sliceutil.Filter(locked, func(row record) bool {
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
	resendable := sliceutil.Filter(locked, func(row record) bool { return row.Notice.SupersededAt == nil })
	return resendNotices(ctx, tx, principal, resendable, false, now)
}

// FailedList is a page of the failed notices that need an admin's attention.
type FailedList struct {
	paging.Page[db.ListFailedNoticesRow]
	// Institutions counts the whole list, by institution name.
	Institutions []db.CountFailedNoticesByInstitutionRow
}

// ListFailedNotices returns a page of the failed list, newest first.
func (s *Service) ListFailedNotices(ctx context.Context, principal auth.Principal, params paging.Params) (FailedList, error) {
	if err := principal.RequireAdmin(); err != nil {
		return FailedList{}, err
	}
	getKey := func(row db.ListFailedNoticesRow) paging.TimeKey {
		return paging.TimeKey{At: row.NoticeState.UpdatedAt, ID: row.NoticeState.ID}
	}
	page, err := paging.FetchNewestFirst(params, getKey, func(before paging.TimeKey, rowLimit int32) ([]db.ListFailedNoticesRow, error) {
		return s.Database.ListFailedNotices(ctx, db.ListFailedNoticesParams{
			BeforeTime: before.At, BeforeID: before.ID, RowLimit: rowLimit,
		})
	})
	if err != nil {
		return FailedList{}, err
	}
	institutions, err := s.Database.CountFailedNoticesByInstitution(ctx)
	if err != nil {
		return FailedList{}, fmt.Errorf("count failed notices: %w", err)
	}
	return FailedList{Page: page, Institutions: institutions}, nil
}

// BulkResendResult is the result of ResendFailedNotices.
type BulkResendResult struct {
	NoticeCount  int
	SkippedCount int
}

// ResendFailedNotices resends the failed list, or only its notices to institutionID if that is set. It skips a revoked
// notice until its institution has another address, which keeps a new link from the revoked address.
func (s *Service) ResendFailedNotices(ctx context.Context, principal auth.Principal, institutionID *uuid.UUID) (BulkResendResult, error) {
	if err := principal.RequireAdmin(); err != nil {
		return BulkResendResult{}, err
	}
	if institutionID != nil {
		if _, err := institution.ReadInstitution(ctx, s.Database.Queries, *institutionID); err != nil {
			return BulkResendResult{}, err
		}
	}
	ids, err := s.Database.ListFailedNoticeIDs(ctx, institutionID)
	if err != nil {
		return BulkResendResult{}, fmt.Errorf("list failed notices: %w", err)
	}

	now, skippedCount := s.Now(), 0
	failedCount, err := s.changeNoticesInBatches(ctx, ids, isInFailedList, func(tx *postgres.Tx, failed []record) error {
		resendable := sliceutil.Filter(failed, func(row record) bool {
			return !hasFailureCause(row.Delivery, causeLinkRevoked) ||
				hasOtherAddress(row.Notice.RecipientEmail, row.InstitutionEmail)
		})
		skippedCount += len(failed) - len(resendable)
		return resendNotices(ctx, tx, principal, resendable, false, now)
	})
	return BulkResendResult{NoticeCount: failedCount - skippedCount, SkippedCount: skippedCount}, err
}

func isInFailedList(row record) bool {
	return row.Delivery.Status == db.DeliveryStatusFailed && !row.Delivery.IsArchived
}

// DismissNotice takes a failed notice off the failed list. It stays failed, and can still be resent.
func (s *Service) DismissNotice(ctx context.Context, principal auth.Principal, target Target) (db.NoticeState, error) {
	return s.changeNotice(ctx, principal, target, func(tx *postgres.Tx, locked record) error {
		if status := locked.Delivery.Status; status != db.DeliveryStatusFailed {
			return apperror.New(apperror.InvalidStatus, "dismiss requires the status failed, not %s", status)
		}
		return tx.ArchiveDeliveries(ctx, []uuid.UUID{locked.Notice.ID})
	})
}
