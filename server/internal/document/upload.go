package document

import (
	"context"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// MaxSizeBytes is the inclusive size limit of a document.
const MaxSizeBytes = 10 << 20

// Upload streams content into the request requestID, and creates that request as a draft if it does not exist.
// Bytes that the request already has return the existing document. The type comes from the bytes alone.
func (s *Service) Upload(
	ctx context.Context, principal auth.Principal, requestID uuid.UUID, fileName string, content io.Reader,
) (db.Document, error) {
	staged, err := s.storage.stage(uuid.New(), io.LimitReader(content, MaxSizeBytes+1))
	if err != nil {
		return db.Document{}, err
	}
	properties, err := s.inspectUpload(ctx, principal, requestID, staged)
	if err != nil {
		staged.removeDirectory()
		return db.Document{}, err
	}
	documents, err := s.addDocuments(ctx, principal, requestID, []candidate{
		{staged: staged, fileName: cleanFileName(fileName, properties.MimeType), properties: properties},
	})
	if err != nil {
		return db.Document{}, err
	}
	return documents[0], nil
}

func (s *Service) inspectUpload(
	ctx context.Context, principal auth.Principal, requestID uuid.UUID, staged *stagedFile,
) (decode.Properties, error) {
	// This check spares the decoder a file that would be refused anyway. addDocuments repeats it under the locks.
	request, err := s.dependencies.Database.GetRequest(ctx, requestID)
	if err == nil {
		err = requireEditableRequest(principal, request)
	}
	if err != nil && !postgres.IsNotFound(err) {
		return decode.Properties{}, fmt.Errorf("check request: %w", err)
	}
	if staged.sizeBytes > MaxSizeBytes {
		return decode.Properties{}, apperror.New(apperror.FileTooLarge, "the file is over %d bytes", MaxSizeBytes)
	}

	file, err := os.Open(staged.getPath())
	if err != nil {
		return decode.Properties{}, wrapStorageError(err)
	}
	defer file.Close()
	return s.dependencies.Decoder.Inspect(ctx, io.NewSectionReader(file, 0, staged.sizeBytes))
}

func requireEditableRequest(principal auth.Principal, request db.Request) error {
	if err := principal.RequireOwner(request.UserID); err != nil {
		return err
	}
	if request.Status != db.RequestStatusDraft && request.Status != db.RequestStatusRejected {
		return apperror.New(apperror.InvalidStatus, "the request is %s, not draft or rejected", request.Status)
	}
	return nil
}
