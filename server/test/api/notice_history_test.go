package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestSentNoticeIsResentWithItsLinkAndANewMessageID(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.postNoticeAction(notice.request.ID, "resend", nil).ExpectSuccess()

	second := f.waitForEmailTo(f.bank.Email, 2)
	expectSubstrings(t, second.Text, notice.path)
	expectNoSubstrings(t, getMessageID(second), getMessageID(notice.email))
	f.expectOpenLink(notice.path)
}

func TestResendingASentNoticeToAnotherAddressClosesItsLink(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.respondToNotice(notice.path, "updated", "").ExpectSuccess()
	correctedEmail := f.correctBankEmail()
	f.postNoticeAction(notice.request.ID, "resend", nil).ExpectSuccess()
	f.waitForEmailTo(correctedEmail, 1)

	f.expectClosedLink(notice.path)
	expectNoResponse(t, f.requester.GetRequest(notice.request.ID))
}

func TestRepeatedResendAfterALostResponseSendsNothing(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNotice().request.ID
	body := oapi.Resend{ExpectedDeliveryID: f.getNotification(requestID).DeliveryID}
	f.postNoticeAction(requestID, "resend", body).ExpectSuccess()
	f.waitForDelivery(requestID, oapi.NotificationStatusSent)
	f.postNoticeAction(requestID, "resend", body).ExpectError(http.StatusConflict, apperror.InvalidStatus)
}

func TestNoticeThatIsBeingSentCannotBeResent(t *testing.T) {
	f := startFixture(t)
	request := f.approveRequestToHangingBank()
	defer f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.postNoticeAction(request.ID, "resend", nil).ExpectError(http.StatusConflict, apperror.InvalidStatus)
}

func TestResendReplacesAWaitingRetry(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.postNoticeAction(queued.RequestID, "resend", nil).ExpectSuccess()
	f.waitForDelivery(queued.RequestID, oapi.NotificationStatusSent)
	f.updateWaitingJob(runJobNow)
	f.waitForIdleJobs()

	testserver.ExpectEqual(t, "email count", len(f.SMTP.ListMessagesTo(f.bank.Email)), 1)
	f.expectFailedCount(0)
}

func TestReviewHasRecipientAndErrorOfRetryingDelivery(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	testserver.ExpectEqual(t, "recipientEmail", queued.RecipientEmail, &f.bank.Email)
	if queued.FailureCause == nil || queued.LastError == nil || queued.NextAttemptAt == nil {
		t.Errorf("notification = %+v", queued)
	}
}

func TestEachRecipientOfANoticeKeepsItsOwnDelivery(t *testing.T) {
	f := startFixture(t, withDefaultRetryDelays)
	queued := f.queueNoticeForRetry()
	correctedEmail := f.correctBankEmail()
	f.updateWaitingJob(runJobNow)

	var history [][]any
	for _, delivery := range *f.waitForDelivery(queued.RequestID, oapi.NotificationStatusSent).Deliveries {
		history = append(history, []any{delivery.Kind, *delivery.RecipientEmail, delivery.Status})
	}
	testserver.ExpectEqual(t, "deliveries", history, [][]any{
		{oapi.DeliveryKindInitial, f.bank.Email, oapi.NotificationStatusFailed},
		{oapi.DeliveryKindResend, correctedEmail, oapi.NotificationStatusSent},
	})
	f.expectFailedCount(0)
}

func TestRequesterSeesNoDelivery(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNotice().request.ID
	body := string(f.requester.Get(testserver.GetRequestPath(requestID)).Body)
	expectNoSubstrings(t, body, "deliveries", "needsAttention", f.getNotification(requestID).DeliveryID.String())
}

func TestNoticeKeepsItsLabelsWhenTheInstitutionChanges(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): "00482211"}
	notice := f.sendNoticeFor(submission)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Name: new("Quay Savings"), ReferenceLabel: new("IBAN")})

	expectSubstrings(t, notice.email.Text, "Account number")
	expectNoticePage(t, f.getNoticePage(notice.path), http.StatusOK, "Harbour Bank", "Account number")
}

func TestReferenceWithoutAStoredLabelGetsTheInstitutionsLabel(t *testing.T) {
	f := startFixture(t)
	request := f.submitBankReference()
	_, err := f.Database.Pool.Exec(t.Context(), "UPDATE request_versions SET reference_labels = '{}'")
	testserver.RequireNoError(t, err)
	f.admin.ApproveRequest(request.ID)
	expectSubstrings(t, f.waitForEmailTo(f.bank.Email, 1).Text, "Account number", "00482211")
}

func TestAccountDeletionKeepsTheResponseInTheTimeline(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.respondToNotice(notice.path, "contact_required", "Call us").ExpectSuccess()
	deleteAccount(f.requester).ExpectSuccess()

	event := selectAuditEvents(f.admin.GetReview(notice.request.ID), oapi.AuditActionInstitutionResponded)[0]
	testserver.ExpectEqual(t, "institutionResponse", event.InstitutionResponse, new(oapi.InstitutionResponseContactRequired))
}
