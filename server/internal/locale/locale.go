// Package locale translates the text of the hosted pages and the emails.
//
// Each area has one catalogue per language, catalogues/<area>.<language>.json, in go-i18n's format.
package locale

import (
	"cmp"
	"embed"
	"fmt"
	"io/fs"
	"log/slog"
	"math"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"readdress.app/server/internal/text"
)

// Locale is a supported language, as its ISO 639-1 code.
type Locale string

// The supported languages. English is the default.
const (
	English Locale = "en"
	Spanish Locale = "es"
)

// Values fills the {{.Name}} placeholders of a message. A right-to-left string is isolated from the words around it.
type Values map[string]any

//go:embed catalogues/*.json
var catalogueFiles embed.FS

var (
	supportedLocales = []Locale{English, Spanish}
	matcher          = language.NewMatcher([]language.Tag{language.English, language.Spanish})
	bundle           = mustLoadBundle()
	localizers       = map[Locale]*i18n.Localizer{
		English: i18n.NewLocalizer(bundle, string(English)),
		Spanish: i18n.NewLocalizer(bundle, string(Spanish)),
	}
)

func mustLoadBundle() *i18n.Bundle {
	loaded := i18n.NewBundle(language.English)
	paths, err := fs.Glob(catalogueFiles, "catalogues/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := loaded.LoadMessageFileFS(catalogueFiles, path); err != nil {
			panic(fmt.Errorf("load catalogue %s: %w", path, err))
		}
	}
	return loaded
}

// Parse returns the supported language of a BCP 47 tag such as es-MX, or English.
func Parse(tag string) Locale {
	return Negotiate(tag)
}

// Negotiate returns the best match for the first preference that has one, or English.
// A preference is a BCP 47 tag or an Accept-Language header.
func Negotiate(preferences ...string) Locale {
	_, index := language.MatchStrings(matcher, preferences...)
	return supportedLocales[index]
}

// Translate returns the message as plain text: the caller escapes it for HTML.
func (l Locale) Translate(messageID string, values ...Values) string {
	return l.localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: mergeValues(values)})
}

// TranslateCount returns the message's plural form for count, which also fills {{.Count}}.
func (l Locale) TranslateCount(messageID string, count int, values ...Values) string {
	data := mergeValues(values)
	data["Count"] = count
	return l.localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: data, PluralCount: count})
}

// FormatDate spells the month, so that day and month cannot be confused. It uses date's own time zone.
func (l Locale) FormatDate(date time.Time) string {
	month := l.Translate("date.month." + date.Month().String())
	return l.Translate("date.long", Values{"Day": date.Day(), "Month": month, "Year": date.Year()})
}

// FormatDuration rounds duration up to whole seconds, minutes or hours, so that a stated delay is never too short.
func (l Locale) FormatDuration(duration time.Duration) string {
	switch {
	case duration < time.Minute:
		return l.TranslateCount("duration.seconds", int(math.Ceil(duration.Seconds())))
	case duration < time.Hour:
		return l.TranslateCount("duration.minutes", int(math.Ceil(duration.Minutes())))
	default:
		return l.TranslateCount("duration.hours", int(math.Ceil(duration.Hours())))
	}
}

func (l Locale) localize(config *i18n.LocalizeConfig) string {
	message, err := cmp.Or(localizers[l], localizers[English]).Localize(config)
	if err != nil {
		slog.Error("translate message", "messageId", config.MessageID, "locale", l, "error", err)
		return config.MessageID
	}
	return message
}

func mergeValues(values []Values) Values {
	merged := Values{}
	for _, entries := range values {
		for name, value := range entries {
			if plainText, isString := value.(string); isString {
				value = text.Isolate(plainText)
			}
			merged[name] = value
		}
	}
	return merged
}

// messageIDsByReferenceLabel covers the category defaults of institutions.resolved_reference_label.
var messageIDsByReferenceLabel = map[string]string{
	"Account number":   "referenceLabel.account",
	"Policy number":    "referenceLabel.policy",
	"Reference number": "referenceLabel.reference",
	"Employee number":  "referenceLabel.employee",
	"Student number":   "referenceLabel.student",
	"Customer number":  "referenceLabel.customer",
}

// TranslateReferenceLabel translates a default label, which is stored in English, and returns any other unchanged.
func (l Locale) TranslateReferenceLabel(label string) string {
	if messageID, isDefault := messageIDsByReferenceLabel[label]; isDefault {
		return l.Translate(messageID)
	}
	return label
}
