package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"readdress.app/server/internal/app"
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

// withServices adapts a command that calls use cases. Such a command needs only DATABASE_URL.
func withServices(run func(ctx context.Context, services app.Services, arguments []string) error) commandFunc {
	return func(ctx context.Context, arguments []string) error {
		database, err := openDatabase(ctx)
		if err != nil {
			return err
		}
		defer database.Close()
		if err := database.CheckSchema(ctx); err != nil {
			return err
		}
		return run(ctx, app.NewCommandServices(database), arguments)
	}
}
