// Package samplefile generates the kinds of files that people upload as proof. It panics if an encoder fails.
package samplefile

import (
	"bytes"
	"fmt"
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

// buildPDF writes every length and offset at a fixed width, so the size grows by exactly paddingBytes.
func buildPDF(label string, paddingBytes int) []byte {
	formatStream := func(data string) string {
		return fmt.Sprintf("<< /Length %010d >>\nstream\n%s\nendstream", len(data), data)
	}
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 160 40] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		formatStream(fmt.Sprintf("BT /F1 12 Tf 10 16 Td <%x> Tj ET", label)),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
		formatStream(strings.Repeat("0", paddingBytes)),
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
