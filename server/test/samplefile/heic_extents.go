package samplefile

import (
	"bytes"
	"encoding/binary"
	"math"
	"slices"
)

// HEICWithEmptyExtents returns a photo of a few kilobytes whose header takes over 500 MB to parse. A second "iloc" box
// lists 500 items of 65,535 extents each, whose fields have a width of 0 bytes.
func HEICWithEmptyExtents() []byte {
	const itemCount, firstItemID = 500, 1000
	// The version, the flags and the field widths are 0.
	box := binary.BigEndian.AppendUint16([]byte("\x00\x00\x00\x00iloc\x00\x00\x00\x00\x00\x00"), itemCount)
	for index := range uint16(itemCount) {
		for _, field := range []uint16{firstItemID + index, 0, math.MaxUint16} {
			box = binary.BigEndian.AppendUint16(box, field)
		}
	}
	binary.BigEndian.PutUint32(box, uint32(len(box)))

	content := HEIC()
	metaOffset := bytes.Index(content, []byte("meta")) - 4
	metaBytes := int(binary.BigEndian.Uint32(content[metaOffset:]))
	binary.BigEndian.PutUint32(content[metaOffset:], uint32(metaBytes+len(box)))
	return slices.Insert(content, metaOffset+metaBytes, box...)
}
