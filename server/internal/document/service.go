// Package document stores the proof that requesters upload, with its previews and its text, and removes what is not submitted.
//
// Every change to a user's set of documents holds that user's row lock, as do submission and account deletion.
package document

import (
	"log/slog"
	"time"

	"github.com/riverqueue/river"

	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/jobqueue"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/ratelimit"
)

// Service implements the document use cases.
type Service struct {
	Database *postgres.Database
	Decoder  *decode.Decoder
	Blobs    blob.Store
	// SpoolDirectory holds each upload while it is received and inspected.
	SpoolDirectory string
	Logger         *slog.Logger
	Now            func() time.Time

	// The limiters count each account's running jobs in RenderQueue and in TextQueue.
	renderLimiter, textLimiter *ratelimit.ConcurrencyLimiter
}

// RegisterWorkers adds the workers of RenderQueue, TextQueue and RemovalQueue.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	s.renderLimiter = ratelimit.NewConcurrencyLimiter(maxRenderJobsPerUser)
	s.textLimiter = ratelimit.NewConcurrencyLimiter(maxRenderJobsPerUser)
	jobqueue.AddWorker(workers, renderJobTimeout, s.runPreviewJob)
	jobqueue.AddWorker(workers, renderJobTimeout, s.runAttachmentJob)
	jobqueue.AddWorker(workers, renderJobTimeout, s.runTextJob)
	river.AddWorker(workers, river.WorkFunc(s.removeFiles))
}
