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
	MetricsAddress  string          `env:"METRICS_ADDRESS"`
	TrustedProxies  ProxyRanges     `env:"TRUSTED_PROXIES,notEmpty"`
	MailRetryDelays []time.Duration `env:"MAIL_RETRY_DELAYS" envDefault:"1m,5m,30m"`
	MailMaxBytes    int             `env:"MAIL_MAX_BYTES" envDefault:"25000000"`
	SMTP            SMTP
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

// SMTP describes the relay and the sender of every email.
type SMTP struct {
	Host     string  `env:"SMTP_HOST,notEmpty"`
	Port     int     `env:"SMTP_PORT" envDefault:"587"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	TLS      TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	From     string  `env:"MAIL_FROM,notEmpty"`
	ReplyTo  string  `env:"MAIL_REPLY_TO"`
	// The three DKIM values are all set or all empty.
	DKIMDomain   string `env:"DKIM_DOMAIN"`
	DKIMSelector string `env:"DKIM_SELECTOR"`
	// DKIMPrivateKey is the PEM content of the file that the variable names.
	DKIMPrivateKey string `env:"DKIM_PRIVATE_KEY_FILE,file"`
}

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "implicit"
	TLSModeNone     TLSMode = "none"
)

// ProxyRanges lists the proxies whose X-Forwarded-For header is trusted.
type ProxyRanges []netip.Prefix

// Load parses environment. Its error names every missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		return Config{}, nameVariables(aggregate.Errors)
	}
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	return config, config.validate()
}

// nameVariables replaces the Go field name in each parse error with the name of its variable.
func nameVariables(parseErrors []error) error {
	variableByField := map[string]string{}
	for _, structType := range []reflect.Type{reflect.TypeFor[Config](), reflect.TypeFor[SMTP]()} {
		for field := range structType.Fields() {
			variableByField[field.Name], _, _ = strings.Cut(field.Tag.Get("env"), ",")
		}
	}
	for index, err := range parseErrors {
		if parseError, ok := errors.AsType[env.ParseError](err); ok {
			parseErrors[index] = fmt.Errorf("%s is invalid: %w", variableByField[parseError.Name], parseError.Err)
		}
	}
	return errors.Join(parseErrors...)
}
