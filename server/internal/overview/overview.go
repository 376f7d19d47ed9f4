// Package overview computes the admins' figures for the last 7 or 30 days. docs/overview.md defines each one.
package overview

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/google/uuid"
	"golang.org/x/sync/singleflight"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const (
	// responseAllowance is how long an institution has to answer before a notice counts. Answered notices wait as
	// long, since counting only those early would inflate the rates.
	responseAllowance = 72 * time.Hour
	// minRankedNoticeCount keeps an institution with one or two unanswered notices from leading the ranking.
	minRankedNoticeCount = 3
	maxRankingLength     = 5
	loadTimeout          = 15 * time.Second
)

// Service computes the figures on demand. It stores nothing and locks no row.
type Service struct {
	Database *postgres.Database
	Notices  *notice.Service
	Now      func() time.Time

	activityLoads singleflight.Group
}

// Overview holds the figures of one period. It and the types of its lists are the API's schemas of the same names.
type Overview struct {
	SubmittedCount int `json:"submittedCount"`
	ApprovedCount  int `json:"approvedCount"`
	RejectedCount  int `json:"rejectedCount"`
	// The waits are nil without a decision.
	MedianWaitSeconds *int `json:"medianWaitSeconds"`
	P90WaitSeconds    *int `json:"p90WaitSeconds"`
	NoticeCount       int  `json:"noticeCount"`
	AnsweredCount     int  `json:"answeredCount"`
	ConfirmedCount    int  `json:"confirmedCount"`
	// ConfirmedShare is ConfirmedCount / NoticeCount, or nil without a notice.
	ConfirmedShare    *float64       `json:"confirmedShare"`
	RequestsPerDay    []DayCount     `json:"requestsPerDay"`
	RejectionReasons  []ReasonCount  `json:"rejectionReasons"`
	LowestAnswerRates []AnswerRate   `json:"lowestAnswerRates"`
	UnlistedNames     []UnlistedName `json:"unlistedNames"`
}

// DayCount is the number of submissions on a date of the form 2006-01-02.
type DayCount struct {
	Date           string `json:"date"`
	SubmittedCount int    `json:"submittedCount"`
}

// ReasonCount is the number of rejections with one reason.
type ReasonCount struct {
	Reason        db.RejectReason `json:"reason"`
	RejectedCount int             `json:"rejectedCount"`
}

// AnswerRate is how many of its notices an institution answered.
type AnswerRate struct {
	InstitutionID uuid.UUID              `json:"institutionId"`
	Name          string                 `json:"name"`
	Category      db.InstitutionCategory `json:"category"`
	NoticeCount   int                    `json:"noticeCount"`
	AnsweredCount int                    `json:"answeredCount"`
}

// UnlistedName is a name that is not in the directory, with the number of accounts that asked for it.
type UnlistedName struct {
	Name           string `json:"name"`
	RequesterCount int    `json:"requesterCount"`
}

// GetOverview returns the figures of period to an admin.
func (s *Service) GetOverview(ctx context.Context, principal auth.Principal, period Period) (Overview, error) {
	if err := principal.RequireAdmin(); err != nil {
		return Overview{}, err
	}
	now := s.Now()
	boundaries, err := period.listDayBoundaries(now)
	if err != nil {
		return Overview{}, err
	}
	// Concurrent calls for one period share a load, which leaves the database's connections and cores to other work.
	loaded, err, _ := s.activityLoads.Do(fmt.Sprint(boundaries), func() (any, error) {
		// Other callers share the result, so it must outlast this caller's cancellation.
		loadContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
		defer cancel()
		return s.loadActivity(loadContext, boundaries, now)
	})
	if err != nil {
		return Overview{}, err
	}
	counts := loaded.(activity)
	// A shared load may have begun before this admin added an institution, so each call reads the directory itself.
	directory, err := s.Database.ListDirectory(ctx)
	if err != nil {
		return Overview{}, fmt.Errorf("list institutions: %w", err)
	}

	result := Overview{
		ApprovedCount:     int(counts.decisions.ApprovedCount),
		RejectionReasons:  listRejectionReasons(counts.decisions),
		LowestAnswerRates: rankAnswerRates(counts.responses, directory),
		UnlistedNames:     selectUnlistedNames(counts.names, directory),
	}
	for index, count := range counts.submissions {
		result.RequestsPerDay = append(result.RequestsPerDay, DayCount{boundaries[index].Format(time.DateOnly), int(count)})
		result.SubmittedCount += int(count)
	}
	for _, reason := range result.RejectionReasons {
		result.RejectedCount += reason.RejectedCount
	}
	if result.ApprovedCount+result.RejectedCount > 0 {
		result.MedianWaitSeconds = new(int(counts.decisions.MedianWaitSeconds))
		result.P90WaitSeconds = new(int(counts.decisions.P90WaitSeconds))
	}
	for _, row := range counts.responses {
		result.NoticeCount += int(row.NoticeCount)
		result.AnsweredCount += int(row.AnsweredCount)
		result.ConfirmedCount += int(row.ConfirmedCount)
	}
	if result.NoticeCount > 0 {
		result.ConfirmedShare = new(float64(result.ConfirmedCount) / float64(result.NoticeCount))
	}
	return result, nil
}

// activity holds the query results of one period. Callers share it, so it is read-only.
type activity struct {
	submissions []int64
	decisions   db.SummarizeDecisionsRow
	responses   []db.CountResponsesByInstitutionRow
	names       []db.CountUnlistedNamesRow
}

func (s *Service) loadActivity(ctx context.Context, dayBoundaries []time.Time, now time.Time) (activity, error) {
	startTime := dayBoundaries[0]
	submissions, err := s.Database.CountSubmissionsByDay(ctx, db.CountSubmissionsByDayParams{
		StartTimes: dayBoundaries[:len(dayBoundaries)-1], EndTimes: dayBoundaries[1:],
	})
	if err != nil {
		return activity{}, fmt.Errorf("count submissions by day: %w", err)
	}
	decisions, err := s.Database.SummarizeDecisions(ctx, db.SummarizeDecisionsParams{StartTime: startTime, EndTime: now})
	if err != nil {
		return activity{}, fmt.Errorf("summarize decisions: %w", err)
	}
	responses, err := s.Notices.CountResponses(ctx, startTime.Add(-responseAllowance), now.Add(-responseAllowance))
	if err != nil {
		return activity{}, err
	}
	names, err := s.Database.CountUnlistedNames(ctx, db.CountUnlistedNamesParams{StartTime: startTime, EndTime: now})
	if err != nil {
		return activity{}, fmt.Errorf("count unlisted names: %w", err)
	}
	return activity{submissions, decisions, responses, names}, nil
}

// listRejectionReasons returns the reasons that were used, the most common first.
func listRejectionReasons(decisions db.SummarizeDecisionsRow) []ReasonCount {
	reasons := slices.DeleteFunc([]ReasonCount{
		{db.RejectReasonInvalidDocument, int(decisions.InvalidDocumentCount)},
		{db.RejectReasonAddressMismatch, int(decisions.AddressMismatchCount)},
		{db.RejectReasonNeedsMoreInfo, int(decisions.NeedsMoreInfoCount)},
		{db.RejectReasonOther, int(decisions.OtherReasonCount)},
	}, func(reason ReasonCount) bool { return reason.RejectedCount == 0 })
	slices.SortStableFunc(reasons, func(a, b ReasonCount) int { return b.RejectedCount - a.RejectedCount })
	return reasons
}

// rankAnswerRates returns the active institutions with an unanswered notice, by lowest rate and then by most notices.
func rankAnswerRates(responses []db.CountResponsesByInstitutionRow, directory []db.ListDirectoryRow) []AnswerRate {
	countsByID := make(map[uuid.UUID]db.CountResponsesByInstitutionRow, len(responses))
	for _, counts := range responses {
		countsByID[counts.InstitutionID] = counts
	}
	rates := []AnswerRate{}
	for _, institution := range directory {
		counts := countsByID[institution.ID]
		if institution.Active && counts.NoticeCount >= minRankedNoticeCount && counts.AnsweredCount < counts.NoticeCount {
			rates = append(rates, AnswerRate{institution.ID, institution.Name, institution.Category, int(counts.NoticeCount), int(counts.AnsweredCount)})
		}
	}
	slices.SortFunc(rates, func(a, b AnswerRate) int {
		return cmp.Or(
			cmp.Compare(a.AnsweredCount*b.NoticeCount, b.AnsweredCount*a.NoticeCount),
			cmp.Compare(b.NoticeCount, a.NoticeCount),
			cmp.Compare(a.Name, b.Name),
		)
	})
	return rates[:min(len(rates), maxRankingLength)]
}

// selectUnlistedNames returns the first of names that are neither the name nor a keyword of an institution.
func selectUnlistedNames(names []db.CountUnlistedNamesRow, directory []db.ListDirectoryRow) []UnlistedName {
	isListed := make(map[string]bool, len(directory))
	for _, institution := range directory {
		isListed[institution.NameKey] = true
		for _, keyword := range institution.Keywords {
			isListed[text.FoldForSearch(keyword)] = true
		}
	}
	selected := []UnlistedName{}
	for _, row := range names {
		if len(selected) < maxRankingLength && !isListed[text.FoldForSearch(row.Name)] {
			selected = append(selected, UnlistedName{row.Name, int(row.RequesterCount)})
		}
	}
	return selected
}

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
