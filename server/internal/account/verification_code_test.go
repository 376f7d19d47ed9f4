package account

import (
	"strings"
	"testing"
)

func TestVerificationCodesKeepLeadingZeros(t *testing.T) {
	leadingZeroCount := 0
	for range 1000 {
		code := generateVerificationCode()
		if !verificationCodePattern.MatchString(code) {
			t.Fatalf("code = %q, expected 6 digits", code)
		}
		if strings.HasPrefix(code, "0") {
			leadingZeroCount++
		}
	}
	if leadingZeroCount == 0 {
		t.Error("none of 1000 codes starts with 0")
	}
}

func TestChallengeMatchesTheExampleOfRFC7636(t *testing.T) {
	const expected = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
	if actual := computeChallenge("dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"); actual != expected {
		t.Errorf("computeChallenge = %s, expected %s", actual, expected)
	}
}
