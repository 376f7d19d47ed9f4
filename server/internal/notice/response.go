package notice

import (
	"context"
	"fmt"
	"slices"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/optional"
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

// ResponseSuspectedFraud is stored as a fraud report, and is not a value of the database's enum.
const ResponseSuspectedFraud db.InstitutionResponse = "suspected_fraud"

// ResponseKinds is in the order of the form.
var ResponseKinds = []db.InstitutionResponse{
	db.InstitutionResponseUpdated, db.InstitutionResponseCustomerNotFound, db.InstitutionResponseContactRequired,
	ResponseSuspectedFraud,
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
	return &Response{Kind: *stored.Response, Note: optional.GetOrZero(stored.ResponseNote)}
}

// repeats reports whether r adds nothing to current. A fraud report keeps its note unless r has another.
func (r Response) repeats(current *Response) bool {
	return current != nil && r.Kind == current.Kind && (r.Note == current.Note || (r.Kind == ResponseSuspectedFraud && r.Note == ""))
}

// RecordResponse stores or corrects the institution's response to notice. It tells the requester, or for
// ResponseSuspectedFraud only the admins. Repeating the stored response changes nothing.
func (s *Service) RecordResponse(ctx context.Context, notice Notice, response Response) error {
	fieldErrors := apperror.FieldErrors{}
	if !slices.Contains(ResponseKinds, response.Kind) {
		fieldErrors.Add(ResponseField, apperror.FieldRequired)
	}
	response.Note = text.ValidateParagraphs(fieldErrors, NoteField, response.Note, 0, MaxNoteLength)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	if notice.IsUnlisted {
		return ErrNoticeUnlisted
	}
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		locked, current, err := s.lockOpenedNotice(ctx, tx, notice)
		if err != nil {
			return err
		}
		return s.applyResponse(ctx, tx, locked, current, response)
	})
}

// lockOpenedNotice reads opened again, since its link may have been closed, or the notice replaced, before the locks
// were granted.
func (s *Service) lockOpenedNotice(ctx context.Context, tx *postgres.Tx, opened Notice) (locked record, current Notice, err error) {
	if locked, err = lockNotice(ctx, tx, opened.stored.ID); err != nil {
		return record{}, Notice{}, err
	}
	if opened.Worklist == nil {
		current, err = s.findNotice(ctx, tx.Queries, opened.Token)
		return locked, current, err
	}
	worklist, err := s.findWorklist(ctx, tx.Queries, opened.Worklist.Token)
	if err != nil {
		return record{}, Notice{}, err
	}
	current, err = s.findWorklistNotice(ctx, tx.Queries, worklist, opened.stored.ID)
	return locked, current, err
}

// applyResponse takes a validated response, and the results of lockOpenedNotice.
func (s *Service) applyResponse(ctx context.Context, tx *postgres.Tx, locked record, current Notice, response Response) error {
	if current.GetWithdrawalReason() != "" {
		return ErrNoticeWithdrawn
	}
	if response.repeats(current.Response) {
		return nil
	}
	counter := responseLimit.For(locked.Notice.ID.String(), fmt.Sprint(locked.Notice.TokenGeneration))
	if err := s.Limiter.ConsumeIn(ctx, tx, counter); err != nil {
		return err
	}
	if response.Kind == ResponseSuspectedFraud {
		return s.reportFraud(ctx, tx, locked, response)
	}
	if current.IsFraudSuspected() {
		if err := retractFraudReport(ctx, tx, locked); err != nil || response.repeats(getResponse(locked.Notice)) {
			return err
		}
	}
	return s.storeResponse(ctx, tx, locked, response)
}

// storeResponse also reopens a notice that the requester had marked as sorted.
func (s *Service) storeResponse(ctx context.Context, tx *postgres.Tx, locked record, response Response) error {
	params := db.RecordResponseParams{ID: locked.Notice.ID, Response: &response.Kind, Note: optional.OmitZero(response.Note), Now: s.Now()}
	if err := tx.RecordResponse(ctx, params); err != nil {
		return fmt.Errorf("record response: %w", err)
	}
	if err := s.UserMail.QueueResponseEmail(ctx, tx, locked.Notice.ID, response.Kind); err != nil {
		return err
	}
	push.PublishDetailChange(tx, locked.UserID, locked.MoveRequestIDs...)
	s.Notifier.PushToUser(tx, locked.UserID, push.KindInstitutionResponded, locked.Notice.RequestID)
	event := audit.Event{Action: db.AuditActionInstitutionResponded, Response: &response.Kind, At: params.Now}
	return recordEvents(ctx, tx, event, locked)
}

// CountResponses counts, for each institution, the notices that were last sent between startTime and endTime
// inclusive, and their responses. Each email other than a reminder renews the link for tokenLifetime, so the link's
// expiry dates the latest one.
func (s *Service) CountResponses(ctx context.Context, startTime, endTime time.Time) ([]db.CountResponsesByInstitutionRow, error) {
	return s.Database.CountResponsesByInstitution(ctx, db.CountResponsesByInstitutionParams{
		EarliestExpiry: startTime.Add(tokenLifetime), LatestExpiry: endTime.Add(tokenLifetime),
	})
}
