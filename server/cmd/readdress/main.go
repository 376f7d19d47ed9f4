// Command readdress is the Readdress server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"readdress.app/server/internal/account"
)

const usage = `Usage:
  readdress serve                  Run the API and the background workers
  readdress migrate                Apply the pending database migrations
  readdress grant-admin EMAIL      Make an account an admin, even before its first sign-in
  readdress revoke-admin EMAIL     Remove the admin role and release the account's reviews
  readdress send-test-email EMAIL  Send an email through the relay, and print the relay's error if it fails
  readdress ingest-bounce          Read one email from standard input, and record it if it is a notice's bounce

Configuration is read from environment variables. send-test-email needs the relay's, serve needs all,
and the other commands need only DATABASE_URL.`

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
		fmt.Fprintln(os.Stderr, usage)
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
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serveAPI(ctx)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrateDatabase(ctx)
	case len(arguments) == 2 && arguments[0] == "grant-admin":
		return changeAdminRole(ctx, arguments[1], (*account.Service).GrantAdmin, "is an admin.")
	case len(arguments) == 2 && arguments[0] == "revoke-admin":
		return changeAdminRole(ctx, arguments[1], (*account.Service).RevokeAdmin, "is not an admin.")
	case len(arguments) == 2 && arguments[0] == "send-test-email":
		return sendTestEmail(ctx, arguments[1])
	case len(arguments) == 1 && arguments[0] == "ingest-bounce":
		return ingestBounce(ctx)
	default:
		return errUsage
	}
}
