package locale

import (
	"io/fs"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/nicksnyder/go-i18n/v2/i18n"
)

var placeholderPattern = regexp.MustCompile(`{{[^}]*}}`)

type messageSignature struct {
	Placeholders []string
	HasSingular  bool
}

func loadMessageSignatures(t *testing.T, language Locale) map[string]messageSignature {
	t.Helper()
	paths, err := fs.Glob(catalogueFiles, "catalogues/*."+string(language)+".json")
	if err != nil {
		t.Fatal(err)
	}
	signatures := map[string]messageSignature{}
	for _, path := range paths {
		file, err := i18n.NewBundle(bundle.LanguageTags()[0]).LoadMessageFileFS(catalogueFiles, path)
		if err != nil {
			t.Fatal(err)
		}
		for _, message := range file.Messages {
			if _, isDuplicate := signatures[message.ID]; isDuplicate || message.Other == "" {
				t.Errorf("%s: message %s is duplicated or empty", path, message.ID)
			}
			placeholders := placeholderPattern.FindAllString(message.Other, -1)
			slices.Sort(placeholders)
			signatures[message.ID] = messageSignature{slices.Compact(placeholders), message.One != ""}
		}
	}
	return signatures
}

func TestCataloguesHaveTheSameMessagesAndPlaceholders(t *testing.T) {
	expected := loadMessageSignatures(t, English)
	for _, language := range supportedLocales {
		if diff := cmp.Diff(expected, loadMessageSignatures(t, language)); diff != "" {
			t.Errorf("catalogues differ (-en +%s):\n%s", language, diff)
		}
	}
}

func TestNegotiatePicksASupportedLanguage(t *testing.T) {
	for _, testCase := range []struct {
		preferences []string
		expected    Locale
	}{
		{[]string{"es"}, Spanish},
		{[]string{"es-MX"}, Spanish},
		{[]string{"de"}, English},
		{[]string{"not a tag"}, English},
		{[]string{"", "fr;q=0.9, es;q=0.8, en;q=0.5"}, Spanish},
		{[]string{"en", "es"}, English},
	} {
		if actual := Negotiate(testCase.preferences...); actual != testCase.expected {
			t.Errorf("Negotiate(%q) = %s, expected %s", testCase.preferences, actual, testCase.expected)
		}
	}
}

func TestFormatDateSpellsTheMonth(t *testing.T) {
	date := time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC)
	for language, expected := range map[Locale]string{English: "1 February 2027", Spanish: "1 de febrero de 2027"} {
		if actual := language.FormatDate(date); actual != expected {
			t.Errorf("FormatDate in %s = %q, expected %q", language, actual, expected)
		}
	}
}

func TestFormatDurationRoundsUp(t *testing.T) {
	for duration, expected := range map[time.Duration]string{
		time.Millisecond: "1 second",
		30 * time.Second: "30 seconds",
		61 * time.Second: "2 minutes",
		time.Hour:        "1 hour",
		90 * time.Minute: "2 hours",
	} {
		if actual := English.FormatDuration(duration); actual != expected {
			t.Errorf("FormatDuration(%s) = %q, expected %q", duration, actual, expected)
		}
	}
}
