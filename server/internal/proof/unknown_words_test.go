package proof_test

import (
	"slices"
	"strings"
	"testing"

	"readdress.app/server/internal/proof"
)

// The title, the street type and the labels in this file are invented, so no word list has them.
const (
	inventedName    = "Ilvan Orrek"
	inventedAddress = "Velmor Tashkun 18|Dorveth 5, Kelmu 3|Ombrath|35220|TR"
)

func listPermutations(parts []string) (permutations [][]string) {
	if len(parts) == 1 {
		return [][]string{parts}
	}
	for index, first := range parts {
		for _, rest := range listPermutations(slices.Delete(slices.Clone(parts), index, index+1)) {
			permutations = append(permutations, append([]string{first}, rest...))
		}
	}
	return permutations
}

// listInventedTexts returns the parts of inventedAddress in every order: on their own lines, without punctuation, and
// with commas and a line break after each word in turn.
func listInventedTexts() (texts []string) {
	recipient := "Zhavo " + strings.ToUpper(inventedName) + " / "
	for _, parts := range listPermutations([]string{"Velmor Tashkun 18", "Dorveth 5, Kelmu 3", "Ombrath", "35220"}) {
		texts = append(texts, recipient+strings.Join(parts, " / "), recipient+strings.ReplaceAll(strings.Join(parts, " "), ",", ""))
		words := strings.Fields(strings.Join(parts, ", "))
		for index := 1; index < len(words); index++ {
			texts = append(texts, recipient+strings.Join(words[:index], " ")+" / "+strings.Join(words[index:], " "))
		}
	}
	return texts
}

func TestUnknownWordsAreFoundInAnyOrderAndWrapping(t *testing.T) {
	for _, text := range listInventedTexts() {
		if result := checkText(text, inventedAddress, inventedName); result.AddressMatch != proof.MatchFound || result.NameMatch != proof.MatchFound {
			t.Errorf("in %q, the address is %s and the name %s", text, result.AddressMatch, result.NameMatch)
		}
	}
}

func TestWrongNumberAmongUnknownWordsIsNeverFound(t *testing.T) {
	for _, typed := range []string{
		"Velmor Tashkun 81|Dorveth 5, Kelmu 3|Ombrath|35220|TR",
		"Velmor Tashkun 18|Dorveth 6, Kelmu 3|Ombrath|35220|TR",
		"Velmor Tashkun 18|Dorveth 3, Kelmu 5|Ombrath|35220|TR",
		"Velmor Tashkun 5|Dorveth 18, Kelmu 3|Ombrath|35220|TR",
		"Velmor Tashkun 3|Dorveth 5, Kelmu 18|Ombrath|35220|TR",
		"Velmor Tashkun 18|Dorveth 5, Kelmu 3|Ombrath|35221|TR",
	} {
		for _, text := range listInventedTexts() {
			if checkText(text, typed, inventedName).AddressMatch == proof.MatchFound {
				t.Errorf("%q is found in %q", typed, text)
			}
		}
	}
}

func TestUnknownWordIsFoundAsItsAbbreviation(t *testing.T) {
	for _, text := range []string{"Velmor Tash. 18 / Dorv. 5, Kelmu 3 / 35220 Ombrath", "VELMOR TSHK 18 D.5 KLM 3 / 35220 OMBRATH"} {
		if result := checkText(inventedName+" / "+text, inventedAddress, inventedName); result.AddressMatch != proof.MatchFound {
			t.Errorf("%q is %s", text, result.AddressMatch)
		}
	}
}

func TestUntypedNumberWithAnUnknownWordNeitherDiffersNorIsFound(t *testing.T) {
	if result := checkText(inventedName+" / Dorveth 5 / Velmor Tashkun 18 / 35220 Ombrath", "Velmor Tashkun 18||Ombrath|35220|TR", inventedName); result.AddressMatch != proof.MatchNotFound {
		t.Errorf("the address is %s", result.AddressMatch)
	}
}
