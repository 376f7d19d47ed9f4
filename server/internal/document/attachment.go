package document

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/jobqueue"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

// maxAttachmentJobsPerRun leaves most of the render workers to new uploads.
const maxAttachmentJobsPerRun = RenderWorkerCount / 2

// Attachment describes what an email carries for a document. An image is attached as its preview, which has no
// metadata. A PDF is attached as uploaded, or as its rendered pages if it has active content such as JavaScript.
type Attachment struct {
	// Status has the values of a preview's.
	Status   db.PreviewStatus
	MimeType string
	// SizeBytes is 0 unless Status is ready.
	SizeBytes int64
}

// GetAttachment describes the file that VerifyAttachment selects for document.
func GetAttachment(document db.Document) Attachment {
	file := getAttachmentFile(document)
	return Attachment{Status: file.status, MimeType: file.mimeType, SizeBytes: file.sizeBytes}
}

func getAttachmentFile(document db.Document) storedFile {
	switch {
	case document.MimeType != decode.MimeTypePDF:
		return getPreviewFile(document)
	case document.PDFAttachment == db.PDFAttachmentOriginal:
		return getOriginalFile(document)
	default:
		return getRenderedPagesFile(document)
	}
}

// VerifyAttachment checks the file that an email carries for document, and returns a function that opens it.
func (s *Service) VerifyAttachment(ctx context.Context, document db.Document) (open func() (io.ReadCloser, error), err error) {
	// Only a PDF that was approved under an earlier release can still be pending.
	if isPDFAttachmentPending(document) {
		if err := s.preparePDFAttachment(ctx, document); err != nil {
			return nil, err
		}
		if document, err = getDocument(ctx, s.Database.Queries, document.ID); err != nil {
			return nil, err
		}
	}
	file := getAttachmentFile(document)
	return func() (io.ReadCloser, error) { return s.Blobs.Open(ctx, file.key) }, s.copyVerified(ctx, io.Discard, file)
}

// QueuePendingAttachments queues the check of each unchecked PDF that an admin may soon attach. An upload queues its
// own check, so this finds only the documents that an earlier release stored.
func (s *Service) QueuePendingAttachments(ctx context.Context) error {
	documentIDs, err := s.Database.ListPendingPDFAttachmentsOfOpenRequests(ctx, maxAttachmentJobsPerRun)
	if err != nil {
		return fmt.Errorf("list pending attachments: %w", err)
	}
	jobs := sliceutil.Map(documentIDs, func(documentID uuid.UUID) river.JobArgs {
		return attachmentArgs{DocumentID: documentID}
	})
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error { return tx.InsertJobs(ctx, jobs...) })
}

type attachmentArgs struct {
	DocumentID uuid.UUID `json:"documentId"`
}

func (attachmentArgs) Kind() string { return "prepare_pdf_attachment" }

func (attachmentArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: RenderQueue, UniqueOpts: jobqueue.OneUnfinishedJob}
}

func (s *Service) runAttachmentJob(ctx context.Context, job *river.Job[attachmentArgs]) error {
	return s.runRenderJob(ctx, job.Args.DocumentID, job.Attempt, renderStep{
		limiter:   s.renderLimiter,
		isPending: isPDFAttachmentPending,
		run:       s.preparePDFAttachment,
		recordFailure: func(ctx context.Context, document db.Document) error {
			return s.recordPDFAttachment(ctx, db.SetPDFAttachmentParams{ID: document.ID, PDFAttachment: db.PDFAttachmentFailed})
		},
	})
}

func isPDFAttachmentPending(document db.Document) bool {
	return document.MimeType == decode.MimeTypePDF && document.PDFAttachment == db.PDFAttachmentPending
}

// preparePDFAttachment may run concurrently for one document, since every run stores the same bytes.
func (s *Service) preparePDFAttachment(ctx context.Context, document db.Document) error {
	file := s.newJobInput(getOriginalFile(document))
	isActive, err := s.Decoder.HasActiveContent(ctx, file)
	if err != nil {
		return err
	}
	if !isActive {
		return s.recordPDFAttachment(ctx, db.SetPDFAttachmentParams{ID: document.ID, PDFAttachment: db.PDFAttachmentOriginal})
	}

	pages, err := s.Decoder.RenderPages(ctx, file)
	if err != nil {
		return err
	}
	write, err := s.putFile(ctx, document.ID, document.StoragePath+renderedPagesSuffix, newBytesSection(pages))
	if err != nil {
		return err
	}
	hash := sha256.Sum256(pages)
	err = s.recordPDFAttachment(ctx, db.SetPDFAttachmentParams{
		ID: document.ID, PDFAttachment: db.PDFAttachmentRendered, RenderedSizeBytes: int32(len(pages)), RenderedSHA256: hash[:],
	})
	if err != nil {
		return err
	}
	return s.finishWrite(ctx, write)
}

func (s *Service) recordPDFAttachment(ctx context.Context, attachment db.SetPDFAttachmentParams) error {
	return s.recordResult(ctx, func(tx *postgres.Tx) (db.Document, error) { return tx.SetPDFAttachment(ctx, attachment) })
}
