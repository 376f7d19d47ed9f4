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

func (f fixture) cancelOwnMove(requestID uuid.UUID) {
	f.T.Helper()
	f.requester.Post(testserver.GetRequestPath(requestID)+"/cancel", nil).ExpectSuccess()
}

func (f fixture) recallOtherMove(requestID uuid.UUID) {
	f.T.Helper()
	f.admin.Post(testserver.GetReviewPath(requestID)+"/recall", oapi.Recall{Note: "The bank reported fraud."}).ExpectSuccess()
}

func TestACancellationIsSentOnceAndPrintsNoAddress(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()
	f.cancelOwnMove(sent.request.ID)
	f.cancelOwnMove(sent.request.ID)
	f.sweepRemindersAfter(reminderDelay)
	f.sweepRemindersAfter(reminderDelay)

	f.expectBankEmailCount(2)
	email := f.getLastEmailTo(f.bank.Email)
	expectSubstrings(t, email.Subject, "Cancelled", sent.request.ReferenceCode)
	expectSubstrings(t, email.Text, "Maya Okafor", mistypedReference, "keep the address that you held before")
	expectNoSubstrings(t, email.Text+email.HTML, "Mill Lane", "Alder Grove")
}

func TestThePagesOfACancelledNoticeAndOfItsCancellationSaySoAndTakeNoResponse(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.cancelOwnMove(sent.request.ID)

	for _, path := range []string{sent.path, getNoticePath(f.getLastEmailTo(f.bank.Email))} {
		page := f.getNoticePage(path)
		expectNoticePage(t, page, http.StatusOK, "This notice was cancelled", sent.request.ReferenceCode)
		expectNoSubstrings(t, string(page.Body), "Genuine", "<form", "Mill Lane", "Alder Grove")
		expectNoticePage(t, f.respondToNotice(path, "updated", ""), http.StatusConflict)
	}
}

func TestCancellingStopsAQueuedEmailAndSendsNothing(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.cancelOwnMove(queued.RequestID)
	f.updateWaitingJob(runJobNow)

	f.expectBankEmailCount(0)
	f.expectFailedCount(0)
	testserver.ExpectEqual(t, "progress", f.getMoveNotification(queued.RequestID).Progress, oapi.ProgressClosed)
}

func TestACancellationFollowsTheEmailThatIsBeingSent(t *testing.T) {
	f := startFixture(t)
	f.cancelOwnMove(f.approveRequestToHangingBank().ID)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	expectSubstrings(t, f.waitForEmailTo(f.bank.Email, 2).Subject, "Cancelled")
}

func TestOneCancellationNamesEveryNoticeOfTheMove(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	correction := f.admin.ApproveRequest(f.submitFlatCorrection(sent.request).ID)
	f.waitForIdleJobs()
	f.cancelOwnMove(correction.ID)

	f.expectBankEmailCount(3)
	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Text, sent.request.ReferenceCode, correction.ReferenceCode)
}

func TestCancellingAnEarlierMoveLeavesALaterOneAlone(t *testing.T) {
	f := startFixture(t)
	earlier := f.sendNotice()
	f.sendNotice()
	f.cancelOwnMove(earlier.request.ID)

	f.expectBankEmailCount(2)
	expectNoticePage(t, f.getNoticePage(getNoticePath(f.getLastEmailTo(f.bank.Email))), http.StatusOK, "Genuine")
}

func TestCancellingTheLaterMoveTooNamesBoth(t *testing.T) {
	f := startFixture(t)
	earlier, later := f.sendNotice(), f.sendNotice()
	f.cancelOwnMove(earlier.request.ID)
	f.cancelOwnMove(later.request.ID)

	f.expectBankEmailCount(3)
	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Text, earlier.request.ReferenceCode, later.request.ReferenceCode)
}

func TestMovesThatAreCancelledNewestFirstEachGetTheirOwnCancellation(t *testing.T) {
	f := startFixture(t)
	earlier, later := f.sendNotice(), f.sendNotice()
	f.cancelOwnMove(later.request.ID)
	expectNoSubstrings(t, f.getLastEmailTo(f.bank.Email).Text, earlier.request.ReferenceCode)

	f.cancelOwnMove(earlier.request.ID)
	expectNoSubstrings(t, f.getLastEmailTo(f.bank.Email).Text, later.request.ReferenceCode)
	f.expectBankEmailCount(4)
}

func TestALaterMoveStopsAFailedCancellation(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Fail)
	f.cancelOwnMove(sent.request.ID)
	f.waitForIdleJobs()
	f.expectFailedCount(1)

	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.sendNotice()

	f.expectFailedCount(0)
	f.postNoticeAction(sent.request.ID, "resend", nil).ExpectError(http.StatusConflict, apperror.NoticeSuperseded)
}

func TestARecallClosesTheMovesFraudReports(t *testing.T) {
	f := startFixture(t)
	f.recallOtherMove(f.sendReportedNotice().request.ID)
	testserver.ExpectEqual(t, "report count", len(listFraudReports(f.admin)), 0)
}

func TestARecallAfterAccountDeletionSendsAVerifiableCancellationWithoutAName(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()
	deleteAccount(f.requester).ExpectSuccess()
	f.recallOtherMove(sent.request.ID)

	email := f.waitForEmailTo(f.bank.Email, 2)
	expectNoSubstrings(t, email.Subject+email.Text, "Maya", "Deleted user", mistypedReference)
	expectNoticePage(t, f.getNoticePage(getNoticePath(email)), http.StatusOK, "This notice was cancelled", sent.request.ReferenceCode)
}

func TestARecallThatRacesAccountDeletionSendsOneCancellation(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	testserver.RunConcurrently(func() { f.recallOtherMove(sent.request.ID) }, func() { deleteAccount(f.requester) })
	f.expectBankEmailCount(2)
}

func TestAReissueThatRacesACancellationIsNeverTheLastEmail(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNoticeWithReference().request.ID
	noticeID := f.getMoveNotification(requestID).ID
	testserver.RunConcurrently(func() { f.postReissue(noticeID, correctedReference) }, func() { f.cancelOwnMove(requestID) })
	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Subject, "Cancelled")
}
