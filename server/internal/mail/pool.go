package mail

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/puddle/v2"
	"golang.org/x/sync/semaphore"
)

// idleTimeout is short, because an idle connection counts against the relay's limit for every replica.
const idleTimeout = 5 * time.Second

// connectionPool limits the connections to the relay, and reserves one for interactive messages.
type connectionPool struct {
	// connections are created closed. The sender opens one under its own context, so that a cancelled send
	// frees its connection at once.
	connections     *puddle.Pool[*connection]
	backgroundSends *semaphore.Weighted
}

// CountBackgroundConnections returns how many of maxConnections the messages of jobs may use at once.
func CountBackgroundConnections(maxConnections int) int { return maxConnections - 1 }

func newConnectionPool(maxConnections int) (*connectionPool, error) {
	connections, err := puddle.NewPool(&puddle.Config[*connection]{
		Constructor: func(context.Context) (*connection, error) { return &connection{}, nil },
		Destructor:  (*connection).close,
		MaxSize:     int32(maxConnections),
	})
	if err != nil {
		return nil, fmt.Errorf("create SMTP connection pool: %w", err)
	}
	return &connectionPool{
		connections:     connections,
		backgroundSends: semaphore.NewWeighted(int64(CountBackgroundConnections(maxConnections))),
	}, nil
}

// acquire waits for a connection, which may be open or closed. The caller has it until it calls release.
func (p *connectionPool) acquire(ctx context.Context, isInteractive bool) (_ *connection, release func(), _ error) {
	releaseBackgroundSend := func() {}
	if !isInteractive {
		if err := p.backgroundSends.Acquire(ctx, 1); err != nil {
			return nil, nil, fmt.Errorf("wait for a free connection: %w", err)
		}
		releaseBackgroundSend = func() { p.backgroundSends.Release(1) }
	}
	resource, err := p.connections.Acquire(ctx)
	if err != nil {
		releaseBackgroundSend()
		return nil, nil, fmt.Errorf("wait for a free connection: %w", err)
	}
	return resource.Value(), func() {
		resource.Release()
		releaseBackgroundSend()
	}, nil
}

// closeIdleConnections runs until ctx ends.
func (p *connectionPool) closeIdleConnections(ctx context.Context) {
	ticker := time.NewTicker(idleTimeout)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			p.closeConnectionsIdleFor(idleTimeout)
		case <-ctx.Done():
			return
		}
	}
}

func (p *connectionPool) closeConnectionsIdleFor(duration time.Duration) {
	for _, resource := range p.connections.AcquireAllIdle() {
		if resource.IdleDuration() >= duration {
			resource.Destroy()
		} else {
			resource.ReleaseUnused()
		}
	}
}
