package faults_test

import (
	"net/http"
	"testing"

	"github.com/coder/websocket"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// waitForDatabaseRecovery returns once the server's pool holds no dropped connection.
func (d *deployment) waitForDatabaseRecovery() {
	d.t.Helper()
	// Each failed call discards one dropped connection, but a successful one may have taken a new connection.
	successCount := 0
	testserver.WaitUntil(d.t, "consecutive calls succeed", func() bool {
		successCount++
		if !d.requester.Get("/me").IsSuccess() {
			successCount = 0
		}
		return successCount == 10
	})
}

func TestSubmitThatLosesItsConnectionFailsAndCanBeRepeated(t *testing.T) {
	d := startDeployment(t)
	submission := d.requester.PrepareSubmission(d.bank.ID)
	submit := func() testserver.Response { return d.requester.Post("/requests", submission) }
	resumeCall := d.pauseCall("audit_events", submit)

	d.dropConnections()

	resumeCall().ExpectError(http.StatusInternalServerError, apperror.Internal)
	d.waitForSuccess(submit)
	d.expectConsistentRequests()
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	d := startDeployment(t)

	endOutage := d.startDatabaseOutage()

	d.createAnonymousClient().Get("/readyz").ExpectError(http.StatusServiceUnavailable, apperror.Unavailable)
	d.createAnonymousClient().Get("/healthz").ExpectSuccess()
	endOutage()
	d.waitForReadiness(http.StatusOK)
}

func TestDatabaseOutageDoesNotSignUsersOut(t *testing.T) {
	d := startDeployment(t)

	endOutage := d.startDatabaseOutage()

	d.requester.Get("/me").ExpectError(http.StatusInternalServerError, apperror.Internal)
	endOutage()
	d.waitForSuccess(func() testserver.Response { return d.requester.Get("/me") })
}

func TestWorkersResumeAfterADatabaseOutage(t *testing.T) {
	d := startDeployment(t)
	requestID := d.submitRequest()
	endOutage := d.startDatabaseOutage()
	d.waitForReadiness(http.StatusServiceUnavailable)

	endOutage()

	d.waitForDatabaseRecovery()
	d.admin.ApproveRequest(requestID)
	d.expectSentOnce(requestID)
}

func TestEmailAcceptedDuringADatabaseOutageIsNotRepeated(t *testing.T) {
	d := startDeployment(t)
	requestID := d.approveRequestWithMode(smtpsink.Hang)
	endOutage := d.startDatabaseOutage()

	d.smtp.ResetModes()
	_, err := d.smtp.WaitForMessages(testserver.CreateWaitContext(t), d.bank.Email, 1)
	testserver.RequireNoError(t, err)
	endOutage()

	d.waitForDatabaseRecovery()
	d.expectSentOnce(requestID)
}

func TestLiveUpdatesResumeAfterDroppedConnections(t *testing.T) {
	d := startDeployment(t)
	admin := d.connectDirectly(d.admin, d.getServer().URL)
	socket := admin.OpenEventSocket()

	d.dropConnections()

	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), websocket.StatusServiceRestart)
	d.waitForDatabaseRecovery()
	socket = admin.OpenEventSocket()
	requestID := d.submitRequest()
	testserver.ExpectEqual(t, "changed request", socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, &requestID)
}
