package usermail

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

type emailChangeAlertArgs struct {
	AlertID uuid.UUID `json:"alertId"`
}

func (emailChangeAlertArgs) Kind() string { return "email_change_alert" }

func (emailChangeAlertArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: Queue, MaxAttempts: maxJobAttempts}
}

// QueueEmailChangeAlert tells oldEmail that it no longer signs in to userID's account.
func (s *Service) QueueEmailChangeAlert(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, oldEmail string) error {
	alertID := uuid.New()
	if err := tx.InsertEmailChangeAlert(ctx, db.InsertEmailChangeAlertParams{ID: alertID, UserID: userID, OldEmail: oldEmail}); err != nil {
		return fmt.Errorf("save email change alert: %w", err)
	}
	return tx.InsertJobs(ctx, emailChangeAlertArgs{AlertID: alertID})
}

// sendEmailChangeAlert erases the old address once the email is sent or given up on. The email omits the new
// address, since someone else may now read the old mailbox.
func (s *Service) sendEmailChangeAlert(ctx context.Context, job *river.Job[emailChangeAlertArgs]) error {
	alertID := job.Args.AlertID
	alert, err := s.Database.GetEmailChangeAlert(ctx, alertID)
	if postgres.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read email change alert: %w", err)
	}
	language := locale.Parse(alert.Locale)
	content := mail.Content{
		Locale:  language,
		Subject: language.Translate("emailChange.alert.subject"),
		Heading: language.Translate("emailChange.alert.heading"),
		Blocks: []mail.Block{
			{Paragraph: language.Translate("emailChange.alert.summary")},
			{Paragraph: language.Translate("emailChange.alert.nextStep")},
		},
		Footer: language.Translate("emailChange.alert.footer"),
	}
	messageID := mail.FormatMessageID(s.PublicURL, "email-change", alertID, 1)
	if err := s.sendUserEmail(ctx, job.JobRow, alert.OldEmail, content, messageID); err != nil {
		return err
	}
	return s.Database.DeleteEmailChangeAlert(ctx, alertID)
}
