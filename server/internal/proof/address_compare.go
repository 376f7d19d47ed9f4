package proof

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

const (
	// minMatchConfidence is the least confidence of a number that confirms what was typed.
	minMatchConfidence = 80
	// minDifferenceConfidence is the least confidence of every word of a difference.
	minDifferenceConfidence = 80
	// minDifferentNumberConfidence is higher, because any misread digit yields a difference, whereas it yields a match
	// only if the requester has made the same mistake.
	minDifferentNumberConfidence = 90
)

var identifierPartPattern = regexp.MustCompile(`\pN+|\PN+`)

// addressComparison is the result for one readAddress.
type addressComparison struct {
	match       Match
	differences []Difference
	// matching and differing are runs of read tokens.
	matching, differing [][]token
}

// streetParts are the tokens of a street and its units by role.
type streetParts struct {
	words []token
	// house has one token or none.
	house, units []token
}

// compare returns MatchDiffers only if the street's name and the city agree, and the document clearly has another
// number, direction or street type. If the document lacks something that was typed, the result is MatchNotFound.
func (a typedAddress) compare(read readAddress) addressComparison {
	notFound := addressComparison{match: MatchNotFound}
	typedParts, readParts := splitStreet(a.street), splitStreet(read.street)
	missingWords, extraWords := subtractWords(typedParts.words, readParts.words), subtractWords(readParts.words, typedParts.words)
	missingWords = slices.DeleteFunc(missingWords, a.isOptional)
	readParts.units = dropUntypedFloor(readParts.units, typedParts.units)
	if len(filterByKind(missingWords, kindWord)) > 0 || len(missingWords) > len(extraWords) || !a.hasCity(read) ||
		len(read.postalCode) == 0 && a.postalCode.key != "" || len(readParts.house) != len(typedParts.house) {
		return notFound
	}

	streetField, unitField := a.getFields(typedParts)
	areUnitsSame := areUnitsEqual(typedParts.units, readParts.units)
	if !areUnitsSame && len(readParts.units) < len(typedParts.units) {
		return notFound
	}
	differs := map[Field]bool{FieldPostalCode: len(read.postalCode) > 0 && !a.postalCode.matches(read.postalCode)}
	differs[streetField] = len(extraWords) > 0 || !areQualifiersInOrder(getStreetName(a.street), getStreetName(read.street)) ||
		!slices.Equal(listUnitParts(typedParts.house), listUnitParts(readParts.house))
	differs[unitField] = differs[unitField] || !areUnitsSame

	tokensByField := map[Field][]token{FieldPostalCode: read.postalCode}
	for _, current := range read.street {
		field := streetField
		if slices.Contains(readParts.units, current) || current.kind == kindFiller && unitLabels.has(current.key) {
			field = unitField
		}
		tokensByField[field] = append(tokensByField[field], current)
	}

	result := addressComparison{match: MatchFound}
	for _, word := range read.city {
		result.matching = append(result.matching, []token{word})
	}
	for _, field := range []Field{FieldLine1, FieldLine2, FieldPostalCode} {
		tokens := tokensByField[field]
		numbers := filterByKind(tokens, kindIdentifier)
		switch {
		case !differs[field] && isConfident(numbers, minMatchConfidence):
			result.matching = append(result.matching, tokens)
		case differs[field] && isConfident(tokens, minDifferenceConfidence) && isConfident(numbers, minDifferentNumberConfidence):
			result.match, result.differing = MatchDiffers, append(result.differing, tokens)
			result.differences = append(result.differences, Difference{Field: field, Typed: a.values[field], Read: formatTokens(tokens)})
		default:
			return notFound
		}
	}
	return result
}

// isOptional accepts a typed district or village: a word in a segment of plain words, beside a numbered street.
func (a typedAddress) isOptional(word token) bool {
	index := slices.Index(a.street, word)
	start, end := findSegment(a.street, index)
	nameStart, nameEnd := findStreetName(a.street)
	isSignificant := func(t token) bool {
		return t.kind == kindKeyword || t.kind == kindIdentifier || t.isLetter() || isFlatLabel(t) || t.key == "the"
	}
	return len(splitStreet(a.street).house) > 0 && (index < nameStart || index >= nameEnd) &&
		!slices.ContainsFunc(a.street[start:end], isSignificant)
}

// areQualifiersInOrder tells "N Park Ave W" from "W Park Ave N". It leaves a missing qualifier to the caller.
func areQualifiersInOrder(typed, read []token) bool {
	isOther := func(t token) bool { return !qualifiers.has(t.key) }
	typed, read = slices.DeleteFunc(slices.Clone(typed), isOther), slices.DeleteFunc(slices.Clone(read), isOther)
	return len(typed) != len(read) || slices.EqualFunc(typed, read, func(a, b token) bool { return areSameWord(a.key, b.key) })
}

// hasCity accepts any word of the city's name, since Frankfurt am Main is also written Frankfurt.
func (a typedAddress) hasCity(read readAddress) bool {
	isName := func(t token) bool { return t.kind == kindWord }
	return slices.ContainsFunc(read.city, isName) || len(read.city) > 0 && !slices.ContainsFunc(a.city, isName)
}

func (a typedAddress) getFields(parts streetParts) (streetField, unitField Field) {
	anchor, _ := a.getAnchor()
	if len(parts.units) > 0 {
		return anchor.field, parts.units[0].field
	}
	return anchor.field, FieldLine2
}

// findStreetName returns the bounds of the run of words that names the street: the first with a street type, or else
// the first next to an unlabelled number, or else the first.
func findStreetName(tokens []token) (start, end int) {
	isHouseNumber := func(t token) bool { return t.kind == kindIdentifier && t.label == "" }
	bestScore := -1
	for runStart := 0; runStart < len(tokens); runStart++ {
		if tokens[runStart].kind == kindIdentifier {
			continue
		}
		runEnd := runStart + 1
		for runEnd < len(tokens) && tokens[runEnd].kind != kindIdentifier && !tokens[runEnd].startsSegment() {
			runEnd++
		}
		score := 0
		if slices.ContainsFunc(tokens[runStart:runEnd], func(t token) bool { return t.kind == kindKeyword && streetTypes.has(t.key) }) {
			score += 2
		}
		if runStart > 0 && isHouseNumber(tokens[runStart-1]) && !tokens[runStart].startsSegment() || isHouseNumber(getNextInSegment(tokens, runEnd-1)) {
			score++
		}
		if score > bestScore && len(filterByKind(tokens[runStart:runEnd], kindWord, kindKeyword)) > 0 {
			start, end, bestScore = runStart, runEnd, score
		}
		runStart = runEnd - 1
	}
	return start, end
}

func getStreetName(tokens []token) []token {
	start, end := findStreetName(tokens)
	return tokens[start:end]
}

// splitStreet takes the unlabelled number next to the street's name for the house, and every other number for a
// unit. So "5/31 Banksia St" equals "Unit 5, 31 Banksia St", and "Długa 5/3" equals "Długa 5 m. 3".
func splitStreet(tokens []token) streetParts {
	parts := streetParts{words: filterByKind(tokens, kindWord, kindKeyword)}
	start, end := findStreetName(tokens)
	candidates := []int{start - 1, end}
	if start < len(tokens) && tokens[start].separator == separatorLine && getNextInSegment(tokens, end-1).key != "" {
		slices.Reverse(candidates)
	}
	houseIndex := -1
	for _, index := range candidates {
		if houseIndex < 0 && index >= 0 && index < len(tokens) && tokens[index].kind == kindIdentifier && tokens[index].label == "" {
			houseIndex = index
		}
	}
	for index, current := range tokens {
		if index == houseIndex {
			parts.house = append(parts.house, current)
		} else if current.kind == kindIdentifier {
			parts.units = append(parts.units, current)
		}
	}
	return parts
}

// dropUntypedFloor removes a floor that the document adds to a numbered flat.
func dropUntypedFloor(read, typed []token) []token {
	isFlat, isFloor := func(t token) bool { return t.label == labelFlat }, func(t token) bool { return t.label == labelFloor }
	if len(typed) == 1 && isFlat(typed[0]) && slices.ContainsFunc(read, isFlat) {
		return slices.DeleteFunc(slices.Clone(read), isFloor)
	}
	return read
}

// unitPart is a number or a letter of an identifier, so that "3B" equals "Piso 3, Puerta B".
type unitPart struct {
	value string
	label unitLabel
}

func listUnitParts(identifiers []token) []unitPart {
	var parts []unitPart
	for _, identifier := range identifiers {
		for index, value := range identifierPartPattern.FindAllString(identifier.key, -1) {
			part := unitPart{value: strings.TrimLeft(value, "0")}
			if index == 0 {
				part.label = identifier.label
			}
			parts = append(parts, part)
		}
	}
	return parts
}

// areUnitsEqual compares labelled units in any order, and others in the order in which they are written.
func areUnitsEqual(typed, read []token) bool {
	if !slices.ContainsFunc(slices.Concat(typed, read), func(t token) bool { return t.label == "" }) {
		compareLabels := func(a, b token) int { return cmp.Compare(b.label, a.label) }
		typed, read = slices.SortedStableFunc(slices.Values(typed), compareLabels), slices.SortedStableFunc(slices.Values(read), compareLabels)
	}
	return slices.EqualFunc(listUnitParts(typed), listUnitParts(read), func(a, b unitPart) bool {
		return a.value == b.value && (a.label == b.label || a.label == "" || b.label == "")
	})
}

func subtractWords(words, removed []token) []token {
	words = slices.Clone(words)
	for _, word := range removed {
		words = removeWord(words, word)
	}
	return words
}

func isConfident(tokens []token, minConfidence int) bool {
	return !slices.ContainsFunc(tokens, func(t token) bool { return t.getConfidence() < minConfidence })
}
