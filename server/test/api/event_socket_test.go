package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/coder/websocket"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const statusSessionEnded websocket.StatusCode = 4401

func TestSocketWithAnInvalidTokenIsClosed(t *testing.T) {
	f := startFixture(t)
	socket := f.CreateAnonymousClient().DialEventSocket()
	socket.SendToken("not-a-token")
	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), statusSessionEnded)
}

func TestSilentSocketIsDroppedWithoutEndingTheSession(t *testing.T) {
	f := startFixture(t)
	if status := f.CreateAnonymousClient().DialEventSocket().WaitForClose(); status == statusSessionEnded {
		t.Errorf("close status = %d", status)
	}
}

func TestChangeReachesTheOwnerAndAdmins(t *testing.T) {
	f := startFixture(t)
	sockets := []testserver.EventSocket{f.requester.OpenEventSocket(), f.admin.OpenEventSocket()}
	request := f.submitRequest()
	for _, socket := range sockets {
		testserver.ExpectEqual(t, "requestId", *socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, request.ID)
	}
}

func TestChangeDoesNotReachAnotherUser(t *testing.T) {
	f := startFixture(t)
	other := f.CreateUser("Sam Reed")
	socket := other.OpenEventSocket()
	f.submitRequest()
	ownRequest := other.SubmitRequest(f.bank.ID)
	testserver.ExpectEqual(t, "first requestId", *socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, ownRequest.ID)
}

func TestAccountDeletionAnnouncesItsRequestsToAdmins(t *testing.T) {
	f := startFixture(t)
	socket := f.admin.OpenEventSocket()
	request := f.submitRequest()
	socket.WaitForEvent(oapi.EventTypeRequestChanged)
	f.requester.Post(testserver.GetRequestPath(request.ID)+"/withdraw", nil).ExpectSuccess()
	socket.WaitForEvent(oapi.EventTypeRequestChanged)

	deleteAccount(f.requester).ExpectSuccess()

	testserver.ExpectEqual(t, "requestId", *socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, request.ID)
}

func TestInstitutionChangeReachesRequesters(t *testing.T) {
	f := startFixture(t)
	socket := f.requester.OpenEventSocket()
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Active: new(false)})
	testserver.ExpectEqual(t, "event", socket.WaitForEvent(oapi.EventTypeInstitutionsChanged), oapi.Event{Type: oapi.EventTypeInstitutionsChanged})
}

func TestInstitutionsAnswerIsPushedToTheRequester(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.requester.RegisterPushToken()
	socket := f.requester.OpenEventSocket()
	f.respondToNotice(notice.path, "updated", "").ExpectSuccess()

	expected := oapi.Event{Type: oapi.EventTypePush, Kind: new(oapi.PushKindInstitutionResponded), RequestID: &notice.request.ID}
	testserver.ExpectEqual(t, "push", socket.WaitForEvent(oapi.EventTypePush), expected)
}

func TestPushCrossesReplicasAndCarriesIdentifiersOnly(t *testing.T) {
	f := startFixture(t)
	f.admin.RegisterPushToken()
	socket := f.admin.ConnectTo(f.StartReplica().URL).OpenEventSocket()
	request := f.submitRequest()

	expected := oapi.Event{Type: oapi.EventTypePush, Kind: new(oapi.PushKindSubmitted), RequestID: &request.ID}
	testserver.ExpectEqual(t, "push", socket.WaitForEvent(oapi.EventTypePush), expected)
}

func TestSigningOutClosesOnlyThatSessionsSocket(t *testing.T) {
	f := startFixture(t)
	otherDevice := f.SignIn(f.requester.Email)
	endedSocket, keptSocket := otherDevice.ConnectTo(f.StartReplica().URL).OpenEventSocket(), f.requester.OpenEventSocket()
	otherDevice.Send(http.MethodDelete, "/sessions/current", nil).ExpectSuccess()

	testserver.ExpectEqual(t, "close status", endedSocket.WaitForClose(), statusSessionEnded)
	request := f.submitRequest()
	testserver.ExpectEqual(t, "requestId", *keptSocket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, request.ID)
}

func TestAccountDeletionClosesTheSocket(t *testing.T) {
	f := startFixture(t)
	socket := f.requester.OpenEventSocket()
	f.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess()
	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), statusSessionEnded)
}

func TestExpiredSessionsSocketIsClosed(t *testing.T) {
	f := startFixture(t)
	socket := f.requester.OpenEventSocket()
	f.Clock.Advance(30 * 24 * time.Hour)
	f.SignIn(f.admin.Email).CreateInstitution("Late Bank")
	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), statusSessionEnded)
}

func TestNewAdminsOpenSocketGetsEveryChange(t *testing.T) {
	f := startFixture(t)
	promoted := f.CreateUser("Priya Nair")
	socket := promoted.OpenEventSocket()
	testserver.RequireNoError(t, f.Accounts.GrantAdmin(t.Context(), promoted.Email))
	socket.WaitForEvent(oapi.EventTypeUserChanged)

	request := f.submitRequest()
	testserver.ExpectEqual(t, "requestId", *socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, request.ID)
}

func TestRevokedAdminsOpenSocketGetsOnlyTheirOwnChanges(t *testing.T) {
	f := startFixture(t)
	revoked := f.CreateAdmin("Priya Nair")
	socket := revoked.OpenEventSocket()
	testserver.RequireNoError(t, f.Accounts.RevokeAdmin(t.Context(), revoked.Email))

	f.submitRequest()
	ownRequest := revoked.SubmitRequest(f.bank.ID)
	testserver.ExpectEqual(t, "first requestId", *socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, ownRequest.ID)
}

func TestLostListenerConnectionMakesClientsReconnect(t *testing.T) {
	f := startFixture(t)
	socket := f.requester.OpenEventSocket()
	f.terminateConnections(`query = 'listen "live_events"'`)
	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), websocket.StatusServiceRestart)

	socket = f.requester.OpenEventSocket()
	request := f.submitRequest()
	testserver.ExpectEqual(t, "requestId", *socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, request.ID)
}

func TestShutdownClosesSocketsWithReconnectStatus(t *testing.T) {
	f := startFixture(t)
	socket := f.requester.OpenEventSocket()
	f.Stop()
	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), websocket.StatusServiceRestart)
}
