package decode

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/fairqueue"
	"readdress.app/server/test/samplefile"
)

// newTestDecoder returns a decoder with lanes of its own, which a test may change.
func newTestDecoder(t *testing.T) *Decoder {
	t.Helper()
	decoder := NewDecoder()
	if err := decoder.WaitUntilReady(t.Context()); err != nil {
		t.Fatal(err)
	}
	return decoder
}

func newTestFile(content []byte, mimeType string) File {
	return File{OwnerID: uuid.New(), MimeType: mimeType, Read: func(context.Context) ([]byte, error) { return content, nil }}
}

func TestSmallFilesNeedNoLaneForLargeFiles(t *testing.T) {
	decoder := newTestDecoder(t)
	decoder.lanes.largeImage.queue, decoder.lanes.complexPDF.queue = fairqueue.New(0), fairqueue.New(0)
	decoder.lanes.smallFile.timeout = time.Minute
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	for mimeType, content := range map[string][]byte{
		MimeTypePDF: samplefile.PDF("Bill"), MimeTypeJPEG: samplefile.JPEG(),
		MimeTypePNG: samplefile.TransparentPNG(), MimeTypeHEIC: samplefile.HEIC(),
	} {
		if _, err := decoder.RenderPreview(ctx, newTestFile(content, mimeType)); err != nil {
			t.Errorf("%s: %v", mimeType, err)
		}
	}
}

func TestSlowInspectionDoesNotWaitForRendering(t *testing.T) {
	decoder := newTestDecoder(t)
	decoder.lanes.inspection.timeout = time.Nanosecond
	for _, lane := range []*lane{&decoder.lanes.smallFile, &decoder.lanes.largeImage, &decoder.lanes.complexPDF} {
		lane.queue = fairqueue.New(0)
	}

	for _, content := range [][]byte{samplefile.PDFWithCurves(1000), samplefile.PNGDeclaringSize(8000, 6000)} {
		if _, err := decoder.Inspect(t.Context(), newTestFile(content, "")); err != nil {
			t.Error(err)
		}
	}
}

func TestSlowInspectionKeepsErrorCode(t *testing.T) {
	decoder := newTestDecoder(t)
	decoder.lanes.inspection.timeout = time.Nanosecond

	_, err := decoder.Inspect(t.Context(), newTestFile(samplefile.PNGDeclaringSize(30_001, 1), ""))

	if !apperror.HasCode(err, apperror.ImageTooLarge) {
		t.Errorf("got the error %v, expected %s", err, apperror.ImageTooLarge)
	}
}

func TestPDFThatTimesOutInTheFirstLaneIsRenderedInTheSecond(t *testing.T) {
	decoder := newTestDecoder(t)
	decoder.lanes.smallFile.timeout = time.Millisecond

	if _, err := decoder.RenderPreview(t.Context(), newTestFile(samplefile.PDFWithCurves(100), MimeTypePDF)); err != nil {
		t.Error(err)
	}
}

func TestTimeoutInTheLastLaneIsFinal(t *testing.T) {
	decoder := newTestDecoder(t)
	decoder.lanes.smallFile.timeout, decoder.lanes.complexPDF.timeout = 50*time.Millisecond, 50*time.Millisecond

	_, err := decoder.RenderPreview(t.Context(), newTestFile(samplefile.PDFWithCurves(10_000), MimeTypePDF))

	if !errors.Is(err, ErrUnrenderable) {
		t.Errorf("got the error %v, expected ErrUnrenderable", err)
	}
}

func TestPDFThatExhaustsItsMemoryGetsNoPreview(t *testing.T) {
	decoder := newTestDecoder(t)
	decoder.lanes.smallFile.memoryBytes, decoder.lanes.complexPDF.memoryBytes = 24<<20, 24<<20

	_, err := decoder.RenderPreview(t.Context(), newTestFile(samplefile.PDFParts{MediaBox: "0 0 390 6000"}.Build(), MimeTypePDF))

	if !errors.Is(err, ErrUnrenderable) || !errors.Is(err, errLimitExceeded) {
		t.Errorf("got the error %v, expected ErrUnrenderable and errLimitExceeded", err)
	}
}

func TestImageBeyondTheSharedMemoryIsNotDecoded(t *testing.T) {
	content := samplefile.ReplacePNGSize(samplefile.ReadGenerated("interlaced-16-bit.png"), 8000, 8000)

	_, err := newTestDecoder(t).RenderPreview(t.Context(), newTestFile(content, MimeTypePNG))

	if _, isEstimate := errors.AsType[memoryEstimateError](err); !isEstimate || !errors.Is(err, ErrUnrenderable) {
		t.Errorf("got the error %v, expected ErrUnrenderable with a memory estimate", err)
	}
}
