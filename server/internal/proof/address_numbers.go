package proof

import (
	"regexp"
	"slices"
	"strings"

	"readdress.app/server/internal/sliceutil"
)

const (
	// maxUnitLength keeps account and phone numbers from being taken for flats.
	maxUnitLength = 4
	// maxUnitDistance is how many tokens a flat that was not typed can be from the rest of the address.
	maxUnitDistance = 10
)

var (
	identifierPartPattern = regexp.MustCompile(`\pN+|\PN+`)
	yearPattern           = regexp.MustCompile(`^(19|20)\d\d$`)
)

// findNeighbor returns the index of the nearest token that is not optional, in the direction step, or noIndex if
// a separator stronger than maxSeparator comes first.
func findNeighbor(tokens []token, index, step int, maxSeparator separator) int {
	for next := index + step; next >= 0 && next < len(tokens) && tokens[max(next, next-step)].separator <= maxSeparator; next += step {
		if !tokens[next].isOptional() {
			return next
		}
	}
	return noIndex
}

// findHouseNumber returns the index of the unpaired identifier that is closest to the street's name, tokens[start:end],
// and is not that of a flat or a floor, or noIndex.
func findHouseNumber(tokens []token, start, end int) int {
	for _, maxSeparator := range []separator{separatorWrap, separatorPunctuation, separatorParagraph} {
		for _, index := range []int{findNeighbor(tokens, start, -1, maxSeparator), findNeighbor(tokens, end-1, 1, maxSeparator)} {
			if index != noIndex && tokens[index].isIdentifier() && !tokens[index].isAligned() && isHouseNumber(tokens, index, start, end, maxSeparator) {
				return index
			}
		}
	}
	return noIndex
}

// isHouseNumber is for an identifier that at most maxSeparator separates from the street's name, tokens[start:end].
func isHouseNumber(tokens []token, index, start, end int, maxSeparator separator) bool {
	labelIndex, label, previous := findLabel(tokens, index), getLabel(tokens, index), getPreviousInSegment(tokens, index)
	switch {
	case maxSeparator == separatorWrap:
		return label.kind != kindLabel || unitLabels.areEquivalent(label.key, "building")
	case label.kind == kindLabel:
		return false
	case maxSeparator == separatorParagraph && index < start && previous.isIdentifier():
		return false // The number ends another on the line above.
	default:
		// Beyond a comma, the number must have no word of its own, as in "Stan 12, Futoška", except "Street number".
		isInName := labelIndex >= start && labelIndex < end
		isFieldName := (isStreetType(label) || isBuildingType(label)) && previous.kind == kindFiller
		return labelIndex == noIndex || isInName || isFieldName
	}
}

// findLabel returns the index of the word that says what the identifier at index numbers, or noIndex. It is the
// word before, known or not, or else a label after that has no identifier of its own.
func findLabel(tokens []token, index int) int {
	before, after := findNeighbor(tokens, index, -1, separatorWrap), findNeighbor(tokens, index, 1, separatorWrap)
	if after != noIndex {
		next := findNeighbor(tokens, after, 1, separatorWrap)
		isKnown := tokens[after].kind == kindLabel && (tokens[after].isUnspaced() ||
			(next == noIndex || !tokens[next].isIdentifier()) && (before == noIndex || tokens[before].kind != kindLabel))
		if isKnown || before == noIndex && next == noIndex && tokens[after].kind == kindWord && tokens[after].isLowerCase() {
			return after
		}
	}
	if before == noIndex || tokens[before].isIdentifier() {
		return noIndex
	}
	return before
}

// getLabel returns the token of findLabel, or the zero token.
func getLabel(tokens []token, index int) token {
	if labelIndex := findLabel(tokens, index); labelIndex != noIndex {
		return tokens[labelIndex]
	}
	return token{}
}

// pairNumbers pairs two identifiers of the same role, equal or not.
func (a *alignment) pairNumbers(typedIndex, readIndex int) {
	a.pair(typedIndex, readIndex)
	if typed := a.typed.street[typedIndex]; !areSameToken(typed, a.read[readIndex]) {
		a.differs[typed.field] = true
	}
}

// alignHouseNumber returns false if a house number was typed and the document has none.
func (a *alignment) alignHouseNumber() bool {
	typedIndex := findHouseNumber(a.typed.street, a.typed.nameStart, a.typed.nameEnd)
	if typedIndex == noIndex {
		return true
	}
	start, end := a.findReadName()
	for getPreviousInSegment(a.read, start).kind == kindKeyword {
		start--
	}
	for next := getNextInSegment(a.read, end-1); next.kind == kindKeyword || next.isAligned(); next = getNextInSegment(a.read, end-1) {
		end++
	}
	readIndex := a.readIndexes[typedIndex]
	if readIndex == noIndex {
		if readIndex = findHouseNumber(a.read, start, end); readIndex == noIndex {
			return false
		}
	}
	// In most countries, "12/3 Elm Road" is flat 3 at number 12.
	previous := getPreviousInSegment(a.read, readIndex)
	isReadAsPair := readIndex < start && previous.isIdentifier() && !previous.isAligned() && previous.lastWord == a.read[readIndex].firstWord
	isTypedAsPair := getPreviousInSegment(a.typed.street, typedIndex).isIdentifier()
	if isReadAsPair && !isTypedAsPair && !slices.Contains(flatFirstCountries, a.typed.postalCode.country) {
		a.read[readIndex].field = ""
		readIndex--
	}
	a.pairNumbers(typedIndex, readIndex)
	return true
}

// alignLabelledNumbers pairs the identifiers that have the same word for a label.
func (a *alignment) alignLabelledNumbers() {
	for _, typedIndex := range a.listMissingNumbers() {
		label := findLabel(a.typed.street, typedIndex)
		if label == noIndex || a.readIndexes[label] == noIndex {
			continue
		}
		for readIndex, current := range a.read {
			if current.isIdentifier() && !current.isAligned() && findLabel(a.read, readIndex) == a.readIndexes[label] {
				a.pairNumbers(typedIndex, readIndex)
				break
			}
		}
	}
}

// alignOtherNumbers pairs the remaining identifiers in their order, so that "3º B" equals "Piso 3, Puerta B". It returns
// false if the document lacks one, or has one whose role is unclear.
func (a *alignment) alignOtherNumbers() bool {
	missing, extra := a.listMissingNumbers(), a.listExtraNumbers()
	typedParts, readParts := listParts(a.typed.street, missing), listParts(a.read, extra)
	isEqual := slices.Equal(typedParts, readParts)
	slices.Sort(typedParts)
	slices.Sort(readParts)
	if !isEqual && (len(extra) < len(missing) || slices.Equal(typedParts, readParts)) {
		return false
	}
	for position, readIndex := range extra {
		field, hasCounterpart := a.getUnitField(readIndex), position < len(missing)
		if len(missing) > 0 {
			field = a.typed.street[missing[min(position, len(missing)-1)]].field
		}
		if hasCounterpart && !a.haveCompatibleLabels(missing[position], readIndex) {
			return false
		}
		if !isEqual && (!hasCounterpart || !areSameToken(a.typed.street[missing[position]], a.read[readIndex])) {
			if !a.isClearlyPartOfAddress(readIndex, hasCounterpart) {
				return false
			}
			a.differs[field] = true
		}
		a.read[readIndex].field = field
		if label := findLabel(a.read, readIndex); label != noIndex && a.read[label].kind == kindLabel && !a.read[label].isAligned() {
			a.read[label].field = field
		}
	}
	return true
}

// haveCompatibleLabels rejects two different labels, and a typed label that the document has on another number.
func (a *alignment) haveCompatibleLabels(typedIndex, readIndex int) bool {
	typedLabel, readLabel := findLabel(a.typed.street, typedIndex), findLabel(a.read, readIndex)
	if typedLabel == noIndex || a.typed.isInStreetName(typedLabel) {
		return true
	}
	return a.readIndexes[typedLabel] == noIndex && (readLabel == noIndex || a.read[readLabel].isAligned() && a.read[readLabel].kind != kindLabel)
}

// getUnitField returns the field of the number that read[index] extends, as in "25-27", and otherwise the second line.
func (a *alignment) getUnitField(index int) Field {
	for _, neighbor := range []token{getPreviousInSegment(a.read, index), getNextInSegment(a.read, index)} {
		if neighbor.isIdentifier() && neighbor.field == FieldLine1 && findLabel(a.read, index) == noIndex {
			return FieldLine1
		}
	}
	return FieldLine2
}

// isClearlyPartOfAddress is the evidence that a difference needs: the identifier at index has a known label, or no
// unknown word beside it. A number alone on its line can be anything, unless another was typed in its place.
func (a *alignment) isClearlyPartOfAddress(index int, hasCounterpart bool) bool {
	if getLabel(a.read, index).kind == kindLabel {
		return true
	}
	segment := getSegment(a.read, index)
	if isLongNumber(a.read[index]) {
		return false
	}
	if slices.ContainsFunc(segment, func(t token) bool { return t.kind == kindWord && !t.isAligned() }) {
		return segment[0].isIdentifier() && slices.ContainsFunc(segment, isBuildingType)
	}
	return hasCounterpart || slices.ContainsFunc(a.read, func(t token) bool { return t.isAligned() && t.line == a.read[index].line })
}

func (a *alignment) listMissingNumbers() (indexes []int) {
	for index, current := range a.typed.street {
		if current.isIdentifier() && a.readIndexes[index] == noIndex {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

func (a *alignment) equalsMissingNumber(read token) bool {
	return slices.ContainsFunc(a.listMissingNumbers(), func(typedIndex int) bool { return areSameToken(a.typed.street[typedIndex], read) })
}

// listExtraNumbers returns the identifiers in and beside the address that are not paired. In doubt a number counts,
// because a missed flat would confirm an address that lacks it.
func (a *alignment) listExtraNumbers() (indexes []int) {
	start, end := a.findSpan()
	for index, last := a.extendSpan(start, -1), a.extendSpan(end-1, 1); index <= last; index++ {
		if current := a.read[index]; current.isIdentifier() && !current.isAligned() && !a.isIgnorable(index) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// extendSpan returns the index of the furthest flat or building number beyond edge, in the direction step, or edge.
func (a *alignment) extendSpan(edge, step int) int {
	needsLabel := a.read[edge].isInLocality() || a.read[edge].field == FieldPostalCode
	furthest, lowerCaseCount := edge, 0
	for index := edge + step; index >= 0 && index < len(a.read) && getDistance(index, edge) <= maxUnitDistance; index += step {
		current := a.read[index]
		if current.isName || current.endsLabel || isAddressLabel(current) || a.endsOtherAddress(index) {
			break
		}
		needsLabel = needsLabel || a.read[max(index, index-step)].separator == separatorParagraph
		if !current.isIdentifier() {
			// Several words in lower case are prose, in which other numbers abound.
			if current.kind == kindWord && current.isLowerCase() {
				lowerCaseCount++
			}
			needsLabel = needsLabel || lowerCaseCount > 1
			continue
		}
		hasLabel := getLabel(a.read, index).kind == kindLabel && !isLongNumber(current)
		isAttached := index == furthest+step && !a.read[max(index, furthest)].startsSegment() && !isDate(a.read, index) && (furthest != edge || !needsLabel)
		if !hasLabel && !isAttached && (needsLabel || !a.isUnitSegment(getSegment(a.read, index))) {
			break
		}
		furthest = index
	}
	return furthest
}

// endsOtherAddress reports whether the token at index is the second half of a postal code, which resembles a flat.
func (a *alignment) endsOtherAddress(index int) bool {
	return index > 0 && len(a.typed.postalCode.readAt(a.read, index-1)) > 1 && getPreviousInSegment(a.read, index-1).kind != kindLabel
}

// isUnitSegment accepts "Stan 12" and "8 Oak House", but no date or reference.
func (a *alignment) isUnitSegment(segment []token) bool {
	const maxNumberCount, maxWordCount = 2, 3
	segment = sliceutil.Filter(segment, func(t token) bool { return !t.isAligned() && !t.isUnspaced() && !containsToken(a.typed.street, t) })
	numberCount := len(sliceutil.Filter(segment, token.hasDigit))
	isShort := numberCount <= maxNumberCount && len(segment)-numberCount <= maxWordCount
	hasLabel := slices.ContainsFunc(segment, func(t token) bool { return t.kind == kindLabel })
	return (isShort || hasLabel) && !slices.ContainsFunc(segment, func(t token) bool {
		return isLongNumber(t) || yearPattern.MatchString(t.key) || referenceLabels.has(t.key)
	})
}

// isIgnorable accepts the number of a district or a heading, a country's prefix, a phone number, and the floor or
// the area of a numbered flat.
func (a *alignment) isIgnorable(index int) bool {
	current, previous, next := a.read[index], getPreviousInSegment(a.read, index), getNextInSegment(a.read, index)
	if a.equalsMissingNumber(current) {
		return false
	}
	label := getLabel(a.read, index)
	isDistrict := districtLabels.has(label.key) || label.isInLocality() || previous.key == "" && districtLabels.has(next.key)
	isHeading := current.endsLabel || current.isDotted && current.firstWord == 0 && next.kind == kindWord && next.isCapitalized()
	precedesCode := next.field == FieldPostalCode && (previous.key == "" || next.separator == separatorHyphen)
	isLetterBesideCode := !current.hasDigit() && (previous.field == FieldPostalCode || precedesCode)
	isPhoneNumber := current.getLength() > 2*maxUnitLength
	continuesIgnored := previous.isIdentifier() && !previous.isAligned() && previous.lastWord == current.firstWord && a.isIgnorable(index-1)
	return isDistrict || isHeading || isLetterBesideCode || isPhoneNumber || continuesIgnored || a.hasAlignedFlat() && a.isFloorOrArea(index)
}

func (a *alignment) hasAlignedFlat() bool {
	return slices.ContainsFunc(a.read, func(t token) bool {
		return t.isAligned() && t.kind == kindLabel && unitLabels.areEquivalent(t.key, "flat")
	})
}

// isFloorOrArea takes a number for an area's if it has an unknown name, in a segment without a typed word.
func (a *alignment) isFloorOrArea(index int) bool {
	label := getLabel(a.read, index)
	isUnknownName := label.kind == kindWord && label.isCapitalized() && !label.isAligned() && !isBuildingType(label)
	return isFloorLabel(label) || isUnknownName && !slices.ContainsFunc(getSegment(a.read, index), token.isAligned)
}

// listParts returns the numbers and the letters of the identifiers at indexes.
func listParts(tokens []token, indexes []int) (parts []string) {
	for _, index := range indexes {
		value := tokens[index].getValue()
		if unitNames.has(value) {
			value = unitNames[value][0]
		}
		for _, part := range identifierPartPattern.FindAllString(value, -1) {
			parts = append(parts, strings.TrimLeft(part, "0"))
		}
	}
	return parts
}

func isLongNumber(current token) bool {
	return current.hasDigit() && current.getLength() > maxUnitLength
}

// isDate reports whether tokens[index] is a year, with a day or a month in its segment.
func isDate(tokens []token, index int) bool {
	return yearPattern.MatchString(tokens[index].key) && slices.ContainsFunc(getSegment(tokens, index), func(t token) bool {
		return t.hasDigit() && t.getLength() <= 2 && !t.isAligned()
	})
}
