package notice

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/sliceutil"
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
	jobs := sliceutil.Map(deliveries, func(delivery db.Delivery) river.JobArgs {
		return deliveryArgs{NoticeID: delivery.NoticeID, Sequence: delivery.Sequence}
	})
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
		outcome = s.createFailureOutcome(outcome.attempts, sendErr)
		s.Logger.WarnContext(ctx, "institution email failed",
			"notificationId", args.NoticeID, "attempts", outcome.attempts, "failure", mail.BuildFailureLogValue(sendErr))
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
		// Sending now could let the superseded notice arrive after this one.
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
	// Anyone who knows the Message-ID can forge a bounce, so it contains the random delivery.ID, which no requester sees.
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

const (
	recordTimeout    = 30 * time.Second
	recordRetryDelay = 500 * time.Millisecond
)

// deliveryOutcome is the result of an attempt. An empty cause means that the relay accepted the message.
type deliveryOutcome struct {
	attempts  int32
	cause     mail.FailureCause
	errorText string
	// retryDelay is zero unless another attempt follows.
	retryDelay time.Duration
}

func (s *Service) createFailureOutcome(attempts int32, sendErr error) deliveryOutcome {
	outcome := deliveryOutcome{attempts: attempts, cause: mail.GetFailureCause(sendErr), errorText: mail.SanitizeRelayText(sendErr.Error())}
	if int(attempts) <= len(s.RetryDelays) {
		outcome.retryDelay = s.RetryDelays[attempts-1]
	}
	return outcome
}

// recordOutcomeWithRetries retries for recordTimeout, even after ctx has ended, because an email whose
// acceptance is not recorded is sent again.
func (s *Service) recordOutcomeWithRetries(ctx context.Context, args deliveryArgs, outcome deliveryOutcome) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), recordTimeout)
	defer cancel()
	for {
		err := s.recordOutcome(ctx, args, outcome)
		if err == nil {
			return nil
		}
		select {
		case <-time.After(recordRetryDelay):
		case <-ctx.Done():
			return err
		}
	}
}

func (s *Service) recordOutcome(ctx context.Context, args deliveryArgs, outcome deliveryOutcome) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := lockNotice(ctx, tx, args.NoticeID)
		switch {
		case err != nil:
			return err
		case args.Sequence == reminderSequence:
			return s.storeReminderOutcome(ctx, tx, locked, outcome)
		case args.isDue(locked.Delivery):
			return s.storeOutcome(ctx, tx, locked, outcome)
		default:
			return nil
		}
	})
}

// storeOutcome stores the outcome of the notice's current delivery.
func (s *Service) storeOutcome(ctx context.Context, tx *postgres.Tx, locked record, outcome deliveryOutcome) error {
	status, err := s.storeDeliveryStatus(ctx, tx, locked, outcome)
	if err != nil {
		return err
	}
	if status == db.DeliveryStatusFailed && locked.Notice.SupersededAt == nil {
		publishChanges(tx, locked)
		return recordEvents(ctx, tx, audit.Event{Action: db.AuditActionEmailFailed, At: s.Now()}, locked)
	}
	push.PublishDetailChange(tx, locked.UserID, locked.MoveRequestIDs...)
	if status != db.DeliveryStatusSent {
		return nil
	}
	event := audit.Event{Action: db.AuditActionEmailSent, At: s.Now()}
	if locked.Notice.Kind == db.NoticeKindCancellation {
		event.Action = db.AuditActionCancellationSent
	}
	if err := tx.AcceptLink(ctx, db.AcceptLinkParams{ID: locked.Notice.ID, Now: event.At}); err != nil {
		return fmt.Errorf("accept link: %w", err)
	}
	return recordEvents(ctx, tx, event, locked)
}

// storeDeliveryStatus stores outcome on locked.Delivery, and returns its new status.
func (s *Service) storeDeliveryStatus(
	ctx context.Context, tx *postgres.Tx, locked record, outcome deliveryOutcome,
) (db.DeliveryStatus, error) {
	now := s.Now()
	params := db.RecordDeliveryOutcomeParams{
		NoticeID:     locked.Notice.ID,
		Sequence:     locked.Delivery.Sequence,
		Attempts:     max(locked.Delivery.Attempts, outcome.attempts),
		FailureCause: optional.OmitZero(string(outcome.cause)),
		// With causeSuperseded this job has sent nothing, so a true IsSending was set by a process that died mid-send.
		IsInterrupted: outcome.cause == mail.Interrupted || (outcome.cause == causeSuperseded && locked.Delivery.IsSending),
		Now:           now,
	}
	if outcome.cause != "" && !locked.Notice.RequesterDeleted {
		params.LastError = &outcome.errorText
	}
	switch {
	case outcome.cause == "":
		params.Status, params.SentAt = db.DeliveryStatusSent, &now
	case locked.Notice.SupersededAt != nil:
		params.Status, params.FailureCause, params.LastError = db.DeliveryStatusFailed, new(causeSuperseded), nil
	case outcome.retryDelay > 0:
		params.Status, params.NextAttemptAt = db.DeliveryStatusQueued, new(now.Add(outcome.retryDelay))
	default:
		params.Status = db.DeliveryStatusFailed
	}
	if err := tx.RecordDeliveryOutcome(ctx, params); err != nil {
		return "", fmt.Errorf("record delivery outcome: %w", err)
	}
	return params.Status, nil
}

// listAbandonedSQL is not in queries/ because River's table is not in the schema that sqlc reads.
const listAbandonedSQL = `
SELECT notice_id, sequence FROM deliveries
WHERE status = 'queued' AND NOT EXISTS (
    SELECT 1 FROM river_job
    WHERE kind = $1 AND state IN ('available', 'running', 'retryable', 'scheduled')
      AND args->>'notificationId' = deliveries.notice_id::text AND args->>'cycle' = deliveries.sequence::text
)`

// FailAbandonedDeliveries marks as failed each queued delivery that has no live job, so that an admin can
// resend it. After a crash on a job's last attempt, River discards the job without calling the worker.
func (s *Service) FailAbandonedDeliveries(ctx context.Context) error {
	// pgx reports a query's error through its rows.
	rows, _ := s.Database.Pool.Query(ctx, listAbandonedSQL, deliveryArgs{}.Kind())
	abandoned, err := pgx.CollectRows(rows, pgx.RowToStructByPos[deliveryArgs])
	if err != nil {
		return fmt.Errorf("list abandoned deliveries: %w", err)
	}
	outcome := deliveryOutcome{cause: mail.Interrupted, errorText: "the job ended before it recorded an outcome"}
	for _, args := range abandoned {
		if err := s.recordOutcome(ctx, args, outcome); err != nil {
			return err
		}
	}
	return nil
}
