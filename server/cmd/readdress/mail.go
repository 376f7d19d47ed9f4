package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"github.com/caarlos0/env/v11"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/bounce"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
)

// sendTestEmail needs only the relay's variables. Its error has the relay's whole reply, which the log omits.
func sendTestEmail(ctx context.Context, arguments []string) error {
	recipient, err := parseEmail(arguments[0])
	if err != nil {
		return err
	}
	environment := env.ToMap(os.Environ())
	smtpConfig, err := config.LoadSMTP(environment)
	if err != nil {
		return err
	}
	operator, err := config.LoadOperator(environment, smtpConfig)
	if err != nil {
		return err
	}
	sender, err := mail.NewSMTPSender(smtpConfig)
	if err != nil {
		return err
	}
	defer sender.Close()

	message, err := mail.Compose(operator, recipient, mail.Content{
		Locale:  locale.English,
		Subject: "Readdress test email",
		Heading: "Your relay works",
		Blocks:  []mail.Block{{Paragraph: "Check in this email’s headers that SPF, DKIM and DMARC pass."}},
		Footer:  "An operator sent this email with readdress send-test-email.",
	})
	if err != nil {
		return err
	}
	if err := sender.Send(ctx, message); err != nil {
		return fmt.Errorf("the email was not sent (%s): %w", mail.GetFailureCause(err), err)
	}
	fmt.Printf("The relay accepted the email to %s. The size limit is %d bytes.\n", recipient, sender.GetMaxMessageBytes())
	return nil
}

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
