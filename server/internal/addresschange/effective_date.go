package addresschange

import (
	"time"

	"readdress.app/server/internal/apperror"
)

const (
	maxDaysInPast = 90
	maxDaysAhead  = 180
	// The requester's time zone is unknown, so the bounds are those of the two outermost zones.
	earliestZoneOffset = -12 * time.Hour
	latestZoneOffset   = 14 * time.Hour
)

func validateEffectiveDate(fieldErrors apperror.FieldErrors, value string, now time.Time) {
	earliestDate := now.UTC().Add(earliestZoneOffset).AddDate(0, 0, -maxDaysInPast).Format(time.DateOnly)
	latestDate := now.UTC().Add(latestZoneOffset).AddDate(0, 0, maxDaysAhead).Format(time.DateOnly)
	_, parseError := time.Parse(time.DateOnly, value)

	const path = "effectiveDate"
	switch {
	case value == "":
		fieldErrors.Add(path, apperror.FieldRequired)
	case parseError != nil:
		fieldErrors.Add(path, apperror.FieldInvalid)
	case value < earliestDate:
		fieldErrors.Add(path, apperror.FieldTooEarly)
	case value > latestDate:
		fieldErrors.Add(path, apperror.FieldTooLate)
	}
}
