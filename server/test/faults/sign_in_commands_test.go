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
	attempt := d.createSignInAttempt(testserver.GenerateEmail())

	d.requireCommand("change-email", d.requester.Email, attempt.email)

	attempt.requestCode(d.getServer().URL)
	testserver.ExpectEqual(t, "user", attempt.completeSignIn(d.getServer().URL).UserID, d.requester.UserID)
	alerts, err := d.smtp.WaitForMessages(testserver.CreateWaitContext(t), d.requester.Email, 1)
	testserver.RequireNoError(t, err)
	expectSubstring(t, alerts[0].Subject, "was changed")
}

func TestMetricsReportReachedLimits(t *testing.T) {
	d := startDeployment(t)
	attempt := d.createSignInAttempt(testserver.GenerateEmail())

	attempt.requestCode(d.getServer().URL)
	attempt.requestCode(d.getServer().URL)

	testserver.ExpectEqual(t, "refused calls", d.readMetric(`readdress_rate_limit_refusals_total{limit="sends per attempt"}`), 1)
}
