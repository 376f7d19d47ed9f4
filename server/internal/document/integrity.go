package document

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// maxRepairCount bounds the files that one upload reads to find damage.
const maxRepairCount = 10

var errStoredFileDamaged = errors.New("the stored file is missing or damaged")

// storedFile is what a document's row records about its original or a file rendered from it.
type storedFile struct {
	document  db.Document
	key       string
	sizeBytes int64
	// sha256 is nil if only the size was recorded.
	sha256 []byte
	// rendering is nil for the original.
	rendering *rendering
}

// rendering says how to render a file again.
type rendering struct {
	// reset makes the file pending, and returns 0 if it was pending already.
	reset func(*db.Queries, context.Context, uuid.UUID) (int64, error)
	job   river.JobArgs
}

func newPreviewRendering(documentID uuid.UUID) *rendering {
	return &rendering{reset: (*db.Queries).ResetDocumentPreview, job: previewArgs{DocumentID: documentID}}
}

func newPagesRendering(documentID uuid.UUID) *rendering {
	return &rendering{reset: (*db.Queries).ResetPDFAttachment, job: attachmentArgs{DocumentID: documentID}}
}

func getOriginalFile(document db.Document) storedFile {
	return storedFile{document: document, key: document.StoragePath, sizeBytes: int64(document.SizeBytes), sha256: document.SHA256}
}

func getPreviewFile(document db.Document) (storedFile, error) {
	if document.PreviewStatus != db.PreviewStatusReady {
		return storedFile{}, apperror.New(apperror.NotFound, "the preview is %s, not ready", document.PreviewStatus)
	}
	return storedFile{
		document:  document,
		rendering: newPreviewRendering(document.ID),
		key:       document.StoragePath + previewSuffix,
		sizeBytes: int64(document.PreviewSizeBytes),
		sha256:    document.PreviewSHA256,
	}, nil
}

func getRenderedPagesFile(document db.Document) storedFile {
	return storedFile{
		document:  document,
		rendering: newPagesRendering(document.ID),
		key:       document.StoragePath + renderedPagesSuffix,
		sizeBytes: int64(document.RenderedSizeBytes),
		sha256:    document.RenderedSHA256,
	}
}

// copyVerified copies file to output, and returns an Unavailable error that wraps errStoredFileDamaged if the file
// is absent or differs from its row. It logs the damage, and queues a rendered file to be rendered again.
func (s *Service) copyVerified(ctx context.Context, output io.Writer, file storedFile) error {
	err := s.copyAndCompare(ctx, output, file)
	if !errors.Is(err, errStoredFileDamaged) {
		return wrapStorageError(ctx, err)
	}
	// If the store is unmounted, every file is absent, so the error is reported as a store failure and not as damage.
	if err := s.CheckStorage(ctx); err != nil {
		return err
	}
	// A document that was deleted after its row was read is not damaged either.
	if _, err := getDocument(ctx, s.Database.Queries, file.document.ID); err != nil {
		return err
	}
	s.Logger.ErrorContext(ctx, "stored file is damaged", "documentId", file.document.ID, "key", file.key, "error", err)
	if file.rendering != nil {
		if err := s.requeueRendering(ctx, file.document.ID, file.rendering); err != nil {
			return err
		}
	}
	return apperror.Wrap(err, apperror.Unavailable, fmt.Sprintf("a stored file of document %s is missing or damaged", file.document.ID))
}

func (s *Service) copyAndCompare(ctx context.Context, output io.Writer, file storedFile) error {
	content, err := s.Blobs.Open(ctx, file.key)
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
	documents, err := s.Database.ListUserDocumentsByHash(ctx, db.ListUserDocumentsByHashParams{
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
	s.Logger.InfoContext(ctx, "stored file is repaired", "documentId", document.ID)
	if document.PreviewStatus == db.PreviewStatusFailed {
		if err := s.requeueRendering(ctx, document.ID, newPreviewRendering(document.ID)); err != nil {
			return err
		}
	}
	if document.PDFAttachment == db.PDFAttachmentFailed {
		if err := s.requeueRendering(ctx, document.ID, newPagesRendering(document.ID)); err != nil {
			return err
		}
	}
	return s.finishWrite(ctx, write)
}

// requeueRendering does nothing if the file is pending, since a job for it exists then.
func (s *Service) requeueRendering(ctx context.Context, documentID uuid.UUID, rendering *rendering) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		resetCount, err := rendering.reset(tx.Queries, ctx, documentID)
		if err != nil {
			return fmt.Errorf("reset for %s: %w", rendering.job.Kind(), err)
		}
		if resetCount == 0 {
			return nil
		}
		return tx.InsertJobs(ctx, rendering.job)
	})
}
