package document

import (
	"context"
	"fmt"
	"os"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// GetReadable returns a document to its owner, or to an admin once it is submitted.
func (s *Service) GetReadable(ctx context.Context, principal auth.Principal, documentID uuid.UUID) (db.Document, error) {
	document, err := getDocument(ctx, s.dependencies.Database.Queries, documentID)
	if err != nil {
		return db.Document{}, err
	}
	if principal.IsAdmin && document.Submitted {
		return document, nil
	}
	if err := principal.RequireOwner(document.UserID); err != nil {
		return db.Document{}, err
	}
	return document, nil
}

// OpenContent opens the file as it was uploaded, metadata included. The caller checks access and closes the file.
func (s *Service) OpenContent(document db.Document) (*os.File, error) {
	file, err := os.Open(s.storage.resolvePath(document.StoragePath))
	return file, wrapStorageError(err)
}

// OpenPreview opens the upright JPEG without metadata, and refuses with NotFound unless it is ready. The caller
// checks access and closes the file.
func (s *Service) OpenPreview(document db.Document) (*os.File, error) {
	if document.PreviewStatus != db.PreviewStatusReady {
		return nil, apperror.New(apperror.NotFound, "the preview is %s, not ready", document.PreviewStatus)
	}
	file, err := os.Open(s.storage.resolvePath(document.StoragePath + previewSuffix))
	return file, wrapStorageError(err)
}

func getDocument(ctx context.Context, queries *db.Queries, documentID uuid.UUID) (db.Document, error) {
	document, err := queries.GetDocument(ctx, documentID)
	if postgres.IsNotFound(err) {
		return db.Document{}, apperror.New(apperror.NotFound, "document %s does not exist", documentID)
	}
	if err != nil {
		return db.Document{}, fmt.Errorf("get document: %w", err)
	}
	return document, nil
}
