package addresschange

import (
	"context"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/requestcontent"
)

// Submission is the input of SubmitRequest. At most one of CorrectsRequestID and ExtendsRequestID may be set.
type Submission struct {
	RequestID         uuid.UUID
	Content           requestcontent.Content
	CorrectsRequestID *uuid.UUID
	ExtendsRequestID  *uuid.UUID
}

// SubmitRequest turns the caller's draft into a pending request. An identical replay changes nothing.
func (s *Service) SubmitRequest(ctx context.Context, principal auth.Principal, submission Submission) error {
	if submission.RequestID == uuid.Nil {
		return apperror.FieldErrors{"id": apperror.FieldRequired}.Err()
	}
	if submission.CorrectsRequestID != nil && submission.ExtendsRequestID != nil {
		return apperror.FieldErrors{"extendsRequestId": apperror.FieldInvalid}.Err()
	}
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		// Another submission, account deletion and orphan cleanup all wait for this lock.
		requester, err := tx.LockActiveUser(ctx, principal.UserID)
		if err != nil {
			return err
		}
		request, err := lockRequestToSubmit(ctx, tx, principal, submission.RequestID)
		if err != nil {
			return err
		}
		if checkTransition(request, db.AuditActionSubmitted) != nil {
			return checkSubmissionReplay(ctx, tx, request, submission)
		}

		now := s.Now()
		request.CorrectsRequestID, request.ExtendsRequestID = submission.CorrectsRequestID, submission.ExtendsRequestID
		content, err := validateVersion(ctx, tx, requester, request, submission.Content, now)
		if err != nil {
			return err
		}
		if request.ReferenceCode, err = generateReferenceCode(ctx, tx); err != nil {
			return err
		}
		if err := saveNextVersion(ctx, tx, requester, request, content, now); err != nil {
			return err
		}
		s.Notifier.PushToAdmins(tx, push.KindSubmitted, request.ID)
		return recordTransition(ctx, tx, request, audit.Event{Action: db.AuditActionSubmitted, ActorID: &requester.ID, At: now})
	})
}

// ResubmitRequest adds a version to the caller's rejected request. An identical replay changes nothing.
func (s *Service) ResubmitRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID, expectedVersion int, input requestcontent.Content) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		requester, err := tx.LockActiveUser(ctx, principal.UserID)
		if err != nil {
			return err
		}
		request, err := lockOwnRequest(ctx, tx, principal, requestID)
		if err != nil {
			return err
		}
		if expectedVersion >= 1 && expectedVersion < int(request.Version) {
			if isReplay, err := hasVersionContent(ctx, tx, request, int32(expectedVersion+1), input); isReplay || err != nil {
				return err
			}
		}
		if err := checkTransition(request, db.AuditActionResubmitted); err != nil {
			return err
		}
		if err := checkVersion(request, expectedVersion); err != nil {
			return err
		}

		now := s.Now()
		content, err := validateVersion(ctx, tx, requester, request, input, now)
		if err != nil {
			return err
		}
		if err := saveNextVersion(ctx, tx, requester, request, content, now); err != nil {
			return err
		}
		s.Notifier.PushToAdmins(tx, push.KindResubmitted, request.ID)
		return recordTransition(ctx, tx, request, audit.Event{Action: db.AuditActionResubmitted, ActorID: &requester.ID, At: now})
	})
}

// WithdrawRequest ends the caller's pending request. A replay changes nothing.
func (s *Service) WithdrawRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		request, err := lockOwnRequest(ctx, tx, principal, requestID)
		if err != nil || request.Status == db.RequestStatusWithdrawn {
			return err
		}
		if err := checkTransition(request, db.AuditActionWithdrawn); err != nil {
			return err
		}
		return saveWithdrawal(ctx, tx, request, &principal.UserID, s.Now())
	})
}

// WithdrawOpenRequests withdraws every request of userID that is pending or in review. tx must hold the lock on that user.
func (s *Service) WithdrawOpenRequests(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, now time.Time) error {
	requests, err := tx.LockOpenUserRequests(ctx, userID)
	if err != nil {
		return fmt.Errorf("lock open requests: %w", err)
	}
	for _, request := range requests {
		if err := saveWithdrawal(ctx, tx, request, nil, now); err != nil {
			return err
		}
	}
	return nil
}

func saveWithdrawal(ctx context.Context, tx *postgres.Tx, request db.Request, actorID *uuid.UUID, now time.Time) error {
	if err := tx.WithdrawRequest(ctx, db.WithdrawRequestParams{ID: request.ID, Now: now}); err != nil {
		return fmt.Errorf("withdraw request: %w", err)
	}
	return recordTransition(ctx, tx, request, audit.Event{Action: db.AuditActionWithdrawn, ActorID: actorID, At: now})
}

func lockOwnRequest(ctx context.Context, tx *postgres.Tx, principal auth.Principal, requestID uuid.UUID) (db.Request, error) {
	request, err := lockRequest(ctx, tx, requestID)
	if err != nil {
		return db.Request{}, err
	}
	return request, principal.RequireOwner(request.UserID)
}

// lockRequestToSubmit treats an unused requestID as a draft without documents, so that validation names each as missing.
func lockRequestToSubmit(ctx context.Context, tx *postgres.Tx, principal auth.Principal, requestID uuid.UUID) (db.Request, error) {
	request, err := lockOwnRequest(ctx, tx, principal, requestID)
	if apperror.HasCode(err, apperror.NotFound) {
		return db.Request{ID: requestID, UserID: principal.UserID, Status: db.RequestStatusDraft}, nil
	}
	return request, err
}

// checkSubmissionReplay returns AlreadySubmitted unless submission repeats the first version of request.
func checkSubmissionReplay(ctx context.Context, tx *postgres.Tx, request db.Request, submission Submission) error {
	hasSameContent, err := hasVersionContent(ctx, tx, request, 1, submission.Content)
	if err != nil {
		return err
	}
	hasSameLinks := reflect.DeepEqual(request.CorrectsRequestID, submission.CorrectsRequestID) &&
		reflect.DeepEqual(request.ExtendsRequestID, submission.ExtendsRequestID)
	if !hasSameContent || !hasSameLinks {
		return apperror.New(apperror.AlreadySubmitted, "request %s was already submitted with other content", request.ID)
	}
	return nil
}

// hasVersionContent reports whether version versionNumber of request is what submitting input stored.
func hasVersionContent(ctx context.Context, tx *postgres.Tx, request db.Request, versionNumber int32, input requestcontent.Content) (bool, error) {
	version, err := tx.GetRequestVersion(ctx, db.GetRequestVersionParams{RequestID: request.ID, Version: versionNumber})
	if err != nil {
		return false, fmt.Errorf("read version %d: %w", versionNumber, err)
	}
	if request.CorrectsRequestID != nil {
		input.InstitutionIDs = appendMissingIDs(input.InstitutionIDs, version.InstitutionIDs)
	}
	if request.MoveID != request.ID {
		notified, err := loadNotifiedPeople(ctx, tx, request.MoveID, request.ID, &version.SubmittedAt)
		if err != nil {
			return false, err
		}
		input = notified.addToContent(input, request.CorrectsRequestID != nil)
	}
	input = normalizeContent(apperror.FieldErrors{}, input, len(version.Content.HouseholdMembers))
	return isSameContent(input, version.Content), nil
}

func saveNextVersion(ctx context.Context, tx *postgres.Tx, requester db.User, request db.Request, content requestcontent.Content, now time.Time) error {
	references, err := json.Marshal(mergeCustomerReferences(content))
	if err != nil {
		return fmt.Errorf("encode customer references: %w", err)
	}
	err = tx.SubmitNextVersion(ctx, db.SubmitNextVersionParams{
		ID:                 request.ID,
		ReferenceCode:      request.ReferenceCode,
		CorrectsRequestID:  request.CorrectsRequestID,
		ExtendsRequestID:   request.ExtendsRequestID,
		RequesterName:      requester.FullName,
		Content:            content,
		SearchText:         buildSearchText(request.ReferenceCode, requester.FullName, *requester.Email, content.ListMemberNames()),
		LabelledReferences: references,
		Now:                now,
	})
	if err != nil {
		return fmt.Errorf("save request version: %w", err)
	}
	if err := tx.InsertMatchKeys(ctx, request.ID); err != nil {
		return fmt.Errorf("insert match keys: %w", err)
	}
	return tx.MarkDocumentsSubmitted(ctx, content.DocumentIDs)
}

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
	content = link.notified.addToContent(content, link.isCorrection)
	content = normalizeContent(fieldErrors, content, max(requestcontent.MaxHouseholdMemberCount, len(link.notified.members)))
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

// referenceAlphabet omits 0, 1, I, L, O and U, which are confused when read aloud or copied by hand.
const referenceAlphabet = "23456789ABCDEFGHJKMNPQRSTVWXYZ"

// generateReferenceCode returns an unused code such as RA-7K2M-9QXD. The code grants no access.
func generateReferenceCode(ctx context.Context, tx *postgres.Tx) (string, error) {
	for {
		var characters [8]byte
		for index := range characters {
			characters[index] = referenceAlphabet[rand.N(len(referenceAlphabet))]
		}
		code := fmt.Sprintf("RA-%s-%s", characters[:4], characters[4:])
		isTaken, err := tx.IsReferenceCodeTaken(ctx, code)
		if err != nil {
			return "", fmt.Errorf("check reference code: %w", err)
		}
		if !isTaken {
			return code, nil
		}
	}
}
