// Package notice tells institutions of an approved request. A notice holds what one institution may know, a delivery
// is one email of it, and a response is what the institution reports on the notice's page.
package notice

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/jobqueue"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/usermail"
)

// Queue has its own workers, so that a backlog of notices delays no other job.
const Queue = "institution_email"

// Service implements the package's use cases.
type Service struct {
	Database   *postgres.Database
	Documents  *document.Service
	MailSender *mail.SMTPSender
	Operator   config.Operator
	Notifier   *push.Notifier
	UserMail   *usermail.Service
	Limiter    *ratelimit.Limiter
	Now        func() time.Time
	Logger     *slog.Logger
	// PublicURL is the origin of notice links.
	PublicURL string
	// SessionSecret keys the notice tokens.
	SessionSecret string
	// RetryDelays has one delay for each attempt after the first.
	RetryDelays []time.Duration
	// ReminderDelay is how long after its email an unanswered notice gets its reminder.
	ReminderDelay time.Duration
	// ReadsBounces is whether a mailbox is polled for bounces. Each delivery records it.
	ReadsBounces bool
}

// RegisterWorkers adds the worker of Queue.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	jobqueue.AddWorker(workers, mail.JobTimeout, s.attemptDelivery)
}

// batchSize bounds the notices of one transaction, and so the time for which their requesters are locked.
const batchSize = 100

// The failure causes that this package adds to those of a send. They are values of the API's FailureCause.
const (
	causeBounced     = "bounced"
	causeLinkRevoked = "link_revoked"
	causeSuperseded  = "superseded"
)

// record is a stored notice with its current delivery, its requester and the institution's current address.
type record = db.ListNoticeRecordsRow

// lockNotices locks the requesters first, which orders the caller's change against account deletion.
func lockNotices(ctx context.Context, tx *postgres.Tx, ids []uuid.UUID) ([]record, error) {
	if err := tx.LockNoticeRequesters(ctx, ids); err != nil {
		return nil, fmt.Errorf("lock requesters: %w", err)
	}
	if err := tx.LockNotices(ctx, ids); err != nil {
		return nil, fmt.Errorf("lock notices: %w", err)
	}
	return tx.ListNoticeRecords(ctx, ids)
}

func lockNotice(ctx context.Context, tx *postgres.Tx, id uuid.UUID) (record, error) {
	records, err := lockNotices(ctx, tx, []uuid.UUID{id})
	if err != nil {
		return record{}, err
	}
	if len(records) == 0 {
		return record{}, apperror.New(apperror.NotFound, "no notice has the id %s", id)
	}
	return records[0], nil
}

// Target names the notice of an admin's action.
type Target struct {
	NoticeID uuid.UUID
	// ExpectedDeliveryID, if set, must be the current delivery, so that a repeated call sends no second email.
	ExpectedDeliveryID *uuid.UUID
}

// changeNotice runs an admin's change on the locked target, and returns the state that it leaves.
func (s *Service) changeNotice(
	ctx context.Context, principal auth.Principal, target Target, change func(*postgres.Tx, record) error,
) (db.NoticeState, error) {
	if err := principal.RequireAdmin(); err != nil {
		return db.NoticeState{}, err
	}
	var state db.NoticeState
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := lockNotice(ctx, tx, target.NoticeID)
		switch {
		case err != nil:
			return err
		case isClosedByDeletion(locked.Notice):
			return apperror.New(apperror.RequesterDeleted, "the requester's account is deleted")
		case target.ExpectedDeliveryID != nil && *target.ExpectedDeliveryID != locked.Delivery.ID:
			return apperror.New(apperror.InvalidStatus, "expectedDeliveryId is not the notice's current delivery")
		}
		if err := change(tx, locked); err != nil {
			return err
		}
		publishChanges(tx, locked)
		state, err = tx.GetNoticeState(ctx, target.NoticeID)
		return err
	})
	return state, err
}

// changeNoticesInBatches runs change on those of ids that satisfy isSelected once they are locked, and returns their
// count. Each batch commits by itself, so after an error a repeated call changes the rest.
func (s *Service) changeNoticesInBatches(
	ctx context.Context, ids []uuid.UUID, isSelected func(record) bool, change func(*postgres.Tx, []record) error,
) (int, error) {
	noticeCount := 0
	for batch := range slices.Chunk(ids, batchSize) {
		err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
			locked, err := lockNotices(ctx, tx, batch)
			if err != nil {
				return err
			}
			selected := sliceutil.Filter(locked, isSelected)
			noticeCount += len(selected)
			publishChanges(tx, selected...)
			return change(tx, selected)
		})
		if err != nil {
			return 0, err
		}
	}
	return noticeCount, nil
}

// publishChanges publishes a change of every request of the records' moves, since each shows its whole move.
func publishChanges(tx *postgres.Tx, records ...record) {
	for _, changed := range records {
		push.PublishRequestChange(tx, changed.UserID, changed.MoveRequestIDs...)
	}
}

// recordEvents adds event to the timeline of each notice's request.
func recordEvents(ctx context.Context, tx *postgres.Tx, event audit.Event, records ...record) error {
	for _, changed := range records {
		event.RequestID, event.InstitutionID, event.NoticeID = changed.Notice.RequestID, &changed.Notice.InstitutionID, &changed.Notice.ID
		if err := audit.RecordEvent(ctx, tx, event); err != nil {
			return err
		}
	}
	return nil
}

func createAdminEvent(principal auth.Principal, action db.AuditAction, now time.Time) audit.Event {
	return audit.Event{Action: action, ActorID: &principal.UserID, At: now}
}

func listNoticeIDs(records []record) []uuid.UUID {
	return sliceutil.Map(records, func(listed record) uuid.UUID { return listed.Notice.ID })
}

func hasFailureCause(delivery db.Delivery, cause string) bool {
	return optional.GetOrZero(delivery.FailureCause) == cause
}
