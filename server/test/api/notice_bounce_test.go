package api_test

import (
	"strings"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestBounceAddsNoticeToFailedListWithItsReason(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()

	testserver.ExpectEqual(t, "isKnown", f.recordBounce(getMessageID(notice.email)), true)

	f.expectFailedCount(1)
	testserver.ExpectEqual(t, "lastError", f.getNotification(notice.request.ID).LastError, new(bounceReason))
}

func TestRequesterSeesBounceWithoutItsReason(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()

	f.recordBounce(getMessageID(notice.email))

	request := f.requester.GetRequest(notice.request.ID)
	notification := request.Notifications[0]
	testserver.ExpectEqual(t, "status", notification.Status, oapi.NotificationStatusFailed)
	testserver.ExpectEqual(t, "failureCause", notification.FailureCause, new(oapi.FailureCauseBounced))
	testserver.ExpectEqual(t, "sentAt", notification.SentAt, nil)
	testserver.ExpectEqual(t, "lastError", notification.LastError, nil)
	testserver.ExpectEqual(t, "email_failed events", len(selectAuditEvents(request, oapi.AuditActionEmailFailed)), 1)
}

func TestBounceClosesTheLinkAndDiscardsItsResponse(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.respondToNotice(notice.path, "updated", "Done").ExpectSuccess()
	f.recordBounce(getMessageID(notice.email))

	f.expectClosedLink(notice.path)
	expectNoResponse(t, f.requester.GetRequest(notice.request.ID))
}

func TestBouncedLinkStaysClosedAfterAResendToTheSameAddress(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.recordBounce(getMessageID(notice.email))
	f.postNoticeAction(notice.request.ID, "resend", nil).ExpectSuccess()

	f.expectOpenLink(noticePathPattern.FindString(f.waitForEmailTo(f.bank.Email, 2).Text))
	f.expectClosedLink(notice.path)
}

func TestRepeatedBounceChangesNothing(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.recordBounce(getMessageID(notice.email))
	f.postNoticeAction(notice.request.ID, "dismiss", nil).ExpectSuccess()
	expected := f.admin.GetReview(notice.request.ID)

	testserver.ExpectEqual(t, "isKnown", f.recordBounce(getMessageID(notice.email)), true)
	actual := f.admin.GetReview(notice.request.ID)
	testserver.ExpectEqual(t, "notifications", actual.Notifications, expected.Notifications)
	testserver.ExpectEqual(t, "auditEvents", actual.AuditEvents, expected.AuditEvents)
}

func TestMessageIDGuessedFromTheNotificationIsUnknown(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	sent := f.getNotification(notice.request.ID)
	guessedID := strings.Replace(getMessageID(notice.email), sent.DeliveryID.String(), sent.ID.String(), 1)

	testserver.ExpectEqual(t, "isKnown", f.recordBounce(guessedID), false)
	testserver.ExpectEqual(t, "notification", f.getNotification(notice.request.ID), sent)
}

func TestBounceBeforeTheRelaysReplyIsNotOverwritten(t *testing.T) {
	f := startFixture(t)
	request := f.approveRequestToHangingBank()
	f.recordBounce(*f.getNotification(request.ID).ProviderMessageID)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.waitForIdleJobs()

	notification := f.getNotification(request.ID)
	testserver.ExpectEqual(t, "failureCause", notification.FailureCause, new(oapi.FailureCauseBounced))
	testserver.ExpectEqual(t, "attempts", notification.Attempts, 1)
}

func TestLateBounceFromAnEarlierAddressLeavesTheResendSent(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	correctedEmail := f.correctBankEmail()
	f.postNoticeAction(notice.request.ID, "resend", nil).ExpectSuccess()
	f.waitForDelivery(notice.request.ID, oapi.NotificationStatusSent)
	f.recordBounce(getMessageID(notice.email))

	notification := f.getNotification(notice.request.ID)
	testserver.ExpectEqual(t, "status", notification.Status, oapi.NotificationStatusSent)
	testserver.ExpectEqual(t, "first delivery's cause", (*notification.Deliveries)[0].FailureCause, new(oapi.FailureCauseBounced))
	f.expectOpenLink(noticePathPattern.FindString(f.waitForEmailTo(correctedEmail, 1).Text))
	f.expectFailedCount(0)
}

func TestBouncedResendKeepsTheResponseToTheFirstEmail(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.respondToNotice(notice.path, "updated", "Done").ExpectSuccess()
	f.postNoticeAction(notice.request.ID, "resend", nil).ExpectSuccess()
	f.recordBounce(getMessageID(f.waitForEmailTo(f.bank.Email, 2)))

	testserver.ExpectEqual(t, "institutionNote", f.getNotification(notice.request.ID).InstitutionNote, new("Done"))
}

func TestBounceAfterAccountDeletionStoresNoReason(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	deleteAccount(f.requester).ExpectSuccess()
	f.recordBounce(getMessageID(notice.email))

	testserver.ExpectEqual(t, "tables with the reason", findTablesContaining(t, f.Server, bounceReason), []string{})
	f.expectFailedCount(0)
}

func TestSentNoticeReportsWhetherBouncesAreRead(t *testing.T) {
	f := startFixture(t)
	untracked := f.sendNotice()
	f.Notices.ReadsBounces = true
	tracked := f.sendNotice()

	testserver.ExpectEqual(t, "before", f.requester.GetRequest(untracked.request.ID).Notifications[0].IsBounceTracked, new(false))
	testserver.ExpectEqual(t, "after", f.requester.GetRequest(tracked.request.ID).Notifications[0].IsBounceTracked, new(true))
}
