package bill

import (
	"bytes"
	"crypto/rand"
	"image/color"

	"github.com/go-pdf/fpdf"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
)

const fontFamily = "Go"

type pdfCanvas struct{ document *fpdf.Fpdf }

func (b Bill) renderPDF() ([]byte, error) {
	document := fpdf.New("portrait", "pt", "A4", "")
	// fpdf writes to the font data while it subsets the font.
	document.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(goregular.TTF))
	document.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(gobold.TTF))
	document.AddPage()
	b.drawSummaryPage(pdfCanvas{document})
	document.AddPage()
	b.drawUsagePage(pdfCanvas{document})

	if b.PaddingBytes > 0 {
		// Random bytes keep their size when fpdf compresses them.
		padding := make([]byte, b.PaddingBytes)
		rand.Read(padding)
		document.SetAttachments([]fpdf.Attachment{{Filename: "padding", Content: padding}})
	}

	var output bytes.Buffer
	err := document.Output(&output)
	return output.Bytes(), err
}

func (c pdfCanvas) drawText(x, y float64, style textStyle, text string) {
	fontStyle := ""
	if style.isBold {
		fontStyle = "B"
	}
	c.document.SetFont(fontFamily, fontStyle, style.size)
	c.document.SetTextColor(int(style.color.R), int(style.color.G), int(style.color.B))
	c.document.Text(x, y, text)
}

func (c pdfCanvas) fillRectangle(x, y, width, height float64, fill color.RGBA) {
	c.document.SetFillColor(int(fill.R), int(fill.G), int(fill.B))
	c.document.Rect(x, y, width, height, "F")
}
