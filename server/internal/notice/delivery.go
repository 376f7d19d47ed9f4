package notice

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// maxJobAttempts counts crashes and database errors. An SMTP error snoozes the job instead, so the job of a killed
// process is rescued within minutes, and not after the next retry delay.
const maxJobAttempts = 4

type institutionEmailArgs struct {
	NotificationID uuid.UUID `json:"notificationId"`
	Cycle          int32     `json:"cycle"`
}

func (institutionEmailArgs) Kind() string { return "institution_email" }

func (institutionEmailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: Queue, MaxAttempts: maxJobAttempts}
}

func (args institutionEmailArgs) isDue(notification db.Notification) bool {
	return notification.Status == db.NotificationStatusQueued && notification.Cycle == args.Cycle
}

// QueueNotices creates a notification and its job for each institution of an approved request.
func (s *Service) QueueNotices(ctx context.Context, tx *postgres.Tx, request db.Request, now time.Time) error {
	notifications, err := tx.InsertNotifications(ctx, db.InsertNotificationsParams{
		RequestID:       request.ID,
		InstitutionIDs:  request.InstitutionIDs,
		AttachDocuments: request.AttachDocuments,
		Now:             now,
	})
	if err != nil {
		return fmt.Errorf("insert notifications: %w", err)
	}
	return insertDeliveryJobs(ctx, tx, notifications)
}

func insertDeliveryJobs(ctx context.Context, tx *postgres.Tx, notifications []db.Notification) error {
	jobs := make([]river.JobArgs, len(notifications))
	for index, notification := range notifications {
		jobs[index] = institutionEmailArgs{NotificationID: notification.ID, Cycle: notification.Cycle}
	}
	return tx.InsertJobs(ctx, jobs...)
}

type institutionEmailWorker struct {
	river.WorkerDefaults[institutionEmailArgs]
	service *Service
}

func (*institutionEmailWorker) Timeout(*river.Job[institutionEmailArgs]) time.Duration {
	return mail.JobTimeout
}

func (w *institutionEmailWorker) Work(ctx context.Context, job *river.Job[institutionEmailArgs]) error {
	return w.service.attemptDelivery(ctx, job.Args)
}

// attemptDelivery makes one attempt. It holds no database connection while it sends.
func (s *Service) attemptDelivery(ctx context.Context, args institutionEmailArgs) error {
	source, err := s.Database.GetNoticeSource(ctx, args.NotificationID)
	if err != nil {
		return fmt.Errorf("read notification: %w", err)
	}
	if !args.isDue(source.Notification) {
		return nil
	}
	message, err := s.prepareNoticeMessage(ctx, source)
	if err != nil {
		return err
	}

	var sendErr error
	if source.Notification.AttachDocuments {
		sendErr = s.sendWithDocuments(ctx, message, source.Request)
	} else {
		sendErr = s.MailSender.Send(ctx, message)
	}
	if sendErr != nil && errors.Is(ctx.Err(), context.Canceled) {
		// The process is stopping. River runs the job again, and the attempt is not counted.
		return ctx.Err()
	}

	outcome := deliveryOutcome{attempts: source.Notification.Attempts + 1, messageID: message.MessageID}
	if sendErr != nil {
		outcome = s.describeFailure(outcome.attempts, sendErr)
		s.Logger.WarnContext(ctx, "institution email failed",
			"notificationId", args.NotificationID, "attempts", outcome.attempts, "cause", outcome.cause)
	}
	if err := s.recordOutcomeWithRetries(ctx, args, outcome); err != nil {
		return err
	}
	if outcome.retryDelay > 0 {
		return river.JobSnooze(outcome.retryDelay)
	}
	return nil
}

// prepareNoticeMessage stores the token's hash before anything is sent, so the link works even if the relay's
// reply is lost.
func (s *Service) prepareNoticeMessage(ctx context.Context, source db.GetNoticeSourceRow) (mail.Message, error) {
	notification, recipient := source.Notification, source.Institution.Email
	token := deriveToken(s.SessionSecret, notification, recipient)
	notice := buildNotice(source, token, s.Now().Add(tokenLifetime))
	err := s.Database.StartDeliveryAttempt(ctx, db.StartDeliveryAttemptParams{
		ID:             notification.ID,
		RecipientEmail: recipient,
		TokenHash:      hashToken(token),
		TokenExpiresAt: notice.ExpiresAt,
	})
	if err != nil {
		return mail.Message{}, fmt.Errorf("start delivery attempt: %w", err)
	}
	message, err := mail.Compose(recipient, buildNoticeEmail(notice, s.PublicURL, notification.AttachDocuments))
	message.MessageID = mail.FormatMessageID(s.PublicURL, "notice", notification.ID, notification.Cycle)
	return message, err
}
