// Package audit records what happened to a request, and keeps the access log of what admins and operators read and change.
package audit

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/spreadsheet"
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

// ReadWindow is how long one entry of the access log stands for an admin's repeats of the same read.
const ReadWindow = 15 * time.Minute

// Change is an entry of the access log for a write.
type Change = db.InsertAccessEntryParams

// RecordChange adds change to the access log if tx commits.
func RecordChange(ctx context.Context, tx *postgres.Tx, change Change) error {
	if err := tx.InsertAccessEntry(ctx, change); err != nil {
		return fmt.Errorf("record %s: %w", change.Action, err)
	}
	return nil
}

// Read is a permitted read of a request, or of one of its documents.
type Read struct {
	Action     db.AccessAction
	ReaderID   uuid.UUID
	OwnerID    uuid.UUID
	RequestID  uuid.UUID
	DocumentID *uuid.UUID
	At         time.Time
}

// RecordRead adds read to the access log, and runs no query for an owner's read. After an error, the caller must not
// return the data. It publishes no live update, since the refetch that follows one is a read too.
func RecordRead(ctx context.Context, database *postgres.Database, read Read) error {
	if read.ReaderID == read.OwnerID {
		return nil
	}
	err := database.InsertReadEntry(ctx, db.InsertReadEntryParams{
		At: read.At, Action: read.Action, ActorID: read.ReaderID, UserID: read.OwnerID,
		RequestID: read.RequestID, DocumentID: read.DocumentID,
		ReadWindow: read.At.Truncate(ReadWindow), RepeatsAfter: read.At.Add(-ReadWindow),
	})
	if err != nil {
		return fmt.Errorf("record %s: %w", read.Action, err)
	}
	return nil
}

// Filter selects entries from StartAt until before EndAt, in which PersonID is the actor or the affected user.
// A nil field selects all.
type Filter = db.ExportAccessEntriesParams

// ExportAccessLog writes the entries to output as CSV, oldest first. It holds one row in memory at a time.
func ExportAccessLog(ctx context.Context, database *postgres.Database, filter Filter, output io.Writer) error {
	writer := spreadsheet.NewCSVWriter(output,
		"time_utc", "action", "actor_id", "actor_email", "actor_name", "user_id", "user_email",
		"request_id", "reference_code", "document_id", "institution_id", "institution_name", "fraud_report_id", "detail")
	formatID, formatText := spreadsheet.FormatOptional[uuid.UUID], spreadsheet.FormatOptional[string]
	rows, err := database.Pool.Query(ctx, db.ExportAccessEntries, filter.StartAt, filter.EndAt, filter.PersonID)
	if err != nil {
		return fmt.Errorf("read the access log: %w", err)
	}
	defer rows.Close()
	for rows.Next() {
		entry, err := pgx.RowToStructByPos[db.ExportAccessEntriesRow](rows)
		if err != nil {
			return fmt.Errorf("read the access log: %w", err)
		}
		err = writer.WriteRow(spreadsheet.FormatTime(entry.At), string(entry.Action),
			formatID(entry.ActorID), formatText(entry.ActorEmail), formatText(entry.ActorName),
			formatID(entry.UserID), formatText(entry.UserEmail),
			formatID(entry.RequestID), formatText(entry.ReferenceCode), formatID(entry.DocumentID),
			formatID(entry.InstitutionID), formatText(entry.InstitutionName), formatID(entry.FraudReportID), entry.Detail)
		if err != nil {
			return err
		}
	}
	if err := rows.Err(); err != nil {
		return fmt.Errorf("read the access log: %w", err)
	}
	return writer.Flush()
}
