package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// respondAfterDecisionEmail responds to a new notice, and returns the requester's emails that follow the decision.
func (f fixture) respondAfterDecisionEmail(note string, responses ...string) []smtpsink.Message {
	f.T.Helper()
	sent := f.sendNoticeWithReference()
	f.waitForIdleJobs()
	for _, response := range responses {
		f.respondToNotice(sent.path, response, note)
		f.waitForIdleJobs()
	}
	return f.SMTP.ListMessagesTo(f.requester.Email)[1:]
}

func TestCustomerNotFoundEmailsTheRequesterOnce(t *testing.T) {
	emails := startFixture(t).respondAfterDecisionEmail("No <b>such</b> account.", "customer_not_found", "customer_not_found")

	testserver.ExpectEqual(t, "email count", len(emails), 1)
	expectSubstrings(t, emails[0].Subject, "Harbour Bank could not find you")
	expectSubstrings(t, emails[0].HTML, "No &lt;b&gt;such&lt;/b&gt; account.", mistypedReference)
}

func TestContactRequiredEmailsTheRequesterInTheirLanguage(t *testing.T) {
	f := startFixture(t)
	f.requester.Send(http.MethodPatch, "/me", map[string]string{"locale": "es"}).ExpectSuccess()
	expectSubstrings(t, f.respondAfterDecisionEmail("", "contact_required")[0].Subject, "Harbour Bank te pide que te pongas en contacto")
}

func TestConfirmationAndFraudReportSendNoEmail(t *testing.T) {
	emails := startFixture(t).respondAfterDecisionEmail("A note.", "updated", "suspected_fraud")
	testserver.ExpectEqual(t, "email count", len(emails), 0)
}

func TestCorrectedResponseCancelsItsQueuedEmail(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.waitForIdleJobs()
	f.SMTP.SetRecipientMode(f.requester.Email, smtpsink.Fail)
	f.respondToNotice(sent.path, "customer_not_found", "")
	f.respondToNotice(sent.path, "updated", "")
	f.waitForIdleJobs()
	testserver.ExpectEqual(t, "email count", len(f.SMTP.ListMessagesTo(f.requester.Email)), 1)
}
