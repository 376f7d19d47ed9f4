// Package fairqueue shares a fixed number of slots between accounts, so that one account's work cannot fill them.
package fairqueue

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
)

// Queue grants each account at most one slot at a time. It is safe for concurrent use.
type Queue struct {
	slotCount int

	mutex sync.Mutex
	// holders has the accounts that hold a slot.
	holders map[uuid.UUID]bool
	waiters []*waiter
}

type waiter struct {
	accountID uuid.UUID
	penalty   time.Duration
	// eligibleAt is the later of the call to Acquire and the account's last release.
	eligibleAt time.Time
	granted    chan struct{}
}

func (w *waiter) getSortKey() time.Time { return w.eligibleAt.Add(w.penalty) }

// New returns a Queue with slotCount slots.
func New(slotCount int) *Queue {
	return &Queue{slotCount: slotCount, holders: map[uuid.UUID]bool{}}
}

// Acquire waits for a slot until ctx ends. After a nil error, the caller calls release once.
//
// Waiting accounts are served round-robin. A call is ordered as if it had been made penalty later, so a penalty
// that grows with the task's size lets small tasks go first without starving large ones. It never delays a free slot.
func (q *Queue) Acquire(ctx context.Context, accountID uuid.UUID, penalty time.Duration) (release func(), err error) {
	current := &waiter{accountID: accountID, penalty: penalty, eligibleAt: time.Now(), granted: make(chan struct{})}
	q.mutex.Lock()
	q.waiters = append(q.waiters, current)
	q.grantFreeSlots()
	q.mutex.Unlock()

	select {
	case <-current.granted:
		return func() { q.remove(current) }, nil
	case <-ctx.Done():
		q.remove(current)
		return nil, ctx.Err()
	}
}

// remove releases the slot of removed, or takes it out of the queue if it has none yet.
func (q *Queue) remove(removed *waiter) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if index := slices.Index(q.waiters, removed); index >= 0 {
		q.waiters = slices.Delete(q.waiters, index, index+1)
		return
	}
	delete(q.holders, removed.accountID)
	now := time.Now()
	for _, other := range q.waiters {
		if other.accountID == removed.accountID {
			other.eligibleAt = now
		}
	}
	q.grantFreeSlots()
}

// grantFreeSlots requires q.mutex.
func (q *Queue) grantFreeSlots() {
	slices.SortStableFunc(q.waiters, func(a, b *waiter) int { return a.getSortKey().Compare(b.getSortKey()) })
	for len(q.holders) < q.slotCount {
		index := slices.IndexFunc(q.waiters, func(w *waiter) bool { return !q.holders[w.accountID] })
		if index < 0 {
			return
		}
		q.holders[q.waiters[index].accountID] = true
		close(q.waiters[index].granted)
		q.waiters = slices.Delete(q.waiters, index, index+1)
	}
}
