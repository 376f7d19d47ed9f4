package decode

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"golang.org/x/sync/semaphore"

	"readdress.app/server/internal/fairqueue"
)

const (
	// largeFileMemoryBytes is shared by the lanes for large images, complex PDFs and recognition. It fits a 64 MP
	// image of 16 bits per channel.
	largeFileMemoryBytes = 600_000_000
	// GoMemoryLimitBytes is the soft limit for the Go runtime under which the garbage of other work does not add to
	// largeFileMemoryBytes.
	GoMemoryLimitBytes = largeFileMemoryBytes + 80_000_000
	// LargeFileTimeout is the longest time that a file is rendered for.
	LargeFileTimeout = 30 * time.Second
	// penaltyPerByte orders a file of 1 MB behind the small files that arrive in the next 4 seconds.
	penaltyPerByte = 4 * time.Microsecond
)

// errLimitExceeded means that a task needs more memory or time than its lane allows.
var errLimitExceeded = errors.New("the limit of the lane is exceeded")

// memoryEstimateError is an errLimitExceeded from a task that asks for memoryBytes, which is more than it had.
type memoryEstimateError struct{ memoryBytes int }

func (e memoryEstimateError) Error() string {
	return fmt.Sprintf("decoding needs about %d bytes of memory", e.memoryBytes)
}

func (memoryEstimateError) Unwrap() error { return errLimitExceeded }

// task processes content within memoryBytes, and stops when ctx ends.
type task func(ctx context.Context, content []byte, memoryBytes int) error

// lane is a queue whose tasks have the same limits.
type lane struct {
	queue       *fairqueue.Queue
	memoryBytes int
	timeout     time.Duration
	// sharedMemory, unless nil, holds the bytes that the lane shares with another.
	sharedMemory *semaphore.Weighted
}

// lanes keep cheap work from waiting behind expensive work. The cost of a PDF is unknown until it is rendered, so
// every task starts in a lane with a short timeout, which also bounds how long a slot of that lane stays taken.
type lanes struct {
	inspection, slowInspection, smallFile, largeImage, complexPDF, pdfText, recognition lane
}

func newLanes() lanes {
	sharedMemory := semaphore.NewWeighted(largeFileMemoryBytes)
	return lanes{
		inspection:     lane{queue: fairqueue.New(3), memoryBytes: 32 << 20, timeout: 500 * time.Millisecond},
		slowInspection: lane{queue: fairqueue.New(1), memoryBytes: 64 << 20, timeout: inspectionTimeout},
		smallFile:      lane{queue: fairqueue.New(2), memoryBytes: 64 << 20, timeout: time.Second},
		largeImage:     lane{queue: fairqueue.New(2), memoryBytes: 256 << 20, timeout: LargeFileTimeout, sharedMemory: sharedMemory},
		complexPDF:     lane{queue: fairqueue.New(1), memoryBytes: 256 << 20, timeout: LargeFileTimeout, sharedMemory: sharedMemory},
		pdfText:        lane{queue: fairqueue.New(2), memoryBytes: 64 << 20, timeout: 2 * time.Second},
		recognition:    lane{queue: fairqueue.New(2), memoryBytes: recognitionMemoryBytes, timeout: LargeFileTimeout, sharedMemory: sharedMemory},
	}
}

// run waits for a slot and calls run. It wraps an error of run in ErrUnrenderable, unless ctx has ended or
// the error is errProcessFailed.
func (l lane) run(ctx context.Context, file File, run task) error {
	release, err := l.queue.Acquire(ctx, file.OwnerID, time.Duration(file.SizeBytes)*penaltyPerByte)
	if err != nil {
		return fmt.Errorf("wait for a decoder: %w", err)
	}
	defer release()
	// Read comes before sharedMemory is taken, because it may render a page in another lane that needs some.
	content, err := file.Read(ctx)
	if err != nil {
		return err
	}
	if l.sharedMemory != nil {
		if err := l.sharedMemory.Acquire(ctx, int64(l.memoryBytes)); err != nil {
			return fmt.Errorf("wait for %d bytes of memory: %w", l.memoryBytes, err)
		}
		defer l.sharedMemory.Release(int64(l.memoryBytes))
		// The Go runtime would keep this task's pixels resident while the next task maps memory outside the Go heap.
		defer debug.FreeOSMemory()
	}

	taskCtx, cancel := context.WithTimeout(ctx, l.timeout)
	defer cancel()
	err = run(taskCtx, content, l.memoryBytes)
	switch {
	case err == nil:
		return nil
	case ctx.Err() != nil:
		return fmt.Errorf("decode file: %w", ctx.Err())
	case taskCtx.Err() != nil:
		return fmt.Errorf("%w: %w: decoding took over %s", ErrUnrenderable, errLimitExceeded, l.timeout)
	case errors.Is(err, errProcessFailed):
		return err
	default:
		return fmt.Errorf("%w: %w", ErrUnrenderable, err)
	}
}
