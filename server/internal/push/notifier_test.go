package push

import (
	"context"
	"log/slog"
	"slices"
	"testing"

	"github.com/google/uuid"
)

func TestFullQueueDropsAPushInsteadOfBlocking(t *testing.T) {
	notifier := NewNotifier(Dependencies{Logger: slog.New(slog.DiscardHandler)})
	for range queueCapacity + 1 {
		notifier.PushToAdmins(t.Context(), KindSubmitted, uuid.New())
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
	consumeBatches(ctx, queue, func(batch []int) { delivered = append(delivered, batch...) })
	if !slices.Equal(delivered, []int{1, 2}) {
		t.Errorf("delivered = %v", delivered)
	}
}
