package decode

import (
	"encoding/binary"
	"image"
	"io"

	"github.com/kovidgoyal/imaging"
)

// This file reads the one EXIF tag that previews need. General EXIF parsers allocate by counts that the file
// declares, which would let a small file exhaust memory.

const (
	maxExifBytes       = 64 << 10
	exifOrientationTag = 0x0112
	exifEntryBytes     = 12
	pngSignatureBytes  = 8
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

// readOrientation returns 0 if the tag is absent or malformed. It also returns 0 for HEIC, whose decoder applies
// the container's own rotation, which the EXIF tag only repeats.
func readOrientation(content *io.SectionReader, mimeType string) uint16 {
	switch mimeType {
	case MimeTypeJPEG:
		return parseOrientation(readJPEGHeader(content).exif)
	case MimeTypePNG:
		return parseOrientation(findPNGExif(content))
	default:
		return 0
	}
}

func findPNGExif(content *io.SectionReader) []byte {
	for offset := int64(pngSignatureBytes); ; {
		header := readBytes(content, offset, 8)
		if len(header) < 8 {
			return nil
		}
		length := int64(binary.BigEndian.Uint32(header))
		if string(header[4:]) == "eXIf" {
			return readBytes(content, offset+8, length)
		}
		offset += 8 + length + 4 // The header, the data and the checksum.
	}
}

// parseOrientation reads the first directory of exif, a TIFF structure.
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

// readBytes returns up to length bytes, and fewer at the end of content or beyond maxExifBytes.
func readBytes(content io.ReaderAt, offset, length int64) []byte {
	buffer := make([]byte, min(length, maxExifBytes))
	count, _ := content.ReadAt(buffer, offset)
	return buffer[:count]
}
