package decode

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"os"
	"os/exec"
	"runtime/debug"
	"runtime/metrics"
	"syscall"
	"time"

	"github.com/gen2brain/h265/heic"
)

// Package heic cannot limit its memory, and a small file can make it allocate gigabytes, even for the header. It is
// therefore called only in a child process: see runHEICProcess.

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

const (
	// heicProcessVariable makes the executable run as the child process. Its value is the operation, the size of the
	// content on standard input, and the memory limit.
	heicProcessVariable  = "READDRESS_HEIC_PROCESS"
	heicOperationSize    = "size"
	heicOperationPreview = "preview"

	exitCodeDamaged        = 1
	exitCodeUnsupported    = 3
	exitCodeMemoryExceeded = 4

	memoryPollInterval = time.Millisecond
	// softLimitMarginBytes makes the runtime collect garbage before it reaches the memory limit.
	softLimitMarginBytes = 8 << 20
)

var (
	// errProcessFailed means that the child process did not start or was killed, which the file does not cause.
	errProcessFailed         = errors.New("the HEIC process failed")
	errProcessMemoryExceeded = errors.New("the HEIC process exceeded its memory limit")
)

// init replaces main in the child process, so that every executable with this package can be one, tests included.
func init() {
	if request, found := os.LookupEnv(heicProcessVariable); found {
		// Unlike os.Exit, syscall.Exit skips the race detector's delay of one second.
		syscall.Exit(serveHEICRequest(request))
	}
}

// runHEICProcess returns the output of operation. It kills the child process when ctx ends.
func runHEICProcess(ctx context.Context, operation string, content []byte, memoryBytes int) ([]byte, error) {
	executable, err := os.Executable()
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errProcessFailed, err)
	}
	defer reserveExternalMemory(memoryBytes)()
	command := exec.CommandContext(ctx, executable)
	command.Env = []string{fmt.Sprintf("%s=%s %d %d", heicProcessVariable, operation, len(content), memoryBytes)}
	command.Stdin = bytes.NewReader(content)
	output, err := command.Output()
	if err == nil {
		return output, nil
	}
	exit, found := errors.AsType[*exec.ExitError](err)
	switch {
	case !found || !exit.Exited():
		return nil, fmt.Errorf("%w: %w", errProcessFailed, err)
	case exit.ExitCode() == exitCodeMemoryExceeded:
		return nil, fmt.Errorf("%w of %d bytes", errProcessMemoryExceeded, memoryBytes)
	case exit.ExitCode() == exitCodeUnsupported:
		return nil, heic.ErrUnsupported
	default:
		return nil, fmt.Errorf("decode HEIC: %s", exit.Stderr)
	}
}

func serveHEICRequest(request string) (exitCode int) {
	err := runHEICOperation(request)
	switch {
	case err == nil:
		return 0
	case errors.Is(err, heic.ErrUnsupported):
		return exitCodeUnsupported
	default:
		fmt.Fprint(os.Stderr, err)
		return exitCodeDamaged
	}
}

func runHEICOperation(request string) error {
	var operation string
	var sizeBytes, memoryBytes int
	if _, err := fmt.Sscan(request, &operation, &sizeBytes, &memoryBytes); err != nil {
		return fmt.Errorf("parse %s: %w", heicProcessVariable, err)
	}
	debug.SetMemoryLimit(int64(memoryBytes - softLimitMarginBytes))
	go enforceMemoryLimit(uint64(memoryBytes))

	content := make([]byte, sizeBytes)
	if _, err := io.ReadFull(os.Stdin, content); err != nil {
		return fmt.Errorf("read content: %w", err)
	}
	encode := encodeHEICSize
	if operation == heicOperationPreview {
		encode = encodeHEICPreview
	}
	output, err := encode(content)
	if err != nil {
		return err
	}
	_, err = os.Stdout.Write(output)
	return err
}

// enforceMemoryLimit exits once the Go runtime holds over limitBytes. An allocation counts before its pages are
// resident. Setrlimit is no alternative: RLIMIT_AS counts the runtime's reserved addresses, and Linux checks
// RLIMIT_DATA only at the mapping after the one that exceeds it.
func enforceMemoryLimit(limitBytes uint64) {
	samples := []metrics.Sample{{Name: "/memory/classes/total:bytes"}, {Name: "/memory/classes/heap/released:bytes"}}
	for range time.Tick(memoryPollInterval) {
		metrics.Read(samples)
		if samples[0].Value.Uint64()-samples[1].Value.Uint64() > limitBytes {
			syscall.Exit(exitCodeMemoryExceeded)
		}
	}
}
