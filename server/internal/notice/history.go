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

type historyEntry = db.ListNoticeHistoryRow

// history is one requester's notices to one institution, oldest first. For each person, all but the last that names
// them are superseded.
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
	return slices.DeleteFunc(slices.Clone(h), func(entry historyEntry) bool { return entry.MoveID != moveID })
}

// selectPerson returns the notices that name the person with key.
func (h history) selectPerson(key string) history {
	return slices.DeleteFunc(slices.Clone(h), func(entry historyEntry) bool {
		return postgres.ListNoticePeople(entry.Notice).FindIndex(key) < 0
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

// listLastToldID returns the id of the last notice that the institution may hold, or no id.
func (h history) listLastToldID() []uuid.UUID {
	for _, entry := range slices.Backward(h) {
		if entry.WasTold {
			return []uuid.UUID{entry.Notice.ID}
		}
	}
	return []uuid.UUID{}
}

// copyNotice returns a new notice of kind about people, with the other facts of source.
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
	params := db.InsertFirstDeliveriesParams{AttachDocuments: attachDocuments, Now: now}
	for _, inserted := range notices {
		params.NoticeIDs = append(params.NoticeIDs, inserted.ID)
	}
	deliveries, err := tx.InsertFirstDeliveries(ctx, params)
	if err != nil {
		return fmt.Errorf("insert deliveries: %w", err)
	}
	return insertDeliveryJobs(ctx, tx, deliveries)
}
