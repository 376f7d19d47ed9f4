package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const reconnectDelay = time.Second

// Hub listens for the events of every replica, and passes them to this replica's subscriptions.
type Hub struct {
	database *postgres.Database
	now      func() time.Time
	logger   *slog.Logger
	registry *registry
	// started is closed once the first LISTEN is in effect, and stopped once Run has finished listening.
	started   chan struct{}
	startOnce sync.Once
	stopped   chan struct{}
}

// NewHub returns a Hub that accepts subscriptions while Run is running.
func NewHub(database *postgres.Database, now func() time.Time, logger *slog.Logger) *Hub {
	return &Hub{
		database: database,
		now:      now,
		logger:   logger,
		registry: newRegistry(),
		started:  make(chan struct{}),
		stopped:  make(chan struct{}),
	}
}

// Run listens on its own database connection until ctx ends, and then ends every subscription.
func (h *Hub) Run(ctx context.Context) {
	listener := &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, h.database.Pool.Config().ConnConfig)
		},
		LogError:       h.logListenerError,
		ReconnectDelay: reconnectDelay,
	}
	listener.Handle(postgres.LiveEventChannel, channelHandler{h})
	h.logListenerError(ctx, listener.Listen(ctx))
	close(h.stopped)
	h.registry.endAllSubscriptions(ErrEventsMissed)
}

// Subscribe returns a subscription to principal's events. The caller must pass it to Unsubscribe.
func (h *Hub) Subscribe(ctx context.Context, principal auth.Principal) (*Subscription, error) {
	select {
	case <-h.started:
	case <-ctx.Done():
		return nil, fmt.Errorf("wait for the listener: %w", ctx.Err())
	}
	subscription := h.registry.addSubscription(principal)
	if err := h.checkSubscriber(ctx, principal); err != nil {
		h.Unsubscribe(subscription)
		return nil, err
	}
	return subscription, nil
}

// Unsubscribe releases subscription.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.registry.endSubscription(subscription, ErrEventsMissed)
}

// CheckExpiry returns ErrSessionEnded once the subscription's session has expired, which no trigger announces.
// It reads the session only after the last known expiry, which a use may have postponed, or after a change of the
// user. It is not safe for concurrent use with one subscription.
func (h *Hub) CheckExpiry(ctx context.Context, subscription *Subscription) error {
	now := h.now()
	if isStale := subscription.isExpiryStale.Swap(false); !isStale && now.Before(subscription.expiresAt) {
		return nil
	}
	session, err := h.database.GetSessionCaller(ctx, subscription.principal.SessionID, now)
	if postgres.IsNotFound(err) {
		return ErrSessionEnded
	}
	if err != nil {
		return fmt.Errorf("read the subscriber's session: %w", err)
	}
	subscription.expiresAt = session.EndsAt
	return nil
}

// checkSubscriber detects what changed between principal's authentication and its registration.
func (h *Hub) checkSubscriber(ctx context.Context, principal auth.Principal) error {
	select {
	case <-h.stopped:
		return ErrEventsMissed
	default:
	}
	role, err := h.database.GetSubscriberRole(ctx, principal.SessionID)
	switch {
	case postgres.IsNotFound(err):
		return ErrSessionEnded
	case err != nil:
		return fmt.Errorf("read the subscriber's session: %w", err)
	case (role == db.UserRoleAdmin) != principal.IsAdmin:
		return ErrEventsMissed
	default:
		return nil
	}
}

func (h *Hub) logListenerError(ctx context.Context, err error) {
	if ctx.Err() == nil {
		h.logger.WarnContext(ctx, "live event listener failed", "error", err)
	}
}

// channelHandler keeps pgxlisten's callbacks out of Hub's exported methods.
type channelHandler struct{ hub *Hub }

// HandleBacklog runs after each LISTEN. Events published while the connection was down are lost, so existing
// clients are made to reconnect and refetch.
func (c channelHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	c.hub.registry.endAllSubscriptions(ErrEventsMissed)
	c.hub.startOnce.Do(func() { close(c.hub.started) })
	return nil
}

func (c channelHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var received envelope
	if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
		return fmt.Errorf("decode live event: %w", err)
	}
	c.hub.registry.dispatchEnvelope(received)
	return nil
}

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

type subscriptionSet map[*Subscription]struct{}

// registry routes envelopes to this replica's subscriptions. No method blocks on a client.
type registry struct {
	mutex  sync.Mutex
	byUser map[uuid.UUID]subscriptionSet
	admins subscriptionSet
}

func newRegistry() *registry {
	return &registry{byUser: map[uuid.UUID]subscriptionSet{}, admins: subscriptionSet{}}
}

func (r *registry) addSubscription(principal auth.Principal) *Subscription {
	subscription := &Subscription{principal: principal, expiresAt: principal.SessionExpiresAt, events: make(chan Event, subscriptionCapacity)}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.byUser[principal.UserID] == nil {
		r.byUser[principal.UserID] = subscriptionSet{}
	}
	r.byUser[principal.UserID][subscription] = struct{}{}
	r.setAdmin(subscription, principal.IsAdmin)
	return subscription
}

// endSubscription does nothing if subscription has already ended.
func (r *registry) endSubscription(subscription *Subscription, reason error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.endLocked(subscription, reason)
}

func (r *registry) endAllSubscriptions(reason error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for subscription := range r.selectRecipients(envelope{ToEveryone: true}) {
		r.endLocked(subscription, reason)
	}
}

func (r *registry) dispatchEnvelope(received envelope) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for subscription := range r.selectRecipients(received) {
		if received.SessionEnded {
			r.endLocked(subscription, ErrSessionEnded)
			continue
		}
		if received.NewRole != "" {
			r.setAdmin(subscription, received.NewRole == db.UserRoleAdmin)
			subscription.isExpiryStale.Store(true)
		}
		select {
		case subscription.events <- received.Event:
		default:
			r.endLocked(subscription, ErrEventsMissed)
		}
	}
}

func (r *registry) selectRecipients(received envelope) subscriptionSet {
	recipients := subscriptionSet{}
	for subscription := range r.byUser[received.UserID] {
		if received.SessionID == uuid.Nil || received.SessionID == subscription.principal.SessionID {
			recipients[subscription] = struct{}{}
		}
	}
	if received.ToAdmins {
		maps.Copy(recipients, r.admins)
		for subscription := range r.byUser[received.ExceptUserID] {
			delete(recipients, subscription)
		}
	}
	if received.ToEveryone {
		for _, subscriptions := range r.byUser {
			maps.Copy(recipients, subscriptions)
		}
	}
	return recipients
}

func (r *registry) setAdmin(subscription *Subscription, isAdmin bool) {
	if isAdmin {
		r.admins[subscription] = struct{}{}
	} else {
		delete(r.admins, subscription)
	}
}

func (r *registry) endLocked(subscription *Subscription, reason error) {
	if subscription.err != nil {
		return
	}
	userID := subscription.principal.UserID
	delete(r.admins, subscription)
	delete(r.byUser[userID], subscription)
	if len(r.byUser[userID]) == 0 {
		delete(r.byUser, userID)
	}
	subscription.err = reason
	close(subscription.events)
}
