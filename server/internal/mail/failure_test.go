package mail

import (
	"fmt"
	"strings"
	"testing"

	"readdress.app/server/internal/config"
	"readdress.app/server/test/smtpsink"
)

func TestReplyIsClassifiedByItsClassAndEnhancedCode(t *testing.T) {
	for _, testCase := range []struct {
		command  smtpsink.Command
		code     int
		text     string
		expected FailureCause
	}{
		{smtpsink.Rcpt, 550, "5.1.1 Recipient address rejected: User unknown", RecipientRejected},
		{smtpsink.Rcpt, 556, "5.1.10 Domain does not accept mail", RecipientRejected},
		{smtpsink.Rcpt, 550, "5.2.1 The account is disabled", RecipientRejected},
		{smtpsink.Rcpt, 550, "5.4.1 Recipient address rejected: Access denied", RecipientRejected},
		{smtpsink.Rcpt, 550, "No such user here", RecipientRejected},
		{smtpsink.Rcpt, 450, "4.1.2 Recipient address rejected: Domain not found", TemporaryFailure},
		{smtpsink.Rcpt, 450, "4.7.1 Greylisted", TemporaryFailure},
		{smtpsink.Rcpt, 450, "Try later", TemporaryFailure},
		{smtpsink.Mail, 421, "4.7.0 Too many messages", TemporaryFailure},
		{smtpsink.Rcpt, 454, "4.7.1 Relay access denied", RelayLoginFailed},
		{smtpsink.Rcpt, 554, "5.7.1 Client host rejected: Access denied", RelayLoginFailed},
		{smtpsink.Mail, 530, "5.7.57 Client not authenticated to send mail", RelayLoginFailed},
		{smtpsink.Rcpt, 553, "5.7.1 Sender address rejected: not owned by user", SenderRejected},
		{smtpsink.Rcpt, 550, "5.1.0 Sender address rejected: User unknown", SenderRejected},
		{smtpsink.Rcpt, 550, "5.1.8 Sender address rejected: Domain not found", SenderRejected},
		{smtpsink.Mail, 550, "Sender verify failed", SenderRejected},
		{smtpsink.Data, 552, "5.2.2 Over the limit", MailboxFull},
		{smtpsink.Data, 552, "mailbox full", MailboxFull},
		{smtpsink.Rcpt, 552, "Exceeded storage allocation", MailboxFull},
		{smtpsink.Rcpt, 452, "4.2.2 Over quota", MailboxFull},
		{smtpsink.Data, 552, "5.3.4 Message file too big", MessageTooLarge},
		{smtpsink.Data, 552, "Message size exceeds maximum permitted", MessageTooLarge},
		{smtpsink.Data, 552, "5.7.0 Blocked attachment", MessageRejected},
		{smtpsink.Data, 554, "5.7.1 Spam", MessageRejected},
	} {
		t.Run(fmt.Sprint(testCase.command, " ", testCase.code, " ", testCase.text), func(t *testing.T) {
			sink, smtpConfig := startSink(t, smtpsink.Options{})
			sink.SetCommandError(testCase.command, testCase.code, testCase.text)

			assertFailureCause(t, createSender(t, smtpConfig).Send(t.Context(), createMessage()), testCase.expected)
		})
	}
}

func TestPolicyErrorAfterLoginIsRefusedSender(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{Username: "relay-user", Password: "relay-password"})
	smtpConfig.Username, smtpConfig.Password = "relay-user", "relay-password"
	sink.SetCommandError(smtpsink.Rcpt, 554, "5.7.1 Sender address rejected: Access denied")

	assertFailureCause(t, createSender(t, smtpConfig).Send(t.Context(), createMessage()), SenderRejected)
}

func TestRelayErrorIsLoggedWithStageAndCodesButNoAddress(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	sink.SetCommandError(smtpsink.Rcpt, 550, "5.1.1 <"+recipient+">: User unknown")

	actual := BuildFailureLogValue(createSender(t, smtpConfig).Send(t.Context(), createMessage())).String()

	if expected := "[cause=recipient_rejected stage=recipient replyCode=550 enhancedCode=5.1.1]"; actual != expected {
		t.Errorf("description = %s, expected %s", actual, expected)
	}
}

func TestTLSErrorIsLogged(t *testing.T) {
	options, _ := createTLSOptions(config.TLSModeStartTLS)
	_, smtpConfig := startSink(t, options)
	smtpConfig.TLS = config.TLSModeStartTLS

	actual := BuildFailureLogValue(createSender(t, smtpConfig).Send(t.Context(), createMessage())).String()

	if !strings.Contains(actual, "stage=connect") || !strings.Contains(actual, "failed to verify certificate") {
		t.Errorf("description = %s, expected the stage and the certificate error", actual)
	}
}
