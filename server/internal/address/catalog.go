package address

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"sync"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// formatsJSON is written by scripts/generate-address-formats.ts and carries the data's credit and licence.
//
//go:embed formats.json
var formatsJSON []byte

// Format describes how one country writes addresses. Its JSON form is the API's AddressFormat.
type Format struct {
	Country              string            `json:"country"`
	Names                map[string]string `json:"names"`
	Layout               string            `json:"layout"`
	LatinLayout          string            `json:"latinLayout,omitempty"`
	CityLabel            string            `json:"cityLabel"`
	RegionLabel          string            `json:"regionLabel"`
	PostalCodeLabel      string            `json:"postalCodeLabel"`
	HasPostalCode        bool              `json:"hasPostalCode"`
	IsPostalCodeOptional bool              `json:"isPostalCodeOptional,omitempty"`
	IsRegionExpected     bool              `json:"isRegionExpected,omitempty"`
	PostalCodePattern    string            `json:"postalCodePattern,omitempty"`
	PostalCodeExample    string            `json:"postalCodeExample,omitempty"`
	Regions              []Region          `json:"regions"`
}

// Region is a state, province or similar subdivision. Code is set only where mail uses an abbreviation.
type Region struct {
	Name      string `json:"name"`
	LatinName string `json:"latinName,omitempty"`
	Code      string `json:"code,omitempty"`
}

// renamedCountries holds the names that changed after CLDR 32, the release that x/text embeds.
var renamedCountries = map[string]map[string]string{
	"MK": {"en": "North Macedonia", "es": "Macedonia del Norte"},
	"MO": {"en": "Macao", "es": "Macao"},
	"SZ": {"en": "Eswatini", "es": "Esuatini"},
	"TR": {"en": "Türkiye", "es": "Turquía"},
}

// ListFormats returns the format of every ISO 3166-1 country and XK, ordered by code. Callers must not modify it.
var ListFormats = sync.OnceValue(func() []Format {
	var file struct {
		Formats []Format `json:"formats"`
	}
	if err := json.Unmarshal(formatsJSON, &file); err != nil {
		panic(fmt.Errorf("decode embedded formats.json: %w", err))
	}
	for index, format := range file.Formats {
		file.Formats[index].Names = getCountryNames(format.Country)
	}
	return file.Formats
})

func findFormat(country string) (Format, bool) {
	formats := ListFormats()
	index, found := slices.BinarySearchFunc(formats, country, func(format Format, code string) int {
		return strings.Compare(format.Country, code)
	})
	if !found {
		return Format{}, false
	}
	return formats[index], true
}

func getCountryNames(country string) map[string]string {
	if names, renamed := renamedCountries[country]; renamed {
		return names
	}
	region := language.MustParseRegion(country)
	return map[string]string{"en": display.English.Regions().Name(region), "es": display.Spanish.Regions().Name(region)}
}
