package api_test

import (
	"testing"
	"time"

	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// rejectRequestDuringOutage lets the decision email fail when it is outageDuration old.
func (f fixture) rejectRequestDuringOutage(outageDuration time.Duration) {
	f.T.Helper()
	f.SMTP.SetMode(smtpsink.Hang)
	f.admin.RejectRequest(f.submitRequest().ID)
	testserver.RequireNoError(f.T, f.SMTP.WaitForAttempts(testserver.CreateWaitContext(f.T), f.requester.Email, 1))
	f.Clock.Advance(outageDuration)
	f.SMTP.SetMode(smtpsink.Fail)
}

func TestDecisionEmailIsStillRetriedJustBeforeThreeDays(t *testing.T) {
	f := startFixture(t)
	f.rejectRequestDuringOutage(71 * time.Hour)
	const isScheduled = "kind = 'decision_email' AND state = 'scheduled'"
	testserver.WaitUntil(t, "a retry is scheduled", func() bool {
		var hasRetry bool
		query := "SELECT EXISTS (SELECT FROM river_job WHERE " + isScheduled + ")"
		testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), query).Scan(&hasRetry))
		return hasRetry
	})

	f.SMTP.ResetModes()
	_, err := f.Database.Pool.Exec(t.Context(), "UPDATE river_job SET state = 'available', scheduled_at = now() WHERE "+isScheduled)
	testserver.RequireNoError(t, err)

	expectSubstrings(t, f.waitForEmailTo(f.requester.Email, 1).Subject, "not approved")
}

func TestDecisionEmailIsCountedAsLostAfterThreeDays(t *testing.T) {
	f := startFixture(t)

	f.rejectRequestDuringOutage(73 * time.Hour)

	f.waitForIdleJobs()
	testserver.ExpectEqual(t, "lost emails", f.UserMail.CountLostEmails(), 1)
}
