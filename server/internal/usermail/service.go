// Package usermail sends the emails that reach users while the app is closed: the decision to a requester, and the
// digest to admins.
package usermail

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
)

// Queue has its own workers, so that a backlog of notices delays no email to a user.
const Queue = "user_email"

// Service implements the package's use cases.
type Service struct {
	Database   *postgres.Database
	MailSender mail.Sender
	Now        func() time.Time
	// PublicURL supplies the host of each Message-ID.
	PublicURL string
}

// RegisterWorkers adds the workers of Queue.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, &decisionEmailWorker{service: s})
	river.AddWorker(workers, &digestEmailWorker{service: s})
}

// sendUserEmail returns only the cause of a failure. River logs and stores a job's error, and a relay's reply can
// contain the recipient's address.
func (s *Service) sendUserEmail(ctx context.Context, recipient string, content mail.Content, messageID string) error {
	message, err := mail.Compose(recipient, content)
	if err != nil {
		return err
	}
	message.MessageID = messageID
	if err := s.MailSender.Send(ctx, message); err != nil {
		return fmt.Errorf("send email: %s", mail.GetFailureCause(err))
	}
	return nil
}
