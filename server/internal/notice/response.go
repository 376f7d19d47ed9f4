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

// The fields of the response form, which also key its errors.
const (
	ResponseField = "institutionResponse"
	NoteField     = "institutionNote"
)

// MaxNoteLength is in code points.
const MaxNoteLength = 300

// ResponseKinds is in the order of the form.
var ResponseKinds = []db.InstitutionResponse{
	db.InstitutionResponseUpdated, db.InstitutionResponseCustomerNotFound, db.InstitutionResponseContactRequired,
}

// responseLimit bounds the pushes and timeline entries that one token can cause.
var responseLimit = ratelimit.Limit{Name: "notice responses", MaxCount: 10, Window: 24 * time.Hour}

// Response is what an institution reports on a notice's page.
type Response struct {
	Kind db.InstitutionResponse
	Note string
}

func getResponse(stored db.Notice) *Response {
	if stored.Response == nil {
		return nil
	}
	response := &Response{Kind: *stored.Response}
	if stored.ResponseNote != nil {
		response.Note = *stored.ResponseNote
	}
	return response
}

// RecordResponse stores or corrects the institution's response to notice, and tells the requester. Repeating the
// stored response changes nothing. The delivery status is not affected.
func (s *Service) RecordResponse(ctx context.Context, notice Notice, response Response) error {
	fieldErrors := apperror.FieldErrors{}
	if !slices.Contains(ResponseKinds, response.Kind) {
		fieldErrors.Add(ResponseField, apperror.FieldRequired)
	}
	response.Note = text.ValidateParagraphs(fieldErrors, NoteField, response.Note, 0, MaxNoteLength)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := lockNotice(ctx, tx, notice.stored.ID)
		if err != nil {
			return err
		}
		// The link may have been closed, or the account deleted, before the locks were granted.
		current, err := s.findNotice(ctx, tx.Queries, notice.Token)
		if err != nil || (current.Response != nil && *current.Response == response) {
			return err
		}
		if err := s.storeResponse(ctx, tx, locked, response); err != nil {
			return err
		}
		s.publishDetailAfterCommit(ctx, tx, locked)
		tx.AfterCommit(func() {
			s.Notifier.PushToUser(ctx, locked.UserID, push.KindInstitutionResponded, locked.Notice.RequestID)
		})
		return nil
	})
}

func (s *Service) storeResponse(ctx context.Context, tx *postgres.Tx, locked record, response Response) error {
	counter := responseLimit.For(locked.Notice.ID.String(), fmt.Sprint(locked.Notice.TokenGeneration))
	if err := s.Limiter.Check(ctx, tx, counter); err != nil {
		return err
	}
	if err := s.Limiter.Record(ctx, tx, counter); err != nil {
		return err
	}
	params := db.RecordResponseParams{ID: locked.Notice.ID, Response: &response.Kind, Now: s.Now()}
	if response.Note != "" {
		params.Note = &response.Note
	}
	if err := tx.RecordResponse(ctx, params); err != nil {
		return fmt.Errorf("record response: %w", err)
	}
	event := audit.Event{Action: db.AuditActionInstitutionResponded, Response: &response.Kind, At: params.Now}
	return recordEvents(ctx, tx, event, locked)
}
