package proof

import (
	"cmp"
	"math"
	"slices"
)

const (
	// maxContextTokenCount is how far before an address, in its own block, a name or a label counts.
	maxContextTokenCount = 40
	// maxContextDistance is how far above it, in multiples of the text's height.
	maxContextDistance = 10
	// maxStreetDistance is how many tokens can lead from a street type to its postal code.
	maxStreetDistance = 6
)

// isRecipientAddress tells the address that a document is about from its issuer's. The nearest name or label before
// the address decides, unless another address lies between them. If there is none, the address counts only after an
// address label.
func (p parsedPage) isRecipientAddress(block []token, read readAddress, code postalCode) bool {
	first := read.street[0]
	context := slices.Clone(block[max(0, read.start-maxContextTokenCount):read.start])
	slices.Reverse(context)
	otherAddressLines, hasAddressLabel := p.findLinesWithOtherPostalCode(code), false
	for _, current := range slices.Concat(context, p.listTokensNear(first.line, block[0].line)) {
		switch {
		case otherAddressLines[current.line] && !current.isName:
			return hasAddressLabel
		case current.isName, recipientLabels.has(current.key):
			return true
		case issuerLabels.has(current.key), formerLabels.has(current.key) && hasAddressLabel:
			return false
		}
		hasAddressLabel = hasAddressLabel || addressLabels.has(current.key)
	}
	return hasAddressLabel
}

// findLinesWithOtherPostalCode returns the lines that have a postal code other than code, shortly after a
// street type. An account number can have the same format, but follows no street.
func (p parsedPage) findLinesWithOtherPostalCode(code postalCode) map[*line]bool {
	lines := map[*line]bool{}
	for _, block := range p.blocks {
		for index, current := range block {
			read := code.readAt(block, index)
			if len(read) > 0 && !code.matches(read) && slices.ContainsFunc(splitCompounds(block[max(0, index-maxStreetDistance):index]), isStreetType) {
				lines[current.line] = true
			}
		}
	}
	return lines
}

func isStreetType(current token) bool { return streetTypes.has(current.key) }

// listTokensNear returns the tokens above the block that starts with firstLine, and the labels to the left of street,
// the nearest first.
func (p parsedPage) listTokensNear(street, firstLine *line) []token {
	getDistance := func(t token) float64 { return math.Abs(street.box.Top-t.line.box.Top) / street.textHeight }
	var near []token
	for _, block := range p.blocks {
		for _, current := range slices.Backward(block) {
			box := current.line.box
			isAbove := box.Top < firstLine.box.Top && box.getHorizontalGap(street.box.Union(firstLine.box)) < 0 && getDistance(current) <= maxContextDistance
			isBeside := box.Right < street.box.Left && box.Top < street.box.Bottom && getDistance(current) <= maxLinePitch && !current.isName
			if isAbove || isBeside {
				near = append(near, current)
			}
		}
	}
	slices.SortStableFunc(near, func(a, b token) int { return cmp.Compare(getDistance(a), getDistance(b)) })
	return near
}
