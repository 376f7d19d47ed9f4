package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/bounce"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

const bounceReason = "5.1.1 unknown user"

// getNotification returns the admin's view of the request's only notice.
func (f fixture) getNotification(requestID uuid.UUID) oapi.Notification {
	f.T.Helper()
	return f.admin.GetReview(requestID).Notifications[0]
}

// postNoticeAction calls resend, revoke or dismiss on the request's only notice.
func (f fixture) postNoticeAction(requestID uuid.UUID, action string, body any) testserver.Response {
	f.T.Helper()
	return f.admin.Post("/admin/notifications/"+f.getNotification(requestID).ID.String()+"/"+action, body)
}

// sendNoticeTo sends a notice of a new requester to the bank, whose current address is recipient.
func (f fixture) sendNoticeTo(recipient string) sentNotice {
	f.T.Helper()
	request := f.admin.ApproveRequest(f.CreateUser("Sam Reed").SubmitRequest(f.bank.ID).ID)
	f.waitForDelivery(request.ID, oapi.NotificationStatusSent)
	emails := f.SMTP.ListMessagesTo(recipient)
	email := emails[len(emails)-1]
	return sentNotice{request: request, email: email, path: noticePathPattern.FindString(email.Text)}
}

// failNoticeTo returns a failed notice of a new requester, which no other test notice supersedes.
func (f fixture) failNoticeTo(institution oapi.AdminInstitution) oapi.Notification {
	f.T.Helper()
	f.SMTP.SetRecipientMode(institution.Email, smtpsink.Fail)
	defer f.SMTP.SetRecipientMode(institution.Email, smtpsink.Accept)
	request := f.admin.ApproveRequest(f.CreateUser("Sam Reed").SubmitRequest(institution.ID).ID)
	return f.waitForDelivery(request.ID, oapi.NotificationStatusFailed)
}

func getMessageID(email smtpsink.Message) string {
	return strings.Trim(email.Header.Get("Message-ID"), "<>")
}

func (f fixture) recordBounce(messageID string) (isKnown bool) {
	f.T.Helper()
	isKnown, err := f.Notices.RecordBounce(f.T.Context(), bounce.Report{MessageID: messageID, Reason: bounceReason})
	testserver.RequireNoError(f.T, err)
	return isKnown
}

// expectFailedCount checks the failed list and the queue's count of it.
func (f fixture) expectFailedCount(expected int) {
	f.T.Helper()
	testserver.ExpectEqual(f.T, "failed list length", len(f.listFailedEmails("").Items), expected)
	counts := testserver.Decode[oapi.QueueCounts](f.admin.Get("/admin/requests/counts"))
	testserver.ExpectEqual(f.T, "failedEmails", counts.FailedEmails, expected)
}

func (f fixture) expectClosedLink(path string) {
	f.T.Helper()
	testserver.ExpectEqual(f.T, "status of the link", f.getNoticePage(path).StatusCode, http.StatusNotFound)
}

func (f fixture) expectOpenLink(path string) {
	f.T.Helper()
	testserver.ExpectEqual(f.T, "status of the link", f.getNoticePage(path).StatusCode, http.StatusOK)
}

// expectNoResponse checks the notification and the timeline.
func expectNoResponse(t testing.TB, request oapi.RequestDetail) {
	t.Helper()
	notification := request.Notifications[0]
	if notification.InstitutionResponse != nil || notification.InstitutionNote != nil || notification.RespondedAt != nil {
		t.Errorf("notification = %+v, expected no response", notification)
	}
	testserver.ExpectEqual(t, "institution_responded events", len(selectAuditEvents(request, oapi.AuditActionInstitutionResponded)), 0)
}

// approveRequestToHangingBank returns while the first attempt waits for the relay's reply.
func (f fixture) approveRequestToHangingBank() oapi.RequestDetail {
	f.T.Helper()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Hang)
	request := f.approveRequestToBank()
	testserver.RequireNoError(f.T, f.SMTP.WaitForAttempts(testserver.CreateWaitContext(f.T), f.bank.Email, 1))
	return request
}
