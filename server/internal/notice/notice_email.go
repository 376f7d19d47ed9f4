package notice

import (
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
)

// buildNoticeEmail writes in English: an institution has no language setting.
func buildNoticeEmail(notice Notice, publicURL string, hasAttachments bool) mail.Content {
	language := locale.English
	values := locale.Values{
		"Name":          notice.RequesterName,
		"Institution":   notice.InstitutionName,
		"ReferenceCode": notice.ReferenceCode,
		"LookupURL":     publicURL + NoticesPath,
		"ExpiryDate":    language.FormatDate(notice.ExpiresAt),
	}
	translate := func(key string) string { return language.Translate("notice."+key, values) }

	blocks := []mail.Block{
		{Paragraph: translate("introduction")},
		{Facts: notice.ListChangeFacts(language)},
		{Paragraph: translate("email.action")},
		{Button: &mail.Button{Label: translate("email.button"), URL: publicURL + notice.Path()}},
		{Subheading: translate("checksHeading")},
		{Facts: notice.ListCheckFacts(language)},
	}
	if hasAttachments {
		blocks = append(blocks, mail.Block{Paragraph: translate("email.attachments")})
	}
	tokenFact := mail.CreateFact(language, "token", notice.Token)
	tokenFact.Emphasized = true
	blocks = append(blocks,
		mail.Block{Subheading: translate("email.verifyHeading")},
		mail.Block{Paragraph: translate("email.verify")},
		mail.Block{Facts: append([]mail.Fact{tokenFact}, notice.ListReferenceFacts(language)...)},
	)
	return mail.Content{
		Locale:  language,
		Subject: translate("email.subject"),
		Heading: translate("heading"),
		Blocks:  blocks,
		Footer:  translate("email.footer"),
	}
}
