package main

import (
	"context"
	"errors"
	"fmt"
	"os"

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
