package app

import (
	"log/slog"
	"time"

	"readdress.app/server/internal/config"
	"readdress.app/server/internal/httpapi"
	"readdress.app/server/internal/postgres"
)

// Services is what an operator's command can use.
type Services struct {
	httpapi.Services
	Database *postgres.Database
}

// NewCommandServices returns services without configuration, relay, push sender or document store. A use case that a
// command calls sends an email or removes a file by inserting a job for Serve.
func NewCommandServices(database *postgres.Database) Services {
	services := createServices(config.Config{}, Dependencies{Database: database, Logger: slog.Default(), Now: time.Now})
	return Services{Services: services, Database: database}
}
