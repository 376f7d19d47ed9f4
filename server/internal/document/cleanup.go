package document

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const orphanAge = 24 * time.Hour

// DeleteOrphans deletes the documents that are in no submitted version and were uploaded over 24 h ago, the drafts
// that this leaves empty, and the files of uploads that a crash interrupted. Replicas may run it concurrently.
func (s *Service) DeleteOrphans(ctx context.Context) error {
	cutoff := s.dependencies.Now().Add(-orphanAge)
	userIDs, err := s.dependencies.Database.ListOrphanOwners(ctx, cutoff)
	if err != nil {
		return fmt.Errorf("list owners of orphans: %w", err)
	}
	for _, userID := range userIDs {
		if err := s.deleteUserOrphans(ctx, userID, cutoff); err != nil {
			return err
		}
	}
	return s.sweepStagingDirectory(ctx)
}

func (s *Service) deleteUserOrphans(ctx context.Context, userID uuid.UUID, cutoff time.Time) error {
	return s.dependencies.Database.Transact(ctx, func(tx *postgres.Tx) error {
		// A concurrent submission either has marked its documents by now, or will find them missing.
		if _, err := tx.LockUser(ctx, userID); err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		storagePaths, err := tx.DeleteOrphanDocuments(ctx, db.DeleteOrphanDocumentsParams{UserID: userID, Cutoff: cutoff})
		if err != nil {
			return fmt.Errorf("delete orphan documents: %w", err)
		}
		if err := tx.DeleteEmptyDrafts(ctx, db.DeleteEmptyDraftsParams{UserID: userID, Cutoff: cutoff}); err != nil {
			return fmt.Errorf("delete empty drafts: %w", err)
		}
		return queueFileRemoval(ctx, tx, storagePaths...)
	})
}

func (s *Service) sweepStagingDirectory(ctx context.Context) error {
	directory := s.storage.resolvePath(stagingDirectoryName)
	entries, err := os.ReadDir(directory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("list staged files: %w", err)
	}
	for _, entry := range entries {
		idText, _, _ := strings.Cut(entry.Name(), ".")
		documentID, parseErr := uuid.Parse(idText)
		info, statErr := entry.Info()
		// Modification times come from the system clock, so the injected clock does not apply to them.
		if parseErr != nil || statErr != nil || time.Since(info.ModTime()) <= orphanAge {
			continue
		}
		if err := s.removeFilesIfUnrecorded(ctx, documentID); err != nil {
			return err
		}
		if err := os.RemoveAll(filepath.Join(directory, entry.Name())); err != nil {
			return fmt.Errorf("remove staged file: %w", err)
		}
	}
	return nil
}

func (s *Service) removeFilesIfUnrecorded(ctx context.Context, documentID uuid.UUID) error {
	_, err := s.dependencies.Database.GetDocument(ctx, documentID)
	if postgres.IsNotFound(err) {
		err = s.storage.removeDocumentFiles(getStoragePath(documentID))
	}
	if err != nil {
		return fmt.Errorf("remove unrecorded files: %w", err)
	}
	return nil
}
