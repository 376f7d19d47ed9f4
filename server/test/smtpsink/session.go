package smtpsink

import (
	"context"
	"io"
	"strings"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

var (
	errTemporaryFailure   = &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}, Message: "Try again later"}
	errUnknownRecipient   = &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "No such mailbox"}
	errSecondRecipient    = &smtp.SMTPError{Code: 452, EnhancedCode: smtp.EnhancedCode{4, 5, 3}, Message: "Too many recipients"}
	errLoginRequired      = &smtp.SMTPError{Code: 530, EnhancedCode: smtp.EnhancedCode{5, 7, 0}, Message: "Authentication required"}
	errTooManyConnections = &smtp.SMTPError{Code: 421, EnhancedCode: smtp.EnhancedCode{4, 7, 0}, Message: "Too many connections"}
)

// session is one client's connection. It takes one recipient per message, as the product sends.
type session struct {
	sink            *Sink
	connection      *smtp.Conn
	isAuthenticated bool
	mailOptions     smtp.MailOptions
	recipient       string
	closesOnReset   bool
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != s.sink.options.Username || password != s.sink.options.Password {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *session) Mail(_ string, options *smtp.MailOptions) error {
	if s.sink.options.Username != "" && !s.isAuthenticated {
		return errLoginRequired
	}
	s.mailOptions = *options
	return s.sink.getCommandError(Mail)
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.recipient != "" {
		return errSecondRecipient
	}
	s.sink.updateState(func() { s.sink.attemptCounts[strings.ToLower(recipient)]++ })
	isReleased := func() bool { return s.sink.getRecipientMode(recipient) != Hang }
	if err := s.sink.waitUntil(context.Background(), isReleased); err != nil {
		return err
	}
	if s.sink.getRecipientMode(recipient) == RejectRecipient {
		return errUnknownRecipient
	}
	if err := s.sink.getCommandError(Rcpt); err != nil {
		return err
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	if err := s.sink.getCommandError(Data); err != nil {
		return err
	}
	mode := s.sink.getRecipientMode(s.recipient)
	if mode == Fail {
		return errTemporaryFailure
	}
	if mode == RejectSize {
		return smtp.ErrDataTooLarge
	}
	raw, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := decodeMessage(s.recipient, raw)
	if err != nil {
		return err
	}
	message.MailOptions = s.mailOptions
	s.sink.updateState(func() { s.sink.messages = append(s.sink.messages, message) })
	if mode == CloseBeforeReply {
		return s.connection.Conn().Close()
	}
	s.closesOnReset = mode == CloseAfterAccepting
	return nil
}

// Reset is called by go-smtp after it has replied to the message's data.
func (s *session) Reset() {
	s.recipient = ""
	if s.closesOnReset {
		_ = s.connection.Conn().Close()
	}
}

func (s *session) Logout() error {
	s.sink.updateState(func() { s.sink.openSessionCount-- })
	return nil
}
