package mail

import (
	"regexp"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"readdress.app/server/internal/config"
)

func composeMessage(t *testing.T, content Content) Message {
	t.Helper()
	message, err := Compose(config.Operator{}, recipient, content)
	if err != nil {
		t.Fatal(err)
	}
	return message
}

func TestMarkupStaysTextInHTML(t *testing.T) {
	const markup = "<img src=x>"

	message := composeMessage(t, Content{Subject: markup, Heading: markup, Footer: markup, Blocks: []Block{
		{Paragraph: markup}, {Subheading: markup}, {Code: markup}, {Note: markup},
		{Fields: []Field{{Label: markup, Lines: []string{markup}}}},
		{Button: &Button{Label: markup, URL: markup}},
	}})

	if strings.Contains(message.HTML, "<img") || !strings.Contains(message.HTML, "&lt;img src=x&gt;") {
		t.Errorf("markup is not escaped:\n%s", message.HTML)
	}
}

func TestPlainTextSeparatesBlocksWithBlankLines(t *testing.T) {
	message := composeMessage(t, Content{Heading: "Moved", Footer: "Why", Blocks: []Block{
		{Paragraph: "Smith & Sons"},
		{Fields: []Field{{Label: "From", Lines: []string{"12 Mill Lane", "Leeds"}}, {Label: "To", Lines: []string{"Bristol"}}}},
		{Button: &Button{Label: "Answer", URL: "https://readdress.example/a"}},
	}})

	expected := "Moved\n\nSmith & Sons\n\nFrom:\n12 Mill Lane\nLeeds\n\nTo:\nBristol\n\n" +
		"Answer:\nhttps://readdress.example/a\n\n--\nReaddress\nWhy\n"
	if diff := cmp.Diff(expected, message.Text); diff != "" {
		t.Error(diff)
	}
}

func TestWidthAndButtonPaddingAreSetOnTableCellsForOutlook(t *testing.T) {
	html := composeMessage(t, Content{Blocks: []Block{{Button: &Button{Label: "Answer", URL: "https://readdress.example"}}}}).HTML

	for _, pattern := range []string{`<td [^>]*width="560"`, `<td [^>]*mso-padding-alt:[^>]*>\s*<a `} {
		if !regexp.MustCompile(pattern).MatchString(html) {
			t.Errorf("no match for %s in:\n%s", pattern, html)
		}
	}
}
