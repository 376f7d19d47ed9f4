package addresschange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
)

// toldPeople is whom a move's approved requests have named to which institution.
type toldPeople struct {
	institutionIDs          []uuid.UUID
	requesterInstitutionIDs []uuid.UUID
	members                 []requestcontent.HouseholdMember
}

// loadToldPeople leaves out requestID and, if submittedAt is set, the requests that were submitted after it.
func loadToldPeople(ctx context.Context, tx *postgres.Tx, moveID, requestID uuid.UUID, submittedAt *time.Time) (toldPeople, error) {
	contents, err := tx.ListEarlierMoveContents(ctx, db.ListEarlierMoveContentsParams{MoveID: moveID, RequestID: requestID, SubmittedAt: submittedAt})
	if err != nil {
		return toldPeople{}, fmt.Errorf("list the move's approved requests: %w", err)
	}
	var told toldPeople
	for _, content := range contents {
		told.institutionIDs = appendMissingIDs(told.institutionIDs, content.InstitutionIDs)
		told.requesterInstitutionIDs = appendMissingIDs(
			told.requesterInstitutionIDs, subtractIDs(content.InstitutionIDs, content.HouseholdOnlyInstitutionIDs))
		told.members = addMembers(told.members, content.HouseholdMembers, content.InstitutionIDs)
	}
	return told, nil
}

// addToContent adds the people whom each institution of content was told of, since the new notice replaces the one
// that named them. A correction makes the requester a customer of no institution that was told only of others.
func (t toldPeople) addToContent(content requestcontent.Content, isCorrection bool) requestcontent.Content {
	content.HouseholdMembers = addMembers(content.HouseholdMembers, t.members, content.InstitutionIDs)
	householdOnlyIDs := content.HouseholdOnlyInstitutionIDs
	if isCorrection {
		householdOnlyIDs = appendMissingIDs(householdOnlyIDs, intersectIDs(content.InstitutionIDs, t.institutionIDs))
	}
	content.HouseholdOnlyInstitutionIDs = subtractIDs(householdOnlyIDs, t.requesterInstitutionIDs)
	return content
}
