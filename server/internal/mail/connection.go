package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"net"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"

	"readdress.app/server/internal/config"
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
func (c *connection) transfer(ctx context.Context, envelope envelope) (stage, error) {
	socket := c.socket
	stopWatching := context.AfterFunc(ctx, func() { _ = socket.Close() })

	failedStage, err := c.runTransaction(envelope)
	// Without a reply the session may be inside DATA, where the relay would read a command as content.
	_, isErrorReply := parseReply(err)
	isReusable := err == nil || (isErrorReply && c.client.Reset() == nil)
	if !stopWatching() || !isReusable {
		c.abort()
	}
	return failedStage, err
}

func (c *connection) runTransaction(envelope envelope) (stage, error) {
	if err := c.client.UpdateDeadline(sendTimeout); err != nil {
		return stageSender, err
	}
	if err := c.client.Mail(envelope.sender); err != nil {
		return stageSender, err
	}
	if err := c.client.Rcpt(envelope.recipient); err != nil {
		return stageRecipient, err
	}
	content, err := c.client.Data()
	if err != nil {
		return stageData, err
	}
	// After a write error, content stays open: closing it would submit the truncated message.
	if err := envelope.write(content); err != nil {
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

const dialTimeout = 15 * time.Second

// connect opens connection, which must be closed, and logs in.
func (s *SMTPSender) connect(ctx context.Context, connection *connection) error {
	address := net.JoinHostPort(s.config.Host, strconv.Itoa(s.config.Port))
	socket, err := (&net.Dialer{Timeout: dialTimeout}).DialContext(ctx, "tcp", address)
	if err != nil {
		return s.createSendError(ctx, stageConnect, err)
	}
	// go-mail applies a context to the dial only.
	defer context.AfterFunc(ctx, func() { _ = socket.Close() })()

	dialer, err := gomail.NewClient(s.config.Host, s.buildClientOptions(socket)...)
	if err != nil {
		_ = socket.Close()
		return s.createSendError(ctx, stageConnect, err)
	}
	client, err := dialer.DialToSMTPClientWithContext(ctx)
	if err != nil {
		_ = socket.Close()
		return s.createSendError(ctx, getHandshakeStage(err), err)
	}
	client.SetDSNMailReturnOption(string(gomail.DSNMailReturnHeadersOnly))
	connection.socket, connection.client = socket, client

	// RFC 1870: a missing value, like 0, states no limit.
	_, size := client.Extension("SIZE")
	advertisedBytes, _ := strconv.ParseInt(size, 10, 64)
	s.advertisedBytes.Store(advertisedBytes)
	return nil
}

func (s *SMTPSender) buildClientOptions(socket net.Conn) []gomail.Option {
	tlsConfig := &tls.Config{ServerName: s.config.Host, RootCAs: s.rootCertificates, MinVersion: tls.VersionTLS12}
	startTLSPolicy := gomail.NoTLS
	switch s.config.TLS {
	case config.TLSModeStartTLS:
		startTLSPolicy = gomail.TLSMandatory
	case config.TLSModeImplicit:
		socket = tls.Client(socket, tlsConfig)
	}
	options := []gomail.Option{
		gomail.WithHELO(s.fromDomain),
		gomail.WithTimeout(sendTimeout),
		gomail.WithTLSConfig(tlsConfig),
		gomail.WithTLSPolicy(startTLSPolicy),
		// Addresses and headers are ASCII. A message marked SMTPUTF8 can bounce at a server without that extension.
		gomail.WithoutSMTPUTF8(),
		gomail.WithDialContextFunc(func(context.Context, string, string) (net.Conn, error) { return socket, nil }),
	}
	if s.config.Username == "" {
		return options
	}
	// go-mail sends PLAIN and LOGIN credentials only over TLS or to localhost.
	return append(options,
		gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin),
		gomail.WithUsername(s.config.Username),
		gomail.WithPassword(s.config.Password),
	)
}

// getHandshakeStage reads the text of err, because go-mail has no error value for most login failures.
func getHandshakeStage(err error) stage {
	if errors.Is(err, gomail.ErrNoSupportedAuthDiscovered) || strings.Contains(err.Error(), "SMTP AUTH") {
		return stageLogin
	}
	return stageConnect
}
