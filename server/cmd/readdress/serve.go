package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/document/decode"
)

func serveAPI(ctx context.Context) error {
	cfg, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if os.Getenv("GOMEMLIMIT") == "" {
		decode.LimitProcessMemory()
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	dependencies, err := app.OpenDependencies(ctx, cfg, logger)
	if err != nil {
		return err
	}
	defer dependencies.Close()
	if err := dependencies.Database.CheckSchema(ctx); err != nil {
		return err
	}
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
