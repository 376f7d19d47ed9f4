package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// misdirection is a bank with four confirmed notices at its first address, one at a mistyped address, and a third
// address now.
type misdirection struct {
	confirmed     []sentNotice
	mistyped      sentNotice
	mistypedEmail string
}

func (f fixture) createMisdirection() misdirection {
	f.T.Helper()
	var created misdirection
	for range 4 {
		notice := f.sendNoticeTo(f.bank.Email)
		f.respondToNotice(notice.path, "updated", "").ExpectSuccess()
		created.confirmed = append(created.confirmed, notice)
	}
	created.mistypedEmail = f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Email: new("zz-mistyped@example.com")}).Email
	created.mistyped = f.sendNoticeTo(created.mistypedEmail)
	f.correctBankEmail()
	return created
}

func (f fixture) postAddressRevocation(recipientEmail *string) testserver.Response {
	f.T.Helper()
	return f.admin.Post(getInstitutionPath(f.bank.ID)+"/misdirected-notices/revoke", oapi.NoticeRevocation{RecipientEmail: recipientEmail})
}

func (f fixture) expectConfirmationsKept(notices []sentNotice) {
	f.T.Helper()
	for _, notice := range notices {
		testserver.ExpectEqual(f.T, "response", f.getNotification(notice.request.ID).InstitutionResponse, new(oapi.InstitutionResponseUpdated))
		f.expectOpenLink(notice.path)
	}
}

func TestMisdirectedNoticesAreCountedByAddress(t *testing.T) {
	f := startFixture(t)
	created := f.createMisdirection()

	actual := testserver.Decode[oapi.MisdirectedNotices](f.admin.Get(getInstitutionPath(f.bank.ID) + "/misdirected-notices"))
	testserver.ExpectEqual(t, "misdirected notices", actual, oapi.MisdirectedNotices{NoticeCount: 5, Recipients: []oapi.MisdirectedRecipient{
		{RecipientEmail: f.bank.Email, NoticeCount: 4, ResponseCount: 4},
		{RecipientEmail: created.mistypedEmail, NoticeCount: 1},
	}})
}

func TestRevokingOneAddressKeepsTheConfirmationsOfAnother(t *testing.T) {
	f := startFixture(t)
	created := f.createMisdirection()

	testserver.ExpectEqual(t, "noticeCount", testserver.Decode[oapi.NoticeCount](f.postAddressRevocation(&created.mistypedEmail)).NoticeCount, 1)
	f.expectClosedLink(created.mistyped.path)
	f.expectConfirmationsKept(created.confirmed)
}

func TestRevocationNeedsAnAddressWhenThereAreSeveral(t *testing.T) {
	f := startFixture(t)
	created := f.createMisdirection()

	f.postAddressRevocation(nil).ExpectError(http.StatusUnprocessableEntity, apperror.ValidationFailed)
	f.expectConfirmationsKept(created.confirmed)
}

func TestInstitutionListMarksLiveLinksAtAnEarlierAddress(t *testing.T) {
	f := startFixture(t)
	f.sendNotice()
	f.sendNoticeTo(f.correctBankEmail())

	countByName := map[string]int{}
	for _, item := range testserver.Decode[oapi.AdminInstitutionPage](f.admin.Get("/admin/institutions")).Items {
		countByName[item.Name] = *item.MisdirectedNoticeCount
	}
	testserver.ExpectEqual(t, "counts", countByName, map[string]int{"City Water": 0, "Harbour Bank": 1})
}

func TestRevokingOneNoticeClosesOnlyItsLink(t *testing.T) {
	f := startFixture(t)
	revoked, other := f.sendNotice(), f.sendNoticeTo(f.bank.Email)
	notification := testserver.Decode[oapi.Notification](f.postNoticeAction(revoked.request.ID, "revoke", nil))

	testserver.ExpectEqual(t, "failureCause", notification.FailureCause, new(oapi.FailureCauseLinkRevoked))
	f.expectClosedLink(revoked.path)
	f.expectOpenLink(other.path)
}

func TestRepeatedRevocationAddsNoEvent(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNotice().request.ID
	f.postNoticeAction(requestID, "revoke", nil).ExpectSuccess()
	f.postNoticeAction(requestID, "revoke", nil).ExpectSuccess()
	testserver.ExpectEqual(t, "notice_revoked events", len(selectAuditEvents(f.admin.GetReview(requestID), oapi.AuditActionNoticeRevoked)), 1)
}

func TestRevocationStopsTheRetries(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	f.postNoticeAction(queued.RequestID, "revoke", nil).ExpectSuccess()
	f.updateWaitingJob(runJobNow)
	f.waitForIdleJobs()
	testserver.ExpectEqual(t, "SMTP attempts", f.SMTP.CountAttempts(f.bank.Email), 1)
}

func TestLinkRevokedMidSendNeverOpens(t *testing.T) {
	f := startFixture(t)
	request := f.approveRequestToHangingBank()
	f.postNoticeAction(request.ID, "revoke", nil).ExpectSuccess()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.waitForIdleJobs()

	f.expectClosedLink(noticePathPattern.FindString(f.waitForEmailTo(f.bank.Email, 1).Text))
	testserver.ExpectEqual(t, "failureCause", f.getNotification(request.ID).FailureCause, new(oapi.FailureCauseLinkRevoked))
}

func TestOnlyAdminsSeeADiscardedResponseInTheTimeline(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.respondToNotice(notice.path, "customer_not_found", "").ExpectSuccess()
	correctedEmail := f.correctBankEmail()
	f.postNoticeAction(notice.request.ID, "revoke", oapi.NotificationRevocation{Resend: new(true)}).ExpectSuccess()
	f.respondToNotice(noticePathPattern.FindString(f.waitForEmailTo(correctedEmail, 1).Text), "updated", "").ExpectSuccess()

	requesterEvents := selectAuditEvents(f.requester.GetRequest(notice.request.ID), oapi.AuditActionInstitutionResponded)
	if len(requesterEvents) != 1 || *requesterEvents[0].InstitutionResponse != oapi.InstitutionResponseUpdated {
		t.Errorf("requester's events = %+v", requesterEvents)
	}
	adminEvents := selectAuditEvents(f.admin.GetReview(notice.request.ID), oapi.AuditActionInstitutionResponded)
	testserver.ExpectEqual(t, "isDiscarded", []*bool{adminEvents[0].IsDiscarded, adminEvents[1].IsDiscarded}, []*bool{new(true), nil})
}

func TestResponseDisappearsWithAnUnconfirmedLink(t *testing.T) {
	f := startFixture(t)
	failed := f.respondToFailedNotice()
	f.correctBankEmail()
	expectNoResponse(t, f.requester.GetRequest(failed.RequestID))
}
