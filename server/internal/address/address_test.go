package address_test

import (
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/test/sharedcases"
)

func TestValidateMatchesSharedCases(t *testing.T) {
	sharedcases.Run(t, "addresses.json", func(t *testing.T, testCase sharedcases.AddressCase) {
		fieldErrors := apperror.FieldErrors{}
		address.Validate(fieldErrors, "newAddress", testCase.Address)

		var expected []string
		if testCase.Field != "" {
			expected = []string{"newAddress." + testCase.Field}
		}
		if !slices.Equal(slices.Collect(maps.Keys(fieldErrors)), expected) {
			t.Errorf("the errors are %v, expected the paths %v", fieldErrors, expected)
		}
	})
}

func TestValidateReturnsNormalizedFields(t *testing.T) {
	typed := address.Address{
		Line1: "Hof 2\nAm Markt", Line2: new(" "), City: "Mu\u0308nster ", Region: " NRW", PostalCode: "48143\n", Country: "de",
	}
	expected := address.Address{Line1: "Hof 2 Am Markt", City: "Münster", Region: "NRW", PostalCode: "48143", Country: "DE"}

	if difference := cmp.Diff(expected, address.Validate(apperror.FieldErrors{}, "address", typed)); difference != "" {
		t.Error(difference)
	}
}

func TestValidateLimitsOptionalFields(t *testing.T) {
	tooLong := strings.Repeat("a", 121)
	fieldErrors := apperror.FieldErrors{}
	address.Validate(fieldErrors, "a", address.Address{
		Line1: "1", Line2: &tooLong, City: "Leeds", Region: tooLong, PostalCode: "LS1 1AA", Country: "GB",
	})

	expected := apperror.FieldErrors{"a.line2": apperror.FieldTooLong, "a.region": apperror.FieldTooLong}
	if !maps.Equal(fieldErrors, expected) {
		t.Errorf("the errors are %v, expected %v", fieldErrors, expected)
	}
}

func TestEqualMatchesSharedCases(t *testing.T) {
	sharedcases.Run(t, "address-pairs.json", func(t *testing.T, testCase sharedcases.AddressPairCase) {
		if actual := address.Equal(testCase.Current, testCase.New); actual != (testCase.Expected == "same") {
			t.Errorf("Equal = %t, expected %s", actual, testCase.Expected)
		}
	})
}

func TestFormatLinesMatchesSharedCases(t *testing.T) {
	type formattingCase struct {
		Address  address.Address
		Locale   string
		Expected []string
	}
	sharedcases.Run(t, "formatted-addresses.json", func(t *testing.T, testCase formattingCase) {
		if difference := cmp.Diff(testCase.Expected, address.FormatLines(testCase.Address, testCase.Locale)); difference != "" {
			t.Error(difference)
		}
	})
}

func TestFormatLinesPrintsEachFieldOnceInEveryCountry(t *testing.T) {
	for _, format := range address.ListFormats() {
		for _, line1 := range []string{"<line1>", "<一丁目>"} {
			formatted := strings.Join(address.FormatLines(address.Address{
				Line1: line1, Line2: new("<line2>"), City: "<city>", Region: "<region>", PostalCode: "<code>", Country: format.Country,
			}, "en"), "\n")

			for _, value := range []string{line1, "<line2>", "<city>", "<region>", "<code>"} {
				if strings.Count(formatted, value) != 1 || strings.Contains(formatted, "%") {
					t.Errorf("%s: %q does not have %s exactly once", format.Country, formatted, value)
				}
			}
		}
	}
}

func TestFormatsCoverISO3166AndKosovo(t *testing.T) {
	if count := len(address.ListFormats()); count != 250 {
		t.Errorf("there are %d formats, expected 249 assigned codes and XK", count)
	}
}

func TestEveryCountryHasANameInBothLocales(t *testing.T) {
	for _, format := range address.ListFormats() {
		if format.Names["en"] == "" || format.Names["es"] == "" {
			t.Errorf("%s has the names %v", format.Country, format.Names)
		}
	}
}

func TestEveryPostalCodeExampleMatchesItsPattern(t *testing.T) {
	for _, format := range address.ListFormats() {
		if format.PostalCodeExample != "" && !regexp.MustCompile(format.PostalCodePattern).MatchString(format.PostalCodeExample) {
			t.Errorf("%s: %q does not match %s", format.Country, format.PostalCodeExample, format.PostalCodePattern)
		}
	}
}
