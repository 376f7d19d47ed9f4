package proof_test

import (
	"cmp"
	"regexp"
	"strings"
	"testing"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/proof"
)

// createCountryAddresses returns addresses with the example postal code of format, with the house number on either
// side of the street, with and without a flat, and in two other scripts.
func createCountryAddresses(format address.Format) (addresses []address.Address) {
	for _, lines := range []string{
		"27 Larch Road||Alberton", "27 Larch Road|Flat 4|Alberton", "527 Larch Road||Alberton", "Kastani 27||Alberton", "Kastani 527|Apt 4|Alberton",
		"Κασταλίας 27||Αλμυρός", "見本町27||世田谷区",
	} {
		current := *parseAddress(lines + "|" + cmp.Or(format.PostalCodeExample, "N/A") + "|" + format.Country)
		if len(format.Regions) > 0 && !strings.HasPrefix(lines, "Κ") {
			current.Region = cmp.Or(format.Regions[0].Code, format.Regions[0].Name)
		}
		addresses = append(addresses, current)
	}
	return addresses
}

func checkPrintedAddress(printed, typed address.Address) proof.Match {
	page := createPage("Nadia Ferreira / "+strings.Join(address.FormatLines(printed, "en"), " / "), proof.ExactConfidence)
	return proof.Check([]proof.Page{page}, proof.Query{Names: []string{"Nadia Ferreira"}, NewAddress: &typed}).AddressMatch
}

func expectPrintedAddressFound(t *testing.T, printed address.Address) {
	t.Helper()
	if match := checkPrintedAddress(printed, printed); match != proof.MatchFound {
		t.Errorf("%s %q is %s", printed.Country, address.FormatLines(printed, "en"), match)
	}
}

func TestAddressOfEveryCountryIsFoundInItsPostalOrder(t *testing.T) {
	for _, format := range address.ListFormats() {
		for _, printed := range createCountryAddresses(format) {
			expectPrintedAddressFound(t, printed)
		}
	}
}

func TestAddressIsFoundInEveryRegionAndInACityOfThatName(t *testing.T) {
	for _, format := range address.ListFormats() {
		printed := createCountryAddresses(format)[1]
		for _, region := range format.Regions {
			printed.City, printed.Region = cmp.Or(region.LatinName, region.Name), cmp.Or(region.Code, region.LatinName, region.Name)
			expectPrintedAddressFound(t, printed)
		}
	}
}

func TestAnotherNumberIsFoundInNoCountry(t *testing.T) {
	lastDigitPattern := regexp.MustCompile(`\d(\D*)$`)
	changeLastDigit := func(value string) string {
		if changed := lastDigitPattern.ReplaceAllString(value, "9$1"); changed != value {
			return changed
		}
		return lastDigitPattern.ReplaceAllString(value, "8$1")
	}
	for _, format := range address.ListFormats() {
		for _, printed := range createCountryAddresses(format) {
			otherHouse, otherFlat, otherCode := printed, printed, printed
			otherHouse.Line1, otherFlat.Line2, otherCode.PostalCode = changeLastDigit(printed.Line1), new(changeLastDigit(*printed.Line2)), changeLastDigit(printed.PostalCode)
			for _, typed := range []address.Address{otherHouse, otherFlat, otherCode} {
				isChanged := typed.Line1 != printed.Line1 || *typed.Line2 != *printed.Line2 || typed.PostalCode != printed.PostalCode
				if isChanged && checkPrintedAddress(printed, typed) == proof.MatchFound {
					t.Errorf("%s %q is found in %q", printed.Country, address.FormatLines(typed, "en"), address.FormatLines(printed, "en"))
				}
			}
		}
	}
}
