package config

import (
	"cmp"
	"errors"
	"net/mail"
	"net/url"
	"strings"
	"unicode"
)

// PrivacyPath is the path of the server's own privacy page.
const PrivacyPath = "/privacy"

// Operator identifies who runs the service, for the pages, the emails and the app.
type Operator struct {
	Name string `env:"OPERATOR_NAME"`
	// SupportEmail has no display name.
	SupportEmail string `env:"SUPPORT_EMAIL"`
	// PrivacyURL is empty only without PUBLIC_URL, which `readdress send-test-email` does not require.
	PrivacyURL string `env:"PRIVACY_URL"`
}

// LoadOperator is Load for the operator's variables alone. Their defaults come from smtp, which must be valid.
func LoadOperator(environment map[string]string, smtp SMTP) (Operator, error) {
	operator, err := parseVariables[Operator](environment)
	if err != nil {
		return Operator{}, err
	}
	var found violations
	found.require(!strings.ContainsFunc(operator.Name, unicode.IsControl), "OPERATOR_NAME must be one line of text")
	found.require(operator.SupportEmail == "" || isASCIIMailAddress(operator.SupportEmail), "SUPPORT_EMAIL must be an ASCII email address")
	found.require(operator.PrivacyURL == "" || isWebURL(operator.PrivacyURL), "PRIVACY_URL must be an http or https URL")
	if len(found) > 0 {
		return Operator{}, errors.Join(found...)
	}

	sender, senderErr := mail.ParseAddress(smtp.From)
	support, supportErr := mail.ParseAddress(cmp.Or(operator.SupportEmail, smtp.ReplyTo, smtp.From))
	if err := errors.Join(senderErr, supportErr); err != nil {
		return Operator{}, err
	}
	senderDomain := sender.Address[strings.LastIndex(sender.Address, "@")+1:]
	operator.Name = cmp.Or(strings.TrimSpace(operator.Name), sender.Name, senderDomain)
	operator.SupportEmail = support.Address
	if publicURL := environment["PUBLIC_URL"]; operator.PrivacyURL == "" && publicURL != "" {
		operator.PrivacyURL = strings.TrimSuffix(publicURL, "/") + PrivacyPath
	}
	return operator, nil
}

func isWebURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}
