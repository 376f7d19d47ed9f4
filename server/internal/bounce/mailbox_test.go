package bounce

import (
	"crypto/x509"
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"readdress.app/server/internal/config"
	"readdress.app/server/test/imapfake"
)

func startMailbox(t *testing.T) (*imapfake.Server, *Mailbox, *recorder) {
	t.Helper()
	server, recorder := imapfake.Start(t, nil), &recorder{}
	return server, &Mailbox{Config: server.Config, Record: recorder.record}, recorder
}

func pollMailbox(t *testing.T, mailbox *Mailbox) {
	t.Helper()
	if err := mailbox.Poll(t.Context()); err != nil {
		t.Fatal(err)
	}
}

func assertCounts(t *testing.T, server *imapfake.Server, recorder *recorder, reportCount, messageCount int) {
	t.Helper()
	actual := []int{len(recorder.reports), len(server.ListMessages())}
	if diff := cmp.Diff([]int{reportCount, messageCount}, actual); diff != "" {
		t.Errorf("counts of reports and of remaining messages:\n%s", diff)
	}
}

func TestPollRecordsAndDeletesBounces(t *testing.T) {
	server, mailbox, recorder := startMailbox(t)
	server.AddMessage(readSample(t, "unknown-user.eml"))
	server.AddMessage(createOwnBounce("notice.1@readdress.example"))

	pollMailbox(t, mailbox)

	assertCounts(t, server, recorder, 2, 0)
}

func TestPollDeletesADelayWarningWithoutRecordingIt(t *testing.T) {
	server, mailbox, recorder := startMailbox(t)
	server.AddMessage(strings.Replace(createOwnBounce("notice.1@readdress.example"), "failed", "delayed", 1))

	pollMailbox(t, mailbox)

	assertCounts(t, server, recorder, 0, 0)
}

func TestPollLeavesOtherMailUnchanged(t *testing.T) {
	server, mailbox, _ := startMailbox(t)
	otherMail := []imapfake.Message{
		{Content: autoReply},
		{Content: createBounce("Message-ID: <newsletter@example.org>")},
		{Content: "Subject: Marked by a person\r\n\r\nText", Flags: []imap.Flag{imap.FlagDeleted}},
	}
	for _, message := range otherMail {
		server.AddMessage(message.Content, message.Flags...)
	}
	server.AddMessage(createOwnBounce("notice.1@readdress.example"))

	pollMailbox(t, mailbox)

	if diff := cmp.Diff(otherMail, server.ListMessages(), cmpopts.EquateEmpty()); diff != "" {
		t.Error(diff)
	}
}

func TestPollReadsOtherMailOnce(t *testing.T) {
	server, mailbox, recorder := startMailbox(t)
	server.AddMessage(createBounce("Message-ID: <newsletter@example.org>"))

	pollMailbox(t, mailbox)
	pollMailbox(t, mailbox)

	assertCounts(t, server, recorder, 1, 1)
}

func TestBounceThatCouldNotBeRecordedWaitsForTheNextPoll(t *testing.T) {
	server, mailbox, recorder := startMailbox(t)
	server.AddMessage(createOwnBounce("notice.1@readdress.example"))
	recorder.err = errors.New("database is down")
	if err := mailbox.Poll(t.Context()); !errors.Is(err, recorder.err) {
		t.Fatalf("Poll = %v, expected %v", err, recorder.err)
	}
	recorder.err = nil

	pollMailbox(t, mailbox)

	assertCounts(t, server, recorder, 1, 0)
}

func TestWrongPasswordNamesTheLogin(t *testing.T) {
	_, mailbox, _ := startMailbox(t)
	mailbox.Config.Password = "wrong"

	if err := mailbox.Poll(t.Context()); err == nil || !strings.Contains(err.Error(), "IMAP_USERNAME") {
		t.Errorf("Poll = %v, expected a login error", err)
	}
}

func TestPollConnectsOnlyWithATrustedCertificate(t *testing.T) {
	certificateSource := httptest.NewTLSServer(http.NotFoundHandler())
	certificateSource.Close()
	mailbox := &Mailbox{Config: imapfake.Start(t, certificateSource.TLS).Config}
	mailbox.Config.TLS = config.TLSModeStartTLS

	if err := mailbox.Poll(t.Context()); err == nil || !strings.Contains(err.Error(), "certificate") {
		t.Errorf("Poll = %v, expected a certificate error", err)
	}

	mailbox.rootCertificates = x509.NewCertPool()
	mailbox.rootCertificates.AddCert(certificateSource.Certificate())
	pollMailbox(t, mailbox)
}
