package document

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/proof"
)

// TextQueue is the River queue of the jobs that read text, so that previews never wait for them. Like RenderQueue, it
// needs RenderWorkerCount workers.
const TextQueue = "document_text"

type textArgs struct {
	DocumentID uuid.UUID `json:"documentId"`
}

func (textArgs) Kind() string { return "read_document_text" }

func (textArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: TextQueue} }

func (s *Service) runTextJob(ctx context.Context, job *river.Job[textArgs]) error {
	stored, err := s.Database.GetDocumentText(ctx, job.Args.DocumentID)
	if err != nil && !postgres.IsNotFound(err) {
		return fmt.Errorf("get document text: %w", err)
	}
	return s.runRenderJob(ctx, job.Args.DocumentID, job.Attempt, renderStep{
		limiter:   s.textLimiter,
		isPending: func(db.Document) bool { return stored == nil },
		run:       s.readText,
		recordFailure: func(ctx context.Context, document db.Document) error {
			return s.recordText(ctx, document.ID, nil)
		},
	})
}

// queueTextJob queues nothing unless the preview is ready, since the text's regions are drawn on the preview.
func (s *Service) queueTextJob(ctx context.Context, tx *postgres.Tx, document db.Document) error {
	if document.PreviewStatus != db.PreviewStatusReady || !s.Decoder.CanReadText(document.MimeType) {
		return nil
	}
	insertedCount, err := tx.InsertPendingDocumentText(ctx, document.ID)
	if err != nil || insertedCount == 0 {
		return err
	}
	return tx.InsertJobs(ctx, textArgs{DocumentID: document.ID})
}

func (s *Service) readText(ctx context.Context, document db.Document) (err error) {
	var pages []proof.Page
	if document.MimeType == decode.MimeTypePDF {
		pages, err = s.Decoder.ReadPDFText(ctx, s.newJobInput(getOriginalFile(document)))
	} else {
		pages, err = s.Decoder.ReadPreviewText(ctx, s.newJobInput(getPreviewFile(document)))
	}
	if err != nil {
		return err
	}
	return s.recordText(ctx, document.ID, pages)
}

func (s *Service) recordText(ctx context.Context, documentID uuid.UUID, pages []proof.Page) error {
	encoded, err := json.Marshal(append([]proof.Page{}, pages...))
	if err != nil {
		return fmt.Errorf("encode text: %w", err)
	}
	return s.recordResult(ctx, func(tx *postgres.Tx) (db.Document, error) {
		return tx.SetDocumentText(ctx, db.SetDocumentTextParams{DocumentID: documentID, Pages: encoded})
	})
}

// decodePages returns no pages for a text that is pending or absent.
func decodePages(stored []byte) (pages []proof.Page, err error) {
	if stored != nil {
		if err := json.Unmarshal(stored, &pages); err != nil {
			return nil, fmt.Errorf("decode text: %w", err)
		}
	}
	return pages, nil
}

// RenderPage returns the upright JPEG of a page whose text was read. pageNumber counts from 1.
func (s *Service) RenderPage(ctx context.Context, principal auth.Principal, documentID uuid.UUID, pageNumber int) ([]byte, error) {
	document, err := s.GetReadableDocument(ctx, principal, documentID, db.AccessActionPreviewViewed)
	if err != nil {
		return nil, err
	}
	stored, err := s.Database.GetDocumentText(ctx, documentID)
	if err != nil && !postgres.IsNotFound(err) {
		return nil, fmt.Errorf("get document text: %w", err)
	}
	pages, err := decodePages(stored)
	if err != nil {
		return nil, err
	}
	if pageNumber < 1 || pageNumber > len(pages) {
		return nil, apperror.New(apperror.NotFound, "page %d of document %s was not read", pageNumber, documentID)
	}

	// Rendering uses the caller's share of the decoder, so that an admin does not wait for the owner's jobs.
	original := decode.File{OwnerID: principal.UserID, MimeType: document.MimeType, SizeBytes: int64(document.SizeBytes),
		Read: func(ctx context.Context) ([]byte, error) { return s.readFile(ctx, getOriginalFile(document)) }}
	var image []byte
	if pageNumber == 1 {
		image, err = s.readFile(ctx, getPreviewFile(document))
	} else {
		image, err = s.Decoder.RenderPDFPage(ctx, original, pageNumber-1)
	}
	if page := pages[pageNumber-1]; err == nil && (page.Rotation != 0 || page.Skew != 0) {
		rendered := decode.File{OwnerID: principal.UserID, Read: func(context.Context) ([]byte, error) { return image, nil }}
		image, err = s.Decoder.RotatePreview(ctx, rendered, page)
	}
	if errors.Is(err, decode.ErrUnrenderable) {
		return nil, apperror.Wrap(err, apperror.NotFound, "the page cannot be rendered")
	}
	return image, err
}
