package proof

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"readdress.app/server/internal/text"
)

const (
	unspacedScripts = `\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}\p{Thai}`
	spacedLetter    = `[^\PL` + unspacedScripts + `]`
)

// separator is what precedes a token, from the weakest to the strongest.
type separator int

const (
	separatorHyphen separator = iota
	separatorSpace
	separatorWrap
	separatorPunctuation
	separatorLine
	// separatorParagraph is a blank line, or the start of a labelled row of a table.
	separatorParagraph
)

// token is a run of letters and digits, typed or read.
type token struct {
	// original is as written, and key is folded for comparison.
	original, key string
	separator     separator
	// isDotted is true before a full stop or the slash of the Spanish "C/", and endsLabel before a colon.
	isDotted, endsLabel bool
	// line and words[firstWord:lastWord+1] locate a token that was read. field names the source of a typed one.
	line                *line
	firstWord, lastWord int
	field               Field

	// isName is true for a read token of a name that was asked for, or of its surname on a document without such a name.
	isName bool

	// classifyTokens sets kind.
	kind tokenKind
}

var (
	// tokenPattern matches a character of a script without spaces, a word without the number that follows it, any
	// other run, or a sign that stands for a word.
	tokenPattern = regexp.MustCompile(`[` + unspacedScripts + `]|` +
		spacedLetter + `{3}(?:` + spacedLetter + `|[\pM'’‘´])*|` +
		`(?:` + spacedLetter + `|\pN)(?:` + spacedLetter + `|[\pN\pM'’‘´])*|[#&]`)
	// contractionPattern matches the Italian "V.le" and "Sig.ra".
	contractionPattern   = regexp.MustCompile(`(?i)\b(v|p|c|l|sig|dott|gent)\.(le|za|zza|so|go|ra|ssa|mo|ma)\b`)
	abbreviationReplacer = strings.NewReplacer("n.º", "no ", "N.º", "no ", "nº", "no ", "Nº", "no ", "n°", "no ", "N°", "no ",
		"№", "no ", "º", " ", "ª", " ", "°", " ",
		"一丁目", "1丁目", "二丁目", "2丁目", "三丁目", "3丁目", "四丁目", "4丁目", "五丁目", "5丁目", "六丁目", "6丁目", "七丁目", "7丁目", "八丁目", "8丁目", "九丁目", "9丁目",
		"ʻ", "'", "ʼ", "'", "B-dul", "Bdul", "B-DUL", "BDUL", "пр-т", "прт", "пр-кт", "пркт", "straf&e", "straße")
	icelandicReplacer = strings.NewReplacer("þ", "th", "ð", "d")
	transliterator    = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "å", "aa", "ø", "oe", "þ", "th", "ð", "d", "đ", "dj")
)

// appendTokens adds the tokens of value, each a copy of template. pending precedes the first, and the returned
// separator follows the last.
func appendTokens(tokens []token, value string, template token, pending separator) ([]token, separator) {
	value = abbreviationReplacer.Replace(norm.NFC.String(value))
	if strings.Contains(value, ".") {
		value = contractionPattern.ReplaceAllString(value, "$1$2")
	}
	offset := 0
	readSeparator := func(end int) separator {
		if len(tokens) > 0 && strings.ContainsAny(value[offset:end], ":：") {
			last := &tokens[len(tokens)-1]
			// The colon of "No: 18" and "Flat: 4" is inside the address.
			if fillers.has(last.key) || unitLabels.has(last.key) {
				last.isDotted = true
				return separatorSpace
			}
			last.endsLabel = true
		}
		return getSeparator(value[offset:end])
	}
	for _, match := range tokenPattern.FindAllStringIndex(value, -1) {
		template.original, template.separator = value[match[0]:match[1]], max(pending, readSeparator(match[0]))
		template.isDotted = strings.HasPrefix(value[match[1]:], ".") || strings.HasPrefix(strings.ToLower(value[match[0]:]), "c/")
		if template.key = text.FoldForSearch(template.original); template.key != "" {
			tokens = append(tokens, template)
		}
		offset, pending = match[1], separatorHyphen
	}
	return tokens, max(pending, separatorSpace, readSeparator(len(value)))
}

func getSeparator(characters string) separator {
	switch {
	case strings.ContainsAny(characters, ",;:|·•()–—，、،：（）。"):
		return separatorPunctuation
	case characters == "" || characters == "-":
		return separatorHyphen
	default:
		return separatorSpace
	}
}

func tokenizeField(value string, field Field) []token {
	tokens, _ := appendTokens(nil, value, token{field: field}, separatorLine)
	return tokens
}

func tokenizeBlock(lines []*line, accentedWords []accentedWord) []token {
	var tokens []token
	pending := separatorParagraph
	for _, current := range lines {
		for index, word := range current.words {
			pending = max(pending, current.getSeparator(index))
			tokens, pending = appendTokens(tokens, restoreAccents(word, accentedWords), token{line: current, firstWord: index, lastWord: index}, pending)
		}
	}
	return tokens
}

func (t token) startsSegment() bool { return t.separator >= separatorPunctuation }

func (t token) hasDigit() bool { return strings.ContainsFunc(t.key, unicode.IsDigit) }

// isLetter reports whether t is one letter of a script that has initials.
func (t token) isLetter() bool {
	runes := []rune(t.key)
	return len(runes) == 1 && unicode.IsLower(runes[0])
}

func (t token) isUnspaced() bool {
	return startsWith(t.original, func(r rune) bool {
		return r > unicode.MaxLatin1 && unicode.In(r, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul, unicode.Thai)
	})
}

func (t token) isCased() bool { return startsWith(t.key, unicode.IsLower) }

func (t token) isCapitalized() bool { return startsWith(t.original, unicode.IsUpper) }

func (t token) isLowerCase() bool { return startsWith(t.original, unicode.IsLower) }

// isShortPlainWord accepts what can be an article or a preposition.
func (t token) isShortPlainWord() bool { return t.isLowerCase() && !t.isDotted && t.getLength() <= 2 }

func (t token) getLength() int { return utf8.RuneCountInString(t.key) }

func startsWith(value string, isInClass func(rune) bool) bool {
	first, _ := utf8.DecodeRuneInString(value)
	return isInClass(first)
}

func (t token) getWords() []Word { return t.line.words[t.firstWord : t.lastWord+1] }

func (t token) getConfidence() int {
	confidence := ExactConfidence
	for _, word := range t.getWords() {
		confidence = min(confidence, word.Confidence)
	}
	return confidence
}

// listSpellings returns the keys that a typed token can have in a document. There is no edit distance, which would
// make Maria of Mario.
func (t token) listSpellings() []string {
	return []string{t.key, icelandicReplacer.Replace(t.key), text.FoldForSearch(transliterator.Replace(strings.ToLower(t.original)))}
}

// respellTokens returns read with the spacing and the spelling of typed, wherever they are the same words.
func respellTokens(read, typed []token) []token {
	replacements := map[string][]token{}
	for index, current := range typed {
		if index > 0 && !current.startsSegment() && (!current.hasDigit() || !typed[index-1].hasDigit()) {
			replacements[typed[index-1].key+current.key] = typed[index-1 : index+1]
		}
	}
	for index, current := range typed {
		for _, spelling := range current.listSpellings() {
			replacements[spelling] = typed[index : index+1]
		}
	}

	var respelled []token
	for len(read) > 0 {
		joined, count := joinLongestMatch(read, replacements)
		read = read[count:]
		replacement, found := replacements[joined.key]
		if !found {
			replacement, found = replacements[transliterator.Replace(strings.ToLower(joined.original))]
		}
		if !found {
			replacement = []token{joined}
			if index := slices.IndexFunc(typed, func(t token) bool { return isCompoundAbbreviation(joined, t) || isCompoundAbbreviation(t, joined) }); index >= 0 {
				replacement = typed[index : index+1]
			}
		}
		for _, part := range replacement {
			joined.key = part.key
			respelled = append(respelled, joined)
			joined.separator = separatorSpace
		}
	}
	return respelled
}

// joinLongestMatch joins as many leading tokens as spell one key of replacements, and otherwise returns the first.
// It never joins two numbers, since 1/2 is not 12.
func joinLongestMatch(tokens []token, replacements map[string][]token) (longest token, count int) {
	const maxJoinedCount = 16
	longest, count = tokens[0], 1
	joined := longest
	for index := 1; index < min(len(tokens), maxJoinedCount) && tokens[index].separator <= separatorSpace; index++ {
		if tokens[index-1].hasDigit() && tokens[index].hasDigit() {
			break
		}
		joined.key += tokens[index].key
		if len(replacements[joined.key]) == 1 {
			longest.key, longest.lastWord, count = joined.key, tokens[index].lastWord, index+1
			longest.isDotted = tokens[index].isDotted
		}
	}
	return longest, count
}

// splitByLine returns the part of tokens, which are in reading order, on each line.
func splitByLine(tokens []token) (parts [][]token) {
	for len(tokens) > 0 {
		count := slices.IndexFunc(tokens, func(t token) bool { return t.line != tokens[0].line })
		if count < 0 {
			count = len(tokens)
		}
		parts, tokens = append(parts, tokens[:count]), tokens[count:]
	}
	return parts
}

// groupWordsByLine returns the words that tokens span on each line.
func groupWordsByLine(tokens []token) (groups [][]Word) {
	for _, part := range splitByLine(tokens) {
		groups = append(groups, part[0].line.words[part[0].firstWord:part[len(part)-1].lastWord+1])
	}
	return groups
}

// formatTokens returns the words of tokens as the document has them.
func formatTokens(tokens []token) string {
	return strings.Trim(joinWords(slices.Concat(groupWordsByLine(tokens)...)), " ,;:()")
}

func getBox(words []Word) Box {
	box := words[0].Box
	for _, word := range words {
		box = box.Union(word.Box)
	}
	return box
}

// getNextInSegment returns the zero token at the end of a segment, which is a line or a part between commas.
func getNextInSegment(tokens []token, index int) token {
	if index+1 >= len(tokens) || tokens[index+1].startsSegment() {
		return token{}
	}
	return tokens[index+1]
}

// getPreviousInSegment returns the zero token at the start of a segment.
func getPreviousInSegment(tokens []token, index int) token {
	if index <= 0 || tokens[index].startsSegment() {
		return token{}
	}
	return tokens[index-1]
}

// getSegment returns the segment that has tokens[index].
func getSegment(tokens []token, index int) []token {
	start, end := index, index+1
	for start > 0 && !tokens[start].startsSegment() {
		start--
	}
	for end < len(tokens) && !tokens[end].startsSegment() {
		end++
	}
	return tokens[start:end]
}
