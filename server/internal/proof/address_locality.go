package proof

import (
	"cmp"
	"slices"
)

// alignPostalCode marks the code that belongs to the street, right or wrong, and returns its index. It chooses by
// position, so that the typed code in a neighbouring address confirms nothing.
func (a *alignment) alignPostalCode() (codeIndex int) {
	var best []token
	codeIndex, bestCost := noIndex, 0
	for index := 0; index < len(a.read); index++ {
		code := a.typed.postalCode.readAt(a.read, index)
		if len(code) == 0 || slices.ContainsFunc(code, token.isAligned) || !a.typed.postalCode.matches(code) && !a.isOtherPostalCode(index, code) {
			continue
		}
		if cost := a.getPostalCodeCost(index); best == nil || cost < bestCost {
			best, codeIndex, bestCost = code, index, cost
		}
		index += len(code) - 1
	}
	for index := range best {
		best[index].field = FieldPostalCode
	}
	a.differs[FieldPostalCode] = best != nil && !a.typed.postalCode.matches(best)
	return codeIndex
}

// isOtherPostalCode tells a code from a flat, a year or another number of the same format.
func (a *alignment) isOtherPostalCode(index int, code []token) bool {
	isUnit := getPreviousInSegment(a.read, index).kind == kindLabel && !isLongNumber(code[0])
	surroundings := a.read[max(0, index-maxCityDistance):min(len(a.read), index+len(code)+maxCityDistance)]
	return !isUnit && !isDate(a.read, index) && !a.equalsMissingNumber(code[0]) &&
		slices.ContainsFunc(surroundings, func(t token) bool { return !t.isAligned() && containsToken(a.typed.city, t) })
}

// getPostalCodeCost orders the codes on the street's line first, and then those on the side where the country has them.
func (a *alignment) getPostalCodeCost(index int) int {
	start, end := a.findSpan()
	cost := max(0, start-index, index-end)
	if current := a.read[index].line; current != a.read[start].line && current != a.read[end-1].line {
		cost += maxTokenDistance
		if a.typed.postalCode.precedesStreet != (index < a.anchorIndex) {
			cost += maxTokenDistance
		}
	}
	return cost
}

// alignLocality marks the longest and nearest run of the words of typed outside the street's name. One word is enough,
// since Frankfurt am Main is also written Frankfurt. It reports whether there is one.
func (a *alignment) alignLocality(typed []token, nearIndex int, areSame func(typed, read token) bool) bool {
	nameStart, nameEnd := a.findReadName()
	isName := func(t token) bool { return t.kind == kindWord }
	var best []token
	bestCost := 0
	for readStart := range a.read {
		for typedStart := range typed {
			length := 0
			for index := readStart; index < len(a.read) && typedStart+length < len(typed) && (index < nameStart || index >= nameEnd) &&
				!a.read[index].isInLocality() && areSame(typed[typedStart+length], a.read[index]); index++ {
				length++
			}
			run := typed[typedStart : typedStart+length]
			if length < len(typed) && (!slices.ContainsFunc(run, isName) || length == 1 && run[0].isUnspaced()) {
				continue
			}
			if cost := getDistance(readStart, nearIndex) - 2*length; best == nil || cost < bestCost {
				best, bestCost = a.read[readStart:readStart+length], cost
			}
		}
	}
	for index := range best {
		best[index].field = cmp.Or(best[index].field, fieldLocality)
	}
	return len(best) > 0
}

// areSameCity is for a city that the postal code confirms. It accepts the English name, another ending, as in
// "w Warszawie", and one other letter in a word that recognition doubts.
func areSameCity(typed, read token) bool {
	const minStemLength, maxEndingLength = 4, 2
	if areSameToken(typed, read) || cityNames.areEquivalent(typed.key, read.key) {
		return true
	}
	first, second := []rune(typed.key), []rune(read.key)
	stemLength := max(minStemLength, min(len(first), len(second))-maxEndingLength)
	if typed.hasDigit() || min(len(first), len(second)) < stemLength || max(len(first), len(second)) > stemLength+2*maxEndingLength {
		return false
	}
	commonLength := 0
	for commonLength < stemLength && first[commonLength] == second[commonLength] {
		commonLength++
	}
	return commonLength == stemLength ||
		read.getConfidence() < minDifferentNumberConfidence && slices.Equal(first[commonLength+1:], second[commonLength+1:])
}
