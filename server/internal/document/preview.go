package document

import (
	"bytes"
	"context"
	"fmt"
	"io"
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
	return w.service.recordPreview(ctx, document, db.PreviewStatusFailed, 0)
}

func (s *Service) createPreview(ctx context.Context, document db.Document) error {
	file, err := s.OpenContent(document)
	if err != nil {
		return err
	}
	defer file.Close()
	preview, err := s.dependencies.Decoder.RenderPreview(ctx, io.NewSectionReader(file, 0, int64(document.SizeBytes)), document.MimeType)
	if err != nil {
		return err
	}

	staged, err := s.storage.stage(document.ID, bytes.NewReader(preview))
	if err != nil {
		return err
	}
	// On failure the staging directory stays, so the sweep removes the preview of a document deleted meanwhile.
	if err := s.storage.publish(staged, document.StoragePath+previewSuffix); err != nil {
		return err
	}
	if err := s.recordPreview(ctx, document, db.PreviewStatusReady, len(preview)); err != nil {
		return err
	}
	staged.removeDirectory()
	return nil
}

func (s *Service) recordPreview(ctx context.Context, document db.Document, status db.PreviewStatus, sizeBytes int) error {
	updated, err := s.dependencies.Database.SetDocumentPreview(ctx, db.SetDocumentPreviewParams{
		ID: document.ID, PreviewStatus: status, PreviewSizeBytes: int32(sizeBytes),
	})
	if postgres.IsNotFound(err) {
		// The document was deleted during rendering, and its removal job may have run before the preview existed.
		return s.storage.removeDocumentFiles(document.StoragePath)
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
