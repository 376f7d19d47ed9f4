package decode

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"image"
	"io"
	"slices"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"
)

const (
	jpegMarkerPrefix           = 0xFF
	jpegMarkerBaselineFrame    = 0xC0
	jpegMarkerExtendedFrame    = 0xC1
	jpegMarkerProgressiveFrame = 0xC2
	jpegMarkerScan             = 0xDA
	jpegMarkerAPP1             = 0xE1
	jpegEndMarker              = "\xFF\xD9"
	jpegSignatureBytes         = 2
	jpegSegmentLengthBytes     = 2
	// pdfiumBaseMemoryBytes covers the static data and the stack of an instance.
	pdfiumBaseMemoryBytes = 20 << 20
	// pdfiumMaxCachedImageBytes is the size above which PDFium decodes an image row by row.
	pdfiumMaxCachedImageBytes = 60_000_000
)

// readJPEGHeader reads the segments before the first scan. Like browsers, it accepts the Huffman codings of 8 bits
// per sample, and does not need the image data to be complete.
func readJPEGHeader(content []byte) (imageHeader, error) {
	var frame jpegFrame
	var orientation uint16
	for remaining := content[jpegSignatureBytes:]; ; {
		marker, payload, rest, err := cutJPEGSegment(remaining)
		if err != nil {
			return imageHeader{}, newDamagedError(err)
		}
		remaining = rest
		switch marker {
		case jpegMarkerAPP1:
			if exif, found := bytes.CutPrefix(payload, []byte("Exif\x00\x00")); found && orientation == 0 {
				orientation = parseOrientation(exif)
			}
		case jpegMarkerBaselineFrame, jpegMarkerExtendedFrame, jpegMarkerProgressiveFrame:
			if _, err := binary.Decode(payload, binary.BigEndian, &frame.jpegFrameFields); err != nil {
				return imageHeader{}, newDamagedError(err)
			}
			frame.isProgressive = marker == jpegMarkerProgressiveFrame
		case jpegMarkerScan:
			if frame.BitsPerSample != 8 {
				return imageHeader{}, newUnsupportedCodingError(errors.New("the JPEG has no 8-bit Huffman-coded frame"))
			}
			if len(payload) == 0 || len(remaining) == 0 {
				return imageHeader{}, newDamagedError(io.ErrUnexpectedEOF)
			}
			return imageHeader{
				size:          image.Pt(int(frame.Width), int(frame.Height)),
				orientation:   orientation,
				decodingBytes: pdfiumBaseMemoryBytes + 3*len(content) + frame.estimatePixelMemory(payload[0]),
			}, nil
		}
	}
}

type jpegFrame struct {
	jpegFrameFields
	isProgressive bool
}

// jpegFrameFields is the start of a frame segment.
type jpegFrameFields struct {
	BitsPerSample  uint8
	Height, Width  uint16
	ComponentCount uint8
}

// estimatePixelMemory counts the decoded samples that PDFium caches. For an image of several scans, libjpeg-turbo
// also keeps a coefficient of two bytes for each sample.
func (f jpegFrame) estimatePixelMemory(firstScanComponentCount uint8) int {
	sampleCount := int(f.Width) * int(f.Height) * int(f.ComponentCount)
	cacheBytes := min(sampleCount, pdfiumMaxCachedImageBytes)
	if f.isProgressive || firstScanComponentCount < f.ComponentCount {
		return cacheBytes + 2*sampleCount
	}
	return cacheBytes
}

// cutJPEGSegment skips fill bytes and stray bytes before the marker, as decoders do.
func cutJPEGSegment(data []byte) (marker byte, payload, rest []byte, err error) {
	for len(data) >= 2 && (data[0] != jpegMarkerPrefix || data[1] == jpegMarkerPrefix || data[1] == 0) {
		data = data[1:]
	}
	if len(data) < 2+jpegSegmentLengthBytes {
		return 0, nil, nil, io.ErrUnexpectedEOF
	}
	marker, data = data[1], data[2:]
	length := max(int(binary.BigEndian.Uint16(data)), jpegSegmentLengthBytes)
	if length > len(data) {
		return 0, nil, nil, io.ErrUnexpectedEOF
	}
	return marker, data[jpegSegmentLengthBytes:length], data[length:], nil
}

// renderJPEG decodes with PDFium's libjpeg-turbo, the decoder of Chrome, Firefox and Android. PDFium exposes it
// only for the images of a page, so the image is drawn on a page of the preview's size.
func (d *Decoder) renderJPEG(ctx context.Context, content []byte, header imageHeader, memoryBytes int) (preview []byte, err error) {
	size := getPreviewSize(header.size)
	// PDFium overwrites the last two bytes with the end marker, which would destroy data if content lacks it.
	reader := bytes.NewReader(slices.Concat(content, []byte(jpegEndMarker)))
	// go-pdfium keeps the reader of a killed instance in a global map.
	defer reader.Reset(nil)
	err = d.engine.withInstance(ctx, d.engine.poolWithoutFonts, memoryBytes, func(instance pdfium.Pdfium) error {
		page, err := createJPEGPage(instance, reader, size)
		if err != nil {
			return fmt.Errorf("load JPEG: %w", err)
		}
		return withPageBitmap(instance, requests.RenderPageInPixels{Page: page}, size, func(bitmap *image.NRGBA) error {
			// PDFium draws black, without an error, if libjpeg-turbo cannot start decoding.
			if isBlack(bitmap) {
				return errors.New("the JPEG decodes to a black image")
			}
			preview, err = encodePreview(applyOrientation(bitmap, header.orientation))
			return err
		})
	})
	return preview, err
}

// createJPEGPage returns a page of size points that content covers.
func createJPEGPage(instance pdfium.Pdfium, content *bytes.Reader, size image.Point) (requests.Page, error) {
	created, err := instance.FPDF_CreateNewDocument(&requests.FPDF_CreateNewDocument{})
	if err != nil {
		return requests.Page{}, err
	}
	added, err := instance.FPDFPage_New(&requests.FPDFPage_New{Document: created.Document, Width: float64(size.X), Height: float64(size.Y)})
	if err != nil {
		return requests.Page{}, err
	}
	object, err := instance.FPDFPageObj_NewImageObj(&requests.FPDFPageObj_NewImageObj{Document: created.Document})
	if err != nil {
		return requests.Page{}, err
	}
	page := requests.Page{ByReference: &added.Page}
	_, loadError := instance.FPDFImageObj_LoadJpegFileInline(&requests.FPDFImageObj_LoadJpegFileInline{
		ImageObject: object.PageObject, FileReader: content, FileReaderSize: content.Size(),
	})
	// PDFium leaves the object empty, without an error, if libjpeg-turbo refuses the header.
	loaded, sizeError := instance.FPDFImageObj_GetImagePixelSize(&requests.FPDFImageObj_GetImagePixelSize{ImageObject: object.PageObject})
	if sizeError == nil && loaded.Width == 0 {
		sizeError = errors.New("the header is invalid")
	}
	_, scaleError := instance.FPDFImageObj_SetMatrix(&requests.FPDFImageObj_SetMatrix{
		ImageObject: object.PageObject, Transform: structs.FPDF_FS_MATRIX{A: float32(size.X), D: float32(size.Y)},
	})
	_, insertError := instance.FPDFPage_InsertObject(&requests.FPDFPage_InsertObject{Page: page, PageObject: object.PageObject})
	return page, errors.Join(loadError, sizeError, scaleError, insertError)
}

func isBlack(bitmap *image.NRGBA) bool {
	for pixel := range slices.Chunk(bitmap.Pix, previewBytesPerPixel) {
		if max(pixel[0], pixel[1], pixel[2]) > 0 {
			return false
		}
	}
	return true
}
