package postgres

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	// maxBatchDelay bounds the wait for the previous batch, so that a slow query does not delay later lookups.
	maxBatchDelay = 250 * time.Microsecond
	// batchTimeout replaces the callers' deadlines, since one caller's cancellation must not fail the others.
	batchTimeout = 20 * time.Second
)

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
	// ids and isStarted are guarded by the loader's mutex.
	ids       []uuid.UUID
	isStarted bool
	// done is closed once values and err are set.
	done   chan struct{}
	values map[uuid.UUID]Value
	err    error
}

// load returns pgx.ErrNoRows for an unknown id. Callers of the same id can share the value's slices and maps, and
// must not change their elements.
func (l *loader[Value]) load(ctx context.Context, id uuid.UUID) (value Value, err error) {
	batch := l.addID(ctx, id)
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

// addID adds id to the batch that has not started, and creates that batch if there is none.
func (l *loader[Value]) addID(ctx context.Context, id uuid.UUID) *lookupBatch[Value] {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if previous := l.latestBatch; previous == nil || previous.isStarted {
		l.latestBatch = &lookupBatch[Value]{done: make(chan struct{})}
		go l.runBatch(context.WithoutCancel(ctx), l.latestBatch, previous)
	}
	l.latestBatch.ids = append(l.latestBatch.ids, id)
	return l.latestBatch
}

func (l *loader[Value]) runBatch(ctx context.Context, batch, previous *lookupBatch[Value]) {
	defer close(batch.done)
	if previous != nil {
		select {
		case <-previous.done:
		case <-time.After(maxBatchDelay):
		}
	}
	l.mutex.Lock()
	batch.isStarted = true
	l.mutex.Unlock()

	ctx, cancel := context.WithTimeout(ctx, batchTimeout)
	defer cancel()
	batch.values, batch.err = l.fetch(ctx, batch.ids)
}
