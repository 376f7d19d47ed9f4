package document

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

// MaxSizeBytes is the inclusive size limit of a document.
const MaxSizeBytes = decode.MaxFileBytes

// UploadDocument streams content into the request requestID, and creates that request as a draft if it does not exist.
// Bytes that the request already has return the existing document. The type comes from the bytes alone.
func (s *Service) UploadDocument(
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

	// These checks run before decoding, which is costly. addDocuments repeats them under the locks.
	if err := s.checkRequestIsEditable(ctx, principal, requestID); err != nil {
		return db.Document{}, err
	}
	if file.SizeBytes > MaxSizeBytes {
		return db.Document{}, apperror.New(apperror.FileTooLarge, "the file is over %d bytes", MaxSizeBytes)
	}
	existing, isDuplicate, err := s.findDuplicateOrCheckQuotas(ctx, s.Database.Queries, principal.UserID, requestID, file)
	if err != nil || isDuplicate {
		return existing, err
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
	documents, err := s.addDocuments(ctx, principal, requestID, []inspectedFile{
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

// inspectedFile is a spooled file that is about to become the document id.
type inspectedFile struct {
	id         uuid.UUID
	file       *blob.SpooledFile
	fileName   string
	properties decode.Properties
}

// addDocuments records all files or none. It stores each file before it inserts the row, so a
// crash leaves no row without its file.
func (s *Service) addDocuments(
	ctx context.Context, principal auth.Principal, requestID uuid.UUID, files []inspectedFile,
) ([]db.Document, error) {
	writes := make([]db.DocumentWrite, len(files))
	for index, inspected := range files {
		write, err := s.putFile(ctx, inspected.id, getStoragePath(inspected.id), inspected.file.NewReader())
		if err != nil {
			return nil, err
		}
		writes[index] = write
	}
	documents := make([]db.Document, len(files))
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		request, err := s.lockEditableRequest(ctx, tx, principal, requestID)
		if err != nil {
			return err
		}
		for index, inspected := range files {
			if documents[index], err = s.findOrInsertDocument(ctx, tx, request, inspected); err != nil {
				return err
			}
		}
		return nil
	})
	if _, isAppError := errors.AsType[*apperror.Error](err); err != nil && !isAppError {
		// The commit may still succeed although its reply was lost, so DeleteOrphans finishes the writes.
		return nil, err
	}
	for _, write := range writes {
		_ = s.finishWrite(ctx, write) // After an error, DeleteOrphans finishes the write.
	}
	return documents, err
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
	ctx context.Context, tx *postgres.Tx, request db.Request, inspected inspectedFile,
) (db.Document, error) {
	existing, isDuplicate, err := s.findDuplicateOrCheckQuotas(ctx, tx.Queries, request.UserID, request.ID, inspected.file)
	if err != nil || isDuplicate {
		return existing, err
	}

	now := s.Now()
	usage := db.AddUploadUsageParams{UserID: request.UserID, SizeBytes: inspected.file.SizeBytes, Now: now}
	if err := tx.AddUploadUsage(ctx, usage); err != nil {
		return db.Document{}, fmt.Errorf("add upload usage: %w", err)
	}
	pdfAttachment := db.PDFAttachmentPending
	if inspected.properties.IsPassivePDF {
		pdfAttachment = db.PDFAttachmentOriginal
	}
	document, err := tx.InsertDocument(ctx, db.InsertDocumentParams{
		ID:            inspected.id,
		RequestID:     request.ID,
		UserID:        request.UserID,
		FileName:      inspected.fileName,
		MimeType:      inspected.properties.MimeType,
		SizeBytes:     int32(inspected.file.SizeBytes),
		PageCount:     int32(inspected.properties.PageCount),
		SHA256:        inspected.file.SHA256,
		StoragePath:   getStoragePath(inspected.id),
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
// Without one, err is the result of checkQuotas.
func (s *Service) findDuplicateOrCheckQuotas(
	ctx context.Context, queries *db.Queries, userID, requestID uuid.UUID, file *blob.SpooledFile,
) (existing db.Document, isDuplicate bool, err error) {
	existing, err = queries.GetDocumentByHash(ctx, db.GetDocumentByHashParams{RequestID: requestID, SHA256: file.SHA256})
	if postgres.IsNotFound(err) {
		return db.Document{}, false, s.checkQuotas(ctx, queries, userID, file.SizeBytes)
	}
	return existing, err == nil, err
}

// CopyToDraft copies the documents of the caller's approved request sourceID into the draft draftID, in their
// order. Each copy has its own file. A replay returns the same copies. If retention has erased the documents, the
// result is empty and no draft is created.
func (s *Service) CopyToDraft(
	ctx context.Context, principal auth.Principal, sourceID, draftID uuid.UUID,
) ([]db.Document, error) {
	source, err := s.getOwnRequest(ctx, principal, sourceID)
	if err != nil {
		return nil, err
	}
	if source.Status != db.RequestStatusApproved {
		return nil, apperror.New(apperror.InvalidStatus, "the request is %s, not approved", source.Status)
	}
	if err := s.CheckStorage(ctx); err != nil {
		return nil, err
	}

	originals, err := s.Database.ListCurrentDocuments(ctx, sourceID)
	if err != nil || len(originals) == 0 {
		return nil, err
	}
	var files []inspectedFile
	for _, original := range originals {
		copied, err := s.spoolCopy(ctx, original)
		if err != nil {
			return nil, err
		}
		defer copied.file.Close()
		// This check runs before the file is written to the store. addDocuments repeats it under the locks.
		if _, _, err := s.findDuplicateOrCheckQuotas(ctx, s.Database.Queries, principal.UserID, draftID, copied.file); err != nil {
			return nil, err
		}
		files = append(files, copied)
	}
	return s.addDocuments(ctx, principal, draftID, files)
}

func (s *Service) spoolCopy(ctx context.Context, original db.Document) (inspectedFile, error) {
	content, err := s.OpenContent(ctx, original)
	if err != nil {
		return inspectedFile{}, err
	}
	defer content.Close()
	file, err := s.spoolFile(ctx, content)
	properties := decode.Properties{
		MimeType: original.MimeType, PageCount: int(original.PageCount), IsPassivePDF: original.PDFAttachment == db.PDFAttachmentOriginal,
	}
	return inspectedFile{id: uuid.New(), file: file, fileName: original.FileName, properties: properties}, err
}

const (
	// maxUnsubmittedDocuments also bounds a user's drafts, since a draft is deleted with its last document.
	maxUnsubmittedDocuments = 30
	// maxUploadedBytes bounds the documents that a user adds in any uploadQuotaPeriod, deleted ones included.
	maxUploadedBytes  = 300 << 20
	uploadQuotaPeriod = 30 * 24 * time.Hour
)

// checkQuotas refuses if userID may not add a document of sizeBytes. The result is exact under the user's row lock.
func (s *Service) checkQuotas(ctx context.Context, queries *db.Queries, userID uuid.UUID, sizeBytes int64) error {
	usage, err := queries.GetDocumentUsage(ctx, db.GetDocumentUsageParams{
		UserID: userID, Since: s.Now().Add(-uploadQuotaPeriod),
	})
	switch {
	case err != nil:
		return fmt.Errorf("read document usage: %w", err)
	case usage.UploadedBytes+sizeBytes > maxUploadedBytes:
		return apperror.New(apperror.UploadQuotaExceeded,
			"the user has uploaded %d bytes in 30 days, and the limit is %d", usage.UploadedBytes, maxUploadedBytes)
	case usage.UnsubmittedCount >= maxUnsubmittedDocuments:
		return apperror.New(apperror.DocumentQuotaExceeded, "the user already has %d unsubmitted documents", maxUnsubmittedDocuments)
	default:
		return nil
	}
}

const maxFileNameLength = 120

var fileExtensions = map[string]string{
	decode.MimeTypePDF:  ".pdf",
	decode.MimeTypeJPEG: ".jpg",
	decode.MimeTypePNG:  ".png",
	decode.MimeTypeHEIC: ".heic",
}

// GetFileExtension returns the extension, with its dot, for the media type of a document.
func GetFileExtension(mimeType string) string { return fileExtensions[mimeType] }

// cleanFileName returns the name to display. Users do not type it, so a bad name is repaired and never refused.
func cleanFileName(fileName, mimeType string) string {
	baseName := fileName[strings.LastIndexAny(fileName, `/\`)+1:]
	printable := strings.Map(func(r rune) rune {
		if unicode.In(r, unicode.Cc, unicode.Bidi_Control) {
			return -1
		}
		return r
	}, baseName)
	normalized, _ := text.Normalize(printable)
	if strings.Trim(normalized, ".") == "" {
		return "document" + GetFileExtension(mimeType)
	}
	codePoints := []rune(normalized)
	return string(codePoints[:min(len(codePoints), maxFileNameLength)])
}
