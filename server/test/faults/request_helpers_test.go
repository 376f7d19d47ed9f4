//go:build extended

package faults_test

import (
	"bytes"
	"errors"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func getUploadPath(requestID uuid.UUID) string {
	return testserver.GetRequestPath(requestID) + "/documents"
}

func (d *deployment) submitRequest() uuid.UUID {
	d.t.Helper()
	return d.requester.SubmitRequest(d.bank.ID).ID
}

// approveRequestWithMode approves a request to the bank, whose mail server answers in mode.
func (d *deployment) approveRequestWithMode(mode smtpsink.Mode) uuid.UUID {
	d.t.Helper()
	d.smtp.SetRecipientMode(d.bank.Email, mode)
	requestID := d.admin.ApproveRequest(d.submitRequest()).ID
	d.waitForAttempts(d.bank.Email, 1)
	return requestID
}

func (d *deployment) waitForAttempts(recipient string, count int) {
	d.t.Helper()
	testserver.RequireNoError(d.t, d.smtp.WaitForAttempts(testserver.CreateWaitContext(d.t), recipient, count))
}

// waitForOutcome returns the request's only notification once it is sent or failed.
func (d *deployment) waitForOutcome(requestID uuid.UUID) oapi.Notification {
	d.t.Helper()
	d.waitForNoRows("notice_states WHERE request_id = $1 AND status = 'queued'", requestID)
	// Just after an outage, the call can still get one of the pool's dropped connections.
	response := d.waitForSuccess(func() testserver.Response { return d.admin.Get(testserver.GetReviewPath(requestID)) })
	return testserver.Decode[oapi.RequestDetail](response).Notifications[0]
}

// expectSentOnce waits for the bank's email, and returns its notification.
func (d *deployment) expectSentOnce(requestID uuid.UUID) oapi.Notification {
	d.t.Helper()
	notification := d.waitForOutcome(requestID)
	testserver.ExpectEqual(d.t, "notification status", notification.Status, oapi.NotificationStatusSent)
	testserver.ExpectEqual(d.t, "number of emails", len(d.smtp.ListMessagesTo(d.bank.Email)), 1)
	return notification
}

func (d *deployment) resendNotification(notification oapi.Notification) {
	d.t.Helper()
	d.admin.Post("/admin/notifications/"+notification.ID.String()+"/resend", struct{}{}).ExpectSuccess()
}

func (d *deployment) waitForReadiness(status int) {
	d.t.Helper()
	testserver.WaitUntil(d.t, "/readyz answers "+http.StatusText(status), func() bool {
		return d.createAnonymousClient().Get("/readyz").StatusCode == status
	})
}

// waitForSuccess repeats call, as a user would, and returns its first successful response.
func (d *deployment) waitForSuccess(call func() testserver.Response) testserver.Response {
	d.t.Helper()
	var response testserver.Response
	testserver.WaitUntil(d.t, "the call gets no server error", func() bool {
		response = call()
		return response.StatusCode < http.StatusInternalServerError
	})
	return response.ExpectSuccess()
}

// countStagedFiles counts the uploads that are in progress or were interrupted.
func (d *deployment) countStagedFiles() int {
	d.t.Helper()
	entries, err := os.ReadDir(filepath.Join(d.environment["STORAGE_DIRECTORY"], "staging"))
	if !errors.Is(err, fs.ErrNotExist) {
		testserver.RequireNoError(d.t, err)
	}
	return len(entries)
}

func expectDocumentContent(client *testserver.Client, documentID uuid.UUID, expected []byte) {
	client.T.Helper()
	if actual := client.Get("/documents/" + documentID.String() + "/content").ExpectSuccess().Body; !bytes.Equal(actual, expected) {
		client.T.Errorf("document %s has %d bytes that differ from the %d uploaded", documentID, len(actual), len(expected))
	}
}

func expectSubstring(t *testing.T, content, substring string) {
	t.Helper()
	if !strings.Contains(content, substring) {
		t.Errorf("%q is missing from:\n%s", substring, content)
	}
}
