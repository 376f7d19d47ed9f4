package notice

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/sliceutil"
)

// CancelNotices stops the move's emails, closes its fraud reports, and queues a cancellation to each institution that
// may have received one of its notices. A person who has a later move at that institution is left out. A repeat changes
// nothing. The caller holds the requester's lock; the account may be deleted.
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
	institutionIDs := sliceutil.Map(cancelled, func(row db.CancelMoveNoticesRow) uuid.UUID { return row.InstitutionID })
	histories, err := loadHistories(ctx, tx, cancelled[0].UserID, institutionIDs)
	if err != nil {
		return err
	}

	var outdated supersession
	var cancellations []db.InsertNoticesParams
	for _, notices := range histories {
		plan := notices.planCancellation(moveID)
		outdated.addPeople(notices, plan.outdatedPeople)
		if len(plan.notifiedPeople) > 0 {
			cancellations = append(cancellations, createCancellation(plan))
		}
	}
	if err := saveSupersession(ctx, tx, outdated, now); err != nil {
		return err
	}
	return insertNotices(ctx, tx, cancellations, false, now)
}

// cancellationPlan is what a move's cancellation means for one institution.
type cancellationPlan struct {
	// outdatedPeople must get no more emails of the earlier notices.
	outdatedPeople requestcontent.People
	// notifiedPeople are named in the cancellation, which lists toCancel, oldest first.
	notifiedPeople requestcontent.People
	toCancel       history
}

func (h history) planCancellation(moveID uuid.UUID) cancellationPlan {
	var plan cancellationPlan
	isCancelled := map[uuid.UUID]bool{}
	for _, person := range h.selectMove(moveID).listPeople() {
		notices := h.selectPerson(person.Key)
		toCancel := notices.selectNoticesToCancel(person.Key)
		if len(toCancel) > 0 || notices[len(notices)-1].MoveID == moveID {
			plan.outdatedPeople = append(plan.outdatedPeople, person)
		}
		if len(toCancel) > 0 {
			plan.notifiedPeople = append(plan.notifiedPeople, findPerson(toCancel.getLastNotice(), person.Key))
		}
		for _, entry := range toCancel {
			isCancelled[entry.Notice.ID] = true
		}
	}
	plan.toCancel = sliceutil.Filter(h, func(entry historyEntry) bool { return isCancelled[entry.Notice.ID] })
	return plan
}

// findPerson returns the person with key, whom stored must name.
func findPerson(stored db.Notice, key string) requestcontent.Person {
	people := postgres.ListNoticePeople(stored)
	return people[people.FindIndex(key)]
}

// selectNoticesToCancel returns the cancelled notices that the institution may still be acting on, oldest first. Each
// notice of h names the person with key. A notice that precedes one of an uncancelled move is left out, because a
// cancellation tells the institution to restore an earlier address. It is returned once that move is cancelled too.
func (h history) selectNoticesToCancel(key string) history {
	var selected history
	var announcedIDs []uuid.UUID
	for _, entry := range slices.Backward(h) {
		stored := entry.Notice
		isCurrent := stored.SupersededAt == nil && !findPerson(stored, key).IsSuperseded
		if stored.CancelledAt == nil && (entry.WasNotified || isCurrent) {
			break
		}
		switch {
		case stored.Kind == db.NoticeKindCancellation && stored.IsAccepted:
			announcedIDs = append(announcedIDs, stored.EarlierNoticeIDs...)
		case stored.Kind != db.NoticeKindCancellation && entry.WasNotified && !slices.Contains(announcedIDs, stored.ID):
			selected = append(selected, entry)
		}
	}
	slices.Reverse(selected)
	return selected
}

func createCancellation(plan cancellationPlan) db.InsertNoticesParams {
	noticeIDs := sliceutil.Map(plan.toCancel, func(entry historyEntry) uuid.UUID { return entry.Notice.ID })
	return copyNotice(plan.toCancel.getLastNotice(), db.NoticeKindCancellation, plan.notifiedPeople, noticeIDs)
}
