// Package text normalizes, validates and folds what users type. The app applies the same rules, and both sides
// run the cases in the repository's testdata directory.
package text

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"readdress.app/server/internal/apperror"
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

const (
	apostrophes = "'`´‘’ʼ′"
	// iotaSubscript is the one mark that case folding turns into a letter, which a search would then keep.
	iotaSubscript = '\u0345'
)

// baseLetterReplacer covers the letters that users type without their stroke or ligature, and that Unicode does
// not decompose.
var baseLetterReplacer = strings.NewReplacer("æ", "ae", "đ", "d", "ı", "i", "ł", "l", "ø", "o", "œ", "oe")

// FoldCase returns a key that is equal for values that differ only in case or in Unicode normalization form.
func FoldCase(value string) string {
	// cases.Fold swaps the two cases of Cherokee letters instead of unifying them, so its input is lower case.
	return norm.NFC.String(cases.Fold().String(strings.ToLower(norm.NFD.String(value))))
}

// FoldForIdentity removes the differences that leave a name the same: case, width, apostrophes, format characters
// and spacing. It keeps marks, which distinguish かき from かぎ, and Hòa from Hóa.
func FoldForIdentity(value string) string {
	return strings.Join(strings.Fields(foldWithout(isIgnoredInIdentity, value)), " ")
}

// FoldForSearch is FoldForIdentity that also removes marks, strokes and ligatures.
func FoldForSearch(value string) string {
	folded := foldWithout(func(r rune) bool { return unicode.Is(unicode.Mn, r) || isIgnoredInIdentity(r) }, value)
	return strings.Join(strings.Fields(baseLetterReplacer.Replace(folded)), " ")
}

// foldWithout folds the case and the width of value, and removes the code points for which isIgnored is true.
func foldWithout(isIgnored func(rune) bool, value string) string {
	dropIgnored := func(r rune) rune {
		if isIgnored(r) {
			return -1
		}
		return r
	}
	// The first pass removes U+00B4, which NFKD would turn into a space and an accent.
	decomposed := norm.NFKD.String(strings.Map(dropIgnored, value))
	return FoldCase(strings.Map(dropIgnored, decomposed))
}

func isIgnoredInIdentity(r rune) bool {
	return unicode.Is(unicode.Cf, r) || strings.ContainsRune(apostrophes, r) || r == iotaSubscript ||
		(unicode.IsControl(r) && !unicode.IsSpace(r))
}

// ValidateLine returns value after Normalize, and records at most one error for it under path. minLength and
// maxLength are inclusive counts of code points; a minLength of 0 makes the value optional.
func ValidateLine(fieldErrors apperror.FieldErrors, path, value string, minLength, maxLength int) string {
	return validateWith(Normalize, fieldErrors, path, value, minLength, maxLength)
}

// ValidateName is ValidateLine for a required name, which it returns after NormalizeName.
func ValidateName(fieldErrors apperror.FieldErrors, path, value string, maxLength int) string {
	return validateWith(NormalizeName, fieldErrors, path, value, 1, maxLength)
}

// ValidateParagraphs is ValidateLine for a value that keeps its line breaks.
func ValidateParagraphs(fieldErrors apperror.FieldErrors, path, value string, minLength, maxLength int) string {
	return validateWith(NormalizeParagraphs, fieldErrors, path, value, minLength, maxLength)
}

// ValidateQuery is ValidateLine for a search's optional parameter "query", which may be as long as an email address.
func ValidateQuery(fieldErrors apperror.FieldErrors, query string) string {
	return ValidateLine(fieldErrors, "query", query, 0, maxEmailLength)
}

func validateWith(
	normalize func(string) (string, bool),
	fieldErrors apperror.FieldErrors, path, value string, minLength, maxLength int,
) string {
	normalized, ok := normalize(value)
	switch length := utf8.RuneCountInString(normalized); {
	case !ok:
		fieldErrors.Add(path, apperror.FieldInvalidCharacters)
	case length == 0 && minLength > 0:
		fieldErrors.Add(path, apperror.FieldRequired)
	case length < minLength:
		fieldErrors.Add(path, apperror.FieldTooShort)
	case length > maxLength:
		fieldErrors.Add(path, apperror.FieldTooLong)
	}
	return normalized
}
