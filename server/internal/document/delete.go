package document

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
)

// DeleteDocument removes one of the caller's documents that no submitted version includes, and a draft that this leaves
// empty.
func (s *Service) DeleteDocument(ctx context.Context, principal auth.Principal, requestID, documentID uuid.UUID) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockActiveUser(ctx, principal.UserID); err != nil {
			return err
		}
		document, err := getDocument(ctx, tx.Queries, documentID)
		if err != nil {
			return err
		}
		if err := principal.RequireOwner(document.UserID); err != nil {
			return err
		}
		if document.RequestID != requestID {
			return apperror.New(apperror.NotFound, "request %s has no document %s", requestID, documentID)
		}
		if document.Submitted {
			return apperror.New(apperror.DocumentSubmitted, "document %s is part of a submitted version", documentID)
		}
		if err := tx.DeleteDocument(ctx, documentID); err != nil {
			return fmt.Errorf("delete document: %w", err)
		}
		if err := tx.DeleteEmptyDrafts(ctx, principal.UserID); err != nil {
			return fmt.Errorf("delete empty drafts: %w", err)
		}
		return queueFileRemoval(ctx, tx, document.StoragePath)
	})
}

// EraseUserDocuments deletes all documents and drafts of userID, whose row tx must have locked. The removal job
// is inserted in tx, so the files are removed only if tx commits.
func (s *Service) EraseUserDocuments(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	storagePaths, err := tx.DeleteDocumentsOfUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("delete documents: %w", err)
	}
	if err := tx.DeleteDraftsOfUser(ctx, userID); err != nil {
		return fmt.Errorf("delete drafts: %w", err)
	}
	if err := tx.DeleteUploadUsageOfUser(ctx, userID); err != nil {
		return fmt.Errorf("delete upload usage: %w", err)
	}
	return queueFileRemoval(ctx, tx, storagePaths...)
}

// RemovalQueue is the River queue of the jobs that erase files, so that they never wait for rendering.
const RemovalQueue = "document_removal"

// removalBatchSize lets a job finish within its timeout on a remote store, which takes three calls per document.
const removalBatchSize = 20

type removeFilesArgs struct {
	StoragePaths []string `json:"storagePaths"`
}

func (removeFilesArgs) Kind() string { return "remove_document_files" }

func (removeFilesArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: RemovalQueue} }

func queueFileRemoval(ctx context.Context, tx *postgres.Tx, storagePaths ...string) error {
	var jobs []river.JobArgs
	for batch := range slices.Chunk(storagePaths, removalBatchSize) {
		jobs = append(jobs, removeFilesArgs{StoragePaths: batch})
	}
	return tx.InsertJobs(ctx, jobs...)
}

func (s *Service) removeFiles(ctx context.Context, job *river.Job[removeFilesArgs]) error {
	return s.snoozeOnStoreFailure(ctx, s.deleteFiles(ctx, job.Args.StoragePaths...))
}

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

const (
	// retentionBatchSize bounds the moves of one transaction, and so the time for which their requesters are locked.
	retentionBatchSize = 50
	// maxRetentionBatchCount bounds the removal jobs of one call, since those of an account deletion share their queue.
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
