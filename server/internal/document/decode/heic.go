package decode

import (
	"bytes"
	"context"
	"errors"
	"image"

	"github.com/gen2brain/h265/heic"
)

const (
	heicThreadCount       = 2
	heicConfigurationType = "hvcC"
	// heicWorkingMemoryFactor is the decoder's memory for the tiles in progress, as a multiple of their size in
	// the decoded image. It is the worst case: full chroma resolution, with a copy for the loop filter.
	heicWorkingMemoryFactor = 1.5
	// heicPaddingPixels allows for coded frames and tiles that extend beyond the declared size.
	heicPaddingPixels = 2 << 20
)

// readHEICHeader also checks that every box is complete. It sets no orientation, because decodeHEIC applies the
// container's rotation, which the EXIF tag only repeats.
func readHEICHeader(content []byte) (imageHeader, error) {
	config, err := heic.DecodeConfig(bytes.NewReader(content))
	if err == nil {
		// DecodeConfig stops at the metadata. RawXMP is the cheapest call that checks the length of each box.
		_, err = heic.RawXMP(bytes.NewReader(content))
	}
	switch {
	case errors.Is(err, heic.ErrUnsupported):
		return imageHeader{}, newUnsupportedCodingError(err)
	case err != nil && !errors.Is(err, heic.ErrNoXMP):
		return imageHeader{}, newDamagedError(err)
	case !bytes.Contains(content, []byte(heicConfigurationType)):
		return imageHeader{}, newUnsupportedCodingError(errors.New("the HEIF file has no HEVC configuration"))
	}
	decodedBytes := getDecodedBytes(config, hasDeepHEICSamples(content))
	workingBytes := float64(decodedBytes) * heicWorkingMemoryFactor * estimateHEICWorkingShare(content)
	return imageHeader{size: image.Pt(config.Width, config.Height), decodingBytes: decodedBytes + int(workingBytes)}, nil
}

// hasDeepHEICSamples reports whether any HEVC configuration has over 8 bits per sample. DecodeConfig reports 8 bits
// for every grid, because only the tiles have a configuration.
func hasDeepHEICSamples(content []byte) bool {
	const lumaDepthOffset, chromaDepthOffset, extraBitsMask = 17, 18, 0b111
	for {
		_, record, found := bytes.Cut(content, []byte(heicConfigurationType))
		if !found || len(record) <= chromaDepthOffset {
			return false
		}
		if (record[lumaDepthOffset]|record[chromaDepthOffset])&extraBitsMask != 0 {
			return true
		}
		content = record
	}
}

// estimateHEICWorkingShare returns the share of the image, up to 1, that the decoder holds in its own format at once.
// It converts an opaque grid, as cameras write, a few tiles at a time. Package heic does not expose the layout, so
// the tiles are counted by their item type.
func estimateHEICWorkingShare(content []byte) float64 {
	const tilesInProgress = 8
	hasAlpha := bytes.Contains(content, []byte("auxiliary:alpha")) || bytes.Contains(content, []byte("hevc:2015:auxid:1"))
	if hasAlpha || !bytes.Contains(content, []byte("dimg")) {
		return 1
	}
	return tilesInProgress / float64(max(tilesInProgress, bytes.Count(content, []byte("hvc1"))))
}

// decodeHEIC refuses a bitstream that is larger than header declares, since the memory estimate rests on header.
func decodeHEIC(ctx context.Context, content []byte, header imageHeader) (image.Image, error) {
	return heic.Decode(newContextReader(ctx, content), heic.Options{
		AutoRotate: true, FrameSizeLimit: header.size.X*header.size.Y + heicPaddingPixels, Threads: heicThreadCount,
	})
}
