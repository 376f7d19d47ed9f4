package proof

import (
	"regexp"
	"slices"
	"strings"

	"readdress.app/server/internal/sliceutil"
)

const (
	// maxExtraNameCount is how many words a document may add within a name: middle names, or "and" and a partner.
	maxExtraNameCount = 3
	maxTitleCount     = 3
	// maxNameTokenCount bounds the search. A longer name is never found.
	maxNameTokenCount = 12
)

// patronymicPattern matches the third word of a Russian or Ukrainian name.
var patronymicPattern = regexp.MustCompile(`(ич|вна|чна|vich|vna)$`)

// typedName is a name without its titles. The first token is taken for the given name and the last for the surname,
// and the document may have them in either order.
type typedName []token

func newTypedName(fullName string) typedName {
	tokens := tokenizeField(fullName, "")
	// Don and Pan are names as well as titles.
	for len(tokens) > 2 && titles.has(tokens[0].key) && !tokens[0].isUnspaced() {
		tokens = tokens[1:]
	}
	return tokens
}

// find returns the tokens of each occurrence in block, with a preceding title.
func (n typedName) find(block []token) [][]token {
	if len(n) > maxNameTokenCount {
		return nil
	}
	block = n.splitInitials(respellTokens(block, n))
	occurrences := n.findInFields(block)
	for start := range block {
		if !slices.ContainsFunc(n, func(t token) bool { return isSameName(t, block[start]) }) {
			continue
		}
		for end := min(len(block), start+len(n)+maxExtraNameCount); end > start; end-- {
			if n.matches(block[start:end]) && isWholeName(block, start, end, n) {
				titleCount := 0
				for titleCount < min(start, maxTitleCount) && block[start-titleCount].separator <= separatorSpace && titles.has(block[start-titleCount-1].key) {
					titleCount++
				}
				occurrences = append(occurrences, block[start-titleCount:end])
				break
			}
		}
	}
	return occurrences
}

// findInFields returns the occurrences that fill two consecutive lines or fields, as in "Surname: Roth / Name: Jan".
func (n typedName) findInFields(block []token) (occurrences [][]token) {
	var previous []token
	for index := 0; index < len(block); {
		value := getSegment(block, index)
		if index += len(value); value[len(value)-1].endsLabel {
			continue
		}
		for len(value) > 1 && nameLabels.has(value[0].key) {
			value = value[1:]
		}
		if len(previous) > 0 && len(previous)+len(value) <= len(n) && previous[0].line != value[0].line && !previous[0].isLetter() && !value[0].isLetter() &&
			(n.matchesInOrder(slices.Concat(previous, value)) || n.matchesInOrder(slices.Concat(value, previous))) {
			occurrences = append(occurrences, slices.Concat(previous, value))
		}
		previous = value
	}
	return occurrences
}

// markSurname sets isName where the surname ends another name, such as a relative's. That of "Baker Energy" does not,
// and neither does one after a label of an issuer.
func (n typedName) markSurname(block []token) {
	for index, current := range block {
		if isIssuerLabel(current) {
			return
		}
		if len(n) > 1 && !current.startsSegment() && getNextInSegment(block, index).key == "" && slices.Contains(n[len(n)-1].listSpellings(), current.key) {
			block[index].isName = true
		}
	}
}

// splitInitials turns "ML Tan" into "M L Tan" for Mei Tan. A word with a vowel, such as ED, can be a name, so it must
// spell the first two typed initials.
func (n typedName) splitInitials(block []token) []token {
	const maxInitialCount = 3
	if len(n) < 2 || !n[0].isCased() {
		return block
	}
	initials := string([]rune(n[0].key)[0]) + string([]rune(n[1].key)[0])
	var split []token
	for _, current := range block {
		areInitials := len(n) > 2 && current.key == initials ||
			len(current.key) <= maxInitialCount && current.key[0] == initials[0] && hasOnlyConsonants(current.key) && isUpperCase(current)
		// For Maria Rosa, "MR" is a title.
		if !areInitials || titles.has(current.key) || slices.ContainsFunc(n, func(t token) bool { return t.key == current.key }) {
			split = append(split, current)
			continue
		}
		for _, initial := range current.key {
			current.key = string(initial)
			split = append(split, current)
			current.separator = separatorSpace
		}
	}
	return split
}

func (n typedName) matches(read []token) bool {
	if len(n) == 1 || n[0].isUnspaced() {
		return slices.Equal(listKeys(read), listKeys(n))
	}
	if slices.ContainsFunc(read[1:], func(t token) bool { return t.separator >= separatorLine }) {
		return false
	}
	if !slices.ContainsFunc(read[1:], token.startsSegment) && n.matchesInOrder(read) {
		return true
	}
	// The surnames may come first, as in "Muñoz Peña, Inés".
	for surnameCount := 1; surnameCount < len(read); surnameCount++ {
		surnames, givenNames := read[:surnameCount], read[surnameCount:]
		if slices.ContainsFunc(slices.Concat(surnames[1:], givenNames[1:]), token.startsSegment) {
			continue
		}
		hasComma := givenNames[0].startsSegment()
		isInCapitals := !slices.ContainsFunc(read, func(t token) bool { return !isUpperCase(t) || t.isLetter() })
		hasSecondSurname := surnameCount == 2 && (hasComma || isInCapitals)
		reordered := slices.Concat(givenNames, surnames)
		// A middle name that was not typed is accepted only if it cannot be the surname of another person.
		last := read[len(read)-1]
		allowsMiddleName := hasComma || last.isLetter() || patronymicPattern.MatchString(last.key) || isUpperCase(surnames[0]) && !isUpperCase(last)
		if (len(read) <= len(n) || allowsMiddleName) && n.matchesInOrder(reordered) || hasSecondSurname && n.matchesInOrder(reordered[:len(reordered)-1]) {
			return true
		}
	}
	return false
}

// matchesInOrder lets either side omit middle names, but not have different ones.
func (n typedName) matchesInOrder(read []token) bool {
	if len(read) < 2 || !isSameName(n[0], read[0]) || read[len(read)-1].key != n[len(n)-1].key {
		return false
	}
	typedMiddle, readMiddle := n[1:len(n)-1], read[1:len(read)-1]
	if index := slices.IndexFunc(readMiddle, func(t token) bool { return conjunctions.has(t.key) }); index >= 0 {
		// In "Priya and Joel Raman", the partner shares the surname.
		partner := sliceutil.Filter(readMiddle[index+1:], func(t token) bool { return !titles.has(t.key) })
		return len(partner) == 1 && isSubsequence(readMiddle[:index], typedMiddle)
	}
	if isSubsequence(readMiddle, typedMiddle) {
		// The two halves of Jean-Paul are one name.
		return len(readMiddle) > 0 || read[0].isLetter() || len(typedMiddle) == 0 || typedMiddle[0].separator != separatorHyphen
	}
	extraNames := sliceutil.Filter(readMiddle, func(t token) bool { return !t.isLetter() && !isSubsequence([]token{t}, typedMiddle) })
	// The M of "M. Jean Dupont" is a title, and no initial of Marie Dupont.
	allowsExtraName := !read[0].isLetter() && readMiddle[0].separator != separatorHyphen
	return isSubsequence(typedMiddle, readMiddle) && (len(extraNames) == 0 || len(extraNames) == 1 && allowsExtraName)
}

// isWholeName reports whether block[start:end] is not part of another name, as Carlos García is of Juan Carlos García.
func isWholeName(block []token, start, end int, name typedName) bool {
	first, last, next := block[start], block[end-1], getNextInSegment(block, end-1)
	if first.isUnspaced() {
		// One further character is the rest of a longer name. More are the rest of a sentence.
		afterNext := getNextInSegment(block, end)
		return !next.isUnspaced() || next.separator != separatorHyphen || titles.has(next.key) ||
			afterNext.isUnspaced() && afterNext.separator == separatorHyphen && !titles.has(afterNext.key)
	}
	isSurnameLast := last.key == name[len(name)-1].key
	if next.key != "" && (next.separator == separatorHyphen && next.isCased() || !isSurnameLast && next.isCapitalized() && !isNameBoundary(next)) {
		return false
	}
	if first.isLetter() && qualifiers.has(first.key) && streetTypes.has(next.key) {
		return false // "W Jackson Blvd" is a street, and not Will Jackson.
	}
	if start == 0 || first.separator >= separatorWrap {
		return true
	}
	previous := block[start-1]
	switch {
	case first.isLetter() && !first.isCapitalized() && last.isCapitalized():
		// The article of "a Baker customer" is no initial.
		return false
	case previous.isLetter():
		return (!first.isLetter() || previous.isLowerCase()) && first.separator != separatorHyphen
	case isNameBoundary(previous), previous.isDotted:
		return true
	case !previous.isCapitalized():
		return !previous.hasDigit() || !first.isLetter()
	default:
		// An unknown word can be another person's given name, unless its case sets it apart, as in "Zhavo PETAR HORVAT".
		return first.separator != separatorHyphen && !first.isLetter() && isUpperCase(first) && !isUpperCase(previous) &&
			!titles.has(getPreviousInSegment(block, start-1).key)
	}
}

func isNameBoundary(current token) bool {
	return titles.has(current.key) || conjunctions.has(current.key) || nameLabels.has(current.key)
}

func isUpperCase(current token) bool { return current.original == strings.ToUpper(current.original) }

func isSameName(a, b token) bool {
	return a.key == b.key || a.isLetter() && strings.HasPrefix(b.key, a.key) || b.isLetter() && strings.HasPrefix(a.key, b.key)
}

func isSubsequence(part, whole []token) bool {
	for _, current := range whole {
		if len(part) > 0 && isSameName(part[0], current) {
			part = part[1:]
		}
	}
	return len(part) == 0
}
