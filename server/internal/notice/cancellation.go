package notice

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// CancelNotices stops the move's emails, closes its fraud reports, and queues a cancellation to each institution that
// may hold one of its notices and has none of a later move. A repeat changes nothing. The caller holds the requester's
// lock; the account may be deleted.
func (s *Service) CancelNotices(ctx context.Context, tx *postgres.Tx, moveID uuid.UUID, now time.Time) error {
	cancelled, err := tx.CancelMoveNotices(ctx, db.CancelMoveNoticesParams{MoveID: moveID, Now: now})
	if err != nil {
		return fmt.Errorf("cancel notices: %w", err)
	}
	if len(cancelled) == 0 {
		return nil
	}
	if err := tx.CloseMoveFraudReports(ctx, moveID); err != nil {
		return fmt.Errorf("close fraud reports: %w", err)
	}
	institutionIDs := make([]uuid.UUID, len(cancelled))
	for index, row := range cancelled {
		institutionIDs[index] = row.InstitutionID
	}
	histories, err := loadHistories(ctx, tx, cancelled[0].UserID, institutionIDs)
	if err != nil {
		return err
	}

	var outdated []history
	var cancellations []db.InsertNoticesParams
	for _, notices := range histories {
		toCancel := notices.selectNoticesToCancel()
		if len(toCancel) > 0 {
			cancellations = append(cancellations, createCancellation(toCancel))
		}
		if len(toCancel) > 0 || notices[len(notices)-1].MoveID == moveID {
			outdated = append(outdated, notices)
		}
	}
	if err := s.supersedeHistories(ctx, tx, outdated, now); err != nil {
		return err
	}
	return insertNotices(ctx, tx, cancellations, false, now)
}

// selectNoticesToCancel returns the cancelled notices that the institution may still be acting on, oldest first. It
// stops at a notice of an uncancelled move, which "keep the address held before" would undo. The notices before that
// one are included if its move is cancelled later.
func (h history) selectNoticesToCancel() history {
	var selected history
	var announcedIDs []uuid.UUID
	for _, entry := range slices.Backward(h) {
		stored := entry.Notice
		if stored.CancelledAt == nil && (entry.WasTold || stored.SupersededAt == nil) {
			break
		}
		switch {
		case stored.Kind == db.NoticeKindCancellation && stored.IsAccepted:
			announcedIDs = append(announcedIDs, stored.EarlierNoticeIDs...)
		case stored.Kind != db.NoticeKindCancellation && entry.WasTold && !slices.Contains(announcedIDs, stored.ID):
			selected = append(selected, entry)
		}
	}
	slices.Reverse(selected)
	return selected
}

func createCancellation(toCancel history) db.InsertNoticesParams {
	noticeIDs := make([]uuid.UUID, len(toCancel))
	for index, entry := range toCancel {
		noticeIDs[index] = entry.Notice.ID
	}
	return copyNotice(toCancel.getLastNotice(), db.NoticeKindCancellation, noticeIDs)
}
