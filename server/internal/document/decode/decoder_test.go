package decode_test

import (
	"bytes"
	"context"
	"errors"
	"log"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/test/samplefile"
)

var decoder = decode.NewDecoder()

func TestMain(m *testing.M) {
	if err := decoder.WaitUntilReady(context.Background()); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

func newFile(content []byte, mimeType string) decode.File {
	read := func(context.Context) ([]byte, error) { return content, nil }
	return decode.File{MimeType: mimeType, SizeBytes: int64(len(content)), Read: read}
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
			actual, err := decoder.Inspect(t.Context(), newFile(testCase.content, ""))

			if err != nil || actual.MimeType != testCase.mimeType || actual.PageCount != testCase.pageCount {
				t.Errorf("got %+v and the error %v, expected %s with %d pages", actual, err, testCase.mimeType, testCase.pageCount)
			}
		})
	}
}

func TestInspectReturnsErrorCodeOfInvalidFile(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  []byte
		expected apperror.Code
	}{
		"empty file":                     {nil, apperror.FileEmpty},
		"HTML":                           {[]byte("<html><body>Bill</body></html>"), apperror.FileTypeUnsupported},
		"WebP":                           {[]byte("RIFF\x24\x00\x00\x00WEBPVP8 "), apperror.FileTypeUnsupported},
		"ZIP, as in DOCX":                {[]byte("PK\x03\x04\x14\x00\x00\x00"), apperror.FileTypeUnsupported},
		"arithmetic-coded JPEG":          {samplefile.ReadGenerated("arithmetic.jpg"), apperror.FileTypeUnsupported},
		"AVIF":                           {samplefile.HEIFWithBrand("avif"), apperror.FileTypeUnsupported},
		"PDF header alone":               {[]byte("%PDF-1.7\n"), apperror.FileDamaged},
		"truncated PDF":                  {samplefile.Truncate(samplefile.PDF("Bill")), apperror.FileDamaged},
		"JPEG cut before its image data": {samplefile.Truncate(samplefile.JPEG()), apperror.FileDamaged},
		"PNG with a changed byte":        {bytes.Replace(samplefile.TransparentPNG(), []byte("IDATx"), []byte("IDATy"), 1), apperror.FileDamaged},
		"AVIF with the generic brand":    {bytes.ReplaceAll(samplefile.HEIFWithBrand("mif1"), []byte("hvcC"), []byte("av1C")), apperror.FileTypeUnsupported},
		"truncated PNG":                  {samplefile.Truncate(samplefile.TransparentPNG()), apperror.FileDamaged},
		"truncated HEIC":                 {samplefile.Truncate(samplefile.HEIC()), apperror.FileDamaged},
		"PDF with a password":            {samplefile.EncryptedPDF("secret"), apperror.FilePasswordProtected},
		"PDF with an AES password":       {samplefile.ReadGenerated("aes-user-password.pdf"), apperror.FilePasswordProtected},
		"PNG of 400 MP":                  {samplefile.PNGDeclaringSize(20_000, 20_000), apperror.ImageTooLarge},
		"PNG of one endless row":         {samplefile.PNGDeclaringSize(30_001, 1), apperror.ImageTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			if _, err := decoder.Inspect(t.Context(), newFile(testCase.content, "")); !apperror.HasCode(err, testCase.expected) {
				t.Errorf("got the error %v, expected %s", err, testCase.expected)
			}
		})
	}
}

func TestInterruptedRenderingIsNotAFileError(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	file := decode.File{MimeType: decode.MimeTypePNG, Read: func(context.Context) ([]byte, error) {
		cancel()
		return samplefile.TransparentPNG(), nil
	}}

	if _, err := decoder.RenderPreview(ctx, file); !errors.Is(err, context.Canceled) || errors.Is(err, decode.ErrUnrenderable) {
		t.Errorf("got the error %v, expected only context.Canceled", err)
	}
}

func TestFailedReadIsNotAFileError(t *testing.T) {
	readError := errors.New("the store is unreachable")
	file := decode.File{MimeType: decode.MimeTypePDF, Read: func(context.Context) ([]byte, error) { return nil, readError }}

	if _, err := decoder.RenderPreview(t.Context(), file); !errors.Is(err, readError) || errors.Is(err, decode.ErrUnrenderable) {
		t.Errorf("got the error %v, expected only the read's", err)
	}
}
