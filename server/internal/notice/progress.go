package notice

import (
	"cmp"
	"slices"

	"readdress.app/server/internal/postgres/db"
)

// maxReissueCount is per institution and move.
const maxReissueCount = 2

// Progress is how far a move has come at one institution. It is a value of the API's Progress.
type Progress string

// The values of Progress.
const (
	ProgressNeedsYou Progress = "needs_you"
	ProgressWaiting  Progress = "waiting"
	ProgressDone     Progress = "done"
	ProgressClosed   Progress = "closed"
)

var progressOrder = []Progress{ProgressNeedsYou, ProgressWaiting, ProgressDone, ProgressClosed}

// GetProgress returns the progress of the latest notice of a move to an institution.
func GetProgress(state db.NoticeState) Progress {
	switch {
	case state.CancelledAt != nil:
		return ProgressClosed
	case isConfirmed(state) || state.SortedAt != nil:
		return ProgressDone
	case state.SupersededAt != nil:
		return ProgressClosed
	case state.HasValidResponse || state.Status == db.DeliveryStatusFailed:
		return ProgressNeedsYou
	default:
		return ProgressWaiting
	}
}

// CountReissuesLeft returns 0 whenever ReissueNotice would refuse.
func CountReissuesLeft(state db.NoticeState) int {
	if checkReissuable(state) != nil {
		return 0
	}
	return maxReissueCount - int(state.ReissueCount)
}

// SelectLatest returns the last of states to each institution. states is in the order of creation.
func SelectLatest(states []db.NoticeState) []db.NoticeState {
	latest := make([]db.NoticeState, 0, len(states))
	for index, state := range states {
		if !slices.ContainsFunc(states[index+1:], func(later db.NoticeState) bool { return later.InstitutionID == state.InstitutionID }) {
			latest = append(latest, state)
		}
	}
	return latest
}

// CompareProgress orders what needs action first, and then by institution name.
func CompareProgress(first, second db.NoticeState) int {
	return cmp.Or(
		cmp.Compare(slices.Index(progressOrder, GetProgress(first)), slices.Index(progressOrder, GetProgress(second))),
		cmp.Compare(first.InstitutionNameKey, second.InstitutionNameKey),
	)
}

func isConfirmed(state db.NoticeState) bool {
	return state.HasValidResponse && *state.Response == db.InstitutionResponseUpdated
}
