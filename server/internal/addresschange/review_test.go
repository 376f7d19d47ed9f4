package addresschange

import (
	"testing"

	"readdress.app/server/internal/postgres/db"
)

func TestOmitInternalNotesLeavesSharedEventsUnchanged(t *testing.T) {
	sharedEvents := []db.AuditEvent{{Action: db.AuditActionRecalled, Note: new("The bank denies this move.")}}

	events := omitInternalNotes(sharedEvents)

	if events[0].Note != nil {
		t.Errorf("returned note = %q, expected nil", *events[0].Note)
	}
	if sharedEvents[0].Note == nil {
		t.Error("sharedEvents lost its note")
	}
}
