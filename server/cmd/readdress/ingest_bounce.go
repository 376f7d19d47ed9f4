package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/bounce"
)

// ingestBounce prints the outcome. Every error is errTemporary: on another exit status, a mail server would discard
// the bounce.
func ingestBounce(ctx context.Context) error {
	err := runWithDatabase(ctx, func(application *app.App) error {
		outcome, err := bounce.Ingest(ctx, os.Stdin, application.Notices.RecordBounce)
		if err != nil {
			return err
		}
		fmt.Println(outcome)
		// Ingest reads only the start of a large message, and the writer would get a broken pipe.
		_, err = io.Copy(io.Discard, os.Stdin)
		return err
	})
	if err != nil {
		return fmt.Errorf("%w: %w", errTemporary, err)
	}
	return nil
}
