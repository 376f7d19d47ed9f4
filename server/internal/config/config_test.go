package config_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"readdress.app/server/internal/config"
)

func createEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":      "postgres://localhost/readdress",
		"PUBLIC_URL":        "https://readdress.example/",
		"SESSION_SECRET":    strings.Repeat("s", 32),
		"STORAGE_DIRECTORY": "/var/lib/readdress",
		"SMTP_HOST":         "localhost",
		"MAIL_FROM":         "Readdress <notices@readdress.example>",
		"TRUSTED_PROXIES":   "none",
	}
}

func loadConfig(t *testing.T, environment map[string]string) config.Config {
	t.Helper()
	loaded, err := config.Load(environment)
	if err != nil {
		t.Fatal(err)
	}
	return loaded
}

func TestRetryDelaysDefaultToOneFiveAndThirtyMinutes(t *testing.T) {
	expected := []time.Duration{time.Minute, 5 * time.Minute, 30 * time.Minute}
	if actual := loadConfig(t, createEnvironment()).MailRetryDelays; !slices.Equal(actual, expected) {
		t.Errorf("MailRetryDelays = %v, expected %v", actual, expected)
	}
}

func TestSMTPConnectionsDefaultToThree(t *testing.T) {
	if actual := loadConfig(t, createEnvironment()).SMTP.MaxConnections; actual != 3 {
		t.Errorf("MaxConnections = %d, expected 3", actual)
	}
}

func TestSenderAddressMustBeASCIIButNotItsDisplayName(t *testing.T) {
	environment := createEnvironment()
	environment["MAIL_FROM"] = "Dirección <notices@readdress.example>"
	loadConfig(t, environment)

	environment["MAIL_FROM"] = "dirección@readdress.example"
	if _, err := config.Load(environment); err == nil || !strings.Contains(err.Error(), "MAIL_FROM") {
		t.Errorf("error = %v, expected it to name MAIL_FROM", err)
	}
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	if actual := loadConfig(t, createEnvironment()).PublicURL; actual != "https://readdress.example" {
		t.Errorf("PublicURL = %q", actual)
	}
}

func TestTrustedProxiesTakesSeveralRanges(t *testing.T) {
	environment := createEnvironment()
	environment["TRUSTED_PROXIES"] = "127.0.0.0/8, ::1/128"
	if actual := loadConfig(t, environment).TrustedProxies; len(actual) != 2 {
		t.Errorf("TrustedProxies = %v, expected 2 ranges", actual)
	}
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range createEnvironment() {
		environment := createEnvironment()
		delete(environment, name)
		if _, err := config.Load(environment); err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("without %s: error = %v", name, err)
		}
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"PUBLIC_URL":            "readdress.example",
		"SESSION_SECRET":        "short",
		"HTTP_ADDRESS":          "8080",
		"METRICS_ADDRESS":       "9090",
		"TRUSTED_PROXIES":       "all",
		"MAIL_RETRY_DELAYS":     "1m,soon",
		"MAIL_MAX_BYTES":        "25MB",
		"MAIL_FROM":             "Readdress",
		"MAIL_REPLY_TO":         "support",
		"SMTP_PORT":             "smtp",
		"SMTP_TLS":              "ssl",
		"SMTP_MAX_CONNECTIONS":  "1",
		"IMAP_HOST":             "without-login.example",
		"IMAP_PORT":             "imaps",
		"IMAP_TLS":              "ssl",
		"SMTP_USERNAME":         "without-password",
		"DKIM_DOMAIN":           "without-key.example",
		"DKIM_PRIVATE_KEY_FILE": "/missing/key.pem",
	} {
		environment := createEnvironment()
		environment[name] = value
		if _, err := config.Load(environment); err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("%s=%s: error = %v", name, value, err)
		}
	}
}
