// Package text normalizes, validates and folds what users type. The app applies the same rules, and both sides
// run the cases in the repository's testdata directory.
package text

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

var (
	lineBreakPattern     = regexp.MustCompile(`\r\n|[\v\f\r\x{85}\x{2028}\x{2029}]`)
	lineSeparatorPattern = regexp.MustCompile(`[\n\t]+`)
)

// Normalize is NormalizeParagraphs for a single-line value: each run of line breaks and tabs becomes one space.
func Normalize(value string) (string, bool) {
	normalized, ok := NormalizeParagraphs(value)
	return lineSeparatorPattern.ReplaceAllLiteralString(normalized, " "), ok
}

// NormalizeName is Normalize for the name of a person or an institution: each run of white space becomes one space.
func NormalizeName(value string) (string, bool) {
	normalized, ok := Normalize(value)
	return strings.Join(strings.Fields(normalized), " "), ok
}

// NormalizeParagraphs returns value in NFC, trimmed of Unicode white space, with a line feed for each line break.
// A value without a visible character becomes empty. The second result is false if value is not UTF-8 or contains
// a control character other than a line break or a tab.
func NormalizeParagraphs(value string) (string, bool) {
	if !strings.ContainsFunc(value, isVisible) {
		return "", true
	}
	normalized := norm.NFC.String(strings.TrimSpace(lineBreakPattern.ReplaceAllLiteralString(value, "\n")))
	return normalized, utf8.ValidString(normalized) && !strings.ContainsFunc(normalized, isRefusedControl)
}

func isVisible(r rune) bool {
	return !unicode.In(r, unicode.White_Space, unicode.Cf)
}

func isRefusedControl(r rune) bool {
	return unicode.IsControl(r) && r != '\n' && r != '\t'
}
