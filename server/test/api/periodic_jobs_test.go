package api_test

import (
	"slices"
	"strconv"
	"strings"
	"testing"

	"readdress.app/server/internal/config"
	"readdress.app/server/test/imapfake"
	"readdress.app/server/test/testserver"
)

// startPeriodicJobs starts a server on which every periodic job is enabled.
func startPeriodicJobs(t *testing.T, mailbox config.IMAP) fixture {
	t.Helper()
	return startFixture(t, testserver.WithPeriodicJobs(),
		testserver.WithEnvironment("DOCUMENT_RETENTION_DAYS", "10"),
		testserver.WithEnvironment("IMAP_HOST", mailbox.Host),
		testserver.WithEnvironment("IMAP_PORT", strconv.Itoa(mailbox.Port)),
		testserver.WithEnvironment("IMAP_USERNAME", mailbox.Username),
		testserver.WithEnvironment("IMAP_PASSWORD", mailbox.Password),
		testserver.WithEnvironment("IMAP_TLS", string(mailbox.TLS)))
}

func TestFailedJobIsLoggedAsAWarning(t *testing.T) {
	mailbox := imapfake.Start(t, nil).Config
	mailbox.Password = "wrong password"

	f := startPeriodicJobs(t, mailbox)

	testserver.WaitUntil(t, "the failure is logged", func() bool {
		return strings.Contains(f.ReadLog(), `level=WARN msg="job failed" kind=poll_bounce_mailbox attempt=1 error="log in as IMAP_USERNAME`)
	})
}

func TestEveryPeriodicJobIsScheduledAndCompletes(t *testing.T) {
	f := startPeriodicJobs(t, imapfake.Start(t, nil).Config)
	expectedKinds := []string{
		"delete_orphan_documents", "erase_expired_documents", "fail_abandoned_notifications", "poll_bounce_mailbox",
		"prune_expired_records", "queue_admin_digests", "queue_pending_attachments", "queue_reminders", "release_expired_reviews",
	}

	testserver.WaitUntil(t, "a job of each expected kind is completed", func() bool {
		const query = "SELECT array_agg(DISTINCT kind ORDER BY kind) FROM river_job WHERE state = 'completed' AND metadata ? 'periodic'"
		var kinds []string
		testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), query).Scan(&kinds))
		return slices.Equal(kinds, expectedKinds)
	})
}
