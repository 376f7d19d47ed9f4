package proof

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"readdress.app/server/internal/text"
)

const (
	// minProseWordCount is the length from which a line is taken to wrap rather than to end.
	minProseWordCount = 9

	unspacedScripts = `\p{Han}\p{Hiragana}\p{Katakana}`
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
)

// token is a run of letters and digits, typed or read.
type token struct {
	// original is as written, and key is folded for comparison.
	original, key string
	separator     separator
	// line and words[firstWord:lastWord+1] locate a token that was read. field names the source of a typed one.
	line                *line
	firstWord, lastWord int
	field               Field

	// isName is true for a read token of a name that was asked for, or of its surname on a document without such a name.
	isName bool

	// classifyTokens sets these two.
	kind  tokenKind
	label unitLabel
}

var (
	// tokenPattern matches a character of a script without spaces, a word without the number that follows it, any
	// other run, or a sign that stands for a word.
	tokenPattern = regexp.MustCompile(`[` + unspacedScripts + `]|` +
		spacedLetter + `{3}(?:` + spacedLetter + `|[\pM'’‘´])*|` +
		`(?:` + spacedLetter + `|\pN)(?:` + spacedLetter + `|[\pN\pM'’‘´])*|[#&]`)
	abbreviationReplacer = strings.NewReplacer("n.º", "no ", "N.º", "no ", "nº", "no ", "Nº", "no ", "n°", "no ", "N°", "no ",
		"№", "no ", "º", " ", "ª", " ", "°", " ", "V.le", "Vle", "v.le", "vle", "V.LE", "VLE", "straf&e", "straße")
	transliterator = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "å", "aa", "ø", "oe", "þ", "th", "ð", "d")
)

// appendTokens adds the tokens of value, each a copy of template. pending precedes the first, and the returned
// separator follows the last.
func appendTokens(tokens []token, value string, template token, pending separator) ([]token, separator) {
	value = abbreviationReplacer.Replace(norm.NFC.String(value))
	offset := 0
	for _, match := range tokenPattern.FindAllStringIndex(value, -1) {
		template.original, template.separator = value[match[0]:match[1]], max(pending, getSeparator(value[offset:match[0]]))
		if template.key = text.FoldForSearch(template.original); template.key != "" {
			tokens = append(tokens, template)
		}
		offset, pending = match[1], separatorHyphen
	}
	return tokens, max(pending, separatorSpace, getSeparator(value[offset:]))
}

func getSeparator(characters string) separator {
	switch {
	case strings.ContainsAny(characters, ",;:|·•()–—，、،"):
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
	pending := separatorLine
	for _, current := range lines {
		for index, word := range current.words {
			tokens, pending = appendTokens(tokens, restoreAccents(word, accentedWords), token{line: current, firstWord: index, lastWord: index}, pending)
		}
		if pending = max(pending, separatorWrap); len(current.words) < minProseWordCount {
			pending = separatorLine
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

func (t token) getWords() []Word { return t.line.words[t.firstWord : t.lastWord+1] }

func (t token) getConfidence() int {
	confidence := ExactConfidence
	for _, word := range t.getWords() {
		confidence = min(confidence, word.Confidence)
	}
	return confidence
}

// join returns t extended by next, which is on the same line.
func (t token) join(next token) token {
	t.original, t.key, t.lastWord = t.original+next.original, t.key+next.key, next.lastWord
	return t
}

// listSpellings returns the keys that a typed token can have in a document. There is no edit distance, which would
// make Maria of Mario.
func (t token) listSpellings() []string {
	return []string{t.key, text.FoldForSearch(transliterator.Replace(strings.ToLower(t.original)))}
}

// respellTokens returns read with the spacing and the spelling of typed, wherever they are the same words.
func respellTokens(read, typed []token) []token {
	replacements := map[string][]token{}
	for index, current := range typed {
		if index > 0 && !current.startsSegment() && !current.hasDigit() && !typed[index-1].hasDigit() {
			replacements[typed[index-1].key+current.key] = typed[index-1 : index+1]
		}
	}
	for index, current := range typed {
		if !current.hasDigit() {
			for _, spelling := range current.listSpellings() {
				replacements[spelling] = typed[index : index+1]
			}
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
func joinLongestMatch(tokens []token, replacements map[string][]token) (longest token, count int) {
	const maxJoinedCount = 16
	longest, count = tokens[0], 1
	joined := longest
	for index := 1; index < min(len(tokens), maxJoinedCount) && tokens[index].separator <= separatorSpace; index++ {
		joined.key += tokens[index].key
		if len(replacements[joined.key]) == 1 {
			longest.key, longest.lastWord, count = joined.key, tokens[index].lastWord, index+1
		}
	}
	return longest, count
}

// groupWordsByLine returns the words that tokens, in reading order, span on each line.
func groupWordsByLine(tokens []token) [][]Word {
	var groups [][]Word
	for len(tokens) > 0 {
		count := slices.IndexFunc(tokens, func(t token) bool { return t.line != tokens[0].line })
		if count < 0 {
			count = len(tokens)
		}
		groups = append(groups, tokens[0].line.words[tokens[0].firstWord:tokens[count-1].lastWord+1])
		tokens = tokens[count:]
	}
	return groups
}

// formatTokens returns the words of tokens as the document has them.
func formatTokens(tokens []token) string {
	var texts []string
	for _, word := range slices.Concat(groupWordsByLine(tokens)...) {
		texts = append(texts, word.Text)
	}
	return strings.Trim(strings.Join(texts, " "), " ,;:()")
}

func getBox(words []Word) Box {
	box := words[0].Box
	for _, word := range words {
		box = box.Union(word.Box)
	}
	return box
}
