package notice

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
)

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
		push.PublishDetailChange(tx, locked.UserID, locked.MoveRequestIDs...)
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
