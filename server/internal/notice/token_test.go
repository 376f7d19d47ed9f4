package notice

import (
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres/db"
)

const sampleToken = "7K2M-9QXD-01AB-CDEF-GHJK-MNPQ-RSTV"

func TestDeriveTokenIsStableWithinAGeneration(t *testing.T) {
	first := db.Notice{ID: uuid.New(), TokenGeneration: 1}
	resend := db.Notice{ID: first.ID, TokenGeneration: 1, DeliverySequence: 3}
	if deriveToken("secret", first, "a@example.com") != deriveToken("secret", resend, "a@example.com") {
		t.Error("a resend has another token")
	}
}

func TestDeriveTokenDependsOnEveryInput(t *testing.T) {
	stored := db.Notice{ID: uuid.New(), TokenGeneration: 1}
	token := deriveToken("secret", stored, "a@example.com")
	for changedInput, other := range map[string]string{
		"secret":     deriveToken("other", stored, "a@example.com"),
		"notice":     deriveToken("secret", db.Notice{ID: uuid.New(), TokenGeneration: 1}, "a@example.com"),
		"generation": deriveToken("secret", db.Notice{ID: stored.ID, TokenGeneration: 2}, "a@example.com"),
		"recipient":  deriveToken("secret", stored, "b@example.com"),
	} {
		if other == token {
			t.Errorf("the token does not depend on the %s", changedInput)
		}
	}
}

func TestParseTokenAcceptsTypedAndPastedForms(t *testing.T) {
	for _, input := range []string{
		sampleToken,
		" " + strings.ToLower(sampleToken) + ".\n",
		strings.ReplaceAll(sampleToken, "-", ""),
		strings.ReplaceAll(sampleToken, "-", " "),
		strings.ReplaceAll(sampleToken, "-", "\u2011\u200b"),
		strings.ReplaceAll(sampleToken, "01", "Ol"),
		strings.ReplaceAll(sampleToken, "7K", "７Ｋ"),
		"https://readdress.example/notices/" + sampleToken + "?tracking=1",
	} {
		if token, ok := parseToken(input); !ok || token != sampleToken {
			t.Errorf("parseToken(%q) = %q, %t", input, token, ok)
		}
	}
}

func TestParseTokenRefusesAnyOtherText(t *testing.T) {
	for _, input := range []string{"", "RA-7K2M-9QXD", sampleToken + "A", sampleToken[1:], strings.Replace(sampleToken, "Q", "U", 1)} {
		if token, ok := parseToken(input); ok {
			t.Errorf("parseToken(%q) = %q, expected an error", input, token)
		}
	}
}
