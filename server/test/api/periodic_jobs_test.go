package api_test

import (
	"slices"
	"strconv"
	"testing"

	"readdress.app/server/test/imapfake"
	"readdress.app/server/test/testserver"
)

func TestEveryPeriodicJobIsScheduledAndCompletes(t *testing.T) {
	mailbox := imapfake.Start(t, nil).Config
	f := startFixture(t, testserver.WithPeriodicJobs(),
		testserver.WithEnvironment("DOCUMENT_RETENTION_DAYS", "10"),
		testserver.WithEnvironment("IMAP_HOST", mailbox.Host),
		testserver.WithEnvironment("IMAP_PORT", strconv.Itoa(mailbox.Port)),
		testserver.WithEnvironment("IMAP_USERNAME", mailbox.Username),
		testserver.WithEnvironment("IMAP_PASSWORD", mailbox.Password),
		testserver.WithEnvironment("IMAP_TLS", string(mailbox.TLS)))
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
