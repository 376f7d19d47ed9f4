package notice

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// QueueNotices creates a notice and queues its first delivery for each institution of an approved request. They
// supersede the requester's earlier notices to those institutions. The caller holds the requester's lock.
func (s *Service) QueueNotices(ctx context.Context, tx *postgres.Tx, request db.SubmittedRequest, now time.Time) error {
	histories, err := loadHistories(ctx, tx, request.UserID, request.Content.InstitutionIDs)
	if err != nil {
		return err
	}
	if err := s.supersedeHistories(ctx, tx, slices.Collect(maps.Values(histories)), now); err != nil {
		return err
	}
	institutions, err := tx.ListRequestInstitutions(ctx, request.ID)
	if err != nil {
		return fmt.Errorf("list institutions: %w", err)
	}
	var notices []db.InsertNoticesParams
	for _, institution := range institutions {
		if slices.Contains(request.Content.InstitutionIDs, institution.ID) {
			notices = append(notices, createNotice(request, institution, histories[institution.ID].selectMove(request.MoveID), now))
		}
	}
	return insertNotices(ctx, tx, notices, request.AttachDocuments, now)
}

// createNotice returns the notice of request to institution. moveHistory has the move's earlier notices to it.
func createNotice(request db.SubmittedRequest, institution db.Institution, moveHistory history, now time.Time) db.InsertNoticesParams {
	previous := moveHistory.getLastNotice()
	created := db.InsertNoticesParams{
		ID:               uuid.New(),
		RequestID:        request.ID,
		InstitutionID:    institution.ID,
		Kind:             db.NoticeKindOriginal,
		EarlierNoticeIDs: moveHistory.listLastToldID(),
		ReissueCount:     previous.ReissueCount,
		InstitutionName:  institution.Name,
		RequesterName:    request.RequesterName,
		ReferenceCode:    request.ReferenceCode,
		ReferenceLabel:   institution.ResolvedReferenceLabel,
		CurrentAddress:   request.Content.CurrentAddress,
		NewAddress:       request.Content.NewAddress,
		EffectiveDate:    request.Content.ParseEffectiveDate(),
		ApprovedAt:       now,
	}
	if request.CorrectsRequestID != nil && len(created.EarlierNoticeIDs) > 0 {
		created.Kind = db.NoticeKindCorrection
	}
	key := institution.ID.String()
	if reference, isGiven := request.Content.CustomerReferences[key]; isGiven {
		created.CustomerReference, created.ReferenceLabel = &reference, cmp.Or(request.ReferenceLabels[key], created.ReferenceLabel)
	} else if previous.CustomerReference != nil {
		created.CustomerReference, created.ReferenceLabel = previous.CustomerReference, previous.ReferenceLabel
	}
	return created
}
