package document

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/ratelimit"
)

const (
	// RenderQueue is the River queue of the jobs that render.
	RenderQueue = "documents"
	// RenderWorkerCount far exceeds the decoder's slots, because River starts jobs in order of insertion and only the
	// decoder orders them fairly. A job that waits for a slot holds no file and no database connection.
	RenderWorkerCount = 200
	// maxRenderJobsPerUser keeps one account from filling the workers. Its further jobs wait for renderSnoozeDelay.
	maxRenderJobsPerUser = 4
	renderSnoozeDelay    = time.Second

	// maxRenderAttempts spans about 15 minutes of River's backoff. The next attempt only records the failure,
	// so a result never stays pending, even if rendering crashes the process.
	maxRenderAttempts = 5
	renderJobTimeout  = 3 * time.Minute
	// minRenderTime is the time that a job needs left when it gets a slot: the decoder's longest timeout, and a
	// margin for storing the result.
	minRenderTime = decode.LargeFileTimeout + 15*time.Second
)

var errDeadlineTooClose = errors.New("the job has less than minRenderTime left")

// renderStep derives one result from a document.
type renderStep struct {
	// limiter counts each account's running jobs in the step's queue.
	limiter   *ratelimit.ConcurrencyLimiter
	isPending func(db.Document) bool
	// run records the result, or returns an error.
	run           func(context.Context, db.Document) error
	recordFailure func(context.Context, db.Document) error
}

// runRenderJob records a failure at once if the file causes it, and leaves other errors to River's retries.
func (s *Service) runRenderJob(ctx context.Context, documentID uuid.UUID, attempt int, step renderStep) error {
	document, err := getDocument(ctx, s.Database.Queries, documentID)
	if apperror.HasCode(err, apperror.NotFound) {
		return nil
	}
	if err != nil || !step.isPending(document) {
		return err
	}
	if attempt > maxRenderAttempts {
		return step.recordFailure(ctx, document)
	}
	if !step.limiter.TryAcquire(document.UserID) {
		return river.JobSnooze(renderSnoozeDelay)
	}
	defer step.limiter.Release(document.UserID)

	err = step.run(ctx, document)
	switch {
	case err == nil:
		return nil
	case errors.Is(err, decode.ErrUnrenderable):
		s.Logger.WarnContext(ctx, "document cannot be rendered", "documentId", document.ID, "error", err)
		return step.recordFailure(ctx, document)
	case ctx.Err() != nil, errors.Is(err, errDeadlineTooClose):
		// A long wait for a slot, or a shutdown, does not use up an attempt.
		return river.JobSnooze(renderSnoozeDelay)
	default:
		return s.snoozeOnStoreFailure(ctx, err)
	}
}

// newJobInput returns file as the decoder's input. Reading it fails if the job has less than minRenderTime left. Under
// a backlog, each slot would otherwise go to the oldest job, whose timeout would then interrupt it.
func (s *Service) newJobInput(file storedFile) decode.File {
	read := func(ctx context.Context) ([]byte, error) {
		if deadline, found := ctx.Deadline(); found && time.Until(deadline) < minRenderTime {
			return nil, errDeadlineTooClose
		}
		return s.readFile(ctx, file)
	}
	return decode.File{OwnerID: file.document.UserID, MimeType: file.mimeType, SizeBytes: file.sizeBytes, Read: read}
}

// recordResult runs update, and publishes the change of the document that it returns. Admins are told only of a
// submitted document.
func (s *Service) recordResult(ctx context.Context, update func(*postgres.Tx) (db.Document, error)) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		switch updated, err := update(tx); {
		case postgres.IsNotFound(err):
		// The document was deleted during the job.
		case err != nil:
			return fmt.Errorf("record the job's result: %w", err)
		case updated.Submitted:
			push.PublishDetailChange(tx, updated.UserID, updated.RequestID)
		default:
			push.PublishDocumentChange(tx, updated.UserID, updated.RequestID)
		}
		return nil
	})
}

type previewArgs struct {
	DocumentID uuid.UUID `json:"documentId"`
}

func (previewArgs) Kind() string { return "render_preview" }

func (previewArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: RenderQueue} }

func (s *Service) runPreviewJob(ctx context.Context, job *river.Job[previewArgs]) error {
	return s.runRenderJob(ctx, job.Args.DocumentID, job.Attempt, renderStep{
		limiter:   s.renderLimiter,
		isPending: func(document db.Document) bool { return document.PreviewStatus == db.PreviewStatusPending },
		run:       s.createPreview,
		recordFailure: func(ctx context.Context, document db.Document) error {
			return s.recordPreview(ctx, db.SetDocumentPreviewParams{ID: document.ID, PreviewStatus: db.PreviewStatusFailed})
		},
	})
}

func (s *Service) createPreview(ctx context.Context, document db.Document) error {
	preview, err := s.Decoder.RenderPreview(ctx, s.newJobInput(getOriginalFile(document)))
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
	return s.recordResult(ctx, func(tx *postgres.Tx) (db.Document, error) {
		updated, err := tx.SetDocumentPreview(ctx, preview)
		if err != nil {
			return db.Document{}, err
		}
		return updated, s.queueTextJob(ctx, tx, updated)
	})
}
