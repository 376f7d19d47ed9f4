package ratelimit

import (
	"sync"

	"github.com/google/uuid"
)

// ConcurrencyLimiter bounds the operations that each user has in progress in this process.
type ConcurrencyLimiter struct {
	maxCount    int
	mutex       sync.Mutex
	countByUser map[uuid.UUID]int
}

// NewConcurrencyLimiter returns a limiter that allows each user maxCount operations at once.
func NewConcurrencyLimiter(maxCount int) *ConcurrencyLimiter {
	return &ConcurrencyLimiter{maxCount: maxCount, countByUser: map[uuid.UUID]int{}}
}

// TryAcquire counts an operation of userID unless the user is at the limit. After true, the caller calls Release.
func (l *ConcurrencyLimiter) TryAcquire(userID uuid.UUID) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.countByUser[userID] >= l.maxCount {
		return false
	}
	l.countByUser[userID]++
	return true
}

// Release ends an operation that TryAcquire counted.
func (l *ConcurrencyLimiter) Release(userID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.countByUser[userID]--; l.countByUser[userID] == 0 {
		delete(l.countByUser, userID)
	}
}
