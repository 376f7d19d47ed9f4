package locale_test

import (
	"testing"

	"readdress.app/server/internal/locale"
)

func TestTranslateIsolatesARightToLeftValue(t *testing.T) {
	actual := locale.English.Translate("date.long", locale.Values{"Day": 1, "Month": "آذار", "Year": 2027})
	if expected := "1 \u200e\u2068آذار\u2069 2027"; actual != expected {
		t.Errorf("Translate = %+q, expected %+q", actual, expected)
	}
}
