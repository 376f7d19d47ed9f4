package samplefile

import (
	"bytes"
	"image"

	"github.com/go-pdf/fpdf"
)

// SixteenBitPNGOfSize returns a transparent PNG, which takes 8 bytes per pixel to decode.
func SixteenBitPNGOfSize(width, height int) []byte {
	return EncodePNG(image.NewNRGBA64(image.Rect(0, 0, width, height)))
}

// ScannedPDF returns pageCount A4 pages that each show scan, a JPEG, and have no text.
func ScannedPDF(scan []byte, pageCount int) []byte {
	document := fpdf.New("portrait", "pt", "A4", "")
	options := fpdf.ImageOptions{ImageType: "JPEG"}
	document.RegisterImageOptionsReader("scan", options, bytes.NewReader(scan))
	width, height := document.GetPageSize()
	for range pageCount {
		document.AddPage()
		document.ImageOptions("scan", 0, 0, width, height, false, options, 0, "")
	}
	return renderPDF(document, 0)
}
