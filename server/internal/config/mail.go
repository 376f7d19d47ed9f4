package config

import (
	"errors"
	"math"
	"net/mail"
	"slices"
	"strings"
	"unicode"
)

// maxSMTPConnections is far above what a relay allows one client.
const maxSMTPConnections = 100

// SMTP describes the relay and the sender of every email.
type SMTP struct {
	Host     string  `env:"SMTP_HOST,notEmpty"`
	Port     int     `env:"SMTP_PORT" envDefault:"587"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	TLS      TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	// MaxConnections is per process, and includes the one that is reserved for sign-in codes.
	MaxConnections  int    `env:"SMTP_MAX_CONNECTIONS" envDefault:"3"`
	MaxMessageBytes int    `env:"MAIL_MAX_BYTES" envDefault:"25000000"`
	From            string `env:"MAIL_FROM,notEmpty"`
	ReplyTo         string `env:"MAIL_REPLY_TO"`
	// The three DKIM values are all set or all empty.
	DKIMDomain   string `env:"DKIM_DOMAIN"`
	DKIMSelector string `env:"DKIM_SELECTOR"`
	// DKIMPrivateKey is the PEM content of the file that the variable names.
	DKIMPrivateKey string `env:"DKIM_PRIVATE_KEY_FILE,file"`
}

// IMAP describes the mailbox that receives bounces.
type IMAP struct {
	// Host is empty when no mailbox is polled.
	Host     string  `env:"IMAP_HOST"`
	Port     int     `env:"IMAP_PORT" envDefault:"993"`
	Username string  `env:"IMAP_USERNAME"`
	Password string  `env:"IMAP_PASSWORD"`
	TLS      TLSMode `env:"IMAP_TLS" envDefault:"implicit"`
	Mailbox  string  `env:"IMAP_MAILBOX" envDefault:"INBOX"`
}

// TLSMode selects how a connection to a mail server is encrypted.
type TLSMode string

// The values of SMTP_TLS and IMAP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "implicit"
	TLSModeNone     TLSMode = "none"
)

// LoadSMTP is Load for the relay's variables alone.
func LoadSMTP(environment map[string]string) (SMTP, error) {
	smtp, err := parseVariables[SMTP](environment)
	if err != nil {
		return SMTP{}, err
	}
	hasDKIMKey := smtp.DKIMPrivateKey != ""
	var found violations
	found.require(isPort(smtp.Port), "SMTP_PORT must be from 1 to 65535")
	found.require(isTLSMode(smtp.TLS), "SMTP_TLS must be starttls, implicit or none")
	found.require((smtp.Username == "") == (smtp.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together")
	found.require(smtp.MaxConnections >= 2 && smtp.MaxConnections <= maxSMTPConnections,
		"SMTP_MAX_CONNECTIONS must be from 2 to 100, since one connection is reserved for sign-in codes")
	found.require(smtp.MaxMessageBytes > 0, "MAIL_MAX_BYTES must be positive")
	found.require(isASCIIMailAddress(smtp.From), "MAIL_FROM must be an ASCII email address, with an optional display name")
	found.require(smtp.ReplyTo == "" || isASCIIMailAddress(smtp.ReplyTo), "MAIL_REPLY_TO must be an ASCII email address")
	found.require((smtp.DKIMDomain != "") == hasDKIMKey && (smtp.DKIMSelector != "") == hasDKIMKey,
		"DKIM_DOMAIN, DKIM_SELECTOR and DKIM_PRIVATE_KEY_FILE must be set together")
	return smtp, errors.Join(found...)
}

func loadIMAP(environment map[string]string) (IMAP, error) {
	imap, err := parseVariables[IMAP](environment)
	if err != nil {
		return IMAP{}, err
	}
	hasHost := imap.Host != ""
	var found violations
	found.require(isPort(imap.Port), "IMAP_PORT must be from 1 to 65535")
	found.require(isTLSMode(imap.TLS), "IMAP_TLS must be implicit, starttls or none")
	found.require((imap.Username != "") == hasHost && (imap.Password != "") == hasHost,
		"IMAP_HOST, IMAP_USERNAME and IMAP_PASSWORD must be set together")
	return imap, errors.Join(found...)
}

func isPort(value int) bool { return value > 0 && value <= math.MaxUint16 }

func isTLSMode(value TLSMode) bool {
	return slices.Contains([]TLSMode{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}, value)
}

// isASCIIMailAddress allows any display name. The address is ASCII because emails are sent without SMTPUTF8.
func isASCIIMailAddress(value string) bool {
	parsed, err := mail.ParseAddress(value)
	return err == nil && !strings.ContainsFunc(parsed.Address, func(r rune) bool { return r > unicode.MaxASCII })
}
