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

type historyEntry = db.ListNoticeHistoryRow

// history is one requester's notices to one institution, oldest first. Only the last notice that names a person is
// current for that person.
type history []historyEntry

// loadHistories returns the histories by institution id. The caller holds the user's lock, which every change of a
// notice's state takes first.
func loadHistories(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, institutionIDs []uuid.UUID) (map[uuid.UUID]history, error) {
	entries, err := tx.ListNoticeHistory(ctx, db.ListNoticeHistoryParams{UserID: userID, InstitutionIDs: institutionIDs})
	if err != nil {
		return nil, fmt.Errorf("list notice history: %w", err)
	}
	histories := map[uuid.UUID]history{}
	for _, entry := range entries {
		histories[entry.Notice.InstitutionID] = append(histories[entry.Notice.InstitutionID], entry)
	}
	return histories, nil
}

func (h history) selectMove(moveID uuid.UUID) history {
	return sliceutil.Filter(h, func(entry historyEntry) bool { return entry.MoveID == moveID })
}

// selectPerson returns the notices that name the person with key.
func (h history) selectPerson(key string) history {
	return sliceutil.Filter(h, func(entry historyEntry) bool {
		return postgres.ListNoticePeople(entry.Notice).FindIndex(key) >= 0
	})
}

// listPeople returns each person whom any of the notices names, once.
func (h history) listPeople() requestcontent.People {
	var people requestcontent.People
	for _, entry := range slices.Backward(h) {
		for _, person := range postgres.ListNoticePeople(entry.Notice) {
			if people.FindIndex(person.Key) < 0 {
				people = append(people, person)
			}
		}
	}
	return people
}

// getLastNotice returns the zero value for an empty history.
func (h history) getLastNotice() db.Notice {
	if len(h) == 0 {
		return db.Notice{}
	}
	return h[len(h)-1].Notice
}

// listLastNotifiedID returns the id of the last notice that the institution may hold, or no id.
func (h history) listLastNotifiedID() []uuid.UUID {
	for _, entry := range slices.Backward(h) {
		if entry.WasNotified {
			return []uuid.UUID{entry.Notice.ID}
		}
	}
	return []uuid.UUID{}
}

// copyNotice returns a new notice of kind about people, with the other fields of source.
func copyNotice(source db.Notice, kind db.NoticeKind, people requestcontent.People, earlierNoticeIDs []uuid.UUID) db.InsertNoticesParams {
	copied := db.InsertNoticesParams{
		ID:               uuid.New(),
		RequestID:        source.RequestID,
		InstitutionID:    source.InstitutionID,
		Kind:             kind,
		EarlierNoticeIDs: earlierNoticeIDs,
		ReissueCount:     source.ReissueCount,
		InstitutionName:  source.InstitutionName,
		RequesterName:    source.RequesterName,
		ReferenceCode:    source.ReferenceCode,
		ReferenceLabel:   source.ReferenceLabel,
		CurrentAddress:   source.CurrentAddress,
		NewAddress:       source.NewAddress,
		EffectiveDate:    source.EffectiveDate,
		EndDate:          source.EndDate,
		ApprovedAt:       source.ApprovedAt,
		CancelledAt:      source.CancelledAt,
		RequesterDeleted: source.RequesterDeleted,
	}
	setPeople(&copied, people)
	return copied
}

// insertNotices stores notices and queues the first delivery of each.
func insertNotices(ctx context.Context, tx *postgres.Tx, notices []db.InsertNoticesParams, attachDocuments bool, now time.Time) error {
	if _, err := tx.InsertNotices(ctx, notices); err != nil {
		return fmt.Errorf("insert notices: %w", err)
	}
	noticeIDs := sliceutil.Map(notices, func(inserted db.InsertNoticesParams) uuid.UUID { return inserted.ID })
	deliveries, err := tx.InsertFirstDeliveries(ctx, db.InsertFirstDeliveriesParams{NoticeIDs: noticeIDs, AttachDocuments: attachDocuments, Now: now})
	if err != nil {
		return fmt.Errorf("insert deliveries: %w", err)
	}
	return insertDeliveryJobs(ctx, tx, deliveries)
}

// supersession collects what later notices change in earlier ones. A notice is superseded for each person whom a later
// notice to its institution names. It is in wholeIDs if that is all of its people, and in partial otherwise.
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
// sending one now would leave the institution with outdated fields. The others are still sent, about fewer people.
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

// splitPeople returns the requester, or nil if people lacks them, and the others, which is never nil.
func splitPeople(people requestcontent.People) (requester *requestcontent.Person, members requestcontent.People) {
	members = requestcontent.People{}
	for _, person := range people {
		if person.IsRequester() {
			requester = &person
		} else {
			members = append(members, person)
		}
	}
	return requester, members
}

// setPeople makes a new notice name people.
func setPeople(created *db.InsertNoticesParams, people requestcontent.People) {
	people = slices.Clone(people)
	for index := range people {
		people[index].IsSuperseded = false
	}
	requester, members := splitPeople(people)
	created.HouseholdMembers, created.IsHouseholdOnly, created.CustomerReference = members, requester == nil, nil
	if requester != nil {
		created.CustomerReference = requester.CustomerReference
	}
}
