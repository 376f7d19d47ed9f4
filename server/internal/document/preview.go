package document

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

type previewArgs struct {
	DocumentID uuid.UUID `json:"documentId"`
}

func (previewArgs) Kind() string { return "render_preview" }

func (previewArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: RenderQueue} }

type previewWorker struct {
	river.WorkerDefaults[previewArgs]
	service *Service
}

func (*previewWorker) Timeout(*river.Job[previewArgs]) time.Duration { return renderJobTimeout }

func (w *previewWorker) Work(ctx context.Context, job *river.Job[previewArgs]) error {
	return w.service.runRenderJob(ctx, job.Args.DocumentID, job.Attempt, renderStep{
		jobs:      w.service.renderJobs,
		isPending: func(document db.Document) bool { return document.PreviewStatus == db.PreviewStatusPending },
		run:       w.service.createPreview,
		recordFailure: func(ctx context.Context, document db.Document) error {
			return w.service.recordPreview(ctx, db.SetDocumentPreviewParams{ID: document.ID, PreviewStatus: db.PreviewStatusFailed})
		},
	})
}

func (s *Service) createPreview(ctx context.Context, document db.Document) error {
	preview, err := s.dependencies.Decoder.RenderPreview(ctx, s.newDecoderFile(document))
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
	return s.dependencies.Database.Transact(ctx, func(tx *postgres.Tx) error {
		updated, err := tx.SetDocumentPreview(ctx, preview)
		if postgres.IsNotFound(err) {
			return nil // The document was deleted during rendering.
		}
		if err != nil {
			return fmt.Errorf("record preview: %w", err)
		}
		tx.AfterCommit(func() { s.announceChange(ctx, updated) })
		return s.queueTextJob(ctx, tx, updated)
	})
}
