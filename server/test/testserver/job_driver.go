package testserver

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river/riverdriver"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

// jobDriver is River's driver with a second pool for the listener, which closes the connection that it takes. The
// test database's pool thus keeps its connections, and later tests reuse their catalog caches and prepared statements.
type jobDriver struct {
	*riverpgxv5.Driver
	listenerPool *pgxpool.Pool
}

func createJobDriver(t testing.TB, pool *pgxpool.Pool) jobDriver {
	t.Helper()
	listenerPool, err := pgxpool.NewWithConfig(t.Context(), pool.Config())
	RequireNoError(t, err)
	t.Cleanup(listenerPool.Close)
	return jobDriver{Driver: riverpgxv5.New(pool), listenerPool: listenerPool}
}

func (d jobDriver) GetListener(params *riverdriver.GetListenenerParams) riverdriver.Listener {
	return riverpgxv5.New(d.listenerPool).GetListener(params)
}
