package decode

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"hash/crc32"
	"image"
	"image/png"
	"io"

	"github.com/kovidgoyal/imaging"

	"readdress.app/server/internal/apperror"
)

const (
	// maxImagePixels admits the photos of a 64 MP camera.
	maxImagePixels = 65_000_000
	maxImageSide   = 30_000
	// previewBytesPerPixel is the depth of a preview, and of the intermediate image while it is resized.
	previewBytesPerPixel = 4
)

// imageHeader holds what is known of an image before it is decoded.
type imageHeader struct {
	size image.Point
	// orientation is the EXIF orientation that remains to be applied after decoding, or 0.
	orientation uint16
	// decodingBytes estimates the decoder's memory, its result included. For a JPEG or PNG it is an upper bound.
	decodingBytes int
}

// readImageHeader checks the structure of content and its declared dimensions.
func readImageHeader(ctx context.Context, content []byte, mimeType string) (header imageHeader, err error) {
	switch mimeType {
	case MimeTypeJPEG:
		header, err = readJPEGHeader(content)
	case MimeTypePNG:
		header, err = readPNGHeader(content)
	default:
		header, err = readHEICHeader(ctx, content)
	}
	if err != nil {
		return imageHeader{}, err
	}
	width, height := header.size.X, header.size.Y
	if max(width, height) > maxImageSide || width*height > maxImagePixels {
		return imageHeader{}, apperror.New(apperror.ImageTooLarge,
			"the image is %dx%d pixels; the limits are %d a side and %d in all", width, height, maxImageSide, maxImagePixels)
	}
	if width*height == 0 {
		return imageHeader{}, newDamagedError(errors.New("the image has no pixels"))
	}
	return header, nil
}

// estimateMemory adds the memory of resizing, which first reduces the width and then the height.
func (h imageHeader) estimateMemory() int {
	preview := getPreviewSize(h.size)
	return h.decodingBytes + preview.X*(h.size.Y+preview.Y)*previewBytesPerPixel
}

func (d *Decoder) renderImage(ctx context.Context, content []byte, mimeType string, memoryBytes int) ([]byte, error) {
	header, err := readImageHeader(ctx, content, mimeType)
	if err != nil {
		return nil, err
	}
	if mimeType == MimeTypeHEIC {
		return renderHEIC(ctx, content, header, memoryBytes)
	}
	if estimate := header.estimateMemory(); estimate > memoryBytes {
		return nil, memoryEstimateError{memoryBytes: estimate}
	}
	if mimeType == MimeTypeJPEG {
		return d.renderJPEG(ctx, content, header, memoryBytes)
	}
	decoded, err := png.Decode(newContextReader(ctx, content))
	if err != nil {
		return nil, err
	}
	return encodePreview(applyOrientation(shrinkImage(decoded), header.orientation))
}

func shrinkImage(source image.Image) image.Image {
	size := getPreviewSize(source.Bounds().Size())
	if size == source.Bounds().Size() {
		return source
	}
	return imaging.Resize(source, size.X, size.Y, imaging.CatmullRom)
}

// getDecodedBytes returns the size of the four-channel image that a Go decoder returns for config. A sample of over
// 8 bits takes two bytes.
func getDecodedBytes(config image.Config, hasDeepSamples bool) int {
	if hasDeepSamples {
		return config.Width * config.Height * 8
	}
	return config.Width * config.Height * 4
}

func newUnsupportedCodingError(cause error) error {
	return apperror.Wrap(cause, apperror.FileTypeUnsupported, "the image uses an unsupported coding")
}

// contextReader stops a decoder at its next read after ctx ends.
type contextReader struct {
	*bytes.Reader
	ctx context.Context
}

func newContextReader(ctx context.Context, content []byte) contextReader {
	return contextReader{Reader: bytes.NewReader(content), ctx: ctx}
}

func (r contextReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.Reader.Read(buffer)
}

const (
	pngSignatureBytes = 8
	// pngChunkOverheadBytes is a chunk's length, type and checksum, of 4 bytes each.
	pngChunkOverheadBytes = 12
	pngBitDepthOffset     = 24
	pngInterlaceOffset    = 28
)

// readPNGHeader also checks that every chunk is complete and matches its checksum.
func readPNGHeader(content []byte) (imageHeader, error) {
	config, err := png.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return imageHeader{}, newDamagedError(err)
	}
	header := imageHeader{size: image.Pt(config.Width, config.Height), decodingBytes: getDecodedBytes(config, content[pngBitDepthOffset] > 8)}
	if content[pngInterlaceOffset] != 0 {
		// Package png decodes each pass into an image of its own, and the last pass has half of the pixels.
		header.decodingBytes += header.decodingBytes / 2
	}

	for remaining := content[pngSignatureBytes:]; len(remaining) >= pngChunkOverheadBytes; {
		chunkBytes := int(binary.BigEndian.Uint32(remaining)) + pngChunkOverheadBytes
		if chunkBytes > len(remaining) {
			break
		}
		typeAndData, checksum := remaining[4:chunkBytes-4], binary.BigEndian.Uint32(remaining[chunkBytes-4:])
		chunkType := string(typeAndData[:4])
		switch {
		case crc32.ChecksumIEEE(typeAndData) != checksum:
			return imageHeader{}, newDamagedError(fmt.Errorf("the PNG chunk %q has a wrong checksum", chunkType))
		case chunkType == "eXIf":
			header.orientation = parseOrientation(typeAndData[4:])
		case chunkType == "IEND":
			return header, nil
		}
		remaining = remaining[chunkBytes:]
	}
	return imageHeader{}, newDamagedError(io.ErrUnexpectedEOF)
}

const (
	exifOrientationTag = 0x0112
	exifEntryBytes     = 12
)

// orientationTransforms maps an EXIF orientation to the transform that makes the image upright.
var orientationTransforms = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV, 5: imaging.Transpose,
	6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

func applyOrientation(source image.Image, orientation uint16) image.Image {
	if transform, found := orientationTransforms[orientation]; found {
		return transform(source)
	}
	return source
}

// parseOrientation reads the first directory of exif, a TIFF structure. It returns 0 if the tag is absent or malformed.
// A general EXIF parser allocates by counts that the file declares, which would let a small file exhaust memory.
func parseOrientation(exif []byte) uint16 {
	if len(exif) < 8 {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if exif[0] == 'I' {
		order = binary.LittleEndian
	}
	directoryOffset := int64(order.Uint32(exif[4:]))
	if directoryOffset+2 > int64(len(exif)) {
		return 0
	}
	entries := exif[directoryOffset+2:]
	for range min(int(order.Uint16(exif[directoryOffset:])), len(entries)/exifEntryBytes) {
		if order.Uint16(entries) == exifOrientationTag {
			return order.Uint16(entries[8:])
		}
		entries = entries[exifEntryBytes:]
	}
	return 0
}
