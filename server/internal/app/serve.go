package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Uploads and downloads extend the read and write timeouts while they make progress.
	readTimeout     = 20 * time.Second
	writeTimeout    = 40 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Serve runs Handler on listener, and the background work, until ctx ends or a part fails.
// It then lets running requests and jobs finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// The notifier stops last, so that it sends the pushes of the final requests and jobs.
	notifierCtx, stopNotifier := context.WithCancel(context.WithoutCancel(ctx))
	var notifier sync.WaitGroup
	notifier.Go(func() { a.Notifier.Run(notifierCtx) })
	defer notifier.Wait()
	defer stopNotifier()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, listener, a.Handler) })
	group.Go(func() error { return a.runJobs(ctx) })
	group.Go(func() error {
		a.Hub.Run(ctx)
		return nil
	})
	group.Go(func() error {
		a.MailSender.Run(ctx, a.Logger)
		return nil
	})
	if a.Config.MetricsAddress != "" {
		group.Go(func() error { return a.serveMetrics(ctx) })
	}
	return group.Wait()
}

func (a *App) serveMetrics(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	a.Logger.Info("listening for metrics", "address", listener.Addr().String())
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", a.metrics.Handler())
	return a.serveHTTP(ctx, listener, mux)
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	select {
	case err := <-serveError:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		a.Logger.Warn("closing the connections that outlasted the shutdown timeout")
		return server.Close()
	}
	return err
}
