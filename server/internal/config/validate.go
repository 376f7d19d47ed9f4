package config

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"slices"
	"strings"
)

const (
	minimumSecretBytes = 32
	mailRetryCount     = 3
	maxRetentionDays   = 36500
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

// violations collects every broken rule, so that one run names them all.
type violations []error

func (v *violations) require(isValid bool, message string) {
	if !isValid {
		*v = append(*v, errors.New(message))
	}
}

func (c Config) validate() error {
	var found violations
	found.require(isOrigin(c.PublicURL), "PUBLIC_URL must be an http or https URL without a path")
	found.require(len(c.SessionSecret) >= minimumSecretBytes, "SESSION_SECRET must be 32 bytes or more")
	found.require(isListenAddress(c.HTTPAddress), "HTTP_ADDRESS must be host:port or :port")
	found.require(c.MetricsAddress == "" || isListenAddress(c.MetricsAddress), "METRICS_ADDRESS must be host:port or :port")
	found.require(len(c.MailRetryDelays) == mailRetryCount && slices.Min(c.MailRetryDelays) > 0,
		"MAIL_RETRY_DELAYS must be three positive durations, such as 1m,5m,30m")
	found.require(c.NoticeReminderDelay > 0, "NOTICE_REMINDER_DELAY must be a positive duration, such as 168h")
	found.require(c.DocumentRetentionDays == nil || (*c.DocumentRetentionDays >= 1 && *c.DocumentRetentionDays <= maxRetentionDays),
		"DOCUMENT_RETENTION_DAYS must be from 1 to 36500, or unset")

	found.require((c.StorageDirectory == "") != (c.S3.Bucket == ""), "exactly one of STORAGE_DIRECTORY and S3_BUCKET must be set")
	if c.S3.Bucket != "" {
		found.require(isOrigin(strings.TrimSuffix(c.S3.Endpoint, "/")), "S3_ENDPOINT must be an http or https URL without a path")
		found.require(c.S3.AccessKeyID != "" && c.S3.SecretAccessKey != "", "S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}

	return errors.Join(found...)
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
