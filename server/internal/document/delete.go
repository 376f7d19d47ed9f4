package document

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
)

// Delete removes one of the caller's documents that no submitted version includes, and a draft that this leaves empty.
func (s *Service) Delete(ctx context.Context, principal auth.Principal, requestID, documentID uuid.UUID) error {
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
