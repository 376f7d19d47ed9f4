package api_test

import (
	"net/http"
	"strings"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestReissueSendsTheNewReference(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNoticeWithReference().request.ID

	f.reissueNotice(requestID, " "+correctedReference+" ")

	expectSubstrings(t, f.waitForEmailTo(f.bank.Email, 2).Text, "Was: "+mistypedReference, "Now: "+correctedReference, "48 Alder Grove")
	testserver.ExpectEqual(t, "customerReference", f.getMoveNotification(requestID).CustomerReference, new(correctedReference))
}

func TestReissueClearsTheResponse(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()
	f.respondToNotice(sent.path, "customer_not_found", "No such account.").ExpectSuccess()

	f.reissueNotice(sent.request.ID, correctedReference)

	row := f.getMoveNotification(sent.request.ID)
	testserver.ExpectEqual(t, "institutionResponse", row.InstitutionResponse, nil)
	testserver.ExpectEqual(t, "progress", row.Progress, oapi.ProgressWaiting)
	testserver.ExpectEqual(t, "notifications", f.requester.GetRequest(sent.request.ID).Notifications, []oapi.Notification{row.Notification})
}

func TestReissuedNoticeCanBeConfirmed(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNoticeWithReference().request.ID
	f.reissueNotice(requestID, correctedReference)
	f.respondToNotice(getNoticePath(f.getLastEmailTo(f.bank.Email)), "updated", "")
	testserver.ExpectEqual(t, "progress", f.getMoveNotification(requestID).Progress, oapi.ProgressDone)
}

func TestReplacedNoticePageIsReadOnly(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()
	f.reissueNotice(sent.request.ID, correctedReference)

	page := f.getNoticePage(sent.path)
	expectNoticePage(t, page, http.StatusOK, "This notice was replaced")
	expectNoSubstrings(t, string(page.Body), "Genuine", "institutionResponse", "Alder Grove", correctedReference)
	expectNoticePage(t, f.respondToNotice(sent.path, "updated", ""), http.StatusConflict, "Your answer was not sent")
	expectNoResponse(t, f.requester.GetRequest(sent.request.ID))
}

func TestConcurrentRepeatsOfAReissueSendOneEmail(t *testing.T) {
	f := startFixture(t)
	noticeID := f.getMoveNotification(f.sendNoticeWithReference().request.ID).ID
	responses := testserver.RepeatConcurrently(2, func(int) testserver.Response { return f.postReissue(noticeID, correctedReference) })
	first, second := testserver.Decode[oapi.MoveNotification](responses[0]), testserver.Decode[oapi.MoveNotification](responses[1])
	testserver.ExpectEqual(t, "id", second.ID, first.ID)
	testserver.ExpectEqual(t, "reissuesLeft", second.ReissuesLeft, 1)
	f.expectBankEmailCount(2)
}

func TestReissueOfAReplacedNoticeIsRefused(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNoticeWithReference().request.ID
	noticeID := f.getMoveNotification(requestID).ID
	f.reissueNotice(requestID, correctedReference)
	f.postReissue(noticeID, "999").ExpectError(http.StatusConflict, apperror.NoticeSuperseded)
}

func TestThirdReissueIsRefused(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNoticeWithReference().request.ID
	f.reissueNotice(requestID, "111")
	second := f.reissueNotice(requestID, "222")

	testserver.ExpectEqual(t, "reissuesLeft", second.ReissuesLeft, 0)
	f.postReissue(second.ID, "333").ExpectError(http.StatusConflict, apperror.ReissueLimitReached)
}

func TestConfirmedNoticeCannotBeReissued(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()
	f.respondToNotice(sent.path, "updated", "")
	f.postReissue(f.getMoveNotification(sent.request.ID).ID, correctedReference).ExpectError(http.StatusConflict, apperror.NoticeConfirmed)
}

func TestRevokedNoticeCannotBeReissued(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNoticeWithReference().request.ID
	f.postNoticeAction(requestID, "revoke", nil).ExpectSuccess()
	f.postReissue(f.getMoveNotification(requestID).ID, correctedReference).ExpectError(http.StatusConflict, apperror.InvalidStatus)
}

func TestReissueValidatesItsReference(t *testing.T) {
	f := startFixture(t)
	noticeID := f.getMoveNotification(f.sendNoticeWithReference().request.ID).ID
	f.postReissue(noticeID, "  ").ExpectFieldError("customerReference", apperror.FieldRequired)
	f.postReissue(noticeID, strings.Repeat("1", 65)).ExpectFieldError("customerReference", apperror.FieldTooLong)
}

func TestReissueWaitsForTheEmailThatIsBeingSent(t *testing.T) {
	f := startFixture(t)
	request := f.approveRequestToHangingBank()
	f.postReissue(f.getMoveNotification(request.ID).ID, correctedReference).ExpectSuccess()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	expectSubstrings(t, f.waitForEmailTo(f.bank.Email, 2).Text, correctedReference)
}

func TestBouncedReissueKeepsTheEarlierResponseInTheTimeline(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()
	f.respondToNotice(sent.path, "customer_not_found", "")
	f.reissueNotice(sent.request.ID, correctedReference)
	f.recordBounce(getMessageID(f.getLastEmailTo(f.bank.Email)))

	events := selectAuditEvents(f.requester.GetRequest(sent.request.ID), oapi.AuditActionInstitutionResponded)
	testserver.ExpectEqual(t, "institution_responded events", len(events), 1)
}

func TestReissueThatRacesAccountDeletionLeavesNoReferenceInADeletedAccount(t *testing.T) {
	f := startFixture(t)
	noticeID := f.getMoveNotification(f.sendNoticeWithReference().request.ID).ID
	var deletion testserver.Response
	testserver.RunConcurrently(
		func() { f.postReissue(noticeID, correctedReference) },
		func() { deletion = deleteAccount(f.requester) },
	)
	f.waitForIdleJobs()
	if !deletion.IsSuccess() {
		deletion.ExpectError(http.StatusConflict, apperror.DeletionBlockedEmailsQueued)
		deleteAccount(f.requester).ExpectSuccess()
	}
	testserver.ExpectEqual(t, "table count", len(findTablesContaining(t, f.Server, correctedReference)), 0)
}

func TestExportHasTheReissuedReference(t *testing.T) {
	f := startFixture(t)
	f.reissueNotice(f.sendNoticeWithReference().request.ID, correctedReference)
	expectSubstrings(t, string(downloadExport(t, f.requester)["requests.json"]), mistypedReference, correctedReference)
}
