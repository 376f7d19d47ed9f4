//go:build extended

package faults_test

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func (d *deployment) readCommandOutput(arguments ...string) string {
	d.t.Helper()
	output, err := d.runCommand(arguments...)
	if err != nil {
		d.t.Fatalf("readdress %s: %v\n%s", strings.Join(arguments, " "), err, output)
	}
	return output
}

func writeImportFile(t *testing.T, rows ...string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "institutions.csv")
	testserver.RequireNoError(t, os.WriteFile(path, []byte("name,category,email\n"+strings.Join(rows, "\n")), 0o600))
	return path
}

func TestVersionEqualsAppVersion(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../../../package.json")
	testserver.RequireNoError(t, err)
	var manifest struct{ Version string }
	testserver.RequireNoError(t, json.Unmarshal(content, &manifest))

	output, err := binary.Run(t.Context(), nil, "version")

	testserver.RequireNoError(t, err)
	testserver.ExpectEqual(t, "output", output, "readdress "+manifest.Version+"\n")
}

func TestListAdminsPrintsOnlyAdmins(t *testing.T) {
	d := createDeployment(t)
	admin := d.issueSession("jordan@example.com")
	d.issueSession("maya@example.com")
	d.requireCommand("grant-admin", admin.Email)

	testserver.ExpectEqual(t, "output", d.readCommandOutput("list-admins"), admin.UserID.String()+"\tjordan@example.com\t\n")
}

func TestDeleteUserWithdrawsOpenRequest(t *testing.T) {
	d := startDeployment(t)
	otherUser := d.createUser()
	requestIDs := []uuid.UUID{d.submitRequest(), d.admin.OpenRequest(otherUser.SubmitRequest(d.bank.ID).ID).ID}

	d.requireCommand("delete-user", d.requester.Email)
	d.requireCommand("delete-user", otherUser.Email)

	for _, requestID := range requestIDs {
		request := d.admin.GetReview(requestID)
		testserver.ExpectEqual(t, "request", []any{request.Status, request.RequesterName}, []any{oapi.RequestStatusWithdrawn, "Deleted user"})
	}
}

func TestDeleteUserChangesNothingWhileEmailsAreQueued(t *testing.T) {
	d := startDeployment(t)
	d.approveRequestWithMode(smtpsink.Hang)
	pendingID := d.submitRequest()

	output, err := d.runCommand("delete-user", d.requester.Email)

	expectExitCode(t, err, 1)
	expectSubstring(t, output, "emails to institutions are still queued")
	testserver.ExpectEqual(t, "status", d.requester.GetRequest(pendingID).Status, oapi.RequestStatusPending)
}

func TestDeleteUserByIDCanBeRepeated(t *testing.T) {
	d := createDeployment(t)
	userID := d.issueSession(testserver.GenerateEmail()).UserID

	d.requireCommand("delete-user", userID.String())
	d.requireCommand("delete-user", userID.String())

	testserver.ExpectEqual(t, "number of deleted users", d.countRows("users WHERE deleted_at IS NOT NULL"), 1)
}

func TestDeleteUserNamesUnknownAccount(t *testing.T) {
	d := createDeployment(t)
	for _, argument := range []string{"nobody@example.com", uuid.NewString(), "maya"} {
		output, err := d.runCommand("delete-user", argument)

		expectExitCode(t, err, 1)
		expectSubstring(t, output, `no account has the email address or id "`+argument+`"`)
	}
}

func TestServerLogsIDOfEveryDeletedAccount(t *testing.T) {
	d := startDeployment(t)
	otherUser := d.createUser()

	d.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess()
	d.requireCommand("delete-user", otherUser.Email)

	for _, userID := range []uuid.UUID{d.requester.UserID, otherUser.UserID} {
		testserver.WaitUntil(t, "the deletion is logged", func() bool {
			return strings.Contains(d.readLog(d.getServer()), `"msg":"account deleted","userId":"`+userID.String()+`"`)
		})
	}
}

func TestImportCommandAppliesFileAndPrintsReport(t *testing.T) {
	d := startDeployment(t)
	path := writeImportFile(t, "Harbour Bank,bank,new@harbour.example", "North College,school,office@north.example")

	output := d.readCommandOutput("import-institutions", path)

	testserver.ExpectEqual(t, "output", strings.Split(output, "\n"), []string{
		`row 2: "Harbour Bank", bank, new@harbour.example: updates "Harbour Bank", bank, ` + d.bank.Email,
		`row 3: "North College", school, office@north.example: new`,
		"1 created, 1 updated, 0 unchanged", "",
	})
	expectSubstring(t, string(d.admin.Get("/admin/institutions").ExpectSuccess().Body), "office@north.example")
}

func TestImportCommandDryRunChangesNothing(t *testing.T) {
	d := createDeployment(t)

	output := d.readCommandOutput("import-institutions", "--dry-run", writeImportFile(t, "North College,school,office@north.example"))

	expectSubstring(t, output, "1 created, 0 updated, 0 unchanged")
	testserver.ExpectEqual(t, "number of institutions", d.countRows("institutions"), 0)
}

func TestImportCommandNamesInvalidRowAndImportsNothing(t *testing.T) {
	d := createDeployment(t)

	output, err := d.runCommand("import-institutions", writeImportFile(t, "North College,school,office@north.example", "City Water,utility,water"))

	expectExitCode(t, err, 1)
	expectSubstring(t, output, `row 3, email "water"`)
	testserver.ExpectEqual(t, "number of institutions", d.countRows("institutions"), 0)
}

func TestExportAuditAppliesItsOptions(t *testing.T) {
	d := createDeployment(t)
	d.requireCommand("grant-admin", "jordan@example.com")
	d.requireCommand("grant-admin", "amara@example.com")
	d.executeSQL("UPDATE access_log SET at = $1", time.Date(2027, time.March, 1, 23, 59, 59, 0, time.UTC))

	for options, expectedRowCount := range map[string]int{
		"":                                  2,
		"--person Jordan@example.com":       1,
		"--from 2027-03-01 --to 2027-03-01": 2,
		"--from 2027-03-02":                 0,
		"--to 2027-02-28":                   0,
	} {
		output := d.readCommandOutput(strings.Fields("export-audit " + options)...)

		testserver.ExpectEqual(t, "row count with "+options, strings.Count(output, "2027-03-01 23:59:59,admin_granted,"), expectedRowCount)
	}
}

func TestExportAuditNamesInvalidOption(t *testing.T) {
	d := createDeployment(t)
	for options, message := range map[string]string{
		"--from 1/3/2027":                   "expected a date as YYYY-MM-DD",
		"--from 2027-03-02 --to 2027-03-01": "--from is after --to",
		"--person nobody@example.com":       "no account has",
		"jordan@example.com":                "unexpected argument",
	} {
		output, err := d.runCommand(strings.Fields("export-audit " + options)...)

		if err == nil {
			t.Errorf("%s succeeded, expected an error", options)
		}
		expectSubstring(t, output, message)
	}
}
