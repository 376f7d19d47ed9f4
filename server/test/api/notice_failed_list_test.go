package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

const resendFailedPath = "/admin/notifications/resend-failed"

func (f fixture) resendFailed(institutionID *uuid.UUID) oapi.BulkResendResult {
	f.T.Helper()
	return testserver.Decode[oapi.BulkResendResult](f.admin.Post(resendFailedPath, oapi.BulkResend{InstitutionID: institutionID}))
}

func TestResendAllSendsEveryFailedNotice(t *testing.T) {
	f := startFixture(t)
	failedNotices := []oapi.Notification{f.failNoticeTo(f.bank), f.failNoticeTo(f.bank), f.failNoticeTo(f.utility)}

	result := testserver.Decode[oapi.BulkResendResult](f.admin.Post(resendFailedPath, nil))
	testserver.ExpectEqual(t, "result", result, oapi.BulkResendResult{NoticeCount: 3})
	for _, failed := range failedNotices {
		f.waitForDelivery(failed.RequestID, oapi.NotificationStatusSent)
	}
	f.expectFailedCount(0)
}

func TestResendAllCoversMoreNoticesThanOneBatch(t *testing.T) {
	f := startFixture(t)
	institutionIDs := createInstitutions(f, 17)
	f.SMTP.SetMode(smtpsink.RejectRecipient)
	for range 6 {
		f.admin.ApproveRequest(f.CreateUser("Sam Reed").SubmitRequest(institutionIDs...).ID)
	}
	testserver.WaitUntil(t, "every notice has failed", func() bool {
		return testserver.Decode[oapi.QueueCounts](f.admin.Get("/admin/requests/counts")).FailedEmails == 102
	})
	f.SMTP.SetMode(smtpsink.Accept)

	testserver.ExpectEqual(t, "noticeCount", f.resendFailed(nil).NoticeCount, 102)
	f.expectFailedCount(0)
}

func TestResendAllForOneInstitutionLeavesTheOthers(t *testing.T) {
	f := startFixture(t)
	f.failNoticeTo(f.bank)
	other := f.failNoticeTo(f.utility)

	testserver.ExpectEqual(t, "noticeCount", f.resendFailed(&f.bank.ID).NoticeCount, 1)
	f.expectFailedCount(1)
	testserver.ExpectEqual(t, "remaining id", f.listFailedEmails("").Items[0].ID, other.ID)
}

func TestResendAllForAnUnknownInstitutionIsNotFound(t *testing.T) {
	f := startFixture(t)
	f.admin.Post(resendFailedPath, oapi.BulkResend{InstitutionID: new(uuid.New())}).ExpectError(http.StatusNotFound, apperror.NotFound)
}

func TestConcurrentCallsOfResendAllSendEachEmailOnce(t *testing.T) {
	f := startFixture(t)
	f.failNoticeTo(f.bank)
	f.failNoticeTo(f.bank)
	expectSuccesses(testserver.RepeatConcurrently(3, func(int) testserver.Response { return f.admin.Post(resendFailedPath, oapi.BulkResend{}) }))
	f.waitForIdleJobs()
	testserver.ExpectEqual(t, "email count", len(f.SMTP.ListMessagesTo(f.bank.Email)), 2)
}

func TestResendAllSkipsARevokedNoticeUntilTheAddressIsCorrected(t *testing.T) {
	f := startFixture(t)
	f.postNoticeAction(f.sendNotice().request.ID, "revoke", nil).ExpectSuccess()

	testserver.ExpectEqual(t, "before the correction", f.resendFailed(nil), oapi.BulkResendResult{SkippedCount: 1})
	f.correctBankEmail()
	testserver.ExpectEqual(t, "after the correction", f.resendFailed(nil), oapi.BulkResendResult{NoticeCount: 1})
}

func TestEachPageCountsTheWholeFailedListByInstitution(t *testing.T) {
	f := startFixture(t)
	f.failNoticeTo(f.bank)
	f.failNoticeTo(f.bank)
	f.failNoticeTo(f.utility)

	testserver.ExpectEqual(t, "institutions", *f.listFailedEmails("?limit=1").Institutions, []oapi.InstitutionFailureCount{
		{InstitutionID: f.utility.ID, InstitutionName: "City Water", NoticeCount: 1},
		{InstitutionID: f.bank.ID, InstitutionName: "Harbour Bank", NoticeCount: 2},
	})
}

func TestDismissedNoticeLeavesTheFailedListAndStaysFailed(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.Fail)
	f.postNoticeAction(failed.RequestID, "dismiss", nil).ExpectSuccess()
	repeated := testserver.Decode[oapi.Notification](f.postNoticeAction(failed.RequestID, "dismiss", nil))

	testserver.ExpectEqual(t, "status", repeated.Status, oapi.NotificationStatusFailed)
	testserver.ExpectEqual(t, "needsAttention", repeated.NeedsAttention, new(false))
	f.expectFailedCount(0)
	testserver.ExpectEqual(t, "Resend all", f.resendFailed(nil), oapi.BulkResendResult{})
}

func TestDismissedNoticeReturnsIfItsResendFails(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.Fail)
	f.postNoticeAction(failed.RequestID, "dismiss", nil).ExpectSuccess()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Fail)
	f.postNoticeAction(failed.RequestID, "resend", nil).ExpectSuccess()

	f.waitForDelivery(failed.RequestID, oapi.NotificationStatusFailed)
	f.expectFailedCount(1)
}

func TestSentNoticeCannotBeDismissed(t *testing.T) {
	f := startFixture(t)
	f.postNoticeAction(f.sendNotice().request.ID, "dismiss", nil).ExpectError(http.StatusConflict, apperror.InvalidStatus)
}
