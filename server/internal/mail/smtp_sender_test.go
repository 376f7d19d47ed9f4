package mail

import (
	"bytes"
	"context"
	"crypto/x509"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"readdress.app/server/internal/config"
	"readdress.app/server/test/smtpsink"
)

const recipient = "clerk@bank.example"

func startSink(t *testing.T, options smtpsink.Options) (*smtpsink.Sink, config.SMTP) {
	t.Helper()
	sink, err := smtpsink.Start(options)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(sink.Close)
	return sink, config.SMTP{
		Host: sink.Host(), Port: sink.Port(), TLS: config.TLSModeNone, From: "Readdress <notices@readdress.example>",
		MaxConnections: 3, MaxMessageBytes: 25_000_000,
	}
}

func createSender(t *testing.T, smtpConfig config.SMTP) *SMTPSender {
	t.Helper()
	sender, err := NewSMTPSender(smtpConfig)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(sender.Close)
	return sender
}

func createMessage() Message {
	return Message{To: recipient, Subject: "Change of address", Text: "Text", HTML: "<p>HTML</p>"}
}

func createAttachment(content []byte) Attachment {
	return Attachment{"proof-1.pdf", "application/pdf", func() (io.ReadCloser, error) { return io.NopCloser(bytes.NewReader(content)), nil }}
}

func deliverMessage(t *testing.T, sink *smtpsink.Sink, sender *SMTPSender, message Message) smtpsink.Message {
	t.Helper()
	if err := sender.Send(t.Context(), message); err != nil {
		t.Fatal(err)
	}
	return sink.ListMessagesTo(message.To)[0]
}

func assertFailureCause(t *testing.T, err error, expected FailureCause) {
	t.Helper()
	if actual := GetFailureCause(err); err == nil || actual != expected {
		t.Errorf("cause = %s (%v), expected %s", actual, err, expected)
	}
}

// createTLSOptions borrows httptest's certificate for 127.0.0.1.
func createTLSOptions(mode config.TLSMode) (smtpsink.Options, *x509.CertPool) {
	server := httptest.NewTLSServer(http.NotFoundHandler())
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return smtpsink.Options{TLS: server.TLS, ImplicitTLS: mode == config.TLSModeImplicit}, roots
}

func TestAnyScriptArrivesIntact(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	text := strings.Repeat("Münster 東京都 شارع النيل ", 8) + "end"

	received := deliverMessage(t, sink, createSender(t, smtpConfig),
		Message{To: recipient, Subject: text, Text: text, HTML: text})

	actual := []string{received.Subject, strings.TrimSpace(received.Text), strings.TrimSpace(received.HTML)}
	if diff := cmp.Diff([]string{text, text, text}, actual); diff != "" {
		t.Error(diff)
	}
}

func TestLongSubjectIsFolded(t *testing.T) {
	const maxLineLength = 100
	for _, name := range []string{"Maya Okafor", "José Muñoz", "=?Maya"} {
		sink, smtpConfig := startSink(t, smtpsink.Options{})
		message := createMessage()
		message.Subject = strings.Repeat(name+", ", 100) + "end"

		received := deliverMessage(t, sink, createSender(t, smtpConfig), message)

		for line := range bytes.Lines(received.Raw) {
			if len(line) > maxLineLength {
				t.Errorf("%s: a line has %d characters, expected at most %d", name, len(line), maxLineLength)
			}
		}
	}
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	message := createMessage()
	message.Subject = "Maya\r\nBcc: other@bank.example"

	received := deliverMessage(t, sink, createSender(t, smtpConfig), message)

	if value := received.Header.Get("Bcc"); value != "" {
		t.Errorf("Bcc = %q, expected no header", value)
	}
}

func TestMessageHasGivenMessageID(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	message := createMessage()
	message.MessageID = "fixed@readdress.example"

	header := deliverMessage(t, sink, createSender(t, smtpConfig), message).Header

	if actual, expected := header.Get("Message-ID"), "<fixed@readdress.example>"; actual != expected {
		t.Errorf("Message-ID = %q, expected %q", actual, expected)
	}
}

func TestMessageHasConfiguredReplyTo(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	smtpConfig.ReplyTo = "help@readdress.example"

	header := deliverMessage(t, sink, createSender(t, smtpConfig), createMessage()).Header

	if actual, expected := header.Get("Reply-To"), "<help@readdress.example>"; actual != expected {
		t.Errorf("Reply-To = %q, expected %q", actual, expected)
	}
}

func TestMessageRepeatsItsIDInAHeaderThatRelaysKeep(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})

	header := deliverMessage(t, sink, createSender(t, smtpConfig), createMessage()).Header

	if actual, expected := header.Get(OriginalMessageIDHeader), header.Get("Message-ID"); actual != expected {
		t.Errorf("%s = %q, expected %q", OriginalMessageIDHeader, actual, expected)
	}
}

func TestRelayIsAskedToReturnHeadersOnlyAndNotForSMTPUTF8(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})

	options := deliverMessage(t, sink, createSender(t, smtpConfig), createMessage()).MailOptions

	if options.Return != "HDRS" || options.UTF8 {
		t.Errorf("RET = %q and SMTPUTF8 = %t, expected HDRS and false", options.Return, options.UTF8)
	}
}

func TestSizeLimitIsTheLowerOfTheSettingAndTheRelays(t *testing.T) {
	for advertisedBytes, expected := range map[int64]int{0: 25_000_000, 10_240_000: 10_240_000, 50_000_000: 25_000_000} {
		_, smtpConfig := startSink(t, smtpsink.Options{MaxMessageBytes: advertisedBytes})
		sender := createSender(t, smtpConfig)

		if err := sender.probeRelay(t.Context()); err != nil {
			t.Fatal(err)
		}

		if actual := sender.GetMaxMessageBytes(); actual != expected {
			t.Errorf("SIZE %d: limit = %d, expected %d", advertisedBytes, actual, expected)
		}
	}
}

func TestUnreadableAttachmentSubmitsNoTruncatedMessage(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	sender := createSender(t, smtpConfig)
	closedFile, err := os.Open(os.DevNull)
	if err != nil {
		t.Fatal(err)
	}
	_ = closedFile.Close()
	message := createMessage()
	message.Attachments = []Attachment{{"proof-1.pdf", "application/pdf", func() (io.ReadCloser, error) { return closedFile, nil }}}

	err = sender.Send(t.Context(), message)
	deliverMessage(t, sink, sender, createMessage())

	if messageCount := len(sink.ListMessages()); err == nil || messageCount != 1 {
		t.Errorf("Send = %v with %d messages received, expected an error and only the next message", err, messageCount)
	}
}

func TestAttachmentArrivesIntact(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	content := bytes.Repeat([]byte{0, '\r', '\n', '.', 0xff}, 1000)
	message := createMessage()
	message.Attachments = []Attachment{createAttachment(content)}

	received := deliverMessage(t, sink, createSender(t, smtpConfig), message)

	expected := []smtpsink.Attachment{{FileName: "proof-1.pdf", ContentType: "application/pdf", Content: content}}
	if diff := cmp.Diff(expected, received.Attachments); diff != "" {
		t.Error(diff)
	}
}

func TestSendLogsInOverEachTLSMode(t *testing.T) {
	for _, mode := range []config.TLSMode{config.TLSModeStartTLS, config.TLSModeImplicit} {
		options, roots := createTLSOptions(mode)
		options.Username, options.Password = "relay-user", "relay-password"
		_, smtpConfig := startSink(t, options)
		smtpConfig.TLS, smtpConfig.Username, smtpConfig.Password = mode, options.Username, options.Password
		sender := createSender(t, smtpConfig)
		sender.rootCertificates = roots

		if err := sender.Send(t.Context(), createMessage()); err != nil {
			t.Errorf("%s: %v", mode, err)
		}
	}
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	for _, mode := range []config.TLSMode{config.TLSModeStartTLS, config.TLSModeImplicit} {
		options, _ := createTLSOptions(mode)
		_, smtpConfig := startSink(t, options)
		smtpConfig.TLS = mode

		assertFailureCause(t, createSender(t, smtpConfig).Send(t.Context(), createMessage()), RelayUnreachable)
	}
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	_, smtpConfig := startSink(t, smtpsink.Options{})
	smtpConfig.TLS = config.TLSModeStartTLS

	assertFailureCause(t, createSender(t, smtpConfig).Send(t.Context(), createMessage()), RelayUnreachable)
}

func TestWrongOrMissingCredentialsAreALoginFailure(t *testing.T) {
	for _, username := range []string{"other-user", ""} {
		_, smtpConfig := startSink(t, smtpsink.Options{Username: "relay-user", Password: "relay-password"})
		smtpConfig.Username, smtpConfig.Password = username, "wrong"

		assertFailureCause(t, createSender(t, smtpConfig).Send(t.Context(), createMessage()), RelayLoginFailed)
	}
}

func TestEachRelayErrorHasItsCause(t *testing.T) {
	for mode, expected := range map[smtpsink.Mode]FailureCause{
		smtpsink.Fail:             TemporaryFailure,
		smtpsink.RejectRecipient:  RecipientRejected,
		smtpsink.RejectSize:       MessageTooLarge,
		smtpsink.CloseBeforeReply: Interrupted,
	} {
		sink, smtpConfig := startSink(t, smtpsink.Options{})
		sink.SetRecipientMode(recipient, mode)

		assertFailureCause(t, createSender(t, smtpConfig).Send(t.Context(), createMessage()), expected)
	}
}

func TestCloseAfterAcceptingIsASuccess(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	sink.SetMode(smtpsink.CloseAfterAccepting)

	if err := createSender(t, smtpConfig).Send(t.Context(), createMessage()); err != nil {
		t.Errorf("Send = %v, expected success", err)
	}
}

func TestContextEndsASendToAHangingRelay(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	sink.SetMode(smtpsink.Hang)
	ctx, cancel := context.WithCancel(t.Context())
	go func() {
		defer cancel()
		_ = sink.WaitForAttempts(ctx, recipient, 1)
	}()

	err := createSender(t, smtpConfig).Send(ctx, createMessage())

	assertFailureCause(t, err, Interrupted)
	if !errors.Is(err, context.Canceled) {
		t.Errorf("Send = %v, expected context.Canceled", err)
	}
}
