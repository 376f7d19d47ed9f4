package postgres

import (
	"context"
	"errors"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"
)

var firstID, secondID, thirdID = uuid.New(), uuid.New(), uuid.New()

// blockedFetcher records each fetch, and answers once release is closed. The value of an id is its text form.
type blockedFetcher struct {
	fetchedIDs chan []uuid.UUID
	release    chan struct{}
}

func createBlockedLoader() (*loader[string], blockedFetcher) {
	fetcher := blockedFetcher{fetchedIDs: make(chan []uuid.UUID, 10), release: make(chan struct{})}
	return &loader[string]{fetch: fetcher.fetchValues}, fetcher
}

func (f blockedFetcher) fetchValues(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID]string, error) {
	f.fetchedIDs <- ids
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case <-f.release:
	}
	values := map[uuid.UUID]string{}
	for _, id := range ids {
		values[id] = id.String()
	}
	return values, nil
}

func (f blockedFetcher) expectFetches(t *testing.T, expected ...[]uuid.UUID) {
	t.Helper()
	synctest.Wait()
	var actual [][]uuid.UUID
	for len(f.fetchedIDs) > 0 {
		actual = append(actual, <-f.fetchedIDs)
	}
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("fetched ids (-expected +actual):\n%s", difference)
	}
}

type lookupResult struct {
	value string
	err   error
}

// startLookup returns once the lookup has joined a batch.
func startLookup(ctx context.Context, l *loader[string], id uuid.UUID) <-chan lookupResult {
	result := make(chan lookupResult, 1)
	go func() {
		value, err := l.load(ctx, id)
		result <- lookupResult{value, err}
	}()
	synctest.Wait()
	return result
}

func expectValue(t *testing.T, lookup <-chan lookupResult, id uuid.UUID) {
	t.Helper()
	if result := <-lookup; result.err != nil || result.value != id.String() {
		t.Errorf("load(%s) = %q, %v", id, result.value, result.err)
	}
}

func TestLookupsDuringFetchShareNextFetch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		l, fetcher := createBlockedLoader()
		startLookup(t.Context(), l, firstID)
		second, third := startLookup(t.Context(), l, secondID), startLookup(t.Context(), l, thirdID)
		close(fetcher.release)
		fetcher.expectFetches(t, []uuid.UUID{firstID}, []uuid.UUID{secondID, thirdID})
		expectValue(t, second, secondID)
		expectValue(t, third, thirdID)
	})
}

func TestSlowFetchDelaysNextFetchByMaxBatchDelay(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		l, fetcher := createBlockedLoader()
		defer close(fetcher.release)
		startLookup(t.Context(), l, firstID)
		startLookup(t.Context(), l, secondID)
		time.Sleep(maxBatchDelay)
		fetcher.expectFetches(t, []uuid.UUID{firstID}, []uuid.UUID{secondID})
	})
}

func TestCancelledLookupDoesNotFailItsBatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		l, fetcher := createBlockedLoader()
		startLookup(t.Context(), l, firstID)
		ctx, cancel := context.WithCancel(t.Context())
		cancelled, remaining := startLookup(ctx, l, secondID), startLookup(t.Context(), l, thirdID)
		time.Sleep(maxBatchDelay)
		cancel()
		if err := (<-cancelled).err; !errors.Is(err, context.Canceled) {
			t.Errorf("err = %v, expected context.Canceled", err)
		}
		synctest.Wait()
		close(fetcher.release)
		expectValue(t, remaining, thirdID)
	})
}

func TestFetchIsCancelledOnceItHasNoCaller(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		l, _ := createBlockedLoader()
		ctx, cancel := context.WithCancel(t.Context())
		startLookup(ctx, l, firstID)
		cancel()
		<-l.latestBatch.done
		if err := l.latestBatch.err; !errors.Is(err, context.Canceled) {
			t.Errorf("the fetch's err = %v, expected context.Canceled", err)
		}
	})
}

func TestLookupDoesNotJoinCancelledBatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		l, fetcher := createBlockedLoader()
		startLookup(t.Context(), l, firstID)
		ctx, cancel := context.WithCancel(t.Context())
		cancel()
		startLookup(ctx, l, secondID)
		later := startLookup(t.Context(), l, thirdID)
		time.Sleep(2 * maxBatchDelay)
		close(fetcher.release)
		expectValue(t, later, thirdID)
	})
}

func TestLookupsOfSameIDHaveSeparateFetches(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		l, fetcher := createBlockedLoader()
		for _, id := range []uuid.UUID{firstID, secondID, secondID} {
			startLookup(t.Context(), l, id)
		}
		close(fetcher.release)
		fetcher.expectFetches(t, []uuid.UUID{firstID}, []uuid.UUID{secondID}, []uuid.UUID{secondID})
	})
}

func TestPanicOfFetchBecomesError(t *testing.T) {
	l := &loader[string]{fetch: func(context.Context, []uuid.UUID) (map[uuid.UUID]string, error) { panic("invalid row") }}
	if _, err := l.load(t.Context(), firstID); err == nil || !strings.Contains(err.Error(), "invalid row") {
		t.Errorf("err = %v, expected the panic's value", err)
	}
}

func TestLookupOfUnknownIDIsNotFound(t *testing.T) {
	l := &loader[string]{fetch: func(context.Context, []uuid.UUID) (map[uuid.UUID]string, error) {
		return map[uuid.UUID]string{secondID: "other"}, nil
	}}
	if _, err := l.load(t.Context(), firstID); !IsNotFound(err) {
		t.Errorf("err = %v, expected pgx.ErrNoRows", err)
	}
}
