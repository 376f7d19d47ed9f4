package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/bounce"
)

// withTemporaryFailure makes every error of run an errTemporary: on another exit status, a mail server would discard
// the message.
func withTemporaryFailure(run commandFunc) commandFunc {
	return func(ctx context.Context, arguments []string) error {
		if err := run(ctx, arguments); err != nil {
			return fmt.Errorf("%w: %w", errTemporary, err)
		}
		return nil
	}
}

func ingestBounce(ctx context.Context, services app.Services, _ []string) error {
	outcome, err := bounce.Ingest(ctx, os.Stdin, services.Notices.RecordBounce)
	if err != nil {
		return err
	}
	fmt.Println(outcome)
	// Ingest reads only the start of a large message, and the writer would get a broken pipe.
	_, err = io.Copy(io.Discard, os.Stdin)
	return err
}
