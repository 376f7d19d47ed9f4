package proof

import (
	"cmp"
	"slices"

	"readdress.app/server/internal/address"
)

const (
	// maxTokenDistance is how far an address extends from the name of its street.
	maxTokenDistance = 60
	// maxCityDistance is how many tokens can lie between a city and a postal code that was not typed.
	maxCityDistance = 5
)

// noIndex is the result of a search that finds nothing.
const noIndex = -1

// fieldLocality marks the read tokens of the city and the region.
const fieldLocality Field = "locality"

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
	values := map[Field]string{FieldLine1: value.Line1, FieldPostalCode: value.PostalCode}
	if value.Line2 != nil {
		values[FieldLine2] = *value.Line2
	}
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
	// A block of Mannheim, such as "Q7 24", has no word.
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
		if len(filterTokens(run, func(t token) bool { return t.kind != kindFiller })) > 1 && score > 0 {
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
	nameWords := filterTokens(a.street[a.nameStart:a.nameEnd], func(t token) bool { return t.kind == kindWord })
	return anchor.isLetter() == read.isLetter() || qualifiers.has(anchor.key) || len(nameWords) > 1
}

// areDistinctLabels reports whether a has both labels, which are then no synonyms, as in "Flat 4, Room 2".
func (a typedAddress) areDistinctLabels(typed, read token) bool {
	return typed.kind == kindLabel && typed.key != read.key &&
		slices.ContainsFunc(a.street, func(t token) bool { return t.kind == kindLabel && t.key == read.key })
}

// alignment pairs the tokens of a typed address with those of the text around one occurrence of its street's name.
type alignment struct {
	typed typedAddress
	// read is a copy of part of a block, from offset. The field of a token is set once it is part of the address.
	read   []token
	offset int
	// readIndexes has an index of read, or noIndex, for each token of typed.street.
	readIndexes []int
	anchorIndex int
	// isSame caches areSameToken, by the indexes of typed.street and read.
	isSame [][]bool
	// differs has the fields that the document clearly has otherwise.
	differs map[Field]bool
}

// newAlignment takes the text around block[anchorIndex], up to a person's name on another line. A Korean postal
// code can follow the name.
func newAlignment(typed typedAddress, block []token, anchorIndex int) *alignment {
	isInWindow := func(index int) bool {
		if index < 0 || index >= len(block) || getDistance(index, anchorIndex) > maxTokenDistance {
			return false
		}
		current := block[index]
		return !current.isName || current.line == block[anchorIndex].line || current.isUnspaced() && index > anchorIndex
	}
	first, last := anchorIndex, anchorIndex
	for isInWindow(first - 1) {
		first--
	}
	for isInWindow(last + 1) {
		last++
	}
	read, isSame := slices.Clone(block[first:last+1]), make([][]bool, len(typed.street))
	for typedIndex, word := range typed.street {
		for _, current := range read {
			isSame[typedIndex] = append(isSame[typedIndex], areSameToken(word, current) && !typed.areDistinctLabels(word, current))
		}
	}
	return &alignment{
		typed: typed, read: read, isSame: isSame, offset: first, anchorIndex: anchorIndex - first,
		readIndexes: slices.Repeat([]int{noIndex}, len(typed.street)), differs: map[Field]bool{},
	}
}

func (a *alignment) pair(typedIndex, readIndex int) {
	typed, read := a.typed.street[typedIndex], &a.read[readIndex]
	a.readIndexes[typedIndex], read.field = readIndex, typed.field
	// The "Apt." of a building's name is no label of the number after it.
	if typed.kind == kindWord && getPreviousInSegment(a.typed.street, typedIndex).isCased() {
		read.kind = kindWord
	}
}

// alignRuns pairs the run of equal tokens around the anchor, and then each other such run, the longest first.
func (a *alignment) alignRuns() {
	typedStart, readStart := a.typed.anchorIndex, a.anchorIndex
	for typedStart > 0 && readStart > 0 && a.typed.street[typedStart].separator != separatorLine && a.canPair(typedStart-1, readStart-1) {
		typedStart, readStart = typedStart-1, readStart-1
	}
	for length := a.measureRun(typedStart, readStart); length > 0; typedStart, readStart, length = a.findLongestRun() {
		for index := range length {
			a.pair(typedStart+index, readStart+index)
		}
	}
}

func (a *alignment) canPair(typedIndex, readIndex int) bool {
	return a.isSame[typedIndex][readIndex] && a.readIndexes[typedIndex] == noIndex && a.read[readIndex].field == ""
}

// measureRun returns how many tokens are equal, up to the end of the typed line.
func (a *alignment) measureRun(typedStart, readStart int) (length int) {
	typed, read := a.typed.street[typedStart:], a.read[readStart:]
	for length < min(len(typed), len(read)) && typed[length].field == typed[0].field && a.canPair(typedStart+length, readStart+length) {
		length++
	}
	// The West of "West Didsbury" on the next line does not complete "Mill Road West".
	if last := length - 1; last > 0 && qualifiers.has(read[last].key) && read[last].startsSegment() && getNextInSegment(read, last).isCased() {
		return last
	}
	return length
}

// findLongestRun returns the nearest of the longest runs that identify a part of the address, or a length of 0.
func (a *alignment) findLongestRun() (typedStart, readStart, length int) {
	for typedIndex, current := range a.typed.street {
		// A number does not leave its label to join the words after it.
		followsLabel := current.isIdentifier() && !current.startsSegment() &&
			(findLabel(a.typed.street, typedIndex) != noIndex || getPreviousInSegment(a.typed.street, typedIndex).isIdentifier())
		if followsLabel || a.readIndexes[typedIndex] != noIndex {
			continue
		}
		for readIndex := range a.read {
			candidate := a.measureRun(typedIndex, readIndex)
			isBetter := cmp.Or(candidate-length, getDistance(readStart, a.anchorIndex)-getDistance(readIndex, a.anchorIndex)) > 0
			if candidate > 0 && isBetter && isDistinctive(a.typed.street[typedIndex:typedIndex+candidate], a.read[readIndex]) {
				typedStart, readStart, length = typedIndex, readIndex, candidate
			}
		}
	}
	return typedStart, readStart, length
}

// isDistinctive rejects a run of numbers and fillers, and a lone word that means something only beside another.
func isDistinctive(run []token, firstRead token) bool {
	first := run[0]
	needsNeighbor := first.isOptional() || first.hasDigit() || qualifiers.has(first.key) || first.kind == kindLabel && firstRead.kind != kindLabel
	if len(run) == 1 && needsNeighbor {
		return false
	}
	return slices.ContainsFunc(run, func(t token) bool { return t.kind != kindIdentifier && t.kind != kindFiller })
}

// findReadName returns the bounds in read of the street's name.
func (a *alignment) findReadName() (start, end int) {
	indexes := slices.DeleteFunc(slices.Clone(a.readIndexes[a.typed.nameStart:a.typed.nameEnd]), func(index int) bool { return index == noIndex })
	indexes = append(indexes, a.anchorIndex)
	return slices.Min(indexes), slices.Max(indexes) + 1
}

// findSpan returns the bounds in read of the tokens that are part of the address so far.
func (a *alignment) findSpan() (start, end int) {
	start, end = a.anchorIndex, a.anchorIndex+1
	for index, current := range a.read {
		if current.isAligned() {
			start, end = min(start, index), max(end, index+1)
		}
	}
	return start, end
}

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

// isAligned reports whether a read token is part of the address.
func (t token) isAligned() bool { return t.line != nil && t.field != "" }

func (t token) isInLocality() bool { return t.field == fieldLocality }

func getDistance(a, b int) int { return max(a-b, b-a) }
