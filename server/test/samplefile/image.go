package samplefile

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"

	"github.com/gen2brain/h265/heic"
)

// Every sample photo is stored at this size: white, with a black top-left quarter.
const (
	PhotoWidth  = 96
	PhotoHeight = 64
)

// GPSMarker is a string in the GPS directory of every sample that has EXIF data.
const GPSMarker = "WGS-84"

// pngHeaderEnd is the offset after the signature and the IHDR chunk.
const pngHeaderEnd = 33

// JPEG returns a photo without metadata.
func JPEG() []byte { return JPEGOfSize(PhotoWidth, PhotoHeight) }

// JPEGWithExif returns a photo with a GPS directory and an EXIF orientation from 1 to 8.
func JPEGWithExif(orientation uint16) []byte {
	return buildJPEGWithSegment(0xE1, append([]byte("Exif\x00\x00"), buildExif(orientation)...))
}

// JPEGWithComment returns a photo whose first segment is comment.
func JPEGWithComment(comment string) []byte { return buildJPEGWithSegment(0xFE, []byte(comment)) }

func buildJPEGWithSegment(marker byte, payload []byte) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2))
	return slices.Insert(JPEG(), 2, append(header, payload...)...)
}

// JPEGOfSize returns the photo without metadata, enlarged to width by height pixels.
func JPEGOfSize(width, height int) []byte {
	var output bytes.Buffer
	panicOnError(jpeg.Encode(&output, drawPhotoOfSize(color.White, width, height), nil))
	return output.Bytes()
}

// TenBitHEICOfSize returns the photo in 10 bits per channel, enlarged to width by height pixels. It is one
// picture if tileSide is 0, and otherwise a grid.
func TenBitHEICOfSize(width, height, tileSide int) []byte {
	var output bytes.Buffer
	panicOnError(heic.Encode(&output, drawPhotoOfSize(color.White, width, height), heic.EncodeOptions{BitDepth: 10, Tile: tileSide}))
	return output.Bytes()
}

// TransparentPNG returns a photo whose background is transparent black instead of white.
func TransparentPNG() []byte { return EncodePNG(drawPhoto(color.Transparent)) }

// PNGWithExif is JPEGWithExif for PNG.
func PNGWithExif(orientation uint16) []byte {
	return slices.Insert(TransparentPNG(), pngHeaderEnd, buildPNGChunk("eXIf", buildExif(orientation))...)
}

// PNGDeclaringSize returns a small PNG whose header declares width by height pixels.
func PNGDeclaringSize(width, height uint32) []byte {
	return ReplacePNGSize(TransparentPNG(), width, height)
}

// ReplacePNGSize returns original with a header that declares width by height pixels.
func ReplacePNGSize(original []byte, width, height uint32) []byte {
	header := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height)
	return slices.Concat(original[:8], buildPNGChunk("IHDR", append(header, original[24:29]...)), original[pngHeaderEnd:])
}

// EncodePNG returns source as a PNG.
func EncodePNG(source image.Image) []byte {
	var output bytes.Buffer
	panicOnError(png.Encode(&output, source))
	return output.Bytes()
}

// HEIC returns a photo with a GPS directory. Its EXIF orientation is 6, which HEIF readers must ignore.
func HEIC() []byte {
	var output bytes.Buffer
	panicOnError(heic.Encode(&output, drawPhoto(color.White), heic.EncodeOptions{Exif: buildExif(6)}))
	return output.Bytes()
}

// RotatedHEIC returns a photo as an iPhone held upright stores it: in tiles, with a clockwise quarter turn both in
// the container and in EXIF.
func RotatedHEIC() []byte {
	var output bytes.Buffer
	panicOnError(heic.Encode(&output, drawPhoto(color.White), heic.EncodeOptions{Exif: buildExif(6), Tile: 64}))
	// The encoder writes no rotation property, so one overwrites the optional "pixi" and no offset changes.
	return bytes.Replace(output.Bytes(), []byte("pixi\x00"), []byte("irot\x03"), 1)
}

// HEIFWithBrand returns HEIC with another major brand, such as "mif1" or "avif".
func HEIFWithBrand(brand string) []byte { return slices.Replace(HEIC(), 8, 12, []byte(brand)...) }

// Truncate returns the first half of content, as an interrupted download leaves it.
func Truncate(content []byte) []byte { return content[:len(content)/2] }

func drawPhoto(background color.Color) image.Image {
	return drawPhotoOfSize(background, PhotoWidth, PhotoHeight)
}

func drawPhotoOfSize(background color.Color, width, height int) image.Image {
	photo := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(photo, photo.Bounds(), image.NewUniform(background), image.Point{}, draw.Src)
	draw.Draw(photo, image.Rect(0, 0, width/2, height/2), image.Black, image.Point{}, draw.Src)
	return photo
}

func buildPNGChunk(chunkType string, data []byte) []byte {
	body := append([]byte(chunkType), data...)
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(data))), body...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(body))
}

// buildExif returns a little-endian TIFF structure with an orientation and a GPS directory.
func buildExif(orientation uint16) []byte {
	type entry struct {
		Tag, Type    uint16
		Count, Value uint32
	}
	const (
		typeASCII, typeShort, typeLong         = 2, 3, 4
		tagOrientation, tagGPS, tagGPSMapDatum = 0x0112, 0x8825, 0x0012
		mainOffset, gpsOffset, markerOffset    = 8, 38, 56
	)
	output := bytes.NewBufferString("II*\x00")
	for _, part := range []any{
		uint32(mainOffset),
		uint16(2), entry{tagOrientation, typeShort, 1, uint32(orientation)}, entry{tagGPS, typeLong, 1, gpsOffset}, uint32(0),
		uint16(1), entry{tagGPSMapDatum, typeASCII, uint32(len(GPSMarker) + 1), markerOffset}, uint32(0),
		[]byte(GPSMarker + "\x00"),
	} {
		panicOnError(binary.Write(output, binary.LittleEndian, part))
	}
	return output.Bytes()
}
