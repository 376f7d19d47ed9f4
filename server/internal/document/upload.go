package document

import (
	"context"
	"fmt"
	"io"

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
	if err := s.CheckStorage(ctx); err != nil {
		return db.Document{}, err
	}
	file, err := s.spoolFile(ctx, io.LimitReader(content, MaxSizeBytes+1))
	if err != nil {
		return db.Document{}, err
	}
	defer file.Close()
	if err := s.repairDocuments(ctx, principal.UserID, requestID, file); err != nil {
		return db.Document{}, err
	}

	// These checks spare the decoder a file that would be refused. addDocuments repeats them under the locks.
	if err := s.checkRequestIsEditable(ctx, principal, requestID); err != nil {
		return db.Document{}, err
	}
	if file.SizeBytes > MaxSizeBytes {
		return db.Document{}, apperror.New(apperror.FileTooLarge, "the file is over %d bytes", MaxSizeBytes)
	}
	existing, err := s.findDuplicateOrCheckQuotas(ctx, s.Database.Queries, principal.UserID, requestID, file)
	if err != nil {
		return db.Document{}, err
	}
	if existing != nil {
		return *existing, nil
	}

	properties, err := s.Decoder.Inspect(ctx, decode.File{
		OwnerID: principal.UserID, SizeBytes: file.SizeBytes,
		Read: func(ctx context.Context) ([]byte, error) {
			content := make([]byte, file.SizeBytes)
			_, err := io.ReadFull(file.NewReader(), content)
			return content, wrapStorageError(ctx, err)
		},
	})
	if err != nil {
		return db.Document{}, err
	}
	documents, err := s.addDocuments(ctx, principal, requestID, []candidate{
		{id: uuid.New(), file: file, fileName: cleanFileName(fileName, properties.MimeType), properties: properties},
	})
	if err != nil {
		return db.Document{}, err
	}
	return documents[0], nil
}

// checkRequestIsEditable accepts a requestID that does not exist, since the upload creates it.
func (s *Service) checkRequestIsEditable(ctx context.Context, principal auth.Principal, requestID uuid.UUID) error {
	request, err := s.Database.GetRequest(ctx, requestID)
	if postgres.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get request: %w", err)
	}
	return requireEditableRequest(principal, request)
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
