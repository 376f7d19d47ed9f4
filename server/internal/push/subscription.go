package push

import (
	"errors"
	"sync/atomic"
	"time"

	"readdress.app/server/internal/auth"
)

// subscriptionCapacity is how many events a client may fall behind before it is disconnected.
const subscriptionCapacity = 256

// The reasons for which a subscription ends.
var (
	ErrSessionEnded = errors.New("the session has ended")
	// ErrEventsMissed tells the client to reconnect and refetch.
	ErrEventsMissed = errors.New("events may have been missed")
)

// Subscription receives the events of one socket.
type Subscription struct {
	principal auth.Principal
	expiresAt time.Time
	// isExpiryStale is set when the user changes, since a new admin's session gains the idle timeout.
	isExpiryStale atomic.Bool
	events        chan Event
	err           error
}

// Events returns a channel that is closed when the subscription ends.
func (s *Subscription) Events() <-chan Event { return s.events }

// Err returns ErrSessionEnded or ErrEventsMissed. Call it only after the Events channel is closed.
func (s *Subscription) Err() error { return s.err }
