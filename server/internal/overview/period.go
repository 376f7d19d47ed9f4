package overview

import (
	"cmp"
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"readdress.app/server/internal/apperror"
)

const (
	shortDayCount = 7
	longDayCount  = 30
)

// Period selects the DayCount calendar days that end with today in TimeZone.
type Period struct {
	// DayCount is 7 or 30. Nil means 30.
	DayCount *int
	// TimeZone is an IANA name. Empty means UTC.
	TimeZone string
}

// listDayBoundaries returns the first instant of each day of the period, followed by that of tomorrow.
func (p Period) listDayBoundaries(now time.Time) ([]time.Time, error) {
	fieldErrors := apperror.FieldErrors{}
	dayCount := *cmp.Or(p.DayCount, new(longDayCount))
	if dayCount != shortDayCount && dayCount != longDayCount {
		fieldErrors.Add("days", apperror.FieldInvalid)
	}
	location, err := time.LoadLocation(p.TimeZone)
	if err != nil || location == time.Local {
		fieldErrors.Add("timeZone", apperror.FieldInvalid)
	}
	if err := fieldErrors.Err(); err != nil {
		return nil, err
	}

	year, month, today := now.In(location).Date()
	boundaries := make([]time.Time, dayCount+1)
	for index := range boundaries {
		boundaries[index] = getDayStart(year, month, today-dayCount+1+index, location)
	}
	return boundaries, nil
}

func getDayStart(year int, month time.Month, day int, location *time.Location) time.Time {
	start := time.Date(year, month, day, 0, 0, 0, 0, location)
	// Where daylight saving time skips midnight, as in America/Santiago, time.Date returns 23:00 of the day before.
	if start.Hour() == 23 {
		_, start = start.ZoneBounds()
	}
	return start
}
