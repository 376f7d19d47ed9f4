package decode

import (
	"context"
	"errors"
	"image"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/test/samplefile"
)

func TestHEICWhoseHeaderExceedsTheMemoryLimitIsRefused(t *testing.T) {
	_, err := newTestDecoder(t).Inspect(t.Context(), newTestFile(samplefile.HEICWithEmptyExtents(), ""))

	if !apperror.HasCode(err, apperror.FileDamaged) || !errors.Is(err, errProcessMemoryExceeded) {
		t.Errorf("got the error %v, expected %s from errProcessMemoryExceeded", err, apperror.FileDamaged)
	}
}

func TestHEICOverItsEstimateRequestsMoreMemory(t *testing.T) {
	const memoryBytes = 32 << 20

	_, err := renderHEIC(t.Context(), samplefile.HEICWithEmptyExtents(), imageHeader{size: image.Pt(1, 1)}, memoryBytes)

	if expected := (memoryEstimateError{memoryBytes: memoryBytes * heicRetryMemoryFactor}); !errors.Is(err, expected) {
		t.Errorf("got the error %v, expected %v", err, expected)
	}
}

func TestTaskIsRetriedWithRequestedMemory(t *testing.T) {
	file := newTestFile(samplefile.HEIC(), MimeTypeHEIC)

	err := newTestDecoder(t).runRenderTask(t.Context(), file, func(_ context.Context, _ []byte, memoryBytes int) error {
		if memoryBytes < largeFileMemoryBytes {
			return memoryEstimateError{memoryBytes: min(memoryBytes*heicRetryMemoryFactor, largeFileMemoryBytes)}
		}
		return nil
	})

	if err != nil {
		t.Error(err)
	}
}
