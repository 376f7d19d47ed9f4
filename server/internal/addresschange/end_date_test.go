package addresschange

import (
	"testing"

	"readdress.app/server/internal/apperror"
)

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
