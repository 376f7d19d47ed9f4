package push

import (
	"errors"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/auth"
)

func subscribeNewUser(subscriptions *registry, isAdmin bool) *Subscription {
	return subscriptions.addSubscription(auth.Principal{UserID: uuid.New(), SessionID: uuid.New(), IsAdmin: isAdmin})
}

func TestAdminGetsOneEventForTheirOwnRequest(t *testing.T) {
	subscriptions := newRegistry()
	admin := subscribeNewUser(subscriptions, true)
	subscriptions.dispatchEnvelope(envelope{UserID: admin.principal.UserID, ToAdmins: true})
	if eventCount := len(admin.events); eventCount != 1 {
		t.Errorf("eventCount = %d, expected 1", eventCount)
	}
}

func TestEventReachesOnlyItsRecipient(t *testing.T) {
	subscriptions := newRegistry()
	clients := make([]*Subscription, 1000)
	for index := range clients {
		clients[index] = subscribeNewUser(subscriptions, false)
	}
	subscriptions.dispatchEnvelope(envelope{UserID: clients[0].principal.UserID, ToAdmins: true})
	for index, client := range clients {
		if hasEvent := len(client.events) > 0; hasEvent != (index == 0) {
			t.Errorf("client %d: hasEvent = %t", index, hasEvent)
		}
	}
}

func TestSlowClientIsDisconnectedWithoutDelayingAnother(t *testing.T) {
	subscriptions := newRegistry()
	slow, fast := subscribeNewUser(subscriptions, false), subscribeNewUser(subscriptions, false)
	for range subscriptionCapacity + 1 {
		subscriptions.dispatchEnvelope(envelope{ToEveryone: true})
		<-fast.Events()
	}
	if !errors.Is(slow.Err(), ErrEventsMissed) || fast.Err() != nil {
		t.Errorf("slow.Err() = %v, fast.Err() = %v", slow.Err(), fast.Err())
	}
}

func TestEndedSubscriptionIsReleasedOnce(t *testing.T) {
	subscriptions := newRegistry()
	admin := subscribeNewUser(subscriptions, true)
	subscriptions.endSubscription(admin, ErrSessionEnded)
	subscriptions.endSubscription(admin, ErrEventsMissed)
	if len(subscriptions.byUser)+len(subscriptions.admins) != 0 || !errors.Is(admin.Err(), ErrSessionEnded) {
		t.Errorf("byUser = %v, admins = %v, Err() = %v", subscriptions.byUser, subscriptions.admins, admin.Err())
	}
}
