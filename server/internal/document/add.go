package document

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// candidate is an inspected file that is about to become the document id.
type candidate struct {
	id         uuid.UUID
	file       *blob.SpooledFile
	fileName   string
	properties decode.Properties
}

// addDocuments records all candidates or none. Files are durable before their rows exist, so an acknowledged
// document is always whole.
func (s *Service) addDocuments(
	ctx context.Context, principal auth.Principal, requestID uuid.UUID, candidates []candidate,
) ([]db.Document, error) {
	writes := make([]db.DocumentWrite, len(candidates))
	for index, candidate := range candidates {
		write, err := s.putFile(ctx, candidate.id, getStoragePath(candidate.id), candidate.file.NewReader())
		if err != nil {
			return nil, err
		}
		writes[index] = write
	}
	documents, err := s.recordDocuments(ctx, principal, requestID, candidates)
	if _, isRefusal := errors.AsType[*apperror.Error](err); err != nil && !isRefusal {
		// The commit may still succeed although its reply was lost, so the writes are left to the sweep.
		return nil, err
	}
	for _, write := range writes {
		_ = s.finishWrite(ctx, write) // After an error, the sweep finishes the write.
	}
	return documents, err
}

func (s *Service) recordDocuments(
	ctx context.Context, principal auth.Principal, requestID uuid.UUID, candidates []candidate,
) ([]db.Document, error) {
	documents := make([]db.Document, len(candidates))
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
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
	draft := db.InsertDraftIfAbsentParams{ID: requestID, UserID: principal.UserID, Now: s.Now()}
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
	existing, err := s.findDuplicateOrCheckQuotas(ctx, tx.Queries, request.UserID, request.ID, candidate.file)
	if err != nil {
		return db.Document{}, err
	}
	if existing != nil {
		return *existing, nil
	}

	now := s.Now()
	usage := db.AddUploadUsageParams{UserID: request.UserID, SizeBytes: candidate.file.SizeBytes, Now: now}
	if err := tx.AddUploadUsage(ctx, usage); err != nil {
		return db.Document{}, fmt.Errorf("add upload usage: %w", err)
	}
	pdfAttachment := db.PDFAttachmentPending
	if candidate.properties.IsPassivePDF {
		pdfAttachment = db.PDFAttachmentOriginal
	}
	document, err := tx.InsertDocument(ctx, db.InsertDocumentParams{
		ID:            candidate.id,
		RequestID:     request.ID,
		UserID:        request.UserID,
		FileName:      candidate.fileName,
		MimeType:      candidate.properties.MimeType,
		SizeBytes:     int32(candidate.file.SizeBytes),
		PageCount:     int32(candidate.properties.PageCount),
		SHA256:        candidate.file.SHA256,
		StoragePath:   getStoragePath(candidate.id),
		UploadedAt:    now,
		PDFAttachment: pdfAttachment,
	})
	if err != nil {
		return db.Document{}, fmt.Errorf("insert document: %w", err)
	}
	jobs := []river.JobArgs{previewArgs{DocumentID: document.ID}}
	if isPDFAttachmentPending(document) {
		jobs = append(jobs, attachmentArgs{DocumentID: document.ID})
	}
	return document, tx.InsertJobs(ctx, jobs...)
}

// findDuplicateOrCheckQuotas returns the document of requestID that has file's content, which needs no quota.
// Without one it returns nil, and the result of checkQuotas.
func (s *Service) findDuplicateOrCheckQuotas(
	ctx context.Context, queries *db.Queries, userID, requestID uuid.UUID, file *blob.SpooledFile,
) (*db.Document, error) {
	existing, err := queries.GetDocumentByHash(ctx, db.GetDocumentByHashParams{RequestID: requestID, SHA256: file.SHA256})
	if postgres.IsNotFound(err) {
		return nil, s.checkQuotas(ctx, queries, userID, file.SizeBytes)
	}
	if err != nil {
		return nil, fmt.Errorf("find document by hash: %w", err)
	}
	return &existing, nil
}
