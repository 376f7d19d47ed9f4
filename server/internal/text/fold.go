package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

const apostrophes = "'`´‘’ʼ′"

// baseLetterReplacer covers the letters that users type without their stroke or ligature, and that Unicode does
// not decompose.
var baseLetterReplacer = strings.NewReplacer("æ", "ae", "đ", "d", "ı", "i", "ł", "l", "ø", "o", "œ", "oe")

// FoldCase returns a key that is equal for values that differ only in case or in Unicode normalization form.
func FoldCase(value string) string {
	// cases.Fold swaps the two cases of Cherokee letters instead of unifying them, so its input is lower case.
	return norm.NFC.String(cases.Fold().String(strings.ToLower(norm.NFD.String(value))))
}

// FoldForSearch removes the differences that a search ignores: case, accents, width, apostrophes, format characters
// and spacing.
func FoldForSearch(value string) string {
	// The first pass removes U+00B4, which NFKD would turn into a space and an accent.
	decomposed := norm.NFKD.String(strings.Map(dropIgnoredInSearch, value))
	folded := FoldCase(strings.Map(dropIgnoredInSearch, decomposed))
	return strings.Join(strings.Fields(baseLetterReplacer.Replace(folded)), " ")
}

func dropIgnoredInSearch(r rune) rune {
	if unicode.In(r, unicode.Mn, unicode.Cf) || strings.ContainsRune(apostrophes, r) || (unicode.IsControl(r) && !unicode.IsSpace(r)) {
		return -1
	}
	return r
}
