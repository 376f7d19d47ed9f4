package notice

import (
	"slices"

	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres/db"
)

// emailLanguage is fixed, because an institution has no language setting.
const emailLanguage = locale.English

// noticeEmail builds the email of one delivery.
type noticeEmail struct {
	notice    Notice
	publicURL string
}

func buildNoticeEmail(notice Notice, publicURL string, delivery db.Delivery) mail.Content {
	email := noticeEmail{notice: notice, publicURL: publicURL}
	if notice.stored.Kind == db.NoticeKindCancellation {
		return email.buildCancellation()
	}
	content := email.buildChange(delivery.AttachDocuments)
	if delivery.Kind == db.DeliveryKindReminder {
		content.Subject = emailLanguage.Translate("notice.reminder.subject", locale.Values{"Subject": content.Subject})
		content.Blocks = slices.Insert(content.Blocks, 0, mail.Block{Note: email.translate("reminder.introduction")})
	}
	return content
}

func (e noticeEmail) buildChange(hasAttachments bool) mail.Content {
	variant := "variant." + e.notice.GetVariant()
	blocks := []mail.Block{{Paragraph: e.notice.FormatIntroduction(emailLanguage)}}
	if differences := e.notice.ListDifferenceFacts(emailLanguage); len(differences) > 0 {
		blocks = append(blocks,
			mail.Block{Subheading: e.translate("difference.heading")},
			mail.Block{Facts: differences},
			mail.Block{Subheading: e.translate("difference.currentHeading")},
		)
	}
	blocks = append(blocks,
		mail.Block{Facts: e.notice.ListChangeFacts(emailLanguage)},
		mail.Block{Paragraph: e.translate("email.action")},
		e.buildButton("email.button"),
		mail.Block{Subheading: e.translate("checksHeading")},
		mail.Block{Facts: e.notice.ListCheckFacts(emailLanguage)},
	)
	if hasAttachments {
		blocks = append(blocks, mail.Block{Paragraph: e.translate("email.attachments")})
	}
	return mail.Content{
		Locale:  emailLanguage,
		Subject: e.translate(variant + ".subject"),
		Heading: e.translate(variant + ".heading"),
		Blocks:  append(blocks, e.buildVerification()...),
		Footer:  e.translate("email.footer"),
	}
}

// buildCancellation prints no address: the previous one was never verified.
func (e noticeEmail) buildCancellation() mail.Content {
	subjectKey := "cancellation.subject"
	if e.notice.stored.RequesterDeleted {
		subjectKey = "cancellation.subjectWithoutName"
	}
	blocks := []mail.Block{
		{Paragraph: e.translate("cancellation.introduction")},
		{Facts: e.notice.ListWithdrawnFacts(emailLanguage)},
		{Paragraph: e.translate("cancellation.action")},
		e.buildButton("cancellation.button"),
	}
	return mail.Content{
		Locale:  emailLanguage,
		Subject: e.translate(subjectKey),
		Heading: e.translate("cancellation.heading"),
		Blocks:  append(blocks, e.buildVerification()...),
		Footer:  e.translate("cancellation.footer"),
	}
}

func (e noticeEmail) buildButton(labelKey string) mail.Block {
	return mail.Block{Button: &mail.Button{Label: e.translate(labelKey), URL: e.publicURL + e.notice.Path()}}
}

func (e noticeEmail) buildVerification() []mail.Block {
	tokenFact := mail.CreateFact(emailLanguage, "token", e.notice.Token)
	tokenFact.Emphasized = true
	return []mail.Block{
		{Subheading: e.translate("email.verifyHeading")},
		{Paragraph: e.translate("email.verify")},
		{Facts: append([]mail.Fact{tokenFact}, e.notice.ListReferenceFacts(emailLanguage)...)},
	}
}

func (e noticeEmail) translate(key string) string {
	return emailLanguage.Translate("notice."+key, e.notice.GetValues(emailLanguage), locale.Values{"LookupURL": e.publicURL + NoticesPath})
}
