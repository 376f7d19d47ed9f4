package app

import (
	"context"
	"log/slog"
	"time"

	"readdress.app/server/internal/config"
	"readdress.app/server/internal/httpapi"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/push"
)

// Services is what an operator's command can use.
type Services struct {
	httpapi.Services
	Database *postgres.Database
}

// RunCommand runs an operator's command, and then announces its changes to the open apps. The services have no
// configuration, relay or document store: a use case sends an email or removes a file by inserting a job for Serve.
func RunCommand(ctx context.Context, database *postgres.Database, command func(Services) error) error {
	services := createServices(config.Config{}, Dependencies{
		Database: database, Logger: slog.Default(), Now: time.Now, PushSender: push.NewSocketSender(database),
	})
	defer services.Notifier.Flush(ctx)
	return command(Services{Services: services, Database: database})
}
