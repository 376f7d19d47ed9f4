package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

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
