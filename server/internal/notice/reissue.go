package notice

import (
	"context"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/text"
)

// MaxCustomerReferenceLength is in code points.
const MaxCustomerReferenceLength = 64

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
		reissue := copyNotice(locked.Notice, db.NoticeKindReissue, people, moveHistory.listLastToldID())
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
		if reference := text.ValidateLine(fieldErrors, referencePath, value, 0, MaxCustomerReferenceLength); reference != "" {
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
	case state.FailureCause != nil && *state.FailureCause == causeLinkRevoked:
		// A reissue would return a link to the mailbox that the admin took it from.
		return apperror.New(apperror.InvalidStatus, "only an admin can send this notice again")
	default:
		return nil
	}
}
