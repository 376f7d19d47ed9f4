package notice

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/institution"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

// MisdirectedRecipient is an earlier address of an institution that still holds live links. Only an admin knows
// whether it was wrong or merely replaced.
type MisdirectedRecipient struct {
	Email         string
	NoticeIDs     []uuid.UUID
	ResponseCount int
}

// ListMisdirectedRecipients returns the institution's earlier addresses that hold live links, by address.
func (s *Service) ListMisdirectedRecipients(
	ctx context.Context, principal auth.Principal, institutionID uuid.UUID,
) ([]MisdirectedRecipient, error) {
	if err := principal.RequireAdmin(); err != nil {
		return nil, err
	}
	if _, err := institution.ReadInstitution(ctx, s.Database.Queries, institutionID); err != nil {
		return nil, err
	}
	rows, err := s.Database.ListMisdirectedNotices(ctx, db.ListMisdirectedNoticesParams{InstitutionID: institutionID, Now: s.Now()})
	if err != nil {
		return nil, fmt.Errorf("list misdirected notices: %w", err)
	}
	var recipients []MisdirectedRecipient
	for index, row := range rows {
		if index == 0 || row.RecipientEmail != rows[index-1].RecipientEmail {
			recipients = append(recipients, MisdirectedRecipient{Email: row.RecipientEmail})
		}
		recipient := &recipients[len(recipients)-1]
		recipient.NoticeIDs = append(recipient.NoticeIDs, row.ID)
		if row.HasResponse {
			recipient.ResponseCount++
		}
	}
	return recipients, nil
}

// CountMisdirectedNotices maps each of institutionIDs to the number of its live links at an earlier address.
func (s *Service) CountMisdirectedNotices(
	ctx context.Context, principal auth.Principal, institutionIDs []uuid.UUID,
) (map[uuid.UUID]int, error) {
	if err := principal.RequireAdmin(); err != nil {
		return nil, err
	}
	rows, err := s.Database.CountMisdirectedNotices(ctx, db.CountMisdirectedNoticesParams{InstitutionIDs: institutionIDs, Now: s.Now()})
	if err != nil {
		return nil, fmt.Errorf("count misdirected notices: %w", err)
	}
	countByInstitution := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		countByInstitution[row.InstitutionID] = int(row.NoticeCount)
	}
	return countByInstitution, nil
}

// RevokeMisdirectedNotices is RevokeNotice for the institution's live links at the earlier address recipientEmail, and
// returns their count. recipientEmail may be nil only if there is at most one such address.
func (s *Service) RevokeMisdirectedNotices(
	ctx context.Context, principal auth.Principal, institutionID uuid.UUID, recipientEmail *string, resend bool,
) (int, error) {
	recipients, err := s.ListMisdirectedRecipients(ctx, principal, institutionID)
	if err != nil {
		return 0, err
	}
	if recipientEmail != nil {
		recipients = sliceutil.Filter(recipients, func(recipient MisdirectedRecipient) bool {
			return strings.EqualFold(recipient.Email, strings.TrimSpace(*recipientEmail))
		})
	}
	if len(recipients) == 0 {
		return 0, nil
	}
	if len(recipients) > 1 {
		return 0, apperror.FieldErrors{"recipientEmail": apperror.FieldRequired}.Err()
	}

	chosen, now := recipients[0], s.Now()
	isStillMisdirected := func(row record) bool {
		stored := row.Notice
		return stored.TokenHash != nil && *stored.RecipientEmail == chosen.Email && !stored.RequesterDeleted
	}
	return s.changeNoticesInBatches(ctx, chosen.NoticeIDs, isStillMisdirected, func(tx *postgres.Tx, locked []record) error {
		return revokeNotices(ctx, tx, principal, locked, resend, now)
	})
}
