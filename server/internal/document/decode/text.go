package decode

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"

	"readdress.app/server/internal/ocr"
	"readdress.app/server/internal/proof"
)

const (
	// maxRecognizedPixels bounds Tesseract's memory. Only the preview of a very long page has more.
	maxRecognizedPixels = maxPreviewPixels * 5 / 4
	// tesseractMemoryBytes estimates the process for maxRecognizedPixels and one language. It is not enforced.
	tesseractMemoryBytes = 130_000_000
	// recognitionMemoryBytes adds the images that prepare its input.
	recognitionMemoryBytes = tesseractMemoryBytes + 30_000_000
)

// orientationByRotation maps clockwise degrees to the EXIF orientation that asks for them.
var orientationByRotation = map[int]uint16{90: 6, 180: 3, 270: 8}

// WithTesseract returns a Decoder that shares the capacity of d, and also reads photos and scans.
func (d *Decoder) WithTesseract(tesseract *ocr.Tesseract) *Decoder {
	return &Decoder{engine: d.engine, lanes: d.lanes, tesseract: tesseract}
}

// CanReadText reports whether a file of mimeType can have words that d is able to read.
func (d *Decoder) CanReadText(mimeType string) bool {
	return mimeType == MimeTypePDF || d.tesseract != nil
}

// ReadPreviewText returns the words of preview, a result of RenderPreview, as one page. Without Tesseract it returns none.
func (d *Decoder) ReadPreviewText(ctx context.Context, preview File) (pages []proof.Page, err error) {
	if d.tesseract == nil {
		return nil, nil
	}
	err = d.lanes.recognition.run(ctx, preview, func(ctx context.Context, content []byte, _ int) (err error) {
		pages, err = d.recognizeJPEG(ctx, content)
		return err
	})
	return pages, err
}

// recognizeJPEG returns one page, or none if content has over maxRecognizedPixels.
func (d *Decoder) recognizeJPEG(ctx context.Context, content []byte) ([]proof.Page, error) {
	size, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil || size.Width*size.Height > maxRecognizedPixels {
		return nil, err
	}
	decoded, err := jpeg.Decode(newContextReader(ctx, content))
	if err != nil {
		return nil, fmt.Errorf("decode preview: %w", err)
	}
	defer reserveExternalMemory(tesseractMemoryBytes)()
	page, err := d.tesseract.RecognizeImage(ctx, decoded)
	return []proof.Page{page}, err
}

// ReadPDFText returns the first proof.MaxPageCount pages of file. A scanned page that cannot be recognized keeps the
// few words that the PDF has for it.
func (d *Decoder) ReadPDFText(ctx context.Context, file File) ([]proof.Page, error) {
	var pages []proof.Page
	var scanIndexes []int
	err := d.runTask(ctx, d.lanes.pdfText, d.lanes.complexPDF, file, func(ctx context.Context, content []byte, memoryBytes int) error {
		return d.withPDF(ctx, d.engine.poolWithoutFonts, content, memoryBytes, func(pdf openPDF) (err error) {
			pages, scanIndexes, err = pdf.readPages()
			return err
		})
	})
	if err != nil || d.tesseract == nil {
		return pages, err
	}
	for _, index := range scanIndexes {
		recognized, err := d.recognizeScan(ctx, file, index)
		if err != nil && !errors.Is(err, ErrUnrenderable) {
			return nil, err
		}
		if err == nil && len(recognized) > 0 {
			pages[index] = recognized[0]
		}
	}
	return pages, nil
}

// recognizeScan renders the page at index of file and then recognizes it, so that both steps use the same memory.
func (d *Decoder) recognizeScan(ctx context.Context, file File, index int) (pages []proof.Page, err error) {
	recognize := func(ctx context.Context, content []byte, memoryBytes int) error {
		var scan []byte
		err := d.withPDF(ctx, d.engine.poolWithoutFonts, content, memoryBytes, func(pdf openPDF) (err error) {
			scan, err = pdf.renderScan(index)
			return err
		})
		if err == nil {
			pages, err = d.recognizeJPEG(ctx, scan)
		}
		return err
	}
	if err = d.lanes.recognition.run(ctx, file, recognize); errors.Is(err, errInstanceMemoryExceeded) {
		err = d.lanes.complexPDF.run(ctx, file, recognize)
	}
	return pages, err
}

// RotatePreview turns preview, a JPEG that d has rendered, by the Skew and the Rotation of page.
func (d *Decoder) RotatePreview(ctx context.Context, preview File, page proof.Page) (rotated []byte, err error) {
	err = d.runRenderTask(ctx, preview, func(ctx context.Context, content []byte, _ int) error {
		decoded, err := jpeg.Decode(newContextReader(ctx, content))
		if err != nil {
			return fmt.Errorf("decode preview: %w", err)
		}
		rotated, err = encodePreview(applyOrientation(ocr.Deskew(decoded, page.Skew), orientationByRotation[page.Rotation]))
		return err
	})
	return rotated, err
}
