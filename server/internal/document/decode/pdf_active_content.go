package decode

import (
	"bytes"
	"context"
	"fmt"
	"regexp"

	"github.com/klippa-app/go-pdfium/requests"
)

// activeNamePattern matches the PDF names that introduce a script, an embedded file, or an action that starts a
// program or sends data. A link to a web page is not active content.
var activeNamePattern = regexp.MustCompile(
	`/(JS|JavaScript|XFA|EF|EmbeddedFile|FileAttachment|RichMedia|3D|Movie|Sound|Rendition|Launch|SubmitForm|ImportData|GoToE|GoToR)[\s/<>\[\]()]`)

// literalStringPattern matches a string as PDFium writes it, with its parentheses and line breaks escaped. A web
// address or an invoice number may contain text such as "/EF/".
var literalStringPattern = regexp.MustCompile(`\((\\[^\r\n]|[^\\)\r\n])*\)`)

// HasActiveContent reports whether file, a PDF, has JavaScript, an embedded file or other active content.
func (d *Decoder) HasActiveContent(ctx context.Context, file File) (isActive bool, err error) {
	err = d.runRenderTask(ctx, file, func(ctx context.Context, content []byte, memoryBytes int) error {
		return d.withPDF(ctx, d.engine.poolWithoutFonts, content, memoryBytes, func(pdf openPDF) (err error) {
			isActive, err = pdf.hasActiveContent(memoryBytes)
			return err
		})
	})
	return isActive, err
}

// hasActiveContent searches a copy that PDFium writes, because its API lists only some of the locations of scripts
// and files. The copy is not encrypted, has no object streams, and spells names without escapes.
func (p openPDF) hasActiveContent(memoryBytes int) (bool, error) {
	saved := &limitedBuffer{maxBytes: memoryBytes / 2}
	_, err := p.instance.FPDF_SaveAsCopy(&requests.FPDF_SaveAsCopy{
		Document: p.document, Flags: requests.SaveFlagRemoveSecurity, FileWriter: saved,
	})
	if saved.isFull {
		return false, fmt.Errorf("%w: the copy of the PDF has over %d bytes", errLimitExceeded, saved.maxBytes)
	}
	if err != nil {
		return false, fmt.Errorf("copy PDF: %w", err)
	}
	// Stream data is skipped, since compressed bytes can spell any short name. PDFium escapes line breaks in strings,
	// so a string cannot imitate the start of a stream.
	for remaining := saved.content; len(remaining) > 0; {
		objects, stream, _ := bytes.Cut(remaining, []byte(">>stream\r\n"))
		if activeNamePattern.Match(literalStringPattern.ReplaceAll(objects, []byte("()"))) {
			return true, nil
		}
		_, remaining, _ = bytes.Cut(stream, []byte("endstream\r\n"))
	}
	return false, nil
}

// limitedBuffer collects at most maxBytes.
type limitedBuffer struct {
	content  []byte
	maxBytes int
	isFull   bool
}

func (b *limitedBuffer) Write(data []byte) (int, error) {
	if len(b.content)+len(data) > b.maxBytes {
		b.isFull = true
		return 0, bytes.ErrTooLarge
	}
	b.content = append(b.content, data...)
	return len(data), nil
}
