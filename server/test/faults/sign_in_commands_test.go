//go:build extended

package faults_test

import (
	"net/http"
	"testing"

	"readdress.app/server/test/testserver"
)

func TestRevokeSessionsClosesTheUsersSocket(t *testing.T) {
	d := startDeployment(t)
	socket := d.connectDirectly(d.requester, d.getServer().URL).OpenEventSocket()

	d.requireCommand("revoke-sessions", d.requester.Email)

	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), 4401)
	testserver.ExpectEqual(t, "status", d.requester.Get("/me").StatusCode, http.StatusUnauthorized)
}

func TestChangeEmailMovesTheAccountAndAlertsTheOldAddress(t *testing.T) {
	d := startDeployment(t)
	flow := d.createSignInFlow(testserver.GenerateEmail())

	d.requireCommand("change-email", d.requester.Email, flow.email)

	flow.requestCode(d.getServer().URL)
	testserver.ExpectEqual(t, "user", flow.completeSignIn(d.getServer().URL).UserID, d.requester.UserID)
	alerts, err := d.smtp.WaitForMessages(testserver.CreateWaitContext(t), d.requester.Email, 1)
	testserver.RequireNoError(t, err)
	expectSubstring(t, alerts[0].Subject, "was changed")
}

func TestMetricsReportReachedLimits(t *testing.T) {
	d := startDeployment(t)
	flow := d.createSignInFlow(testserver.GenerateEmail())

	flow.requestCode(d.getServer().URL)
	flow.requestCode(d.getServer().URL)

	testserver.ExpectEqual(t, "refusals", d.readMetric(`readdress_rate_limit_refusals_total{limit="sends per attempt"}`), 1)
}
