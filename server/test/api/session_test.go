package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/test/testserver"
)

func expectSignedOut(client *testserver.Client) {
	client.T.Helper()
	client.Get("/me").ExpectError(http.StatusUnauthorized, apperror.Unauthenticated)
}

// countSignInRows counts the rows of every table that pruning covers.
func countSignInRows(t *testing.T, server *testserver.Server) map[string]int {
	t.Helper()
	rowCounts := map[string]int{}
	for _, table := range []string{"sessions", "sign_in_attempts", "verification_codes", "authorization_codes", "rate_limit_events"} {
		var rowCount int
		testserver.RequireNoError(t, server.Database.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
		if rowCount > 0 {
			rowCounts[table] = rowCount
		}
	}
	return rowCounts
}

func TestSessionLastsThirtyDays(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)

	server.Clock.Advance(30*24*time.Hour - time.Second)
	user.Get("/me").ExpectSuccess()
	server.Clock.Advance(time.Second)
	expectSignedOut(user)
}

func TestSignOutEndsOnlyTheCallersSession(t *testing.T) {
	server := startSignInServer(t)
	phone, tablet := server.SignIn(signInEmail), server.SignIn(signInEmail)

	phone.Send(http.MethodDelete, "/sessions/current", nil).ExpectSuccess()

	expectSignedOut(phone)
	tablet.Get("/me").ExpectSuccess()
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	user := startSignInServer(t).SignIn(signInEmail)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, &claims)
	testserver.RequireNoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	testserver.RequireNoError(t, err)
	foreignToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(strings.Repeat("k", 32)))
	testserver.RequireNoError(t, err)

	for _, token := range []string{unsignedToken, foreignToken, "not-a-token", claims.ID} {
		user.Token = token
		expectSignedOut(user)
	}
}

func TestSavingASessionAgainReturnsTheSameToken(t *testing.T) {
	server := startSignInServer(t)
	params := account.SessionParams{ID: uuid.New(), ExpiresAt: server.Clock.Now().AddDate(1, 0, 0), Email: signInEmail}
	firstSession, err := server.Accounts.SaveSession(t.Context(), params)
	testserver.RequireNoError(t, err)
	server.Clock.Advance(time.Hour)

	secondSession, err := server.Accounts.SaveSession(t.Context(), params)

	testserver.RequireNoError(t, err)
	testserver.ExpectEqual(t, "session", secondSession, firstSession)
}

func TestPruningRemovesOnlyExpiredRecords(t *testing.T) {
	server := startSignInServer(t)
	server.SignIn(signInEmail)
	beginSignIn(t, server, "192.0.2.1")
	browser, code := beginSignIn(t, server, "192.0.2.1")
	browser.submitCode(code).requireAuthorizationCode()
	liveRowCounts := countSignInRows(t, server)
	testserver.ExpectEqual(t, "number of tables with rows", len(liveRowCounts), 5)

	testserver.RequireNoError(t, server.Accounts.PruneExpiredRecords(t.Context()))
	testserver.ExpectEqual(t, "rows before expiry", countSignInRows(t, server), liveRowCounts)
	server.Clock.Advance(30 * 24 * time.Hour)
	testserver.RequireNoError(t, server.Accounts.PruneExpiredRecords(t.Context()))
	testserver.ExpectEqual(t, "rows after expiry", countSignInRows(t, server), map[string]int{})
}
