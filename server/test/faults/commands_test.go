//go:build extended

package faults_test

import (
	"errors"
	"os/exec"
	"strings"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

func expectExitCode(t *testing.T, err error, expected int) {
	t.Helper()
	if exitError, ok := errors.AsType[*exec.ExitError](err); !ok || exitError.ExitCode() != expected {
		t.Errorf("error = %v, expected exit code %d", err, expected)
	}
}

// expectStartFailure checks that serve exits with message, and returns its output.
func (d *deployment) expectStartFailure(message string) string {
	d.t.Helper()
	d.environment["HTTP_ADDRESS"] = "127.0.0.1:0"
	output, err := binary.Run(testserver.CreateWaitContext(d.t), d.environment, "serve")
	expectExitCode(d.t, err, 1)
	expectSubstring(d.t, output, message)
	return output
}

func TestMigrateAgainKeepsTheData(t *testing.T) {
	d := createDeployment(t)
	d.issueSession(testserver.GenerateEmail())

	d.requireCommand("migrate")

	testserver.ExpectEqual(t, "number of users", d.countRows("users"), 1)
}

func TestConcurrentMigrationsAllSucceed(t *testing.T) {
	d := createDeployment(t)
	d.environment["DATABASE_URL"] = testdatabase.CreateEmpty(t)
	migrate := func() {
		if output, err := d.runCommand("migrate"); err != nil {
			t.Errorf("readdress migrate: %v\n%s", err, output)
		}
	}

	testserver.RunConcurrently(migrate, migrate, migrate)

	d.requireCommand("grant-admin", testserver.GenerateEmail())
}

func TestServeRefusesAnEmptyDatabase(t *testing.T) {
	d := createDeployment(t)
	d.environment["DATABASE_URL"] = testdatabase.CreateEmpty(t)

	d.expectStartFailure("run `readdress migrate`")
}

func TestServeRefusesAnOutdatedSchema(t *testing.T) {
	d := createDeployment(t)
	d.executeSQL("UPDATE schema_migrations SET version = version - 1")

	d.expectStartFailure("run `readdress migrate`")
}

func TestServeRefusesAnOutdatedJobSchema(t *testing.T) {
	d := createDeployment(t)
	d.executeSQL("DELETE FROM river_migration WHERE version = (SELECT max(version) FROM river_migration)")

	d.expectStartFailure("run `readdress migrate`")
}

func TestServeAcceptsTheSchemaOfANewerRelease(t *testing.T) {
	d := createDeployment(t)
	d.executeSQL("UPDATE schema_migrations SET version = version + 1")

	d.startServer()

	d.createAnonymousClient().Get("/readyz").ExpectSuccess()
}

func TestServeNamesAnInvalidVariableWithoutItsValue(t *testing.T) {
	const secret = "hunter2"
	for name, value := range map[string]string{
		"SESSION_SECRET": secret,
		"SMTP_PASSWORD":  secret,
		"DATABASE_URL":   "postgres://readdress:" + secret + "@127.0.0.1:port/readdress",
	} {
		t.Run(name, func(t *testing.T) {
			d := createDeployment(t)
			d.environment[name] = value

			if output := d.expectStartFailure(name); strings.Contains(output, secret) {
				t.Errorf("the output holds the secret: %s", output)
			}
		})
	}
}

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	t.Parallel()

	output, err := binary.Run(t.Context(), nil, "start")

	expectExitCode(t, err, 2)
	expectSubstring(t, output, "readdress grant-admin EMAIL")
}

func TestGrantAdminWorksBeforeTheFirstSignIn(t *testing.T) {
	d := createDeployment(t)
	d.requireCommand("grant-admin", "Jordan.Lee@Example.com")
	d.startServer()
	attempt := d.createSignInAttempt("jordan.lee@example.com")

	attempt.requestCode(d.getServer().URL)

	attempt.completeSignIn(d.getServer().URL).Get("/admin/requests/counts").ExpectSuccess()
}

func TestGrantAdminNamesAnInvalidAddress(t *testing.T) {
	d := createDeployment(t)

	output, err := d.runCommand("grant-admin", "jordan.lee")

	expectExitCode(t, err, 1)
	expectSubstring(t, output, `"jordan.lee" is not an email address`)
}

func TestRevokeAdminReleasesReviewsAndUpdatesOpenScreens(t *testing.T) {
	d := startDeployment(t)
	reviewer := d.createAdmin()
	requestID := reviewer.OpenRequest(d.submitRequest()).ID
	d.waitForNoRows("river_job WHERE kind = 'render_preview' AND finalized_at IS NULL")
	socket := d.connectDirectly(d.requester, d.getServer().URL).OpenEventSocket()

	d.requireCommand("revoke-admin", reviewer.Email)

	testserver.ExpectEqual(t, "changed request", socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, &requestID)
	testserver.ExpectEqual(t, "status", d.requester.GetRequest(requestID).Status, oapi.RequestStatusPending)
}

func TestRevokeAdminRefusesTheLastAdmin(t *testing.T) {
	d := createDeployment(t)
	email := testserver.GenerateEmail()
	d.requireCommand("grant-admin", email)

	output, err := d.runCommand("revoke-admin", email)

	expectExitCode(t, err, 1)
	expectSubstring(t, output, "the last admin cannot be removed")
	testserver.ExpectEqual(t, "number of admins", d.countRows("users WHERE role = 'admin'"), 1)
}
