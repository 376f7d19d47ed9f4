package decode

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/png"
	"io"
)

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
