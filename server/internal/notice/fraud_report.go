package notice

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
)

// reportFraud changes nothing that the requester can read, so an earlier response stays as it is.
func (s *Service) reportFraud(ctx context.Context, tx *postgres.Tx, locked record, response Response) error {
	err := tx.UpsertFraudReport(ctx, db.UpsertFraudReportParams{
		NoticeID: locked.Notice.ID, TokenHash: locked.Notice.TokenHash, Note: optional.OmitZero(response.Note), Now: s.Now(),
	})
	if err != nil {
		return fmt.Errorf("store fraud report: %w", err)
	}
	if err := tx.AcknowledgeNotice(ctx, locked.Notice.ID); err != nil {
		return fmt.Errorf("acknowledge notice: %w", err)
	}
	push.PublishConfidentialChange(tx, locked.UserID, locked.MoveRequestIDs...)
	s.Notifier.PushToOtherAdmins(tx, locked.UserID, push.KindFraudReported, locked.Notice.RequestID)
	return nil
}

// retractFraudReport leaves the report open: only an admin closes it.
func retractFraudReport(ctx context.Context, tx *postgres.Tx, locked record) error {
	push.PublishConfidentialChange(tx, locked.UserID, locked.MoveRequestIDs...)
	return tx.RetractFraudReport(ctx, locked.Notice.TokenHash)
}

// ListFraudReports returns a page of the open reports on other people's requests, newest first.
func (s *Service) ListFraudReports(
	ctx context.Context, principal auth.Principal, params paging.Params,
) (paging.Page[db.FraudReportItem], error) {
	if err := principal.RequireAdmin(); err != nil {
		return paging.Page[db.FraudReportItem]{}, err
	}
	getKey := func(report db.FraudReportItem) paging.TimeKey {
		return paging.TimeKey{At: report.ReportedAt, ID: report.ID}
	}
	return paging.FetchNewestFirst(params, getKey, func(before paging.TimeKey, rowLimit int32) ([]db.FraudReportItem, error) {
		return s.Database.ListOpenFraudReports(ctx, db.ListOpenFraudReportsParams{
			AdminID: principal.UserID, BeforeTime: before.At, BeforeID: before.ID, RowLimit: rowLimit,
		})
	})
}

// DismissFraudReport takes an open report off the list, and returns any other unchanged. A report on the caller's own
// request is not found.
func (s *Service) DismissFraudReport(ctx context.Context, principal auth.Principal, reportID uuid.UUID) (db.FraudReportItem, error) {
	if err := principal.RequireAdmin(); err != nil {
		return db.FraudReportItem{}, err
	}
	lookup := db.GetFraudReportParams{ID: reportID, AdminID: principal.UserID}
	report, err := s.Database.GetFraudReport(ctx, lookup)
	if err != nil {
		return report, postgres.WrapLookupError(err, "fraud report", reportID)
	}
	err = s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := lockNotice(ctx, tx, report.NoticeID)
		if err != nil {
			return err
		}
		// The status is read again under the lock, so that concurrent calls record one dismissal.
		if report, err = tx.GetFraudReport(ctx, lookup); err != nil || report.Status != db.FraudReportStatusOpen {
			return err
		}
		err = audit.RecordChange(ctx, tx, audit.Change{
			At: s.Now(), Action: db.AccessActionFraudReportDismissed, ActorID: &principal.UserID, UserID: &locked.UserID,
			RequestID: &locked.Notice.RequestID, InstitutionID: &locked.Notice.InstitutionID, FraudReportID: &reportID,
		})
		if err != nil {
			return err
		}
		if err := tx.DismissFraudReport(ctx, db.DismissFraudReportParams{ID: reportID, AdminID: principal.UserID}); err != nil {
			return fmt.Errorf("dismiss fraud report: %w", err)
		}
		push.PublishConfidentialChange(tx, locked.UserID, locked.MoveRequestIDs...)
		report, err = tx.GetFraudReport(ctx, lookup)
		return err
	})
	return report, err
}
