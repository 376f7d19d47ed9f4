package bounce

import (
	"context"
	"errors"
	"os"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"readdress.app/server/internal/mail"
	"readdress.app/server/test/smtpsink"
)

const autoReply = "From: clerk@bank.example\r\nAuto-Submitted: auto-replied\r\n" +
	"In-Reply-To: <notice.1@readdress.example>\r\n\r\nAction: failed\r\nI am away.\r\n"

// recorder knows every Message-ID that starts with "notice.".
type recorder struct {
	reports []Report
	err     error
}

func (r *recorder) record(_ context.Context, report Report) (bool, error) {
	if r.err != nil {
		return false, r.err
	}
	r.reports = append(r.reports, report)
	return strings.HasPrefix(report.MessageID, "notice."), nil
}

func readSample(t *testing.T, fileName string) string {
	t.Helper()
	content, err := os.ReadFile("testdata/" + fileName)
	if err != nil {
		t.Fatal(err)
	}
	return string(content)
}

func createBounce(returnedHeader string) string {
	return string(smtpsink.Message{To: "clerk@bank.example", Raw: []byte(returnedHeader)}.CreateBounce())
}

func createOwnBounce(messageID string) string {
	return createBounce("Message-ID: <replaced@relay.example>\r\n" + mail.OriginalMessageIDHeader + ":\r\n <" + messageID + ">")
}

func ingestText(t *testing.T, message string) (Outcome, []Report) {
	t.Helper()
	var recorder recorder
	outcome, err := Ingest(t.Context(), strings.NewReader(message), recorder.record)
	if err != nil {
		t.Fatal(err)
	}
	return outcome, recorder.reports
}

func assertRecorded(t *testing.T, message string, expected Report) {
	t.Helper()
	outcome, reports := ingestText(t, message)
	if diff := cmp.Diff([]Report{expected}, reports); diff != "" || outcome != Recorded {
		t.Errorf("outcome = %s, expected %s\n%s", outcome, Recorded, diff)
	}
}

var sampleReport = Report{
	MessageID: "notice.5250bdaf-38a2-46cc-bebb-cb055547c059.1@readdress.example.org",
	Reason:    `5.1.1 unknown user: "unknown3@example.org"`,
}

func TestPostfixBounceIsRecorded(t *testing.T) {
	assertRecorded(t, readSample(t, "unknown-user-without-smtputf8.eml"), sampleReport)
}

func TestPostfixBounceOfAnSMTPUTF8MessageIsRecorded(t *testing.T) {
	assertRecorded(t, readSample(t, "unknown-user.eml"), Report{
		MessageID: "notice.adf9ce8a-70f8-4963-b677-79a54901b8ca.1@readdress.example.org",
		Reason:    `5.1.1 unknown user: "unknown@example.org"`,
	})
}

func TestBounceAfterAnMboxSeparatorIsRecorded(t *testing.T) {
	const separator = "From MAILER-DAEMON  Sun Jan 10 10:13:40 2027\n"

	assertRecorded(t, separator+readSample(t, "unknown-user-without-smtputf8.eml"), sampleReport)
}

func TestBounceThatReturnsALargeBodyIsRecorded(t *testing.T) {
	largeBody := strings.Repeat("Previous address:\n", maxMessageBytes/10)
	message := strings.Replace(readSample(t, "unknown-user-without-smtputf8.eml"), "Previous address:", largeBody, 1)

	assertRecorded(t, message, sampleReport)
}

func TestBounceMatchesAfterARelayReplacedTheMessageID(t *testing.T) {
	assertRecorded(t, createOwnBounce("notice.1@readdress.example"), Report{
		MessageID: "notice.1@readdress.example",
		Reason:    "550 5.1.1 <clerk@bank.example>: No such mailbox",
	})
}

func TestReportHoldsOnlyTextThatPostgreSQLAccepts(t *testing.T) {
	message := strings.Replace(createOwnBounce("notice.\x001@readdress.example"), "No such mailbox", "Buz\xf3n\x00", 1)

	assertRecorded(t, message, Report{
		MessageID: "notice.1@readdress.example",
		Reason:    "550 5.1.1 <clerk@bank.example>: Buzn",
	})
}

func TestOnlyAFailedActionIsRecorded(t *testing.T) {
	ownBounce := createOwnBounce("notice.1@readdress.example")
	for name, message := range map[string]string{
		"delay warning":     readSample(t, "delayed-warning.eml"),
		"delivery receipt":  strings.Replace(ownBounce, "Action: failed", "Action: delivered", 1),
		"auto-reply":        autoReply,
		"forwarded bounce":  "Content-Type: message/rfc822\r\n\r\n" + ownBounce,
		"no returned ID":    createBounce("Subject: Hello"),
		"empty message":     "",
		"malformed message": "\x00\xff not a header",
	} {
		if _, reports := ingestText(t, message); len(reports) > 0 {
			t.Errorf("%s: recorded %v, expected nothing", name, reports)
		}
	}
}

func TestUnknownIDIsUnrelatedUnlessThisServerSentTheEmail(t *testing.T) {
	ownOutcome, _ := ingestText(t, createOwnBounce("code@readdress.example"))
	otherOutcome, _ := ingestText(t, createBounce("Message-ID: <newsletter@example.org>"))

	if diff := cmp.Diff([]Outcome{Ignored, Unrelated}, []Outcome{ownOutcome, otherOutcome}); diff != "" {
		t.Error(diff)
	}
}

func TestFailureToRecordIsReturned(t *testing.T) {
	recorder := recorder{err: errors.New("database is down")}

	_, err := Ingest(t.Context(), strings.NewReader(createOwnBounce("notice.1@readdress.example")), recorder.record)

	if !errors.Is(err, recorder.err) {
		t.Errorf("Ingest = %v, expected %v", err, recorder.err)
	}
}
