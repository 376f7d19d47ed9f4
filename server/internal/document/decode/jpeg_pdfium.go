package decode

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"io"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
)

// bytesPerPixelByFormat lists the bitmap formats that a JPEG decodes to.
var bytesPerPixelByFormat = map[enums.FPDF_BITMAP_FORMAT]int{
	enums.FPDF_BITMAP_FORMAT_GRAY: 1, enums.FPDF_BITMAP_FORMAT_BGR: 3, enums.FPDF_BITMAP_FORMAT_BGRX: 4,
}

// withPDFiumJPEG is withImage through PDFium's libjpeg-turbo. The instance's memory limit bounds the decoding, and
// it takes every slot because the dimensions are known only afterwards.
func (d *Decoder) withPDFiumJPEG(ctx context.Context, content *io.SectionReader, use func(image.Image) error) error {
	return d.withPDFEngine(ctx, slotCount, func(engine pdfium.Pdfium) error {
		bitmap, err := loadJPEGBitmap(engine, content)
		if err != nil {
			return newUnsupportedCodingError(err)
		}
		decoded, err := copyBitmap(engine, bitmap)
		if err != nil {
			return err
		}
		// PDFium reports no error if libjpeg-turbo lacks the coding or runs out of memory.
		if isUniform(decoded) {
			return newUnsupportedCodingError(errors.New("PDFium returned a blank bitmap"))
		}
		return use(decoded)
	})
}

func loadJPEGBitmap(engine pdfium.Pdfium, content *io.SectionReader) (references.FPDF_BITMAP, error) {
	created, err := engine.FPDF_CreateNewDocument(&requests.FPDF_CreateNewDocument{})
	if err != nil {
		return "", err
	}
	object, err := engine.FPDFPageObj_NewImageObj(&requests.FPDFPageObj_NewImageObj{Document: created.Document})
	if err != nil {
		return "", err
	}
	_, err = engine.FPDFImageObj_LoadJpegFileInline(&requests.FPDFImageObj_LoadJpegFileInline{
		ImageObject: object.PageObject, FileReader: rewind(content), FileReaderSize: content.Size(),
	})
	if err != nil {
		return "", err
	}
	response, err := engine.FPDFImageObj_GetBitmap(&requests.FPDFImageObj_GetBitmap{ImageObject: object.PageObject})
	if err != nil {
		return "", err
	}
	return response.Bitmap, nil
}

func copyBitmap(engine pdfium.Pdfium, bitmap references.FPDF_BITMAP) (*image.RGBA, error) {
	width, widthError := engine.FPDFBitmap_GetWidth(&requests.FPDFBitmap_GetWidth{Bitmap: bitmap})
	height, heightError := engine.FPDFBitmap_GetHeight(&requests.FPDFBitmap_GetHeight{Bitmap: bitmap})
	stride, strideError := engine.FPDFBitmap_GetStride(&requests.FPDFBitmap_GetStride{Bitmap: bitmap})
	format, formatError := engine.FPDFBitmap_GetFormat(&requests.FPDFBitmap_GetFormat{Bitmap: bitmap})
	pixels, bufferError := engine.FPDFBitmap_GetBuffer(&requests.FPDFBitmap_GetBuffer{Bitmap: bitmap})
	if err := errors.Join(widthError, heightError, strideError, formatError, bufferError); err != nil {
		return nil, fmt.Errorf("read bitmap: %w", err)
	}
	if err := checkImageSize(width.Width, height.Height); err != nil {
		return nil, err
	}
	bytesPerPixel, found := bytesPerPixelByFormat[format.Format]
	if !found {
		return nil, fmt.Errorf("read bitmap: unexpected format %d", format.Format)
	}

	copied := image.NewRGBA(image.Rect(0, 0, width.Width, height.Height))
	for y := range height.Height {
		for x := range width.Width {
			copied.SetRGBA(x, y, convertPixel(pixels.Buffer[y*stride.Stride+x*bytesPerPixel:][:bytesPerPixel]))
		}
	}
	return copied, nil
}

// convertPixel takes one gray sample, or samples in the order blue, green, red.
func convertPixel(samples []byte) color.RGBA {
	if len(samples) == 1 {
		return color.RGBA{R: samples[0], G: samples[0], B: samples[0], A: 0xFF}
	}
	return color.RGBA{R: samples[2], G: samples[1], B: samples[0], A: 0xFF}
}

// isUniform reports whether each pixel equals the next one.
func isUniform(source *image.RGBA) bool {
	const bytesPerPixel = 4
	return bytes.Equal(source.Pix[bytesPerPixel:], source.Pix[:len(source.Pix)-bytesPerPixel])
}
