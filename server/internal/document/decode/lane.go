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
	// budgets each grant a task its memoryBytes and the size of its content. The smallest comes first, so a task that
	// waits for it holds no part of the larger ones, which other lanes share.
	budgets []*semaphore.Weighted
}

// lanes keep cheap work from waiting behind expensive work. The cost of a PDF is unknown until it is rendered, so
// every task starts in a lane with a short timeout, which also bounds how long a slot of that lane stays taken.
type lanes struct {
	inspection, slowInspection, smallFile, largeImage, complexPDF, pdfText, recognition lane
}

func newLanes() lanes {
	decoder := []*semaphore.Weighted{semaphore.NewWeighted(decoderMemoryBytes)}
	rendering := append([]*semaphore.Weighted{semaphore.NewWeighted(renderingMemoryBytes)}, decoder...)
	longTask := append([]*semaphore.Weighted{semaphore.NewWeighted(longTaskMemoryBytes)}, rendering...)
	return lanes{
		inspection:     lane{queue: fairqueue.New(3), budgets: decoder, memoryBytes: inspectionMemoryBytes, timeout: 500 * time.Millisecond},
		slowInspection: lane{queue: fairqueue.New(1), budgets: rendering, memoryBytes: smallTaskMemoryBytes, timeout: inspectionTimeout},
		smallFile:      lane{queue: fairqueue.New(2), budgets: rendering, memoryBytes: smallTaskMemoryBytes, timeout: time.Second},
		largeImage:     lane{queue: fairqueue.New(2), budgets: longTask, memoryBytes: 256 << 20, timeout: LargeFileTimeout},
		complexPDF:     lane{queue: fairqueue.New(1), budgets: longTask, memoryBytes: 256 << 20, timeout: LargeFileTimeout},
		pdfText:        lane{queue: fairqueue.New(2), budgets: longTask, memoryBytes: smallTaskMemoryBytes, timeout: 2 * time.Second},
		recognition:    lane{queue: fairqueue.New(2), budgets: longTask, memoryBytes: recognitionMemoryBytes, timeout: LargeFileTimeout},
	}
}

// run waits for a slot and for memory, and calls run. It wraps an error of run in ErrUnrenderable, unless ctx has
// ended or the error is errProcessFailed.
func (l lane) run(ctx context.Context, file File, run task) error {
	release, err := l.queue.Acquire(ctx, file.OwnerID, time.Duration(file.SizeBytes)*penaltyPerByte)
	if err != nil {
		return fmt.Errorf("wait for a decoder: %w", err)
	}
	defer release()
	reservedBytes := int64(l.memoryBytes) + file.SizeBytes
	for _, budget := range l.budgets {
		if err := budget.Acquire(ctx, reservedBytes); err != nil {
			return fmt.Errorf("wait for %d bytes of memory: %w", reservedBytes, err)
		}
		defer budget.Release(reservedBytes)
	}
	if l.memoryBytes > smallTaskMemoryBytes {
		// The Go runtime returns this task's pixels more slowly than the next task can fill memory outside the Go heap.
		defer debug.FreeOSMemory()
	}
	content, err := file.Read(ctx)
	if err != nil {
		return err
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
