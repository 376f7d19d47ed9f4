package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/coder/websocket"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func TestASocketWithAnInvalidTokenIsClosed(t *testing.T) {
	f := startFixture(t)
	socket := dialEventSocket(f.Server)
	socket.sendToken("not-a-token")
	testserver.ExpectEqual(t, "close status", socket.waitForClose(), statusSessionEnded)
}

func TestASilentSocketIsDroppedWithoutEndingTheSession(t *testing.T) {
	f := startFixture(t)
	if status := dialEventSocket(f.Server).waitForClose(); status == statusSessionEnded {
		t.Errorf("close status = %d", status)
	}
}

func TestAChangeReachesTheOwnerAndAdmins(t *testing.T) {
	f := startFixture(t)
	sockets := []eventSocket{openEventSocket(f.Server, f.requester), openEventSocket(f.Server, f.admin)}
	request := f.submitRequest()
	for _, socket := range sockets {
		testserver.ExpectEqual(t, "requestId", *socket.waitForEvent(oapi.EventTypeRequestChanged).RequestID, request.ID)
	}
}

func TestAChangeDoesNotReachAnotherUser(t *testing.T) {
	f := startFixture(t)
	other := f.CreateUser("Sam Reed")
	socket := openEventSocket(f.Server, other)
	f.submitRequest()
	ownRequest := other.SubmitRequest(f.bank.ID)
	testserver.ExpectEqual(t, "first requestId", *socket.waitForEvent(oapi.EventTypeRequestChanged).RequestID, ownRequest.ID)
}

func TestAnInstitutionChangeReachesRequesters(t *testing.T) {
	f := startFixture(t)
	socket := openEventSocket(f.Server, f.requester)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Active: new(false)})
	testserver.ExpectEqual(t, "event", socket.waitForEvent(oapi.EventTypeInstitutionsChanged), oapi.Event{Type: oapi.EventTypeInstitutionsChanged})
}

func TestAnInstitutionsAnswerIsPushedToTheRequester(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	registerPushToken(f.requester)
	socket := openEventSocket(f.Server, f.requester)
	f.answerNotice(notice.path, "updated", "").ExpectSuccess()

	expected := oapi.Event{Type: oapi.EventTypePush, Kind: new(oapi.PushKindInstitutionResponded), RequestID: &notice.request.ID}
	testserver.ExpectEqual(t, "push", socket.waitForEvent(oapi.EventTypePush), expected)
}

func TestAPushCrossesReplicasAndCarriesIdentifiersOnly(t *testing.T) {
	f := startFixture(t)
	registerPushToken(f.admin)
	socket := openEventSocket(f.StartReplica(), f.admin)
	request := f.submitRequest()

	expected := oapi.Event{Type: oapi.EventTypePush, Kind: new(oapi.PushKindSubmitted), RequestID: &request.ID}
	testserver.ExpectEqual(t, "push", socket.waitForEvent(oapi.EventTypePush), expected)
}

func TestSigningOutClosesOnlyThatSessionsSocket(t *testing.T) {
	f := startFixture(t)
	otherDevice := f.SignIn(f.requester.Email)
	endedSocket, keptSocket := openEventSocket(f.StartReplica(), otherDevice), openEventSocket(f.Server, f.requester)
	otherDevice.Send(http.MethodDelete, "/sessions/current", nil).ExpectSuccess()

	testserver.ExpectEqual(t, "close status", endedSocket.waitForClose(), statusSessionEnded)
	request := f.submitRequest()
	testserver.ExpectEqual(t, "requestId", *keptSocket.waitForEvent(oapi.EventTypeRequestChanged).RequestID, request.ID)
}

func TestAccountDeletionClosesTheSocket(t *testing.T) {
	f := startFixture(t)
	socket := openEventSocket(f.Server, f.requester)
	f.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess()
	testserver.ExpectEqual(t, "close status", socket.waitForClose(), statusSessionEnded)
}

func TestAnExpiredSessionsSocketIsClosed(t *testing.T) {
	f := startFixture(t)
	socket := openEventSocket(f.Server, f.requester)
	f.Clock.Advance(30 * 24 * time.Hour)
	f.SignIn(f.admin.Email).CreateInstitution("Late Bank")
	testserver.ExpectEqual(t, "close status", socket.waitForClose(), statusSessionEnded)
}

func TestANewAdminsOpenSocketGetsEveryChange(t *testing.T) {
	f := startFixture(t)
	promoted := f.CreateUser("Priya Nair")
	socket := openEventSocket(f.Server, promoted)
	testserver.RequireNoError(t, f.Accounts.GrantAdmin(t.Context(), promoted.Email))
	socket.waitForEvent(oapi.EventTypeUserChanged)

	request := f.submitRequest()
	testserver.ExpectEqual(t, "requestId", *socket.waitForEvent(oapi.EventTypeRequestChanged).RequestID, request.ID)
}

func TestARevokedAdminsOpenSocketGetsOnlyTheirOwnChanges(t *testing.T) {
	f := startFixture(t)
	revoked := f.CreateAdmin("Priya Nair")
	socket := openEventSocket(f.Server, revoked)
	testserver.RequireNoError(t, f.Accounts.RevokeAdmin(t.Context(), revoked.Email))

	f.submitRequest()
	ownRequest := revoked.SubmitRequest(f.bank.ID)
	testserver.ExpectEqual(t, "first requestId", *socket.waitForEvent(oapi.EventTypeRequestChanged).RequestID, ownRequest.ID)
}

func TestALostListenerConnectionMakesClientsReconnect(t *testing.T) {
	f := startFixture(t)
	socket := openEventSocket(f.Server, f.requester)
	f.terminateConnections(`query = 'listen "live_events"'`)
	testserver.ExpectEqual(t, "close status", socket.waitForClose(), websocket.StatusServiceRestart)

	socket = openEventSocket(f.Server, f.requester)
	request := f.submitRequest()
	testserver.ExpectEqual(t, "requestId", *socket.waitForEvent(oapi.EventTypeRequestChanged).RequestID, request.ID)
}

func TestShutdownTellsClientsToReconnect(t *testing.T) {
	f := startFixture(t)
	socket := openEventSocket(f.Server, f.requester)
	f.Stop()
	testserver.ExpectEqual(t, "close status", socket.waitForClose(), websocket.StatusServiceRestart)
}
