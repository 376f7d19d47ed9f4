package document

import (
	"bytes"
	"context"
	"io"

	"github.com/google/uuid"

	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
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

// ReadContent returns the file as it was uploaded, metadata included.
func (s *Service) ReadContent(ctx context.Context, document db.Document) ([]byte, error) {
	return s.readFile(ctx, getOriginalFile(document))
}

// OpenContent is ReadContent as a stream, for callers whose number is not bounded. The caller closes it.
func (s *Service) OpenContent(ctx context.Context, document db.Document) (io.ReadCloser, error) {
	return s.openFile(ctx, getOriginalFile(document))
}

// ReadPreview returns the upright JPEG without metadata, and refuses with NotFound unless it is ready.
func (s *Service) ReadPreview(ctx context.Context, document db.Document) ([]byte, error) {
	preview, err := getPreviewFile(document)
	if err != nil {
		return nil, err
	}
	return s.readFile(ctx, preview)
}

// OpenPreview is ReadPreview as a stream. The caller closes it.
func (s *Service) OpenPreview(ctx context.Context, document db.Document) (io.ReadCloser, error) {
	preview, err := getPreviewFile(document)
	if err != nil {
		return nil, err
	}
	return s.openFile(ctx, preview)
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
	if err != nil {
		return db.Document{}, postgres.WrapLookupError(err, "document", documentID)
	}
	return document, nil
}
