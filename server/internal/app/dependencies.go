package app

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"time"

	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/ocr"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/push"
)

// Dependencies holds what a caller may replace before New: the clock, the push sender and the shared resources.
type Dependencies struct {
	Database   *postgres.Database
	Logger     *slog.Logger
	Now        func() time.Time
	MailSender *mail.SMTPSender
	PushSender push.Sender
	Decoder    *decode.Decoder
	Blobs      blob.Store
	// SpoolDirectory holds uploads until they are in Blobs.
	SpoolDirectory string
}

// getDecoder returns the process's one decoder, whose pool bounds the memory that documents can take.
var getDecoder = sync.OnceValue(decode.NewDecoder)

// CreateDependencies returns the production dependencies. The caller closes database and MailSender after Serve returns.
func CreateDependencies(ctx context.Context, cfg config.Config, database *postgres.Database, logger *slog.Logger) (Dependencies, error) {
	mailSender, err := mail.NewSMTPSender(cfg.SMTP)
	if err != nil {
		return Dependencies{}, err
	}
	blobs, spoolDirectory, err := createBlobStore(cfg)
	if err != nil {
		return Dependencies{}, err
	}
	decoder, err := createDecoder(ctx, cfg, logger)
	if err != nil {
		return Dependencies{}, err
	}
	return Dependencies{
		Database:       database,
		Logger:         logger,
		Now:            time.Now,
		MailSender:     mailSender,
		PushSender:     &push.SocketSender{Database: database},
		Decoder:        decoder,
		Blobs:          blobs,
		SpoolDirectory: spoolDirectory,
	}, nil
}

// createDecoder refuses a TESSERACT_PATH that does not work. Without the variable, Tesseract is optional.
func createDecoder(ctx context.Context, cfg config.Config, logger *slog.Logger) (*decode.Decoder, error) {
	if cfg.TesseractPath == config.NoTesseract {
		return getDecoder(), nil
	}
	tesseract, err := ocr.FindTesseract(ctx, cmp.Or(cfg.TesseractPath, "tesseract"), cfg.TesseractLanguages)
	switch {
	case err == nil:
		return getDecoder().WithTesseract(tesseract), nil
	case cfg.TesseractPath != "":
		return nil, fmt.Errorf("TESSERACT_PATH is not usable: %w", err)
	default:
		logger.WarnContext(ctx, "photos and scans are not read", "error", err)
		return getDecoder(), nil
	}
}

func createBlobStore(cfg config.Config) (store blob.Store, spoolDirectory string, err error) {
	if cfg.S3.Bucket != "" {
		bucket, err := blob.NewBucket(cfg.S3)
		return bucket, os.TempDir(), err
	}
	directory := blob.NewDirectory(cfg.StorageDirectory)
	return directory, directory.GetStagingDirectory(), nil
}
