package notice

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const (
	// WorklistPageSize is the number of notices on a page, and so the most that one submit answers.
	WorklistPageSize = 100
	// MaxWorklistCount is where CountWorklistNotices stops, so that its cost does not grow with the institution.
	MaxWorklistCount = 1000
)

// AnswerAcknowledged is the only answer to a cancellation. It moves the cancellation to the answered notices, and
// nobody else is told.
const AnswerAcknowledged db.InstitutionResponse = "acknowledged"

// ErrAnswerConflict refuses an answer to a notice that got another one after the clerk loaded the page.
var ErrAnswerConflict = errors.New("the notice's answer is not the one that the page showed")

// GetID returns the id by which a worklist refers to the notice.
func (n Notice) GetID() uuid.UUID { return n.stored.ID }

// GetAnswer returns the kind of the notice's response, AnswerAcknowledged, or "" if it is unanswered.
func (n Notice) GetAnswer() db.InstitutionResponse {
	switch {
	case n.Response != nil:
		return n.Response.Kind
	case n.stored.Kind == db.NoticeKindCancellation && bytes.Equal(n.stored.AcknowledgedTokenHash, n.stored.TokenHash):
		return AnswerAcknowledged
	default:
		return ""
	}
}

// ListAnswerKinds returns the answers that a worklist offers for the notice.
func (n Notice) ListAnswerKinds() []db.InstitutionResponse {
	if n.stored.Kind == db.NoticeKindCancellation {
		return []db.InstitutionResponse{AnswerAcknowledged}
	}
	return ResponseKinds
}

// ListWorklistNotices returns the page after cursor: of the unanswered notices oldest first, or of the answered ones
// newest first.
func (s *Service) ListWorklistNotices(ctx context.Context, worklist Worklist, isAnswered bool, cursor string) (paging.Page[Notice], error) {
	startKey := paging.MinimumTimeKey
	if isAnswered {
		startKey = paging.MaximumTimeKey
	}
	page, err := paging.FetchPage(paging.Params{Cursor: &cursor}, paging.List[db.Notice, paging.TimeKey]{
		Limits:   paging.Limits{Default: WorklistPageSize, Maximum: WorklistPageSize},
		StartKey: startKey,
		GetKey: func(stored db.Notice) paging.TimeKey {
			return paging.TimeKey{At: *stored.TokenExpiresAt, ID: stored.ID}
		},
		FetchItems: func(key paging.TimeKey, rowLimit int32) ([]db.Notice, error) {
			now := s.Now()
			if isAnswered {
				return s.Database.ListAnsweredNotices(ctx, db.ListAnsweredNoticesParams{
					InstitutionID: worklist.institutionID, RecipientEmail: worklist.recipientEmail, Now: now,
					KeyTime: key.At, KeyID: key.ID, RowLimit: rowLimit,
				})
			}
			if !key.At.After(now) {
				key = paging.TimeKey{At: now, ID: uuid.Max}
			}
			return s.Database.ListUnansweredNotices(ctx, db.ListUnansweredNoticesParams{
				InstitutionID: worklist.institutionID, RecipientEmail: worklist.recipientEmail,
				KeyTime: key.At, KeyID: key.ID, RowLimit: rowLimit,
			})
		},
	})
	if err != nil {
		return paging.Page[Notice]{}, err
	}
	notices, err := loadWorklistNotices(ctx, s.Database.Queries, worklist, page.Items...)
	return paging.Page[Notice]{Items: notices, NextCursor: page.NextCursor}, err
}

// CountWorklistNotices returns the numbers of unanswered and answered notices, each at most MaxWorklistCount.
func (s *Service) CountWorklistNotices(ctx context.Context, worklist Worklist) (db.CountWorklistEntriesRow, error) {
	return s.Database.CountWorklistEntries(ctx, db.CountWorklistEntriesParams{
		InstitutionID: worklist.institutionID, RecipientEmail: worklist.recipientEmail, Now: s.Now(), RowLimit: MaxWorklistCount,
	})
}

// OpenWorklistNotice returns what the notice's own link would show. A notice that did not go to the worklist's
// institution and address is ErrNoticeNotFound.
func (s *Service) OpenWorklistNotice(ctx context.Context, worklist Worklist, noticeID uuid.UUID) (Notice, error) {
	return s.findWorklistNotice(ctx, s.Database.Queries, worklist, noticeID)
}

func (s *Service) findWorklistNotice(ctx context.Context, queries *db.Queries, worklist Worklist, noticeID uuid.UUID) (Notice, error) {
	stored, err := queries.FindWorklistNotice(ctx, db.FindWorklistNoticeParams{
		ID: noticeID, InstitutionID: worklist.institutionID, RecipientEmail: worklist.recipientEmail,
	})
	switch {
	case postgres.IsNotFound(err):
		return Notice{}, ErrNoticeNotFound
	case err != nil:
		return Notice{}, fmt.Errorf("find worklist notice: %w", err)
	case s.isExpired(stored):
		return Notice{}, ErrNoticeExpired
	}
	notices, err := loadWorklistNotices(ctx, queries, worklist, stored)
	return notices[0], err
}

func loadWorklistNotices(ctx context.Context, queries *db.Queries, worklist Worklist, rows ...db.Notice) ([]Notice, error) {
	notices := make([]Notice, len(rows))
	for index, stored := range rows {
		notices[index] = createNoticeView(stored, "", *stored.TokenExpiresAt)
		notices[index].Worklist = &worklist
	}
	return notices, loadRelatedRows(ctx, queries, notices)
}

// Answer is one row of a submitted worklist page.
type Answer struct {
	NoticeID uuid.UUID
	Kind     db.InstitutionResponse
	// ShownKind is the notice's GetAnswer when the page was loaded.
	ShownKind db.InstitutionResponse
}

// AnswerWorklistNotice stores answer like RecordResponse, without a note. If the notice already has answer.Kind,
// nothing changes and its note is kept. The result is the notice before the answer, or the zero Notice if the worklist
// cannot open it.
func (s *Service) AnswerWorklistNotice(ctx context.Context, worklist Worklist, answer Answer) (Notice, error) {
	// Opening first keeps a worklist from locking another institution's notice.
	opened, err := s.OpenWorklistNotice(ctx, worklist, answer.NoticeID)
	if err != nil {
		return Notice{}, err
	}
	if !slices.Contains(opened.ListAnswerKinds(), answer.Kind) {
		return opened, apperror.FieldErrors{ResponseField: apperror.FieldInvalid}.Err()
	}
	err = s.Database.Transact(ctx, func(tx *postgres.Tx) (err error) {
		var locked record
		locked, opened, err = s.lockOpenedNotice(ctx, tx, opened)
		switch {
		case err != nil:
			return err
		case answer.Kind == AnswerAcknowledged:
			return tx.AcknowledgeNotice(ctx, answer.NoticeID)
		case opened.GetWithdrawalReason() != "":
			return ErrNoticeWithdrawn
		case opened.GetAnswer() == answer.Kind:
			return nil
		case opened.GetAnswer() != answer.ShownKind:
			return ErrAnswerConflict
		}
		return s.applyResponse(ctx, tx, locked, opened, Response{Kind: answer.Kind})
	})
	return opened, err
}
