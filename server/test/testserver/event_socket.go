package testserver

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"readdress.app/server/internal/httpapi/oapi"
)

// EventSocket is a client of GET /events.
type EventSocket struct {
	t          testing.TB
	connection *websocket.Conn
}

// DialEventSocket connects without sending the token.
func (c *Client) DialEventSocket() EventSocket {
	t := c.T
	t.Helper()
	//nolint:bodyclose // Dial takes over the response's body.
	connection, _, err := websocket.Dial(CreateWaitContext(t), c.BaseURL+"/events", nil)
	RequireNoError(t, err)
	t.Cleanup(func() { _ = connection.CloseNow() })
	return EventSocket{t: t, connection: connection}
}

// OpenEventSocket returns once the server has subscribed the socket.
func (c *Client) OpenEventSocket() EventSocket {
	c.T.Helper()
	socket := c.DialEventSocket()
	socket.SendToken(c.Token)
	ExpectEqual(c.T, "first event", socket.ReadEvent().Type, oapi.EventTypeReady)
	return socket
}

// SendToken sends the first frame.
func (s EventSocket) SendToken(token string) {
	s.t.Helper()
	RequireNoError(s.t, wsjson.Write(s.t.Context(), s.connection, oapi.EventAuthentication{Token: token}))
}

// ReadEvent waits for the next event.
func (s EventSocket) ReadEvent() oapi.Event {
	s.t.Helper()
	var event oapi.Event
	RequireNoError(s.t, wsjson.Read(CreateWaitContext(s.t), s.connection, &event))
	return event
}

// WaitForEvent skips events of other types.
func (s EventSocket) WaitForEvent(eventType oapi.EventType) oapi.Event {
	s.t.Helper()
	for {
		if event := s.ReadEvent(); event.Type == eventType {
			return event
		}
	}
}

// WaitForClose returns the close frame's status, or -1 if the connection ended without one.
func (s EventSocket) WaitForClose() websocket.StatusCode {
	s.t.Helper()
	ctx := CreateWaitContext(s.t)
	for {
		if _, _, err := s.connection.Read(ctx); err != nil {
			RequireNoError(s.t, ctx.Err())
			return websocket.CloseStatus(err)
		}
	}
}

// RegisterPushToken gives the session a new push token, which it returns.
func (c *Client) RegisterPushToken() string {
	c.T.Helper()
	token := rand.Text()
	c.Send(http.MethodPut, "/me/push-token", oapi.PushRegistration{Token: token}).ExpectSuccess()
	return token
}
