package proof

import (
	"slices"

	"readdress.app/server/internal/sliceutil"
)

const (
	// minMatchConfidence is the least confidence of a number that confirms what was typed.
	minMatchConfidence = 80
	// minDifferenceConfidence is the least confidence of every word of a difference.
	minDifferenceConfidence = 80
	// minDifferentNumberConfidence is higher, because any misread digit yields a difference, whereas it yields a match
	// only if the requester has made the same mistake.
	minDifferentNumberConfidence = 90
	// maxUntypedTokenCount bounds the districts, labels and other words that a document adds within an address.
	maxUntypedTokenCount = 20
)

// addressComparison is the result for one address of a document, which is block[start:end].
type addressComparison struct {
	match       Match
	differences []Difference
	// matching and differing are runs of read tokens.
	matching, differing [][]token
	start, end          int
}

// compare aligns a with the text around block[anchorIndex]. The result is MatchDiffers only if the street's name and the
// city agree, and the document clearly has another number, direction or street type.
func (a typedAddress) compare(block []token, anchorIndex int) addressComparison {
	aligned := newAlignment(a, block, anchorIndex)
	aligned.alignRuns()
	if !aligned.hasTypedWords() || !aligned.alignHouseNumber() {
		return addressComparison{match: MatchNotFound}
	}
	aligned.alignLabelledNumbers()
	if !aligned.alignPostalCodeAndCity() || !aligned.alignOtherNumbers() || !aligned.alignKeywords() {
		return addressComparison{match: MatchNotFound}
	}
	return aligned.summarize()
}

// hasTypedWords reports whether the document has each typed word, except for a district and the label of a number.
func (a *alignment) hasTypedWords() bool {
	street := a.typed.street
	hasHouseNumber := a.typed.hasHouseNumber()
	isSignificant := func(t token) bool {
		return t.isIdentifier() || t.hasDigit() || unitNames.has(t.key) || isBuildingType(t) || isStreetType(t) || isFlatWord(t) || t.key == "the"
	}
	for index, current := range street {
		if a.readIndexes[index] != noIndex || current.kind != kindWord || districtLabels.has(current.key) {
			continue
		}
		next := findNeighbor(street, index, 1, separatorWrap)
		isLabel := next != noIndex && street[next].isIdentifier() && !current.hasDigit()
		isDistrict := hasHouseNumber && !slices.ContainsFunc(getSegment(street, index), isSignificant)
		if a.typed.isInStreetName(index) || !isDistrict && !isLabel {
			return false
		}
	}
	return true
}

// hasHouseNumber also accepts a number without a label that is apart from the street's name.
func (a typedAddress) hasHouseNumber() bool {
	for index, current := range a.street {
		if current.isIdentifier() && getLabel(a.street, index).kind != kindLabel {
			return true
		}
	}
	return findHouseNumber(a.street, a.nameStart, a.nameEnd) != noIndex
}

// alignPostalCodeAndCity returns false if the document lacks either, or has them too far from the street.
func (a *alignment) alignPostalCodeAndCity() bool {
	nearIndex, areSame := a.alignPostalCode(), areSameToken
	switch {
	case nearIndex == noIndex && a.typed.postalCode.key != "":
		return false
	case nearIndex == noIndex:
		nearIndex = a.anchorIndex
	case !a.differs[FieldPostalCode]:
		areSame = areSameCity
	}
	if !a.alignLocality(a.typed.city, nearIndex, areSame) {
		return false
	}
	// Without a postal code, the number of "Dublin 4" stands for one.
	if a.typed.postalCode.key == "" && len(subtractWords(sliceutil.Filter(a.typed.city, token.hasDigit), sliceutil.Filter(a.read, token.isInLocality))) > 0 {
		return false
	}
	if slices.ContainsFunc(a.typed.region, token.hasDigit) {
		a.alignLocality(a.typed.region, nearIndex, areSameToken)
	}
	start, end := a.findSpan()
	return end-start-len(sliceutil.Filter(a.read, token.isAligned)) <= maxUntypedTokenCount
}

// listMissingKeywords returns the typed street types and directions that are not paired, except those of a district.
func (a *alignment) listMissingKeywords() (missing []token) {
	for index, current := range a.typed.street {
		segment := getSegment(a.typed.street, index)
		isInStreet := a.typed.isInStreetName(index) || isStreetType(current) || len(segment) == 1 || slices.ContainsFunc(segment, token.isIdentifier)
		if a.readIndexes[index] == noIndex && current.kind == kindKeyword && !current.isOptional() && isInStreet {
			missing = append(missing, current)
		}
	}
	return missing
}

// alignKeywords compares the street types and the directions that are not paired. It returns false if the document
// lacks one, or has another word in the street's name.
func (a *alignment) alignKeywords() bool {
	var extra []token
	field := a.typed.street[a.typed.nameStart].field
	start, end := a.findReadName()
	isInName := func(index int) bool { return index >= start && index < end }
	isUnknown := func(index int) bool {
		return index != noIndex && !a.read[index].isAligned() && a.read[index].kind == kindWord && a.read[index].isCapitalized()
	}
	for index, current := range a.read {
		if current.isAligned() || current.isOptional() || isInitial(a.read, index) {
			continue
		}
		before, after := findNeighbor(a.read, index, -1, separatorWrap), findNeighbor(a.read, index, 1, separatorWrap)
		isInStreet := func(neighbor int) bool {
			return isInName(neighbor) || neighbor != noIndex && a.read[neighbor].field == field && (qualifiers.has(current.key) || a.read[neighbor].kind == kindKeyword)
		}
		isHyphenated := index == start-1 && current.isCased() && !current.isUnspaced() && a.read[start].separator == separatorHyphen
		followsHouseNumber := isInName(after) && getPreviousInSegment(a.read, index).isIdentifier()
		isPreposition := current.isShortPlainWord() && current.separator != separatorHyphen && !followsHouseNumber
		switch {
		case current.kind != kindKeyword && (isInName(index) || isHyphenated):
			return false
		case current.kind != kindKeyword, isPreposition, !isInName(index) && !isInStreet(before) && !isInStreet(after):
		case isUnknown(after) || isUnknown(before) && isStreetType(current):
			// The keyword may be part of another name, as in "27 Larch Road West Didsbury".
			if isInName(before) {
				return false
			}
		default:
			a.read[index].field = field
			extra = append(extra, a.read[index])
		}
	}
	a.differs[field] = a.differs[field] || len(extra) > 0
	return a.isClearDifference(a.listMissingKeywords(), extra)
}

// isClearDifference rejects a keyword that the document lacks or has on the other side of the name, and a street type
// that it adds, unless that replaces the default type or completes an address in the English order, "27 Larch".
func (a *alignment) isClearDifference(missing, extra []token) bool {
	if len(missing) > len(extra) || len(extra) == 1 && containsToken(missing, extra[0]) {
		return false
	}
	if len(missing) > 0 || !slices.ContainsFunc(extra, isStreetType) {
		return true
	}
	types := sliceutil.Filter(a.typed.street[a.typed.nameStart:a.typed.nameEnd], isStreetType)
	if len(types) == 0 {
		return getPreviousInSegment(a.typed.street, a.typed.nameStart).isIdentifier()
	}
	return len(types) == 1 && types[0].isOptional()
}

// summarize returns MatchNotFound if recognition is unsure of a number, or of a word of a difference.
func (a *alignment) summarize() addressComparison {
	start, end := a.findSpan()
	result := addressComparison{match: MatchFound, start: a.offset + start, end: a.offset + end}
	for _, field := range []Field{FieldLine1, FieldLine2, FieldPostalCode, fieldLocality} {
		tokens := sliceutil.Filter(a.read, func(t token) bool { return t.field == field })
		numbers := sliceutil.Filter(tokens, token.isIdentifier)
		switch {
		case !a.differs[field] && isConfident(numbers, minMatchConfidence):
			result.matching = append(result.matching, tokens)
		case a.differs[field] && isConfident(tokens, minDifferenceConfidence) && isConfident(numbers, minDifferentNumberConfidence):
			result.match, result.differing = MatchDiffers, append(result.differing, tokens)
			result.differences = append(result.differences, Difference{Field: field, Typed: a.typed.values[field], Read: formatTokens(tokens)})
		default:
			return addressComparison{match: MatchNotFound}
		}
	}
	return result
}

func isConfident(tokens []token, minConfidence int) bool {
	return !slices.ContainsFunc(tokens, func(t token) bool { return t.getConfidence() < minConfidence })
}
