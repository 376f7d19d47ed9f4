// Command dev runs the production wiring on loopback, with an SMTP sink, seed data and test logins.
// It prints its URL on standard output once it is ready. See docs/development.md.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"maps"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"readdress.app/server/internal/config"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/test/smtpsink"
)

func main() {
	isEphemeral := flag.Bool("ephemeral", false, "use an empty database and storage directory, and remove them at exit")
	exitsWithStdin := flag.Bool("exit-with-stdin", false, "shut down when standard input closes")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	if *exitsWithStdin {
		go func() {
			_, _ = io.Copy(io.Discard, os.Stdin)
			stop()
		}()
	}
	if err := run(ctx, *isEphemeral); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, isEphemeral bool) (err error) {
	databaseURL, err := selectDatabaseURL(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL), isEphemeral)
	if err != nil {
		return err
	}
	if err := ensureDatabase(ctx, databaseURL); err != nil {
		return err
	}
	databaseName := strings.TrimPrefix(databaseURL.Path, "/")
	storageDirectory := filepath.Join(".data", databaseName)
	if isEphemeral {
		storageDirectory = filepath.Join(os.TempDir(), databaseName)
		defer func() {
			err = errors.Join(err, dropDatabase(context.WithoutCancel(ctx), databaseURL), os.RemoveAll(storageDirectory))
		}()
	}

	port := cmp.Or(os.Getenv("SERVER_PORT"), "8080")
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort("127.0.0.1", port))
	if err != nil {
		return fmt.Errorf("%w: set SERVER_PORT to a free port", err)
	}
	defer listener.Close()
	sink, err := smtpsink.Start(smtpsink.Options{})
	if err != nil {
		return err
	}
	defer sink.Close()

	serverURL := "http://" + listener.Addr().String()
	// The caller's environment may tune the server, but these values keep its mail and data local.
	environment := env.ToMap(os.Environ())
	maps.Copy(environment, map[string]string{
		"DATABASE_URL":      databaseURL.String(),
		"PUBLIC_URL":        serverURL,
		"SESSION_SECRET":    "development-only-session-secret-0123456789",
		"STORAGE_DIRECTORY": storageDirectory,
		"S3_BUCKET":         "",
		"TRUSTED_PROXIES":   "none",
		"MAIL_FROM":         "Readdress <no-reply@readdress.example>",
		"SUPPORT_EMAIL":     cmp.Or(environment["SUPPORT_EMAIL"], "help@readdress.example"),
		"SMTP_HOST":         sink.Host(),
		"SMTP_PORT":         strconv.Itoa(sink.Port()),
		"SMTP_TLS":          string(config.TLSModeNone),
		"SMTP_USERNAME":     "",
		"SMTP_PASSWORD":     "",
		"IMAP_HOST":         "",
		"IMAP_USERNAME":     "",
		"IMAP_PASSWORD":     "",
	})
	cfg, err := config.Load(environment)
	if err != nil {
		return err
	}

	database, err := postgres.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := prepareDatabase(ctx, cfg, database, sink, !isEphemeral); err != nil {
		return err
	}
	server, err := createDevServer(ctx, cfg, database, sink, isEphemeral)
	if err != nil {
		return err
	}
	defer server.app.MailSender.Close()
	fmt.Println(serverURL)
	return server.app.Serve(ctx, listener)
}
