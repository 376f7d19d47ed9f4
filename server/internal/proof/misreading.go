package proof

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"readdress.app/server/internal/sliceutil"
)

const (
	// A shorter word has lookalikes that mean something else, as Ct has in Cl.
	minTypedLookalikeLength      = 3
	minVocabularyLookalikeLength = 6
)

var (
	// shapeReplacer gives the same result for the letters that recognition confuses in a blurred word.
	shapeReplacer = strings.NewReplacer("rn", "n", "ri", "n", "in", "n", "m", "n", "l", "i", "t", "i", "f", "i", "c", "e", "b", "h", "y", "v")
	// vocabularyByShape has the words that a document can spell out where the requester has abbreviated them.
	vocabularyByShape  = indexByShape(slices.Concat(slices.Sorted(maps.Keys(streetTypes)), slices.Sorted(maps.Keys(unitLabels))), minVocabularyLookalikeLength)
	streetTypesByShape = groupStreetTypesByShape()
)

func groupStreetTypesByShape() map[string][]string {
	groups := map[string][]string{}
	for streetType := range streetTypes {
		shape := shapeReplacer.Replace(streetType)
		groups[shape] = append(groups[shape], streetType)
	}
	return groups
}

// findTypedStreetType returns "av" for the shape of "Ay" if Avenue was typed. It returns "" for a shape that several
// street types have, such as that of Cl and Ct.
func findTypedStreetType(shape string, typedKeys []string) string {
	sameShapeTypes := streetTypesByShape[shape]
	if len(shape) > 1 && len(sameShapeTypes) == 1 && slices.ContainsFunc(typedKeys, func(key string) bool { return streetTypes.areEquivalent(key, sameShapeTypes[0]) }) {
		return sameShapeTypes[0]
	}
	return ""
}

func indexByShape(words []string, minLength int) map[string]string {
	wordByShape := map[string]string{}
	for _, word := range words {
		if len(word) >= minLength {
			wordByShape[shapeReplacer.Replace(word)] = word
		}
	}
	return wordByShape
}

// correctMisreadWords gives "MINNEAPOLTS" in read the key of the typed Minneapolis, which the postal code confirms. It
// corrects a word of the street only if recognition doubts it, since Marlin Street is not Martin Street. It changes no
// number, and no direction or street type that was read. It is not for a person's name, where Marla is not Maria.
func correctMisreadWords(read []token, typed typedAddress) {
	typedKeys := listKeys(typed.words)
	typedByShape, cityByShape := indexByShape(typedKeys, minTypedLookalikeLength), indexByShape(listKeys(subtractWords(typed.city, typed.street)), minTypedLookalikeLength)
	for index, current := range read {
		if current.hasDigit() || getWordKind(current.key) != kindWord || unitNames.has(current.key) || slices.Contains(typedKeys, current.key) {
			continue
		}
		// Most sans-serif fonts have one shape for I and l, so confidence says nothing about them.
		if key := strings.ToLower(strings.ReplaceAll(current.original, "I", "l")); len(key) >= minTypedLookalikeLength && slices.Contains(typedKeys, key) {
			read[index].key = key
			continue
		}
		shape, wordByShape := shapeReplacer.Replace(current.key), typedByShape
		if current.getConfidence() >= minDifferentNumberConfidence {
			wordByShape = cityByShape
		}
		read[index].key = cmp.Or(wordByShape[shape], findTypedStreetType(shape, typedKeys), vocabularyByShape[shape], current.key)
	}
}

func listKeys(tokens []token) []string {
	return sliceutil.Map(tokens, func(t token) string { return t.key })
}
