package document

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const maxUnsubmittedDocuments = 30

// candidate is an inspected file that is about to become a document.
type candidate struct {
	staged     *stagedFile
	fileName   string
	properties decode.Properties
}

// addDocuments records all candidates or none, and disposes of their staged files. Files are durable before their
// rows exist, so an acknowledged document is always whole.
func (s *Service) addDocuments(
	ctx context.Context, principal auth.Principal, requestID uuid.UUID, candidates []candidate,
) ([]db.Document, error) {
	documents, err := s.publishAndRecord(ctx, principal, requestID, candidates)
	if _, isRefusal := errors.AsType[*apperror.Error](err); err != nil && !isRefusal {
		// The commit may have succeeded although its reply was lost. The files stay until the sweep can tell.
		return nil, err
	}
	for _, candidate := range candidates {
		id := candidate.staged.documentID
		isRecorded := slices.ContainsFunc(documents, func(document db.Document) bool { return document.ID == id })
		if isRecorded || s.storage.removeDocumentFiles(getStoragePath(id)) == nil {
			candidate.staged.removeDirectory()
		}
	}
	return documents, err
}

func (s *Service) publishAndRecord(
	ctx context.Context, principal auth.Principal, requestID uuid.UUID, candidates []candidate,
) ([]db.Document, error) {
	for _, candidate := range candidates {
		if err := s.storage.publish(candidate.staged, getStoragePath(candidate.staged.documentID)); err != nil {
			return nil, err
		}
	}
	documents := make([]db.Document, len(candidates))
	err := s.dependencies.Database.Transact(ctx, func(tx *postgres.Tx) error {
		request, err := s.lockEditableRequest(ctx, tx, principal, requestID)
		if err != nil {
			return err
		}
		for index, candidate := range candidates {
			if documents[index], err = s.findOrInsertDocument(ctx, tx, request, candidate); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return documents, nil
}

// lockEditableRequest locks the caller and the request, which it first creates as a draft if it does not exist.
func (s *Service) lockEditableRequest(
	ctx context.Context, tx *postgres.Tx, principal auth.Principal, requestID uuid.UUID,
) (db.Request, error) {
	if requestID == uuid.Nil {
		return db.Request{}, apperror.FieldErrors{"id": apperror.FieldRequired}.Err()
	}
	if _, err := tx.LockActiveUser(ctx, principal.UserID); err != nil {
		return db.Request{}, err
	}
	draft := db.InsertDraftIfAbsentParams{ID: requestID, UserID: principal.UserID, Now: s.dependencies.Now()}
	if err := tx.InsertDraftIfAbsent(ctx, draft); err != nil {
		return db.Request{}, fmt.Errorf("insert draft: %w", err)
	}
	request, err := tx.LockRequest(ctx, requestID)
	if err != nil {
		return db.Request{}, fmt.Errorf("lock request: %w", err)
	}
	return request, requireEditableRequest(principal, request)
}

func (s *Service) findOrInsertDocument(
	ctx context.Context, tx *postgres.Tx, request db.Request, candidate candidate,
) (db.Document, error) {
	staged := candidate.staged
	existing, err := tx.GetDocumentByHash(ctx, db.GetDocumentByHashParams{RequestID: request.ID, SHA256: staged.sha256})
	if err == nil {
		return existing, nil
	}
	if !postgres.IsNotFound(err) {
		return db.Document{}, fmt.Errorf("find document by hash: %w", err)
	}

	unsubmittedCount, err := tx.CountUnsubmittedDocuments(ctx, request.UserID)
	if err != nil {
		return db.Document{}, fmt.Errorf("count unsubmitted documents: %w", err)
	}
	if unsubmittedCount >= maxUnsubmittedDocuments {
		return db.Document{}, apperror.New(apperror.DocumentQuotaExceeded,
			"the user already has %d unsubmitted documents", maxUnsubmittedDocuments)
	}

	document, err := tx.InsertDocument(ctx, db.InsertDocumentParams{
		ID:          staged.documentID,
		RequestID:   request.ID,
		UserID:      request.UserID,
		FileName:    candidate.fileName,
		MimeType:    candidate.properties.MimeType,
		SizeBytes:   int32(staged.sizeBytes),
		PageCount:   int32(candidate.properties.PageCount),
		SHA256:      staged.sha256,
		StoragePath: getStoragePath(staged.documentID),
		UploadedAt:  s.dependencies.Now(),
	})
	if err != nil {
		return db.Document{}, fmt.Errorf("insert document: %w", err)
	}
	return document, tx.InsertJobs(ctx, previewArgs{DocumentID: document.ID})
}
