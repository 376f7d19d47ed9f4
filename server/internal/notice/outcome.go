package notice

import (
	"context"
	"fmt"
	"time"

	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
)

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

func (s *Service) describeFailure(attempts int32, sendErr error) deliveryOutcome {
	outcome := deliveryOutcome{attempts: attempts, cause: mail.GetFailureCause(sendErr), errorText: mail.SanitizeRelayText(sendErr.Error())}
	if int(attempts) <= len(s.RetryDelays) {
		outcome.retryDelay = s.RetryDelays[attempts-1]
	}
	return outcome
}

// recordOutcomeWithRetries outlasts a shutdown or a dropped database connection, because an email whose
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
		NoticeID: locked.Notice.ID,
		Sequence: locked.Delivery.Sequence,
		Attempts: max(locked.Delivery.Attempts, outcome.attempts),
		// A job that finds its notice superseded has made no attempt, so IsSending is left from a process that died.
		IsInterrupted: outcome.cause == mail.Interrupted || (outcome.cause == causeSuperseded && locked.Delivery.IsSending),
		Now:           now,
	}
	if outcome.cause != "" {
		params.FailureCause = new(string(outcome.cause))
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
