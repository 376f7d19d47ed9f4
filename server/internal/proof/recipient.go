package proof

import (
	"cmp"
	"slices"
	"strings"

	"readdress.app/server/internal/sliceutil"
)

const (
	// maxContextTokenCount is how far before an address a name or a label counts.
	maxContextTokenCount = 80
	// maxContextDistance is the widest gap between two lines of the context, in multiples of the text's height.
	maxContextDistance = 8
	// maxNameDistance is in the same unit.
	maxNameDistance = 20
	// maxStreetDistance is how many tokens can lead from a street to its postal code.
	maxStreetDistance = 8
	// maxQualifierDistance is how many tokens can lead from "supply" to "address".
	maxQualifierDistance = 3
)

// isRecipientAddress tells the address that a document is about from its issuer's. The nearest name or label before
// the address decides, unless one of addressLines lies between them.
func (p parsedPage) isRecipientAddress(block []token, read addressComparison, addressLines map[*line]bool) bool {
	if isFollowedByIssuerLabel(block, read.end) {
		return false
	}
	if isFollowedByName(block, read) {
		return true
	}
	firstLine := block[read.start].line
	context, letterhead := p.listContext(block, read), p.getLetterhead()
	hasAddressLabel, hasSentenceEnd, proseWordCount := false, false, 0
	for index, current := range context {
		label := getAddressLabel(context, index)
		hasQualifier := func(words synonyms) bool {
			return slices.ContainsFunc(label, func(t token) bool { return words.has(t.key) })
		}
		isOwnLine, isProse := current.line == firstLine, current.line.isProse()
		hasSentenceEnd = hasSentenceEnd || endsSentence(current)
		switch {
		case current.isName:
			// A salutation does not make every address in the letter the recipient's.
			return hasAddressLabel || !hasSentenceEnd && (isProse || proseWordCount < minLowerCaseCount)
		case !isOwnLine && addressLines[current.line] && (!isProse || current.hasDigit()),
			!isOwnLine && !isProse && strings.HasPrefix(current.line.getText(), letterhead),
			hasQualifier(otherQualifiers), strings.Contains(joinKeys(label, " "), "service customer"):
			return false
		case strings.HasPrefix(strings.ToLower(current.line.getText()), "c/o"), current.key == "our" && index > 0 && context[index-1].key == "records":
			// Neither "c/o Acme Ltd" nor "according to our records" introduces the issuer.
		case isIssuerLabel(current), contactLabels.has(current.key) && !hasSentenceEnd && (isOwnLine || !current.line.hasDigit()):
			return false
		case !hasSentenceEnd && (isRecipientLabel(context, index) || hasQualifier(recipientQualifiers) || hasQualifier(sharedQualifiers) && p.hasNameNear(firstLine)):
			return true
		}
		hasAddressLabel = hasAddressLabel || !hasSentenceEnd && len(label) > 0
		if isProse && current.isLowerCase() {
			proseWordCount++
		}
	}
	return false
}

// getAddressLabel returns the words around context[index] if that is a word for an address, and otherwise none.
func getAddressLabel(context []token, index int) []token {
	if !isAddressLabel(context[index]) {
		return nil
	}
	words := context[max(0, index-maxQualifierDistance+1):min(len(context), index+maxQualifierDistance+1)]
	return sliceutil.Filter(words, func(t token) bool { return t.line == context[index].line })
}

// hasNameNear reports whether a name is in any column, beside street or not far above it.
func (p parsedPage) hasNameNear(street *line) bool {
	return slices.ContainsFunc(p.lines, func(current *line) bool {
		distance := (street.box.Bottom - current.box.Top) / street.textHeight
		return distance > 0 && distance <= maxNameDistance && slices.ContainsFunc(p.tokensByLine[current], func(t token) bool { return t.isName })
	})
}

// listContext returns the tokens before an address, the nearest first: those of its line, the label of its row, and
// the lines above either.
func (p parsedPage) listContext(block []token, read addressComparison) []token {
	first, column := block[read.start], block[read.start].line.box
	var label *line
	// A label can be centred beside the lines of the address.
	for _, current := range block[read.start:read.end] {
		column, label = column.Union(current.line.box), cmp.Or(label, current.line.rowLabel)
	}
	context := sliceutil.Filter(p.tokensByLine[first.line], func(t token) bool {
		return t.firstWord < first.firstWord || t.firstWord == first.firstWord && t.endsLabel
	})
	slices.Reverse(context)
	top := first.line.box.Top
	for _, current := range slices.Backward(p.lines) {
		if len(context) >= maxContextTokenCount || top-current.box.Bottom > maxContextDistance*first.line.textHeight {
			break
		}
		isAbove := current.getMiddleAt(column.Left) < first.line.words[0].Top
		isInColumn := isAbove && current.box.getHorizontalGap(column) < 0
		if !isInColumn && current != label && !(isAbove && label != nil && current.box.getHorizontalGap(label.box) < 0) {
			continue
		}
		for _, word := range slices.Backward(p.tokensByLine[current]) {
			// A company's name to the left is another column, and no label.
			if isInColumn || word.endsLabel || !companyWords.has(word.key) && !contactLabels.has(word.key) {
				context = append(context, word)
			}
		}
		top = min(top, current.box.Top)
	}
	return context
}

// findAddressLines returns the lines that end an address: a postal code follows a house number, and either a street
// type precedes it or a city follows. An account number can have the same format, but not these neighbours.
func (p parsedPage) findAddressLines(code postalCode) map[*line]bool {
	lines := map[*line]bool{}
	for _, block := range p.blocks {
		for index, current := range block {
			read := code.readAt(block, index)
			if len(read) == 0 || isDate(block, index) {
				continue
			}
			before := splitCompounds(block[max(0, index-maxStreetDistance):index])
			hasStreetType := slices.ContainsFunc(before, func(t token) bool { return streetTypes.has(t.key) && !t.isLetter() })
			hasHouseNumber := slices.ContainsFunc(before, func(t token) bool { return t.hasDigit() && !isLongNumber(t) })
			precedesCity := current.startsSegment() && getNextInSegment(block, index+len(read)-1).isCapitalized()
			if hasStreetType || hasHouseNumber && precedesCity || len(read) > 1 && read[0].isCased() {
				lines[current.line] = true
			}
		}
	}
	return lines
}

// getLetterhead returns the text of the tallest line, which usually names the issuer, or a line break if none stands out.
func (p parsedPage) getLetterhead() string {
	const minScale = 1.4
	lines := slices.SortedFunc(slices.Values(p.lines), func(a, b *line) int { return cmp.Compare(b.textHeight, a.textHeight) })
	if lines[0].textHeight < minScale*lines[len(lines)/2].textHeight {
		return "\n"
	}
	return lines[0].getText()
}

// isFollowedByIssuerLabel accepts the end of "of 19 Market Row, Ely (the Landlord)".
func isFollowedByIssuerLabel(block []token, end int) bool {
	const maxDistance = 5
	for index := end; index < min(len(block), end+maxDistance); index++ {
		current := block[index]
		if current.separator >= separatorLine || block[index-1].isDotted || current.isName || current.endsLabel || conjunctions.has(current.key) {
			return false
		}
		if issuerRoles.has(current.key) {
			return getNextInSegment(block, index).key == "" || conjunctions.has(block[index+1].key)
		}
	}
	return false
}

// isFollowedByName accepts the East Asian order, in which the name ends the address.
func isFollowedByName(block []token, read addressComparison) bool {
	for index := read.start; index < min(len(block), read.end+maxStreetDistance); index++ {
		if current := block[index]; current.isName || index >= read.end && current.hasDigit() {
			return current.isName && current.isUnspaced()
		}
	}
	return false
}

// isRecipientLabel rejects a word within a company's name, as in "Fenland Property" and "Tenant Services".
// context is in reverse order.
func isRecipientLabel(context []token, index int) bool {
	current := context[index]
	if current.key == "service" && index > 0 && slices.Contains([]string{"for", "at"}, context[index-1].key) {
		return true
	}
	if !recipientLabels.has(current.key) {
		return false
	}
	isCompanyWord := func(t token) bool {
		return t.isCapitalized() && !fillers.has(t.key) && !recipientQualifiers.has(t.key) && !recipientLabels.has(t.key) && !isAddressLabel(t)
	}
	followsCompanyWord := !current.startsSegment() && index+1 < len(context) && isCompanyWord(context[index+1])
	precedesCompanyWord := index > 0 && !context[index-1].startsSegment() && isCompanyWord(context[index-1]) && !context[index-1].endsLabel
	return !current.isCapitalized() || current.endsLabel || !followsCompanyWord && !precedesCompanyWord
}

// isIssuerLabel accepts a company's word only with a capital, since many are also ordinary words.
func isIssuerLabel(current token) bool {
	return issuerRoles.has(current.key) || companyWords.has(current.key) && !current.isLowerCase() && !current.isName
}

func isAddressLabel(current token) bool { return addressLabelPattern.MatchString(current.key) }

// endsSentence takes a short or capitalized word before a full stop for an abbreviation.
func endsSentence(current token) bool {
	const minLength = 4
	return current.isDotted && current.isLowerCase() && current.getLength() >= minLength && current.line.isProse()
}
