package proof

import (
	"cmp"
	"slices"

	"readdress.app/server/internal/sliceutil"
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
			runLength := a.measureRun(typedIndex, readIndex)
			isBetter := cmp.Or(runLength-length, getDistance(readStart, a.anchorIndex)-getDistance(readIndex, a.anchorIndex)) > 0
			if runLength > 0 && isBetter && isDistinctive(a.typed.street[typedIndex:typedIndex+runLength], a.read[readIndex]) {
				typedStart, readStart, length = typedIndex, readIndex, runLength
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
	indexes := sliceutil.Filter(a.readIndexes[a.typed.nameStart:a.typed.nameEnd], func(index int) bool { return index != noIndex })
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

// isAligned reports whether a read token is part of the address.
func (t token) isAligned() bool { return t.line != nil && t.field != "" }

func (t token) isInLocality() bool { return t.field == fieldLocality }

func getDistance(a, b int) int { return max(a-b, b-a) }
