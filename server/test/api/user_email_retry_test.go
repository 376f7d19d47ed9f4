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
	testserver.ExpectEqual(t, "delay of the job", f.waitForJobDelay("decision_email"), 30*time.Minute)

	f.SMTP.ResetModes()
	f.resumeSnoozedJobs()

	expectSubstrings(t, f.waitForEmailTo(f.requester.Email, 1).Subject, "not approved")
}

func TestDecisionEmailIsCountedAsLostAfterThreeDays(t *testing.T) {
	f := startFixture(t)

	f.rejectRequestDuringOutage(73 * time.Hour)

	f.waitForIdleJobs()
	testserver.ExpectEqual(t, "lost emails", f.UserMail.CountLostEmails(), 1)
}
