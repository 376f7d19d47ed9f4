package notice

import (
	"context"
	"fmt"

	"github.com/riverqueue/river"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
)

// reminderSequence is the sequence of a notice's reminder. Its other deliveries count from 1.
const reminderSequence = 0

// QueueReminders queues the reminder of each notice that has had no response for ReminderDelay.
func (s *Service) QueueReminders(ctx context.Context) error {
	for {
		var dueCount int
		err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
			due, err := tx.TakeDueReminders(ctx, db.TakeDueRemindersParams{StartedUntil: s.Now().Add(-s.ReminderDelay), RowLimit: batchSize})
			if err != nil {
				return fmt.Errorf("take due reminders: %w", err)
			}
			dueCount = len(due)
			var jobs []river.JobArgs
			for _, row := range due {
				wasDueAtUpgrade := row.MigratedAt != nil && row.MigratedAt.Sub(row.StartedAt) > s.ReminderDelay
				if !wasDueAtUpgrade {
					jobs = append(jobs, deliveryArgs{NoticeID: row.ID, Sequence: reminderSequence})
				}
			}
			return tx.InsertJobs(ctx, jobs...)
		})
		if err != nil || dueCount < batchSize {
			return err
		}
	}
}

// startReminderAttempt returns nil if the job has nothing to send.
func (s *Service) startReminderAttempt(ctx context.Context, tx *postgres.Tx, locked record) (*attempt, error) {
	stored, now := locked.Notice, s.Now()
	stopParams := db.StopReminderParams{NoticeID: stored.ID, Now: now}
	if !s.isAwaitingResponse(locked) {
		return nil, tx.StopReminder(ctx, stopParams)
	}
	token := deriveReminderToken(s.SessionSecret, stored, locked.InstitutionEmail)
	notice, err := loadNotice(ctx, tx.Queries, stored, token, *stored.TokenExpiresAt)
	if err != nil {
		return nil, err
	}
	if notice.IsFraudSuspected() {
		// No email is sent, but RemindedAt is set: if it stayed nil, the requester could infer the fraud report.
		if err := s.markReminded(ctx, tx, locked); err != nil {
			return nil, err
		}
		return nil, tx.StopReminder(ctx, stopParams)
	}

	if locked.Delivery, err = tx.EnsureReminder(ctx, db.EnsureReminderParams{NoticeID: stored.ID, Now: now}); err != nil {
		return nil, fmt.Errorf("store reminder: %w", err)
	}
	if locked.Delivery.Status != db.DeliveryStatusQueued || hasOtherAddress(locked.Delivery.RecipientEmail, locked.InstitutionEmail) {
		return nil, tx.StopReminder(ctx, stopParams)
	}
	if err := tx.IssueReminderLink(ctx, db.IssueReminderLinkParams{ID: stored.ID, TokenHash: hashToken(notice.Token)}); err != nil {
		return nil, fmt.Errorf("issue reminder link: %w", err)
	}
	message, err := s.startSending(ctx, tx, locked, notice)
	return &attempt{record: locked, message: message}, err
}

func (s *Service) isAwaitingResponse(locked record) bool {
	stored := locked.Notice
	isLinkOpen := stored.TokenHash != nil && s.Now().Before(*stored.TokenExpiresAt) && !stored.RequesterDeleted
	return isLinkOpen && locked.Delivery.Status == db.DeliveryStatusSent &&
		stored.Response == nil && stored.SortedAt == nil && stored.SupersededAt == nil
}

// storeReminderOutcome leaves the notice's status and its timeline as they are.
func (s *Service) storeReminderOutcome(ctx context.Context, tx *postgres.Tx, locked record, outcome deliveryOutcome) (err error) {
	if locked.Delivery, err = tx.GetReminder(ctx, locked.Notice.ID); err != nil {
		return fmt.Errorf("read reminder: %w", err)
	}
	if locked.Delivery.Status != db.DeliveryStatusQueued {
		return nil
	}
	status, err := s.storeDeliveryStatus(ctx, tx, locked, outcome)
	if err != nil || status != db.DeliveryStatusSent {
		return err
	}
	return s.markReminded(ctx, tx, locked)
}

func (s *Service) markReminded(ctx context.Context, tx *postgres.Tx, locked record) error {
	push.PublishDetailChange(tx, locked.UserID, locked.MoveRequestIDs...)
	return tx.MarkReminded(ctx, db.MarkRemindedParams{ID: locked.Notice.ID, Now: s.Now()})
}
