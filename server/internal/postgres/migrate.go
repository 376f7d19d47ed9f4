package postgres

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
)

// migrationLockID is the key of the advisory lock that covers both sets of migrations.
const migrationLockID = 7_252_337_377

// MigrationFiles holds the project's migrations, under migrations/.
//
//go:embed migrations/*.sql
var MigrationFiles embed.FS

// ErrOutdatedSchema means that the database lacks a migration that this binary needs.
var ErrOutdatedSchema = errors.New("the database schema is outdated: run `readdress migrate`")

// Migrate applies the project's and River's pending migrations. Concurrent calls run one after the other.
func (d *Database) Migrate(ctx context.Context) error {
	lockConnection, err := pgx.ConnectConfig(ctx, d.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the migration lock: %w", err)
	}
	// Closing the connection releases the lock.
	defer lockConnection.Close(context.WithoutCancel(ctx))
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock($1)", migrationLockID); err != nil {
		return fmt.Errorf("take the migration lock: %w", err)
	}

	if err := d.applyProjectMigrations(); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	riverMigrator, err := rivermigrate.New(riverpgxv5.New(d.Pool), nil)
	if err != nil {
		return fmt.Errorf("load River's migrations: %w", err)
	}
	if _, err := riverMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply River's migrations: %w", err)
	}
	return nil
}

func (d *Database) applyProjectMigrations() error {
	migrationSource, err := iofs.New(MigrationFiles, "migrations")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*d.Pool.Config().ConnConfig), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", migrationSource, "pgx", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

// CheckSchema returns ErrOutdatedSchema unless every migration is applied. It writes nothing.
func (d *Database) CheckSchema(ctx context.Context) error {
	requiredVersion, err := getLatestMigrationVersion()
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	var isCurrent bool
	err = d.Pool.QueryRow(ctx, "SELECT version >= $1 AND NOT dirty FROM schema_migrations", requiredVersion).
		Scan(&isCurrent)
	if err != nil {
		return errors.Join(ErrOutdatedSchema, err)
	}

	riverMigrator, err := rivermigrate.New(riverpgxv5.New(d.Pool), nil)
	if err != nil {
		return fmt.Errorf("load River's migrations: %w", err)
	}
	validation, err := riverMigrator.Validate(ctx, nil)
	if err != nil {
		return fmt.Errorf("check River's migrations: %w", err)
	}
	if !isCurrent || !validation.OK {
		return ErrOutdatedSchema
	}
	return nil
}

func getLatestMigrationVersion() (uint, error) {
	entries, err := fs.ReadDir(MigrationFiles, "migrations")
	if err != nil {
		return 0, err
	}
	latestMigration, err := source.Parse(entries[len(entries)-1].Name())
	if err != nil {
		return 0, err
	}
	return latestMigration.Version, nil
}
