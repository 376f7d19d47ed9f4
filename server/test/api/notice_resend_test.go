package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func (f fixture) listFailedEmails(query string) oapi.FailedNotificationPage {
	f.T.Helper()
	return testserver.Decode[oapi.FailedNotificationPage](f.admin.Get("/admin/notifications/failed" + query))
}

func (f fixture) countMisdirectedNotices() int {
	f.T.Helper()
	return testserver.Decode[oapi.NoticeCount](f.admin.Get(getInstitutionPath(f.bank.ID) + "/misdirected-notices")).NoticeCount
}

func (f fixture) revokeMisdirectedNotices(resend bool) int {
	f.T.Helper()
	path := getInstitutionPath(f.bank.ID) + "/misdirected-notices/revoke"
	return testserver.Decode[oapi.NoticeCount](f.admin.Post(path, oapi.NoticeRevocation{Resend: resend})).NoticeCount
}

func TestFailedListNamesTheRequestTheInstitutionAndTheCause(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.RejectRecipient)

	testserver.ExpectEqual(t, "failureCause", *failed.FailureCause, oapi.FailureCauseRecipientRejected)
	failed.Deliveries = nil
	testserver.ExpectEqual(t, "items", f.listFailedEmails("").Items, []oapi.FailedNotification{{
		Notification:     failed,
		ReferenceCode:    f.admin.GetReview(failed.RequestID).ReferenceCode,
		RequesterName:    "Maya Okafor",
		InstitutionName:  "Harbour Bank",
		InstitutionEmail: f.bank.Email,
		HasDocuments:     true,
	}})
}

func TestFailedListIsPagedNewestFirst(t *testing.T) {
	f := startFixture(t)
	older := f.failNoticeTo(f.bank)
	f.Clock.Advance(time.Minute)
	newer := f.failNotice(smtpsink.Fail)

	firstPage := f.listFailedEmails("?limit=1")
	secondPage := f.listFailedEmails("?limit=1&cursor=" + *firstPage.NextCursor)
	testserver.ExpectEqual(t, "ids", []uuid.UUID{firstPage.Items[0].ID, secondPage.Items[0].ID}, []uuid.UUID{newer.ID, older.ID})
	testserver.ExpectEqual(t, "nextCursor", secondPage.NextCursor, nil)
}

func TestResendGoesToTheCurrentAddress(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.RejectRecipient)
	correctedEmail := f.correctBankEmail()
	f.admin.Post(getResendPath(failed), nil).ExpectSuccess()

	sent := f.waitForDelivery(failed.RequestID, oapi.NotificationStatusSent)
	testserver.ExpectEqual(t, "recipientEmail", *sent.RecipientEmail, correctedEmail)
	testserver.ExpectEqual(t, "failed count", len(f.listFailedEmails("").Items), 0)
}

func TestResendStartsANewCycleOfFourAttempts(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.Fail)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Fail)
	f.admin.Post(getResendPath(failed), nil).ExpectSuccess()

	f.waitForDelivery(failed.RequestID, oapi.NotificationStatusFailed)
	testserver.ExpectEqual(t, "SMTP attempts", f.SMTP.CountAttempts(f.bank.Email), 8)
}

func TestConcurrentResendsSendOneEmail(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.Fail)
	resend := func() { f.admin.Post(getResendPath(failed), oapi.Resend{ExpectedDeliveryID: failed.DeliveryID}) }
	testserver.RunConcurrently(resend, resend, resend)
	f.waitForIdleJobs()

	testserver.ExpectEqual(t, "email count", len(f.SMTP.ListMessagesTo(f.bank.Email)), 1)
	events := selectAuditEvents(f.admin.GetReview(failed.RequestID), oapi.AuditActionEmailResent)
	if len(events) != 1 || *events[0].ActorID != f.admin.UserID {
		t.Errorf("email_resent events = %+v", events)
	}
}

func TestUnknownNotificationCannotBeResent(t *testing.T) {
	f := startFixture(t)
	f.admin.Post(getResendPath(oapi.Notification{ID: uuid.New()}), nil).ExpectError(http.StatusNotFound, apperror.NotFound)
}

func TestDeletedRequestersEmailCannotBeResent(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.Fail)
	f.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess()

	f.admin.Post(getResendPath(failed), nil).ExpectError(http.StatusConflict, apperror.RequesterDeleted)
	testserver.ExpectEqual(t, "failed count", len(f.listFailedEmails("").Items), 0)
}

func TestResendAndAccountDeletionNeverBothSucceed(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.Fail)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Hang)
	defer f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)

	var resend, deletion testserver.Response
	testserver.RunConcurrently(
		func() { resend = f.admin.Post(getResendPath(failed), nil) },
		func() { deletion = f.requester.Send(http.MethodDelete, "/me", nil) },
	)
	if resend.IsSuccess() == deletion.IsSuccess() {
		t.Errorf("resend = %d, deletion = %d", resend.StatusCode, deletion.StatusCode)
	}
}

func TestNoticeIsMisdirectedOnceTheAddressChanges(t *testing.T) {
	f := startFixture(t)
	f.sendNotice()
	countBeforeChange := f.countMisdirectedNotices()
	f.correctBankEmail()
	testserver.ExpectEqual(t, "counts", []int{countBeforeChange, f.countMisdirectedNotices()}, []int{0, 1})
}

func TestExpiredNoticeIsNotMisdirected(t *testing.T) {
	f := startFixture(t)
	f.sendNotice()
	f.correctBankEmail()
	f.Clock.Advance(noticeLifetime)
	f.admin = f.SignIn(f.admin.Email)
	testserver.ExpectEqual(t, "noticeCount", f.countMisdirectedNotices(), 0)
}

func TestRevocationWithResendReplacesTheLink(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	correctedEmail := f.correctBankEmail()
	testserver.ExpectEqual(t, "noticeCount", f.revokeMisdirectedNotices(true), 1)

	newPath := noticePathPattern.FindString(f.waitForEmailTo(correctedEmail, 1).Text)
	expectNoticePage(t, f.getNoticePage(newPath), http.StatusOK, "Maya Okafor")
	expectNoticePage(t, f.getNoticePage(notice.path), http.StatusNotFound, "We cannot verify this notice")
}

func TestRevocationWithoutResendLeavesAFailedEmail(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.correctBankEmail()
	f.revokeMisdirectedNotices(false)

	testserver.ExpectEqual(t, "failureCause", *f.listFailedEmails("").Items[0].FailureCause, oapi.FailureCauseLinkRevoked)
	events := selectAuditEvents(f.admin.GetReview(notice.request.ID), oapi.AuditActionNoticeRevoked)
	testserver.ExpectEqual(t, "notice_revoked events", len(events), 1)
}

func TestRevocationDiscardsTheWrongRecipientsResponse(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.respondToNotice(notice.path, "updated", "Done").ExpectSuccess()
	f.correctBankEmail()
	f.revokeMisdirectedNotices(true)

	expectNoResponse(t, f.requester.GetRequest(notice.request.ID))
}

func TestConcurrentRevocationsRevokeANoticeOnce(t *testing.T) {
	f := startFixture(t)
	f.sendNotice()
	f.correctBankEmail()
	responses := testserver.RepeatConcurrently(2, func(int) testserver.Response {
		return f.admin.Post(getInstitutionPath(f.bank.ID)+"/misdirected-notices/revoke", oapi.NoticeRevocation{Resend: true})
	})
	first, second := testserver.Decode[oapi.NoticeCount](responses[0]), testserver.Decode[oapi.NoticeCount](responses[1])
	testserver.ExpectEqual(t, "total noticeCount", first.NoticeCount+second.NoticeCount, 1)
}

func TestUnconfirmedLinkEndsWhenTheAddressChanges(t *testing.T) {
	f := startFixture(t)
	f.failNotice(smtpsink.CloseBeforeReply)
	f.correctBankEmail()
	path := noticePathPattern.FindString(f.waitForEmailTo(f.bank.Email, 1).Text)
	testserver.ExpectEqual(t, "status", f.getNoticePage(path).StatusCode, http.StatusNotFound)
}

// respondToFailedNotice responds to an email that arrived although the relay's reply was lost.
func (f fixture) respondToFailedNotice() oapi.Notification {
	f.T.Helper()
	failed := f.failNotice(smtpsink.CloseBeforeReply)
	path := noticePathPattern.FindString(f.waitForEmailTo(f.bank.Email, 1).Text)
	f.respondToNotice(path, "updated", "Done").ExpectSuccess()
	return failed
}

func TestResendToACorrectedAddressDiscardsTheEarlierResponse(t *testing.T) {
	f := startFixture(t)
	failed := f.respondToFailedNotice()
	f.correctBankEmail()
	f.admin.Post(getResendPath(failed), nil).ExpectSuccess()

	sent := f.waitForDelivery(failed.RequestID, oapi.NotificationStatusSent)
	testserver.ExpectEqual(t, "institutionResponse", sent.InstitutionResponse, nil)
	testserver.ExpectEqual(t, "institutionNote", sent.InstitutionNote, nil)
}

func TestResendToTheSameAddressKeepsTheResponse(t *testing.T) {
	f := startFixture(t)
	failed := f.respondToFailedNotice()
	f.admin.Post(getResendPath(failed), nil).ExpectSuccess()

	sent := f.waitForDelivery(failed.RequestID, oapi.NotificationStatusSent)
	testserver.ExpectEqual(t, "institutionNote", sent.InstitutionNote, new("Done"))
}
