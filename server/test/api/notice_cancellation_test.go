package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestRepeatedCancelSendsOneCancellation(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNotice().request.ID

	postCancellation(f.requester, requestID).ExpectSuccess()
	postCancellation(f.requester, requestID).ExpectSuccess()

	f.expectBankEmailCount(2)
}

func TestCancelledMoveGetsNoReminder(t *testing.T) {
	f := startFixture(t)
	postCancellation(f.requester, f.sendNotice().request.ID).ExpectSuccess()
	f.waitForIdleJobs()

	f.sendRemindersAfter(reminderDelay)

	f.expectBankEmailCount(2)
}

func TestCancellationNamesCustomerWithoutAddresses(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()

	postCancellation(f.requester, sent.request.ID).ExpectSuccess()

	email := f.getLastEmailTo(f.bank.Email)
	expectSubstrings(t, email.Subject, "Cancelled", sent.request.ReferenceCode)
	expectSubstrings(t, email.Text, "Maya Okafor", mistypedReference, "keep the address that you held before")
	expectNoSubstrings(t, email.Text+email.HTML, "Mill Lane", "Alder Grove")
}

func TestCancelledNoticeAndCancellationPagesAreReadOnly(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	postCancellation(f.requester, sent.request.ID).ExpectSuccess()

	for _, path := range []string{sent.path, getNoticePath(f.getLastEmailTo(f.bank.Email))} {
		page := f.getNoticePage(path)
		expectNoticePage(t, page, http.StatusOK, "This notice was cancelled", sent.request.ReferenceCode)
		expectNoSubstrings(t, string(page.Body), "Genuine", "institutionResponse", "Mill Lane", "Alder Grove")
		expectNoticePage(t, f.respondToNotice(path, "updated", ""), http.StatusConflict)
	}
}

func TestCancellingStopsAQueuedEmailAndSendsNothing(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	postCancellation(f.requester, queued.RequestID).ExpectSuccess()
	f.updateWaitingJob(runJobNow)

	f.expectBankEmailCount(0)
	f.expectFailedCount(0)
	testserver.ExpectEqual(t, "progress", f.getMoveNotification(queued.RequestID).Progress, oapi.ProgressClosed)
}

func TestCancellationFollowsTheEmailThatIsBeingSent(t *testing.T) {
	f := startFixture(t)
	postCancellation(f.requester, f.approveRequestToHangingBank().ID).ExpectSuccess()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	expectSubstrings(t, f.waitForEmailTo(f.bank.Email, 2).Subject, "Cancelled")
}

func TestCancellationNamesEveryNoticeOfTheMove(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	correction := f.approveSubmission(prepareFlatCorrection(f.requester, sent.request))
	f.waitForIdleJobs()
	postCancellation(f.requester, correction.ID).ExpectSuccess()

	f.expectBankEmailCount(3)
	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Text, sent.request.ReferenceCode, correction.ReferenceCode)
}

func TestCancellingEarlierMoveKeepsLaterMove(t *testing.T) {
	f := startFixture(t)
	earlier := f.sendNotice()
	f.sendNotice()
	postCancellation(f.requester, earlier.request.ID).ExpectSuccess()

	f.expectBankEmailCount(2)
	expectNoticePage(t, f.getNoticePage(getNoticePath(f.getLastEmailTo(f.bank.Email))), http.StatusOK, "Genuine")
}

func TestCancellationOfBothMovesNamesBoth(t *testing.T) {
	f := startFixture(t)
	earlier, later := f.sendNotice(), f.sendNotice()
	postCancellation(f.requester, earlier.request.ID).ExpectSuccess()
	postCancellation(f.requester, later.request.ID).ExpectSuccess()

	f.expectBankEmailCount(3)
	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Text, earlier.request.ReferenceCode, later.request.ReferenceCode)
}

func TestCancellingNewestFirstSendsOneCancellationPerMove(t *testing.T) {
	f := startFixture(t)
	earlier, later := f.sendNotice(), f.sendNotice()
	postCancellation(f.requester, later.request.ID).ExpectSuccess()
	expectNoSubstrings(t, f.getLastEmailTo(f.bank.Email).Text, earlier.request.ReferenceCode)

	postCancellation(f.requester, earlier.request.ID).ExpectSuccess()
	expectNoSubstrings(t, f.getLastEmailTo(f.bank.Email).Text, later.request.ReferenceCode)
	f.expectBankEmailCount(4)
}

func TestLaterMoveStopsAFailedCancellation(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Fail)
	postCancellation(f.requester, sent.request.ID).ExpectSuccess()
	f.waitForIdleJobs()
	f.expectFailedCount(1)

	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.sendNotice()

	f.expectFailedCount(0)
	f.postNoticeAction(sent.request.ID, "resend", nil).ExpectError(http.StatusConflict, apperror.NoticeSuperseded)
}

func TestCancellationIncludesSupersededCancellation(t *testing.T) {
	f := startFixture(t)
	earlier := f.sendNotice()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Fail)
	postRecall(f.admin, earlier.request.ID).ExpectSuccess()
	f.waitForIdleJobs()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	later := f.sendNotice()
	postCancellation(f.requester, later.request.ID).ExpectSuccess()

	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Text, earlier.request.ReferenceCode, later.request.ReferenceCode)
}

func TestRecallClosesTheMovesFraudReports(t *testing.T) {
	f := startFixture(t)
	postRecall(f.admin, f.sendReportedNotice().request.ID).ExpectSuccess()
	testserver.ExpectEqual(t, "report count", len(listFraudReports(f.admin)), 0)
}

func TestRecallAfterAccountDeletionSendsAVerifiableCancellationWithoutAName(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()
	deleteAccount(f.requester).ExpectSuccess()
	postRecall(f.admin, sent.request.ID).ExpectSuccess()

	email := f.waitForEmailTo(f.bank.Email, 2)
	expectNoSubstrings(t, email.Subject+email.Text, "Maya", "Deleted user", mistypedReference)
	expectNoticePage(t, f.getNoticePage(getNoticePath(email)), http.StatusOK, "This notice was cancelled", sent.request.ReferenceCode)
}

func TestRecallThatRacesAccountDeletionSendsOneCancellation(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	var recall testserver.Response
	testserver.RunConcurrently(func() { recall = postRecall(f.admin, sent.request.ID) }, func() { deleteAccount(f.requester) })
	recall.ExpectSuccess()
	f.expectBankEmailCount(2)
}

func TestReissueThatRacesACancellationIsNeverTheLastEmail(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNoticeWithReference().request.ID
	noticeID := f.getMoveNotification(requestID).ID
	var cancellation testserver.Response
	testserver.RunConcurrently(
		func() { f.postReissue(noticeID, correctedReference) },
		func() { cancellation = postCancellation(f.requester, requestID) })
	cancellation.ExpectSuccess()
	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Subject, "Cancelled")
}
