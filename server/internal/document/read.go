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
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// GetReadableDocument returns a document to its owner, or to an admin once it is submitted. action is what the caller
// will show of it, and enters the access log for an admin.
func (s *Service) GetReadableDocument(ctx context.Context, principal auth.Principal, documentID uuid.UUID, action db.AccessAction) (db.Document, error) {
	document, err := getDocument(ctx, s.Database.Queries, documentID)
	if err != nil {
		return db.Document{}, err
	}
	if !principal.IsAdmin || !document.Submitted {
		if err := principal.RequireOwner(document.UserID); err != nil {
			return db.Document{}, err
		}
	}
	read := audit.Read{
		Action: action, ReaderID: principal.UserID, OwnerID: document.UserID, RequestID: document.RequestID, At: s.Now(),
	}
	if action != db.AccessActionRequestViewed {
		read.DocumentID = &document.ID
	}
	if err := audit.RecordRead(ctx, s.Database, read); err != nil {
		return db.Document{}, err
	}
	return document, nil
}

// CopyContent writes the file as it was uploaded to output, and verifies it in the same pass. After an error, output
// may have part of the file or damaged bytes. It leaves access checks to the caller.
func (s *Service) CopyContent(ctx context.Context, output io.Writer, document db.Document) error {
	return s.copyVerified(ctx, output, getOriginalFile(document))
}

// The methods below leave access checks to the caller. Each returns an Unavailable error, and no content, if the
// stored file is absent or differs from its recorded size or SHA-256.

// VerifyContent checks the file as it was uploaded.
func (s *Service) VerifyContent(ctx context.Context, document db.Document) error {
	return s.CopyContent(ctx, io.Discard, document)
}

// OpenContent returns the file as it was uploaded, metadata included. The caller closes it.
func (s *Service) OpenContent(ctx context.Context, document db.Document) (io.ReadCloser, error) {
	return s.openFile(ctx, getOriginalFile(document))
}

// OpenPreview returns the upright JPEG without metadata, or NotFound unless it is ready. The caller closes it.
func (s *Service) OpenPreview(ctx context.Context, document db.Document) (io.ReadCloser, error) {
	return s.openFile(ctx, getPreviewFile(document))
}

func (s *Service) readFile(ctx context.Context, file storedFile) ([]byte, error) {
	content := bytes.NewBuffer(make([]byte, 0, file.sizeBytes))
	if err := s.copyVerified(ctx, content, file); err != nil {
		return nil, err
	}
	return content.Bytes(), nil
}

// openFile reads file twice, so that it is verified before its first byte is returned, without a copy in memory or
// on a disk that may be full.
func (s *Service) openFile(ctx context.Context, file storedFile) (io.ReadCloser, error) {
	if err := s.copyVerified(ctx, io.Discard, file); err != nil {
		return nil, err
	}
	content, err := s.Blobs.Open(ctx, file.key)
	return content, wrapStorageError(ctx, err)
}

func getDocument(ctx context.Context, queries *db.Queries, documentID uuid.UUID) (db.Document, error) {
	document, err := queries.GetDocument(ctx, documentID)
	return document, postgres.WrapLookupError(err, "document", documentID)
}

func (s *Service) getOwnRequest(ctx context.Context, principal auth.Principal, requestID uuid.UUID) (db.Request, error) {
	request, err := s.Database.GetRequest(ctx, requestID)
	if err != nil {
		return db.Request{}, postgres.WrapLookupError(err, "request", requestID)
	}
	return request, principal.RequireOwner(request.UserID)
}

// maxRepairCount bounds the files that one upload reads to find damage.
const maxRepairCount = 10

var errStoredFileDamaged = errors.New("the stored file is missing or damaged")

// storedFile is what a document's row records about its original or a file rendered from it.
type storedFile struct {
	document  db.Document
	key       string
	mimeType  string
	sizeBytes int64
	// sha256 is nil if only the size was recorded.
	sha256 []byte
	// renderJob renders the file again. It is nil for the original.
	renderJob river.JobArgs
	// status is pending or failed if renderJob has not stored the file.
	status db.PreviewStatus
}

func getOriginalFile(document db.Document) storedFile {
	return storedFile{
		document:  document,
		key:       document.StoragePath,
		mimeType:  document.MimeType,
		sizeBytes: int64(document.SizeBytes),
		sha256:    document.SHA256,
		status:    db.PreviewStatusReady,
	}
}

func getPreviewFile(document db.Document) storedFile {
	return storedFile{
		document:  document,
		key:       document.StoragePath + previewSuffix,
		mimeType:  decode.MimeTypeJPEG,
		sizeBytes: int64(document.PreviewSizeBytes),
		sha256:    document.PreviewSHA256,
		renderJob: previewArgs{DocumentID: document.ID},
		status:    document.PreviewStatus,
	}
}

var renderedPagesStatuses = map[db.PDFAttachment]db.PreviewStatus{
	db.PDFAttachmentPending:  db.PreviewStatusPending,
	db.PDFAttachmentRendered: db.PreviewStatusReady,
	db.PDFAttachmentFailed:   db.PreviewStatusFailed,
}

// getRenderedPagesFile is for a PDF that is not attached as it was uploaded.
func getRenderedPagesFile(document db.Document) storedFile {
	return storedFile{
		document:  document,
		key:       document.StoragePath + renderedPagesSuffix,
		mimeType:  decode.MimeTypePDF,
		sizeBytes: int64(document.RenderedSizeBytes),
		sha256:    document.RenderedSHA256,
		renderJob: attachmentArgs{DocumentID: document.ID},
		status:    renderedPagesStatuses[document.PDFAttachment],
	}
}

// copyVerified copies file to output, and returns an Unavailable error that wraps errStoredFileDamaged if the file
// is absent or differs from its row. It logs the damage, and queues a rendered file to be rendered again.
func (s *Service) copyVerified(ctx context.Context, output io.Writer, file storedFile) error {
	if file.status != db.PreviewStatusReady {
		return apperror.New(apperror.NotFound, "the rendered file of document %s is %s, not ready", file.document.ID, file.status)
	}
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
	if file.renderJob != nil {
		if err := s.requeueRendering(ctx, file); err != nil {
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
		// A document that was deleted after the list was read needs no repair.
		if err != nil && !apperror.HasCode(err, apperror.NotFound) {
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
		if err := s.requeueRendering(ctx, getPreviewFile(document)); err != nil {
			return err
		}
	}
	if document.PDFAttachment == db.PDFAttachmentFailed {
		if err := s.requeueRendering(ctx, getRenderedPagesFile(document)); err != nil {
			return err
		}
	}
	return s.finishWrite(ctx, write)
}

// requeueRendering marks file as pending and queues its renderJob. A file that is already pending has such a job.
func (s *Service) requeueRendering(ctx context.Context, file storedFile) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		markPending := tx.ResetPDFAttachment
		if _, isPreview := file.renderJob.(previewArgs); isPreview {
			markPending = tx.ResetDocumentPreview
		}
		if changedCount, err := markPending(ctx, file.document.ID); err != nil || changedCount == 0 {
			return err
		}
		return tx.InsertJobs(ctx, file.renderJob)
	})
}
