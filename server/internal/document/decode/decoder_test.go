package decode_test

import (
	"bytes"
	"context"
	"errors"
	"io"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/test/samplefile"
)

var decoder = decode.NewDecoder()

func newReader(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}

func TestInspectReadsTypeAndPageCountFromTheBytes(t *testing.T) {
	for name, testCase := range map[string]struct {
		content   []byte
		mimeType  string
		pageCount int
	}{
		"PDF":                             {samplefile.PDFWithPages(4), decode.MimeTypePDF, 4},
		"PDF with only an owner password": {samplefile.EncryptedPDF(""), decode.MimeTypePDF, 1},
		"PDF after a byte order mark":     {append([]byte("\uFEFF\r\n"), samplefile.PDF("Bill")...), decode.MimeTypePDF, 1},
		"JPEG":                            {samplefile.JPEG(), decode.MimeTypeJPEG, 1},
		"JPEG with trailing data":         {append(samplefile.JPEG(), "motion photo"...), decode.MimeTypeJPEG, 1},
		"JPEG without its end marker":     {bytes.TrimSuffix(samplefile.JPEG(), []byte("\xFF\xD9")), decode.MimeTypeJPEG, 1},
		"JPEG with a PDF signature":       {samplefile.JPEGWithComment("Scanned from %PDF-1.7"), decode.MimeTypeJPEG, 1},
		"PNG":                             {samplefile.TransparentPNG(), decode.MimeTypePNG, 1},
		"HEIC":                            {samplefile.HEIC(), decode.MimeTypeHEIC, 1},
		"HEIC with the generic brand":     {samplefile.HEIFWithBrand("mif1"), decode.MimeTypeHEIC, 1},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := decoder.Inspect(t.Context(), newReader(testCase.content))

			expected := decode.Properties{MimeType: testCase.mimeType, PageCount: testCase.pageCount}
			if err != nil || actual != expected {
				t.Errorf("got %+v and the error %v, expected %+v", actual, err, expected)
			}
		})
	}
}

func TestInspectNamesTheCauseOfARefusal(t *testing.T) {
	restartJPEG := samplefile.ReadGenerated("progressive-restart.jpg")
	for name, testCase := range map[string]struct {
		content  []byte
		expected apperror.Code
	}{
		"empty file":                 {nil, apperror.FileEmpty},
		"HTML":                       {[]byte("<html><body>Bill</body></html>"), apperror.FileTypeUnsupported},
		"WebP":                       {[]byte("RIFF\x24\x00\x00\x00WEBPVP8 "), apperror.FileTypeUnsupported},
		"ZIP, as in DOCX":            {[]byte("PK\x03\x04\x14\x00\x00\x00"), apperror.FileTypeUnsupported},
		"arithmetic-coded JPEG":      {samplefile.ReadGenerated("arithmetic.jpg"), apperror.FileTypeUnsupported},
		"AVIF":                       {samplefile.HEIFWithBrand("avif"), apperror.FileTypeUnsupported},
		"PDF header alone":           {[]byte("%PDF-1.7\n"), apperror.FileDamaged},
		"truncated PDF":              {samplefile.Truncate(samplefile.PDF("Bill")), apperror.FileDamaged},
		"truncated JPEG":             {samplefile.JPEG()[:len(samplefile.JPEG())-40], apperror.FileDamaged},
		"truncated PNG":              {samplefile.Truncate(samplefile.TransparentPNG()), apperror.FileDamaged},
		"truncated HEIC":             {samplefile.Truncate(samplefile.HEIC()), apperror.FileDamaged},
		"PDF with a password":        {samplefile.EncryptedPDF("secret"), apperror.FilePasswordProtected},
		"PDF with an AES password":   {samplefile.ReadGenerated("aes-user-password.pdf"), apperror.FilePasswordProtected},
		"truncated progressive JPEG": {restartJPEG[:len(restartJPEG)-20], apperror.FileDamaged},
		"PNG of 400 MP":              {samplefile.PNGDeclaringSize(20_000, 20_000), apperror.ImageTooLarge},
		"PNG of one endless row":     {samplefile.PNGDeclaringSize(30_001, 1), apperror.ImageTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			if _, err := decoder.Inspect(t.Context(), newReader(testCase.content)); !apperror.HasCode(err, testCase.expected) {
				t.Errorf("got the error %v, expected %s", err, testCase.expected)
			}
		})
	}
}

// cancellingReader cancels a context when a decoder reads the end of the file.
type cancellingReader struct {
	*bytes.Reader
	cancel context.CancelFunc
}

func (r cancellingReader) ReadAt(buffer []byte, offset int64) (int, error) {
	if offset > r.Size()/2 {
		r.cancel()
		return 0, io.ErrUnexpectedEOF
	}
	return r.Reader.ReadAt(buffer, offset)
}

func TestInterruptedInspectionDoesNotBlameTheFile(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	reader := cancellingReader{bytes.NewReader(samplefile.PDFOfSize("Bill", 100_000)), cancel}

	if _, err := decoder.Inspect(ctx, io.NewSectionReader(reader, 0, reader.Size())); !errors.Is(err, context.Canceled) {
		t.Errorf("got the error %v, expected context.Canceled", err)
	}
}
