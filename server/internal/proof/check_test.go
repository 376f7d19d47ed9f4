package proof_test

import (
	"slices"
	"testing"

	"readdress.app/server/internal/proof"
)

// checkRecognizedText gives confidence to the second word of text.
func checkRecognizedText(text, typedAddress string, confidence int, names ...string) proof.Result {
	page := createPage("Tenant / "+text, 95)
	page.Words[2].Confidence = confidence
	return proof.Check([]proof.Page{page}, proof.Query{Names: names, NewAddress: parseAddress(typedAddress)})
}

// checkDoubtfulText gives every word a confidence that is just enough for a number.
func checkDoubtfulText(text, typedAddress, fullName string) proof.Result {
	return proof.Check([]proof.Page{createPage(text, 80)}, proof.Query{Names: []string{fullName}, NewAddress: parseAddress(typedAddress)})
}

func TestUnsureNumberNeitherDiffersNorIsFound(t *testing.T) {
	for text, confidence := range map[string]int{"Flat 9 / 27 Larch Rd / Sheffield S7 2QN": 89, larchRoadText: 79} {
		if result := checkRecognizedText(text, larchRoad, confidence); result.AddressMatch != proof.MatchNotFound {
			t.Errorf("%q at confidence %d is %s", text, confidence, result.AddressMatch)
		}
	}
}

func TestMisreadAccentsAndPostcodeLettersAreTolerated(t *testing.T) {
	result := checkDoubtfulText("Jérg Baumer / 4 Miiller Rd / Sheffield 57 2QN", "4 Müller Road||Sheffield|S7 2QN|GB", "Jörg Bäumer")
	if result.AddressMatch != proof.MatchFound || result.NameMatch != proof.MatchFound {
		t.Errorf("the address is %s and the name %s", result.AddressMatch, result.NameMatch)
	}
}

func TestConfidentNumberDiffersOrIsFound(t *testing.T) {
	for text, expected := range map[string]proof.Match{"Flat 9 / 27 Larch Rd / Sheffield S7 2QN": proof.MatchDiffers, larchRoadText: proof.MatchFound} {
		if result := checkRecognizedText(text, larchRoad, 90); result.AddressMatch != expected {
			t.Errorf("%q is %s, expected %s", text, result.AddressMatch, expected)
		}
	}
}

func TestLookalikeLettersAreToleratedInRecognizedAddressWords(t *testing.T) {
	const text = "27 Lareh Rd / Apartinent 4 / SHEFFTELD S7 2QN"
	recognized, exact := checkRecognizedText(text, larchRoad, 85), checkText("Tenant / "+text, larchRoad)
	if recognized.AddressMatch != proof.MatchFound || exact.AddressMatch != proof.MatchNotFound {
		t.Errorf("the recognized address is %s, and that of a PDF's text is %s", recognized.AddressMatch, exact.AddressMatch)
	}
}

func TestLookalikeLettersAreNotToleratedInNamesUnitsOrStreetTypes(t *testing.T) {
	for text, typedAddress := range map[string]string{
		"Marla Rossi / Flat 4C / 27 Larch Rd / Sheffield S7 2QN": "27 Larch Road|Flat 4E|Sheffield|S7 2QN|GB",
		"Marta Rossi / 27 Larch Cl / Sheffield S7 2QN":           "27 Larch Ct||Sheffield|S7 2QN|GB",
	} {
		if result := checkRecognizedText(text, typedAddress, 95, "Maria Rossi"); result.AddressMatch == proof.MatchFound || result.NameMatch == proof.MatchFound {
			t.Errorf("in %q, the address is %s and the name %s", text, result.AddressMatch, result.NameMatch)
		}
	}
}

func TestConfidentLookalikeIsToleratedInTheCityButNotInTheStreet(t *testing.T) {
	for text, expected := range map[string]proof.Match{
		"8 Martin St / SHEFFTELD S7 2QN": proof.MatchFound,
		"8 Marlin St / Sheffield S7 2QN": proof.MatchNotFound,
	} {
		if result := checkRecognizedText(text, "8 Martin Street||Sheffield|S7 2QN|GB", 95); result.AddressMatch != expected {
			t.Errorf("%q is %s, expected %s", text, result.AddressMatch, expected)
		}
	}
}

func TestMisreadLetterIsToleratedWithAnyAccent(t *testing.T) {
	for read, typed := range map[string]string{
		"Ratl Vega": "Raúl Vega", "Eva Kovaéova": "Eva Kováčová", "Ana Sztics": "Ana Szűcs", "Ana Erd6és": "Ana Erdős", "Ana Juri¢": "Ana Jurić",
		"S@ren Angstr6m": "Søren Ångström", "Jodo Gong¢alves": "João Gonçalves", "tukasz Nufiez-Ruiz": "Łukasz Núñez-Ruiz", "Ana borsdéttir": "Ana Þórsdóttir",
	} {
		if result := checkDoubtfulText(read, larchRoad, typed); result.NameMatch != proof.MatchFound || result.NameAsRead != read {
			t.Errorf("%q in %q is %s as %q", typed, read, result.NameMatch, result.NameAsRead)
		}
	}
}

func TestAnotherNameIsNoMisreadAccent(t *testing.T) {
	for read, typed := range map[string]string{
		"Anna Miller": "Anna Müller", "Anna M6ller": "Anna Müller", "Anna Becker": "Anna Bäcker", "Seren Berg": "Søren Berg", "Marta Vega": "María Vega",
		"Sara Novak": "Saša Novak", "Ana Mitic": "Ana Mićić", "Ana Turkovic": "Ana Ćurković",
	} {
		if result := checkDoubtfulText(read, larchRoad, typed); result.NameMatch != proof.MatchNotFound {
			t.Errorf("%q in %q is %s", typed, read, result.NameMatch)
		}
	}
}

func TestConfidentWordIsNoMisreadAccent(t *testing.T) {
	if result := checkRecognizedText("Ana Mitovic", larchRoad, 95, "Ana Mićović"); result.NameMatch != proof.MatchNotFound {
		t.Errorf("the name is %s", result.NameMatch)
	}
}

func TestMisreadAccentIsToleratedInAStreetButAnotherVowelIsNot(t *testing.T) {
	for street, expected := range map[string]proof.Match{"Miillerstr.": proof.MatchFound, "Millerstr.": proof.MatchNotFound} {
		if result := checkDoubtfulText("Jan Roth / "+street+" 7 / 50667 K6ln", "Müllerstraße 7||Köln|50667|DE", "Jan Roth"); result.AddressMatch != expected {
			t.Errorf("%q is %s, expected %s", street, result.AddressMatch, expected)
		}
	}
}

func TestDoubtfulCityMayHaveOneOtherLetterOnlyBesideTheTypedPostalCode(t *testing.T) {
	for postalCode, expected := range map[string]proof.Match{"48143": proof.MatchFound, "48145": proof.MatchNotFound} {
		if result := checkDoubtfulText("Jan Roth / Lindenstr. 58 / "+postalCode+" Minster", "Lindenstraße 58||Münster|48143|DE", "Jan Roth"); result.AddressMatch != expected {
			t.Errorf("beside %s, the address is %s, expected %s", postalCode, result.AddressMatch, expected)
		}
	}
}

func TestUnreadableDocumentIsUnchecked(t *testing.T) {
	for _, pages := range [][]proof.Page{nil, {createPage(larchRoadText, 40)}} {
		result := proof.Check(pages, proof.Query{Names: []string{"Nadia Ferreira"}, NewAddress: parseAddress(larchRoad)})
		if result.AddressMatch != proof.MatchUnchecked || result.NameMatch != proof.MatchUnchecked {
			t.Errorf("the address is %s and the name %s", result.AddressMatch, result.NameMatch)
		}
	}
}

func TestOnlyTheCurrentAddressIsReported(t *testing.T) {
	for _, newAddress := range []string{"9 Cobden Terrace||Norwich|NR2 3LT|GB", "27 Larch Road|Flat 9|Sheffield|S7 2QN|GB"} {
		result := proof.Check([]proof.Page{createPage("Ms N Ferreira / "+larchRoadText, proof.ExactConfidence)},
			proof.Query{Names: []string{"Nadia Ferreira"}, NewAddress: parseAddress(newAddress), CurrentAddress: parseAddress(larchRoad)})
		if result.AddressMatch != proof.MatchNotFound || !result.HasOnlyCurrentAddress || result.Regions[0].Subject != proof.SubjectCurrentAddress {
			t.Errorf("the result for %q is %+v", newAddress, result)
		}
	}
}

func TestRegionsOutlineEachLineOnItsPage(t *testing.T) {
	pages := []proof.Page{
		createPage("Dear Nadia Ferreira", proof.ExactConfidence),
		createPage("Ms N Ferreira / Flat 8 / 27 Larch Rd / Sheffield S7 2QN", proof.ExactConfidence),
	}
	result := proof.Check(pages, proof.Query{Names: []string{"Nadia Ferreira"}, NewAddress: parseAddress(larchRoad)})
	expected := []proof.Region{
		{PageIndex: 1, Subject: proof.SubjectAddress, Match: proof.MatchFound, Box: proof.Box{Top: 228, Right: 66, Bottom: 237}},
		{PageIndex: 1, Subject: proof.SubjectAddress, Match: proof.MatchFound, Box: proof.Box{Top: 242, Right: 96, Bottom: 251}},
		{PageIndex: 1, Subject: proof.SubjectAddress, Match: proof.MatchDiffers, Box: proof.Box{Top: 214, Right: 36, Bottom: 223}},
		{PageIndex: 1, Subject: proof.SubjectName, Match: proof.MatchFound, Box: proof.Box{Top: 200, Right: 78, Bottom: 209}},
	}
	if !slices.Equal(result.Regions, expected) || result.NameAsRead != "Ms N Ferreira" {
		t.Errorf("the name is %q and the regions are %v, expected %v", result.NameAsRead, result.Regions, expected)
	}
}

func FuzzCheckAcceptsAnyText(f *testing.F) {
	f.Add("Ms N Ferreira / "+larchRoadText, "27 Larch Road", "Flat 4", "Sheffield", "S7 2QN", "Nadia Ferreira")
	f.Add("# / & / 1 , 2nd floor a", "#", "floor", "a", "1", "& a")
	f.Fuzz(func(t *testing.T, text, line1, line2, city, postalCode, fullName string) {
		typed := parseAddress(larchRoad)
		typed.Line1, typed.Line2, typed.City, typed.PostalCode = line1, &line2, city, postalCode
		result := proof.Check([]proof.Page{createPage(text, 90)}, proof.Query{Names: []string{fullName}, NewAddress: typed})
		if (result.AddressMatch == proof.MatchDiffers) != (len(result.Differences) > 0) {
			t.Errorf("the address is %s with the differences %v", result.AddressMatch, result.Differences)
		}
	})
}
