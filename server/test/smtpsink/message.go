package smtpsink

import (
	"bytes"
	"fmt"
	"net/textproto"
	"strings"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
)

// Message is a received email, decoded.
type Message struct {
	// To is the envelope recipient.
	To          string
	Subject     string
	Text        string
	HTML        string
	Header      textproto.MIMEHeader
	Attachments []Attachment
	// MailOptions holds the parameters of the MAIL command.
	MailOptions smtp.MailOptions
	// Raw is the message as it was transferred.
	Raw        []byte
	ReceivedAt time.Time
}

// Attachment is a decoded file of a Message.
type Attachment struct {
	FileName    string
	ContentType string
	Content     []byte
}

func decodeMessage(recipient string, raw []byte) (Message, error) {
	// Without this option enmime guesses the charset, which would hide a wrong declaration.
	parser := enmime.NewParser(enmime.DisableCharacterDetection(true))
	envelope, err := parser.ReadEnvelope(bytes.NewReader(raw))
	if err != nil {
		return Message{}, fmt.Errorf("decode message: %w", err)
	}
	message := Message{
		To:         recipient,
		Subject:    envelope.GetHeader("Subject"),
		Text:       strings.ReplaceAll(envelope.Text, "\r\n", "\n"),
		HTML:       envelope.HTML,
		Header:     envelope.Root.Header,
		Raw:        raw,
		ReceivedAt: time.Now(),
	}
	for _, part := range envelope.Attachments {
		message.Attachments = append(message.Attachments, Attachment{part.FileName, part.ContentType, part.Content})
	}
	return message, nil
}
