package proof

import (
	"slices"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/sliceutil"
)

// typedAddress is an address prepared for comparison.
type typedAddress struct {
	values map[Field]string
	// words are the unclassified tokens of the lines and the city.
	words []token
	// street has both lines, and street[nameStart:nameEnd] is the name of the street.
	street             []token
	nameStart, nameEnd int
	anchorIndex        int
	city, region       []token
	postalCode         postalCode
}

func newTypedAddress(value address.Address) typedAddress {
	values := map[Field]string{FieldLine1: value.Line1, FieldLine2: optional.GetOrZero(value.Line2), FieldPostalCode: value.PostalCode}
	street := slices.Concat(tokenizeField(values[FieldLine1], FieldLine1), tokenizeField(values[FieldLine2], FieldLine2))
	city := tokenizeField(value.City, fieldLocality)
	typed := typedAddress{
		values: values, words: slices.Concat(street, city), street: classifyTokens(street), city: classifyTokens(city),
		region: classifyTokens(tokenizeField(value.Region, fieldLocality)), postalCode: newPostalCode(value),
	}
	typed.nameStart, typed.nameEnd = findStreetName(typed.street)
	typed.anchorIndex = typed.findAnchor()
	return typed
}

// findStreetName returns the bounds of the run of words that names the street. It prefers one with a street type,
// then one next to a number, then one of several words, and then the first.
func findStreetName(tokens []token) (start, end int) {
	isBoundary := func(t token) bool { return t.kind == kindIdentifier || t.kind == kindLabel }
	// Without a word, as in the Mannheim address "Q7 24", the first token is the name.
	end, bestScore := min(1, len(tokens)), -1
	for runStart := 0; runStart < len(tokens); runStart++ {
		if isBoundary(tokens[runStart]) {
			continue
		}
		runEnd := runStart + 1
		for runEnd < len(tokens) && !isBoundary(tokens[runEnd]) && !tokens[runEnd].startsSegment() {
			runEnd++
		}
		run, score := tokens[runStart:runEnd], 0
		if slices.ContainsFunc(run, isStreetType) {
			score += 4
		}
		if findHouseNumber(tokens, runStart, runEnd) != noIndex {
			score += 2
		}
		if len(sliceutil.Filter(run, func(t token) bool { return t.kind != kindFiller })) > 1 && score > 0 {
			score++
		}
		if score > bestScore && slices.ContainsFunc(run, func(t token) bool { return t.kind != kindFiller }) {
			start, end, bestScore = runStart, runEnd, score
		}
		runStart = runEnd - 1
	}
	return start, end
}

func (a typedAddress) isInStreetName(index int) bool {
	return index >= a.nameStart && index < a.nameEnd
}

// findAnchor returns the index of the most distinctive token of the street's name, by which a document is searched.
func (a typedAddress) findAnchor() int {
	const wordBonus = 100
	anchorIndex, bestScore := noIndex, 0
	for index := a.nameStart; index < a.nameEnd; index++ {
		current := a.street[index]
		score := current.getLength()
		if current.kind == kindWord && !districtLabels.has(current.key) {
			score += wordBonus
		}
		if current.kind != kindFiller && score > bestScore {
			anchorIndex, bestScore = index, score
		}
	}
	return anchorIndex
}

// isAnchor accepts an initial only for a direction or in a name of several words, so "12 C" is not "12 Colbert".
func (a typedAddress) isAnchor(read token) bool {
	if a.anchorIndex == noIndex {
		return false
	}
	anchor := a.street[a.anchorIndex]
	if !areSameToken(anchor, read) {
		return false
	}
	nameWords := sliceutil.Filter(a.street[a.nameStart:a.nameEnd], func(t token) bool { return t.kind == kindWord })
	return anchor.isLetter() == read.isLetter() || qualifiers.has(anchor.key) || len(nameWords) > 1
}

// areDistinctLabels reports whether a has both labels, which are then no synonyms, as in "Flat 4, Room 2".
func (a typedAddress) areDistinctLabels(typed, read token) bool {
	return typed.kind == kindLabel && typed.key != read.key &&
		slices.ContainsFunc(a.street, func(t token) bool { return t.kind == kindLabel && t.key == read.key })
}
