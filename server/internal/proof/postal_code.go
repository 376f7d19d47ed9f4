package proof

import (
	"regexp"
	"slices"
	"strings"

	"readdress.app/server/internal/address"
)

const (
	maxPostalTokenCount = 3
	zipLength           = 5
)

var (
	countryPrefixPattern = regexp.MustCompile(`^\pL{1,2}-(\d{3})`)
	// lookalikeReplacer maps the letters that recognition confuses with digits to those digits.
	lookalikeReplacer = strings.NewReplacer("o", "0", "i", "1", "l", "1", "s", "5", "b", "8", "z", "2")
)

// postalCode is the typed code, without separators. Its key is empty for an address without one.
type postalCode struct {
	key     string
	country string
	// pattern is nil for a country that has none.
	pattern *regexp.Regexp
	// precedesStreet is true if the country writes the code before the street.
	precedesStreet bool
}

func newPostalCode(typed address.Address) postalCode {
	code := postalCode{country: typed.Country}
	if tokens := tokenizeField(countryPrefixPattern.ReplaceAllString(typed.PostalCode, "$1"), FieldPostalCode); slices.ContainsFunc(tokens, token.hasDigit) {
		code.key = joinKeys(tokens, "")
	}
	for _, format := range address.ListFormats() {
		if format.Country == typed.Country && format.PostalCodePattern != "" {
			code.pattern = regexp.MustCompile("(?i)" + format.PostalCodePattern)
			code.precedesStreet = strings.Index(format.Layout, "%Z") < strings.Index(format.Layout, "%A")
		}
	}
	return code
}

// readAt returns the tokens of the postal code, right or wrong, that starts at tokens[index], or none.
func (c postalCode) readAt(tokens []token, index int) []token {
	// A code can start with a word of letters, as Malta's "SLM 1057" does.
	if c.key == "" || !tokens[index].hasDigit() && !strings.HasPrefix(c.key, tokens[index].key) {
		return nil
	}
	var equal []token
	for end := min(len(tokens), index+maxPostalTokenCount); end > index; end-- {
		run := tokens[index:end]
		// Only the typed code is followed across the end of a line.
		if slices.ContainsFunc(run[1:], token.startsSegment) && joinKeys(run, "") != c.key {
			continue
		}
		if c.fitsPattern(run) {
			return run
		}
		if c.matches(run) {
			equal = run
		}
	}
	// Without a pattern to say where the code ends, a further number may be the rest of it.
	if len(equal) > 0 && getNextInSegment(tokens, index+len(equal)-1).hasDigit() {
		return nil
	}
	return equal
}

func (c postalCode) fitsPattern(read []token) bool {
	return c.pattern != nil && slices.ContainsFunc([]string{" ", "-"}, func(separator string) bool {
		value := joinKeys(read, separator)
		return c.pattern.MatchString(value) || c.pattern.MatchString(c.country+"-"+value)
	})
}

func (c postalCode) matches(read []token) bool {
	key := joinKeys(read, "")
	// ZIP+4 may be on one side only.
	if min(len(key), len(c.key)) == zipLength && max(len(key), len(c.key)) == zipLength+4 {
		return key[:zipLength] == c.key[:zipLength]
	}
	// "57 2QN" is no British postcode, so recognition has misread "S7 2QN".
	isMisread := c.pattern != nil && read[0].getConfidence() < ExactConfidence && !c.fitsPattern(read)
	return key == c.key || isMisread && lookalikeReplacer.Replace(key) == lookalikeReplacer.Replace(c.key)
}

func joinKeys(tokens []token, separator string) string {
	return strings.Join(listKeys(tokens), separator)
}
