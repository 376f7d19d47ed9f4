// Package testdatabase gives each test its own migrated PostgreSQL database.
package testdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"net/url"
	"os"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"readdress.app/server/internal/postgres"
)

const (
	defaultServerURL     = "postgres://localhost:5432/readdress_dev"
	maxIdleDatabaseCount = 16
	// poolSize keeps the servers of parallel tests within PostgreSQL's default of 100 connections.
	poolSize = 4
)

// deleteStatementQuery returns a statement that deletes from every table at once, so that foreign keys impose no order.
// TRUNCATE is slower, because it creates a file for each table and index.
const deleteStatementQuery = `
	SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'deleted_' || tablename, tablename), ', ' ORDER BY tablename)
		|| ' SELECT'
	FROM pg_tables
	WHERE schemaname = current_schema() AND tablename NOT IN ('schema_migrations', 'river_migration', 'request_counts')`

var (
	// idleDatabases holds emptied databases with their open pools. A new connection has to load the catalog and
	// prepare each statement again, which takes more CPU time than a test's queries.
	idleDatabases = make(chan *postgres.Database, maxIdleDatabaseCount)
	templateName  = generateName()
	// createTemplate migrates once per process. Copying the result is much faster than migrating again.
	createTemplate = sync.OnceValue(func() error {
		ctx := context.Background()
		if err := Execute(ctx, "CREATE DATABASE "+templateName); err != nil {
			return err
		}
		database, err := postgres.Open(ctx, GetURL(templateName))
		if err != nil {
			return err
		}
		defer database.Close()
		return database.Migrate(ctx)
	})
)

// RunTests is the TestMain of a package that calls Acquire or Create. It drops the package's databases afterwards.
// parallelTestCount replaces Go's default of one test per core, so that the connection count is the same on every
// machine. The -parallel flag overrides it.
func RunTests(m *testing.M, parallelTestCount int) {
	if err := flag.Set("test.parallel", strconv.Itoa(parallelTestCount)); err != nil {
		panic(err)
	}
	m.Run()
	close(idleDatabases)
	err := Drop(templateName)
	for database := range idleDatabases {
		err = errors.Join(err, closeAndDrop(database))
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "drop test databases:", err)
	}
}

// Acquire returns a migrated database without data, which only this test uses until it ends. A later test reuses
// it, so a test that changes the schema or the pool must restore them, or call Create.
func Acquire(t testing.TB) *postgres.Database {
	t.Helper()
	var database *postgres.Database
	select {
	case database = <-idleDatabases:
	default:
		database = openPool(t, GetURL(createFromTemplate(t, getTemplateName(t))))
	}
	t.Cleanup(func() {
		if err := releaseDatabase(database, !t.Failed()); err != nil {
			t.Errorf("release test database: %v", err)
		}
	})
	return database
}

// Open returns a pool for databaseURL that is closed when the test ends.
func Open(t testing.TB, databaseURL string) *postgres.Database {
	t.Helper()
	database := openPool(t, databaseURL)
	t.Cleanup(database.Close)
	return database
}

func openPool(t testing.TB, databaseURL string) *postgres.Database {
	t.Helper()
	parsedURL, err := url.Parse(databaseURL)
	if err != nil {
		t.Fatal(err)
	}
	query := parsedURL.Query()
	query.Set("pool_max_conns", strconv.Itoa(poolSize))
	// On a test's few rows, planning or compiling a statement takes longer than running it.
	query.Set("plan_cache_mode", "force_generic_plan")
	query.Set("jit", "off")
	// No test restarts PostgreSQL, so a commit need not wait for the disk.
	query.Set("synchronous_commit", "off")
	// The default, "prefer", spends a TLS handshake on each connection. "allow" uses TLS only if PostgreSQL requires it.
	query.Set("sslmode", cmp.Or(query.Get("sslmode"), os.Getenv("PGSSLMODE"), "allow"))
	parsedURL.RawQuery = query.Encode()
	database, err := postgres.Open(context.Background(), parsedURL.String())
	if err != nil {
		t.Fatalf("open test database: %v", err)
	}
	return database
}

// Create returns the URL of a new migrated database that is dropped when the test ends.
func Create(t testing.TB) string {
	t.Helper()
	return createTemporaryDatabase(t, getTemplateName(t))
}

// CreateEmpty is Create without the migrations.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return createTemporaryDatabase(t, "template1")
}

func getTemplateName(t testing.TB) string {
	t.Helper()
	if err := createTemplate(); err != nil {
		t.Fatalf("create template database: %v", err)
	}
	return templateName
}

func createTemporaryDatabase(t testing.TB, template string) string {
	t.Helper()
	name := createFromTemplate(t, template)
	t.Cleanup(func() {
		if err := Drop(name); err != nil {
			t.Errorf("drop test database: %v", err)
		}
	})
	return GetURL(name)
}

func createFromTemplate(t testing.TB, template string) string {
	t.Helper()
	name := generateName()
	if err := Execute(t.Context(), "CREATE DATABASE "+name+" TEMPLATE "+template); err != nil {
		t.Fatalf("create test database: %v", err)
	}
	return name
}

// releaseDatabase empties the database for a later test if isReusable is set, and otherwise drops it.
func releaseDatabase(database *postgres.Database, isReusable bool) error {
	if !isReusable {
		return closeAndDrop(database)
	}
	if err := resetDatabase(context.Background(), database.Pool); err != nil {
		return errors.Join(err, closeAndDrop(database))
	}
	select {
	case idleDatabases <- database:
		return nil
	default:
		return closeAndDrop(database)
	}
}

// resetDatabase deletes all rows. It first ends every connection that is not idle in pool, because a cancelled
// statement of the stopped server can still commit.
func resetDatabase(ctx context.Context, pool *pgxpool.Pool) error {
	idlePIDs := []uint32{}
	for _, connection := range pool.AcquireAllIdle(ctx) {
		// A failed ping closes the connection, and Release then removes it from the pool.
		if connection.Ping(ctx) == nil {
			idlePIDs = append(idlePIDs, connection.Conn().PgConn().PID())
		}
		connection.Release()
	}
	if _, err := pool.Exec(ctx, formatDisconnectStatement(getName(pool))+" AND pid <> ALL($1::integer[])", idlePIDs); err != nil {
		return err
	}
	// A connection that was still opening, for a cancelled call, is now a terminated member of pool.
	if int(pool.Stat().TotalConns()) != len(idlePIDs) {
		pool.Reset()
	}
	return deleteAllRows(ctx, pool)
}

// deleteAllRows sends a batch, whose statements pgx prepares. Planning the deletion takes longer than running it.
func deleteAllRows(ctx context.Context, pool *pgxpool.Pool) error {
	var deleteStatement string
	if err := pool.QueryRow(ctx, deleteStatementQuery).Scan(&deleteStatement); err != nil {
		return err
	}
	var batch pgx.Batch
	batch.Queue(deleteStatement)
	// The deferred trigger on requests must change request_counts before the update does.
	batch.Queue("SET CONSTRAINTS ALL IMMEDIATE")
	batch.Queue("UPDATE request_counts SET pending = 0, in_review = 0, approved = 0, rejected = 0")
	return pool.SendBatch(ctx, &batch).Close()
}

func closeAndDrop(database *postgres.Database) error {
	database.Close()
	return Drop(getName(database.Pool))
}

func getName(pool *pgxpool.Pool) string { return pool.Config().ConnConfig.Database }

// Drop drops the database name, if it exists.
// It avoids WITH (FORCE), which fails for an ordinary role while autovacuum works in the database.
func Drop(name string) error {
	return Execute(context.Background(), formatDisconnectStatement(name), "DROP DATABASE IF EXISTS "+name)
}

// formatDisconnectStatement returns SQL that ends this role's other connections to the database name.
func formatDisconnectStatement(name string) string {
	return `SELECT pg_terminate_backend(pid, timeout => 60000) FROM pg_stat_activity
		WHERE datname = '` + name + `' AND usename = current_user AND pid <> pg_backend_pid()`
}

func generateName() string { return "readdress_test_" + strings.ToLower(rand.Text()) }

// GetURL returns DATABASE_URL with another database name.
func GetURL(name string) string {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		panic("DATABASE_URL is not a URL")
	}
	serverURL.Path = "/" + name
	return serverURL.String()
}

// Execute runs the statements in order, outside any of the databases that this package creates.
func Execute(ctx context.Context, statements ...string) error {
	connection, err := pgx.Connect(ctx, GetURL("postgres"))
	if err != nil {
		return fmt.Errorf("PostgreSQL is unreachable; set DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	for _, statement := range statements {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return err
		}
	}
	return nil
}
