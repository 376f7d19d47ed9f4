package usermail

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

const (
	digestWaitThreshold = 5 * time.Minute
	digestInterval      = 30 * time.Minute
)

type digestEmailArgs struct {
	AdminID uuid.UUID `json:"adminId"`
}

func (digestEmailArgs) Kind() string { return "digest_email" }

// InsertOpts allows no retry: the next digest replaces a failed one.
func (digestEmailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: Queue, MaxAttempts: 1}
}

// QueueAdminDigests queues an email for each admin who could open a request that has been pending for over
// digestWaitThreshold, unless that admin had one within digestInterval.
func (s *Service) QueueAdminDigests(ctx context.Context) error {
	now := s.Now()
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		adminIDs, err := tx.ClaimAdminDigests(ctx, db.ClaimAdminDigestsParams{
			Now:                 now,
			SubmittedBefore:     now.Add(-digestWaitThreshold),
			PreviousDigestUntil: now.Add(-digestInterval),
		})
		if err != nil {
			return fmt.Errorf("claim admin digests: %w", err)
		}
		jobs := sliceutil.Map(adminIDs, func(adminID uuid.UUID) river.JobArgs { return digestEmailArgs{AdminID: adminID} })
		return tx.InsertJobs(ctx, jobs...)
	})
}

// sendDigestEmail sends nothing if the admin has since lost the role, or the queue has emptied.
func (s *Service) sendDigestEmail(ctx context.Context, job *river.Job[digestEmailArgs]) error {
	adminID := job.Args.AdminID
	admin, err := s.Database.GetActiveUser(ctx, adminID)
	if err != nil && !postgres.IsNotFound(err) {
		return fmt.Errorf("read admin: %w", err)
	}
	if admin.Role != db.UserRoleAdmin {
		return nil
	}
	pending, err := s.Database.SummarizePendingRequests(ctx, adminID)
	if postgres.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("summarize pending requests: %w", err)
	}
	longestWait := s.Now().Sub(pending.OldestSubmittedAt)
	content := buildDigestEmail(locale.Parse(admin.Locale), int(pending.RequestCount), longestWait)
	return s.sendUserEmail(ctx, job.JobRow, *admin.Email, content, "")
}

// buildDigestEmail includes nothing about any requester.
func buildDigestEmail(language locale.Locale, requestCount int, longestWait time.Duration) mail.Content {
	// FormatDuration rounds up, which would overstate the wait.
	unit := time.Minute
	if longestWait >= time.Hour {
		unit = time.Hour
	}
	heading := language.TranslateCount("digest.heading", requestCount)
	return mail.Content{
		Locale:  language,
		Subject: heading,
		Heading: heading,
		Blocks: []mail.Block{
			{Fields: []mail.Field{mail.CreateField(language, "longestWait", language.FormatDuration(longestWait.Truncate(unit)))}},
			{Paragraph: language.Translate("digest.nextStep")},
		},
		Footer: language.Translate("digest.footer"),
	}
}
