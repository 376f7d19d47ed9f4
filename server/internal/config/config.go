// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// NoTesseract is the value of TESSERACT_PATH that turns recognition off.
const NoTesseract = "none"

// Config is the configuration of `readdress serve`.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	// PublicURL is the origin of emailed links. Load removes a trailing slash.
	PublicURL     string `env:"PUBLIC_URL,notEmpty"`
	SessionSecret string `env:"SESSION_SECRET,notEmpty"`
	// Exactly one of StorageDirectory and S3.Bucket is set.
	StorageDirectory string `env:"STORAGE_DIRECTORY"`
	S3               S3
	HTTPAddress      string `env:"HTTP_ADDRESS" envDefault:":8080"`
	// MetricsAddress is empty when the metrics listener is off.
	MetricsAddress      string          `env:"METRICS_ADDRESS"`
	TrustedProxies      ProxyRanges     `env:"TRUSTED_PROXIES,notEmpty"`
	MailRetryDelays     []time.Duration `env:"MAIL_RETRY_DELAYS" envDefault:"1m,5m,30m"`
	NoticeReminderDelay time.Duration   `env:"NOTICE_REMINDER_DELAY" envDefault:"168h"`
	// TesseractPath is empty to search PATH, or NoTesseract.
	TesseractPath      string   `env:"TESSERACT_PATH"`
	TesseractLanguages []string `env:"TESSERACT_LANGUAGES" envDefault:"eng"`
	// DocumentRetentionDays is nil if submitted documents are kept until their owner's account is deleted.
	DocumentRetentionDays *int `env:"DOCUMENT_RETENTION_DAYS"`
	// SMTP, IMAP and Operator are parsed separately.
	Operator Operator `env:"-"`
	SMTP     SMTP     `env:"-"`
	IMAP     IMAP     `env:"-"`
}

// S3 describes the bucket that holds the documents. It is unused if Bucket is empty.
type S3 struct {
	Bucket   string `env:"S3_BUCKET"`
	Endpoint string `env:"S3_ENDPOINT"`
	// Region is empty if the client asks the service for it.
	Region          string `env:"S3_REGION"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// ProxyRanges lists the proxies whose X-Forwarded-For header is trusted.
type ProxyRanges []netip.Prefix

// Load parses environment. Its error names every missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := parseVariables[Config](environment)
	if err == nil {
		config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
		err = config.validate()
	}
	var smtpErr, imapErr, operatorErr error
	if config.SMTP, smtpErr = LoadSMTP(environment); smtpErr == nil {
		config.Operator, operatorErr = LoadOperator(environment, config.SMTP)
	}
	config.IMAP, imapErr = loadIMAP(environment)
	return config, errors.Join(err, smtpErr, imapErr, operatorErr)
}

// parseVariables fills a Section. Its error names variables, where the library's names Go fields.
func parseVariables[Section any](environment map[string]string) (Section, error) {
	section, err := env.ParseAsWithOptions[Section](env.Options{Environment: environment})
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return section, err
	}
	for index, err := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](err); ok {
			field, _ := reflect.TypeFor[Section]().FieldByName(parseError.Name)
			variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			aggregate.Errors[index] = fmt.Errorf("%s is invalid: %w", variable, parseError.Err)
		}
	}
	return section, errors.Join(aggregate.Errors...)
}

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
