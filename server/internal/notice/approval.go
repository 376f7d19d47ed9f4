package notice

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
)

// QueueNotices creates a notice and queues its first delivery for each institution of an approved request. They
// supersede the earlier notices about the same people to those institutions. The caller holds the requester's lock.
func (s *Service) QueueNotices(ctx context.Context, tx *postgres.Tx, request db.SubmittedRequest, now time.Time) error {
	histories, err := loadHistories(ctx, tx, request.UserID, request.Content.InstitutionIDs)
	if err != nil {
		return err
	}
	institutions, err := tx.ListInstitutionsByID(ctx, request.Content.InstitutionIDs)
	if err != nil {
		return fmt.Errorf("list institutions: %w", err)
	}
	slices.SortFunc(institutions, postgres.CompareInstitutionNames)
	var outdated supersession
	var notices []db.InsertNoticesParams
	for _, institution := range institutions {
		people := request.Content.ListPeople(institution.ID, request.RequesterName)
		outdated.addPeople(histories[institution.ID], people)
		notices = append(notices, createNotice(request, institution, people, histories[institution.ID].selectMove(request.MoveID), now))
	}
	if err := saveSupersession(ctx, tx, outdated, now); err != nil {
		return err
	}
	if err := saveUnlistedNotices(ctx, tx, request, now); err != nil {
		return err
	}
	return insertNotices(ctx, tx, notices, request.AttachDocuments, now)
}

// createNotice returns the notice of request to institution. moveHistory has the move's earlier notices to it, the
// last of which supplies the reference of each of people who has none.
func createNotice(
	request db.SubmittedRequest, institution db.Institution, people requestcontent.People, moveHistory history, now time.Time,
) db.InsertNoticesParams {
	previous := moveHistory.getLastNotice()
	created := db.InsertNoticesParams{
		ID:               uuid.New(),
		RequestID:        request.ID,
		InstitutionID:    institution.ID,
		Kind:             db.NoticeKindOriginal,
		EarlierNoticeIDs: moveHistory.listLastNotifiedID(),
		ReissueCount:     previous.ReissueCount,
		InstitutionName:  institution.Name,
		RequesterName:    request.RequesterName,
		ReferenceCode:    request.ReferenceCode,
		ReferenceLabel:   institution.ResolvedReferenceLabel,
		CurrentAddress:   request.Content.CurrentAddress,
		NewAddress:       request.Content.NewAddress,
		EffectiveDate:    request.Content.ParseEffectiveDate(),
		EndDate:          request.Content.ParseEndDate(),
		ApprovedAt:       now,
	}
	if request.CorrectsRequestID != nil && len(created.EarlierNoticeIDs) > 0 {
		created.Kind = db.NoticeKindCorrection
	}
	previousPeople := postgres.ListNoticePeople(previous)
	for index, person := range people {
		previousIndex := previousPeople.FindIndex(person.Key)
		if person.CustomerReference == nil && previousIndex >= 0 && previousPeople[previousIndex].CustomerReference != nil {
			people[index].CustomerReference, created.ReferenceLabel = previousPeople[previousIndex].CustomerReference, previous.ReferenceLabel
		}
	}
	created.ReferenceLabel = cmp.Or(request.ReferenceLabels[institution.ID.String()], created.ReferenceLabel)
	setPeople(&created, people)
	return created
}
