package mail

import (
	"context"
	"net"
	"time"

	gomail "github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"
)

const quitTimeout = 2 * time.Second

// connection is an SMTP session. Its zero value is closed. One goroutine uses it at a time.
type connection struct {
	socket net.Conn
	client *smtp.Client
}

func (c *connection) isOpen() bool { return c.client != nil }

// transfer sends envelope, and returns an empty stage once the relay has accepted it. Afterwards the connection is
// either ready for another message or closed.
func (c *connection) transfer(ctx context.Context, envelope *gomail.Msg) (stage, error) {
	socket := c.socket
	stopWatching := context.AfterFunc(ctx, func() { _ = socket.Close() })

	failedStage, err := c.runTransaction(envelope)
	// Without a reply the session may be inside DATA, where the relay would read a command as content.
	_, isRefusal := parseReply(err)
	isReusable := err == nil || (isRefusal && c.client.Reset() == nil)
	if !stopWatching() || !isReusable {
		c.abort()
	}
	return failedStage, err
}

func (c *connection) runTransaction(envelope *gomail.Msg) (stage, error) {
	sender, err := envelope.GetSender(false)
	if err != nil {
		return stageCompose, err
	}
	recipients, err := envelope.GetRecipients()
	if err != nil {
		return stageCompose, err
	}
	if err := c.client.UpdateDeadline(sendTimeout); err != nil {
		return stageSender, err
	}
	if err := c.client.Mail(sender); err != nil {
		return stageSender, err
	}
	if err := c.client.Rcpt(recipients[0]); err != nil {
		return stageRecipient, err
	}
	content, err := c.client.Data()
	if err != nil {
		return stageData, err
	}
	// After a write error, content stays open: closing it would submit the truncated message.
	if _, err := envelope.WriteTo(content); err != nil {
		return stageData, err
	}
	if err := content.Close(); err != nil {
		return stageData, err
	}
	return "", nil
}

// close ends the session with QUIT, if it is open.
func (c *connection) close() {
	if c.isOpen() {
		_ = c.client.UpdateDeadline(quitTimeout)
		_ = c.client.Quit()
		c.abort()
	}
}

func (c *connection) abort() {
	_ = c.socket.Close()
	*c = connection{}
}
