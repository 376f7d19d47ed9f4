package notice

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/institution"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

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
	page, err := paging.FetchPage(params, paging.List[db.ListFailedNoticesRow, paging.TimeKey]{
		Limits:   paging.StandardLimits,
		StartKey: paging.MaximumTimeKey,
		GetKey: func(row db.ListFailedNoticesRow) paging.TimeKey {
			return paging.TimeKey{At: row.NoticeState.UpdatedAt, ID: row.NoticeState.ID}
		},
		FetchItems: func(after paging.TimeKey, rowLimit int32) ([]db.ListFailedNoticesRow, error) {
			return s.Database.ListFailedNotices(ctx, db.ListFailedNoticesParams{
				BeforeTime: after.At, BeforeID: after.ID, RowLimit: rowLimit,
			})
		},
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
// notice until its institution has another address, since that would return the link to the wrong mailbox.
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
		resendable := filterRecords(failed, func(row record) bool {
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
