package config

import (
	"errors"
	"fmt"
	"math"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"
)

const (
	minimumSecretBytes = 32
	mailRetryCount     = 3
)

// UnmarshalText parses comma-separated CIDR ranges, or "none".
func (p *ProxyRanges) UnmarshalText(value []byte) error {
	if string(value) == "none" {
		return nil
	}
	for item := range strings.SplitSeq(string(value), ",") {
		prefix, err := netip.ParsePrefix(strings.TrimSpace(item))
		if err != nil {
			return fmt.Errorf("expected CIDR ranges or \"none\": %w", err)
		}
		*p = append(*p, prefix)
	}
	return nil
}

func (c Config) validate() error {
	var violations []error
	require := func(isValid bool, message string) {
		if !isValid {
			violations = append(violations, errors.New(message))
		}
	}

	require(isOrigin(c.PublicURL), "PUBLIC_URL must be an http or https URL without a path")
	require(len(c.SessionSecret) >= minimumSecretBytes, "SESSION_SECRET must be 32 bytes or more")
	require(isListenAddress(c.HTTPAddress), "HTTP_ADDRESS must be host:port or :port")
	require(c.MetricsAddress == "" || isListenAddress(c.MetricsAddress), "METRICS_ADDRESS must be host:port or :port")
	require(len(c.MailRetryDelays) == mailRetryCount && slices.Min(c.MailRetryDelays) > 0,
		"MAIL_RETRY_DELAYS must be three positive durations, such as 1m,5m,30m")
	require(c.MailMaxBytes > 0, "MAIL_MAX_BYTES must be positive")

	require((c.StorageDirectory == "") != (c.S3.Bucket == ""), "exactly one of STORAGE_DIRECTORY and S3_BUCKET must be set")
	if c.S3.Bucket != "" {
		require(isOrigin(strings.TrimSuffix(c.S3.Endpoint, "/")), "S3_ENDPOINT must be an http or https URL without a path")
		require(c.S3.AccessKeyID != "" && c.S3.SecretAccessKey != "", "S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}

	smtp := c.SMTP
	require(smtp.Port > 0 && smtp.Port <= math.MaxUint16, "SMTP_PORT must be from 1 to 65535")
	require(slices.Contains([]TLSMode{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}, smtp.TLS),
		"SMTP_TLS must be starttls, implicit or none")
	require((smtp.Username == "") == (smtp.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together")
	require(isMailAddress(smtp.From), "MAIL_FROM must be an email address, with an optional display name")
	require(smtp.ReplyTo == "" || isMailAddress(smtp.ReplyTo), "MAIL_REPLY_TO must be an email address")
	hasDKIMKey := smtp.DKIMPrivateKey != ""
	require((smtp.DKIMDomain != "") == hasDKIMKey && (smtp.DKIMSelector != "") == hasDKIMKey,
		"DKIM_DOMAIN, DKIM_SELECTOR and DKIM_PRIVATE_KEY_FILE must be set together")

	return errors.Join(violations...)
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") &&
		parsed.Host != "" && value == parsed.Scheme+"://"+parsed.Host
}

func isListenAddress(value string) bool {
	_, _, err := net.SplitHostPort(value)
	return err == nil
}

func isMailAddress(value string) bool {
	_, err := mail.ParseAddress(value)
	return err == nil
}
