package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestLaterApprovalTakesAFailedNoticeOffTheFailedList(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.Fail)
	f.sendNotice()

	f.expectFailedCount(0)
	testserver.ExpectEqual(t, "isSuperseded", f.requester.GetRequest(failed.RequestID).Notifications[0].IsSuperseded, new(true))
}

func TestSupersededNoticeIsNeverResent(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.Fail)
	f.sendNotice()

	f.postNoticeAction(failed.RequestID, "resend", nil).ExpectError(http.StatusConflict, apperror.NoticeSuperseded)
	f.postNoticeAction(failed.RequestID, "revoke", oapi.NotificationRevocation{Resend: new(true)}).
		ExpectError(http.StatusConflict, apperror.NoticeSuperseded)
	testserver.ExpectEqual(t, "Resend all", f.resendFailed(nil), oapi.BulkResendResult{})
	f.waitForIdleJobs()
	testserver.ExpectEqual(t, "email count", len(f.SMTP.ListMessagesTo(f.bank.Email)), 1)
}

func TestLaterApprovalStopsTheRetriesOfAnEarlierNotice(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.sendNotice()

	stopped := f.requester.GetRequest(queued.RequestID).Notifications[0]
	testserver.ExpectEqual(t, "failureCause", stopped.FailureCause, new(oapi.FailureCauseSuperseded))
	f.updateWaitingJob(runJobNow)
	f.waitForIdleJobs()
	testserver.ExpectEqual(t, "email count", len(f.SMTP.ListMessagesTo(f.bank.Email)), 1)
	f.expectFailedCount(0)
}

func TestLaterNoticeWaitsForAnEarlierOneThatIsBeingSent(t *testing.T) {
	f := startFixture(t)
	earlier := f.approveRequestToHangingBank()
	later := f.approveRequestToBank()
	testserver.WaitUntil(t, "the later job is snoozed", func() bool {
		var isSnoozed bool
		const query = "SELECT EXISTS (SELECT FROM river_job WHERE kind = 'institution_email' AND metadata ? 'snoozes')"
		testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), query).Scan(&isSnoozed))
		return isSnoozed
	})
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)

	expectSubstrings(t, f.waitForEmailTo(f.bank.Email, 2).Subject, later.ReferenceCode)
	testserver.ExpectEqual(t, "earlier status", f.getNotification(earlier.ID).Status, oapi.NotificationStatusSent)
}

func TestOnlyTheSameRequestersApprovalForTheSameInstitutionSupersedes(t *testing.T) {
	f := startFixture(t)
	f.failNotice(smtpsink.Fail)
	f.sendNoticeTo(f.bank.Email)
	f.admin.ApproveRequest(f.requester.SubmitRequest(f.utility.ID).ID)
	f.admin.RejectRequest(f.requester.SubmitRequest(f.bank.ID).ID)
	f.expectFailedCount(1)
}

func TestBouncedSupersededNoticeStaysOffTheFailedList(t *testing.T) {
	f := startFixture(t)
	earlier := f.sendNotice()
	f.sendNotice()
	f.recordBounce(getMessageID(earlier.email))
	f.expectFailedCount(0)
}

func TestRevokingAnAddressResendsOnlyTheLatestNotice(t *testing.T) {
	f := startFixture(t)
	earlier, later := f.sendNotice(), f.sendNotice()
	correctedEmail := f.correctBankEmail()
	testserver.ExpectEqual(t, "noticeCount", f.revokeMisdirectedNotices(true), 2)
	f.waitForIdleJobs()

	testserver.ExpectEqual(t, "email count", len(f.SMTP.ListMessagesTo(correctedEmail)), 1)
	expectSubstrings(t, f.waitForEmailTo(correctedEmail, 1).Subject, later.request.ReferenceCode)
	f.expectClosedLink(earlier.path)
	f.expectFailedCount(0)
}

func TestResendThatRacesALaterApprovalIsNeverTheLastEmail(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.Fail)
	later := f.requester.SubmitRequest(f.bank.ID)
	f.admin.OpenRequest(later.ID)
	testserver.RunConcurrently(
		func() { f.admin.Post(getResendPath(failed), nil) },
		func() { f.admin.Post(testserver.GetReviewPath(later.ID)+"/approve", oapi.Approval{ExpectedVersion: 1}) },
	)
	f.waitForIdleJobs()

	emails := f.SMTP.ListMessagesTo(f.bank.Email)
	expectSubstrings(t, emails[len(emails)-1].Subject, later.ReferenceCode)
}
