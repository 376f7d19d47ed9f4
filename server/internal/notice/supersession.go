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
)

// supersession collects what later notices change in earlier ones. A notice is superseded for each person whom a later
// notice to its institution names, and as a whole once nobody else is left.
type supersession struct {
	wholeIDs []uuid.UUID
	partial  []db.SupersedePeopleParams
}

// addPeople supersedes people in each of notices. It may be called once per history.
func (s *supersession) addPeople(notices history, people requestcontent.People) {
	for _, entry := range notices {
		if entry.Notice.SupersededAt != nil {
			continue
		}
		named := postgres.ListNoticePeople(entry.Notice)
		currentCount := len(named.SelectCurrent())
		for index := range named {
			named[index].IsSuperseded = named[index].IsSuperseded || people.FindIndex(named[index].Key) >= 0
		}
		switch remainingCount := len(named.SelectCurrent()); {
		case remainingCount == 0:
			s.wholeIDs = append(s.wholeIDs, entry.Notice.ID)
		case remainingCount < currentCount:
			requester, members := splitPeople(named)
			s.partial = append(s.partial, db.SupersedePeopleParams{
				ID: entry.Notice.ID, IsRequesterSuperseded: requester != nil && requester.IsSuperseded, HouseholdMembers: members,
			})
		}
	}
}

// saveSupersession stops the emails of the wholly superseded notices and takes them off the failed list, because
// sending one now would leave the institution with outdated facts. The others are still sent, about fewer people.
func saveSupersession(ctx context.Context, tx *postgres.Tx, changes supersession, now time.Time) error {
	noticeIDs := slices.Clone(changes.wholeIDs)
	for _, params := range changes.partial {
		noticeIDs = append(noticeIDs, params.ID)
	}
	if len(noticeIDs) == 0 {
		return nil
	}
	locked, err := lockNotices(ctx, tx, noticeIDs)
	if err != nil {
		return err
	}
	for _, params := range changes.partial {
		if err := tx.SupersedePeople(ctx, params); err != nil {
			return fmt.Errorf("supersede people: %w", err)
		}
	}
	if err := tx.SupersedeNotices(ctx, db.SupersedeNoticesParams{IDs: changes.wholeIDs, Now: now}); err != nil {
		return fmt.Errorf("supersede notices: %w", err)
	}
	if err := tx.SupersedeQueuedDeliveries(ctx, db.SupersedeQueuedDeliveriesParams{NoticeIDs: changes.wholeIDs, Now: now}); err != nil {
		return fmt.Errorf("stop superseded deliveries: %w", err)
	}
	if err := tx.ArchiveDeliveries(ctx, changes.wholeIDs); err != nil {
		return fmt.Errorf("archive superseded deliveries: %w", err)
	}
	publishChanges(tx, locked...)
	return nil
}
