package notice

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/document"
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
	if differences := e.notice.ListDifferenceFields(emailLanguage); len(differences) > 0 {
		blocks = append(blocks,
			mail.Block{Subheading: e.translate("difference.heading")},
			mail.Block{Fields: differences},
			mail.Block{Subheading: e.translate("difference.currentHeading")},
		)
	}
	blocks = append(blocks,
		mail.Block{Fields: e.notice.ListChangeFields(emailLanguage)},
		mail.Block{Paragraph: e.translate("email.action")},
		e.buildButton("email.button"),
		mail.Block{Subheading: e.translate("checksHeading")},
		mail.Block{Fields: e.notice.ListCheckFields(emailLanguage)},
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

// buildCancellation prints no address: the requester typed CurrentAddress, and nobody has verified it.
func (e noticeEmail) buildCancellation() mail.Content {
	subjectKey := "cancellation.subject"
	if e.notice.stored.RequesterDeleted {
		subjectKey = "cancellation.subjectWithoutName"
	}
	blocks := []mail.Block{
		{Paragraph: e.translate("cancellation.introduction")},
		{Fields: e.notice.ListWithdrawnFields(emailLanguage)},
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
	tokenField := mail.CreateField(emailLanguage, "token", e.notice.Token)
	tokenField.Emphasized = true
	return []mail.Block{
		{Subheading: e.translate("email.verifyHeading")},
		{Paragraph: e.translate("email.verify")},
		{Fields: append([]mail.Field{tokenField}, e.notice.ListReferenceFields(emailLanguage)...)},
	}
}

func (e noticeEmail) translate(key string) string {
	return emailLanguage.Translate("notice."+key, e.notice.GetValues(emailLanguage), locale.Values{"LookupURL": e.publicURL + NoticesPath})
}

const (
	// MIME's base64 turns each 57 bytes into a line of 76 characters and a CRLF.
	base64LineInputBytes  = 57
	base64LineOutputBytes = 78
	// maxBodyBytes bounds the headers and both encoded bodies of a notice whose fields are all at their limits.
	maxBodyBytes = 64 << 10
)

// AttachmentState says whether a request's documents can be attached. It is a value of the API's AttachmentState.
type AttachmentState string

// The attachment states.
const (
	AttachmentsAvailable AttachmentState = "available"
	AttachmentsTooLarge  AttachmentState = "too_large"
	AttachmentsNotReady  AttachmentState = "not_ready"
	AttachmentsFailed    AttachmentState = "failed"
)

// Err returns the error for an approval with attachments in this state, or nil if they are available.
func (state AttachmentState) Err() error {
	switch state {
	case AttachmentsTooLarge:
		return apperror.New(apperror.AttachmentsTooLarge, "the encoded documents exceed the maximum size of an email")
	case AttachmentsNotReady:
		return apperror.New(apperror.AttachmentsNotReady, "a document is not yet prepared for email")
	case AttachmentsFailed:
		return apperror.New(apperror.AttachmentsFailed, "a document could not be prepared for email")
	default:
		return nil
	}
}

// GetAttachmentState returns the state of documents, counting the size of what is attached for each.
func (s *Service) GetAttachmentState(documents []db.Document) AttachmentState {
	state := AttachmentsAvailable
	messageBytes := maxBodyBytes
	for _, stored := range documents {
		switch attachment := document.GetAttachment(stored); attachment.Status {
		case db.PreviewStatusReady:
			messageBytes += getEncodedSize(attachment.SizeBytes)
		case db.PreviewStatusFailed:
			return AttachmentsFailed
		default:
			state = AttachmentsNotReady
		}
	}
	if messageBytes > s.MailSender.GetMaxMessageBytes() {
		return AttachmentsTooLarge
	}
	return state
}

func getEncodedSize(sizeBytes int64) int {
	return (int(sizeBytes) + base64LineInputBytes - 1) / base64LineInputBytes * base64LineOutputBytes
}

// sendWithDocuments attaches the request's documents to message. Their names are generated: an uploaded name could
// reveal something of the requester, or be garbled by a mail client.
func (s *Service) sendWithDocuments(ctx context.Context, message mail.Message, source record) error {
	documents, err := s.Database.ListAttachedDocuments(ctx, source.DocumentIDs)
	if err != nil {
		return fmt.Errorf("list documents: %w", err)
	}
	// Retention skips a queued delivery, but this one may have been revoked since its attempt started.
	if len(documents) != len(source.DocumentIDs) {
		return errors.New("the message announces documents that are erased")
	}
	for index, stored := range documents {
		contentType := document.GetAttachment(stored).MimeType
		open, err := s.Documents.VerifyAttachment(ctx, stored)
		if err != nil {
			return fmt.Errorf("verify attachment: %w", err)
		}
		message.Attachments = append(message.Attachments, mail.Attachment{
			FileName:    fmt.Sprintf("%s-proof-%d%s", source.Notice.ReferenceCode, index+1, document.GetFileExtension(contentType)),
			ContentType: contentType,
			Open:        open,
		})
	}
	return s.MailSender.Send(ctx, message)
}
