// Package push delivers pushes and live updates to connected apps, through PostgreSQL's LISTEN/NOTIFY so that
// every replica reaches its own clients. Events carry identifiers only.
package push

import (
	"encoding/json"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// EventType is a value of the API's EventType schema.
type EventType string

// The event types. The trigger on users publishes one more, user_changed.
const (
	EventReady               EventType = "ready"
	EventPush                EventType = "push"
	EventRequestChanged      EventType = "request_changed"
	EventDocumentChanged     EventType = "document_changed"
	EventInstitutionsChanged EventType = "institutions_changed"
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

func (e envelope) encode() string {
	payload, _ := json.Marshal(e) // No field of an envelope can fail to encode.
	return string(payload)
}

// PublishRequestChange tells ownerID and every admin to refetch each of requestIDs, once tx commits.
func PublishRequestChange(tx *postgres.Tx, ownerID uuid.UUID, requestIDs ...uuid.UUID) {
	for _, requestID := range requestIDs {
		event := Event{Type: EventRequestChanged, RequestID: requestID, UserID: ownerID}
		tx.AddLiveEvent(envelope{Event: event, UserID: ownerID, ToAdmins: true}.encode())
	}
}

// PublishDetailChange is PublishRequestChange for a change that shows in no list, such as a sent email.
// Only an app that shows the request refetches it.
func PublishDetailChange(tx *postgres.Tx, ownerID uuid.UUID, requestIDs ...uuid.UUID) {
	for _, requestID := range requestIDs {
		event := Event{Type: EventRequestChanged, RequestID: requestID, UserID: ownerID, IsDetailOnly: true}
		tx.AddLiveEvent(envelope{Event: event, UserID: ownerID, ToAdmins: true}.encode())
	}
}

// PublishConfidentialChange is PublishRequestChange for a change that ownerID must not learn of, even as an admin.
func PublishConfidentialChange(tx *postgres.Tx, ownerID uuid.UUID, requestIDs ...uuid.UUID) {
	for _, requestID := range requestIDs {
		event := Event{Type: EventRequestChanged, RequestID: requestID, UserID: ownerID}
		tx.AddLiveEvent(envelope{Event: event, ToAdmins: true, ExceptUserID: ownerID}.encode())
	}
}

// PublishDocumentChange tells ownerID alone that the preview or the text of an unsubmitted document has changed.
func PublishDocumentChange(tx *postgres.Tx, ownerID, requestID uuid.UUID) {
	tx.AddLiveEvent(envelope{Event: Event{Type: EventDocumentChanged, RequestID: requestID}, UserID: ownerID}.encode())
}

// PublishInstitutionsChange tells every client to refetch the institutions.
func PublishInstitutionsChange(tx *postgres.Tx) {
	tx.AddLiveEvent(envelope{Event: Event{Type: EventInstitutionsChanged}, ToEveryone: true}.encode())
}
