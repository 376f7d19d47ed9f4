package push

import (
	"context"
	"log/slog"
	"slices"
	"testing"
)

func TestFullQueueDropsAPushInsteadOfBlocking(t *testing.T) {
	notifier := NewNotifier(nil, nil, nil, slog.New(slog.DiscardHandler))
	for range queueCapacity + 1 {
		notifier.queuePush(queuedPush{})
	}
	if len(notifier.pushes) != queueCapacity {
		t.Errorf("queue length = %d, expected %d", len(notifier.pushes), queueCapacity)
	}
}

func TestShutdownDeliversWhatIsQueued(t *testing.T) {
	queue := make(chan int, 2)
	queue <- 1
	queue <- 2
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	var delivered []int
	consumeQueue(ctx, queue, func(item int) { delivered = append(delivered, item) })
	if !slices.Equal(delivered, []int{1, 2}) {
		t.Errorf("delivered = %v", delivered)
	}
}
