package decode

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"runtime/debug"

	"github.com/gen2brain/h265/heic"
)

// Package heic cannot limit its memory, and a small file can make it allocate gigabytes, even for the header. It is
// therefore called only in a child process: see heic_process.go.

const (
	heicThreadCount = 2
	// heicHeaderMemoryBytes fits the largest upload, and one copy of it.
	heicHeaderMemoryBytes = 32 << 20
	// heicBytesPerPixel and heicOverheadBytes give the memory limit of the first attempt to render. They fit a tiled
	// photo of 10 bits.
	heicBytesPerPixel = 9
	heicOverheadBytes = 24 << 20
	// heicRetryMemoryFactor multiplies the memory limit after an attempt has exceeded it.
	heicRetryMemoryFactor = 3
)

// readHEICHeader sets no orientation, because encodeHEICPreview applies the container's rotation, which the EXIF
// tag only repeats.
func readHEICHeader(ctx context.Context, content []byte) (imageHeader, error) {
	output, err := runHEICProcess(ctx, heicOperationSize, content, heicHeaderMemoryBytes)
	switch {
	case errors.Is(err, errProcessFailed):
		return imageHeader{}, err
	case errors.Is(err, heic.ErrUnsupported):
		return imageHeader{}, newUnsupportedCodingError(err)
	case err != nil:
		return imageHeader{}, newDamagedError(err)
	}
	var size image.Point
	if _, err := fmt.Sscan(string(output), &size.X, &size.Y); err != nil {
		return imageHeader{}, fmt.Errorf("parse the HEIC size %q: %w", output, err)
	}
	return imageHeader{size: size, decodingBytes: size.X*size.Y*heicBytesPerPixel + heicOverheadBytes}, nil
}

// renderHEIC asks for more memory, up to largeFileMemoryBytes, if memoryBytes is too little. Any size may be tried
// within largeFileMemoryBytes, because the limit is enforced.
func renderHEIC(ctx context.Context, content []byte, header imageHeader, memoryBytes int) ([]byte, error) {
	if estimate := min(header.estimateMemory(), largeFileMemoryBytes); estimate > memoryBytes {
		return nil, memoryEstimateError{memoryBytes: estimate}
	}
	preview, err := runHEICProcess(ctx, heicOperationPreview, content, memoryBytes)
	if errors.Is(err, errProcessMemoryExceeded) && memoryBytes < largeFileMemoryBytes {
		return nil, memoryEstimateError{memoryBytes: min(memoryBytes*heicRetryMemoryFactor, largeFileMemoryBytes)}
	}
	return preview, err
}

// encodeHEICSize returns the declared width and height as text. It also checks that every box is complete.
func encodeHEICSize(content []byte) ([]byte, error) {
	config, err := heic.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	// DecodeConfig stops at the metadata. RawXMP is the cheapest call that checks the length of each box.
	if _, err := heic.RawXMP(bytes.NewReader(content)); err != nil && !errors.Is(err, heic.ErrNoXMP) {
		return nil, err
	}
	if !bytes.Contains(content, []byte("hvcC")) {
		return nil, fmt.Errorf("%w: the HEIF file has no HEVC configuration", heic.ErrUnsupported)
	}
	return fmt.Append(nil, config.Width, config.Height), nil
}

func encodeHEICPreview(content []byte) ([]byte, error) {
	decoded, err := heic.Decode(bytes.NewReader(content), heic.Options{AutoRotate: true, Threads: heicThreadCount})
	if err != nil {
		return nil, err
	}
	// The buffers of the decoder would otherwise count against the memory limit while the image is resized.
	debug.FreeOSMemory()
	return encodePreview(shrinkImage(decoded))
}
