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
