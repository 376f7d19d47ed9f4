package address

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"readdress.app/server/internal/text"
)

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
		"%A": strings.TrimSpace(address.Line1 + "\n" + address.getLine2()),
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
