// Package smtpsink is a real SMTP server that keeps what it receives, and can be set to fail.
package smtpsink

import (
	"context"
	"crypto/tls"
	"fmt"
	"io"
	"log"
	"net"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Mode is how the sink answers.
type Mode string

// The modes. A sink starts in Accept.
const (
	Accept Mode = "accept"
	// Fail refuses each message with a temporary error, 451.
	Fail Mode = "fail"
	// RejectRecipient refuses the recipient with 550.
	RejectRecipient Mode = "reject_recipient"
	// RejectSize refuses each message with 552.
	RejectSize Mode = "reject_size"
	// Hang sends no reply to the recipient command until the mode changes.
	Hang Mode = "hang"
	// CloseAfterAccepting confirms each message, then drops the connection.
	CloseAfterAccepting Mode = "close_after_accepting"
	// CloseBeforeReply keeps each message, then drops the connection without confirming it.
	CloseBeforeReply Mode = "close_before_reply"
)

// Command is a step of a mail transaction.
type Command string

// The commands that SetCommandError takes.
const (
	Mail Command = "MAIL"
	Rcpt Command = "RCPT"
	Data Command = "DATA"
)

// Options configures a sink. The zero value is a plain-text server on a free loopback port.
type Options struct {
	Address string
	// TLS enables STARTTLS, or TLS from the first byte with ImplicitTLS.
	TLS         *tls.Config
	ImplicitTLS bool
	// Username and Password, if set, are required of every client.
	Username string
	Password string
	// MaxMessageBytes, if set, is advertised as SIZE and enforced.
	MaxMessageBytes int64
	// MaxConnections, if set, refuses further concurrent clients with 421.
	MaxConnections int
}

// Sink is safe for concurrent use.
type Sink struct {
	options  Options
	server   *smtp.Server
	listener net.Listener

	mutex             sync.Mutex
	changed           chan struct{}
	isClosed          bool
	mode              Mode
	recipientModes    map[string]Mode
	attemptCounts     map[string]int
	messages          []Message
	commandErrors     map[Command]error
	openSessionCount  int
	totalSessionCount int
}

// Start listens until Close.
func Start(options Options) (*Sink, error) {
	if options.Address == "" {
		options.Address = "127.0.0.1:0"
	}
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", options.Address)
	if err != nil {
		return nil, fmt.Errorf("listen on %s: %w", options.Address, err)
	}
	if options.ImplicitTLS {
		listener = tls.NewListener(listener, options.TLS)
	}
	sink := &Sink{
		options:        options,
		listener:       listener,
		changed:        make(chan struct{}),
		mode:           Accept,
		recipientModes: map[string]Mode{},
		attemptCounts:  map[string]int{},
		commandErrors:  map[Command]error{},
	}
	sink.server = smtp.NewServer(smtp.BackendFunc(sink.openSession))
	sink.server.Domain = "localhost"
	sink.server.TLSConfig = options.TLS
	sink.server.AllowInsecureAuth = true
	sink.server.EnableSMTPUTF8 = true
	sink.server.EnableDSN = true
	sink.server.MaxMessageBytes = options.MaxMessageBytes
	sink.server.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = sink.server.Serve(listener) }()
	return sink, nil
}

// Close releases hanging sessions and stops the server.
func (s *Sink) Close() {
	s.updateState(func() { s.isClosed = true })
	_ = s.listener.Close()
	_ = s.server.Close()
}

// Host returns the IP address that the sink listens on.
func (s *Sink) Host() string { return s.listener.Addr().(*net.TCPAddr).IP.String() }

// Port returns the port that the sink listens on.
func (s *Sink) Port() int { return s.listener.Addr().(*net.TCPAddr).Port }

// Mode returns the mode for recipients that have none of their own.
func (s *Sink) Mode() Mode {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.mode
}

// SetMode sets the mode for recipients that have none of their own.
func (s *Sink) SetMode(mode Mode) {
	s.updateState(func() { s.mode = mode })
}

// SetRecipientMode sets the mode for one recipient.
func (s *Sink) SetRecipientMode(recipient string, mode Mode) {
	s.updateState(func() { s.recipientModes[strings.ToLower(recipient)] = mode })
}

// SetCommandError answers command with code and text, which may start with an enhanced status code, until ResetModes.
func (s *Sink) SetCommandError(command Command, code int, text string) {
	s.updateState(func() {
		s.commandErrors[command] = &smtp.SMTPError{Code: code, EnhancedCode: smtp.NoEnhancedCode, Message: text}
	})
}

// ResetModes returns the sink to Accept for every recipient.
func (s *Sink) ResetModes() {
	s.updateState(func() {
		s.mode = Accept
		clear(s.recipientModes)
		clear(s.commandErrors)
	})
}

// DeleteMessages forgets the messages and the attempts so far.
func (s *Sink) DeleteMessages() {
	s.updateState(func() {
		s.messages = nil
		clear(s.attemptCounts)
	})
}

// ListMessages returns every message received, oldest first.
func (s *Sink) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// ListMessagesTo returns the messages received for recipient, oldest first.
func (s *Sink) ListMessagesTo(recipient string) []Message {
	return slices.DeleteFunc(s.ListMessages(), func(message Message) bool {
		return !strings.EqualFold(message.To, recipient)
	})
}

// CountAttempts returns how often a client has named recipient, whether or not the message was accepted.
func (s *Sink) CountAttempts(recipient string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.attemptCounts[strings.ToLower(recipient)]
}

// CountSessions returns how many clients the sink has admitted so far.
func (s *Sink) CountSessions() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.totalSessionCount
}

// WaitForMessages blocks until recipient has at least count messages, and returns them all.
func (s *Sink) WaitForMessages(ctx context.Context, recipient string, count int) ([]Message, error) {
	if err := s.waitUntil(ctx, func() bool { return len(s.ListMessagesTo(recipient)) >= count }); err != nil {
		return nil, fmt.Errorf("wait for %d messages to %s: %w", count, recipient, err)
	}
	return s.ListMessagesTo(recipient), nil
}

// WaitForAttempts blocks until CountAttempts(recipient) is at least count.
func (s *Sink) WaitForAttempts(ctx context.Context, recipient string, count int) error {
	if err := s.waitUntil(ctx, func() bool { return s.CountAttempts(recipient) >= count }); err != nil {
		return fmt.Errorf("wait for %d attempts to %s: %w", count, recipient, err)
	}
	return nil
}

func (s *Sink) openSession(connection *smtp.Conn) (smtp.Session, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.options.MaxConnections > 0 && s.openSessionCount == s.options.MaxConnections {
		return nil, errTooManyConnections
	}
	s.openSessionCount++
	s.totalSessionCount++
	return &session{sink: s, connection: connection}, nil
}

func (s *Sink) getCommandError(command Command) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.commandErrors[command]
}

func (s *Sink) getRecipientMode(recipient string) Mode {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if mode, ok := s.recipientModes[strings.ToLower(recipient)]; ok {
		return mode
	}
	return s.mode
}

// updateState applies change under the lock and wakes every waitUntil.
func (s *Sink) updateState(change func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	change()
	close(s.changed)
	s.changed = make(chan struct{})
}

func (s *Sink) waitUntil(ctx context.Context, condition func() bool) error {
	for {
		s.mutex.Lock()
		changed, isClosed := s.changed, s.isClosed
		s.mutex.Unlock()
		if condition() {
			return nil
		}
		if isClosed {
			return smtp.ErrServerClosed
		}
		select {
		case <-changed:
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}
