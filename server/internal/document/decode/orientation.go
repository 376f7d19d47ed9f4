package decode

import (
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
)

// This file reads the one EXIF tag that previews need. General EXIF parsers allocate by counts that the file
// declares, which would let a small file exhaust memory.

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
