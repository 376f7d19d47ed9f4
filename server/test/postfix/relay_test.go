//go:build extended

package postfix_test

import (
	"crypto/ed25519"
	"crypto/x509"
	"encoding/base64"
	"errors"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/emersion/go-msgauth/dkim"

	"readdress.app/server/test/testserver"
)

func (p *instance) sendTestEmail(overrides map[string]string) (string, error) {
	environment := p.getEnvironment()
	maps.Copy(environment, overrides)
	return binary.Run(p.t.Context(), environment, "send-test-email", "clerk@example.com")
}

// deliverTestEmail returns the email as Postfix stored it.
func (p *instance) deliverTestEmail(overrides map[string]string) string {
	p.t.Helper()
	if output, err := p.sendTestEmail(overrides); err != nil {
		p.t.Fatalf("send-test-email: %v\n%s", err, output)
	}
	return p.waitForMessages(recipientsMailbox, 1)[0]
}

func TestEmailIsSubmittedWithSTARTTLSAndALoginButNotSMTPUTF8(t *testing.T) {
	message := startPostfix(t).deliverTestEmail(nil)

	// RFC 3848: S is STARTTLS and A is a login. With SMTPUTF8 the protocol would be UTF8SMTPSA.
	if !strings.Contains(message, "with ESMTPSA") {
		t.Errorf("expected the protocol ESMTPSA in:\n%s", message)
	}
}

func TestDKIMSignatureSurvivesTheRelay(t *testing.T) {
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	testserver.RequireNoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(privateKey)
	testserver.RequireNoError(t, err)
	keyPath := filepath.Join(t.TempDir(), "dkim.pem")
	testserver.RequireNoError(t, os.WriteFile(keyPath, []byte(encodePEM("PRIVATE KEY", encodedKey)), 0o600))

	message := startPostfix(t).deliverTestEmail(map[string]string{
		"DKIM_DOMAIN": "readdress.example", "DKIM_SELECTOR": "readdress", "DKIM_PRIVATE_KEY_FILE": keyPath,
	})

	dnsRecord := "v=DKIM1; k=ed25519; p=" + base64.StdEncoding.EncodeToString(publicKey)
	results, err := dkim.VerifyWithOptions(strings.NewReader(message), &dkim.VerifyOptions{
		LookupTXT: func(string) ([]string, error) { return []string{dnsRecord}, nil },
	})
	if err != nil || len(results) != 1 || results[0].Err != nil {
		t.Errorf("verification = %+v, %v, expected one valid signature", results, err)
	}
}

func TestMisconfigurationIsReportedWithItsCauseAndTheRelaysError(t *testing.T) {
	relay := startPostfix(t)
	for _, testCase := range []struct {
		overrides          map[string]string
		cause, description string
	}{
		{map[string]string{"SMTP_PASSWORD": "wrong"}, "relay_login_failed", "5.7.8"},
		{map[string]string{"SMTP_USERNAME": "", "SMTP_PASSWORD": ""}, "relay_login_failed", "Access denied"},
		{map[string]string{"MAIL_FROM": "other@readdress.example"}, "sender_rejected", "not owned by user"},
		{map[string]string{"SSL_CERT_FILE": ""}, "relay_unreachable", "unknown authority"},
	} {
		output, err := relay.sendTestEmail(testCase.overrides)

		exitError, hasExited := errors.AsType[*exec.ExitError](err)
		if !hasExited || exitError.ExitCode() != 1 ||
			!strings.Contains(output, testCase.cause) || !strings.Contains(output, testCase.description) {
			t.Errorf("with %v: %v, expected status 1 with %q and %q in:\n%s",
				testCase.overrides, err, testCase.cause, testCase.description, output)
		}
	}
}
