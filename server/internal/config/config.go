// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"reflect"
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
