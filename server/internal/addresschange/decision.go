package addresschange

import (
	"cmp"
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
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

// decision is what a request stores of an approval or a rejection.
type decision struct {
	status          db.RequestStatus
	note            *string
	reason          *db.RejectReason
	attachDocuments bool
}

// ApproveRequest approves the caller's review and queues one email per institution, atomically.
// An identical replay changes nothing.
func (s *Service) ApproveRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID, approval Approval) error {
	return s.decideRequest(ctx, principal, requestID, approval.ExpectedVersion,
		decision{status: db.RequestStatusApproved, attachDocuments: approval.AttachDocuments})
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
	return s.decideRequest(ctx, principal, requestID, rejection.ExpectedVersion,
		decision{status: db.RequestStatusRejected, note: &note, reason: &reason})
}

func (s *Service) decideRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID, expectedVersion int, input decision) error {
	return s.dependencies.Database.Transact(ctx, func(tx *postgres.Tx) error {
		request, err := lockRequestForReview(ctx, tx, principal, requestID)
		if err != nil {
			return err
		}
		if err := checkVersion(request, expectedVersion); err != nil {
			return err
		}
		stored := decision{request.Status, request.AdminNote, request.RejectReason, request.AttachDocuments}
		if isAssignedTo(request, principal) && reflect.DeepEqual(stored, input) {
			return nil
		}
		if err := checkAssignee(request, principal, input.getAction()); err != nil {
			return err
		}
		if input.attachDocuments {
			if err := s.checkAttachments(ctx, tx, requestID); err != nil {
				return err
			}
		}
		return s.saveDecision(ctx, tx, principal, requestID, input)
	})
}

func (d decision) getAction() db.AuditAction {
	if d.status == db.RequestStatusApproved {
		return db.AuditActionApproved
	}
	return db.AuditActionRejected
}

func (s *Service) checkAttachments(ctx context.Context, tx *postgres.Tx, requestID uuid.UUID) error {
	documents, err := tx.ListCurrentDocuments(ctx, requestID)
	if err != nil {
		return fmt.Errorf("list documents to attach: %w", err)
	}
	return s.dependencies.Notices.GetAttachmentState(documents).Err()
}

func (s *Service) saveDecision(ctx context.Context, tx *postgres.Tx, principal auth.Principal, requestID uuid.UUID, input decision) error {
	now := s.dependencies.Now()
	request, err := tx.DecideRequest(ctx, db.DecideRequestParams{
		ID:              requestID,
		Status:          input.status,
		AdminNote:       input.note,
		RejectReason:    input.reason,
		AttachDocuments: input.attachDocuments,
		Now:             now,
	})
	if err != nil {
		return fmt.Errorf("save decision: %w", err)
	}
	if request.Status == db.RequestStatusApproved {
		if err := s.dependencies.Notices.QueueNotices(ctx, tx, request, now); err != nil {
			return err
		}
	}
	if err := s.dependencies.UserMail.QueueDecisionEmail(ctx, tx, request); err != nil {
		return err
	}
	return s.recordTransition(ctx, tx, request,
		audit.Event{Action: input.getAction(), ActorID: &principal.UserID, Note: input.note, At: now})
}
