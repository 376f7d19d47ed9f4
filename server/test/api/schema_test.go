package api_test

import (
	"testing"

	"github.com/jackc/pgx/v5"

	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

// Deleting a row checks each foreign key to its table, and without an index that check scans the referring table.
func TestForeignKeysToTablesWithDeletionsHaveAnIndex(t *testing.T) {
	t.Parallel()
	rows, _ := testdatabase.Acquire(t).Pool.Query(t.Context(), `
		SELECT conname::text FROM pg_constraint
		WHERE contype = 'f' AND confrelid <> ALL ('{users,institutions}'::regclass[])
			AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`)
	unindexedKeys, err := pgx.CollectRows(rows, pgx.RowTo[string])

	testserver.RequireNoError(t, err)
	testserver.ExpectEqual(t, "foreign keys without an index", unindexedKeys, []string{})
}
