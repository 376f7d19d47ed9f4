package api_test

import (
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

var noticePathPattern = regexp.MustCompile(`/notices/[0-9A-Z-]{34}`)

// sentNotice is an approved request whose email to the bank is recorded as sent.
type sentNotice struct {
	request oapi.RequestDetail
	email   smtpsink.Message
	path    string
}

func (n sentNotice) getToken() string { return strings.TrimPrefix(n.path, "/notices/") }

func (f fixture) approveRequestToBank() oapi.RequestDetail {
	f.T.Helper()
	return f.admin.ApproveRequest(f.requester.SubmitRequest(f.bank.ID).ID)
}

func (f fixture) sendNotice() sentNotice {
	f.T.Helper()
	return f.sendNoticeFor(f.requester.PrepareSubmission(f.bank.ID))
}

func (f fixture) sendNoticeFor(submission oapi.Submission) sentNotice {
	f.T.Helper()
	request := f.admin.ApproveRequest(f.requester.Submit(submission).ID)
	f.waitForDelivery(request.ID, oapi.NotificationStatusSent)
	email := f.waitForEmailTo(f.bank.Email, 1)
	return sentNotice{request: request, email: email, path: noticePathPattern.FindString(email.Text)}
}

// failNotice returns a notification to the bank that has used all its attempts. The sink then accepts again.
func (f fixture) failNotice(mode smtpsink.Mode) oapi.Notification {
	f.T.Helper()
	f.SMTP.SetRecipientMode(f.bank.Email, mode)
	notification := f.waitForDelivery(f.approveRequestToBank().ID, oapi.NotificationStatusFailed)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	return notification
}

// waitForDelivery waits until every notification of the request has status, and returns the admin's view of one.
func (f fixture) waitForDelivery(requestID uuid.UUID, status oapi.NotificationStatus) oapi.Notification {
	f.T.Helper()
	var notifications []oapi.Notification
	testserver.WaitUntil(f.T, "every notification is "+string(status), func() bool {
		notifications = f.admin.GetReview(requestID).Notifications
		return !slices.ContainsFunc(notifications, func(n oapi.Notification) bool { return n.Status != status })
	})
	return notifications[0]
}

// waitForEmailTo returns the recipient's email at position, counted from 1.
func (f fixture) waitForEmailTo(recipient string, position int) smtpsink.Message {
	f.T.Helper()
	messages, err := f.SMTP.WaitForMessages(testserver.CreateWaitContext(f.T), recipient, position)
	testserver.RequireNoError(f.T, err)
	return messages[position-1]
}

// waitForIdleJobs returns once no job is left, so that a test can assert that an email was not sent.
func (f fixture) waitForIdleJobs() {
	f.T.Helper()
	testserver.WaitUntil(f.T, "every job is finalized", func() bool {
		var hasLiveJob bool
		const query = "SELECT EXISTS (SELECT 1 FROM river_job WHERE finalized_at IS NULL AND kind LIKE '%email')"
		testserver.RequireNoError(f.T, f.Database.Pool.QueryRow(f.T.Context(), query).Scan(&hasLiveJob))
		return !hasLiveJob
	})
}

func (f fixture) patchInstitution(id uuid.UUID, update oapi.InstitutionUpdate) oapi.AdminInstitution {
	f.T.Helper()
	return testserver.Decode[oapi.AdminInstitution](f.admin.Send(http.MethodPatch, getInstitutionPath(id), update))
}

func (f fixture) correctBankEmail() string {
	f.T.Helper()
	return f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Email: new(testserver.GenerateEmail())}).Email
}

func (f fixture) getNoticePage(path string) testserver.Response {
	f.T.Helper()
	return f.CreateAnonymousClient().Get(path)
}

func (f fixture) postNoticeForm(path string, form url.Values) testserver.Response {
	f.T.Helper()
	return f.CreateAnonymousClient().PostForm(path, form)
}

func (f fixture) respondToNotice(path, response, note string) testserver.Response {
	f.T.Helper()
	return f.postNoticeForm(path, url.Values{"institutionResponse": {response}, "institutionNote": {note}})
}

func getInstitutionPath(id uuid.UUID) string { return "/admin/institutions/" + id.String() }

func getResendPath(notification oapi.Notification) string {
	return "/admin/notifications/" + notification.ID.String() + "/resend"
}

func selectAuditEvents(request oapi.RequestDetail, action oapi.AuditAction) []oapi.AuditEvent {
	return slices.DeleteFunc(slices.Clone(request.AuditEvents), func(event oapi.AuditEvent) bool { return event.Action != action })
}

func expectSubstrings(t testing.TB, content string, substrings ...string) {
	t.Helper()
	for _, substring := range substrings {
		if !strings.Contains(content, substring) {
			t.Errorf("%q is missing from:\n%s", substring, content)
		}
	}
}

func expectNoSubstrings(t testing.TB, content string, substrings ...string) {
	t.Helper()
	for _, substring := range substrings {
		if strings.Contains(content, substring) {
			t.Errorf("%q appears in:\n%s", substring, content)
		}
	}
}

func expectNoticePage(t testing.TB, page testserver.Response, status int, substrings ...string) {
	t.Helper()
	testserver.ExpectEqual(t, "status", page.StatusCode, status)
	expectSubstrings(t, string(page.Body), substrings...)
}
