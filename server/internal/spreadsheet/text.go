package spreadsheet

import "regexp"

var (
	// exactInteger matches the numbers that Excel shows unchanged: no leading zero, and under 12 digits.
	exactInteger = regexp.MustCompile(`^(0|[1-9]\d{0,10})$`)
	// convertibleText matches digits with separators, exponents or month names, which Excel reads as a number, a
	// date or a time.
	convertibleText = regexp.MustCompile(`(?i)^([\s.,:/%()+\-\p{Sc}]|` + monthNames + `)*\d([\d\s.,:/%()+\-\p{Sc}]|e[+-]?\d|` + monthNames + `)*$`)
)

const monthNames = `(jan|ene|feb|mar|apr|abr|may|jun|jul|aug|ago|sep|oct|nov|dec|dic)`

// FormatText puts an apostrophe before a value that Excel would convert, such as the account number 00482211.
func FormatText(value string) string {
	if convertibleText.MatchString(value) && !exactInteger.MatchString(value) {
		return "'" + value
	}
	return value
}
