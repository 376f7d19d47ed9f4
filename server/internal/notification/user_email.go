package notification

import (
	"context"
	"fmt"

	"readdress.app/server/internal/mail"
)

// sendUserEmail returns only the cause of a failure. River logs and stores a job's error, and a relay's reply can
// contain the recipient's address.
func (s *Service) sendUserEmail(ctx context.Context, recipient string, content mail.Content, messageID string) error {
	message, err := mail.Compose(recipient, content)
	if err != nil {
		return err
	}
	message.MessageID = messageID
	if err := s.dependencies.MailSender.Send(ctx, message); err != nil {
		return fmt.Errorf("send email: %s", mail.GetFailureCause(err))
	}
	return nil
}
