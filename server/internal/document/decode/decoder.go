// Package decode inspects untrusted PDF and image files, renders them and reads their text, within bounded memory and
// time that are shared fairly between accounts.
package decode

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/ocr"
)

// inspectionTimeout includes all waiting. It leaves an upload time to answer within the app's timeout of 20 s.
const inspectionTimeout = 15 * time.Second

// ErrUnrenderable marks an error that the file causes, so that another attempt would fail too.
var ErrUnrenderable = errors.New("the file cannot be rendered")

// Decoder is safe for concurrent use, also by several servers in one process.
type Decoder struct {
	engine *engine
	lanes  lanes
	// tesseract is nil if photos and scans are not read.
	tesseract *ocr.Tesseract
}

// File is the input of a Decoder.
type File struct {
	// OwnerID is the account whose share of the capacity the file uses.
	OwnerID uuid.UUID
	// MimeType is the result of Inspect, which itself ignores the field.
	MimeType  string
	SizeBytes int64
	// Read returns the content. It is called once for each slot that the file gets, so a waiting file takes no memory.
	Read func(context.Context) ([]byte, error)
}

// Properties holds what Inspect reads from a file's bytes.
type Properties struct {
	MimeType  string
	PageCount int
	// IsPassivePDF is true for a PDF that was found to have no active content. If it is false for a PDF, the search
	// may have run out of time or memory, and HasActiveContent decides.
	IsPassivePDF bool
}

// NewDecoder returns at once, and compiles PDFium in the background. A process needs only one Decoder.
func NewDecoder() *Decoder {
	return &Decoder{engine: startEngine(), lanes: newLanes()}
}

// WaitUntilReady blocks until PDFium is compiled.
func (d *Decoder) WaitUntilReady(ctx context.Context) error {
	select {
	case <-d.engine.compiled:
		if err := d.engine.compileError; err != nil {
			return fmt.Errorf("compile PDFium: %w", err)
		}
		return nil
	case <-ctx.Done():
		return fmt.Errorf("wait for PDFium to compile: %w", ctx.Err())
	}
}

// Inspect detects the type of file and checks its structure, without decoding a pixel. An unacceptable file gets an
// error with the code FileEmpty, FileTypeUnsupported, FileDamaged, FilePasswordProtected or ImageTooLarge. The
// code is Unavailable after inspectionTimeout.
func (d *Decoder) Inspect(ctx context.Context, file File) (Properties, error) {
	inspectionCtx, cancel := context.WithTimeout(ctx, inspectionTimeout)
	defer cancel()
	properties, err := d.inspectFile(inspectionCtx, file)
	switch {
	case err == nil || ctx.Err() != nil:
		return properties, err
	case inspectionCtx.Err() != nil:
		return Properties{}, apperror.New(apperror.Unavailable, "inspecting the file took over %s", inspectionTimeout)
	case errors.Is(err, errLimitExceeded):
		return Properties{}, newDamagedError(err)
	default:
		return Properties{}, err
	}
}

func (d *Decoder) inspectFile(ctx context.Context, file File) (Properties, error) {
	properties := Properties{PageCount: 1}
	// The lane's timeout does not interrupt reading a header, so the lane must not report its error as a timeout.
	var fileErr error
	err := d.lanes.inspection.run(ctx, file, func(_ context.Context, content []byte, _ int) error {
		if properties.MimeType, fileErr = detectMimeType(content); fileErr == nil && properties.MimeType != MimeTypePDF {
			_, fileErr = readImageHeader(ctx, content, properties.MimeType)
		}
		return nil
	})
	if err := cmp.Or(err, fileErr); err != nil || properties.MimeType != MimeTypePDF {
		return properties, err
	}
	return d.inspectPDF(ctx, file)
}

// RenderPreview returns an upright JPEG without metadata: the image, or the first page of a PDF, on white.
func (d *Decoder) RenderPreview(ctx context.Context, file File) (preview []byte, err error) {
	if file.MimeType == MimeTypePDF {
		return d.RenderPDFPage(ctx, file, 0)
	}
	err = d.runRenderTask(ctx, file, func(ctx context.Context, content []byte, memoryBytes int) (err error) {
		preview, err = d.renderImage(ctx, content, file.MimeType, memoryBytes)
		return err
	})
	return preview, err
}

func (d *Decoder) runRenderTask(ctx context.Context, file File, run task) error {
	if file.MimeType == MimeTypePDF {
		return d.runTask(ctx, d.lanes.smallFile, d.lanes.complexPDF, file, run)
	}
	return d.runTask(ctx, d.lanes.smallFile, d.lanes.largeImage, file, run)
}

// runTask tries run in firstLane, and repeats it in secondLane if it exceeds the limits of firstLane, and again
// whenever it asks for more memory.
func (d *Decoder) runTask(ctx context.Context, firstLane, secondLane lane, file File, run task) error {
	// Compiling must neither count against the timeout of a lane, nor add its memory to that of a large image.
	if err := d.WaitUntilReady(ctx); err != nil {
		return err
	}
	err := firstLane.run(ctx, file, run)
	if errors.Is(err, errLimitExceeded) && !errors.As(err, new(memoryEstimateError)) {
		err = secondLane.run(ctx, file, run)
	}
	for {
		estimate, found := errors.AsType[memoryEstimateError](err)
		if !found || estimate.memoryBytes > largeFileMemoryBytes {
			return err
		}
		secondLane.memoryBytes = estimate.memoryBytes
		err = secondLane.run(ctx, file, run)
	}
}

func newDamagedError(cause error) error {
	return apperror.Wrap(cause, apperror.FileDamaged, "the file is damaged or incomplete")
}

// The accepted media types.
const (
	MimeTypePDF  = "application/pdf"
	MimeTypeJPEG = "image/jpeg"
	MimeTypePNG  = "image/png"
	MimeTypeHEIC = "image/heic"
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

func detectMimeType(content []byte) (string, error) {
	if len(content) == 0 {
		return "", apperror.New(apperror.FileEmpty, "the file has 0 bytes")
	}
	detected := mimetype.Detect(content)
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
func resolvePDFMatch(content []byte) string {
	header := bytes.ReplaceAll(content[:min(len(content), pdfSignatureSearchBytes)], []byte(pdfSignature), nil)
	return cmp.Or(acceptedMimeTypes[mimetype.Detect(header).String()], MimeTypePDF)
}
