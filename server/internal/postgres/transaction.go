package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres/db"
)

const uniqueViolationCode = "23505"

// LiveEventChannel is the NOTIFY channel of AddLiveEvent, and of the triggers on sessions and users.
const LiveEventChannel = "live_events"

// Tx runs queries and inserts jobs in one transaction.
type Tx struct {
	*db.Queries
	tx              pgx.Tx
	jobInserter     *river.Client[pgx.Tx]
	liveEvents      []string
	commitCallbacks []func()
}

// Transact commits if run returns nil, and rolls back otherwise.
// run must query only through its Tx: taking a second connection can exhaust the pool.
func (d *Database) Transact(ctx context.Context, run func(tx *Tx) error) error {
	tx := &Tx{jobInserter: d.jobInserter}
	err := pgx.BeginFunc(ctx, d.Pool, func(pgxTx pgx.Tx) error {
		tx.tx, tx.Queries = pgxTx, db.New(pgxTx)
		if err := run(tx); err != nil || len(tx.liveEvents) == 0 {
			return err
		}
		return tx.PublishLiveEvents(ctx, db.PublishLiveEventsParams{Channel: LiveEventChannel, Payloads: tx.liveEvents})
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

// AddLiveEvent adds payload to the NOTIFY statement that ends the transaction. PostgreSQL delivers it only if the
// transaction commits, and delivers identical payloads once.
func (t *Tx) AddLiveEvent(payload string) {
	t.liveEvents = append(t.liveEvents, payload)
}

// AfterCommit runs callback once the transaction has committed, and never after a rollback.
func (t *Tx) AfterCommit(callback func()) {
	t.commitCallbacks = append(t.commitCallbacks, callback)
}

// InsertJobs queues jobs that exist only if the transaction commits. Their options come from InsertOpts.
// Arguments are stored in plain text, so they hold identifiers only.
func (t *Tx) InsertJobs(ctx context.Context, jobs ...river.JobArgs) error {
	if len(jobs) == 0 {
		return nil
	}
	params := make([]river.InsertManyParams, len(jobs))
	for index, job := range jobs {
		params[index].Args = job
	}
	if _, err := t.jobInserter.InsertManyTx(ctx, t.tx, params); err != nil {
		return fmt.Errorf("insert %s job: %w", jobs[0].Kind(), err)
	}
	return nil
}

// ErrCallerDeleted refuses a caller whose account was deleted after the call authenticated.
var ErrCallerDeleted = apperror.New(apperror.Unauthenticated, "the account is deleted")

// WrapCallerError maps the error of a query that selects the caller unless deleted: to ErrCallerDeleted if it has no row.
func WrapCallerError(err error) error {
	if IsNotFound(err) {
		return ErrCallerDeleted
	}
	return err
}

// LockActiveUser locks the caller's row, or returns ErrCallerDeleted.
func (t *Tx) LockActiveUser(ctx context.Context, userID uuid.UUID) (db.User, error) {
	user, err := t.LockUser(ctx, userID)
	if err != nil {
		return db.User{}, fmt.Errorf("lock user: %w", err)
	}
	if user.DeletedAt != nil {
		return db.User{}, ErrCallerDeleted
	}
	return user, nil
}

// ViolatesUniqueIndex reports whether err is a violation of the named unique index or constraint.
func ViolatesUniqueIndex(err error, indexName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == uniqueViolationCode && pgError.ConstraintName == indexName
}

// WrapLookupError maps the error of reading the row with id: to NotFound if there is no such row, and nil to nil.
func WrapLookupError(err error, entityName string, id uuid.UUID) error {
	switch {
	case IsNotFound(err):
		return apperror.New(apperror.NotFound, "%s %s does not exist", entityName, id)
	case err != nil:
		return fmt.Errorf("read %s %s: %w", entityName, id, err)
	default:
		return nil
	}
}
