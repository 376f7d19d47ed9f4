package decode

import (
	"bytes"
	"context"
	"fmt"
	"regexp"

	"github.com/klippa-app/go-pdfium/requests"
)

const (
	streamStart = ">>stream\r\n"
	streamEnd   = "endstream\r\n"
	// memoryBytesPerLineByte keeps the search's buffer small beside the memory of the instance.
	memoryBytesPerLineByte = 32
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
	search := &activeContentSearch{maxLineBytes: memoryBytes / memoryBytesPerLineByte}
	_, err := p.instance.FPDF_SaveAsCopy(&requests.FPDF_SaveAsCopy{
		Document: p.document, Flags: requests.SaveFlagRemoveSecurity, FileWriter: search,
	})
	if search.err != nil {
		return false, search.err
	}
	if err != nil {
		return false, fmt.Errorf("copy PDF: %w", err)
	}
	return search.isActive, nil
}

// activeContentSearch reads the copy line by line as PDFium writes it. Stream data is skipped, since compressed bytes
// can spell any short name. PDFium escapes line breaks in strings, so a string cannot imitate the start of a stream.
type activeContentSearch struct {
	maxLineBytes int
	// line is the incomplete line. Within a stream, it is only the end of that line.
	line       []byte
	isInStream bool
	isActive   bool
	err        error
}

func (s *activeContentSearch) Write(data []byte) (int, error) {
	for part := range bytes.Lines(data) {
		if s.isInStream {
			s.line = append(s.line[:0], s.line[max(0, len(s.line)-len(streamEnd)):]...)
			part = part[max(0, len(part)-len(streamEnd)):]
		}
		if s.line = append(s.line, part...); len(s.line) > s.maxLineBytes {
			s.err = fmt.Errorf("%w: the copy of the PDF has a line of over %d bytes", errLimitExceeded, s.maxLineBytes)
			return 0, s.err
		}
		if !bytes.HasSuffix(s.line, []byte("\n")) {
			continue
		}
		if s.isInStream {
			s.isInStream = !bytes.HasSuffix(s.line, []byte(streamEnd))
		} else {
			s.isActive = s.isActive || activeNamePattern.Match(literalStringPattern.ReplaceAll(s.line, []byte("()")))
			s.isInStream = bytes.HasSuffix(s.line, []byte(streamStart))
		}
		s.line = s.line[:0]
	}
	return len(data), nil
}
