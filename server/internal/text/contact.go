package text

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"
)

const (
	// The hyphen key of a Japanese keyboard types U+30FC.
	digitSeparators = ".\u2212\u30fc"
	maxEmailLength  = 254
)

var (
	phonePattern = regexp.MustCompile(`^\+?[0-9]{7,15}$`)
	// trunkPrefixPattern matches the start of "+44(0)20" or "0044(020)". Its groups are the international prefix and
	// the country code.
	trunkPrefixPattern = regexp.MustCompile(`^\(?(\+|00)([0-9]{1,3})\)?[(\[]0`)
	// leadingZeroCountryCodes lists the countries, such as Italy, whose leading 0 is also dialled from abroad.
	leadingZeroCountryCodes = []string{"39", "225", "229", "241", "242", "378"}
	// areaCodeSlashPattern matches a slash after an area code. A later first slash separates two numbers.
	areaCodeSlashPattern = regexp.MustCompile(`^((\+|00)[0-9]{1,3})?[0-9]{1,6}/`)
	bracketRemover       = strings.NewReplacer("(", "", ")", "", "[", "", "]", "")
	// An ASCII dot-atom (RFC 5322) at a domain of two or more labels: what every SMTP relay accepts.
	emailPattern = regexp.MustCompile(
		`^[\w!#$%&'*+/=?^\x60{|}~-]+(\.[\w!#$%&'*+/=?^\x60{|}~-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$`)
)

// NormalizePhone returns value without separators, and without a bracketed trunk prefix after its country code. The
// second result reports whether that leaves 7 to 15 digits with an optional leading plus sign.
func NormalizePhone(value string) (string, bool) {
	phone := removeDigitSeparators(value)
	if match := trunkPrefixPattern.FindStringSubmatch(phone); match != nil && !slices.Contains(leadingZeroCountryCodes, match[2]) {
		phone = match[1] + match[2] + phone[len(match[0]):]
	}
	phone = bracketRemover.Replace(phone)
	if areaCodeSlashPattern.MatchString(phone) {
		phone = strings.ReplaceAll(phone, "/", "")
	}
	return phone, phonePattern.MatchString(phone)
}

// NormalizeDigits removes separators, brackets and format characters from value and converts its digits to ASCII.
func NormalizeDigits(value string) string {
	return bracketRemover.Replace(removeDigitSeparators(value))
}

// NormalizeEmail returns value trimmed and in lower case, with an internationalized domain in punycode. The second
// result reports whether that is one bare ASCII email address of at most 254 characters.
func NormalizeEmail(value string) (string, bool) {
	email := strings.ToLower(strings.TrimFunc(value, func(r rune) bool { return !isVisible(r) }))
	// Encoding takes quadratic time, and a code point has at most utf8.UTFMax bytes.
	if len(email) > maxEmailLength*utf8.UTFMax {
		return email, false
	}
	// IDNA refuses some ASCII domains that receive mail, such as "ab--cd.example". Those stay as they are, and the
	// pattern refuses any other domain that does not convert.
	localPart, domain, _ := strings.Cut(email, "@")
	if asciiDomain, err := idna.Lookup.ToASCII(domain); err == nil && domain != "" {
		email = localPart + "@" + asciiDomain
	}
	return email, len(email) <= maxEmailLength && emailPattern.MatchString(email)
}

func removeDigitSeparators(value string) string {
	return strings.Map(mapDigitRune, norm.NFKC.String(value))
}

func mapDigitRune(r rune) rune {
	switch {
	case unicode.In(r, unicode.White_Space, unicode.Pd, unicode.Cf), strings.ContainsRune(digitSeparators, r):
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
