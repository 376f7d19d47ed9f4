package main

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/app"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/text"
)

// changeAdminRole runs change on the server's own wiring. Role changes send no email and read no file,
// so they need only the database.
func changeAdminRole(ctx context.Context, email string, change func(*account.Service, context.Context, string) error, result string) error {
	if _, isValid := text.NormalizeEmail(email); !isValid {
		return fmt.Errorf("%q is not an email address", email)
	}
	database, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.CheckSchema(ctx); err != nil {
		return err
	}
	application := app.New(config.Config{}, app.Dependencies{Database: database, Logger: slog.Default(), Now: time.Now})
	if err := change(application.Accounts, ctx, email); err != nil {
		return err
	}

	// With a context that has ended, Run delivers the queued live updates and returns.
	endedCtx, cancel := context.WithCancel(ctx)
	cancel()
	application.Notifier.Run(endedCtx)
	fmt.Println(email, result)
	return nil
}
