package notice

import (
	"strings"

	"readdress.app/server/internal/config"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
)

// SharedNotice is an unlisted institution's notice as plain text, which the requester sends by their own means.
type SharedNotice struct {
	URL     string
	Subject string
	// Message contains URL.
	Message string
}

func buildSharedNotice(notice Notice, publicURL string, language locale.Locale) (SharedNotice, error) {
	variant, facts := notice.GetVariant(), notice.ListChangeFacts(language)
	facts = append(facts, mail.CreateFact(language, "referenceCode", notice.ReferenceCode))
	if notice.stored.CancelledAt != nil {
		variant, facts = "cancellation", notice.ListWithdrawnFacts(language)
	}
	values := notice.GetValues(language)
	values["LookupURL"], values["Token"] = publicURL+NoticesPath, notice.Token
	translate := func(key string) string { return language.Translate("unlisted."+key, values) }

	url := publicURL + notice.Path()
	// The requester is the sender, so the footer identifies no operator.
	message, err := mail.Compose(config.Operator{}, "", mail.Content{
		Locale:  language,
		Heading: translate("greeting"),
		Blocks: []mail.Block{
			{Paragraph: translate(variant + ".introduction")},
			{Facts: facts},
			{Button: &mail.Button{Label: translate("verify"), URL: url}},
		},
		Footer: translate("footer"),
	})
	return SharedNotice{URL: url, Subject: translate(variant + ".subject"), Message: strings.TrimSpace(message.Text)}, err
}
