package notice

import (
	"context"
	"fmt"
	"slices"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/text"
)

// The fields of the answer form, which also key its errors.
const (
	ResponseField = "institutionResponse"
	NoteField     = "institutionNote"
)

// MaxNoteLength is in code points.
const MaxNoteLength = 300

// Responses lists the answers in the order of the form.
var Responses = []db.InstitutionResponse{
	db.InstitutionResponseUpdated, db.InstitutionResponseCustomerNotFound, db.InstitutionResponseContactRequired,
}

// answerLimit bounds the pushes and timeline entries that one token can cause.
var answerLimit = ratelimit.Limit{Name: "notice answers", MaxCount: 10, Window: 24 * time.Hour}

// RecordAnswer stores or corrects the institution's answer to notice, and tells the requester. Repeating the stored
// answer changes nothing. The delivery status is not affected.
func (s *Service) RecordAnswer(ctx context.Context, notice Notice, answer Answer) error {
	fieldErrors := apperror.FieldErrors{}
	if !slices.Contains(Responses, answer.Response) {
		fieldErrors.Add(ResponseField, apperror.FieldRequired)
	}
	answer.Note = text.ValidateParagraphs(fieldErrors, NoteField, answer.Note, 0, MaxNoteLength)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		notification, requester, err := lockNotification(ctx, tx, notice.notificationID)
		if err != nil {
			return err
		}
		// The token may have been revoked, or the account deleted, before the locks were granted.
		current, err := s.findNotice(ctx, tx.Queries, notice.Token)
		if err != nil || (current.Answer != nil && *current.Answer == answer) {
			return err
		}
		if err := s.storeAnswer(ctx, tx, notification, answer); err != nil {
			return err
		}
		s.publishAfterCommit(ctx, tx, notification.RequestID, requester.ID)
		tx.AfterCommit(func() {
			s.Notifier.PushToUser(ctx, requester.ID, push.KindInstitutionResponded, notification.RequestID)
		})
		return nil
	})
}

func (s *Service) storeAnswer(ctx context.Context, tx *postgres.Tx, notification db.Notification, answer Answer) error {
	counter := answerLimit.For(notification.ID.String(), fmt.Sprint(notification.Cycle))
	if err := s.Limiter.Check(ctx, tx, counter); err != nil {
		return err
	}
	if err := s.Limiter.Record(ctx, tx, counter); err != nil {
		return err
	}
	params := db.RecordInstitutionResponseParams{ID: notification.ID, Response: &answer.Response, Now: s.Now()}
	if answer.Note != "" {
		params.Note = &answer.Note
	}
	if err := tx.RecordInstitutionResponse(ctx, params); err != nil {
		return fmt.Errorf("record institution response: %w", err)
	}
	return audit.RecordEvent(ctx, tx, audit.Event{
		RequestID:     notification.RequestID,
		Action:        db.AuditActionInstitutionResponded,
		InstitutionID: &notification.InstitutionID,
		Note:          new(string(answer.Response)),
		At:            params.Now,
	})
}
