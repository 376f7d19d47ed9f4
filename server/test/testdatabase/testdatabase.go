// Package testdatabase gives each test its own migrated PostgreSQL database.
package testdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/postgres"
)

const defaultServerURL = "postgres://localhost:5432/readdress_dev"

var (
	templateName = generateName()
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

// RunTests is the TestMain of a package that calls Create. It drops the template afterwards.
func RunTests(m *testing.M) {
	m.Run()
	if err := Drop(templateName); err != nil {
		fmt.Fprintln(os.Stderr, "drop template database:", err)
	}
}

// Create returns the URL of a migrated database that is dropped when the test ends.
func Create(t testing.TB) string {
	t.Helper()
	if err := createTemplate(); err != nil {
		t.Fatalf("create template database: %v", err)
	}
	return createFromTemplate(t, templateName)
}

// CreateEmpty is Create without the migrations.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return createFromTemplate(t, "template1")
}

func createFromTemplate(t testing.TB, template string) string {
	t.Helper()
	name := generateName()
	if err := Execute(t.Context(), "CREATE DATABASE "+name+" TEMPLATE "+template); err != nil {
		t.Fatalf("create test database: %v", err)
	}
	t.Cleanup(func() {
		if err := Drop(name); err != nil {
			t.Errorf("drop test database: %v", err)
		}
	})
	return GetURL(name)
}

// Drop drops the database name, if it exists.
func Drop(name string) error {
	return Execute(context.Background(), "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
}

func generateName() string { return "readdress_test_" + strings.ToLower(rand.Text()) }

// GetURL returns DATABASE_URL with another database name.
func GetURL(name string) string {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		panic("DATABASE_URL is not a URL")
	}
	serverURL.Path = name
	return serverURL.String()
}

// Execute runs statement outside any of the databases that this package creates.
func Execute(ctx context.Context, statement string) error {
	connection, err := pgx.Connect(ctx, GetURL("postgres"))
	if err != nil {
		return fmt.Errorf("PostgreSQL is unreachable; set DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
