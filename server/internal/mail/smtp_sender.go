package mail

import (
	"context"
	"crypto"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"readdress.app/server/internal/config"
)

const (
	// sendTimeout covers a whole message, so it allows for the largest attachments.
	sendTimeout = 2 * time.Minute
	dialTimeout = 15 * time.Second
	quitTimeout = 2 * time.Second
)

// SMTPSender sends each message over a connection of its own, so that one send never delays another.
type SMTPSender struct {
	config     config.SMTP
	fromDomain string
	dkimKey    crypto.Signer
	// rootCertificates is nil for the system's certificate authorities.
	rootCertificates *x509.CertPool
}

// NewSMTPSender checks the sender address and the DKIM key. It does not connect.
func NewSMTPSender(smtpConfig config.SMTP) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(smtpConfig.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	sender := &SMTPSender{config: smtpConfig, fromDomain: from.Address[strings.LastIndex(from.Address, "@")+1:]}
	if smtpConfig.DKIMPrivateKey != "" {
		if sender.dkimKey, err = gomail.PrivKeyFromPEM([]byte(smtpConfig.DKIMPrivateKey)); err != nil {
			return nil, fmt.Errorf("parse DKIM_PRIVATE_KEY_FILE: %w", err)
		}
	}
	return sender, nil
}

// Send implements Sender. Its error is a *SendError.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	envelope, err := s.buildEnvelope(message)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	client, err := gomail.NewClient(s.config.Host, s.buildClientOptions(ctx)...)
	if err != nil {
		return &SendError{Cause: UnknownCause, Err: fmt.Errorf("create SMTP client: %w", err)}
	}
	if err := client.DialWithContext(ctx); err != nil {
		return &SendError{Cause: classifyDialError(err), Err: errors.Join(err, ctx.Err())}
	}
	// go-mail can return an error after the relay has accepted the message.
	if err := client.Send(envelope); err != nil && !envelope.IsDelivered() {
		return &SendError{Cause: classifyTransferError(err), Err: errors.Join(err, ctx.Err())}
	}
	// The message is accepted, so a failed or slow QUIT must not cause a retry.
	defer time.AfterFunc(quitTimeout, cancel).Stop()
	_ = client.Close()
	return nil
}

func (s *SMTPSender) buildEnvelope(message Message) (*gomail.Msg, error) {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := envelope.To(message.To); err != nil {
		return nil, &SendError{Cause: RecipientRejected, Err: err}
	}
	if err := envelope.From(s.config.From); err != nil {
		return nil, &SendError{Cause: UnknownCause, Err: err}
	}
	if s.config.ReplyTo != "" {
		if err := envelope.ReplyTo(s.config.ReplyTo); err != nil {
			return nil, &SendError{Cause: UnknownCause, Err: err}
		}
	}
	if message.MessageID == "" {
		message.MessageID = rand.Text() + "@" + s.fromDomain
	}
	envelope.SetMessageIDWithValue(message.MessageID)
	envelope.Subject(escapeEncodedWords(message.Subject))
	envelope.SetGenHeader("Auto-Submitted", "auto-generated")
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)
	envelope.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	for _, attachment := range message.Attachments {
		contentType := gomail.WithFileContentType(gomail.ContentType(attachment.ContentType))
		envelope.AttachReadSeeker(attachment.FileName, attachment.Content, contentType)
	}
	if s.dkimKey != nil {
		envelope.SetDKIM(s.createDKIMSigner())
	}
	return envelope, nil
}

// createDKIMSigner returns a signer for one message: go-mail's signer is not safe for concurrent use.
func (s *SMTPSender) createDKIMSigner() *gomail.DKIMSigner {
	signer := gomail.NewDKIMSigner(s.config.DKIMDomain, s.config.DKIMSelector, s.dkimKey)
	signer.SignHeaders("From", "Reply-To", "To", "Subject", "Date", "Message-ID", "Content-Type", "MIME-Version")
	return signer
}

func (s *SMTPSender) buildClientOptions(ctx context.Context) []gomail.Option {
	tlsConfig := &tls.Config{ServerName: s.config.Host, RootCAs: s.rootCertificates, MinVersion: tls.VersionTLS12}
	startTLSPolicy := gomail.NoTLS
	if s.config.TLS == config.TLSModeStartTLS {
		startTLSPolicy = gomail.TLSMandatory
	}
	options := []gomail.Option{
		gomail.WithPort(s.config.Port),
		gomail.WithHELO(s.fromDomain),
		gomail.WithTimeout(sendTimeout),
		gomail.WithTLSConfig(tlsConfig),
		gomail.WithTLSPolicy(startTLSPolicy),
		gomail.WithoutRset(),
		gomail.WithDialContextFunc(func(_ context.Context, network, address string) (net.Conn, error) {
			return s.dialRelay(ctx, network, address, tlsConfig)
		}),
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

// dialRelay returns a connection that closes when ctx ends. go-mail applies a context to the dial only.
func (s *SMTPSender) dialRelay(ctx context.Context, network, address string, tlsConfig *tls.Config) (net.Conn, error) {
	connection, err := (&net.Dialer{Timeout: dialTimeout}).DialContext(ctx, network, address)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	if s.config.TLS == config.TLSModeImplicit {
		return tls.Client(connection, tlsConfig), nil
	}
	return connection, nil
}
