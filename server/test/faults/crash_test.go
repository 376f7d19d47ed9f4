//go:build extended

package faults_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// killDuringCall kills the server while call's transaction waits to write to table, and restarts it.
func (d *deployment) killDuringCall(table string, call func() testserver.Response) {
	d.t.Helper()
	resumeCall := d.pauseCall(table, call)
	d.getServer().Kill()
	testserver.ExpectEqual(d.t, "status of the interrupted call", resumeCall().StatusCode, http.StatusBadGateway)
	d.startServer()
}

// killDuringSend kills the server while it sends the bank's email. The sink then accepts again.
func (d *deployment) killDuringSend() uuid.UUID {
	d.t.Helper()
	requestID := d.approveRequestWithMode(smtpsink.Hang)
	d.getServer().Kill()
	d.smtp.ResetModes()
	d.skipRescueDelay()
	return requestID
}

func TestUploadKilledBeforeItsCommitCanBeRepeated(t *testing.T) {
	d := startDeployment(t)
	requestID, content := uuid.New(), samplefile.JPEG()

	d.killDuringCall("documents", func() testserver.Response {
		return d.requester.PostFile(getUploadPath(requestID), "bill.jpg", content)
	})

	testserver.ExpectEqual(t, "number of drafts", d.countRows("requests"), 0)
	expectDocumentContent(d.requester, d.requester.UploadDocument(requestID, content).ID, content)
}

func TestSubmitKilledBeforeItsCommitCanBeRepeated(t *testing.T) {
	d := startDeployment(t)
	submission := d.requester.PrepareSubmission(d.bank.ID)

	d.killDuringCall("audit_events", func() testserver.Response { return d.requester.Post("/requests", submission) })

	testserver.ExpectEqual(t, "number of drafts", d.countRows("requests WHERE status = 'draft'"), 1)
	testserver.ExpectEqual(t, "status", d.requester.Submit(submission).Status, oapi.RequestStatusPending)
	d.expectConsistentRequests()
}

func TestApprovalKilledBeforeItsCommitSendsNothingUntilRepeated(t *testing.T) {
	d := startDeployment(t)
	requestID := d.admin.OpenRequest(d.submitRequest()).ID

	d.killDuringCall("audit_events", func() testserver.Response {
		return d.admin.Post(testserver.GetReviewPath(requestID)+"/approve", oapi.Approval{ExpectedVersion: 1})
	})

	testserver.ExpectEqual(t, "status", d.admin.GetReview(requestID).Status, oapi.RequestStatusInReview)
	testserver.ExpectEqual(t, "number of email jobs", d.countRows("river_job WHERE kind LIKE '%email'"), 0)
	d.admin.ApproveRequest(requestID)
	d.expectSentOnce(requestID)
}

func TestEmailKilledDuringItsSendIsSentAfterTheRestart(t *testing.T) {
	d := startDeployment(t)
	requestID := d.killDuringSend()

	d.startServer()

	d.expectSentOnce(requestID)
}

func TestEmailKilledOnItsLastAttemptFailsAndCanBeResent(t *testing.T) {
	d := startDeployment(t)
	requestID := d.killDuringSend()
	d.executeSQL("UPDATE river_job SET attempt = max_attempts WHERE kind = 'institution_email'")

	d.startServer()
	d.waitForNoRows("river_job WHERE kind = 'institution_email' AND state <> 'discarded'")
	d.runPeriodicJob("fail_abandoned_notifications")

	notification := d.waitForOutcome(requestID)
	testserver.ExpectEqual(t, "failure cause", notification.FailureCause, new(oapi.FailureCauseInterrupted))
	d.resendNotification(notification)
	d.expectSentOnce(requestID)
}
