// Package api_test tests the server as its clients see it: through HTTP, on real PostgreSQL and SMTP.
package api_test

import (
	"runtime/debug"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

// parallelTestCount keeps this package within PostgreSQL's default of 100 connections, at 6 for each server.
const parallelTestCount = 8

func TestMain(m *testing.M) {
	// With the default of 100 and this small heap, garbage collection takes a tenth of the CPU time.
	debug.SetGCPercent(400)
	testdatabase.RunTests(m, parallelTestCount)
}

// fixture is a running server with one requester, one admin and two institutions.
type fixture struct {
	*testserver.Server
	requester *testserver.Client
	admin     *testserver.Client
	bank      oapi.AdminInstitution
	utility   oapi.AdminInstitution
}

// startFixture also marks the test as parallel.
func startFixture(t *testing.T, options ...testserver.Option) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, options...)
	admin := server.CreateAdmin("Jordan Lee")
	return fixture{
		Server:    server,
		requester: server.CreateUser("Maya Okafor"),
		admin:     admin,
		bank:      admin.CreateInstitution("Harbour Bank"),
		utility:   admin.CreateInstitution("City Water"),
	}
}

// submitRequest submits the requester's request to both institutions.
func (f fixture) submitRequest() oapi.RequestDetail {
	f.T.Helper()
	return f.requester.SubmitRequest(f.bank.ID, f.utility.ID)
}
