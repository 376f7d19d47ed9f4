package notice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// QueueNotices creates a notice and queues its first delivery for each institution of an approved request. They
// supersede the requester's earlier notices to those institutions.
func (s *Service) QueueNotices(ctx context.Context, tx *postgres.Tx, request db.SubmittedRequest, now time.Time) error {
	if err := s.supersedeNotices(ctx, tx, request, now); err != nil {
		return err
	}
	deliveries, err := tx.InsertNotices(ctx, db.InsertNoticesParams{RequestID: request.ID, AttachDocuments: request.AttachDocuments})
	if err != nil {
		return fmt.Errorf("insert notices: %w", err)
	}
	return insertDeliveryJobs(ctx, tx, deliveries)
}

// supersedeNotices stops the earlier notices' retries and takes them off the failed list, because sending one now
// would leave the institution with an outdated address.
func (s *Service) supersedeNotices(ctx context.Context, tx *postgres.Tx, request db.SubmittedRequest, now time.Time) error {
	superseded, err := tx.SupersedeNotices(ctx, db.SupersedeNoticesParams{
		UserID: request.UserID, InstitutionIDs: request.Content.InstitutionIDs, Now: now,
	})
	if err != nil {
		return fmt.Errorf("supersede notices: %w", err)
	}
	var noticeIDs []uuid.UUID
	requestIDs := map[uuid.UUID]bool{}
	for _, row := range superseded {
		noticeIDs = append(noticeIDs, row.ID)
		requestIDs[row.RequestID] = true
	}
	if err := tx.SupersedeQueuedDeliveries(ctx, db.SupersedeQueuedDeliveriesParams{NoticeIDs: noticeIDs, Now: now}); err != nil {
		return fmt.Errorf("stop superseded deliveries: %w", err)
	}
	if err := tx.ArchiveDeliveries(ctx, noticeIDs); err != nil {
		return fmt.Errorf("archive superseded deliveries: %w", err)
	}
	tx.AfterCommit(func() {
		for requestID := range requestIDs {
			s.Notifier.PublishRequestChange(ctx, requestID, request.UserID)
		}
	})
	return nil
}
