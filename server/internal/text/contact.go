package text

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	// The hyphen key of a Japanese keyboard types U+30FC.
	phonePunctuation = ".()[]\u2212\u30fc"
	maxEmailLength   = 254
)

var (
	phonePattern = regexp.MustCompile(`^\+?[0-9]{7,15}$`)
	// An ASCII dot-atom (RFC 5322) at a domain of two or more labels: what every SMTP relay accepts.
	emailPattern = regexp.MustCompile(
		`^[\w!#$%&'*+/=?^\x60{|}~-]+(\.[\w!#$%&'*+/=?^\x60{|}~-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$`)
)

// NormalizePhone returns value after NormalizeDigits. The second result reports whether that leaves 7 to 15 digits
// with an optional leading plus sign.
func NormalizePhone(value string) (string, bool) {
	normalized := NormalizeDigits(value)
	return normalized, phonePattern.MatchString(normalized)
}

// NormalizeDigits removes separators and format characters from value and converts its digits to ASCII.
func NormalizeDigits(value string) string {
	return strings.Map(mapPhoneRune, norm.NFKC.String(value))
}

// NormalizeEmail returns value trimmed and in lower case. The second result reports whether it is one bare ASCII
// email address of at most 254 characters.
func NormalizeEmail(value string) (string, bool) {
	normalized := strings.ToLower(strings.TrimFunc(value, func(r rune) bool { return !isVisible(r) }))
	return normalized, len(normalized) <= maxEmailLength && emailPattern.MatchString(normalized)
}

func mapPhoneRune(r rune) rune {
	switch {
	case unicode.In(r, unicode.White_Space, unicode.Pd, unicode.Cf), strings.ContainsRune(phonePunctuation, r):
		return -1
	case unicode.IsDigit(r):
		return convertDigitToASCII(r)
	default:
		return r
	}
}

// convertDigitToASCII relies on Unicode encoding each set of decimal digits as ten consecutive code points.
func convertDigitToASCII(digit rune) rune {
	firstDigit := digit
	for unicode.IsDigit(firstDigit - 1) {
		firstDigit--
	}
	return '0' + (digit-firstDigit)%10
}
