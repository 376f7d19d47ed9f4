// Package bill draws invented utility bills, as sample proof of address.
package bill

import (
	"fmt"
	"image/color"
	"path"
	"time"
)

// The page is A4, measured in points.
const (
	pageWidth  = 595
	pageHeight = 842
	leftMargin = 56
	rightEdge  = pageWidth - leftMargin
	amountLeft = 450
)

var (
	brandColor = color.RGBA{0x0B, 0x5F, 0xA5, 0xFF}
	textColor  = color.RGBA{0x1A, 0x1D, 0x21, 0xFF}
	mutedColor = color.RGBA{0x5E, 0x66, 0x70, 0xFF}
	panelColor = color.RGBA{0xE8, 0xF1, 0xFA, 0xFF}
	ruleColor  = color.RGBA{0xD9, 0xDE, 0xE3, 0xFF}
)

// Bill is the content of one bill.
type Bill struct {
	Supplier     string
	CustomerName string
	AddressLines []string
	IssuedAt     time.Time
	// PaddingBytes enlarges a PDF by about this many bytes.
	PaddingBytes int
}

type textStyle struct {
	size   float64
	isBold bool
	color  color.RGBA
}

// canvas is a page with its origin at the top left. The y of a text is its baseline.
type canvas interface {
	drawText(x, y float64, style textStyle, text string)
	fillRectangle(x, y, width, height float64, fill color.RGBA)
}

// Render encodes the bill in the format that the extension of fileName names: .pdf, .png or .jpg.
func (b Bill) Render(fileName string) ([]byte, error) {
	switch extension := path.Ext(fileName); extension {
	case ".pdf":
		return b.renderPDF()
	case ".png", ".jpg":
		return b.renderImage(extension)
	default:
		return nil, fmt.Errorf("fileName %q must end in .pdf, .png or .jpg", fileName)
	}
}

func (b Bill) drawSummaryPage(page canvas) {
	b.drawLetterhead(page)
	page.drawText(leftMargin, 140, textStyle{19, true, textColor}, b.CustomerName)
	for index, line := range b.AddressLines {
		page.drawText(leftMargin, 166+float64(index)*25, textStyle{18, false, textColor}, line)
	}

	page.fillRectangle(leftMargin, 310, rightEdge-leftMargin, 80, panelColor)
	page.drawText(leftMargin+20, 343, textStyle{16, true, textColor}, "Amount due")
	page.drawText(leftMargin+20, 366, textStyle{13, false, mutedColor},
		"By Direct Debit on "+b.IssuedAt.AddDate(0, 0, 21).Format("2 January 2006"))
	page.drawText(amountLeft-25, 360, textStyle{26, true, brandColor}, "£48.20")

	drawTable(page, 440, "Your charges", [][2]string{
		{"Previous balance", "£51.75"},
		{"Payment received, thank you", "-£51.75"},
		{"Usage this period", "£36.90"},
		{"Standing charge", "£11.30"},
	})
}

func (b Bill) drawUsagePage(page canvas) {
	b.drawLetterhead(page)
	drawTable(page, 150, "Your meter readings", [][2]string{
		{"Previous reading", "04127"},
		{"Latest reading", "04139"},
		{"Units used", "12"},
	})
}

func (b Bill) drawLetterhead(page canvas) {
	page.drawText(leftMargin, 80, textStyle{28, true, brandColor}, b.Supplier)
	page.drawText(amountLeft-10, 78, textStyle{16, false, textColor}, b.IssuedAt.Format("2 Jan 2006"))
	page.drawText(leftMargin, 800, textStyle{11, false, mutedColor}, "Sample document. All details are invented.")
}

func drawTable(page canvas, top float64, title string, rows [][2]string) {
	page.drawText(leftMargin, top, textStyle{16, true, textColor}, title)
	for index, row := range rows {
		y := top + 38*float64(index+1)
		page.drawText(leftMargin, y, textStyle{14, false, textColor}, row[0])
		page.drawText(amountLeft, y, textStyle{14, false, textColor}, row[1])
		page.fillRectangle(leftMargin, y+13, rightEdge-leftMargin, 1, ruleColor)
	}
}
