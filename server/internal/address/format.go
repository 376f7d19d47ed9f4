package address

import (
	"cmp"
	_ "embed"
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/text"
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

// noPostalCode is the postal code of an address in a country that has none.
const noPostalCode = "N/A"

var cityLinePattern = regexp.MustCompile(`%C[^\n]*`)

// FormatLines returns a validated address in its country's postal order, followed by the country's name in locale
// ("en" or "es"). Every field that is not empty appears once, except the postal code "N/A" and a region
// whose line would repeat the city. Each line must be its own paragraph, or isolated from the text beside it.
func FormatLines(address Address, locale string) []string {
	format, _ := findFormat(address.Country)
	layoutLines := strings.Split(selectLayout(format, address), "\n")
	values := map[string]string{
		"%A": strings.TrimSpace(address.Line1 + "\n" + optional.GetOrZero(address.Line2)),
		"%C": address.City,
	}
	if !isRegionRedundant(address, layoutLines) {
		values["%S"] = address.Region
	}
	if !strings.EqualFold(address.PostalCode, noPostalCode) {
		values["%Z"] = address.PostalCode
	}

	var lines []string
	for _, layoutLine := range layoutLines {
		if filled := fillLayoutLine(layoutLine, values); filled != "" {
			lines = append(lines, strings.Split(filled, "\n")...)
		}
	}
	return append(lines, cmp.Or(format.Names[locale], format.Names["en"], address.Country))
}

// isRegionRedundant reports whether the region's line would repeat the city, as in Dubai, or the layout spells the
// region out, as Puerto Rico's does.
func isRegionRedundant(address Address, layoutLines []string) bool {
	if address.Region == "" {
		return false
	}
	repeatsCity := slices.Contains(layoutLines, "%S") && text.FoldForSearch(address.Region) == text.FoldForSearch(address.City)
	return repeatsCity || (address.Country == "PR" && strings.EqualFold(address.Region, "PR"))
}

// selectLayout returns a layout with line feeds that has every field, also those that the country does not use.
func selectLayout(format Format, address Address) string {
	layout := cmp.Or(format.Layout, "%A%n%C")
	if !strings.ContainsFunc(address.Line1+address.City, isNonLatinLetter) {
		layout = cmp.Or(format.LatinLayout, layout)
	}
	layout = strings.ReplaceAll(layout, "%n", "\n")
	if address.Region != "" && !strings.Contains(layout, "%S") {
		layout = cityLinePattern.ReplaceAllString(layout, "$0\n%S")
	}
	if !strings.Contains(layout, "%Z") {
		layout += "\n%Z"
	}
	return layout
}

// fillLayoutLine omits an empty field together with its separator, and never starts a line with a separator.
func fillLayoutLine(layoutLine string, values map[string]string) string {
	var line strings.Builder
	// Each part after the first is a field's letter, followed by the literal text before the next field.
	parts := strings.Split(layoutLine, "%")
	for index, part := range parts[1:] {
		field, literal := "%"+part[:1], parts[index]
		if index > 0 {
			literal = literal[1:]
		}
		value := values[field]
		if value == "" {
			continue
		}
		// A user may have typed the literal, such as Japan's postal mark.
		if (index == 0 || line.Len() > 0) && !strings.HasPrefix(value, literal) {
			line.WriteString(literal)
		}
		// After right-to-left letters, the groups of a code such as 11936-54321 would swap without an isolate.
		if field == "%Z" && text.HasRightToLeft(line.String()) {
			value = "\u2066" + value + "\u2069"
		}
		line.WriteString(value)
	}
	return line.String()
}

func isNonLatinLetter(r rune) bool {
	return unicode.IsLetter(r) && !unicode.In(r, unicode.Latin, unicode.Common)
}
