//go:build extended

package faults_test

import (
	"testing"

	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// startShutdown sends SIGTERM, and returns once the server accepts no connection.
func (d *deployment) startShutdown() {
	d.t.Helper()
	d.getServer().Terminate()
	testserver.WaitUntil(d.t, "the listener is closed", func() bool {
		connection, err := d.dialServer()
		if err == nil {
			_ = connection.Close()
		}
		return err != nil
	})
}

func TestShutdownFinishesARunningRequest(t *testing.T) {
	d := startDeployment(t)
	submission := d.requester.PrepareSubmission(d.bank.ID)
	resumeCall := d.pauseCall("audit_events", func() testserver.Response { return d.requester.Post("/requests", submission) })

	d.startShutdown()

	resumeCall().ExpectSuccess()
	testserver.RequireNoError(t, d.getServer().Wait())
}

func TestShutdownFinishesARunningEmail(t *testing.T) {
	d := startDeployment(t)
	d.approveRequestWithMode(smtpsink.Hang)

	d.startShutdown()
	d.smtp.ResetModes()

	testserver.RequireNoError(t, d.getServer().Wait())
	testserver.ExpectEqual(t, "number of sent notifications", d.countRows("notice_states WHERE status = 'sent'"), 1)
}

func TestShutdownLeavesAHangingEmailToTheNextProcess(t *testing.T) {
	d := startDeployment(t)
	requestID := d.approveRequestWithMode(smtpsink.Hang)

	d.stopServer()
	d.smtp.ResetModes()
	d.startServer()

	testserver.ExpectEqual(t, "attempts", d.expectSentOnce(requestID).Attempts, 1)
}
