package addresschange

import (
	"context"
	"fmt"
	"slices"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const (
	maxSubmissionsPerDay  = 50
	submissionQuotaPeriod = 24 * time.Hour
)

// checkSubmission applies every rule that a new version must meet.
func checkSubmission(ctx context.Context, tx *postgres.Tx, submission submission) error {
	if err := submission.fieldErrors.Err(); err != nil {
		return err
	}
	if err := checkRequester(ctx, tx, submission.requester, submission.now); err != nil {
		return err
	}
	if err := checkInstitutions(ctx, tx, submission); err != nil {
		return err
	}
	if err := checkDocuments(ctx, tx, submission); err != nil {
		return err
	}
	return submission.fieldErrors.Err()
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
	if history.CurrentVersionCount+history.EarlierVersionCount >= maxSubmissionsPerDay {
		return apperror.New(apperror.SubmissionQuotaExceeded, "the limit is %d submissions in 24 hours", maxSubmissionsPerDay)
	}
	return nil
}

// checkInstitutions records a field error for each institution that is unknown or deactivated.
func checkInstitutions(ctx context.Context, tx *postgres.Tx, submission submission) error {
	institutions, err := tx.ListInstitutionsByID(ctx, submission.content.InstitutionIDs)
	if err != nil {
		return fmt.Errorf("list selected institutions: %w", err)
	}
	for _, id := range submission.content.InstitutionIDs {
		path := "institutionIds." + id.String()
		index := slices.IndexFunc(institutions, func(institution db.Institution) bool { return institution.ID == id })
		switch {
		case index < 0:
			submission.fieldErrors.Add(path, apperror.FieldMissing)
		case !institutions[index].Active:
			submission.fieldErrors.Add(path, apperror.FieldInactive)
		}
	}
	return nil
}

// checkDocuments records a field error for each document that the request does not hold,
// and refuses another user's document.
func checkDocuments(ctx context.Context, tx *postgres.Tx, submission submission) error {
	documents, err := tx.ListDocumentsByID(ctx, submission.content.DocumentIDs)
	if err != nil {
		return fmt.Errorf("list selected documents: %w", err)
	}
	for _, id := range submission.content.DocumentIDs {
		index := slices.IndexFunc(documents, func(document db.Document) bool { return document.ID == id })
		switch {
		case index >= 0 && documents[index].UserID != submission.requester.ID:
			return apperror.New(apperror.Forbidden, "document %s belongs to another user", id)
		case index < 0 || documents[index].RequestID != submission.request.ID:
			submission.fieldErrors.Add("documentIds."+id.String(), apperror.FieldMissing)
		}
	}
	return nil
}
