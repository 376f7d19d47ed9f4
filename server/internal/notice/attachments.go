package notice

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres/db"
)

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

// Err returns the refusal for an approval with attachments in this state, or nil if they are available.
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
		switch attachment := document.DescribeAttachment(stored); attachment.Status {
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

func getEncodedSize(sizeBytes int32) int {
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
		contentType := document.DescribeAttachment(stored).MimeType
		content, err := s.Documents.ReadAttachment(ctx, stored)
		if err != nil {
			return fmt.Errorf("read attachment: %w", err)
		}
		message.Attachments = append(message.Attachments, mail.Attachment{
			FileName:    fmt.Sprintf("%s-proof-%d%s", source.Notice.ReferenceCode, index+1, document.GetFileExtension(contentType)),
			ContentType: contentType,
			Content:     bytes.NewReader(content),
		})
	}
	return s.MailSender.Send(ctx, message)
}
