//go:build extended

package faults_test

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"os"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/serverprocess"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

// serverApplicationName tells the server's database connections from the test's.
const serverApplicationName = "readdress"

// engineWarmUp lets one process fill the PDF engine's compilation cache, so that the others do not all compile it.
var engineWarmUp sync.Once

// deployment is a database, a storage directory and an SMTP sink, with the current server process.
type deployment struct {
	t           *testing.T
	environment map[string]string
	smtp        *smtpsink.Sink
	database    *postgres.Database
	process     atomic.Pointer[serverprocess.Process]
	transport   *http.Transport

	requester *testserver.Client
	admin     *testserver.Client
	bank      oapi.AdminInstitution
}

// createDeployment marks the test as parallel, and starts no process.
func createDeployment(t *testing.T) *deployment {
	t.Helper()
	t.Parallel()
	// No test imports this package, so only reading it makes a change there invalidate Go's cached test result.
	_, err := os.ReadDir("../../cmd/readdress")
	testserver.RequireNoError(t, err)
	sink := testserver.StartSink(t)
	d := &deployment{t: t, smtp: sink, environment: testserver.CreateEnvironment(t, sink, testdatabase.Create(t))}
	// An idle connection that never carried a request would delay a graceful shutdown.
	d.transport = &http.Transport{DisableKeepAlives: true}

	databaseURL := testserver.AddQueryParameter(t, d.environment["DATABASE_URL"], "pool_max_conns", "3")
	d.environment["DATABASE_URL"] = testserver.AddQueryParameter(t, databaseURL, "application_name", serverApplicationName)
	d.database, err = postgres.Open(t.Context(), databaseURL)
	testserver.RequireNoError(t, err)
	t.Cleanup(d.database.Close)
	return d
}

// startDeployment returns a running server with one requester, one admin and one institution.
func startDeployment(t *testing.T) *deployment {
	t.Helper()
	d := createDeployment(t)
	engineWarmUp.Do(func() {
		d.startServer()
		client := d.createUser()
		testserver.WaitUntil(t, "the PDF engine is compiled", func() bool {
			return client.PostFile(getUploadPath(uuid.New()), "bill.pdf", samplefile.Truncate(samplefile.PDF("Bill"))).
				StatusCode == http.StatusUnprocessableEntity
		})
		d.stopServer()
	})
	d.startServer()
	d.requester, d.admin = d.createUser(), d.createAdmin()
	d.bank = d.admin.CreateInstitution("Harbour Bank")
	return d
}

// startReplica starts a process that the deployment's clients do not call.
func (d *deployment) startReplica() *serverprocess.Process {
	d.t.Helper()
	process, err := binary.Serve(context.Background(), d.environment)
	testserver.RequireNoError(d.t, err)
	d.t.Cleanup(func() {
		process.Kill()
		if d.t.Failed() {
			d.t.Logf("log of process %d:\n%s", process.PID, d.readLog(process))
		}
	})
	return process
}

func (d *deployment) startServer() {
	d.t.Helper()
	d.process.Store(d.startReplica())
}

func (d *deployment) getServer() *serverprocess.Process { return d.process.Load() }

func (d *deployment) stopServer() {
	d.t.Helper()
	testserver.RequireNoError(d.t, d.getServer().Stop())
}

func (d *deployment) readLog(process *serverprocess.Process) string {
	log, err := process.ReadLog()
	testserver.RequireNoError(d.t, err)
	return log
}

// runCommand runs the binary with only the database configured.
func (d *deployment) runCommand(arguments ...string) (string, error) {
	return binary.Run(d.t.Context(), map[string]string{"DATABASE_URL": d.environment["DATABASE_URL"]}, arguments...)
}

func (d *deployment) requireCommand(arguments ...string) {
	d.t.Helper()
	if output, err := d.runCommand(arguments...); err != nil {
		d.t.Fatalf("readdress %s: %v\n%s", strings.Join(arguments, " "), err, output)
	}
}

// RoundTrip acts as a load balancer: it calls the current process, and answers 502 without a complete response.
func (d *deployment) RoundTrip(request *http.Request) (*http.Response, error) {
	forwardedRequest := request.Clone(request.Context())
	forwardedRequest.URL.Host = strings.TrimPrefix(d.getServer().URL, "http://")
	response, err := d.transport.RoundTrip(forwardedRequest)
	var body []byte
	if err == nil {
		body, err = io.ReadAll(response.Body)
		_ = response.Body.Close()
	}
	if err != nil {
		response, body = &http.Response{StatusCode: http.StatusBadGateway}, []byte(err.Error())
	}
	response.Body, response.Request = io.NopCloser(bytes.NewReader(body)), request
	return response, nil
}

// createAnonymousClient returns a client that follows the server across restarts.
func (d *deployment) createAnonymousClient() *testserver.Client {
	return &testserver.Client{T: d.t, HTTP: &http.Client{Transport: d}, BaseURL: d.environment["PUBLIC_URL"]}
}

// connectDirectly returns a copy of client that calls baseURL without the load balancer.
func (d *deployment) connectDirectly(client *testserver.Client, baseURL string) *testserver.Client {
	directClient := client.ConnectTo(baseURL)
	directClient.HTTP = &http.Client{Transport: d.transport}
	return directClient
}

// issueSession writes the session to the database, since the hosted page limits sign-ins per IP address.
func (d *deployment) issueSession(email string) *testserver.Client {
	d.t.Helper()
	accounts := &account.Service{
		Database: d.database, Now: time.Now, SessionSecret: d.environment["SESSION_SECRET"],
	}
	session, err := accounts.IssueSession(d.t.Context(), email, locale.English, db.DeviceTypeUnknown)
	testserver.RequireNoError(d.t, err)
	client := d.createAnonymousClient()
	client.Token, client.UserID, client.Email = session.Token, session.User.ID, email
	return client
}

func (d *deployment) createUser() *testserver.Client {
	d.t.Helper()
	client := d.issueSession(testserver.GenerateEmail())
	client.CompleteProfile("Maya Okafor")
	return client
}

func (d *deployment) createAdmin() *testserver.Client {
	d.t.Helper()
	client := d.createUser()
	d.requireCommand("grant-admin", client.Email)
	return client
}
