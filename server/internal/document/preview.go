package document

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const (
	// Queue is the River queue of this package's jobs, so that rendering never delays an email.
	Queue = "documents"
	// QueueWorkerCount is below the decoder's capacity, which leaves room for inspecting uploads.
	QueueWorkerCount = 2

	// maxRenderAttempts spans about 15 minutes of River's backoff. The next attempt only records the failure,
	// so a preview never stays pending, even if rendering crashes the process.
	maxRenderAttempts = 5
	previewJobTimeout = 2 * time.Minute
)

type previewArgs struct {
	DocumentID uuid.UUID `json:"documentId"`
}

func (previewArgs) Kind() string { return "render_preview" }

func (previewArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: Queue} }

type previewWorker struct {
	river.WorkerDefaults[previewArgs]
	service *Service
}

func (*previewWorker) Timeout(*river.Job[previewArgs]) time.Duration { return previewJobTimeout }

func (w *previewWorker) Work(ctx context.Context, job *river.Job[previewArgs]) error {
	document, err := getDocument(ctx, w.service.dependencies.Database.Queries, job.Args.DocumentID)
	if apperror.HasCode(err, apperror.NotFound) {
		return nil
	}
	if err != nil || document.PreviewStatus != db.PreviewStatusPending {
		return err
	}
	if job.Attempt <= maxRenderAttempts {
		if err := w.service.createPreview(ctx, document); !apperror.HasCode(err, apperror.FileDamaged) {
			return err
		}
	}
	return w.service.recordPreview(ctx, db.SetDocumentPreviewParams{ID: document.ID, PreviewStatus: db.PreviewStatusFailed})
}

func (s *Service) createPreview(ctx context.Context, document db.Document) error {
	content, err := s.ReadContent(ctx, document)
	if err != nil {
		return err
	}
	preview, err := s.dependencies.Decoder.RenderPreview(ctx, newBytesSection(content), document.MimeType)
	if err != nil {
		return err
	}

	write, err := s.putFile(ctx, document.ID, document.StoragePath+previewSuffix, newBytesSection(preview))
	if err != nil {
		return err
	}
	hash := sha256.Sum256(preview)
	err = s.recordPreview(ctx, db.SetDocumentPreviewParams{
		ID: document.ID, PreviewStatus: db.PreviewStatusReady, PreviewSizeBytes: int32(len(preview)), PreviewSHA256: hash[:],
	})
	if err != nil {
		return err
	}
	return s.finishWrite(ctx, write)
}

func (s *Service) recordPreview(ctx context.Context, preview db.SetDocumentPreviewParams) error {
	updated, err := s.dependencies.Database.SetDocumentPreview(ctx, preview)
	if postgres.IsNotFound(err) {
		return nil // The document was deleted during rendering.
	}
	if err != nil {
		return fmt.Errorf("record preview: %w", err)
	}
	// Admins receive this event too, and a draft is its owner's alone.
	if updated.Submitted {
		s.dependencies.Notifier.PublishRequestChange(ctx, updated.RequestID, updated.UserID)
	}
	return nil
}
