package notice

import (
	"context"
	"fmt"
	"time"

	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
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
		if err != nil || !args.isDue(locked.Delivery) {
			return err
		}
		return s.storeOutcome(ctx, tx, locked, outcome)
	})
}

func (s *Service) storeOutcome(ctx context.Context, tx *postgres.Tx, locked record, outcome deliveryOutcome) error {
	now := s.Now()
	params := db.RecordDeliveryOutcomeParams{
		NoticeID: locked.Notice.ID,
		Sequence: locked.Delivery.Sequence,
		Attempts: max(locked.Delivery.Attempts, outcome.attempts),
		Now:      now,
	}
	if outcome.cause != "" {
		params.FailureCause, params.LastError = new(string(outcome.cause)), &outcome.errorText
	}
	var action db.AuditAction
	switch {
	case outcome.cause == "":
		params.Status, params.SentAt, action = db.DeliveryStatusSent, &now, db.AuditActionEmailSent
		if err := tx.AcceptLink(ctx, locked.Notice.ID); err != nil {
			return fmt.Errorf("accept link: %w", err)
		}
	case locked.Notice.SupersededAt != nil:
		params.Status, params.FailureCause, params.LastError = db.DeliveryStatusFailed, new(causeSuperseded), nil
	case outcome.retryDelay > 0:
		params.Status, params.NextAttemptAt = db.DeliveryStatusQueued, new(now.Add(outcome.retryDelay))
	default:
		params.Status, action = db.DeliveryStatusFailed, db.AuditActionEmailFailed
	}
	if err := tx.RecordDeliveryOutcome(ctx, params); err != nil {
		return fmt.Errorf("record delivery outcome: %w", err)
	}
	if action == db.AuditActionEmailFailed {
		s.publishAfterCommit(ctx, tx, locked)
	} else {
		s.publishDetailAfterCommit(ctx, tx, locked)
	}
	if action == "" {
		return nil
	}
	return recordEvents(ctx, tx, audit.Event{Action: action, At: now}, locked)
}
