package document

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
)

const (
	// retentionBatchSize bounds the moves of one transaction, and so the time for which their requesters are locked.
	retentionBatchSize = 50
	// maxRetentionBatchCount bounds the removal jobs of one call, behind which those of an account deletion wait.
	maxRetentionBatchCount = 20
)

// EraseExpiredDocuments erases the submitted documents of up to 1,000 moves whose last decision or withdrawal is at
// least retentionDays old, oldest first. Replicas may run it concurrently.
func (s *Service) EraseExpiredDocuments(ctx context.Context, retentionDays int) error {
	for range maxRetentionBatchCount {
		moveCount, err := s.eraseExpiredBatch(ctx, time.Duration(retentionDays)*24*time.Hour)
		if err != nil || moveCount < retentionBatchSize {
			return err
		}
	}
	return nil
}

// eraseExpiredBatch deletes the rows, with their names, hashes and text, and queues the removal of the files. Each
// version keeps its documentIds, so a replayed submission still matches it.
func (s *Service) eraseExpiredBatch(ctx context.Context, retention time.Duration) (moveCount int, err error) {
	err = s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		now := s.Now()
		cutoff := now.Add(-retention)
		lockedIDs, err := tx.LockExpiredMoves(ctx, db.LockExpiredMovesParams{Cutoff: cutoff, RowLimit: retentionBatchSize})
		if err != nil {
			return fmt.Errorf("lock expired moves: %w", err)
		}
		if moveCount = len(lockedIDs); moveCount == 0 {
			return nil
		}
		moveIDs, err := tx.DeleteExpiredMoves(ctx, db.DeleteExpiredMovesParams{IDs: lockedIDs, Cutoff: cutoff})
		if err != nil {
			return fmt.Errorf("delete expired moves: %w", err)
		}
		documents, err := tx.DeleteSubmittedDocumentsOfMoves(ctx, moveIDs)
		if err != nil {
			return fmt.Errorf("delete expired documents: %w", err)
		}

		ownerByRequest := map[uuid.UUID]uuid.UUID{}
		storagePaths := make([]string, len(documents))
		for index, document := range documents {
			ownerByRequest[document.RequestID], storagePaths[index] = document.UserID, document.StoragePath
		}
		for requestID, ownerID := range ownerByRequest {
			if err := audit.RecordEvent(ctx, tx, audit.Event{RequestID: requestID, Action: db.AuditActionDocumentsErased, At: now}); err != nil {
				return err
			}
			push.PublishDetailChange(tx, ownerID, requestID)
		}
		return queueFileRemoval(ctx, tx, storagePaths...)
	})
	return moveCount, err
}
