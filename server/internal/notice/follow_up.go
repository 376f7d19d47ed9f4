package notice

import (
	"cmp"
	"context"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/text"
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

// SetSorted marks the caller's notice as dealt with by other means, or undoes that. The institution is not told.
func (s *Service) SetSorted(ctx context.Context, principal auth.Principal, noticeID uuid.UUID, isSorted bool) (db.NoticeState, error) {
	return s.changeOwnNotice(ctx, principal, noticeID, func(tx *postgres.Tx, locked record, state db.NoticeState) (uuid.UUID, error) {
		if isSorted == (state.SortedAt != nil) {
			return noticeID, nil
		}
		if err := checkUnresolved(state); err != nil {
			return uuid.Nil, err
		}
		params := db.SetNoticeSortedAtParams{ID: noticeID}
		if isSorted {
			params.SortedAt = new(s.Now())
		}
		push.PublishDetailChange(tx, locked.UserID, locked.MoveRequestIDs...)
		return noticeID, tx.SetNoticeSortedAt(ctx, params)
	})
}

// changeOwnNotice runs a requester's change on the locked notice, and returns the state of the notice whose id
// change returns.
func (s *Service) changeOwnNotice(
	ctx context.Context, principal auth.Principal, noticeID uuid.UUID,
	change func(*postgres.Tx, record, db.NoticeState) (uuid.UUID, error),
) (db.NoticeState, error) {
	var state db.NoticeState
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := lockNotice(ctx, tx, noticeID)
		if err != nil {
			return err
		}
		if err := principal.RequireOwner(locked.UserID); err != nil {
			return err
		}
		if locked.Notice.RequesterDeleted {
			return postgres.ErrCallerDeleted
		}
		if state, err = tx.GetNoticeState(ctx, noticeID); err != nil {
			return fmt.Errorf("read notice state: %w", err)
		}
		resultID, err := change(tx, locked, state)
		if err != nil {
			return err
		}
		state, err = tx.GetNoticeState(ctx, resultID)
		return err
	})
	return state, err
}

// checkUnresolved refuses a notice that leaves the requester nothing to follow up.
func checkUnresolved(state db.NoticeState) error {
	switch {
	case state.CancelledAt != nil || state.SupersededAt != nil:
		return ErrNoticeWithdrawn
	case isConfirmed(state):
		return apperror.New(apperror.NoticeConfirmed, "the institution has confirmed the notice")
	default:
		return nil
	}
}

// Reissue has the new references. A person whose reference is blank keeps theirs.
type Reissue struct {
	RequesterReference string
	Members            []MemberReference
}

// MemberReference is a household member's new reference.
type MemberReference struct {
	FullName          string
	CustomerReference string
}

// referenceChange is one validated reference of a Reissue.
type referenceChange struct {
	personKey string
	reference string
	// personPath is the field that is refused if the notice does not name the person.
	personPath string
}

// ReissueNotice replaces the caller's notice with one that has the references of input, and returns the new one.
// Repeating the call returns that notice again, and sends nothing.
func (s *Service) ReissueNotice(ctx context.Context, principal auth.Principal, noticeID uuid.UUID, input Reissue) (db.NoticeState, error) {
	changes, err := validateReissue(input)
	if err != nil {
		return db.NoticeState{}, err
	}
	return s.changeOwnNotice(ctx, principal, noticeID, func(tx *postgres.Tx, locked record, state db.NoticeState) (uuid.UUID, error) {
		people, err := applyReferenceChanges(postgres.ListCurrentPeople(state), changes)
		if err != nil {
			return uuid.Nil, err
		}
		histories, err := loadHistories(ctx, tx, locked.UserID, []uuid.UUID{state.InstitutionID})
		if err != nil {
			return uuid.Nil, err
		}
		moveHistory := histories[state.InstitutionID].selectMove(locked.MoveID)
		if reissueID, isRepeat := moveHistory.findReissue(noticeID, people); isRepeat {
			return reissueID, nil
		}
		if err := checkReissuable(state); err != nil {
			return uuid.Nil, err
		}

		now := s.Now()
		reissue := copyNotice(locked.Notice, db.NoticeKindReissue, people, moveHistory.listLastNotifiedID())
		reissue.ReissueCount++
		if err := saveSupersession(ctx, tx, supersession{wholeIDs: []uuid.UUID{noticeID}}, now); err != nil {
			return uuid.Nil, err
		}
		if err := insertNotices(ctx, tx, []db.InsertNoticesParams{reissue}, state.AttachDocuments, now); err != nil {
			return uuid.Nil, err
		}
		for _, change := range changes {
			err := tx.InsertReferenceMatchKey(ctx, db.InsertReferenceMatchKeyParams{
				RequestID: state.RequestID, InstitutionID: state.InstitutionID, Reference: change.reference, Now: now,
			})
			if err != nil {
				return uuid.Nil, fmt.Errorf("insert match key: %w", err)
			}
		}
		event := audit.Event{Action: db.AuditActionNoticeReissued, ActorID: &principal.UserID, At: now}
		return reissue.ID, recordEvents(ctx, tx, event, locked)
	})
}

func validateReissue(input Reissue) ([]referenceChange, error) {
	const requesterPath = "customerReference"
	fieldErrors := apperror.FieldErrors{}
	var changes []referenceChange
	addChange := func(personKey, personPath, referencePath, value string) {
		if reference := text.ValidateLine(fieldErrors, referencePath, value, 0, requestcontent.MaxCustomerReferenceLength); reference != "" {
			changes = append(changes, referenceChange{personKey: personKey, reference: reference, personPath: personPath})
		}
	}
	addChange(requestcontent.RequesterKey, requesterPath, requesterPath, input.RequesterReference)
	for index, member := range input.Members {
		path, key := fmt.Sprintf("householdMembers.%d.", index), requestcontent.GetPersonKey(member.FullName)
		if key == requestcontent.RequesterKey {
			fieldErrors.Add(path+"fullName", apperror.FieldInvalid)
		}
		addChange(key, path+"fullName", path+"customerReference", member.CustomerReference)
	}
	if len(changes) == 0 {
		fieldErrors.Add(requesterPath, apperror.FieldRequired)
	}
	return changes, fieldErrors.Err()
}

// applyReferenceChanges modifies people.
func applyReferenceChanges(people requestcontent.People, changes []referenceChange) (requestcontent.People, error) {
	fieldErrors := apperror.FieldErrors{}
	for _, change := range changes {
		if index := people.FindIndex(change.personKey); index >= 0 {
			people[index].CustomerReference = &change.reference
		} else {
			fieldErrors.Add(change.personPath, apperror.FieldInvalid)
		}
	}
	return people, fieldErrors.Err()
}

// findReissue returns the id of the reissue about people that replaced noticeID, if there is one.
func (h history) findReissue(noticeID uuid.UUID, people requestcontent.People) (uuid.UUID, bool) {
	nextIndex := slices.IndexFunc(h, func(entry historyEntry) bool { return entry.Notice.ID == noticeID }) + 1
	if nextIndex == len(h) {
		return uuid.Nil, false
	}
	next := h[nextIndex].Notice
	hasSameReferences := slices.EqualFunc(postgres.ListNoticePeople(next), people, func(a, b requestcontent.Person) bool {
		return a.Key == b.Key && reflect.DeepEqual(a.CustomerReference, b.CustomerReference)
	})
	return next.ID, next.Kind == db.NoticeKindReissue && hasSameReferences
}

func checkReissuable(state db.NoticeState) error {
	switch err := checkUnresolved(state); {
	case err != nil:
		return err
	case state.ReissueCount >= maxReissueCount:
		return apperror.New(apperror.ReissueLimitReached, "the limit is %d reissues per institution and move", maxReissueCount)
	case optional.GetOrZero(state.FailureCause) == causeLinkRevoked:
		// A reissue would send a new link to the address whose link an admin revoked.
		return apperror.New(apperror.InvalidStatus, "only an admin can send this notice again")
	default:
		return nil
	}
}
