package notice

import (
	"context"
	"fmt"
	"strings"
	"time"

	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const (
	maxErrorBytes    = 1000
	recordTimeout    = 30 * time.Second
	recordRetryDelay = 500 * time.Millisecond
)

// deliveryOutcome is the result of an attempt. An empty cause means that the relay accepted the message.
type deliveryOutcome struct {
	attempts  int32
	messageID string
	cause     mail.FailureCause
	errorText string
	// retryDelay is zero unless another attempt follows.
	retryDelay time.Duration
}

func (s *Service) describeFailure(attempts int32, sendErr error) deliveryOutcome {
	// A relay's reply can hold any bytes, and PostgreSQL's text takes only UTF-8 without NUL.
	errorText := strings.ReplaceAll(sendErr.Error(), "\x00", "")
	errorText = strings.ToValidUTF8(errorText[:min(len(errorText), maxErrorBytes)], "")

	outcome := deliveryOutcome{attempts: attempts, cause: mail.GetFailureCause(sendErr), errorText: errorText}
	if int(attempts) <= len(s.RetryDelays) {
		outcome.retryDelay = s.RetryDelays[attempts-1]
	}
	return outcome
}

// recordOutcomeWithRetries outlasts a shutdown or a dropped database connection, because an email whose
// acceptance is not recorded is sent again.
func (s *Service) recordOutcomeWithRetries(ctx context.Context, args institutionEmailArgs, outcome deliveryOutcome) error {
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

func (s *Service) recordOutcome(ctx context.Context, args institutionEmailArgs, outcome deliveryOutcome) error {
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		notification, requester, err := lockNotification(ctx, tx, args.NotificationID)
		if err != nil || !args.isDue(notification) {
			return err
		}
		now := s.Now()
		params := db.RecordDeliveryOutcomeParams{
			ID:       notification.ID,
			Attempts: max(notification.Attempts, outcome.attempts),
			Now:      now,
		}
		event := audit.Event{RequestID: notification.RequestID, InstitutionID: &notification.InstitutionID, At: now}
		if outcome.cause != "" {
			params.FailureCause, params.LastError = new(string(outcome.cause)), &outcome.errorText
		}
		switch {
		case outcome.cause == "":
			params.Status, params.SentAt, params.ProviderMessageID = db.NotificationStatusSent, &now, &outcome.messageID
			event.Action = db.AuditActionEmailSent
		case outcome.retryDelay > 0:
			params.Status, params.NextAttemptAt = db.NotificationStatusQueued, new(now.Add(outcome.retryDelay))
		default:
			params.Status = db.NotificationStatusFailed
			event.Action = db.AuditActionEmailFailed
		}
		if err := tx.RecordDeliveryOutcome(ctx, params); err != nil {
			return fmt.Errorf("record delivery outcome: %w", err)
		}
		s.publishAfterCommit(ctx, tx, notification.RequestID, requester.ID)
		if event.Action == "" {
			return nil
		}
		return audit.RecordEvent(ctx, tx, event)
	})
}
