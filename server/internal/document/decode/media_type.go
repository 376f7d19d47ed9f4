package decode

import (
	"bytes"
	"cmp"

	"github.com/gabriel-vasile/mimetype"

	"readdress.app/server/internal/apperror"
)

// The accepted media types.
const (
	MimeTypePDF  = "application/pdf"
	MimeTypeJPEG = "image/jpeg"
	MimeTypePNG  = "image/png"
	MimeTypeHEIC = "image/heic"
)

// A PDF's signature may be anywhere in its first kilobyte.
const (
	pdfSignature            = "%PDF-"
	pdfSignatureSearchBytes = 1024
)

// acceptedMimeTypes maps a detected media type to the recorded one.
var acceptedMimeTypes = map[string]string{
	MimeTypePDF:              MimeTypePDF,
	MimeTypeJPEG:             MimeTypeJPEG,
	MimeTypePNG:              MimeTypePNG,
	"image/vnd.mozilla.apng": MimeTypePNG,
	"image/apng":             MimeTypePNG,
	MimeTypeHEIC:             MimeTypeHEIC,
	"image/heif":             MimeTypeHEIC,
}

func detectMimeType(content []byte) (string, error) {
	if len(content) == 0 {
		return "", apperror.New(apperror.FileEmpty, "the file has 0 bytes")
	}
	detected := mimetype.Detect(content)
	mimeType, accepted := acceptedMimeTypes[detected.String()]
	if !accepted {
		return "", apperror.New(apperror.FileTypeUnsupported, "the file is %s, not a PDF, JPEG, PNG or HEIC", detected)
	}
	if mimeType == MimeTypePDF {
		return resolvePDFMatch(content), nil
	}
	return mimeType, nil
}

// resolvePDFMatch returns the type of an image whose metadata contains pdfSignature, and otherwise MimeTypePDF.
// Package mimetype looks for that signature before it checks for an image.
func resolvePDFMatch(content []byte) string {
	header := bytes.ReplaceAll(content[:min(len(content), pdfSignatureSearchBytes)], []byte(pdfSignature), nil)
	return cmp.Or(acceptedMimeTypes[mimetype.Detect(header).String()], MimeTypePDF)
}
