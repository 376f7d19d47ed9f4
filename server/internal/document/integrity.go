package document

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// maxRepairCount bounds the files that one upload reads to find damage.
const maxRepairCount = 10

var errStoredFileDamaged = errors.New("the stored file is missing or damaged")

// storedFile is what a document's row records about its original or its preview.
type storedFile struct {
	document  db.Document
	isPreview bool
	key       string
	sizeBytes int64
	// sha256 is nil if only the size was recorded.
	sha256 []byte
}

func describeOriginal(document db.Document) storedFile {
	return storedFile{document: document, key: document.StoragePath, sizeBytes: int64(document.SizeBytes), sha256: document.SHA256}
}

func describePreview(document db.Document) (storedFile, error) {
	if document.PreviewStatus != db.PreviewStatusReady {
		return storedFile{}, apperror.New(apperror.NotFound, "the preview is %s, not ready", document.PreviewStatus)
	}
	return storedFile{
		document:  document,
		isPreview: true,
		key:       document.StoragePath + previewSuffix,
		sizeBytes: int64(document.PreviewSizeBytes),
		sha256:    document.PreviewSHA256,
	}, nil
}

// copyVerified copies file to output, and returns an Unavailable refusal that wraps errStoredFileDamaged if the file
// is absent or differs from its row. It logs the damage, and queues a damaged preview for rendering.
func (s *Service) copyVerified(ctx context.Context, output io.Writer, file storedFile) error {
	err := s.copyAndCompare(ctx, output, file)
	if !errors.Is(err, errStoredFileDamaged) {
		return wrapStorageError(ctx, err)
	}
	// In an unmounted directory every file is absent, and none is damaged.
	if err := s.CheckStorage(ctx); err != nil {
		return err
	}
	s.dependencies.Logger.ErrorContext(ctx, "stored file is damaged", "documentId", file.document.ID, "key", file.key, "error", err)
	if file.isPreview {
		if err := s.requeuePreview(ctx, file.document.ID); err != nil {
			return err
		}
	}
	return apperror.Wrap(err, apperror.Unavailable, fmt.Sprintf("a stored file of document %s is missing or damaged", file.document.ID))
}

func (s *Service) copyAndCompare(ctx context.Context, output io.Writer, file storedFile) error {
	content, err := s.dependencies.Blobs.Open(ctx, file.key)
	if errors.Is(err, blob.ErrNotFound) {
		return fmt.Errorf("%w: %w", errStoredFileDamaged, err)
	}
	if err != nil {
		return err
	}
	defer content.Close()

	hash := sha256.New()
	sizeBytes, err := io.Copy(io.MultiWriter(output, hash), io.LimitReader(content, file.sizeBytes+1))
	switch {
	case err != nil:
		return err
	case sizeBytes != file.sizeBytes:
		return fmt.Errorf("%w: read %d bytes, expected %d", errStoredFileDamaged, sizeBytes, file.sizeBytes)
	case file.sha256 != nil && !bytes.Equal(hash.Sum(nil), file.sha256):
		return fmt.Errorf("%w: its SHA-256 differs from the recorded one", errStoredFileDamaged)
	default:
		return nil
	}
}

// repairDocuments restores the damaged originals of userID that had the content of upload, whatever their request.
// The owner cannot upload to a submitted request, so an upload to a new draft has to repair it.
func (s *Service) repairDocuments(ctx context.Context, userID, requestID uuid.UUID, upload *blob.SpooledFile) error {
	documents, err := s.dependencies.Database.ListUserDocumentsByHash(ctx, db.ListUserDocumentsByHashParams{
		UserID: userID, SHA256: upload.SHA256, PreferredRequestID: requestID, MaxCount: maxRepairCount,
	})
	if err != nil {
		return fmt.Errorf("list documents by hash: %w", err)
	}
	for _, document := range documents {
		err := s.VerifyContent(ctx, document)
		if errors.Is(err, errStoredFileDamaged) {
			err = s.restoreOriginal(ctx, document, upload)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) restoreOriginal(ctx context.Context, document db.Document, upload *blob.SpooledFile) error {
	write, err := s.putFile(ctx, document.ID, document.StoragePath, upload.NewReader())
	if err != nil {
		return err
	}
	s.dependencies.Logger.InfoContext(ctx, "stored file is repaired", "documentId", document.ID)
	if document.PreviewStatus == db.PreviewStatusFailed {
		if err := s.requeuePreview(ctx, document.ID); err != nil {
			return err
		}
	}
	return s.finishWrite(ctx, write)
}

// requeuePreview does nothing if the preview is pending, since a job for it exists then.
func (s *Service) requeuePreview(ctx context.Context, documentID uuid.UUID) error {
	return s.dependencies.Database.Transact(ctx, func(tx *postgres.Tx) error {
		resetCount, err := tx.ResetDocumentPreview(ctx, documentID)
		if err != nil {
			return fmt.Errorf("reset preview: %w", err)
		}
		if resetCount == 0 {
			return nil
		}
		return tx.InsertJobs(ctx, previewArgs{DocumentID: documentID})
	})
}
