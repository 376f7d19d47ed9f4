package mail

import (
	"embed"
	"encoding/base64"
	"fmt"
	htmltemplate "html/template"
	"slices"
	"strings"
	texttemplate "text/template"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/locale"
)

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

// CreateField returns a Field whose label is the catalogue entry "fact.<labelKey>".
func CreateField(language locale.Locale, labelKey string, lines ...string) Field {
	return Field{Label: language.Translate("fact." + labelKey), Lines: lines}
}

// CreateNewAddressField returns newAddress in postal order, emphasized.
func CreateNewAddressField(language locale.Locale, newAddress address.Address) Field {
	field := CreateField(language, "newAddress", address.FormatLines(newAddress, string(language))...)
	field.Emphasized = true
	return field
}

// runesPerEncodedWord keeps a word of 4-byte runes within the 75 characters that RFC 2047 allows.
const runesPerEncodedWord = 11

// escapeEncodedWords encodes a subject that contains the start of an RFC 2047 encoded word. Package mime leaves an
// ASCII subject as it is, so a mail client would decode such text in a user's name into other text.
func escapeEncodedWords(subject string) string {
	if !strings.Contains(subject, "=?") {
		return subject
	}
	var words []string
	for chunk := range slices.Chunk([]rune(subject), runesPerEncodedWord) {
		words = append(words, "=?UTF-8?b?"+base64.StdEncoding.EncodeToString([]byte(string(chunk)))+"?=")
	}
	return strings.Join(words, " ")
}
