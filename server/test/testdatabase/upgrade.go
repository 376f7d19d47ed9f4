package testdatabase

import (
	"fmt"
	"io/fs"
	"testing"

	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/postgres"
)

// ApplyMigrations runs the project's migrations from firstVersion to lastVersion, inclusive, on connection.
// A test of a migration inserts rows between two calls.
func ApplyMigrations(t testing.TB, connection *pgx.Conn, firstVersion, lastVersion int) {
	t.Helper()
	for version := firstVersion; version <= lastVersion; version++ {
		paths, err := fs.Glob(postgres.MigrationFiles, fmt.Sprintf("migrations/%04d_*.up.sql", version))
		if err != nil || len(paths) != 1 {
			t.Fatalf("migration %d has the files %v: %v", version, paths, err)
		}
		statements, err := fs.ReadFile(postgres.MigrationFiles, paths[0])
		if err != nil {
			t.Fatal(err)
		}
		if _, err := connection.Exec(t.Context(), string(statements)); err != nil {
			t.Fatalf("apply %s: %v", paths[0], err)
		}
	}
}
