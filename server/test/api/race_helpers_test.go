package api_test

import (
	"context"
	"sync"
	"sync/atomic"

	"readdress.app/server/test/testserver"
)

func expectSuccesses(responses []testserver.Response) {
	for _, response := range responses {
		response.ExpectSuccess()
	}
}

// overlapTransactions blocks the transaction of first at its write to table, and starts second. It unblocks first
// once second has finished or waits for a lock. As with RunConcurrently, neither function may reach t.FailNow.
func (f fixture) overlapTransactions(table string, first, second func()) {
	f.T.Helper()
	var calls sync.WaitGroup
	defer calls.Wait()
	transaction, err := f.Database.Pool.Begin(f.T.Context())
	testserver.RequireNoError(f.T, err)
	defer func() { _ = transaction.Rollback(context.Background()) }() // A failure also releases the lock.
	_, err = transaction.Exec(f.T.Context(), "LOCK TABLE "+table+" IN SHARE MODE")
	testserver.RequireNoError(f.T, err)

	calls.Go(first)
	testserver.WaitUntil(f.T, "first waits for "+table, func() bool { return f.countBlockedConnections() == 1 })
	var isSecondFinished atomic.Bool
	calls.Go(func() {
		second()
		isSecondFinished.Store(true)
	})
	testserver.WaitUntil(f.T, "second has finished or waits for a lock", func() bool {
		return isSecondFinished.Load() || f.countBlockedConnections() == 2
	})
}

func (f fixture) countBlockedConnections() (count int) {
	f.T.Helper()
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	testserver.RequireNoError(f.T, f.Database.Pool.QueryRow(f.T.Context(), query).Scan(&count))
	return count
}
