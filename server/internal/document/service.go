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
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/ratelimit"
)

// Dependencies holds what a Service needs.
type Dependencies struct {
	Database *postgres.Database
	Decoder  *decode.Decoder
	Notifier *push.Notifier
	Blobs    blob.Store
	// SpoolDirectory holds each upload while it is received and inspected.
	SpoolDirectory string
	Logger         *slog.Logger
	Now            func() time.Time
}

// Service implements the document use cases.
type Service struct {
	dependencies Dependencies
	// renderJobs and textJobs count each account's running jobs of RenderQueue and TextQueue.
	renderJobs, textJobs *ratelimit.ConcurrencyLimiter
}

// NewService returns a Service that keeps its files in dependencies.Blobs.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		dependencies: dependencies,
		renderJobs:   ratelimit.NewConcurrencyLimiter(maxRenderJobsPerUser),
		textJobs:     ratelimit.NewConcurrencyLimiter(maxRenderJobsPerUser),
	}
}

// RegisterWorkers adds the workers of RenderQueue, TextQueue and RemovalQueue.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, &previewWorker{service: s})
	river.AddWorker(workers, &attachmentWorker{service: s})
	river.AddWorker(workers, &textWorker{service: s})
	river.AddWorker(workers, river.WorkFunc(s.removeFiles))
}
