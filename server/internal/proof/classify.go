package proof

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"readdress.app/server/internal/sliceutil"
)

// tokenKind is the role of a token in an address.
type tokenKind int

const (
	// kindWord is part of a name, or any word that the vocabulary lacks.
	kindWord tokenKind = iota
	// kindKeyword is a street type or a qualifier such as North.
	kindKeyword
	// kindIdentifier is a house, flat or postal number, or a letter or word that stands for one.
	kindIdentifier
	// kindLabel is a word such as Flat or Floor, next to its identifier.
	kindLabel
	// kindFiller may be absent on either side.
	kindFiller
)

var (
	ordinalPattern      = regexp.MustCompile(`^(\d+)(?:st|nd|rd|th|er|ere|eme)$`)
	floorOrdinalPattern = regexp.MustCompile(`^(\d+)(?:st|nd|rd|th|er|eme|e|o|a)$`)
)

// classifyTokens returns a copy of tokens with their kinds. Tokens are paired by their keys, so a misjudged kind does
// not prevent a match of equal text.
func classifyTokens(tokens []token) []token {
	tokens = splitCompounds(tokens)
	for index := range tokens {
		switch current := &tokens[index]; {
		case current.line != nil && current.endsLabel && !slices.ContainsFunc(getSegment(tokens, index), token.hasDigit):
			// The name of a form's field is no part of the address.
			segment := getSegment(tokens, index)
			for segmentIndex := range segment {
				segment[segmentIndex].kind = kindFiller
			}
		case isInitial(tokens, index):
			current.kind = kindWord
		case isUnitLabel(tokens, index):
			current.kind = kindLabel
		case isNumberSign(tokens, index):
			current.kind = kindFiller
		case isIdentifier(tokens, index):
			current.kind = kindIdentifier
			if isFloorLabel(getNextInSegment(tokens, index)) {
				current.key = floorOrdinalPattern.ReplaceAllString(current.key, "$1")
			}
		default:
			current.kind = getWordKind(current.key)
		}
	}
	return tokens
}

// isNumberSign accepts the last letter of the Italian "n. 15" and the Czech "č. p. 52".
func isNumberSign(tokens []token, index int) bool {
	current, previous := tokens[index], getPreviousInSegment(tokens, index)
	return current.isLetter() && current.isDotted && getNextInSegment(tokens, index).hasDigit() && !previous.isIdentifier() &&
		(current.key == "n" || current.key == "p" && previous.key == "c")
}

// isInitial accepts the E of "Via E. Fermi", which is no direction.
func isInitial(tokens []token, index int) bool {
	current, previous := tokens[index], getPreviousInSegment(tokens, index)
	return current.isLetter() && current.isDotted && isStreetType(previous) && !getPreviousInSegment(tokens, index-1).isCased() && getNextInSegment(tokens, index).isCased()
}

// isUnitLabel accepts the words of "Flat No. 4", "2nd Floor" and "Basement Flat", but not that of "Portal Way".
func isUnitLabel(tokens []token, index int) bool {
	current, previous, next := tokens[index], getPreviousInSegment(tokens, index), getNextInSegment(tokens, index)
	// Short labels are ordinary words of other languages, as in "known as 9 Cobden Terrace".
	isProse := current.isShortPlainWord() && previous.isLowerCase() && previous.kind == kindWord
	if !unitLabels.has(current.key) || isProse {
		return false
	}
	if current.isLetter() {
		// A capital without a full stop is usually part of the number, except the Australian U and L of unit and level.
		isAustralian := (current.key == "u" || current.key == "l") && previous.key == "" && next.separator == separatorSpace
		return next.hasDigit() && (current.isDotted || current.isLowerCase() || isAustralian) && previous.kind != kindLabel
	}
	precedesNumber := next.hasDigit() || fillers.has(next.key) && getNextInSegment(tokens, index+1).hasDigit()
	precedesName := next.isLetter() || unitNames.has(next.key) || isFlatWord(current) && next.isTwoLetterCode()
	followsNumber := previous.isIdentifier() && !unitNames.has(current.key) && (next.key == "" || isFloorLabel(current) || current.isUnspaced())
	return precedesNumber || precedesName || followsNumber
}

// isIdentifier needs the kinds of the tokens before index.
func isIdentifier(tokens []token, index int) bool {
	current, previous, next := tokens[index], getPreviousInSegment(tokens, index), getNextInSegment(tokens, index)
	precedesWord := next.key != "" && !next.isLetter() && (!next.hasDigit() || ordinalPattern.MatchString(next.key))
	isPlainCapital := current.isLetter() && !current.isLowerCase() && !current.isDotted
	switch {
	case current.hasDigit():
		// An ordinal names a street, as in "38th St", unless it counts floors.
		namesStreet := ordinalPattern.MatchString(current.key) || isDateInStreetName(tokens, index)
		return !precedesWord || isFloorLabel(next) || !namesStreet
	case !current.isLetter() && !unitNames.has(current.key):
		// The PH of "Apt PH", and the bis of "5 bis".
		isFlatCode := isFlatWord(previous) && previous.kind == kindLabel && current.isTwoLetterCode()
		return isFlatCode || previous.isIdentifier() && numberSuffixes.has(current.key)
	case previous.kind == kindLabel, !current.isLetter() && (isFloorLabel(next) || isFlatWord(next)):
		return true
	case previous.isIdentifier():
		// Neither the direction in "1840 N Juniper" nor the preposition in "5 w Krakowie" is part of the number.
		return !precedesWord || current.separator == separatorHyphen || unitLabels.has(next.key) ||
			isPlainCapital && getWordKind(current.key) == kindWord
	case previous.key == "" && next.key == "":
		return true
	case current.isLetter():
		// The B of "B 12".
		return isPlainCapital && next.hasDigit() && !precedesWord && !fillers.has(current.key)
	default:
		// The first word of "Bajo Izquierda" and "Bajo-2".
		return previous.key == "" && (unitNames.has(next.key) || next.hasDigit() && next.separator == separatorHyphen)
	}
}

// isDateInStreetName accepts the number of "ul. 3 Maja" and "Av. 18 de Julio".
func isDateInStreetName(tokens []token, index int) bool {
	previous, month := getPreviousInSegment(tokens, index), getNextInSegment(tokens, index)
	if month.key == "de" {
		month = getNextInSegment(tokens, index+1)
	}
	return isStreetType(previous) && previous.startsSegment() && month.getLength() > 2 && !month.hasDigit() &&
		getWordKind(month.key) == kindWord && !unitLabels.has(month.key)
}

// getCompoundStem returns the "linden" of "lindenstrasse", or key if it has no street type.
func getCompoundStem(key string) string {
	const minStemLength = 3
	for _, suffix := range compoundSuffixes {
		if stem, found := strings.CutSuffix(key, suffix); found && len(stem) >= minStemLength {
			return stem
		}
	}
	return key
}

// isCompoundAbbreviation accepts "Storg." for Storgatan and "Kirkevn." for Kirkeveien.
func isCompoundAbbreviation(short, long token) bool {
	if !short.isDotted {
		return false
	}
	stem := getCompoundStem(long.key)
	suffix, found := strings.CutPrefix(short.key, stem)
	return found && streetTypes.areEquivalent(suffix, long.key[len(stem):])
}

// splitCompounds returns a copy of tokens in which "lindenstrasse" is "linden" and "strasse".
func splitCompounds(tokens []token) []token {
	split := make([]token, 0, len(tokens))
	for _, current := range tokens {
		if key := getCompoundStem(current.key); key != current.key {
			stem := current
			stem.key, stem.isDotted = key, false
			split, current.key, current.separator = append(split, stem), current.key[len(key):], separatorHyphen
		}
		split = append(split, current)
	}
	return split
}

func getWordKind(key string) tokenKind {
	switch {
	case streetTypes.has(key), qualifiers.has(key):
		return kindKeyword
	case fillers.has(key):
		return kindFiller
	default:
		return kindWord
	}
}

// isFlatWord excludes the other words of unitLabels, many of which are also ordinary words.
func isFlatWord(current token) bool {
	return slices.Contains([]string{"flat", "apartment", "apt", "unit"}, current.key)
}

func isFloorLabel(current token) bool {
	return unitLabels.areEquivalent(current.key, "floor") && !current.isLetter()
}

func isStreetType(current token) bool {
	return current.kind == kindKeyword && streetTypes.has(current.key)
}

func isBuildingType(current token) bool { return buildingTypes.has(current.key) }

func (t token) isIdentifier() bool { return t.kind == kindIdentifier }

func (t token) isTwoLetterCode() bool { return t.getLength() == 2 && !fillers.has(t.key) }

// isOptional accepts a filler, and a street type that its language omits as the default. The C of "27 C Larch Road" and
// "Avenue C" is no Calle.
func (t token) isOptional() bool {
	isBareLetter := len(t.key) == 1 && !t.isDotted && !t.startsSegment()
	return t.kind == kindFiller || t.kind == kindKeyword && defaultStreetTypes.has(t.key) && !isBareLetter
}

// getValue returns key without leading zeros and an ordinal suffix.
func (t token) getValue() string {
	value := strings.TrimLeft(t.key, "0")
	if suffix := strings.TrimLeftFunc(value, unicode.IsDigit); suffix != "" && suffix != value {
		return ordinalPattern.ReplaceAllString(value, "$1")
	}
	return value
}

// areSameToken reports whether a and b are equal, or one abbreviates the other.
func areSameToken(a, b token) bool {
	first, second := a.getValue(), b.getValue()
	if first == second || a.isLetter() && b.isLetter() {
		return first == second
	}
	return slices.ContainsFunc(abbreviations, func(s synonyms) bool { return s.areEquivalent(first, second) }) ||
		isAbbreviation(a, b) || isAbbreviation(b, a)
}

// isAbbreviation reports whether short is a prefix or a contraction of long, such as "Mah." of Mahallesi and "Jl" of
// Jalan. Only the vocabulary abbreviates a direction or expands a street type, so Rd is not Ridge.
func isAbbreviation(short, long token) bool {
	const maxLength = 6
	if short.key == "" || len(short.key) >= len(long.key) || short.key[0] != long.key[0] {
		return false
	}
	shortRunes, longRunes := []rune(short.key), []rune(long.key)
	if len(shortRunes) > maxLength || shortRunes[0] != longRunes[0] || !short.isCased() || short.isUnspaced() ||
		short.isIdentifier() || long.hasDigit() || short.kind == kindKeyword && qualifiers.has(short.key) || qualifiers.has(long.key) {
		return false
	}
	isKnown := func(t token) bool { return streetTypes.has(t.key) || unitLabels.has(t.key) }
	if isKnown(long) && (isKnown(short) || short.isLetter()) || streetTypes.has(short.key) && !short.isLetter() {
		return false
	}
	for _, letter := range longRunes {
		if len(shortRunes) > 0 && shortRunes[0] == letter {
			shortRunes = shortRunes[1:]
		}
	}
	// Without a full stop, Mill is a word of its own and no Miller, and Pace is no Place.
	startsKnownWord := strings.HasPrefix(long.key, short.key) && (isKnown(long) || districtLabels.has(long.key))
	return len(shortRunes) == 0 && (short.isDotted || short.isLetter() || hasOnlyConsonants(short.key) || startsKnownWord)
}

func hasOnlyConsonants(key string) bool { return strings.Trim(key, "bcdfghjklmnpqrstvwxz") == "" }

func containsToken(tokens []token, other token) bool {
	return slices.ContainsFunc(tokens, func(t token) bool { return areSameToken(t, other) })
}

func subtractWords(words, removed []token) []token {
	return sliceutil.Filter(words, func(t token) bool { return !containsToken(removed, t) })
}
