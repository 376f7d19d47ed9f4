package proof_test

import (
	"testing"

	"readdress.app/server/internal/proof"
)

func TestMarkedLetterOfALongNameMayBeReadAsATallShapeOrTwice(t *testing.T) {
	for read, typed := range map[string]string{"Ana Benttez": "Ana Benítez", "Ana Dvofakova": "Ana Dvořáková", "Ana RaCciene": "Ana Račienė"} {
		if result := checkDoubtfulText(read, larchRoad, typed); result.NameMatch != proof.MatchFound {
			t.Errorf("%q in %q is %s", typed, read, result.NameMatch)
		}
	}
}

func TestLookalikeOfFOrBIsToleratedInTheCity(t *testing.T) {
	for read, typed := range map[string]string{"Shettield": "Sheffield", "Derhy": "Derby"} {
		result := checkRecognizedText("27 Larch Rd / "+read+" S7 2QN", "27 Larch Road||"+typed+"|S7 2QN|GB", 95)
		if result.AddressMatch != proof.MatchFound {
			t.Errorf("%q for %q is %s", read, typed, result.AddressMatch)
		}
	}
}

func TestUnambiguousLookalikeOfTheTypedStreetTypeIsTolerated(t *testing.T) {
	for read, typed := range map[string]string{"Ay.": "Avenue", "Blyd": "Boulevard"} {
		if result := checkRecognizedText("27 Larch "+read+" / Sheffield S7 2QN", "27 Larch "+typed+"||Sheffield|S7 2QN|GB", 95); result.AddressMatch != proof.MatchFound {
			t.Errorf("%q for %q is %s", read, typed, result.AddressMatch)
		}
	}
}

func TestLookalikeOfAnotherStreetTypeOrOfTwoIsNotTolerated(t *testing.T) {
	for read, typed := range map[string]string{"Ay.": "Road", "Ci": "Court"} {
		if result := checkRecognizedText("27 Larch "+read+" / Sheffield S7 2QN", "27 Larch "+typed+"||Sheffield|S7 2QN|GB", 95); result.AddressMatch == proof.MatchFound {
			t.Errorf("%q for %q is found", read, typed)
		}
	}
}

func TestConfidentCapitalIIsToleratedForATypedL(t *testing.T) {
	if result := checkRecognizedText("27 EIm Rd / Sheffield S7 2QN", "27 Elm Road||Sheffield|S7 2QN|GB", 95); result.AddressMatch != proof.MatchFound {
		t.Errorf("the address is %s", result.AddressMatch)
	}
}

func TestDoubtfulIIsToleratedForAMarkedUInTheCity(t *testing.T) {
	result := checkDoubtfulText("Jan Roth / Lindenstr. 58 / 48143 Minster", "Lindenstraße 58||Münster|48143|DE", "Jan Roth")
	if result.AddressMatch != proof.MatchFound {
		t.Errorf("the address is %s", result.AddressMatch)
	}
}
