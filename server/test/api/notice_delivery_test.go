package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// withDefaultRetryDelays sets an empty value, which selects the default.
var withDefaultRetryDelays = testserver.WithEnvironment("MAIL_RETRY_DELAYS", "")

func (f fixture) waitForAttemptCount(requestID uuid.UUID, attemptCount int) oapi.Notification {
	f.T.Helper()
	var notification oapi.Notification
	testserver.WaitUntil(f.T, fmt.Sprintf("attempt %d is recorded", attemptCount), func() bool {
		notification = f.admin.GetReview(requestID).Notifications[0]
		return notification.Attempts == attemptCount
	})
	return notification
}

// updateWaitingJob applies assignments to the job that waits for its next attempt, in place of time passing in
// River or of a crash.
func (f fixture) updateWaitingJob(assignments string) {
	f.T.Helper()
	testserver.WaitUntil(f.T, "the job waits for its next attempt", func() bool {
		result, err := f.Database.Pool.Exec(f.T.Context(),
			"UPDATE river_job SET "+assignments+" WHERE kind = 'institution_email' AND state = 'scheduled'")
		testserver.RequireNoError(f.T, err)
		return result.RowsAffected() == 1
	})
}

const runJobNow = "state = 'available', scheduled_at = now()"

func (f fixture) queueNoticeForRetry() oapi.Notification {
	f.T.Helper()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Fail)
	return f.waitForAttemptCount(f.approveRequestToBank().ID, 1)
}

func TestSentEmailIsRecordedWithItsMessageID(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	review := f.admin.GetReview(notice.request.ID)

	notification := review.Notifications[0]
	testserver.ExpectEqual(t, "attempts", notification.Attempts, 1)
	testserver.ExpectEqual(t, "sentAt", *notification.SentAt, f.Clock.Now())
	testserver.ExpectEqual(t, "Message-ID", notice.email.Header.Get("Message-ID"), "<"+*notification.ProviderMessageID+">")
	testserver.ExpectEqual(t, "email_sent events", len(selectAuditEvents(review, oapi.AuditActionEmailSent)), 1)
}

func TestEmailFailsAfterThreeRetries(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.Fail)
	f.waitForIdleJobs()

	testserver.ExpectEqual(t, "SMTP attempts", f.SMTP.CountAttempts(f.bank.Email), 4)
	testserver.ExpectEqual(t, "attempts", failed.Attempts, 4)
	events := selectAuditEvents(f.admin.GetReview(failed.RequestID), oapi.AuditActionEmailFailed)
	testserver.ExpectEqual(t, "email_failed events", len(events), 1)
}

// waitForJobDelay returns the time from the job's last attempt to its next, in whole minutes. River keeps real time.
func (f fixture) waitForJobDelay(kind string) (delay time.Duration) {
	f.T.Helper()
	testserver.WaitUntil(f.T, "a job of kind "+kind+" is scheduled", func() bool {
		const query = "SELECT coalesce(max(scheduled_at - attempted_at), '0') FROM river_job WHERE kind = $1 AND state = 'scheduled'"
		testserver.RequireNoError(f.T, f.Database.Pool.QueryRow(f.T.Context(), query, kind).Scan(&delay))
		return delay != 0
	})
	return delay.Round(time.Minute)
}

func TestRetriesWaitOneFiveAndThirtyMinutesByDefault(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	requestID := f.queueNoticeForRetry().RequestID

	for index, expectedDelay := range []time.Duration{time.Minute, 5 * time.Minute, 30 * time.Minute} {
		notification := f.waitForAttemptCount(requestID, index+1)
		testserver.ExpectEqual(t, "delay of the job", f.waitForJobDelay("institution_email"), expectedDelay)
		testserver.ExpectEqual(t, "nextAttemptAt", *notification.NextAttemptAt, f.Clock.Now().Add(expectedDelay))
		f.updateWaitingJob(runJobNow)
	}
}

func TestSuccessfulRetryClearsTheError(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.updateWaitingJob(runJobNow)

	sent := f.waitForDelivery(queued.RequestID, oapi.NotificationStatusSent)
	if sent.Attempts != 2 || sent.LastError != nil || sent.NextAttemptAt != nil {
		t.Errorf("notification = %+v", sent)
	}
}

func TestRetryGoesToACorrectedAddress(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	correctedEmail := f.correctBankEmail()
	f.updateWaitingJob(runJobNow)

	sent := f.waitForDelivery(queued.RequestID, oapi.NotificationStatusSent)
	testserver.ExpectEqual(t, "recipientEmail", *sent.RecipientEmail, correctedEmail)
}

func TestRetryAfterALostReplyRepeatsTheMessageIDAndTheLink(t *testing.T) {
	f := startFixture(t)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.CloseBeforeReply)
	f.approveRequestToBank()
	first, second := f.waitForEmailTo(f.bank.Email, 1), f.waitForEmailTo(f.bank.Email, 2)

	testserver.ExpectEqual(t, "Message-ID", second.Header.Get("Message-ID"), first.Header.Get("Message-ID"))
	testserver.ExpectEqual(t, "link", noticePathPattern.FindString(second.Text), noticePathPattern.FindString(first.Text))
	expectNoticePage(t, f.getNoticePage(noticePathPattern.FindString(first.Text)), http.StatusOK, "Maya Okafor")
}

func TestRelayThatClosesAfterAcceptingCausesNoRetry(t *testing.T) {
	f := startFixture(t)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.CloseAfterAccepting)
	f.sendNotice()
	f.waitForIdleJobs()
	testserver.ExpectEqual(t, "SMTP attempts", f.SMTP.CountAttempts(f.bank.Email), 1)
}

func TestTwoReplicasSendEachEmailOnce(t *testing.T) {
	f := startFixture(t)
	f.StartReplica()
	var institutionIDs []uuid.UUID
	for index := range 20 {
		institutionIDs = append(institutionIDs, f.admin.CreateInstitution(fmt.Sprint("Bank ", index)).ID)
	}
	request := f.admin.ApproveRequest(f.requester.SubmitRequest(institutionIDs...).ID)
	f.waitForIdleJobs()

	for _, notification := range f.admin.GetReview(request.ID).Notifications {
		testserver.ExpectEqual(t, "SMTP attempts", f.SMTP.CountAttempts(*notification.RecipientEmail), 1)
	}
}

func TestDroppedDatabaseConnectionDoesNotRepeatAnEmail(t *testing.T) {
	f := startFixture(t)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Hang)
	request := f.approveRequestToBank()
	testserver.RequireNoError(t, f.SMTP.WaitForAttempts(testserver.CreateWaitContext(t), f.bank.Email, 1))
	f.terminateConnections("true")
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)

	testserver.WaitUntil(t, "the email is recorded as sent", func() bool {
		response := f.admin.Get(testserver.GetReviewPath(request.ID))
		return response.IsSuccess() && testserver.Decode[oapi.RequestDetail](response).Notifications[0].SentAt != nil
	})
	testserver.ExpectEqual(t, "SMTP attempts", f.SMTP.CountAttempts(f.bank.Email), 1)
}

// terminateConnections ends the other connections to the test's own database that match condition.
func (f fixture) terminateConnections(condition string) {
	f.T.Helper()
	_, err := f.Database.Pool.Exec(f.T.Context(), `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND pid <> pg_backend_pid() AND `+condition)
	testserver.RequireNoError(f.T, err)
}

func TestEmailInterruptedByCrashSkipsRetryDelay(t *testing.T) {
	f := startFixture(t, testserver.WithEnvironment("MAIL_RETRY_DELAYS", "1h,1h,1h"))
	queued := f.queueNoticeForRetry()
	f.updateWaitingJob("state = 'running', attempt = 1, attempted_at = now() - interval '5 minutes'")
	f.Stop()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)

	f.Server = f.StartReplica()
	f.admin = f.SignIn(f.admin.Email)
	testserver.ExpectEqual(t, "attempts", f.waitForDelivery(queued.RequestID, oapi.NotificationStatusSent).Attempts, 2)
}

func TestDeliveryWhoseJobWasDiscardedIsMarkedFailed(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	f.updateWaitingJob("state = 'discarded', finalized_at = now()")
	testserver.RequireNoError(t, f.Notices.FailAbandonedDeliveries(t.Context()))

	notification := f.admin.GetReview(queued.RequestID).Notifications[0]
	testserver.ExpectEqual(t, "status", notification.Status, oapi.NotificationStatusFailed)
	testserver.ExpectEqual(t, "failureCause", *notification.FailureCause, oapi.FailureCauseInterrupted)
}

func TestDeliveryThatWaitsForRetryIsNotMarkedFailed(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	testserver.RequireNoError(t, f.Notices.FailAbandonedDeliveries(t.Context()))
	testserver.ExpectEqual(t, "notification", f.admin.GetReview(queued.RequestID).Notifications[0], queued)
}

func TestRequesterSeesNoRelayErrorOrInstitutionAddress(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.RejectRecipient)

	body := string(f.requester.Get(testserver.GetRequestPath(failed.RequestID)).Body)
	expectSubstrings(t, body, `"status":"failed"`)
	expectNoSubstrings(t, body, f.bank.Email, "No such mailbox", "failureCause")
}

func TestFailedEmailLogsNoAddress(t *testing.T) {
	f := startFixture(t)
	f.SMTP.SetMode(smtpsink.RejectRecipient)
	f.failNotice(smtpsink.RejectRecipient)

	expectSubstrings(t, f.ReadLog(), "institution email failed")
	expectNoSubstrings(t, f.ReadLog(), f.bank.Email, f.requester.Email, "Alder Grove")
}
