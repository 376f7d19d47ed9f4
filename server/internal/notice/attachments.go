package notice

import (
	"bytes"
	"context"
	"fmt"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/document/decode"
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
		return apperror.New(apperror.AttachmentsNotReady, "an image is not yet converted to JPEG")
	case AttachmentsFailed:
		return apperror.New(apperror.AttachmentsFailed, "an image could not be converted to JPEG")
	default:
		return nil
	}
}

// GetAttachmentState returns the state of documents. A PDF is attached as uploaded. An image is attached as its
// preview, which has no metadata.
func (s *Service) GetAttachmentState(documents []db.Document) AttachmentState {
	state := AttachmentsAvailable
	messageBytes := maxBodyBytes
	for _, stored := range documents {
		switch {
		case stored.MimeType == decode.MimeTypePDF:
			messageBytes += getEncodedSize(stored.SizeBytes)
		case stored.PreviewStatus == db.PreviewStatusReady:
			messageBytes += getEncodedSize(stored.PreviewSizeBytes)
		case stored.PreviewStatus == db.PreviewStatusFailed:
			return AttachmentsFailed
		default:
			state = AttachmentsNotReady
		}
	}
	if messageBytes > s.MaxMessageBytes {
		return AttachmentsTooLarge
	}
	return state
}

func getEncodedSize(sizeBytes int32) int {
	return (int(sizeBytes) + base64LineInputBytes - 1) / base64LineInputBytes * base64LineOutputBytes
}

// sendWithDocuments attaches request's documents to message. Their names are generated: an uploaded name could
// reveal something of the requester, or be garbled by a mail client.
func (s *Service) sendWithDocuments(ctx context.Context, message mail.Message, request db.Request) error {
	documents, err := s.Database.ListAttachedDocuments(ctx, request.DocumentIDs)
	if err != nil {
		return fmt.Errorf("list documents: %w", err)
	}
	for index, stored := range documents {
		readFile, contentType := s.Documents.ReadPreview, decode.MimeTypeJPEG
		if stored.MimeType == decode.MimeTypePDF {
			readFile, contentType = s.Documents.ReadContent, decode.MimeTypePDF
		}
		content, err := readFile(ctx, stored)
		if err != nil {
			return fmt.Errorf("read attachment: %w", err)
		}
		message.Attachments = append(message.Attachments, mail.Attachment{
			FileName:    fmt.Sprintf("%s-proof-%d%s", request.ReferenceCode, index+1, document.GetFileExtension(contentType)),
			ContentType: contentType,
			Content:     bytes.NewReader(content),
		})
	}
	return s.MailSender.Send(ctx, message)
}
