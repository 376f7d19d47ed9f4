package proof

import (
	"iter"
	"slices"

	"readdress.app/server/internal/address"
)

const (
	// An address extends this many segments, which are lines or parts between commas, from its street.
	maxSegmentsBefore = 3
	maxSegmentsAfter  = 6
	// maxTokenDistance bounds the same search within a paragraph.
	maxTokenDistance = 16
	// maxUnitLength keeps account and phone numbers from being taken for flats.
	maxUnitLength = 4
)

// typedAddress is an address prepared for comparison.
type typedAddress struct {
	values map[Field]string
	// words are the unclassified tokens of the lines and the city.
	words      []token
	street     []token
	city       []token
	postalCode postalCode
}

// readAddress is an address in a block that shares a street name with the typed one.
type readAddress struct {
	// start is the index in the block of the first token of street.
	start                    int
	street, city, postalCode []token
}

func newTypedAddress(typed address.Address) typedAddress {
	values := map[Field]string{FieldLine1: typed.Line1, FieldPostalCode: typed.PostalCode}
	if typed.Line2 != nil {
		values[FieldLine2] = *typed.Line2
	}
	street := slices.Concat(tokenizeField(values[FieldLine1], FieldLine1), tokenizeField(values[FieldLine2], FieldLine2))
	city := tokenizeField(typed.City, "")
	return typedAddress{
		values: values, words: slices.Concat(street, city),
		street: classifyTokens(street), city: classifyTokens(city), postalCode: newPostalCode(typed),
	}
}

// getAnchor returns the first word of the street's name, or a keyword if the name has only those, as North Street has.
func (a typedAddress) getAnchor() (token, bool) {
	for _, kind := range []tokenKind{kindWord, kindKeyword} {
		if name := filterByKind(getStreetName(a.street), kind); len(name) > 0 {
			return name[0], true
		}
	}
	return token{}, false
}

// locate yields each address in block, a list of classified tokens, that has the anchor.
func (a typedAddress) locate(block []token) iter.Seq[readAddress] {
	anchor, found := a.getAnchor()
	return func(yield func(readAddress) bool) {
		for index, current := range block {
			if found && areSameWord(current.key, anchor.key) {
				scanner := addressScanner{typed: a, block: block, unseen: filterByKind(a.street, kindWord, kindKeyword)}
				if !yield(scanner.scan(index)) {
					return
				}
			}
		}
	}
}

// addressScanner collects one address, outwards from a word of its street.
type addressScanner struct {
	typed typedAddress
	block []token
	// unseen holds the typed words that the street lacks so far.
	unseen        []token
	streetIndexes []int
	// hasNumber is true once the street has an identifier without a label.
	hasNumber bool
	result    readAddress
}

func (s *addressScanner) scan(anchorIndex int) readAddress {
	s.addToStreet(anchorIndex)
	first, last := anchorIndex, anchorIndex
	// A keyword before the house number belongs to something else, as in "Oak House 27 Larch Road".
	for first > max(0, anchorIndex-maxTokenDistance) && !s.block[first].startsSegment() && s.extendsStreet(first-1) &&
		(!s.hasNumber || s.block[first-1].kind != kindKeyword) && !s.isLeadingPostalCode(first-1) {
		first--
		s.addToStreet(first)
	}
	for last+1 < min(len(s.block), anchorIndex+2*maxTokenDistance) && !s.block[last+1].startsSegment() &&
		s.extendsStreet(last+1) && !s.endsStreet(last+1) {
		last++
		s.addToStreet(last)
	}
	s.scanAfter(last + 1)
	s.scanBefore(first - 1)

	slices.Sort(s.streetIndexes)
	for _, index := range s.streetIndexes {
		s.result.street = append(s.result.street, s.block[index])
	}
	s.result.start = s.streetIndexes[0]
	return s.result
}

func (s *addressScanner) addToStreet(index int) {
	s.streetIndexes = append(s.streetIndexes, index)
	s.hasNumber = s.hasNumber || s.block[index].kind == kindIdentifier && s.block[index].label == ""
	s.unseen = removeWord(s.unseen, s.block[index])
}

func (s *addressScanner) extendsStreet(index int) bool {
	return s.block[index].kind != kindWord || containsWord(s.unseen, s.block[index])
}

// endsStreet finds the city or the postal code in an address without commas.
func (s *addressScanner) endsStreet(index int) bool {
	startsCity := s.isCity(index) && (len(s.typed.city) == 1 || containsWord(s.typed.city, getNextInSegment(s.block, index)))
	return startsCity || s.hasNumber && len(s.readPostalCode(index)) > 0
}

// isLeadingPostalCode accepts the 001 of Guinea's "001 27 Larch Road", where the code starts the line of the street.
func (s *addressScanner) isLeadingPostalCode(index int) bool {
	return s.typed.postalCode.precedesStreet && s.block[index].startsSegment() && len(s.readPostalCode(index)) > 0
}

func (s *addressScanner) isCity(index int) bool {
	current := s.block[index]
	return current.kind != kindIdentifier && containsWord(s.typed.city, current) && !containsWord(s.unseen, current)
}

func (s *addressScanner) readPostalCode(index int) []token {
	// In "Miami FL 33101", the state looks like the label of a floor.
	if current := s.block[index]; current.label != "" && !isLongNumber(current) {
		return nil
	}
	return s.typed.postalCode.readAt(s.block, index)
}

// scanAfter reads from the street to the end of the segment that completes the city and the postal code.
func (s *addressScanner) scanAfter(start int) {
	segmentCount := 0
	for index := start; index < min(len(s.block), start+maxTokenDistance); index++ {
		hasPostalCode := len(s.result.postalCode) > 0
		if s.block[index].startsSegment() {
			segmentCount++
			isComplete := len(s.result.city) > 0 && (hasPostalCode || s.typed.postalCode.key == "")
			if segmentCount > maxSegmentsAfter || isComplete && getNextInSegment(s.block, index).label != labelFlat {
				return
			}
		}
		switch postalCode := s.readPostalCode(index); {
		case s.isCity(index) && (len(postalCode) < 2 || len(s.result.city) == 0):
			// Only the first word of "Lima LIMA 23" is the city.
			s.result.city = append(s.result.city, s.block[index])
		case len(postalCode) > 0 && !hasPostalCode:
			s.result.postalCode = postalCode
			index += len(postalCode) - 1
		case s.block[index].kind == kindIdentifier && s.isCity(index-1) && !s.block[index].startsSegment():
			// The number is a district, as in "Dublin 4".
		case hasPostalCode && s.block[index].kind == kindIdentifier && s.block[index].label == "", !s.addIfPartOfStreet(index):
			return
		}
	}
}

// scanBefore reads flats and buildings up to the name. The city and the postal code count only if no city follows
// the street, as in Hungary and Japan, because they would otherwise end another address.
func (s *addressScanner) scanBefore(start int) {
	isCityFirst, segmentCount := len(s.result.city) == 0, 0
	for index := start; index >= max(0, start-maxTokenDistance); index-- {
		if s.block[index+1].startsSegment() {
			segmentCount++
		}
		switch postalCode := s.readPostalCodeEndingAt(index); {
		case segmentCount > maxSegmentsBefore, s.block[index].isName, len(postalCode) > 0 && !isCityFirst && !s.typed.postalCode.precedesStreet:
			return
		case len(postalCode) > 0 && len(s.result.postalCode) == 0:
			s.result.postalCode = postalCode
			index -= len(postalCode) - 1
		case isCityFirst && s.isCity(index):
			s.result.city = append(s.result.city, s.block[index])
		case !s.addIfPartOfStreet(index):
			return
		}
	}
}

func (s *addressScanner) readPostalCodeEndingAt(last int) []token {
	for first := max(0, last+1-maxPostalTokenCount); first <= last; first++ {
		if postalCode := s.readPostalCode(first); first+len(postalCode) == last+1 {
			return postalCode
		}
	}
	return nil
}

// addIfPartOfStreet adds a typed word, a unit or the label of one. It returns false for any other number, which may
// belong to another address.
func (s *addressScanner) addIfPartOfStreet(index int) (canContinue bool) {
	current := s.block[index]
	if current.kind == kindIdentifier && !s.isUnit(index) {
		return false
	}
	isLabel := unitLabels.has(current.key) && (getNextInSegment(s.block, index).label != "" || index > 0 && s.block[index-1].label == labelFloor)
	if current.kind == kindIdentifier || isLabel || containsWord(s.unseen, current) && !s.isForeignKeyword(index) {
		s.addToStreet(index)
	}
	return true
}

// isForeignKeyword reports whether the token at index, outside the street's own segment, only resembles a keyword of
// the street's name. The West of "West Didsbury" does not complete "Mill Road West".
func (s *addressScanner) isForeignKeyword(index int) bool {
	current := s.block[index]
	return current.kind == kindKeyword && containsWord(getStreetName(s.typed.street), current) &&
		!containsWord(subtractWords(s.typed.street, getStreetName(s.typed.street)), current)
}

// isUnit reports whether the identifier at index numbers a flat or a building. In doubt it does, because a missed flat
// would confirm an address that lacks it.
func (s *addressScanner) isUnit(index int) bool {
	if s.block[index].label != "" {
		return true
	}
	start, end := findSegment(s.block, index)
	segment := s.block[start:end]
	identifiers, words := filterByKind(segment, kindIdentifier), filterByKind(segment, kindWord)
	switch {
	case len(identifiers) > 2 || slices.ContainsFunc(identifiers, isLongNumber):
		return false
	case !slices.ContainsFunc(words, func(t token) bool { return !containsWord(s.typed.street, t) }):
		return true
	default:
		// Beside an unknown word the number is no house number, as the 8 of "8 Oak House, Larch Road" is not.
		return s.hasNumber && (len(segment) == 2 || len(filterByKind(segment, kindKeyword)) > 0)
	}
}

func isLongNumber(current token) bool { return current.hasDigit() && len(current.key) > maxUnitLength }

// findSegment returns the bounds of the segment that has tokens[index].
func findSegment(tokens []token, index int) (start, end int) {
	for start = index; start > max(0, index-maxTokenDistance) && !tokens[start].startsSegment(); {
		start--
	}
	for end = index + 1; end < min(len(tokens), index+maxTokenDistance) && !tokens[end].startsSegment(); {
		end++
	}
	return start, end
}

func filterByKind(tokens []token, kinds ...tokenKind) []token {
	return slices.DeleteFunc(slices.Clone(tokens), func(t token) bool { return !slices.Contains(kinds, t.kind) })
}

func containsWord(tokens []token, word token) bool {
	return slices.ContainsFunc(tokens, func(t token) bool { return areSameWord(t.key, word.key) })
}

// removeWord deletes the first token that is the same word as word.
func removeWord(tokens []token, word token) []token {
	if index := slices.IndexFunc(tokens, func(t token) bool { return areSameWord(t.key, word.key) }); index >= 0 {
		return slices.Delete(tokens, index, index+1)
	}
	return tokens
}
