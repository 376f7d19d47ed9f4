package notice

import (
	"testing"

	"readdress.app/server/internal/config"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres/db"
)

func TestGetAttachmentState(t *testing.T) {
	buildPDF := func(attachment db.PDFAttachment) db.Document {
		return db.Document{MimeType: decode.MimeTypePDF, SizeBytes: 10 << 20, PDFAttachment: attachment, RenderedSizeBytes: 1 << 20}
	}
	largePDF := buildPDF(db.PDFAttachmentOriginal)
	buildImage := func(status db.PreviewStatus) db.Document {
		return db.Document{MimeType: "image/heic", SizeBytes: 10 << 20, PreviewStatus: status, PreviewSizeBytes: 1 << 20}
	}
	sender, err := mail.NewSMTPSender(config.SMTP{From: "notices@readdress.example", MaxConnections: 2, MaxMessageBytes: 25_000_000})
	if err != nil {
		t.Fatal(err)
	}
	service := &Service{MailSender: sender}

	for name, testCase := range map[string]struct {
		documents []db.Document
		expected  AttachmentState
	}{
		"a PDF needs no preview":            {[]db.Document{largePDF}, AttachmentsAvailable},
		"the limit applies after encoding":  {[]db.Document{largePDF, largePDF}, AttachmentsTooLarge},
		"an image counts as its preview":    {[]db.Document{largePDF, buildImage(db.PreviewStatusReady)}, AttachmentsAvailable},
		"an image is not yet converted":     {[]db.Document{largePDF, buildImage(db.PreviewStatusPending)}, AttachmentsNotReady},
		"an active PDF counts as its pages": {[]db.Document{largePDF, buildPDF(db.PDFAttachmentRendered)}, AttachmentsAvailable},
		"a PDF is not yet checked":          {[]db.Document{buildPDF(db.PDFAttachmentPending)}, AttachmentsNotReady},
		"an active PDF does not render":     {[]db.Document{buildPDF(db.PDFAttachmentFailed)}, AttachmentsFailed},
		"a failed conversion is final": {
			[]db.Document{buildImage(db.PreviewStatusFailed), buildImage(db.PreviewStatusPending)}, AttachmentsFailed,
		},
	} {
		if state := service.GetAttachmentState(testCase.documents); state != testCase.expected {
			t.Errorf("%s: state = %s, expected %s", name, state, testCase.expected)
		}
	}
}
