package document

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const orphanAge = 24 * time.Hour

// DeleteOrphans deletes the documents that are in no submitted version and were uploaded over 24 h ago, the drafts
// that this leaves empty, the files of interrupted uploads, and expired upload usage. Replicas may run it concurrently.
func (s *Service) DeleteOrphans(ctx context.Context) error {
	now := s.Now()
	if err := s.Database.DeleteExpiredUploadUsage(ctx, now.Add(-uploadQuotaPeriod)); err != nil {
		return fmt.Errorf("delete expired upload usage: %w", err)
	}
	cutoff := now.Add(-orphanAge)
	userIDs, err := s.Database.ListOrphanOwners(ctx, cutoff)
	if err != nil {
		return fmt.Errorf("list owners of orphans: %w", err)
	}
	for _, userID := range userIDs {
		if err := s.deleteUserOrphans(ctx, userID, cutoff); err != nil {
			return err
		}
	}
	return s.finishInterruptedWrites(ctx, cutoff)
}

func (s *Service) deleteUserOrphans(ctx context.Context, userID uuid.UUID, cutoff time.Time) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		// A concurrent submission either has marked its documents by now, or will find them missing.
		if _, err := tx.LockUser(ctx, userID); err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		storagePaths, err := tx.DeleteOrphanDocuments(ctx, db.DeleteOrphanDocumentsParams{UserID: userID, Cutoff: cutoff})
		if err != nil {
			return fmt.Errorf("delete orphan documents: %w", err)
		}
		if err := tx.DeleteEmptyDrafts(ctx, userID); err != nil {
			return fmt.Errorf("delete empty drafts: %w", err)
		}
		return queueFileRemoval(ctx, tx, storagePaths...)
	})
}

func (s *Service) finishInterruptedWrites(ctx context.Context, cutoff time.Time) error {
	writes, err := s.Database.ListDocumentWritesBefore(ctx, cutoff)
	if err != nil {
		return fmt.Errorf("list interrupted writes: %w", err)
	}
	for _, write := range writes {
		if err := s.finishWrite(ctx, write); err != nil {
			return err
		}
	}
	return nil
}
