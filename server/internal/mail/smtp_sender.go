package mail

import (
	"context"
	"crypto"
	"crypto/x509"
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	gomail "github.com/wneessen/go-mail"

	"readdress.app/server/internal/config"
)

const (
	// sendTimeout covers a whole message, so it allows for the largest attachments. It starts once the message
	// has a connection.
	sendTimeout = 2 * time.Minute
	// interactiveTimeout includes the wait for a connection.
	interactiveTimeout = 10 * time.Second
	probeRetryDelay    = 30 * time.Second
)

// SMTPSender sends over at most config.SMTP.MaxConnections connections, which it reuses.
type SMTPSender struct {
	config     config.SMTP
	from       *netmail.Address
	fromDomain string
	// replyTo is nil without MAIL_REPLY_TO.
	replyTo *netmail.Address
	dkimKey crypto.Signer
	// rootCertificates is nil for the system's certificate authorities.
	rootCertificates *x509.CertPool
	pool             *connectionPool
	// advertisedBytes is the relay's SIZE at the latest connection, or 0 if it stated no limit.
	advertisedBytes atomic.Int64
}

// NewSMTPSender checks the addresses and the DKIM key. It does not connect.
func NewSMTPSender(smtpConfig config.SMTP) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(smtpConfig.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	sender := &SMTPSender{config: smtpConfig, from: from, fromDomain: from.Address[strings.LastIndex(from.Address, "@")+1:]}
	if smtpConfig.ReplyTo != "" {
		if sender.replyTo, err = netmail.ParseAddress(smtpConfig.ReplyTo); err != nil {
			return nil, fmt.Errorf("parse MAIL_REPLY_TO: %w", err)
		}
	}
	if smtpConfig.DKIMPrivateKey != "" {
		if sender.dkimKey, err = gomail.PrivKeyFromPEM([]byte(smtpConfig.DKIMPrivateKey)); err != nil {
			return nil, fmt.Errorf("parse DKIM_PRIVATE_KEY_FILE: %w", err)
		}
	}
	if sender.pool, err = newConnectionPool(smtpConfig.MaxConnections); err != nil {
		return nil, err
	}
	return sender, nil
}

// Send waits for a free connection, and returns nil once the relay has accepted message. It returns as soon as ctx
// ends. Its error is a *SendError.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	if message.IsInteractive {
		var cancel context.CancelFunc
		ctx, cancel = context.WithTimeout(ctx, interactiveTimeout)
		defer cancel()
	}
	envelope, err := s.buildEnvelope(message)
	if err != nil {
		return err
	}
	connection, release, err := s.pool.acquire(ctx, message.IsInteractive)
	if err != nil {
		return s.createSendError(ctx, stageConnect, err)
	}
	defer release()
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	if connection.isOpen() {
		failedStage, err := connection.transfer(ctx, envelope)
		if failedStage != stageSender {
			return s.createSendError(ctx, failedStage, err)
		}
		// The relay may have closed the idle connection, or limit the messages of one. It has nothing of this
		// message yet, so a new connection cannot cause a duplicate.
		connection.close()
	}
	if err := s.connect(ctx, connection); err != nil {
		return err
	}
	failedStage, err := connection.transfer(ctx, envelope)
	return s.createSendError(ctx, failedStage, err)
}

// GetMaxMessageBytes returns the size limit of an encoded message: the lower of MAIL_MAX_BYTES and the size that the
// relay advertises. It does no I/O.
func (s *SMTPSender) GetMaxMessageBytes() int {
	if advertisedBytes := int(s.advertisedBytes.Load()); advertisedBytes > 0 {
		return min(advertisedBytes, s.config.MaxMessageBytes)
	}
	return s.config.MaxMessageBytes
}

// Run reads the relay's size limit, and closes idle connections until ctx ends.
func (s *SMTPSender) Run(ctx context.Context, logger *slog.Logger) {
	var probe sync.WaitGroup
	probe.Go(func() { s.probeUntilReachable(ctx, logger) })
	s.pool.closeIdleConnections(ctx)
	probe.Wait()
}

// Close waits for the running sends, and closes every connection.
func (s *SMTPSender) Close() { s.pool.connections.Close() }

// probeUntilReachable makes the size limit known before the first email. It does not repeat a refused login,
// which could lock the relay account.
func (s *SMTPSender) probeUntilReachable(ctx context.Context, logger *slog.Logger) {
	for {
		err := s.probeRelay(ctx)
		if err == nil || ctx.Err() != nil {
			return
		}
		logger.WarnContext(ctx, "relay check failed", "failure", BuildFailureLogValue(err))
		if GetFailureCause(err) == RelayLoginFailed {
			return
		}
		select {
		case <-time.After(probeRetryDelay):
		case <-ctx.Done():
			return
		}
	}
}

func (s *SMTPSender) probeRelay(ctx context.Context) error {
	connection, release, err := s.pool.acquire(ctx, false)
	if err != nil {
		return err
	}
	defer release()
	if connection.isOpen() {
		return nil
	}
	return s.connect(ctx, connection)
}

// createSendError returns nil if err is nil.
func (s *SMTPSender) createSendError(ctx context.Context, failedStage stage, err error) error {
	if err == nil {
		return nil
	}
	cause := classifyFailure(failedStage, err, s.config.Username != "")
	if ctx.Err() != nil && !errors.Is(err, ctx.Err()) {
		err = fmt.Errorf("%w: %w", ctx.Err(), err)
	}
	return &SendError{Cause: cause, stage: failedStage, err: err}
}
