//go:build extended

package faults_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

var noticeTokenPattern = regexp.MustCompile(`/notices/([0-9A-Z-]{34})`)

// readMetric returns the value of series, which is a name with its labels.
func (d *deployment) readMetric(series string) float64 {
	d.t.Helper()
	body := d.connectDirectly(d.createAnonymousClient(), d.getServer().MetricsURL).Get("/metrics").ExpectSuccess().Body
	match := regexp.MustCompile(`(?m)^` + regexp.QuoteMeta(series) + ` (\S+)$`).FindSubmatch(body)
	if match == nil {
		d.t.Fatalf("%s is missing from:\n%s", series, body)
	}
	value, err := strconv.ParseFloat(string(match[1]), 64)
	testserver.RequireNoError(d.t, err)
	return value
}

func TestMetricsAndTheAPIAreOnSeparateListeners(t *testing.T) {
	d := startDeployment(t)

	d.admin.Get("/metrics").ExpectError(http.StatusNotFound, apperror.NotFound)

	response := d.connectDirectly(d.admin, d.getServer().MetricsURL).Get("/me")
	testserver.ExpectEqual(t, "status of /me on the metrics listener", response.StatusCode, http.StatusNotFound)
}

func TestMetricsReportTheQueueAge(t *testing.T) {
	d := startDeployment(t)
	d.submitRequest()

	d.executeSQL("UPDATE requests SET submitted_at = submitted_at - interval '3 days'")

	testserver.ExpectEqual(t, "pending requests", d.readMetric("readdress_pending_requests"), 1)
	testserver.ExpectEqual(t, "age in days", int(d.readMetric("readdress_oldest_pending_request_age_seconds")/86_400), 3)
}

func TestMetricsReportFailedEmails(t *testing.T) {
	d := startDeployment(t)

	d.waitForOutcome(d.approveRequestWithMode(smtpsink.Fail))

	testserver.ExpectEqual(t, "failed emails", d.readMetric("readdress_failed_emails"), 1)
}

func TestMetricsReportLatencyByRoutePatternDuringADatabaseOutage(t *testing.T) {
	d := startDeployment(t)
	d.requester.GetRequest(d.submitRequest())

	d.startDatabaseOutage()

	const series = `readdress_http_request_duration_seconds_count{route="GET /requests/{id}",status="200"}`
	testserver.ExpectEqual(t, "number of requests", d.readMetric(series), 1)
}

// collectLogText returns the string values of a JSON log, since a number or a time could equal a code by chance.
func collectLogText(t *testing.T, log string) string {
	var text strings.Builder
	for line := range strings.Lines(log) {
		var record map[string]any
		if err := json.Unmarshal([]byte(line), &record); err != nil {
			t.Fatalf("the log line is not JSON: %s", line)
		}
		for key, value := range record {
			if _, isNumber := value.(float64); !isNumber && key != "time" {
				fmt.Fprintln(&text, value)
			}
		}
	}
	return strings.ToLower(text.String())
}

func TestLogHoldsNoSecretOrPersonalData(t *testing.T) {
	d := startDeployment(t)
	serverURL := d.getServer().URL
	attempt := d.createSignInAttempt(testserver.GenerateEmail())
	d.smtp.SetMode(smtpsink.RejectRecipient)
	attempt.requestCode(serverURL)
	d.smtp.ResetModes()
	attempt.requestCode(serverURL)
	d.requester = attempt.completeSignIn(serverURL)
	d.requester.CompleteProfile("Maya Okafor")
	pushToken := d.requester.RegisterPushToken()
	d.connectDirectly(d.requester, serverURL).OpenEventSocket()

	d.smtp.SetRecipientMode(d.requester.Email, smtpsink.RejectRecipient)
	requestID := d.approveRequestWithMode(smtpsink.RejectRecipient)
	failedNotification := d.waitForOutcome(requestID)
	d.waitForNoRows("river_job WHERE kind = 'decision_email' AND metadata->'snoozes' IS NULL")
	d.smtp.ResetModes()
	d.resendNotification(failedNotification)
	d.expectSentOnce(requestID)
	noticeToken := noticeTokenPattern.FindStringSubmatch(d.smtp.ListMessagesTo(d.bank.Email)[0].Text)[1]
	d.postForm(serverURL, "/notices/"+noticeToken, url.Values{"institutionResponse": {string(oapi.InstitutionResponseUpdated)}})

	readPathsWithSecrets := func() {
		d.createAnonymousClient().Get("/notices/" + noticeToken)
		d.createAnonymousClient().Get("/unknown/" + noticeToken)
		d.admin.Get("/admin/requests?query=" + url.QueryEscape(d.requester.Email))
		attempt.requestCode(serverURL)
	}
	readPathsWithSecrets()
	endOutage := d.startDatabaseOutage()
	readPathsWithSecrets()
	endOutage()
	d.stopServer()

	logText := collectLogText(t, d.readLog(d.getServer()))
	for _, message := range []string{"verification code not sent", "institution email failed", "request failed"} {
		expectSubstring(t, logText, message)
	}
	for _, secret := range []string{
		d.environment["SESSION_SECRET"], d.requester.Token, d.admin.Token, pushToken, noticeToken,
		attempt.authorizationCode, attempt.codeVerifier, "example.com", "Okafor", "7700900123", "water-bill",
		testserver.CurrentAddress.Line1, testserver.NewAddress.Line1, testserver.NewAddress.PostalCode,
	} {
		if strings.Contains(logText, strings.ToLower(secret)) {
			t.Errorf("the log holds %q", secret)
		}
	}
	for _, code := range verificationCodePattern.FindAllString(logText, -1) {
		if code == attempt.verificationCode {
			t.Errorf("the log holds the verification code %s", code)
		}
	}
}

func TestExpiredSessionsAndCodesArePrunedAtStartUp(t *testing.T) {
	d := startDeployment(t)
	d.createSignInAttempt(testserver.GenerateEmail()).requestCode(d.getServer().URL)
	d.stopServer()
	d.executeSQL("UPDATE sessions SET expires_at = now() - interval '1 day' WHERE user_id <> $1", d.admin.UserID)
	tables := []string{"sign_in_attempts", "verification_codes", "rate_limit_events"}
	for _, table := range tables {
		testserver.ExpectEqual(t, table+" has rows", d.countRows(table) > 0, true)
		d.executeSQL("UPDATE " + table + " SET expires_at = now() - interval '1 day'")
	}

	d.startServer()

	for _, table := range tables {
		d.waitForNoRows(table)
	}
	testserver.ExpectEqual(t, "number of sessions", d.countRows("sessions"), 1)
}
