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
	"readdress.app/server/internal/push"
)

const (
	// maxJobAttempts counts crashes and database errors. An SMTP error snoozes the job instead, so the job of a
	// killed process is rescued within minutes, and not after the next retry delay.
	maxJobAttempts = 4
	// supersededSendPollInterval is how often a delivery checks whether the notice that it supersedes is still
	// being sent.
	supersededSendPollInterval = time.Second
)

// deliveryArgs identifies a delivery. Its kind and JSON names are stored in queued jobs, so they cannot change.
type deliveryArgs struct {
	NoticeID uuid.UUID `json:"notificationId"`
	Sequence int32     `json:"cycle"`
}

func (deliveryArgs) Kind() string { return "institution_email" }

func (deliveryArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: Queue, MaxAttempts: maxJobAttempts}
}

// isDue is false once the job's delivery has been replaced, revoked, superseded or bounced.
func (args deliveryArgs) isDue(current db.Delivery) bool {
	return current.Status == db.DeliveryStatusQueued && current.Sequence == args.Sequence
}

func insertDeliveryJobs(ctx context.Context, tx *postgres.Tx, deliveries []db.Delivery) error {
	jobs := make([]river.JobArgs, len(deliveries))
	for index, delivery := range deliveries {
		jobs[index] = deliveryArgs{NoticeID: delivery.NoticeID, Sequence: delivery.Sequence}
	}
	return tx.InsertJobs(ctx, jobs...)
}

// attempt is a delivery attempt whose start is stored.
type attempt struct {
	record  record
	message mail.Message
}

// attemptDelivery makes one attempt. It holds no database connection while it sends.
func (s *Service) attemptDelivery(ctx context.Context, job *river.Job[deliveryArgs]) error {
	args := job.Args
	var started *attempt
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) (err error) {
		started, err = s.startAttempt(ctx, tx, args)
		return err
	})
	if err != nil || started == nil {
		return err
	}

	var sendErr error
	if started.record.Delivery.AttachDocuments {
		sendErr = s.sendWithDocuments(ctx, started.message, started.record)
	} else {
		sendErr = s.MailSender.Send(ctx, started.message)
	}
	if sendErr != nil && errors.Is(ctx.Err(), context.Canceled) {
		// The process is stopping. River runs the job again, and the attempt is not counted.
		return ctx.Err()
	}

	outcome := deliveryOutcome{attempts: started.record.Delivery.Attempts + 1}
	if sendErr != nil {
		outcome = s.describeFailure(outcome.attempts, sendErr)
		s.Logger.WarnContext(ctx, "institution email failed",
			"notificationId", args.NoticeID, "attempts", outcome.attempts, "failure", mail.DescribeFailure(sendErr))
	}
	if err := s.recordOutcomeWithRetries(ctx, args, outcome); err != nil {
		return err
	}
	if outcome.retryDelay > 0 {
		return river.JobSnooze(outcome.retryDelay)
	}
	return nil
}

// startAttempt returns nil if the job has nothing to send.
func (s *Service) startAttempt(ctx context.Context, tx *postgres.Tx, args deliveryArgs) (*attempt, error) {
	locked, err := lockNotice(ctx, tx, args.NoticeID)
	if err != nil {
		return nil, err
	}
	if args.Sequence == reminderSequence {
		return s.startReminderAttempt(ctx, tx, locked)
	}
	if !args.isDue(locked.Delivery) {
		return nil, nil
	}
	if locked.Notice.SupersededAt != nil {
		return nil, s.storeOutcome(ctx, tx, locked, deliveryOutcome{cause: causeSuperseded})
	}
	if hasOtherAddress(locked.Delivery.RecipientEmail, locked.InstitutionEmail) {
		// The corrected address gets its own Message-ID, so that a bounce from the earlier one cannot fail it.
		push.PublishDetailChange(tx, locked.UserID, locked.MoveRequestIDs...)
		return nil, appendDeliveries(ctx, tx, []record{locked}, false, s.Now())
	}
	mustWait, err := tx.IsSupersededNoticeBeingSent(ctx, db.IsSupersededNoticeBeingSentParams{
		UserID: locked.UserID, InstitutionID: locked.Notice.InstitutionID, Sequence: locked.Notice.Sequence,
	})
	if err != nil {
		return nil, fmt.Errorf("look for a superseded notice that is being sent: %w", err)
	}
	if mustWait {
		// Otherwise the outdated notice could be the institution's last email.
		return nil, river.JobSnooze(supersededSendPollInterval)
	}
	message, err := s.prepareMessage(ctx, tx, locked)
	return &attempt{record: locked, message: message}, err
}

// prepareMessage stores the token's hash before anything is sent, so that the link works even if the relay's reply is
// lost.
func (s *Service) prepareMessage(ctx context.Context, tx *postgres.Tx, locked record) (mail.Message, error) {
	stored, recipient := locked.Notice, locked.InstitutionEmail
	if hasOtherAddress(stored.RecipientEmail, recipient) {
		if err := tx.DiscardRecipients(ctx, []uuid.UUID{stored.ID}); err != nil {
			return mail.Message{}, fmt.Errorf("discard the earlier recipient: %w", err)
		}
	}
	notice, err := loadNotice(ctx, tx.Queries, stored, deriveToken(s.SessionSecret, stored, recipient), s.Now().Add(tokenLifetime))
	if err != nil {
		return mail.Message{}, err
	}
	err = tx.IssueLink(ctx, db.IssueLinkParams{
		ID: stored.ID, RecipientEmail: recipient, TokenHash: hashToken(notice.Token), TokenExpiresAt: notice.ExpiresAt,
	})
	if err != nil {
		return mail.Message{}, fmt.Errorf("issue link: %w", err)
	}
	return s.startSending(ctx, tx, locked, notice)
}

// startSending returns the email of locked.Delivery. It stores the Message-ID first, so that a bounce is matched even
// if the relay's reply is lost.
func (s *Service) startSending(ctx context.Context, tx *postgres.Tx, locked record, notice Notice) (mail.Message, error) {
	delivery, recipient := locked.Delivery, locked.InstitutionEmail
	message, err := mail.Compose(s.Operator, recipient, buildNoticeEmail(notice, s.PublicURL, delivery))
	if err != nil {
		return mail.Message{}, err
	}
	// The Message-ID is the only proof that a bounce is real. delivery.ID is random, and no requester sees it.
	message.MessageID = mail.FormatMessageID(s.PublicURL, "notice", delivery.ID, delivery.Sequence)
	err = tx.StartDeliveryAttempt(ctx, db.StartDeliveryAttemptParams{
		NoticeID:        delivery.NoticeID,
		Sequence:        delivery.Sequence,
		RecipientEmail:  recipient,
		MessageID:       message.MessageID,
		IsBounceTracked: s.ReadsBounces,
	})
	if err != nil {
		return mail.Message{}, fmt.Errorf("start delivery attempt: %w", err)
	}
	return message, nil
}

// hasOtherAddress is false for a storedEmail that no attempt has set.
func hasOtherAddress(storedEmail *string, email string) bool {
	return storedEmail != nil && *storedEmail != email
}
