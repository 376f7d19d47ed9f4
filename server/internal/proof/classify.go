package proof

import (
	"regexp"
	"slices"
	"strings"
)

// tokenKind is the role of a token in an address.
type tokenKind int

const (
	// kindWord is part of a name, or unrelated text.
	kindWord tokenKind = iota
	// kindKeyword is a street type, a building type or a qualifier such as North.
	kindKeyword
	// kindIdentifier is a house, flat or postal number, or a letter or word that stands for one.
	kindIdentifier
	// kindFiller is ignored. It includes a word such as Flat, whose meaning is in the label of its identifier.
	kindFiller
)

// unitLabel is the first word of a group of unitLabels, or empty for an identifier without one.
type unitLabel string

const (
	labelFlat  unitLabel = "flat"
	labelFloor unitLabel = "floor"
)

// maxFloorLength keeps the postal code of "7600 Sal" from being taken for a floor.
const maxFloorLength = 2

var (
	englishOrdinalPattern = regexp.MustCompile(`^\d+(st|nd|rd|th)$`)
	floorOrdinalPattern   = regexp.MustCompile(`^(\d+)(st|nd|rd|th|e|er|eme|o|a)$`)
)

// classifyTokens treats typed and read tokens alike, so that the same text gets the same roles.
func classifyTokens(tokens []token) []token {
	tokens = splitCompounds(tokens)
	var classified []token
	for index := 0; index < len(tokens); index++ {
		current, next := tokens[index], getNextInSegment(tokens, index)
		switch {
		case isFloorNumber(current, next, getNextInSegment(tokens, index+1)):
			current.key = floorOrdinalPattern.ReplaceAllString(current.key, "$1")
			next.kind = kindFiller
			classified = append(classified, toIdentifier(current, labelFloor), next)
			index++
		case unitLabels.has(current.key) && (fillers.has(next.key) && !next.isLetter() || next.key == "#"):
			// In "Flat No. 4", the label moves to the word before the number.
			tokens[index+1].key, current.kind = current.key, kindFiller
			classified = append(classified, current)
		case unitNames.has(current.key) && isFlatLabel(next) && getNextInSegment(tokens, index+1).key == "":
			// The label follows the name in "Basement Flat".
			next.kind = kindFiller
			classified = append(classified, toIdentifier(current, labelFlat), next)
			index++
		case unitLabels.has(current.key) && (next.hasDigit() || !current.isLetter() && (next.isLetter() || unitNames.has(next.key))),
			isFlatLabel(current) && len(next.key) == 2 && getWordKind(next.key) != kindFiller:
			current.kind = kindFiller
			classified = append(classified, current, toIdentifier(next, unitLabel(unitLabels[current.key][0])))
			index++
		case len(classified) > 0 && isNumberSuffix(classified[len(classified)-1], current, next):
			classified[len(classified)-1] = classified[len(classified)-1].join(current)
		case current.hasDigit() && !englishOrdinalPattern.MatchString(current.key), isUnitName(classified, current, next):
			classified = append(classified, toIdentifier(current, ""))
		default:
			current.kind = getWordKind(current.key)
			classified = append(classified, current)
		}
	}
	return classified
}

// expandInitials gives the G of "Via G. Mazzini" the key of the typed "Giuseppe". It changes read.
func expandInitials(read, typed []token) []token {
	for index := 1; index+1 < len(read); index++ {
		if !read[index].isLetter() || qualifiers.has(read[index].key) || !streetTypes.has(read[index-1].key) {
			continue
		}
		for typedIndex := 1; typedIndex < len(typed); typedIndex++ {
			givenName := typed[typedIndex-1].key
			if typed[typedIndex].key == read[index+1].key && strings.HasPrefix(givenName, read[index].key) && getWordKind(givenName) == kindWord {
				read[index].key = givenName
			}
		}
	}
	return read
}

// splitCompounds returns a copy of tokens in which "lindenstrasse" is "linden" and "strasse".
func splitCompounds(tokens []token) []token {
	const minStemLength = 3
	split := make([]token, 0, len(tokens))
	for _, current := range tokens {
		index := slices.IndexFunc(compoundSuffixes, func(suffix string) bool {
			return len(current.key) >= len(suffix)+minStemLength && strings.HasSuffix(current.key, suffix)
		})
		if index >= 0 {
			stem := current
			stem.key = strings.TrimSuffix(current.key, compoundSuffixes[index])
			split, current.key, current.separator = append(split, stem), compoundSuffixes[index], separatorHyphen
		}
		split = append(split, current)
	}
	return split
}

// getNextInSegment returns the zero token at the end of a segment.
func getNextInSegment(tokens []token, index int) token {
	if index+1 >= len(tokens) || tokens[index+1].startsSegment() {
		return token{}
	}
	return tokens[index+1]
}

// isFloorNumber accepts "2nd floor" and "3. OG", but not the house number in "14 piso 3".
func isFloorNumber(current, next, afterNext token) bool {
	if !slices.Contains(unitLabels[next.key], string(labelFloor)) {
		return false
	}
	return floorOrdinalPattern.MatchString(current.key) || unitNames.has(current.key) && !current.hasDigit() ||
		current.hasDigit() && len(current.key) <= maxFloorLength && !afterNext.hasDigit()
}

// isFlatLabel excludes the short abbreviations of unitLabels, which are also ordinary words.
func isFlatLabel(current token) bool {
	return slices.Contains([]string{"flat", "apartment", "apt", "unit"}, current.key)
}

// isNumberSuffix accepts the last token of "58 a" and "12 bis", but not the direction in "1840 N Juniper".
func isNumberSuffix(previous, current, next token) bool {
	if previous.kind != kindIdentifier || current.separator > separatorSpace {
		return false
	}
	isAbbreviation := getWordKind(current.key) != kindWord && next.key != "" && !next.hasDigit() || isDirection(current, next)
	return numberSuffixes.has(current.key) || current.isLetter() && (current.separator == separatorHyphen || !isAbbreviation)
}

// isUnitName accepts the last token of "3º izquierda" and "3º, B".
func isUnitName(preceding []token, current, next token) bool {
	followsIdentifier := len(preceding) > 0 && preceding[len(preceding)-1].kind == kindIdentifier
	return followsIdentifier && current.separator != separatorLine && !isDirection(current, next) && (unitNames.has(current.key) || current.isLetter()) &&
		(next.key == "" || next.separator != separatorHyphen && (next.hasDigit() || next.isLetter()))
}

// isDirection accepts the W of "2917 W 38th St", where a number names the street.
func isDirection(current, next token) bool {
	return qualifiers.has(current.key) && (englishOrdinalPattern.MatchString(next.key) || next.hasDigit() && len(next.key) < maxUnitLength)
}

func toIdentifier(current token, label unitLabel) token {
	current.kind, current.label = kindIdentifier, label
	if unitNames.has(current.key) {
		current.key = unitNames[current.key][0]
	}
	return current
}

func getWordKind(key string) tokenKind {
	switch {
	case fillers.has(key), unitLabels.has(key) && len(key) > 3:
		return kindFiller
	case streetTypes.has(key), qualifiers.has(key), buildingTypes.has(key):
		return kindKeyword
	default:
		return kindWord
	}
}
