package document

import (
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
)

type previewArgs struct {
	DocumentID uuid.UUID `json:"documentId"`
}

func (previewArgs) Kind() string { return "render_preview" }

func (previewArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: RenderQueue} }

func (s *Service) runPreviewJob(ctx context.Context, job *river.Job[previewArgs], limiter *ratelimit.ConcurrencyLimiter) error {
	return s.runRenderJob(ctx, job.Args.DocumentID, job.Attempt, renderStep{
		limiter:   limiter,
		isPending: func(document db.Document) bool { return document.PreviewStatus == db.PreviewStatusPending },
		run:       s.createPreview,
		recordFailure: func(ctx context.Context, document db.Document) error {
			return s.recordPreview(ctx, db.SetDocumentPreviewParams{ID: document.ID, PreviewStatus: db.PreviewStatusFailed})
		},
	})
}

func (s *Service) createPreview(ctx context.Context, document db.Document) error {
	preview, err := s.Decoder.RenderPreview(ctx, s.newDecoderFile(document))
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
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		updated, err := tx.SetDocumentPreview(ctx, preview)
		if postgres.IsNotFound(err) {
			return nil // The document was deleted during rendering.
		}
		if err != nil {
			return fmt.Errorf("record preview: %w", err)
		}
		publishChange(tx, updated)
		return s.queueTextJob(ctx, tx, updated)
	})
}
