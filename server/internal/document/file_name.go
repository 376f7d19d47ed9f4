package document

import (
	"strings"
	"unicode"

	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/text"
)

const maxFileNameLength = 120

var fileExtensions = map[string]string{
	decode.MimeTypePDF:  ".pdf",
	decode.MimeTypeJPEG: ".jpg",
	decode.MimeTypePNG:  ".png",
	decode.MimeTypeHEIC: ".heic",
}

// GetFileExtension returns the extension, with its dot, for the media type of a document.
func GetFileExtension(mimeType string) string { return fileExtensions[mimeType] }

// cleanFileName returns the name to display. Users do not type it, so a bad name is repaired and never refused.
func cleanFileName(fileName, mimeType string) string {
	baseName := fileName[strings.LastIndexAny(fileName, `/\`)+1:]
	printable := strings.Map(func(r rune) rune {
		if unicode.In(r, unicode.Cc, unicode.Bidi_Control) {
			return -1
		}
		return r
	}, baseName)
	normalized, _ := text.Normalize(printable)
	if strings.Trim(normalized, ".") == "" {
		return "document" + GetFileExtension(mimeType)
	}
	codePoints := []rune(normalized)
	return string(codePoints[:min(len(codePoints), maxFileNameLength)])
}
