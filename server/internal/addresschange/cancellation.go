package addresschange

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/text"
)

// CancelMove cancels the move of the caller's approved request. A move that is already cancelled is left as it is.
func (s *Service) CancelMove(ctx context.Context, principal auth.Principal, requestID uuid.UUID) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockActiveUser(ctx, principal.UserID); err != nil {
			return err
		}
		request, err := lockOwnRequest(ctx, tx, principal, requestID)
		if err != nil {
			return err
		}
		if err := checkTransition(request, db.AuditActionCancelled); err != nil {
			return err
		}
		if request.CancelledAt != nil {
			return nil
		}
		return s.saveCancellation(ctx, tx, request.MoveID, audit.Event{Action: db.AuditActionCancelled, ActorID: &principal.UserID, At: s.Now()})
	})
}

// RecallMove cancels the move of another user's approved request, even if that account is deleted. The requester is
// told, without the note. A move that is already cancelled is left as it is.
func (s *Service) RecallMove(ctx context.Context, principal auth.Principal, requestID uuid.UUID, note string) error {
	fieldErrors := apperror.FieldErrors{}
	note = text.ValidateParagraphs(fieldErrors, "note", note, minNoteLength, maxNoteLength)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		request, err := lockMoveForReview(ctx, tx, principal, requestID)
		if err != nil {
			return err
		}
		if err := checkTransition(request, db.AuditActionRecalled); err != nil {
			return err
		}
		if request.CancelledAt != nil {
			return nil
		}
		event := audit.Event{Action: db.AuditActionRecalled, ActorID: &principal.UserID, Note: &note, At: s.Now()}
		if err := s.saveCancellation(ctx, tx, request.MoveID, event); err != nil {
			return err
		}
		s.Notifier.PushToUser(tx, request.UserID, push.KindRecalled, request.ID)
		return s.UserMail.QueueRecallEmail(ctx, tx, request)
	})
}

// saveCancellation marks each request of the move, records event on it, and withdraws the one that is open.
// tx must hold the requester's lock.
func (s *Service) saveCancellation(ctx context.Context, tx *postgres.Tx, moveID uuid.UUID, event audit.Event) error {
	requests, err := tx.CancelMoveRequests(ctx, db.CancelMoveRequestsParams{
		MoveID: moveID, IsRecalled: event.Action == db.AuditActionRecalled, Now: event.At,
	})
	if err != nil {
		return fmt.Errorf("cancel the move's requests: %w", err)
	}
	for _, request := range requests {
		if err := recordTransition(ctx, tx, request, event); err != nil {
			return err
		}
		if request.Status == db.RequestStatusPending || request.Status == db.RequestStatusInReview {
			if err := saveWithdrawal(ctx, tx, request, event.ActorID, event.At); err != nil {
				return err
			}
		}
	}
	return s.Notices.CancelNotices(ctx, tx, moveID, event.At)
}
