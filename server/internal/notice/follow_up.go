package notice

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

// MaxCustomerReferenceLength is in code points.
const MaxCustomerReferenceLength = 64

// ReissueNotice replaces the caller's notice with one that has customerReference, and returns the new one. Repeating
// the call returns that notice again, and sends nothing.
func (s *Service) ReissueNotice(
	ctx context.Context, principal auth.Principal, noticeID uuid.UUID, customerReference string,
) (db.NoticeState, error) {
	fieldErrors := apperror.FieldErrors{}
	customerReference = text.ValidateLine(fieldErrors, "customerReference", customerReference, 1, MaxCustomerReferenceLength)
	if err := fieldErrors.Err(); err != nil {
		return db.NoticeState{}, err
	}
	return s.changeOwnNotice(ctx, principal, noticeID, func(tx *postgres.Tx, locked record, state db.NoticeState) (uuid.UUID, error) {
		histories, err := loadHistories(ctx, tx, locked.UserID, []uuid.UUID{state.InstitutionID})
		if err != nil {
			return uuid.Nil, err
		}
		notices := histories[state.InstitutionID]
		if reissueID, isRepeat := notices.findReissue(noticeID, customerReference); isRepeat {
			return reissueID, nil
		}
		if err := checkReissuable(state); err != nil {
			return uuid.Nil, err
		}

		now := s.Now()
		reissue := copyNotice(locked.Notice, db.NoticeKindReissue, notices.selectMove(locked.MoveID).listLastToldID())
		reissue.CustomerReference = &customerReference
		reissue.ReissueCount++
		if err := s.supersedeHistories(ctx, tx, []history{notices}, now); err != nil {
			return uuid.Nil, err
		}
		if err := insertNotices(ctx, tx, []db.InsertNoticesParams{reissue}, state.AttachDocuments, now); err != nil {
			return uuid.Nil, err
		}
		err = tx.InsertReferenceMatchKey(ctx, db.InsertReferenceMatchKeyParams{
			RequestID: state.RequestID, InstitutionID: state.InstitutionID, Reference: customerReference, Now: now,
		})
		if err != nil {
			return uuid.Nil, fmt.Errorf("insert match key: %w", err)
		}
		event := audit.Event{Action: db.AuditActionNoticeReissued, ActorID: &principal.UserID, At: now}
		return reissue.ID, recordEvents(ctx, tx, event, locked)
	})
}

// findReissue returns the id of the reissue with customerReference that replaced noticeID, if there is one.
func (h history) findReissue(noticeID uuid.UUID, customerReference string) (uuid.UUID, bool) {
	nextIndex := slices.IndexFunc(h, func(entry historyEntry) bool { return entry.Notice.ID == noticeID }) + 1
	if nextIndex == len(h) {
		return uuid.Nil, false
	}
	next := h[nextIndex].Notice
	return next.ID, next.Kind == db.NoticeKindReissue && *next.CustomerReference == customerReference
}

// SetSorted marks the caller's notice as dealt with by other means, or undoes that. The institution is not told.
func (s *Service) SetSorted(ctx context.Context, principal auth.Principal, noticeID uuid.UUID, isSorted bool) (db.NoticeState, error) {
	return s.changeOwnNotice(ctx, principal, noticeID, func(tx *postgres.Tx, locked record, state db.NoticeState) (uuid.UUID, error) {
		if isSorted == (state.SortedAt != nil) {
			return noticeID, nil
		}
		if err := checkUnresolved(state); err != nil {
			return uuid.Nil, err
		}
		params := db.SetNoticeSortedAtParams{ID: noticeID}
		if isSorted {
			params.SortedAt = new(s.Now())
		}
		s.publishDetailAfterCommit(ctx, tx, locked)
		return noticeID, tx.SetNoticeSortedAt(ctx, params)
	})
}

// changeOwnNotice runs a requester's change on the locked notice, and returns the state of the notice whose id
// change returns.
func (s *Service) changeOwnNotice(
	ctx context.Context, principal auth.Principal, noticeID uuid.UUID,
	change func(*postgres.Tx, record, db.NoticeState) (uuid.UUID, error),
) (db.NoticeState, error) {
	var state db.NoticeState
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := lockNotice(ctx, tx, noticeID)
		if err != nil {
			return err
		}
		if err := principal.RequireOwner(locked.UserID); err != nil {
			return err
		}
		if locked.Notice.RequesterDeleted {
			return apperror.New(apperror.Unauthenticated, "the account is deleted")
		}
		if state, err = tx.GetNoticeState(ctx, noticeID); err != nil {
			return fmt.Errorf("read notice state: %w", err)
		}
		resultID, err := change(tx, locked, state)
		if err != nil {
			return err
		}
		state, err = tx.GetNoticeState(ctx, resultID)
		return err
	})
	return state, err
}

// checkUnresolved refuses a notice that leaves the requester nothing to follow up.
func checkUnresolved(state db.NoticeState) error {
	switch {
	case state.CancelledAt != nil || state.SupersededAt != nil:
		return apperror.New(apperror.NoticeSuperseded, "the notice was replaced or cancelled")
	case isConfirmed(state):
		return apperror.New(apperror.NoticeConfirmed, "the institution has confirmed the notice")
	default:
		return nil
	}
}

func checkReissuable(state db.NoticeState) error {
	switch err := checkUnresolved(state); {
	case err != nil:
		return err
	case state.ReissueCount >= maxReissueCount:
		return apperror.New(apperror.ReissueLimitReached, "the limit is %d reissues per institution and move", maxReissueCount)
	case state.FailureCause != nil && *state.FailureCause == causeLinkRevoked:
		// A reissue would return a link to the mailbox that the admin took it from.
		return apperror.New(apperror.InvalidStatus, "only an admin can send this notice again")
	default:
		return nil
	}
}
