package decode_test

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"readdress.app/server/internal/document/decode"
	"readdress.app/server/test/samplefile"
)

var (
	landscapeSize = image.Pt(samplefile.PhotoWidth, samplefile.PhotoHeight)
	portraitSize  = image.Pt(samplefile.PhotoHeight, samplefile.PhotoWidth)
)

func renderPreview(t *testing.T, content []byte, mimeType string) image.Image {
	t.Helper()
	encoded, err := decoder.RenderPreview(t.Context(), newFile(content, mimeType))
	if err != nil {
		t.Fatal(err)
	}
	preview, err := jpeg.Decode(bytes.NewReader(encoded))
	if err != nil {
		t.Fatal(err)
	}
	return preview
}

func expectUnrenderable(t *testing.T, content []byte, mimeType string) {
	t.Helper()
	if _, err := decoder.RenderPreview(t.Context(), newFile(content, mimeType)); !errors.Is(err, decode.ErrUnrenderable) {
		t.Errorf("got the error %v, expected ErrUnrenderable", err)
	}
}

func isDark(pixel color.Color) bool {
	red, _, _, _ := pixel.RGBA()
	return red < 0x8000
}

// assertPhoto checks the size of a sample photo's preview, and that only darkQuarter is dark.
func assertPhoto(t *testing.T, preview image.Image, size image.Point, darkQuarter string) {
	t.Helper()
	if preview.Bounds().Size() != size {
		t.Fatalf("the size is %v, expected %v", preview.Bounds().Size(), size)
	}
	for quarter, position := range map[string]image.Point{
		"top left": {1, 1}, "top right": {3, 1}, "bottom left": {1, 3}, "bottom right": {3, 3},
	} {
		if actual := isDark(preview.At(size.X*position.X/4, size.Y*position.Y/4)); actual != (quarter == darkQuarter) {
			t.Errorf("%s: isDark = %t, expected only %s to be dark", quarter, actual, darkQuarter)
		}
	}
}

func TestPreviewAppliesEveryJPEGOrientation(t *testing.T) {
	for orientation, expected := range map[uint16]struct {
		size        image.Point
		darkQuarter string
	}{
		1: {landscapeSize, "top left"}, 2: {landscapeSize, "top right"},
		3: {landscapeSize, "bottom right"}, 4: {landscapeSize, "bottom left"},
		5: {portraitSize, "top left"}, 6: {portraitSize, "top right"},
		7: {portraitSize, "bottom right"}, 8: {portraitSize, "bottom left"},
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			preview := renderPreview(t, samplefile.JPEGWithExif(orientation), decode.MimeTypeJPEG)
			assertPhoto(t, preview, expected.size, expected.darkQuarter)
		})
	}
}

func TestPreviewAppliesPNGOrientation(t *testing.T) {
	assertPhoto(t, renderPreview(t, samplefile.PNGWithExif(6), decode.MimeTypePNG), portraitSize, "top right")
}

func TestPreviewIgnoresExifOrientationOfHEIC(t *testing.T) {
	assertPhoto(t, renderPreview(t, samplefile.HEIC(), decode.MimeTypeHEIC), landscapeSize, "top left")
}

func TestPreviewRotatesAHEICOnce(t *testing.T) {
	assertPhoto(t, renderPreview(t, samplefile.RotatedHEIC(), decode.MimeTypeHEIC), portraitSize, "top right")
}

func TestPreviewAppliesTheRotationOfAPDFPage(t *testing.T) {
	assertPhoto(t, renderPreview(t, samplefile.ReadGenerated("rotated.pdf"), decode.MimeTypePDF), portraitSize, "top right")
}

func TestEveryAcceptedCodingGivesTheSamePreview(t *testing.T) {
	for _, fileName := range []string{
		"progressive.jpg", "progressive-restart.jpg", "subsampled-3x1.jpg", "cmyk.jpg", "cmyk-subsampled.jpg",
		"palette.png", "interlaced-16-bit.png", "aes-owner-password.pdf", "form.pdf",
	} {
		t.Run(fileName, func(t *testing.T) {
			content := samplefile.ReadGenerated(fileName)
			properties, err := decoder.Inspect(t.Context(), newFile(content, ""))
			if err != nil {
				t.Fatal(err)
			}
			assertPhoto(t, renderPreview(t, content, properties.MimeType), landscapeSize, "top left")
		})
	}
}

func TestJPEGThatLacksItsLastBytesGivesTheSamePreview(t *testing.T) {
	for name, content := range map[string][]byte{
		"baseline": samplefile.JPEG(), "progressive": samplefile.ReadGenerated("progressive-restart.jpg"),
	} {
		for _, missingBytes := range []int{1, 2, 3} {
			t.Run(fmt.Sprintf("%s without %d bytes", name, missingBytes), func(t *testing.T) {
				preview := renderPreview(t, content[:len(content)-missingBytes], decode.MimeTypeJPEG)
				assertPhoto(t, preview, landscapeSize, "top left")
			})
		}
	}
}

func TestJPEGThatDoesNotDecodeGetsNoPreview(t *testing.T) {
	const quantizationMarker, huffmanMarker, commentMarker = "\xFF\xDB", "\xFF\xC4", "\xFF\xFE"
	for name, content := range map[string][]byte{
		"no quantization table": bytes.Replace(samplefile.JPEG(), []byte(quantizationMarker), []byte(commentMarker), 1),
		"invalid Huffman table": bytes.Replace(samplefile.JPEG(), []byte(quantizationMarker), []byte(huffmanMarker), 1),
	} {
		t.Run(name, func(t *testing.T) { expectUnrenderable(t, content, decode.MimeTypeJPEG) })
	}
}

func TestLargePhotoIsReducedTo4Megapixels(t *testing.T) {
	assertPhoto(t, renderPreview(t, samplefile.JPEGOfSize(3000, 3000), decode.MimeTypeJPEG), image.Pt(2000, 2000), "top left")
}

func TestPreviewOfAVeryLongPageKeepsALegibleWidth(t *testing.T) {
	preview := renderPreview(t, samplefile.PDFParts{MediaBox: "0 0 390 6000"}.Build(), decode.MimeTypePDF)

	if width := preview.Bounds().Dx(); width < 720 {
		t.Errorf("the width is %d pixels, expected at least 720", width)
	}
}

func TestPreviewFindsExifAfterFillBytes(t *testing.T) {
	content := slices.Insert(samplefile.JPEGWithExif(6), 2, 0xFF, 0xFF)

	assertPhoto(t, renderPreview(t, content, decode.MimeTypeJPEG), portraitSize, "top right")
}

func TestPreviewIgnoresMalformedExif(t *testing.T) {
	content := samplefile.JPEGWithExif(6)
	directoryOffsetIndex := bytes.Index(content, []byte("II*\x00")) + 4
	content = slices.Replace(content, directoryOffsetIndex, directoryOffsetIndex+4, 0xFF, 0xFF, 0xFF, 0xFF)

	assertPhoto(t, renderPreview(t, content, decode.MimeTypeJPEG), landscapeSize, "top left")
}

func TestPreviewPutsTransparencyOnWhite(t *testing.T) {
	assertPhoto(t, renderPreview(t, samplefile.TransparentPNG(), decode.MimeTypePNG), landscapeSize, "top left")
}

// expectLineOfText checks the preview of a sample PDF with a label.
func expectLineOfText(t *testing.T, preview image.Image) {
	t.Helper()
	const textRow = 42
	darkPixelCount := 0
	for x := range preview.Bounds().Dx() {
		if isDark(preview.At(x, textRow)) {
			darkPixelCount++
		}
	}
	if darkPixelCount == 0 || darkPixelCount > preview.Bounds().Dx()/2 {
		t.Errorf("row %d has %d dark pixels, expected one line of text", textRow, darkPixelCount)
	}
}

func TestPreviewOfAPDFShowsItsTextOnWhite(t *testing.T) {
	expectLineOfText(t, renderPreview(t, samplefile.PDF("Electricity bill"), decode.MimeTypePDF))
}
