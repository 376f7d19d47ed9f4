package spreadsheet

import "regexp"

var (
	// exactInteger matches the numbers that Excel shows unchanged: no leading zero, and under 12 digits.
	exactInteger = regexp.MustCompile(`^(0|[1-9]\d{0,10})$`)
	// convertibleText matches digits with separators, exponents, month names or "a" and "p", as in "2 A",
	// which Excel reads as a number, a date or a time.
	convertibleText = regexp.MustCompile(`(?i)^([\s.,:/%()+\-\p{Sc}]|` + monthNames + `)*\d([\d\s.,:/%()+\-\p{Sc}]|e[+-]?\d|` + monthNames + `)*( [ap]m?)?$`)
)

const monthNames = `(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|ene|abr|ago|dic|` +
	`january|february|march|april|june|july|august|september|october|november|december|` +
	`enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre|diciembre)`

// FormatText puts an apostrophe before a value that Excel would convert, such as the account number 00482211.
func FormatText(value string) string {
	if convertibleText.MatchString(value) && !exactInteger.MatchString(value) {
		return "'" + value
	}
	return value
}
