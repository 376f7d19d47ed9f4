package addresschange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// submission is the locked state and the normalized input of a submit or a resubmit.
type submission struct {
	requester   db.User
	request     db.Request
	content     Content
	fieldErrors apperror.FieldErrors
	now         time.Time
}

// SubmitRequest turns the caller's draft into a pending request. An identical replay changes nothing.
func (s *Service) SubmitRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID, content Content) error {
	if requestID == uuid.Nil {
		return apperror.FieldErrors{"id": apperror.FieldRequired}.Err()
	}
	return s.dependencies.Database.Transact(ctx, func(tx *postgres.Tx) error {
		submission, err := s.prepareSubmission(ctx, tx, principal, requestID, content)
		// Without a draft row the request has no documents, so checkSubmission names them as missing.
		if apperror.HasCode(err, apperror.NotFound) {
			return checkSubmission(ctx, tx, submission)
		}
		if err != nil {
			return err
		}
		if replayed, err := isReplay(ctx, tx, submission.request, 1, submission.content); replayed || err != nil {
			return err
		}
		if checkTransition(submission.request, db.AuditActionSubmitted) != nil {
			return apperror.New(apperror.AlreadySubmitted, "request %s was already submitted with other content", requestID)
		}
		if err := checkSubmission(ctx, tx, submission); err != nil {
			return err
		}
		if submission.request.ReferenceCode, err = generateReferenceCode(ctx, tx); err != nil {
			return err
		}
		return s.saveNextVersion(ctx, tx, submission, db.AuditActionSubmitted)
	})
}

// ResubmitRequest adds a version to the caller's rejected request. An identical replay changes nothing.
func (s *Service) ResubmitRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID, expectedVersion int, content Content) error {
	return s.dependencies.Database.Transact(ctx, func(tx *postgres.Tx) error {
		submission, err := s.prepareSubmission(ctx, tx, principal, requestID, content)
		if err != nil {
			return err
		}
		if expectedVersion >= 1 && expectedVersion < int(submission.request.Version) {
			if replayed, err := isReplay(ctx, tx, submission.request, expectedVersion+1, submission.content); replayed || err != nil {
				return err
			}
		}
		if err := checkTransition(submission.request, db.AuditActionResubmitted); err != nil {
			return err
		}
		if err := checkVersion(submission.request, expectedVersion); err != nil {
			return err
		}
		if err := checkSubmission(ctx, tx, submission); err != nil {
			return err
		}
		if err := tx.ArchiveCurrentVersion(ctx, requestID); err != nil {
			return fmt.Errorf("archive version %d: %w", expectedVersion, err)
		}
		return s.saveNextVersion(ctx, tx, submission, db.AuditActionResubmitted)
	})
}

// WithdrawRequest ends the caller's pending request. A replay changes nothing.
func (s *Service) WithdrawRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID) error {
	return s.dependencies.Database.Transact(ctx, func(tx *postgres.Tx) error {
		request, err := lockOwnRequest(ctx, tx, principal, requestID)
		if err != nil || request.Status == db.RequestStatusWithdrawn {
			return err
		}
		if err := checkTransition(request, db.AuditActionWithdrawn); err != nil {
			return err
		}
		now := s.dependencies.Now()
		if err := tx.WithdrawRequest(ctx, db.WithdrawRequestParams{ID: requestID, Now: now}); err != nil {
			return fmt.Errorf("withdraw request: %w", err)
		}
		return s.recordTransition(ctx, tx, request, audit.Event{Action: db.AuditActionWithdrawn, ActorID: &principal.UserID, At: now})
	})
}

func lockOwnRequest(ctx context.Context, tx *postgres.Tx, principal auth.Principal, requestID uuid.UUID) (db.Request, error) {
	request, err := lockRequest(ctx, tx, requestID)
	if err != nil {
		return db.Request{}, err
	}
	return request, principal.RequireOwner(request.UserID)
}

// prepareSubmission locks the user, which serializes their submissions against each other and against
// account deletion, and then the request, which excludes orphan cleanup.
// With a NotFound error, every field of the result but request is still set.
func (s *Service) prepareSubmission(ctx context.Context, tx *postgres.Tx, principal auth.Principal, requestID uuid.UUID, content Content) (submission, error) {
	requester, err := tx.LockActiveUser(ctx, principal.UserID)
	if err != nil {
		return submission{}, err
	}
	prepared := submission{requester: requester, fieldErrors: apperror.FieldErrors{}, now: s.dependencies.Now()}
	prepared.content = normalizeContent(prepared.fieldErrors, content, prepared.now)
	prepared.request, err = lockOwnRequest(ctx, tx, principal, requestID)
	return prepared, err
}

func (s *Service) saveNextVersion(ctx context.Context, tx *postgres.Tx, submission submission, action db.AuditAction) error {
	requester, request, content := submission.requester, submission.request, submission.content
	effectiveDate, err := time.Parse(time.DateOnly, content.EffectiveDate)
	if err != nil {
		return fmt.Errorf("parse validated effectiveDate: %w", err)
	}
	err = tx.SubmitNextVersion(ctx, db.SubmitNextVersionParams{
		ID:                 request.ID,
		ReferenceCode:      request.ReferenceCode,
		RequesterName:      requester.FullName,
		CurrentAddress:     content.CurrentAddress,
		NewAddress:         content.NewAddress,
		EffectiveDate:      &effectiveDate,
		InstitutionIDs:     content.InstitutionIDs,
		DocumentIDs:        content.DocumentIDs,
		CustomerReferences: content.CustomerReferences,
		UserMessage:        content.UserMessage,
		SearchText:         buildSearchText(request.ReferenceCode, requester.FullName, *requester.Email),
		Now:                submission.now,
	})
	if err != nil {
		return fmt.Errorf("save request version: %w", err)
	}
	if err := tx.MarkDocumentsSubmitted(ctx, content.DocumentIDs); err != nil {
		return fmt.Errorf("mark documents submitted: %w", err)
	}
	return s.recordTransition(ctx, tx, request, audit.Event{Action: action, ActorID: &requester.ID, At: submission.now})
}
