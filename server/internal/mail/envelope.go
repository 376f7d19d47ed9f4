package mail

import (
	"crypto/rand"
	"errors"
	"strings"

	"github.com/emersion/go-msgauth/dkim"
	gomail "github.com/wneessen/go-mail"
)

func (s *SMTPSender) buildEnvelope(message Message) (*gomail.Msg, error) {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := envelope.To(message.To); err != nil {
		return nil, &SendError{Cause: RecipientRejected, stage: stageCompose, err: err}
	}
	if err := envelope.From(s.config.From); err != nil {
		return nil, &SendError{Cause: UnknownCause, stage: stageCompose, err: err}
	}
	if s.config.ReplyTo != "" {
		if err := envelope.ReplyTo(s.config.ReplyTo); err != nil {
			return nil, &SendError{Cause: UnknownCause, stage: stageCompose, err: err}
		}
	}
	if message.MessageID == "" {
		message.MessageID = rand.Text() + "@" + s.fromDomain
	}
	envelope.SetMessageIDWithValue(message.MessageID)
	envelope.SetGenHeader(OriginalMessageIDHeader, "<"+message.MessageID+">")
	envelope.Subject(escapeEncodedWords(message.Subject))
	envelope.SetGenHeader("Auto-Submitted", "auto-generated")
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)
	envelope.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	for _, attachment := range message.Attachments {
		contentType := gomail.WithFileContentType(gomail.ContentType(attachment.ContentType))
		envelope.AttachReadSeeker(attachment.FileName, attachment.Content, contentType)
	}
	if s.dkimKey != nil {
		if err := s.signEnvelope(envelope); err != nil {
			return nil, &SendError{Cause: UnknownCause, stage: stageCompose, err: err}
		}
	}
	return envelope, nil
}

// signEnvelope adds the DKIM signature. It streams envelope, which writes the same bytes again when it is sent, because
// go-mail's own signer keeps three copies of the encoded message in memory.
func (s *SMTPSender) signEnvelope(envelope *gomail.Msg) error {
	signer, err := dkim.NewSigner(&dkim.SignOptions{
		Domain:                 s.config.DKIMDomain,
		Selector:               s.config.DKIMSelector,
		Signer:                 s.dkimKey,
		HeaderCanonicalization: dkim.CanonicalizationRelaxed,
		BodyCanonicalization:   dkim.CanonicalizationRelaxed,
		HeaderKeys:             []string{"From", "Reply-To", "To", "Subject", "Date", "Message-ID", "Content-Type", "MIME-Version"},
	})
	if err != nil {
		return err
	}
	_, err = envelope.WriteTo(signer)
	if err := errors.Join(err, signer.Close()); err != nil {
		return err
	}
	name, value, _ := strings.Cut(signer.Signature(), ":")
	envelope.SetGenHeaderPreformatted(gomail.Header(name), strings.TrimSpace(value))
	return nil
}
