// Package decode inspects untrusted PDF and image files and renders their previews, within bounded memory and time.
package decode

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"image"
	"io"
	"sync"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/klippa-app/go-pdfium"
	"golang.org/x/sync/semaphore"

	"readdress.app/server/internal/apperror"
)

// The accepted media types.
const (
	MimeTypePDF  = "application/pdf"
	MimeTypeJPEG = "image/jpeg"
	MimeTypePNG  = "image/png"
	MimeTypeHEIC = "image/heic"
)

const (
	// slotCount is the size of the pool. A PDF takes one slot, and an image of maxImagePixels takes all of them.
	slotCount     = 4
	decodeTimeout = 45 * time.Second
)

// A PDF's signature may be anywhere in its first kilobyte.
const (
	pdfSignature            = "%PDF-"
	pdfSignatureSearchBytes = 1024
)

// acceptedMimeTypes maps a detected media type to the recorded one.
var acceptedMimeTypes = map[string]string{
	MimeTypePDF:              MimeTypePDF,
	MimeTypeJPEG:             MimeTypeJPEG,
	MimeTypePNG:              MimeTypePNG,
	"image/vnd.mozilla.apng": MimeTypePNG,
	"image/apng":             MimeTypePNG,
	MimeTypeHEIC:             MimeTypeHEIC,
	"image/heif":             MimeTypeHEIC,
}

// Decoder is a bounded pool of decoders. It is safe for concurrent use, also by several servers in one process.
type Decoder struct {
	slots      *semaphore.Weighted
	getPDFPool func() (pdfium.Pool, error)
}

// Properties are the facts that Inspect reads from a file's bytes.
type Properties struct {
	MimeType  string
	PageCount int
}

// NewDecoder returns at once, and compiles the PDF engine in the background. A process needs only one Decoder.
func NewDecoder() *Decoder {
	decoder := &Decoder{slots: semaphore.NewWeighted(slotCount), getPDFPool: sync.OnceValues(startPDFPool)}
	go func() { _ = decoder.WaitUntilReady() }() // The first PDF reports a failure.
	return decoder
}

// WaitUntilReady blocks until the PDF engine is compiled, as the first call with a PDF does.
func (d *Decoder) WaitUntilReady() error {
	_, err := d.getPDFPool()
	return err
}

// Inspect detects the type of content and checks that it opens. An unacceptable file gets a refusal with the code
// FileEmpty, FileTypeUnsupported, FileDamaged, FilePasswordProtected or ImageTooLarge.
func (d *Decoder) Inspect(ctx context.Context, content *io.SectionReader) (Properties, error) {
	mimeType, err := detectMimeType(content)
	if err != nil {
		return Properties{}, err
	}
	properties := Properties{MimeType: mimeType, PageCount: 1}
	if mimeType == MimeTypePDF {
		properties.PageCount, err = d.countPDFPages(ctx, content)
	} else {
		err = d.withImage(ctx, content, mimeType, func(image.Image) error { return nil })
	}
	return properties, err
}

// RenderPreview returns an upright JPEG without metadata: the image, or the first page of a PDF, on white.
// mimeType is the result of Inspect.
func (d *Decoder) RenderPreview(ctx context.Context, content *io.SectionReader, mimeType string) ([]byte, error) {
	if mimeType == MimeTypePDF {
		return d.renderFirstPDFPage(ctx, content)
	}
	var preview []byte
	err := d.withImage(ctx, content, mimeType, func(decoded image.Image) (err error) {
		preview, err = encodePreview(applyOrientation(shrinkImage(decoded), readOrientation(content, mimeType)))
		return err
	})
	return preview, err
}

// runInPool waits for slots, then calls run with a context that ends after decodeTimeout.
func (d *Decoder) runInPool(ctx context.Context, slots int64, run func(context.Context) error) error {
	if err := d.slots.Acquire(ctx, slots); err != nil {
		return fmt.Errorf("wait for a decoder: %w", err)
	}
	defer d.slots.Release(slots)

	decodeContext, cancel := context.WithTimeout(ctx, decodeTimeout)
	defer cancel()
	err := run(decodeContext)
	// An error that an interruption caused says nothing about the file.
	switch {
	case err != nil && ctx.Err() != nil:
		return fmt.Errorf("decode file: %w", ctx.Err())
	case err != nil && decodeContext.Err() != nil:
		return apperror.New(apperror.Unavailable, "decoding the file took over %s", decodeTimeout)
	default:
		return err
	}
}

func detectMimeType(content *io.SectionReader) (string, error) {
	if content.Size() == 0 {
		return "", apperror.New(apperror.FileEmpty, "the file has 0 bytes")
	}
	detected, err := mimetype.DetectReader(rewind(content))
	if err != nil {
		return "", fmt.Errorf("detect media type: %w", err)
	}
	mimeType, accepted := acceptedMimeTypes[detected.String()]
	if !accepted {
		return "", apperror.New(apperror.FileTypeUnsupported, "the file is %s, not a PDF, JPEG, PNG or HEIC", detected)
	}
	if mimeType == MimeTypePDF {
		return resolvePDFMatch(content), nil
	}
	return mimeType, nil
}

// resolvePDFMatch returns the type of an image whose metadata contains pdfSignature, and otherwise MimeTypePDF.
// Package mimetype looks for that signature before it checks for an image.
func resolvePDFMatch(content *io.SectionReader) string {
	header := bytes.ReplaceAll(readBytes(content, 0, pdfSignatureSearchBytes), []byte(pdfSignature), nil)
	return cmp.Or(acceptedMimeTypes[mimetype.Detect(header).String()], MimeTypePDF)
}

// rewind returns an independent reader at the start of content.
func rewind(content *io.SectionReader) *io.SectionReader {
	return io.NewSectionReader(content, 0, content.Size())
}

func newDamagedError(cause error) error {
	return apperror.Wrap(cause, apperror.FileDamaged, "the file is damaged or incomplete")
}
