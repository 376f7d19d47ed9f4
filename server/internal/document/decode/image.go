package decode

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"io"
	"math"
	"runtime/debug"

	"github.com/gen2brain/h265/heic"
	"github.com/kovidgoyal/imaging"
	imagingjpeg "github.com/kovidgoyal/imaging/jpeg"

	"readdress.app/server/internal/apperror"
)

const (
	// maxImagePixels admits the photos of a 64 MP camera.
	maxImagePixels = 65_000_000
	maxImageSide   = 30_000
	// maxPreviewPixels is an A4 page at 200 dpi. It bounds the area, so that a long screenshot stays legible.
	maxPreviewPixels = 4_000_000
	previewQuality   = 85
)

type imageCodec struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
}

var imageCodecs = map[string]imageCodec{
	MimeTypeJPEG: {imagingjpeg.DecodeConfig, decodeJPEG},
	MimeTypePNG:  {png.DecodeConfig, png.Decode},
	MimeTypeHEIC: {heic.DecodeConfig, decodeHEIC},
}

func decodeHEIC(reader io.Reader) (image.Image, error) {
	return heic.Decode(reader, heic.Options{AutoRotate: true, FrameSizeLimit: maxImagePixels, Threads: 2})
}

// withImage decodes content and calls use while it holds the pool's slots.
func (d *Decoder) withImage(
	ctx context.Context, content *io.SectionReader, mimeType string, use func(image.Image) error,
) error {
	err := d.withCodecImage(ctx, content, imageCodecs[mimeType], use)
	if mimeType == MimeTypeJPEG && needsPDFiumDecoder(content, err) {
		return d.withPDFiumJPEG(ctx, content, use)
	}
	return err
}

// withCodecImage checks the declared dimensions before any pixel is allocated.
func (d *Decoder) withCodecImage(
	ctx context.Context, content *io.SectionReader, codec imageCodec, use func(image.Image) error,
) error {
	var config image.Config
	err := d.runInPool(ctx, 1, func(context.Context) (err error) {
		config, err = codec.decodeConfig(rewind(content))
		return classifyImageError(err)
	})
	if err != nil {
		return err
	}
	if err := checkImageSize(config.Width, config.Height); err != nil {
		return err
	}

	pixelCount := int64(config.Width) * int64(config.Height)
	slots := (pixelCount*slotCount + maxImagePixels - 1) / maxImagePixels
	return d.runInPool(ctx, slots, func(ctx context.Context) error {
		if slots > 1 {
			// The pool bounds only live pixels. Until a collection, each large image would add to the last one's.
			defer debug.FreeOSMemory()
		}
		decoded, err := codec.decode(contextReader{ctx, rewind(content)})
		if err != nil {
			return classifyImageError(err)
		}
		return use(decoded)
	})
}

func checkImageSize(width, height int) error {
	if max(width, height) > maxImageSide || width*height > maxImagePixels {
		return apperror.New(apperror.ImageTooLarge, "the image is %dx%d pixels; the limits are %d a side and %d in all",
			width, height, maxImageSide, maxImagePixels)
	}
	if width*height == 0 {
		return newDamagedError(errors.New("the image has no pixels"))
	}
	return nil
}

func classifyImageError(err error) error {
	_, isUnsupportedJPEG := errors.AsType[imagingjpeg.UnsupportedError](err)
	switch {
	case err == nil:
		return nil
	case isUnsupportedJPEG, errors.Is(err, heic.ErrUnsupported):
		return newUnsupportedCodingError(err)
	default:
		return newDamagedError(err)
	}
}

func newUnsupportedCodingError(cause error) error {
	return apperror.Wrap(cause, apperror.FileTypeUnsupported, "the image uses an unsupported coding")
}

// contextReader stops a streaming decoder when its context ends.
type contextReader struct {
	ctx    context.Context
	reader io.Reader
}

func (r contextReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}

func shrinkImage(source image.Image) image.Image {
	size := getPreviewSize(source.Bounds().Size())
	if size == source.Bounds().Size() {
		return source
	}
	return imaging.Resize(source, size.X, size.Y, imaging.CatmullRom)
}

func getPreviewSize(original image.Point) image.Point {
	width, height := float64(original.X), float64(original.Y)
	scale := min(1, math.Sqrt(maxPreviewPixels/(width*height)))
	return image.Pt(int(math.Round(width*scale)), int(math.Round(height*scale)))
}

// encodePreview writes only pixels, so no metadata of the original survives.
func encodePreview(source image.Image) ([]byte, error) {
	canvas := image.NewRGBA(source.Bounds())
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds(), source, source.Bounds().Min, draw.Over)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: previewQuality}); err != nil {
		return nil, fmt.Errorf("encode preview: %w", err)
	}
	return encoded.Bytes(), nil
}
