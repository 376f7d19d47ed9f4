package addresschange

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/text"
)

const (
	minNoteLength = 10
	maxNoteLength = 1000
)

// Approval is the input of ApproveRequest.
type Approval struct {
	ExpectedVersion int
	AttachDocuments bool
}

// Rejection is the input of RejectRequest. An empty Reason means "other".
type Rejection struct {
	ExpectedVersion int
	Note            string
	Reason          db.RejectReason
}

// ApproveRequest approves the caller's review and queues one email per institution, atomically.
// An identical replay changes nothing.
func (s *Service) ApproveRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID, approval Approval) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		request, err := lockMoveForReview(ctx, tx, principal, requestID)
		if err != nil {
			return err
		}
		if err := checkVersion(request, approval.ExpectedVersion); err != nil {
			return err
		}
		if request.Status == db.RequestStatusApproved && isAssignedTo(request, principal) && request.AttachDocuments == approval.AttachDocuments {
			return nil
		}
		if err := checkAssignee(request, principal, db.AuditActionApproved); err != nil {
			return err
		}
		if approval.AttachDocuments {
			if err := s.checkAttachments(ctx, tx, requestID); err != nil {
				return err
			}
		}

		now := s.Now()
		err = tx.DecideRequest(ctx, db.DecideRequestParams{
			ID: requestID, Status: db.RequestStatusApproved, AttachDocuments: approval.AttachDocuments, Now: now,
		})
		if err != nil {
			return fmt.Errorf("save approval: %w", err)
		}
		approved, err := tx.GetSubmittedRequest(ctx, requestID)
		if err != nil {
			return postgres.WrapLookupError(err, "request", requestID)
		}
		if err := updateEarlierRequests(ctx, tx, approved, now); err != nil {
			return err
		}
		if err := s.Notices.QueueNotices(ctx, tx, approved, now); err != nil {
			return err
		}
		if err := s.UserMail.QueueDecisionEmail(ctx, tx, request); err != nil {
			return err
		}
		s.Notifier.PushToUser(tx, request.UserID, push.KindApproved, requestID)
		return recordTransition(ctx, tx, request, audit.Event{Action: db.AuditActionApproved, ActorID: &principal.UserID, At: now})
	})
}

// RejectRequest rejects the caller's review with a note. An identical replay changes nothing.
func (s *Service) RejectRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID, rejection Rejection) error {
	fieldErrors := apperror.FieldErrors{}
	note := text.ValidateParagraphs(fieldErrors, "note", rejection.Note, minNoteLength, maxNoteLength)
	reason := cmp.Or(rejection.Reason, db.RejectReasonOther)
	if !reason.Valid() {
		fieldErrors.Add("rejectReason", apperror.FieldInvalid)
	}
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		request, err := lockRequestForReview(ctx, tx, principal, requestID)
		if err != nil {
			return err
		}
		if err := checkVersion(request, rejection.ExpectedVersion); err != nil {
			return err
		}
		if request.Status == db.RequestStatusRejected && isAssignedTo(request, principal) {
			if isReplay, err := hasRejection(ctx, tx, requestID, note, reason); isReplay || err != nil {
				return err
			}
		}
		if err := checkAssignee(request, principal, db.AuditActionRejected); err != nil {
			return err
		}

		now := s.Now()
		err = tx.DecideRequest(ctx, db.DecideRequestParams{
			ID: requestID, Status: db.RequestStatusRejected, AdminNote: &note, RejectReason: &reason, Now: now,
		})
		if err != nil {
			return fmt.Errorf("save rejection: %w", err)
		}
		if err := s.UserMail.QueueDecisionEmail(ctx, tx, request); err != nil {
			return err
		}
		s.Notifier.PushToUser(tx, request.UserID, push.KindRejected, requestID)
		return recordTransition(ctx, tx, request, audit.Event{Action: db.AuditActionRejected, ActorID: &principal.UserID, Note: &note, At: now})
	})
}

// lockMoveForReview locks the requester before the request, so the move's other requests cannot change either.
func lockMoveForReview(ctx context.Context, tx *postgres.Tx, principal auth.Principal, requestID uuid.UUID) (db.Request, error) {
	if err := tx.LockRequester(ctx, requestID); err != nil {
		return db.Request{}, fmt.Errorf("lock requester: %w", err)
	}
	return lockRequestForReview(ctx, tx, principal, requestID)
}

func (s *Service) checkAttachments(ctx context.Context, tx *postgres.Tx, requestID uuid.UUID) error {
	documents, err := tx.ListCurrentDocuments(ctx, requestID)
	if err != nil {
		return fmt.Errorf("list documents to attach: %w", err)
	}
	return s.Notices.GetAttachmentState(documents).Err()
}

// updateEarlierRequests marks the requests that approved replaces, if it is a correction. It publishes a change of
// the move's other requests, since each one's detail shows the move's notices.
func updateEarlierRequests(ctx context.Context, tx *postgres.Tx, approved db.SubmittedRequest, now time.Time) error {
	if approved.MoveID == approved.ID {
		return nil
	}
	requestIDs, err := tx.ListMoveRequestIDs(ctx, approved.MoveID)
	if err != nil {
		return fmt.Errorf("list the move's requests: %w", err)
	}
	push.PublishRequestChange(tx, approved.UserID, requestIDs...)
	if approved.CorrectsRequestID == nil {
		return nil
	}
	replacedIDs, err := tx.ReplaceMoveRequests(ctx, db.ReplaceMoveRequestsParams{MoveID: approved.MoveID, CorrectionID: approved.ID, Now: now})
	if err != nil {
		return fmt.Errorf("replace the move's requests: %w", err)
	}
	for _, requestID := range replacedIDs {
		if err := audit.RecordEvent(ctx, tx, audit.Event{RequestID: requestID, Action: db.AuditActionReplaced, At: now}); err != nil {
			return err
		}
	}
	return nil
}

// hasRejection reports whether a rejected request has this note and reason.
func hasRejection(ctx context.Context, tx *postgres.Tx, requestID uuid.UUID, note string, reason db.RejectReason) (bool, error) {
	rejected, err := tx.GetSubmittedRequest(ctx, requestID)
	if err != nil {
		return false, postgres.WrapLookupError(err, "request", requestID)
	}
	// Account deletion erases AdminNote.
	return rejected.AdminNote != nil && *rejected.AdminNote == note && *rejected.RejectReason == reason, nil
}
