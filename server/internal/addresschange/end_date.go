package addresschange

import (
	"time"

	"readdress.app/server/internal/apperror"
)

const maxTemporaryMoveYears = 2

// validateEndDate accepts an empty value, and compares only with a well-formed effectiveDate.
func validateEndDate(fieldErrors apperror.FieldErrors, value, effectiveDate string) {
	const path = "endDate"
	if value == "" {
		return
	}
	end, err := time.Parse(time.DateOnly, value)
	if err != nil {
		fieldErrors.Add(path, apperror.FieldInvalid)
		return
	}
	start, err := time.Parse(time.DateOnly, effectiveDate)
	if err != nil {
		return
	}
	latest := start.AddDate(maxTemporaryMoveYears, 0, 0)
	if latest.Month() != start.Month() {
		// AddDate turns 29 February into 1 March.
		latest = latest.AddDate(0, 0, -1)
	}
	switch {
	case !end.After(start):
		fieldErrors.Add(path, apperror.FieldTooEarly)
	case end.After(latest):
		fieldErrors.Add(path, apperror.FieldTooLate)
	}
}
