package push

import (
	"maps"
	"sync"

	"github.com/google/uuid"

	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres/db"
)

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
