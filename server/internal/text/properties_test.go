package text_test

import (
	"strings"
	"testing"

	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"

	"readdress.app/server/internal/text"
	"readdress.app/server/test/sharedcases"
)

func TestMain(m *testing.M) {
	sharedcases.SeedProperties()
	m.Run()
}

func normalizeLine(value string) string {
	normalized, _ := text.Normalize(value)
	return normalized
}

// checkInvariance asserts that convert gives the same result for any typed text and for its variant.
func checkInvariance(t *testing.T, convert, createVariant func(string) string) {
	t.Helper()
	rapid.Check(t, func(t *rapid.T) {
		input := sharedcases.GenerateTypedText().Draw(t, "input")
		if expected, actual := convert(input), convert(createVariant(input)); actual != expected {
			t.Fatalf("the variant of %+q gives %+q, expected %+q", input, actual, expected)
		}
	})
}

func TestNormalizeIsIdempotent(t *testing.T) { checkInvariance(t, normalizeLine, normalizeLine) }

func TestNormalizeIgnoresDecomposition(t *testing.T) {
	checkInvariance(t, normalizeLine, norm.NFD.String)
}

func TestNormalizeIgnoresSurroundingWhiteSpace(t *testing.T) {
	checkInvariance(t, normalizeLine, func(input string) string { return "\u3000\n" + input + "\u00a0\t" })
}

func TestFoldCaseIsIdempotent(t *testing.T) { checkInvariance(t, text.FoldCase, text.FoldCase) }

func TestFoldCaseIgnoresDecomposition(t *testing.T) {
	checkInvariance(t, text.FoldCase, norm.NFD.String)
}

func TestFoldForSearchIsIdempotent(t *testing.T) {
	checkInvariance(t, text.FoldForSearch, text.FoldForSearch)
}

func TestFoldForSearchIgnoresCase(t *testing.T) {
	checkInvariance(t, text.FoldForSearch, strings.ToLower)
}

// The server finds the institutions of one identity by their search key.
func TestNamesOfOneIdentityHaveOneSearchKey(t *testing.T) {
	checkInvariance(t, text.FoldForSearch, text.FoldForIdentity)
}

func TestNormalizeLeavesNoLineBreak(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		normalized, ok := text.Normalize(sharedcases.GenerateTypedText().Draw(t, "input"))
		if !ok || strings.ContainsAny(normalized, "\t\n\v\f\r\u0085\u2028\u2029") {
			t.Fatalf("got %+q (ok = %t), expected one valid line", normalized, ok)
		}
	})
}

func TestNormalizePhoneIgnoresSeparatorsAndScript(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		digits := rapid.StringMatching(`[0-9]{7,15}`).Draw(t, "digits")
		zero := rapid.SampledFrom([]rune("0٠۰०০๐０𝟘")).Draw(t, "zero")
		var typed strings.Builder
		for _, digit := range digits {
			typed.WriteRune(zero + digit - '0')
			typed.WriteString(rapid.SampledFrom([]string{"", " ", "-", ".", "(", "）", "\u2011", "\u200f"}).Draw(t, "separator"))
		}
		if actual, ok := text.NormalizePhone(typed.String()); !ok || actual != digits {
			t.Fatalf("%q became %q (ok = %t), expected %q", typed.String(), actual, ok, digits)
		}
	})
}
