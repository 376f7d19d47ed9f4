package addresschange

import (
	"testing"
	"time"

	"readdress.app/server/internal/apperror"
)

func TestValidateEffectiveDate(t *testing.T) {
	// It is 9 January at UTC-12 and 11 January at UTC+14.
	now := time.Date(2027, time.January, 10, 11, 0, 0, 0, time.UTC)
	for name, testCase := range map[string]struct {
		date     string
		expected apperror.FieldCode
	}{
		"accepts 90 days before the date at UTC-12": {"2026-10-11", ""},
		"refuses the day before that":               {"2026-10-10", apperror.FieldTooEarly},
		"accepts 180 days after the date at UTC+14": {"2027-07-10", ""},
		"refuses the day after that":                {"2027-07-11", apperror.FieldTooLate},
		"refuses a day that does not exist":         {"2027-02-29", apperror.FieldInvalid},
		"refuses another format":                    {"01/02/2027", apperror.FieldInvalid},
	} {
		t.Run(name, func(t *testing.T) {
			fieldErrors := apperror.FieldErrors{}
			validateEffectiveDate(fieldErrors, testCase.date, now)
			if actual := fieldErrors["effectiveDate"]; actual != testCase.expected {
				t.Errorf("code for %s = %q, expected %q", testCase.date, actual, testCase.expected)
			}
		})
	}
}

func TestEndDateIsAfterTheEffectiveDateAndWithinTwoYears(t *testing.T) {
	for _, testCase := range []struct {
		effectiveDate, endDate string
		expected               apperror.FieldCode
	}{
		{"2027-01-24", "", ""},
		{"2027-01-24", "2027-01-24", apperror.FieldTooEarly},
		{"2027-01-24", "2027-01-25", ""},
		{"2027-01-24", "2029-01-24", ""},
		{"2027-01-24", "2029-01-25", apperror.FieldTooLate},
		{"2028-02-29", "2030-02-28", ""},
		{"2028-02-29", "2030-03-01", apperror.FieldTooLate},
		{"2027-01-24", "2027-02-30", apperror.FieldInvalid},
		{"soon", "2027-02-01", ""},
	} {
		fieldErrors := apperror.FieldErrors{}
		validateEndDate(fieldErrors, testCase.endDate, testCase.effectiveDate)
		if actual := fieldErrors["endDate"]; actual != testCase.expected {
			t.Errorf("%s to %s: code = %q, expected %q", testCase.effectiveDate, testCase.endDate, actual, testCase.expected)
		}
	}
}
