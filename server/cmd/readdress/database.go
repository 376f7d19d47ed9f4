package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/postgres"
)

func openDatabase(ctx context.Context) (*postgres.Database, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return nil, errors.New("DATABASE_URL is not set")
	}
	return postgres.Open(ctx, databaseURL)
}

func migrateDatabase(ctx context.Context) error {
	database, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	fmt.Println("The database schema is up to date.")
	return nil
}

// runWithDatabase runs action on the server's own wiring, which has only the database: action can neither send an
// email nor read a file.
func runWithDatabase(ctx context.Context, action func(*app.App) error) error {
	database, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.CheckSchema(ctx); err != nil {
		return err
	}
	application := app.New(config.Config{}, app.Dependencies{Database: database, Logger: slog.Default(), Now: time.Now})
	if err := action(application); err != nil {
		return err
	}

	// With a context that has ended, Run delivers the queued live updates and returns.
	endedCtx, cancel := context.WithCancel(ctx)
	cancel()
	application.Notifier.Run(endedCtx)
	return nil
}
