// Package mail composes emails in the app's layout and sends them by SMTP.
package mail

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"io"
	"net/url"
	"strings"
	texttemplate "text/template"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/locale"
)

// OriginalMessageIDHeader repeats the Message-ID, which some relays replace. A bounce returns both headers.
const OriginalMessageIDHeader = "X-Readdress-Message-ID"

// Message is an email to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
	// MessageID has no angle brackets. A retry passes the same value, so that the recipient's server can
	// discard a duplicate. If it is empty, the sender generates one.
	MessageID   string
	Attachments []Attachment
	// IsInteractive means that a user is waiting for the message, so it may use the reserved connection, and its send
	// ends after interactiveTimeout.
	IsInteractive bool
}

// Attachment is a file that is streamed into a message.
type Attachment struct {
	// FileName must be ASCII: some mail clients garble an encoded name.
	FileName    string
	ContentType string
	// Open returns the same bytes at each call. It is called for the signature, and for each connection that is tried.
	Open func() (io.ReadCloser, error)
}

// JobTimeout bounds every job that sends an email. It exceeds the sender's timeout, and River's
// RescueStuckJobsAfter must exceed it, or a second replica could repeat a send that is still running.
const JobTimeout = 3 * time.Minute

// FormatMessageID returns a Message-ID that is the same for every attempt of a job.
func FormatMessageID(publicURL, kind string, id uuid.UUID, sequence int32) string {
	host := "localhost"
	if parsedURL, err := url.Parse(publicURL); err == nil {
		host = parsedURL.Hostname()
	}
	return fmt.Sprintf("%s.%s.%d@%s", kind, id, sequence, host)
}

// Content is what an email says. Every string is plain text: Compose escapes it for HTML.
type Content struct {
	Locale  locale.Locale
	Subject string
	Heading string
	Blocks  []Block
	// Footer says why the recipient got the email.
	Footer string
}

// Block is one element of the body. Exactly one field is set.
type Block struct {
	Paragraph  string
	Subheading string
	// Code is a value to type or read aloud, set large.
	Code string
	// Note is set apart from the body, with its line breaks kept.
	Note   string
	Fields []Field
	Button *Button
}

// Field is a labelled value of one or more lines.
type Field struct {
	Label      string
	Lines      []string
	Emphasized bool
}

// Button is the email's link. Its URL is also printed, so that the recipient can check the host.
type Button struct {
	Label string
	URL   string
}

// layoutView is the value of the templates' dot.
type layoutView struct {
	Content
	Operator config.Operator
	RunBy    string
}

//go:embed templates
var templateFiles embed.FS

var (
	htmlLayout = htmltemplate.Must(htmltemplate.New("layout.html.tmpl").
			Funcs(htmltemplate.FuncMap{"split": strings.Split}).
			ParseFS(templateFiles, "templates/layout.html.tmpl"))
	textLayout = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/layout.txt.tmpl"))
)

// Compose renders content as HTML and as plain text. The HTML loads no remote resource.
// The footer identifies operator, unless that is the zero value.
func Compose(operator config.Operator, recipient string, content Content) (Message, error) {
	view := layoutView{
		Content: content, Operator: operator, RunBy: content.Locale.Translate("operator.runBy", locale.Values{"Name": operator.Name}),
	}
	var htmlBody, textBody strings.Builder
	if err := htmlLayout.Execute(&htmlBody, view); err != nil {
		return Message{}, fmt.Errorf("render HTML email: %w", err)
	}
	if err := textLayout.Execute(&textBody, view); err != nil {
		return Message{}, fmt.Errorf("render plain-text email: %w", err)
	}
	return Message{To: recipient, Subject: content.Subject, Text: textBody.String(), HTML: htmlBody.String()}, nil
}

// CreateField returns a Field whose label is the catalogue entry "field.<labelKey>".
func CreateField(language locale.Locale, labelKey string, lines ...string) Field {
	return Field{Label: language.Translate("field." + labelKey), Lines: lines}
}

// CreateNewAddressField returns newAddress in postal order, emphasized.
func CreateNewAddressField(language locale.Locale, newAddress address.Address) Field {
	field := CreateField(language, "newAddress", address.FormatLines(newAddress, string(language))...)
	field.Emphasized = true
	return field
}
