package mail

import (
	"bufio"
	"crypto/rand"
	"encoding/base64"
	"errors"
	"io"
	"mime"
	netmail "net/mail"
	"slices"
	"strings"
	"time"

	gomessage "github.com/emersion/go-message"
	"github.com/emersion/go-msgauth/dkim"
)

// envelope is a message that is ready for the relay. It is written with go-message, which streams, because go-mail
// holds each encoded attachment in memory.
type envelope struct {
	// sender and recipient are in angle brackets.
	sender, recipient string
	// signature is the whole DKIM-Signature header field, or empty.
	signature string
	root      part
}

// part is a MIME entity, which has either content or children.
type part struct {
	header      gomessage.Header
	openContent func() (io.ReadCloser, error)
	children    []part
}

func (s *SMTPSender) buildEnvelope(message Message) (envelope, error) {
	recipient, err := netmail.ParseAddress(message.To)
	if err != nil {
		return envelope{}, &SendError{Cause: RecipientRejected, stage: stageCompose, err: err}
	}
	if message.MessageID == "" {
		message.MessageID = rand.Text() + "@" + s.fromDomain
	}
	root := buildBody(message)
	root.header.Set("Date", time.Now().Format(time.RFC1123Z))
	root.header.Set("From", s.from.String())
	root.header.Set("To", recipient.String())
	if s.replyTo != nil {
		root.header.Set("Reply-To", s.replyTo.String())
	}
	if encoded := encodeSubject(message.Subject); encoded == message.Subject {
		root.header.Set("Subject", encoded)
	} else {
		// Set folds plain text, but would leave encoded words on one line of up to 998 characters.
		root.header.AddRaw([]byte("Subject: " + encoded + "\r\n"))
	}
	root.header.Set("Message-ID", "<"+message.MessageID+">")
	root.header.Set(OriginalMessageIDHeader, "<"+message.MessageID+">")
	root.header.Set("Auto-Submitted", "auto-generated")

	built := envelope{sender: formatPath(s.from), recipient: formatPath(recipient), root: root}
	if s.dkimKey != nil {
		if built.signature, err = s.computeSignature(built); err != nil {
			return envelope{}, &SendError{Cause: UnknownCause, stage: stageCompose, err: err}
		}
	}
	return built, nil
}

// formatPath returns address without its display name, as MAIL FROM and RCPT TO take it.
func formatPath(address *netmail.Address) string {
	return (&netmail.Address{Address: address.Address}).String()
}

func buildBody(message Message) part {
	text := buildMultipart("multipart/alternative", buildTextPart("text/plain", message.Text), buildTextPart("text/html", message.HTML))
	if len(message.Attachments) == 0 {
		return text
	}
	body := buildMultipart("multipart/mixed", text)
	for _, attachment := range message.Attachments {
		file := part{openContent: attachment.Open}
		file.header.SetContentType(attachment.ContentType, map[string]string{"name": attachment.FileName})
		file.header.SetContentDisposition("attachment", map[string]string{"filename": attachment.FileName})
		file.header.Set("Content-Transfer-Encoding", "base64")
		body.children = append(body.children, file)
	}
	return body
}

// buildMultipart chooses the boundary, so that the signer and the relay get the same bytes.
func buildMultipart(mediaType string, children ...part) part {
	built := part{children: children}
	built.header.SetContentType(mediaType, map[string]string{"boundary": rand.Text()})
	return built
}

func buildTextPart(mediaType, content string) part {
	built := part{openContent: func() (io.ReadCloser, error) { return io.NopCloser(strings.NewReader(content)), nil }}
	built.header.SetContentType(mediaType, map[string]string{"charset": "UTF-8"})
	built.header.Set("Content-Transfer-Encoding", "quoted-printable")
	return built
}

// runesPerEncodedWord keeps a word of 4-byte runes within the 75 characters that RFC 2047 allows.
const runesPerEncodedWord = 11

// encodeSubject returns subject as it is, or as RFC 2047 encoded words on folded lines. Package mime leaves an ASCII
// subject as it is, so a mail client would decode "=?" in a user's name into other text. Such a subject is encoded too.
func encodeSubject(subject string) string {
	if !strings.Contains(subject, "=?") {
		return strings.ReplaceAll(mime.QEncoding.Encode("UTF-8", subject), "?= =?", "?=\r\n =?")
	}
	var words []string
	for chunk := range slices.Chunk([]rune(subject), runesPerEncodedWord) {
		words = append(words, "=?UTF-8?b?"+base64.StdEncoding.EncodeToString([]byte(string(chunk)))+"?=")
	}
	return strings.Join(words, "\r\n ")
}

func (s *SMTPSender) computeSignature(unsigned envelope) (string, error) {
	signer, err := dkim.NewSigner(&dkim.SignOptions{
		Domain:                 s.config.DKIMDomain,
		Selector:               s.config.DKIMSelector,
		Signer:                 s.dkimKey,
		HeaderCanonicalization: dkim.CanonicalizationRelaxed,
		BodyCanonicalization:   dkim.CanonicalizationRelaxed,
		HeaderKeys:             []string{"From", "Reply-To", "To", "Subject", "Date", "Message-ID", "Content-Type", "MIME-Version"},
	})
	if err != nil {
		return "", err
	}
	if err := errors.Join(unsigned.write(signer), signer.Close()); err != nil {
		return "", err
	}
	return signer.Signature(), nil
}

// write writes the same bytes at each call.
func (e envelope) write(output io.Writer) error {
	buffered := bufio.NewWriter(output)
	_, _ = buffered.WriteString(e.signature) // Flush repeats the error.
	writer, err := gomessage.CreateWriter(buffered, e.root.header)
	if err != nil {
		return err
	}
	return errors.Join(e.root.writeBody(writer), buffered.Flush())
}

// writeBody closes writer unless it returns an error.
func (p part) writeBody(writer *gomessage.Writer) error {
	for _, child := range p.children {
		childWriter, err := writer.CreatePart(child.header)
		if err != nil {
			return err
		}
		if err := child.writeBody(childWriter); err != nil {
			return err
		}
	}
	if p.openContent != nil {
		content, err := p.openContent()
		if err != nil {
			return err
		}
		defer content.Close()
		if _, err := io.Copy(writer, content); err != nil {
			return err
		}
	}
	return writer.Close()
}
