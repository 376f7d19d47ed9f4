// Package push delivers pushes and live updates to connected apps, through PostgreSQL's LISTEN/NOTIFY so that
// every replica reaches its own clients. Events carry identifiers only.
package push

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// channelName is also used by the triggers on sessions and users.
const channelName = "live_events"

// EventType is a value of the API's EventType schema.
type EventType string

// The event types.
const (
	EventReady               EventType = "ready"
	EventPush                EventType = "push"
	EventRequestChanged      EventType = "request_changed"
	EventDocumentChanged     EventType = "document_changed"
	EventInstitutionsChanged EventType = "institutions_changed"
	EventUserChanged         EventType = "user_changed"
)

// Kind is a value of the API's PushKind schema.
type Kind string

// The reasons for a push.
const (
	KindSubmitted            Kind = "submitted"
	KindResubmitted          Kind = "resubmitted"
	KindApproved             Kind = "approved"
	KindRejected             Kind = "rejected"
	KindRecalled             Kind = "recalled"
	KindInstitutionResponded Kind = "institution_responded"
	KindFraudReported        Kind = "fraud_reported"
)

// Event is one frame of the socket.
type Event struct {
	Type      EventType `json:"type"`
	RequestID uuid.UUID `json:"requestId,omitzero"`
	Kind      Kind      `json:"kind,omitzero"`
	// UserID is the owner of the request that changed.
	UserID uuid.UUID `json:"userId,omitzero"`
	// IsDetailOnly means that the change shows in no list and in no count.
	IsDetailOnly bool `json:"isDetailOnly,omitzero"`
}

// envelope is one NOTIFY payload. It names at most one user, so its size is bounded far below NOTIFY's limit
// of 8,000 bytes.
type envelope struct {
	Event Event `json:"event"`

	UserID uuid.UUID `json:"userId,omitzero"`
	// SessionID narrows UserID to one of that user's sessions.
	SessionID  uuid.UUID `json:"sessionId,omitzero"`
	ToAdmins   bool      `json:"toAdmins,omitzero"`
	ToEveryone bool      `json:"toEveryone,omitzero"`
	// ExceptUserID narrows ToAdmins.
	ExceptUserID uuid.UUID `json:"exceptUserId,omitzero"`

	// Only the triggers set these two.
	SessionEnded bool        `json:"sessionEnded,omitzero"`
	NewRole      db.UserRole `json:"newRole,omitzero"`
}

func publishEnvelopes(ctx context.Context, database *postgres.Database, envelopes []envelope) error {
	payloads := make([]string, len(envelopes))
	for index, item := range envelopes {
		payload, err := json.Marshal(item)
		if err != nil {
			return fmt.Errorf("encode live event: %w", err)
		}
		payloads[index] = string(payload)
	}
	err := database.PublishLiveEvents(ctx, db.PublishLiveEventsParams{Channel: channelName, Payloads: payloads})
	if err != nil {
		return fmt.Errorf("publish live events: %w", err)
	}
	return nil
}
