package addresschange

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
)

// moveLink is what a correction or an extension takes from its move. A first request has the zero value.
type moveLink struct {
	// content is that of the request that is corrected or extended.
	content      *requestcontent.Content
	isCorrection bool
	// institutionIDs lists, for a correction, every institution that was told of the move.
	institutionIDs []uuid.UUID
	notified       notifiedPeople
}

// loadMoveLink returns an error unless the linked request is approved, unreplaced, and of the requester's current move.
// Approval need not check again: while request is open, no other can be approved, and a cancellation withdraws request.
func loadMoveLink(ctx context.Context, tx *postgres.Tx, request db.Request) (moveLink, error) {
	linkedID := cmp.Or(request.CorrectsRequestID, request.ExtendsRequestID)
	if linkedID == nil {
		return moveLink{}, nil
	}
	linked, err := tx.GetSubmittedRequest(ctx, *linkedID)
	switch {
	case err != nil:
		return moveLink{}, postgres.WrapLookupError(err, "request", *linkedID)
	case linked.UserID != request.UserID:
		return moveLink{}, apperror.New(apperror.Forbidden, "request %s belongs to another user", linked.ID)
	case linked.Status != db.RequestStatusApproved:
		return moveLink{}, apperror.New(apperror.InvalidStatus, "request %s is %s, not approved", linked.ID, linked.Status)
	case linked.CancelledAt != nil:
		return moveLink{}, apperror.New(apperror.MoveCancelled, "the move of request %s is cancelled", linked.ID)
	case linked.ReplacedByRequestID != nil:
		return moveLink{}, apperror.New(apperror.MoveOutdated, "request %s was replaced by %s", linked.ID, linked.ReplacedByRequestID)
	}
	lastApproved, err := tx.GetLastApprovedRequest(ctx, request.UserID)
	if err != nil {
		return moveLink{}, fmt.Errorf("read the last approved request: %w", err)
	}
	if lastApproved.MoveID != linked.MoveID {
		return moveLink{}, apperror.New(apperror.MoveOutdated, "request %s is of a later move than %s", lastApproved.ID, linked.ID)
	}

	link := moveLink{content: &linked.Content, isCorrection: request.CorrectsRequestID != nil}
	if link.notified, err = loadNotifiedPeople(ctx, tx, linked.MoveID, request.ID, nil); err != nil {
		return moveLink{}, err
	}
	if link.isCorrection {
		if link.institutionIDs, err = tx.ListMoveInstitutionIDs(ctx, linked.MoveID); err != nil {
			return moveLink{}, fmt.Errorf("list the move's institutions: %w", err)
		}
	}
	return link, nil
}

func (l moveLink) hasEffectiveDate(date string) bool {
	return l.content != nil && l.content.EffectiveDate == date
}

// checkContent requires a correction to change the move's addresses or dates, and an extension to keep them.
func (l moveLink) checkContent(content requestcontent.Content) error {
	switch {
	case l.content == nil:
		return nil
	case l.isCorrection && isSameMove(*l.content, content):
		return apperror.New(apperror.CorrectionUnchanged, "a correction must change currentAddress, newAddress, effectiveDate or endDate")
	case !l.isCorrection && !isSameMove(*l.content, content):
		return apperror.New(apperror.MoveMismatch, "currentAddress, newAddress, effectiveDate and endDate must be those of extendsRequestId")
	default:
		return nil
	}
}

func isSameMove(a, b requestcontent.Content) bool {
	return address.Equal(a.CurrentAddress, b.CurrentAddress) && address.Equal(a.NewAddress, b.NewAddress) &&
		a.EffectiveDate == b.EffectiveDate && a.EndDate == b.EndDate
}

// notifiedPeople holds the people and the institutions of a move's approved requests.
type notifiedPeople struct {
	institutionIDs          []uuid.UUID
	requesterInstitutionIDs []uuid.UUID
	members                 []requestcontent.HouseholdMember
}

// loadNotifiedPeople leaves out requestID and, if submittedAt is set, the requests that were submitted after it.
func loadNotifiedPeople(ctx context.Context, tx *postgres.Tx, moveID, requestID uuid.UUID, submittedAt *time.Time) (notifiedPeople, error) {
	contents, err := tx.ListEarlierMoveContents(ctx, db.ListEarlierMoveContentsParams{MoveID: moveID, RequestID: requestID, SubmittedAt: submittedAt})
	if err != nil {
		return notifiedPeople{}, fmt.Errorf("list the move's approved requests: %w", err)
	}
	var notified notifiedPeople
	for _, content := range contents {
		notified.institutionIDs = appendMissingIDs(notified.institutionIDs, content.InstitutionIDs)
		notified.requesterInstitutionIDs = appendMissingIDs(
			notified.requesterInstitutionIDs, subtractIDs(content.InstitutionIDs, content.HouseholdOnlyInstitutionIDs))
		notified.members = addMembers(notified.members, content.HouseholdMembers, content.InstitutionIDs)
	}
	return notified, nil
}

// addToContent adds the people whom earlier notices named to each institution of content, since the new notice replaces
// those. In a correction, an institution whose earlier notices did not name the requester stays household-only.
func (n notifiedPeople) addToContent(content requestcontent.Content, isCorrection bool) requestcontent.Content {
	content.HouseholdMembers = addMembers(content.HouseholdMembers, n.members, content.InstitutionIDs)
	householdOnlyIDs := content.HouseholdOnlyInstitutionIDs
	if isCorrection {
		householdOnlyIDs = appendMissingIDs(householdOnlyIDs, intersectIDs(content.InstitutionIDs, n.institutionIDs))
	}
	content.HouseholdOnlyInstitutionIDs = subtractIDs(householdOnlyIDs, n.requesterInstitutionIDs)
	return content
}
