package addresschange

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
)

const (
	maxSubmissionsPerDay  = 50
	submissionQuotaPeriod = 24 * time.Hour
)

// validateVersion applies every rule that the next version of request must meet, and returns content as it is stored.
func validateVersion(ctx context.Context, tx *postgres.Tx, requester db.User, request db.Request, content requestcontent.Content, now time.Time) (requestcontent.Content, error) {
	link, err := loadMoveLink(ctx, tx, request)
	if err != nil {
		return requestcontent.Content{}, err
	}
	addedInstitutionIDs := subtractIDs(content.InstitutionIDs, link.institutionIDs)
	content.InstitutionIDs = appendMissingIDs(content.InstitutionIDs, link.institutionIDs)

	fieldErrors := apperror.FieldErrors{}
	checkRequesterIsNotMember(fieldErrors, content.HouseholdMembers, requester.FullName)
	content = link.told.addToContent(content, link.isCorrection)
	content = normalizeContent(fieldErrors, content, max(maxHouseholdMemberCount, len(link.told.members)))
	if !link.hasEffectiveDate(content.EffectiveDate) {
		validateEffectiveDate(fieldErrors, content.EffectiveDate, now)
	}
	validateIDs(fieldErrors, "institutionIds", content.InstitutionIDs, maxInstitutionCount+len(link.institutionIDs))
	validateIDs(fieldErrors, "documentIds", content.DocumentIDs, maxDocumentCount)
	if err := fieldErrors.Err(); err != nil {
		return requestcontent.Content{}, err
	}

	if err := link.checkContent(content); err != nil {
		return requestcontent.Content{}, err
	}
	if err := checkRequester(ctx, tx, requester, now); err != nil {
		return requestcontent.Content{}, err
	}
	if err := checkInstitutions(ctx, tx, fieldErrors, addedInstitutionIDs); err != nil {
		return requestcontent.Content{}, err
	}
	if err := checkDocuments(ctx, tx, fieldErrors, request, content.DocumentIDs); err != nil {
		return requestcontent.Content{}, err
	}
	return content, fieldErrors.Err()
}

func checkRequester(ctx context.Context, tx *postgres.Tx, requester db.User, now time.Time) error {
	if requester.FullName == "" || requester.Phone == "" {
		return apperror.New(apperror.ProfileIncomplete, "the profile needs fullName and phone before a submission")
	}
	since := now.Add(-submissionQuotaPeriod)
	history, err := tx.GetSubmissionHistory(ctx, db.GetSubmissionHistoryParams{UserID: requester.ID, Since: &since})
	if err != nil {
		return fmt.Errorf("read submission history: %w", err)
	}
	if history.HasOpenRequest {
		return apperror.New(apperror.OpenRequestExists, "You already have a request being processed")
	}
	if history.VersionCount >= maxSubmissionsPerDay {
		return apperror.New(apperror.SubmissionQuotaExceeded, "the limit is %d submissions in 24 hours", maxSubmissionsPerDay)
	}
	return nil
}

// checkInstitutions records a field error for each institution that is unknown or deactivated.
func checkInstitutions(ctx context.Context, tx *postgres.Tx, fieldErrors apperror.FieldErrors, institutionIDs []uuid.UUID) error {
	institutions, err := tx.ListInstitutionsByID(ctx, institutionIDs)
	if err != nil {
		return fmt.Errorf("list selected institutions: %w", err)
	}
	for _, id := range institutionIDs {
		path := "institutionIds." + id.String()
		index := slices.IndexFunc(institutions, func(institution db.Institution) bool { return institution.ID == id })
		switch {
		case index < 0:
			fieldErrors.Add(path, apperror.FieldMissing)
		case !institutions[index].Active:
			fieldErrors.Add(path, apperror.FieldInactive)
		}
	}
	return nil
}

// checkDocuments records a field error for each document that the request does not hold,
// and refuses another user's document.
func checkDocuments(ctx context.Context, tx *postgres.Tx, fieldErrors apperror.FieldErrors, request db.Request, documentIDs []uuid.UUID) error {
	documents, err := tx.ListDocumentsByID(ctx, documentIDs)
	if err != nil {
		return fmt.Errorf("list selected documents: %w", err)
	}
	for _, id := range documentIDs {
		index := slices.IndexFunc(documents, func(document db.Document) bool { return document.ID == id })
		switch {
		case index >= 0 && documents[index].UserID != request.UserID:
			return apperror.New(apperror.Forbidden, "document %s belongs to another user", id)
		case index < 0 || documents[index].RequestID != request.ID:
			fieldErrors.Add("documentIds."+id.String(), apperror.FieldMissing)
		}
	}
	return nil
}
