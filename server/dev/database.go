package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"readdress.app/server/internal/postgres"
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/readdress_dev"
	connectTimeout     = 10 * time.Second
	jobPollInterval    = 20 * time.Millisecond
)

// PostgreSQL's error codes.
const (
	missingDatabaseCode = "3D000"
	deadlockCode        = "40P01"
)

// selectDatabaseURL returns rawURL, with a new random database name if isEphemeral is set.
func selectDatabaseURL(rawURL string, isEphemeral bool) (*url.URL, error) {
	databaseURL, err := url.Parse(rawURL)
	if err != nil || databaseURL.Scheme == "" || len(databaseURL.Path) < 2 {
		return nil, errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	if isEphemeral {
		databaseURL.Path = "/readdress_e2e_" + strings.ToLower(rand.Text())
	}
	return databaseURL, nil
}

// ensureDatabase creates the database unless it exists. Its error is a single line.
func ensureDatabase(ctx context.Context, databaseURL *url.URL) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, databaseURL.String())
	if err == nil {
		return connection.Close(ctx)
	}
	if hasErrorCode(err, missingDatabaseCode) {
		err = runMaintenanceStatement(ctx, databaseURL, "CREATE DATABASE %s")
	}
	if err == nil {
		return nil
	}
	reason := "no answer"
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		reason = serverError.Message
	}
	return fmt.Errorf("cannot use PostgreSQL at %s (%s): start it, or set DATABASE_URL to "+
		"postgres://USER:PASSWORD@HOST:PORT/readdress_dev with a role that may create databases",
		databaseURL.Redacted(), reason)
}

// dropDatabase avoids WITH (FORCE), which fails for an ordinary role while autovacuum works in the database.
func dropDatabase(ctx context.Context, databaseURL *url.URL) error {
	return runMaintenanceStatement(ctx, databaseURL, "DROP DATABASE %s")
}

// runMaintenanceStatement puts the database's name into statementFormat, and runs it from the database "postgres".
func runMaintenanceStatement(ctx context.Context, databaseURL *url.URL, statementFormat string) error {
	maintenanceURL := *databaseURL
	maintenanceURL.Path = "/postgres"
	connection, err := pgx.Connect(ctx, maintenanceURL.String())
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	name := pgx.Identifier{strings.TrimPrefix(databaseURL.Path, "/")}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, name.Sanitize()))
	return err
}

func isDatabaseEmpty(ctx context.Context, database *postgres.Database) (isEmpty bool, err error) {
	err = database.Pool.QueryRow(ctx, "SELECT NOT EXISTS (SELECT FROM users)").Scan(&isEmpty)
	return isEmpty, err
}

// deleteAllData removes the waiting jobs, lets the running ones finish, and empties the project's tables.
func deleteAllData(ctx context.Context, database *postgres.Database) error {
	for {
		var hasRunningJobs bool
		err := database.Pool.QueryRow(ctx, `
			WITH deleted AS (DELETE FROM river_job WHERE state <> 'running' RETURNING id)
			SELECT EXISTS (SELECT FROM river_job WHERE id NOT IN (SELECT id FROM deleted))`).Scan(&hasRunningJobs)
		if err != nil {
			return fmt.Errorf("delete jobs: %w", err)
		}
		if !hasRunningJobs {
			break
		}
		time.Sleep(jobPollInterval)
	}

	for {
		// TRUNCATE can deadlock with a request that is still finishing.
		if err := truncateTables(ctx, database); !hasErrorCode(err, deadlockCode) {
			return err
		}
	}
}

func truncateTables(ctx context.Context, database *postgres.Database) error {
	_, err := database.Pool.Exec(ctx, `
		DO $$ BEGIN
			EXECUTE (
				SELECT 'TRUNCATE ' || string_agg(quote_ident(tablename), ', ')
				FROM pg_tables
				WHERE schemaname = current_schema()
					AND tablename NOT LIKE 'river%'
					AND tablename NOT IN ('schema_migrations', 'request_counts', 'blob_store'));
			UPDATE request_counts SET pending = 0, in_review = 0, approved = 0, rejected = 0;
		END $$`)
	return err
}

func hasErrorCode(err error, code string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == code
}
