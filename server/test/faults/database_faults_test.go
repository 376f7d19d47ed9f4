//go:build extended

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

func TestSubmitThatLosesItsConnectionFailsAndCanBeRepeated(t *testing.T) {
	d := startDeployment(t)
	submission := d.requester.PrepareSubmission(d.bank.ID)
	submit := func() testserver.Response { return d.requester.Post("/requests", submission) }
	resumeCall := d.pauseCall("audit_events", submit)

	d.dropConnections()

	resumeCall().ExpectError(http.StatusInternalServerError, apperror.Internal)
	d.waitForSuccess(submit)
	testserver.ExpectEqual(t, "number of audit events", d.countRows("audit_events"), 1)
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
	requestID := d.admin.OpenRequest(d.submitRequest()).ID
	endOutage := d.startDatabaseOutage()
	d.waitForReadiness(http.StatusServiceUnavailable)

	endOutage()

	d.waitForSuccess(func() testserver.Response {
		return d.admin.Post(testserver.GetReviewPath(requestID)+"/approve", oapi.Approval{ExpectedVersion: 1})
	})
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

	d.expectSentOnce(requestID)
}

func TestLiveUpdatesResumeAfterDroppedConnections(t *testing.T) {
	d := startDeployment(t)
	admin := d.connectDirectly(d.admin, d.getServer().URL)
	socket := admin.OpenEventSocket()

	d.dropConnections()

	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), websocket.StatusServiceRestart)
	socket = admin.OpenEventSocket()
	requestID := d.submitRequest()
	testserver.ExpectEqual(t, "changed request", socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, &requestID)
}
