// Package notice tells institutions of an approved request. A notice holds what one institution may know, a delivery
// is one email of it, and a response is what the institution reports on the notice's page.
package notice

import (
	"log/slog"
	"time"

	"github.com/riverqueue/river"

	"readdress.app/server/internal/config"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/jobqueue"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/usermail"
)

// Queue has its own workers, so that a backlog of notices delays no other job.
const Queue = "institution_email"

// Service implements the package's use cases.
type Service struct {
	Database   *postgres.Database
	Documents  *document.Service
	MailSender mail.Sender
	Operator   config.Operator
	Notifier   *push.Notifier
	UserMail   *usermail.Service
	Limiter    *ratelimit.Limiter
	Now        func() time.Time
	Logger     *slog.Logger
	// PublicURL is the origin of notice links.
	PublicURL string
	// SessionSecret keys the notice tokens.
	SessionSecret string
	// RetryDelays has one delay for each attempt after the first.
	RetryDelays []time.Duration
	// ReminderDelay is how long after its email an unanswered notice gets its reminder.
	ReminderDelay time.Duration
	// ReadsBounces is whether a mailbox is polled for bounces. Each delivery records it.
	ReadsBounces bool
}

// RegisterWorkers adds the worker of Queue.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	jobqueue.AddWorker(workers, mail.JobTimeout, s.attemptDelivery)
}
