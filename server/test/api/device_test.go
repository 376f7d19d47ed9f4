package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const adminIdleTimeout = 12 * time.Hour

func listSessions(client *testserver.Client) []oapi.DeviceSession {
	client.T.Helper()
	return testserver.Decode[oapi.DeviceSessionPage](client.Get("/sessions")).Items
}

func getSessionID(client *testserver.Client) uuid.UUID {
	client.T.Helper()
	for _, session := range listSessions(client) {
		if session.IsCurrent {
			return session.ID
		}
	}
	client.T.Fatal("GET /sessions has no current session")
	return uuid.Nil
}

// signInAdmin returns an admin whose session has the idle timeout.
func signInAdmin(server *testserver.Server) *testserver.Client {
	server.T.Helper()
	email := testserver.GenerateEmail()
	testserver.RequireNoError(server.T, server.Accounts.GrantAdmin(server.T.Context(), email))
	return server.SignIn(email)
}

func TestSessionListHasOnlyTheCallersSessionsNewestFirst(t *testing.T) {
	server := startSignInServer(t)
	phone := server.SignIn(signInEmail)
	server.Clock.Advance(time.Minute)
	tablet := server.SignIn(signInEmail)
	server.CreateUser("Dan Whitlock")

	firstPage := testserver.Decode[oapi.DeviceSessionPage](phone.Get("/sessions?limit=1"))
	secondPage := testserver.Decode[oapi.DeviceSessionPage](phone.Get("/sessions?limit=1&cursor=" + *firstPage.NextCursor))

	testserver.ExpectEqual(t, "first session", firstPage.Items[0].ID, getSessionID(tablet))
	testserver.ExpectEqual(t, "first session is current", firstPage.Items[0].IsCurrent, false)
	testserver.ExpectEqual(t, "second session is current", secondPage.Items[0].IsCurrent, true)
	testserver.ExpectEqual(t, "cursor after the second session", secondPage.NextCursor, nil)
}

func TestSessionListOmitsExpiredSessions(t *testing.T) {
	server := startSignInServer(t)
	server.SignIn(signInEmail)
	server.Clock.Advance(30 * 24 * time.Hour)
	testserver.ExpectEqual(t, "session count", len(listSessions(server.SignIn(signInEmail))), 1)
}

func TestSessionStoresTheDeviceTypeOfItsSignIn(t *testing.T) {
	server := startSignInServer(t)
	for sent, expected := range map[oapi.DeviceType]oapi.DeviceType{"android_phone": "android_phone", "watch": "unknown"} {
		browser, code := beginSignInAs(t, server, testserver.GenerateEmail(), "192.0.2.1")
		client := server.CreateAnonymousClient()
		client.Token = testserver.Decode[oapi.Session](client.Post("/sessions", oapi.SessionExchange{
			AuthorizationCode: browser.submitCode(code).requireAuthorizationCode(), CodeVerifier: browser.codeVerifier, DeviceType: &sent,
		})).Token

		testserver.ExpectEqual(t, "device type for "+string(sent), listSessions(client)[0].DeviceType, expected)
	}
}

func TestLastUseIsWrittenAtMostEveryFiveMinutes(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)
	signedInAt := server.Clock.Now()

	server.Clock.Advance(5*time.Minute - time.Second)
	testserver.ExpectEqual(t, "last use within 5 minutes", listSessions(user)[0].LastUsedAt.Sub(signedInAt), 0)
	server.Clock.Advance(time.Second)
	testserver.ExpectEqual(t, "last use after 5 minutes", listSessions(user)[0].LastUsedAt.Sub(signedInAt), 5*time.Minute)
}

func TestEndingASessionClosesItsSocketOnAnotherReplica(t *testing.T) {
	server := startSignInServer(t)
	phone, lostPhone, tablet := server.SignIn(signInEmail), server.SignIn(signInEmail), server.SignIn(signInEmail)
	socket := lostPhone.ConnectTo(server.StartReplica().URL).OpenEventSocket()

	phone.Send(http.MethodDelete, "/sessions/"+getSessionID(lostPhone).String(), nil).ExpectSuccess()

	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), 4401)
	expectSignedOut(lostPhone)
	tablet.Get("/me").ExpectSuccess()
}

func TestEndingASessionCanBeRepeated(t *testing.T) {
	server := startSignInServer(t)
	phone, path := server.SignIn(signInEmail), "/sessions/"+getSessionID(server.SignIn(signInEmail)).String()
	phone.Send(http.MethodDelete, path, nil).ExpectSuccess()
	phone.Send(http.MethodDelete, path, nil).ExpectSuccess()
}

func TestEndingOtherSessionsKeepsTheCallersAndOtherUsers(t *testing.T) {
	server := startSignInServer(t)
	phone, tablet, otherUser := server.SignIn(signInEmail), server.SignIn(signInEmail), server.CreateUser("Dan Whitlock")
	socket := tablet.OpenEventSocket()

	phone.Send(http.MethodDelete, "/sessions/others", nil).ExpectSuccess()

	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), 4401)
	testserver.ExpectEqual(t, "session count", len(listSessions(phone)), 1)
	otherUser.Get("/me").ExpectSuccess()
}

func TestOperatorRevokesEverySessionOfAUser(t *testing.T) {
	server := startSignInServer(t)
	phone, tablet := server.SignIn(signInEmail), server.SignIn(signInEmail)

	testserver.RequireNoError(t, server.Accounts.RevokeSessions(t.Context(), signInEmail))

	expectSignedOut(phone)
	expectSignedOut(tablet)
}

func TestRevokingSessionsOfAnUnknownAddressIsRefused(t *testing.T) {
	err := startSignInServer(t).Accounts.RevokeSessions(t.Context(), signInEmail)
	testserver.ExpectEqual(t, "is not_found", apperror.HasCode(err, apperror.NotFound), true)
}

func TestAdminSessionEndsTwelveHoursAfterItsLastUse(t *testing.T) {
	server := startSignInServer(t)
	admin := signInAdmin(server)

	for range 2 {
		server.Clock.Advance(adminIdleTimeout - time.Second)
		admin.Get("/me").ExpectSuccess()
	}
	server.Clock.Advance(adminIdleTimeout)
	expectSignedOut(admin)
}

func TestIdleAdminSocketClosesInsteadOfReceivingAnEvent(t *testing.T) {
	f := startFixture(t)
	socket := signInAdmin(f.Server).OpenEventSocket()

	f.Clock.Advance(adminIdleTimeout)
	f.submitRequest()

	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), 4401)
}

func TestSocketOpenedBeforeTheAdminRoleGetsTheIdleTimeout(t *testing.T) {
	f := startFixture(t)
	user := f.CreateUser("Sam Reed")
	socket := user.OpenEventSocket()
	testserver.RequireNoError(t, f.Accounts.GrantAdmin(t.Context(), user.Email))
	socket.WaitForEvent(oapi.EventTypeUserChanged)

	f.Clock.Advance(adminIdleTimeout)
	f.submitRequest()

	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), 4401)
}

func TestAdminSocketStaysOpenWhileItsSessionIsUsed(t *testing.T) {
	f := startFixture(t)
	admin := signInAdmin(f.Server)
	socket := admin.OpenEventSocket()
	f.Clock.Advance(adminIdleTimeout - time.Hour)
	admin.Get("/me").ExpectSuccess()
	f.Clock.Advance(2 * time.Hour)

	request := f.submitRequest()

	testserver.ExpectEqual(t, "request", socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, &request.ID)
}

func TestIdleAdminSessionStaysEndedAfterTheRoleIsRevoked(t *testing.T) {
	f := startFixture(t)
	admin := signInAdmin(f.Server)
	f.Clock.Advance(adminIdleTimeout)

	testserver.RequireNoError(t, f.Accounts.RevokeAdmin(t.Context(), admin.Email))

	expectSignedOut(admin)
}

func TestPruningRemovesOnlyAdminsIdleSessions(t *testing.T) {
	server := startSignInServer(t)
	signInAdmin(server)
	user := server.SignIn(signInEmail)
	server.Clock.Advance(adminIdleTimeout)

	testserver.RequireNoError(t, server.Accounts.PruneExpiredRecords(t.Context()))

	testserver.ExpectEqual(t, "session count", countSignInRows(t, server)["sessions"], 1)
	user.Get("/me").ExpectSuccess()
}

func TestUpgradedSessionHasAnUnknownDeviceAndAWholeIdleTimeout(t *testing.T) {
	f := startUpgradedFixture(t)
	var remaining time.Duration
	query := "SELECT min(ends_at) - now() FROM session_states WHERE role = 'admin'"
	testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), query).Scan(&remaining))

	testserver.ExpectEqual(t, "remaining time", remaining.Round(time.Hour), adminIdleTimeout)
	testserver.ExpectEqual(t, "device type", listSessions(f.admin)[0].DeviceType, "unknown")
}

func TestExportListsTheUsersDevices(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)
	server.SignIn(signInEmail)
	exported := decodeExportFile[[]oapi.DeviceSession](t, downloadExport(t, user)["devices.json"])
	testserver.ExpectEqual(t, "devices", exported, listSessions(user))
}
