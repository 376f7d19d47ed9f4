package mail

import (
	"crypto/rand"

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
