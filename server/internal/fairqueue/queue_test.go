package fairqueue_test

import (
	"context"
	"errors"
	"slices"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/fairqueue"
)

const taskDuration = time.Minute

var firstAccountID, secondAccountID, thirdAccountID = uuid.New(), uuid.New(), uuid.New()

type task struct {
	accountID uuid.UUID
	penalty   time.Duration
}

// expectStartRounds submits tasks a second apart, on a fake clock, and checks how many multiples of taskDuration
// pass before each one starts.
func expectStartRounds(t *testing.T, slotCount int, tasks []task, expected []int) {
	synctest.Test(t, func(t *testing.T) {
		queue, startedAt, actual := fairqueue.New(slotCount), time.Now(), make([]int, len(tasks))
		var group sync.WaitGroup
		for index, current := range tasks {
			group.Go(func() {
				release, _ := queue.Acquire(t.Context(), current.accountID, current.penalty)
				defer release()
				actual[index] = int(time.Since(startedAt) / taskDuration)
				time.Sleep(taskDuration)
			})
			time.Sleep(time.Second)
		}
		group.Wait()
		if !slices.Equal(actual, expected) {
			t.Errorf("the tasks started in the rounds %v, expected %v", actual, expected)
		}
	})
}

func TestAccountHoldsOneSlotAtATime(t *testing.T) {
	expectStartRounds(t, 2, []task{{firstAccountID, 0}, {firstAccountID, 0}, {secondAccountID, 0}}, []int{0, 1, 0})
}

func TestAccountsAreServedRoundRobin(t *testing.T) {
	tasks := []task{{firstAccountID, 0}, {firstAccountID, 0}, {firstAccountID, 0}, {secondAccountID, 0}, {secondAccountID, 0}}
	expectStartRounds(t, 1, tasks, []int{0, 2, 4, 1, 3})
}

func TestTaskWithSmallerPenaltyStartsFirst(t *testing.T) {
	expectStartRounds(t, 1, []task{{firstAccountID, 0}, {secondAccountID, time.Hour}, {thirdAccountID, 0}}, []int{0, 2, 1})
}

func TestPenaltyDoesNotStarveATask(t *testing.T) {
	tasks := []task{{firstAccountID, 0}, {secondAccountID, 90 * time.Second}, {firstAccountID, 0}, {firstAccountID, 0}}
	expectStartRounds(t, 1, tasks, []int{0, 2, 1, 3})
}

func TestCancelledCallTakesNoSlot(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue := fairqueue.New(1)
		release, _ := queue.Acquire(t.Context(), firstAccountID, 0)
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()

		if _, err := queue.Acquire(ctx, secondAccountID, 0); !errors.Is(err, context.DeadlineExceeded) {
			t.Errorf("got the error %v, expected context.DeadlineExceeded", err)
		}

		release()
		if _, err := queue.Acquire(t.Context(), thirdAccountID, 0); err != nil {
			t.Error(err)
		}
	})
}
