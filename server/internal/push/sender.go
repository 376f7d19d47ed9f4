package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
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
	Database *postgres.Database
}

// Send publishes payload to the sessions that registered tokens. It ignores an unknown token.
func (s *SocketSender) Send(ctx context.Context, tokens []string, payload Payload) error {
	sessions, err := s.Database.ListSessionsByPushToken(ctx, tokens)
	if err != nil {
		return fmt.Errorf("list sessions by push token: %w", err)
	}
	event := Event{Type: EventPush, Kind: payload.Kind, RequestID: payload.RequestID}
	payloads := make([]string, len(sessions))
	for index, session := range sessions {
		payloads[index] = envelope{Event: event, UserID: session.UserID, SessionID: session.ID}.encode()
	}
	return s.Database.PublishLiveEvents(ctx, db.PublishLiveEventsParams{Channel: postgres.LiveEventChannel, Payloads: payloads})
}
