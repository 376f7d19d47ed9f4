// Command readdress is the Readdress server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/text"
)

type commandFunc func(ctx context.Context, arguments []string) error

type command struct {
	// synopsis is the name and then one word per required argument. A command with [--options] checks its
	// arguments itself.
	synopsis string
	summary  string
	run      commandFunc
}

var commands = []command{
	{"serve", "Run the API and the background workers", serveAPI},
	{"migrate", "Apply the pending database migrations", migrateDatabase},
	{"list-admins", "Print each admin's id, email address and name", withServices(listAdmins)},
	{"grant-admin EMAIL", "Make an account an admin, even before its first sign-in", withServices(grantAdmin)},
	{"revoke-admin EMAIL", "Remove the admin role and release the account's reviews", withServices(revokeAdmin)},
	{"delete-user EMAIL|ID", "Withdraw an account's open requests, and delete it", withServices(deleteUser)},
	{"import-institutions [--dry-run] FILE", "Import a CSV file or an .xlsx workbook", withServices(importInstitutions)},
	{"export-audit [--from DAY] [--to DAY] [--person EMAIL|ID]", "Print the access log as CSV", withServices(exportAudit)},
	{"revoke-sessions EMAIL", "Sign an account out on every device", withServices(revokeSessions)},
	{"change-email OLD NEW", "Change an account's email address and sign it out", withServices(changeEmail)},
	{"send-test-email EMAIL", "Send an email through the relay, and print the relay's error if it fails", sendTestEmail},
	{"ingest-bounce", "Record the email on standard input if it is a notice's bounce", withTemporaryFailure(withServices(ingestBounce))},
	{"version", "Print the version", printVersion},
}

// exitTemporaryFailure is EX_TEMPFAIL, on which a mail server keeps the message and runs the command again.
const exitTemporaryFailure = 75

var (
	errUsage     = errors.New("unknown command")
	errTemporary = errors.New("temporary failure")
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	switch {
	case errors.Is(err, errUsage):
		printUsage()
		os.Exit(2)
	case errors.Is(err, errTemporary):
		fmt.Fprintln(os.Stderr, "readdress:", err)
		os.Exit(exitTemporaryFailure)
	case err != nil:
		fmt.Fprintln(os.Stderr, "readdress:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	for _, command := range commands {
		words := strings.Fields(command.synopsis)
		hasValidCount := len(arguments) == len(words) || strings.Contains(command.synopsis, "[--")
		if len(arguments) > 0 && arguments[0] == words[0] && hasValidCount {
			return command.run(ctx, arguments[1:])
		}
	}
	return errUsage
}

func printUsage() {
	fmt.Fprintln(os.Stderr, "Usage:")
	for _, command := range commands {
		fmt.Fprintf(os.Stderr, "  readdress %s\n      %s\n", command.synopsis, command.summary)
	}
	fmt.Fprintln(os.Stderr, `
Configuration is read from environment variables. serve needs all, send-test-email needs the relay's,
and the other commands need at most DATABASE_URL.`)
}

// parseEmail returns the normalized address, or an error that quotes argument.
func parseEmail(argument string) (string, error) {
	email, isValid := text.NormalizeEmail(argument)
	if !isValid {
		return "", fmt.Errorf("%q is not an email address", argument)
	}
	return email, nil
}

func openDatabase(ctx context.Context) (*postgres.Database, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return nil, errors.New("DATABASE_URL is not set")
	}
	return postgres.Open(ctx, databaseURL)
}

func migrateDatabase(ctx context.Context, _ []string) error {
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

// version equals the version in package.json, which a test checks.
const version = "1.0.0"

// printVersion also prints the commit that `go build` records in a Git checkout.
func printVersion(context.Context, []string) error {
	fmt.Println("readdress", version)
	if build, ok := debug.ReadBuildInfo(); ok {
		for _, setting := range build.Settings {
			if setting.Key == "vcs.revision" {
				fmt.Println("commit", setting.Value)
			}
		}
	}
	return nil
}

func serveAPI(ctx context.Context, _ []string) error {
	cfg, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if os.Getenv("GOMEMLIMIT") == "" {
		decode.LimitProcessMemory()
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	database, err := postgres.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.CheckSchema(ctx); err != nil {
		return err
	}
	dependencies, err := app.CreateDependencies(ctx, cfg, database, logger)
	if err != nil {
		return err
	}
	defer dependencies.MailSender.Close()
	application := app.New(cfg, dependencies)
	if err := application.Documents.CheckStorage(ctx); err != nil {
		return fmt.Errorf("check STORAGE_DIRECTORY or S3_BUCKET: %w", err)
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}
