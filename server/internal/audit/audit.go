// Package audit records what happened to a request, and keeps the access log of what admins and operators read and change.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// Event is one entry of a request's timeline.
type Event struct {
	RequestID uuid.UUID
	Action    db.AuditAction
	// ActorID is nil for the server's own actions and for an institution's.
	ActorID       *uuid.UUID
	InstitutionID *uuid.UUID
	NoticeID      *uuid.UUID
	// Note is shown to the requester, unless IsNoteInternal(Action).
	Note *string
	// Response is set for institution_responded. Unlike Note, it survives account deletion.
	Response *db.InstitutionResponse
	At       time.Time
}

// IsNoteInternal reports whether the note of action is withheld from the requester, even one who is an admin.
// The note of a release is addressed to other admins, and that of a recall may quote a fraud report.
func IsNoteInternal(action db.AuditAction) bool {
	return action == db.AuditActionReleased || action == db.AuditActionRecalled
}

// RecordEvent appends event to the timeline of the request's current version.
func RecordEvent(ctx context.Context, tx *postgres.Tx, event Event) error {
	if err := tx.InsertAuditEvent(ctx, db.InsertAuditEventParams(event)); err != nil {
		return fmt.Errorf("record %s event: %w", event.Action, err)
	}
	return nil
}
