package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"slices"
	"time"

	"readdress.app/server/dev/seed"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/test/apiclient"
	"readdress.app/server/test/smtpsink"
)

const seedRetryDelay = 100 * time.Millisecond

// prepareDatabase migrates the database, and seeds it if shouldSeed is set and it has no users.
func prepareDatabase(ctx context.Context, cfg config.Config, database *postgres.Database, sink *smtpsink.Sink, shouldSeed bool) error {
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	isEmpty, err := isDatabaseEmpty(ctx, database)
	if err != nil || !isEmpty || !shouldSeed {
		return err
	}
	if err := seedThroughTemporaryServer(ctx, cfg, database, sink); err != nil {
		// The next start would take a partly seeded database for a seeded one.
		return errors.Join(fmt.Errorf("seed the database: %w", err), deleteAllData(context.WithoutCancel(ctx), database))
	}
	return nil
}

// seedThroughTemporaryServer runs no periodic jobs, and retries after seedRetryDelay, so that an email fails at once.
func seedThroughTemporaryServer(ctx context.Context, cfg config.Config, database *postgres.Database, sink *smtpsink.Sink) error {
	cfg.MailRetryDelays = slices.Repeat([]time.Duration{seedRetryDelay}, len(cfg.MailRetryDelays))
	server, err := createDevServer(ctx, cfg, database, sink, true)
	if err != nil {
		return err
	}
	defer server.app.MailSender.Close()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}

	serveCtx, stop := context.WithCancel(ctx)
	serveError := make(chan error)
	go func() { serveError <- server.app.Serve(serveCtx, listener) }()
	err = server.seedData(ctx, "http://"+listener.Addr().String())
	stop()
	return errors.Join(err, <-serveError)
}

func (s *devServer) seedData(ctx context.Context, baseURL string) error {
	httpClient := &http.Client{Transport: &http.Transport{}}
	defer httpClient.CloseIdleConnections()
	return seed.Run(ctx, seed.Target{
		Client:         apiclient.Client{HTTP: httpClient, BaseURL: baseURL},
		Sink:           s.sink,
		Now:            s.getTime,
		SetClockOffset: s.setClockOffset,
		SignIn:         func(ctx context.Context, account seed.Account) (string, error) { return s.signIn(ctx, account, "") },
	})
}
