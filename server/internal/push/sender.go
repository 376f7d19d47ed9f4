package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
)

// Payload is the content of a push. The app chooses the text.
type Payload struct {
	Kind      Kind
	RequestID uuid.UUID
}

// Sender delivers a push to devices.
type Sender interface {
	Send(ctx context.Context, tokens []string, payload Payload) error
}

// SocketSender is the production Sender. It reaches a device only while the device's socket is open.
type SocketSender struct {
	database *postgres.Database
}

// NewSocketSender returns a Sender that publishes to the Hub of every replica.
func NewSocketSender(database *postgres.Database) *SocketSender {
	return &SocketSender{database: database}
}

// Send publishes payload to the sessions that registered tokens. It ignores an unknown token.
func (s *SocketSender) Send(ctx context.Context, tokens []string, payload Payload) error {
	sessions, err := s.database.ListSessionsByPushToken(ctx, tokens)
	if err != nil {
		return fmt.Errorf("list sessions by push token: %w", err)
	}
	event := Event{Type: EventPush, Kind: payload.Kind, RequestID: payload.RequestID}
	envelopes := make([]envelope, len(sessions))
	for index, session := range sessions {
		envelopes[index] = envelope{Event: event, UserID: session.UserID, SessionID: session.ID}
	}
	return publishEnvelopes(ctx, s.database, envelopes)
}
