//go:build extended

package faults_test

import (
	"strconv"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/imapfake"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestSendTestEmailPrintsTheRelaysErrorAndExitsWithOne(t *testing.T) {
	t.Parallel()
	sink := testserver.StartSink(t)
	sink.SetCommandError(smtpsink.Mail, 550, "5.7.60 Client may not send as this sender")

	output, err := binary.Run(t.Context(), testserver.CreateEnvironment(t, sink, ""), "send-test-email", "clerk@example.com")

	expectExitCode(t, err, 1)
	expectSubstring(t, output, "5.7.60 Client may not send as this sender")
}

func TestIngestBounceAsksForARetryWithoutTheDatabase(t *testing.T) {
	t.Parallel()

	_, err := binary.Run(t.Context(), map[string]string{"DATABASE_URL": ""}, "ingest-bounce")

	expectExitCode(t, err, 75)
}

func TestBounceInTheMailboxFailsItsNoticeAndIsDeleted(t *testing.T) {
	d := startDeployment(t)
	requestID := d.approveRequestWithMode(smtpsink.Accept)
	d.expectSentOnce(requestID)
	d.stopServer()
	mailbox := imapfake.Start(t, nil)
	mailbox.AddMessage(string(d.smtp.ListMessagesTo(d.bank.Email)[0].CreateBounce()))
	d.environment["IMAP_HOST"], d.environment["IMAP_PORT"] = mailbox.Config.Host, strconv.Itoa(mailbox.Config.Port)
	d.environment["IMAP_USERNAME"], d.environment["IMAP_PASSWORD"] = mailbox.Config.Username, mailbox.Config.Password
	d.environment["IMAP_TLS"] = string(mailbox.Config.TLS)

	d.startServer()

	testserver.WaitUntil(t, "the bounce is deleted", func() bool { return len(mailbox.ListMessages()) == 0 })
	testserver.ExpectEqual(t, "failure cause", d.waitForOutcome(requestID).FailureCause, new(oapi.FailureCauseBounced))
}
