package api_test

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const statusSessionEnded websocket.StatusCode = 4401

// eventSocket is a client of GET /events.
type eventSocket struct {
	t          testing.TB
	connection *websocket.Conn
}

func dialEventSocket(server *testserver.Server) eventSocket {
	t := server.T
	t.Helper()
	//nolint:bodyclose // Dial takes over the response's body.
	connection, _, err := websocket.Dial(testserver.CreateWaitContext(t), server.URL+"/events", nil)
	testserver.RequireNoError(t, err)
	t.Cleanup(func() { _ = connection.CloseNow() })
	return eventSocket{t: t, connection: connection}
}

// openEventSocket returns once the server has subscribed the socket.
func openEventSocket(server *testserver.Server, client *testserver.Client) eventSocket {
	server.T.Helper()
	socket := dialEventSocket(server)
	socket.sendToken(client.Token)
	testserver.ExpectEqual(server.T, "first event", socket.readEvent().Type, oapi.EventTypeReady)
	return socket
}

func (s eventSocket) sendToken(token string) {
	s.t.Helper()
	testserver.RequireNoError(s.t, wsjson.Write(s.t.Context(), s.connection, oapi.EventAuthentication{Token: token}))
}

func (s eventSocket) readEvent() oapi.Event {
	s.t.Helper()
	var event oapi.Event
	testserver.RequireNoError(s.t, wsjson.Read(testserver.CreateWaitContext(s.t), s.connection, &event))
	return event
}

// waitForEvent skips events of other types.
func (s eventSocket) waitForEvent(eventType oapi.EventType) oapi.Event {
	s.t.Helper()
	for {
		if event := s.readEvent(); event.Type == eventType {
			return event
		}
	}
}

// waitForClose returns the close frame's status, or -1 if the connection ended without one.
func (s eventSocket) waitForClose() websocket.StatusCode {
	s.t.Helper()
	ctx := testserver.CreateWaitContext(s.t)
	for {
		if _, _, err := s.connection.Read(ctx); err != nil {
			testserver.RequireNoError(s.t, ctx.Err())
			return websocket.CloseStatus(err)
		}
	}
}

func registerPushToken(client *testserver.Client) string {
	client.T.Helper()
	token := rand.Text()
	client.Send(http.MethodPut, "/me/push-token", oapi.PushRegistration{Token: token}).ExpectSuccess()
	return token
}
