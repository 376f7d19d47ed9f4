package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/postgres/db"
)

// SessionCaller is a session with its user's role.
type SessionCaller = db.ListSessionCallersRow

// GetSessionCaller returns pgx.ErrNoRows if the session is deleted, or has expired at now.
func (d *Database) GetSessionCaller(ctx context.Context, sessionID uuid.UUID, now time.Time) (SessionCaller, error) {
	caller, err := d.sessionLoader.load(ctx, sessionID)
	if err == nil && !caller.EndsAt.After(now) {
		return SessionCaller{}, pgx.ErrNoRows
	}
	return caller, err
}

func (d *Database) fetchSessionCallers(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]SessionCaller, error) {
	callers, err := d.ListSessionCallers(ctx, sessionIDs)
	callerByID := make(map[uuid.UUID]SessionCaller, len(callers))
	for _, caller := range callers {
		callerByID[caller.ID] = caller
	}
	return callerByID, err
}
