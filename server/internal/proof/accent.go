package proof

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/text"
)

const (
	// maxMisreadAccentConfidence is below that of a clearly printed word without accents, which is 95 or 96.
	maxMisreadAccentConfidence = 94
	// A shorter word would match the letters of a house number.
	minAccentedWordLength = 3
	// minAmbiguousWordLength keeps short names apart that differ in one consonant, as Mićić and Mitić do.
	minAmbiguousWordLength = 6
	// maxAccentedWordCount bounds the work for each word of a page.
	maxAccentedWordCount = 32
)

// Recognition reads a letter that its languages lack as the base letter, or as a glyph with the outline of the base
// letter and a mark, whichever mark it is. These patterns are therefore indexed by the folded letter. None has a plain
// vowel for another, which would make Miller of Müller, or a capital, which would make Tošić of Ćosić.
var markedLetterPatterns = map[string]string{
	"a": `[d4]`, "c": `[é¢]`, "e": `é`, "n": `[fi]i`, "o": `[d6ég@]`, "u": `[it]i|t`,
	"ae": `ee`, "ss": `[Bb8&]|f[sg]`, "þ": `[bPp]`, "ð": `[doé]`,
}

// tallShapePattern matches what an i or a consonant with a mark can resemble. It can spell another real word.
const tallShapePattern = `[fgkt258&$§£€¥]|ri`

// compoundSuffixPattern finds the stem of "Körnerstraße", which a document may have with another form of the suffix.
var compoundSuffixPattern = regexp.MustCompile(`(?i)^(.{3,}?)(?:straße|` + strings.Join(compoundSuffixes, "|") + `)$`)

// accentedWord is a typed word with a letter outside ASCII. pattern matches the ways in which recognition misreads it.
type accentedWord struct {
	// typed is in upper case, because isWholeName takes a word in lower case for no name.
	typed   string
	pattern *regexp.Regexp
}

func listAccentedWords(query Query) (words []accentedWord) {
	values := slices.Clone(query.Names)
	for _, value := range []*address.Address{query.NewAddress, query.CurrentAddress} {
		if value != nil {
			values = append(values, value.Line1, value.City, optional.GetOrZero(value.Line2))
		}
	}
	for _, current := range tokenizeField(strings.Join(values, " "), "") {
		stem := compoundSuffixPattern.ReplaceAllString(current.original, "$1")
		length := utf8.RuneCountInString(stem)
		if length >= minAccentedWordLength && length < len(stem) && !current.hasDigit() && len(words) < maxAccentedWordCount {
			words = append(words, newAccentedWord(stem))
		}
	}
	return words
}

func newAccentedWord(typed string) accentedWord {
	var pattern strings.Builder
	for _, letter := range typed {
		base := text.FoldForSearch(string(letter))
		readings := "(?i:" + regexp.QuoteMeta(base) + "|" + regexp.QuoteMeta(string(letter)) + ")"
		if letter >= utf8.RuneSelf {
			if marked, found := markedLetterPatterns[base]; found {
				readings += "|" + marked
			}
			if utf8.RuneCountInString(typed) >= minAmbiguousWordLength && !strings.ContainsAny(base, "aeou") {
				readings += "|" + tallShapePattern
			}
			// The letter can also be read twice, as in "Gy6ér" for Győr and "KestuCcio" for Kęstučio.
			readings = "(?:" + readings + ")(?:[é¢]|" + regexp.QuoteMeta(base) + ")?"
		}
		pattern.WriteString("(?:" + readings + ")")
	}
	return accentedWord{typed: strings.ToUpper(typed), pattern: regexp.MustCompile(pattern.String())}
}

// restoreAccents returns the text of word, with the typed spelling of each of accentedWords that recognition has misread.
func restoreAccents(word Word, accentedWords []accentedWord) string {
	restored := word.Text
	if word.Confidence <= maxMisreadAccentConfidence {
		for _, accented := range accentedWords {
			restored = accented.pattern.ReplaceAllLiteralString(restored, accented.typed)
		}
	}
	return restored
}
