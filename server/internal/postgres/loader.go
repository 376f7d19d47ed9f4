package postgres

import (
	"context"
	"fmt"
	"runtime/debug"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// maxBatchDelay bounds the wait for the previous batch, so that a slow query does not delay later lookups.
const maxBatchDelay = 30 * time.Microsecond

// loader reads rows by id. The lookups that arrive while one fetch runs share the next fetch, because starting a
// statement costs PostgreSQL more than reading a few rows. Nothing is cached: a lookup's fetch starts after its call
// to load, so it sees every earlier commit.
type loader[Value any] struct {
	// fetch omits the ids that have no row.
	fetch func(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID]Value, error)

	mutex       sync.Mutex
	latestBatch *lookupBatch[Value]
}

type lookupBatch[Value any] struct {
	// ids, callerCount and acceptsIDs are guarded by the loader's mutex.
	ids         []uuid.UUID
	callerCount int
	acceptsIDs  bool
	cancelFetch context.CancelFunc

	// done is closed once values and err are set.
	done   chan struct{}
	values map[uuid.UUID]Value
	err    error
}

// load returns pgx.ErrNoRows for an unknown id.
func (l *loader[Value]) load(ctx context.Context, id uuid.UUID) (value Value, err error) {
	batch := l.joinBatch(ctx, id)
	defer l.leaveBatch(batch)
	select {
	case <-ctx.Done():
		return value, ctx.Err()
	case <-batch.done:
	}
	if batch.err != nil {
		return value, batch.err
	}
	value, isFound := batch.values[id]
	if !isFound {
		return value, pgx.ErrNoRows
	}
	return value, nil
}

// joinBatch adds id to the latest batch, or to a new one. A batch has each id once, so no two callers share a value.
func (l *loader[Value]) joinBatch(ctx context.Context, id uuid.UUID) *lookupBatch[Value] {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if previous := l.latestBatch; previous == nil || !previous.acceptsIDs || slices.Contains(previous.ids, id) {
		// One caller's cancellation must not fail the others, so only leaveBatch cancels the fetch.
		fetchCtx, cancelFetch := context.WithCancel(context.WithoutCancel(ctx))
		l.latestBatch = &lookupBatch[Value]{acceptsIDs: true, cancelFetch: cancelFetch, done: make(chan struct{})}
		go l.runBatch(fetchCtx, l.latestBatch, previous)
	}
	l.latestBatch.ids = append(l.latestBatch.ids, id)
	l.latestBatch.callerCount++
	return l.latestBatch
}

// leaveBatch cancels the fetch once it has no caller, which frees its connection.
func (l *loader[Value]) leaveBatch(batch *lookupBatch[Value]) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	batch.callerCount--
	if batch.callerCount == 0 {
		batch.acceptsIDs = false
		batch.cancelFetch()
	}
}

func (l *loader[Value]) runBatch(ctx context.Context, batch, previous *lookupBatch[Value]) {
	defer close(batch.done)
	// No HTTP middleware recovers a panic of this goroutine, so it would end the process.
	defer func() {
		if recovered := recover(); recovered != nil {
			batch.err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	if previous != nil {
		select {
		case <-previous.done:
		case <-time.After(maxBatchDelay):
		}
	}
	l.mutex.Lock()
	batch.acceptsIDs = false
	l.mutex.Unlock()
	batch.values, batch.err = l.fetch(ctx, batch.ids)
}
