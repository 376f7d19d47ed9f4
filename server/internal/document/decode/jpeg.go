package decode

import (
	"bufio"
	"bytes"
	"encoding/binary"
	"image"
	"io"
	"strings"

	imagingjpeg "github.com/kovidgoyal/imaging/jpeg"

	"readdress.app/server/internal/apperror"
)

const (
	jpegMarkerPrefix          = 0xFF
	jpegMarkerProgressive     = 0xC2
	jpegMarkerScan            = 0xDA
	jpegMarkerRestartInterval = 0xDD
	jpegMarkerAPP1            = 0xE1
	jpegEndMarker             = "\xFF\xD9"
	jpegSignatureBytes        = 2
	jpegSegmentLengthBytes    = 2
)

// jpegHeader holds facts from the segments before the first scan.
type jpegHeader struct {
	exif               []byte
	isProgressive      bool
	hasRestartInterval bool
}

// decodeJPEG uses imaging's decoder, which unlike image/jpeg reads mixed chroma subsampling. Like photo viewers,
// it does not need the end marker that some cameras omit.
func decodeJPEG(reader io.Reader) (image.Image, error) {
	return imagingjpeg.Decode(io.MultiReader(reader, strings.NewReader(jpegEndMarker)))
}

// needsPDFiumDecoder reports whether decodeError may be a limit of decodeJPEG and not a fault of content. That
// decoder lacks some subsampling ratios, and miscounts the restart intervals of a subsampled progressive JPEG.
func needsPDFiumDecoder(content *io.SectionReader, decodeError error) bool {
	isLimitation := apperror.HasCode(decodeError, apperror.FileTypeUnsupported)
	if apperror.HasCode(decodeError, apperror.FileDamaged) {
		header := readJPEGHeader(content)
		isLimitation = header.isProgressive && header.hasRestartInterval
	}
	// PDFium would fill in the missing part of a truncated file.
	return isLimitation && hasJPEGEndMarker(content)
}

// hasJPEGEndMarker ignores the end marker of an EXIF thumbnail, which precedes the image's last scan.
func hasJPEGEndMarker(content *io.SectionReader) bool {
	data, err := io.ReadAll(rewind(content))
	lastScanIndex := bytes.LastIndex(data, []byte{jpegMarkerPrefix, jpegMarkerScan})
	return err == nil && bytes.LastIndex(data, []byte(jpegEndMarker)) > lastScanIndex
}

// readJPEGHeader returns what it has read so far if content is malformed.
func readJPEGHeader(content *io.SectionReader) jpegHeader {
	var header jpegHeader
	reader := bufio.NewReader(io.NewSectionReader(content, jpegSignatureBytes, content.Size()))
	for {
		marker, payload, err := readJPEGSegment(reader)
		if err != nil {
			return header
		}
		switch marker {
		case jpegMarkerScan:
			return header
		case jpegMarkerProgressive:
			header.isProgressive = true
		case jpegMarkerRestartInterval:
			header.hasRestartInterval = true
		case jpegMarkerAPP1:
			if exif, found := bytes.CutPrefix(payload, []byte("Exif\x00\x00")); found && header.exif == nil {
				header.exif = exif
			}
		}
	}
}

// readJPEGSegment skips fill bytes and stray bytes before the marker, as decoders do.
func readJPEGSegment(reader *bufio.Reader) (marker byte, payload []byte, err error) {
	for previous := byte(0); previous != jpegMarkerPrefix || marker == jpegMarkerPrefix || marker == 0; {
		previous = marker
		if marker, err = reader.ReadByte(); err != nil {
			return 0, nil, err
		}
	}
	var length uint16
	if err := binary.Read(reader, binary.BigEndian, &length); err != nil {
		return 0, nil, err
	}
	payload = make([]byte, max(0, int(length)-jpegSegmentLengthBytes))
	_, err = io.ReadFull(reader, payload)
	return marker, payload, err
}
