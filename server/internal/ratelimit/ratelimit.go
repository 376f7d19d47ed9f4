// Package ratelimit counts events over sliding windows in PostgreSQL, so that all replicas share each limit.
package ratelimit

import (
	"context"
	"encoding/binary"
	"fmt"
	"math"
	"net/netip"
	"slices"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

const ipv6SubscriberPrefixBits = 64

// Limit allows MaxCount events per subject in any period of length Window.
type Limit struct {
	Name     string
	MaxCount int32
	Window   time.Duration
}

// Counter is a limit applied to one subject.
type Counter struct {
	limit   Limit
	subject []string
}

// For returns the counter of the subject that the parts identify together.
func (l Limit) For(subjectParts ...string) Counter {
	return Counter{limit: l, subject: subjectParts}
}

// FormatIPSubject returns the subject for a client's address: for IPv6 its /64, since a client can use all of it.
func FormatIPSubject(address netip.Addr) string {
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
	}
	return address.String()
}

// ExceededError reports that a counter is at its limit.
type ExceededError struct {
	// RetryAfter is the time until every counter allows another event.
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit exceeded: retry after %s seconds", e.FormatRetrySeconds())
}

// FormatRetrySeconds returns RetryAfter rounded up, as the header Retry-After takes it.
func (e *ExceededError) FormatRetrySeconds() string {
	return strconv.Itoa(int(math.Ceil(e.RetryAfter.Seconds())))
}

// Limiter enforces limits exactly, also for concurrent callers.
type Limiter struct {
	database *postgres.Database
	secret   string
	now      func() time.Time
	// ExceededCounter counts the refused events by the name of their limit.
	ExceededCounter *prometheus.CounterVec
}

// NewLimiter returns a limiter that stores subjects only as HMACs under secret.
func NewLimiter(database *postgres.Database, secret string, now func() time.Time) *Limiter {
	exceededCounter := prometheus.NewCounterVec(prometheus.CounterOpts{
		Name: "readdress_rate_limit_refusals_total",
		Help: "Calls that this process refused at a rate limit, by limit.",
	}, []string{"limit"})
	return &Limiter{database: database, secret: secret, now: now, ExceededCounter: exceededCounter}
}

// Consume counts one event on every counter. If any is at its limit, it counts none and returns *ExceededError.
func (l *Limiter) Consume(ctx context.Context, counters ...Counter) error {
	return l.database.Transact(ctx, func(tx *postgres.Tx) error { return l.ConsumeIn(ctx, tx, counters...) })
}

// ConsumeIn is Consume within tx, so the events count only if tx commits.
func (l *Limiter) ConsumeIn(ctx context.Context, tx *postgres.Tx, counters ...Counter) error {
	if err := l.Check(ctx, tx, counters...); err != nil {
		return err
	}
	return l.Record(ctx, tx, counters...)
}

// Check locks the counters until tx ends, and returns *ExceededError if any is at its limit.
func (l *Limiter) Check(ctx context.Context, tx *postgres.Tx, counters ...Counter) error {
	if err := l.lockCounters(ctx, tx, counters); err != nil {
		return err
	}
	now := l.now()
	var retryAfter time.Duration
	for _, counter := range counters {
		expiries, err := tx.ListRateLimitExpiries(ctx, db.ListRateLimitExpiriesParams{
			Key: l.computeKey(counter), Now: now, MaxCount: counter.limit.MaxCount,
		})
		if err != nil {
			return fmt.Errorf("read rate limit %s: %w", counter.limit.Name, err)
		}
		if len(expiries) == int(counter.limit.MaxCount) {
			l.ExceededCounter.WithLabelValues(counter.limit.Name).Inc()
			retryAfter = max(retryAfter, expiries[len(expiries)-1].Sub(now))
		}
	}
	if retryAfter > 0 {
		return &ExceededError{RetryAfter: retryAfter}
	}
	return nil
}

// Record counts one event on every counter. It follows a Check of the same counters in tx.
func (l *Limiter) Record(ctx context.Context, tx *postgres.Tx, counters ...Counter) error {
	for _, counter := range counters {
		err := tx.InsertRateLimitEvent(ctx, db.InsertRateLimitEventParams{
			Key: l.computeKey(counter), ExpiresAt: l.now().Add(counter.limit.Window),
		})
		if err != nil {
			return fmt.Errorf("count rate limit %s: %w", counter.limit.Name, err)
		}
	}
	return nil
}

// Refund removes the latest event from every counter, after the counted action has failed.
func (l *Limiter) Refund(ctx context.Context, counters ...Counter) error {
	return l.database.Transact(ctx, func(tx *postgres.Tx) error {
		if err := l.lockCounters(ctx, tx, counters); err != nil {
			return err
		}
		for _, counter := range counters {
			if err := tx.DeleteLatestRateLimitEvent(ctx, l.computeKey(counter)); err != nil {
				return fmt.Errorf("refund rate limit %s: %w", counter.limit.Name, err)
			}
		}
		return nil
	})
}

// lockCounters locks in ascending order, which rules out a deadlock between callers.
func (l *Limiter) lockCounters(ctx context.Context, tx *postgres.Tx, counters []Counter) error {
	lockIDs := sliceutil.Map(counters, func(counter Counter) int64 {
		return int64(binary.BigEndian.Uint64(l.computeKey(counter)) >> 1)
	})
	slices.Sort(lockIDs)
	for _, lockID := range lockIDs {
		if err := tx.LockRateLimitKey(ctx, lockID); err != nil {
			return fmt.Errorf("lock rate limit: %w", err)
		}
	}
	return nil
}

func (l *Limiter) computeKey(counter Counter) []byte {
	return auth.ComputeHMAC(l.secret, "rate limit "+counter.limit.Name, counter.subject...)
}
