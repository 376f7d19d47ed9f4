// Package samplefile generates the kinds of files that people upload as proof. It panics if an encoder fails.
package samplefile

import (
	"bytes"
	"cmp"
	"fmt"
	"math/rand/v2"
	"strings"

	"github.com/go-pdf/fpdf"
)

// PDF returns a PDF that shows label on one small page, which is quick to render. Equal labels give equal bytes.
func PDF(label string) []byte { return buildPDF(label, 0) }

// PDFOfSize returns PDF(label), padded with an unreferenced stream to exactly sizeBytes.
func PDFOfSize(label string, sizeBytes int) []byte {
	return buildPDF(label, sizeBytes-len(PDF(label)))
}

// PDFWithPages returns a PDF with pageCount blank pages.
func PDFWithPages(pageCount int) []byte {
	return renderPDF(fpdf.New("landscape", "pt", "A5", ""), pageCount)
}

// EncryptedPDF returns a PDF with an owner password. It opens without a password only if userPassword is empty.
func EncryptedPDF(userPassword string) []byte {
	document := fpdf.New("portrait", "pt", "A5", "")
	document.SetProtection(fpdf.CnProtectPrint, userPassword, "owner password")
	return renderPDF(document, 1)
}

func renderPDF(document *fpdf.Fpdf, pageCount int) []byte {
	for range pageCount {
		document.AddPage()
	}
	var output bytes.Buffer
	panicOnError(document.Output(&output))
	return output.Bytes()
}

// PDFWithUnembeddedText returns a small page that shows text in baseFont, which the file does not embed.
func PDFWithUnembeddedText(baseFont, text string) []byte {
	var codes, glyphNames []byte
	for _, character := range text {
		codes = append(codes, byte('!'+len(codes)))
		glyphNames = fmt.Appendf(glyphNames, "/uni%04X", character)
	}
	return PDFParts{
		Content: formatText(string(codes)),
		Font:    fmt.Sprintf("/Subtype /Type1 /BaseFont /%s /Encoding << /Differences [%d %s] >>", baseFont, '!', glyphNames),
	}.Build()
}

// PDFWithJavaScript returns a PDF that shows label, and runs a script when it is opened.
func PDFWithJavaScript(label string) []byte {
	return PDFParts{Content: formatText(label), Catalog: "/OpenAction << /S /JavaScript /JS (app.alert(1)) >>"}.Build()
}

// PDFWithCurves returns an A4 page of curveCount random curves, which takes long to render. 100,000 curves take 1.5 MB.
func PDFWithCurves(curveCount int) []byte {
	const sideLength = 590
	random := rand.New(rand.NewPCG(1, 1))
	getCoordinate := func() float64 { return float64(random.IntN(sideLength)) }
	document := fpdf.New("portrait", "pt", "A4", "")
	document.AddPage()
	for range curveCount {
		document.RawWriteStr(fmt.Sprintf("%g %g m %g %g %g %g %g %g c S", getCoordinate(), getCoordinate(),
			getCoordinate(), getCoordinate(), getCoordinate(), getCoordinate(), getCoordinate(), getCoordinate()))
	}
	return renderPDF(document, 0)
}

// PDFParts describes a PDF of one page. Every field is optional, and is in PDF syntax.
type PDFParts struct {
	// Catalog and Page are further entries of those dictionaries.
	Catalog, Page string
	MediaBox      string
	Content       string
	// Font holds the entries of the font /F1, which is object 5.
	Font string
	// Stream is the data of object 6, a form XObject that nothing refers to unless Catalog or Page does.
	Stream string
}

func buildPDF(label string, paddingBytes int) []byte {
	return PDFParts{Content: formatText(label), Stream: strings.Repeat("0", paddingBytes)}.Build()
}

func formatText(text string) string { return fmt.Sprintf("BT /F1 12 Tf 10 16 Td <%x> Tj ET", text) }

// Build writes every length and offset at a fixed width, so the size grows by exactly the length of Stream.
func (p PDFParts) Build() []byte {
	const resources = "/Resources << /Font << /F1 5 0 R >> >>"
	formatStream := func(entries, data string) string {
		return fmt.Sprintf("<< %s /Length %010d >>\nstream\n%s\nendstream", entries, len(data), data)
	}
	mediaBox := cmp.Or(p.MediaBox, "0 0 160 40")
	objects := []string{
		fmt.Sprintf("<< /Type /Catalog /Pages 2 0 R %s >>", p.Catalog),
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		fmt.Sprintf("<< /Type /Page /Parent 2 0 R /MediaBox [%s] /Contents 4 0 R %s %s >>", mediaBox, resources, p.Page),
		formatStream("", p.Content),
		fmt.Sprintf("<< /Type /Font %s >>", cmp.Or(p.Font, "/Subtype /Type1 /BaseFont /Helvetica")),
		formatStream(fmt.Sprintf("/Subtype /Form /BBox [%s] %s", mediaBox, resources), p.Stream),
	}
	output := bytes.NewBufferString("%PDF-1.4\n")
	crossReferences := fmt.Appendf(nil, "xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		crossReferences = fmt.Appendf(crossReferences, "%010d 00000 n \n", output.Len())
		fmt.Fprintf(output, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	fmt.Fprintf(output, "%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%010d\n%%%%EOF\n",
		crossReferences, len(objects)+1, output.Len())
	return output.Bytes()
}

func panicOnError(err error) {
	if err != nil {
		panic(fmt.Errorf("generate sample file: %w", err))
	}
}
