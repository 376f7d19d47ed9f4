package api_test

import (
	"encoding/csv"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// accessRow maps a column of the exported CSV to its cell.
type accessRow map[string]string

// exportAccessLog returns the rows that filter selects and that have one of actions.
func (f fixture) exportAccessLog(filter audit.Filter, actions ...string) []accessRow {
	f.T.Helper()
	var output strings.Builder
	testserver.RequireNoError(f.T, audit.ExportAccessLog(f.T.Context(), f.Database, filter, &output))
	records, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(output.String(), "\uFEFF"))).ReadAll()
	testserver.RequireNoError(f.T, err)
	var rows []accessRow
	for _, record := range records[1:] {
		row := accessRow{}
		for index, column := range records[0] {
			row[column] = record[index]
		}
		if slices.Contains(actions, row["action"]) {
			rows = append(rows, row)
		}
	}
	return rows
}

func (f fixture) listAccessRows(actions ...string) []accessRow {
	f.T.Helper()
	return f.exportAccessLog(audit.Filter{}, actions...)
}

func (f fixture) listReadRows() []accessRow {
	f.T.Helper()
	return f.listAccessRows("request_viewed", "preview_viewed", "document_downloaded")
}

// selectCells returns the cells of columns, row after row.
func selectCells(rows []accessRow, columns ...string) []string {
	var cells []string
	for _, row := range rows {
		for _, column := range columns {
			cells = append(cells, row[column])
		}
	}
	return cells
}

// submitReadableRequest returns a request whose document has its preview and its text.
func (f fixture) submitReadableRequest(t *testing.T) (requestID, documentID uuid.UUID) {
	t.Helper()
	document := f.requester.UploadDocument(uuid.New(), createBill(t, 1, 0))
	f.requester.CheckDocument(document, testserver.NewAddress)
	return f.requester.Submit(testserver.CreateSubmission(document, f.bank.ID)).ID, document.ID
}

func TestEveryAdminReadIsRecorded(t *testing.T) {
	f := startFixture(t)
	requestID, documentID := f.submitReadableRequest(t)
	for path, expected := range map[string][]string{
		testserver.GetReviewPath(requestID):  {"request_viewed", ""},
		testserver.GetRequestPath(requestID): {"request_viewed", ""},
		"/documents/" + documentID.String():  {"request_viewed", ""},
		getPreviewPath(documentID):           {"preview_viewed", documentID.String()},
		getPagePath(documentID, 1):           {"preview_viewed", documentID.String()},
		getContentPath(documentID):           {"document_downloaded", documentID.String()},
	} {
		admin := f.CreateAdmin("Amara Diallo")

		admin.Get(path).ExpectSuccess()

		rows := f.exportAccessLog(audit.Filter{PersonID: &admin.UserID}, "request_viewed", "preview_viewed", "document_downloaded")
		testserver.ExpectEqual(t, path, selectCells(rows, "action", "document_id", "request_id"), append(expected, requestID.String()))
	}
}

func TestClaimingNextRequestRecordsView(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()

	f.admin.Post("/admin/requests/claim-next", nil).ExpectSuccess()

	testserver.ExpectEqual(t, "rows", f.listReadRows(), []accessRow{{
		"time_utc": f.Clock.Now().UTC().Format(time.DateTime), "action": "request_viewed",
		"actor_id": f.admin.UserID.String(), "actor_email": f.admin.Email, "actor_name": "Jordan Lee",
		"user_id": f.requester.UserID.String(), "user_email": f.requester.Email,
		"request_id": request.ID.String(), "reference_code": request.ReferenceCode,
		"document_id": "", "institution_id": "", "institution_name": "", "fraud_report_id": "", "detail": "",
	}})
}

func TestViewOfCorrectionRecordsCorrectedRequestToo(t *testing.T) {
	f := startFixture(t)
	original := f.admin.ApproveRequest(f.submitRequest().ID)
	correction := f.requester.PrepareSubmission(f.bank.ID, f.utility.ID)
	correction.CorrectsRequestID, correction.NewAddress.Line1 = &original.ID, "84 Alder Grove"
	f.requester.Submit(correction)
	reader := f.CreateAdmin("Amara Diallo")

	reader.GetReview(correction.ID)

	rows := f.exportAccessLog(audit.Filter{PersonID: &reader.UserID}, "request_viewed")
	testserver.ExpectEqual(t, "request ids", selectCells(rows, "request_id"), []string{correction.ID.String(), original.ID.String()})
}

func TestReadFailsIfItCannotBeRecorded(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	_, err := f.Database.Pool.Exec(t.Context(), "ALTER TABLE access_log ADD CONSTRAINT refuse_entries CHECK (false) NOT VALID")
	testserver.RequireNoError(t, err)
	// A later test reuses the database.
	defer func() {
		_, err := f.Database.Pool.Exec(t.Context(), "ALTER TABLE access_log DROP CONSTRAINT refuse_entries")
		testserver.RequireNoError(t, err)
	}()

	for _, path := range []string{testserver.GetReviewPath(request.ID), getContentPath(request.Documents[0].ID)} {
		f.admin.Get(path).ExpectError(http.StatusInternalServerError, apperror.Internal)
	}
}

func TestRepeatedViewIsRecordedOncePerReadWindow(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	f.admin.GetReview(request.ID)

	f.Clock.Advance(audit.ReadWindow - time.Second)
	f.admin.GetReview(request.ID)
	testserver.ExpectEqual(t, "row count within the window", len(f.listReadRows()), 1)

	f.Clock.Advance(time.Second)
	f.admin.GetReview(request.ID)
	testserver.ExpectEqual(t, "row count after the window", len(f.listReadRows()), 2)
}

func TestConcurrentViewsAreRecordedOnce(t *testing.T) {
	f := startFixture(t)
	path := testserver.GetReviewPath(f.submitRequest().ID)

	expectSuccesses(testserver.RepeatConcurrently(6, func(int) testserver.Response { return f.admin.Get(path) }))

	testserver.ExpectEqual(t, "row count", len(f.listReadRows()), 1)
}

func TestRefetchAfterFirstViewIsNotModified(t *testing.T) {
	f := startFixture(t)
	requestID, _ := f.submitReadableRequest(t)
	path := testserver.GetReviewPath(requestID)
	etag := f.admin.Get(path).Header.Get("ETag")

	response := f.admin.WithHeader("If-None-Match", etag).Get(path)

	testserver.ExpectEqual(t, "status", response.StatusCode, http.StatusNotModified)
}

func TestViewPublishesNoLiveUpdate(t *testing.T) {
	f := startFixture(t)
	requestID, documentID := f.submitReadableRequest(t)
	socket := f.admin.OpenEventSocket()
	// Events arrive in order, so those of the set-up end with this one.
	f.admin.CreateInstitution("North College")
	socket.WaitForEvent(oapi.EventTypeInstitutionsChanged)

	f.admin.GetReview(requestID)
	f.admin.Get(getContentPath(documentID)).ExpectSuccess()

	f.admin.CreateInstitution("South College")
	testserver.ExpectEqual(t, "next event", socket.ReadEvent().Type, oapi.EventTypeInstitutionsChanged)
}

func TestOwnAndRefusedReadsAreNotRecorded(t *testing.T) {
	f := startFixture(t)
	for _, owner := range []*testserver.Client{f.requester, f.admin} {
		request := owner.SubmitRequest(f.bank.ID)
		owner.GetRequest(request.ID)
		owner.Get(getContentPath(request.Documents[0].ID)).ExpectSuccess()
		f.CreateUser("Tom Reed").Get(testserver.GetRequestPath(request.ID)).ExpectError(http.StatusForbidden, apperror.Forbidden)
	}

	testserver.ExpectEqual(t, "row count", len(f.listReadRows()), 0)
}

func TestReviewListsEachAdminsReads(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	colleague := f.CreateAdmin("Amara Diallo")
	colleague.Get(getContentPath(request.Documents[0].ID)).ExpectSuccess()

	entries := *f.admin.GetReview(request.ID).Review.AccessLog

	testserver.ExpectEqual(t, "entries", entries, []oapi.AccessEntry{
		{
			ID: entries[0].ID, Action: oapi.AccessActionDocumentDownloaded, ActorID: colleague.UserID, ActorName: new("Amara Diallo"),
			DocumentID: &request.Documents[0].ID, At: f.Clock.Now(),
		},
		{ID: entries[1].ID, Action: oapi.AccessActionRequestViewed, ActorID: f.admin.UserID, ActorName: new("Jordan Lee"), At: f.Clock.Now()},
	})
}

func TestViewChangesNothingThatRequesterReads(t *testing.T) {
	f := startFixture(t)
	requestID, _ := f.submitReadableRequest(t)
	expected := f.requester.GetRequest(requestID)

	f.admin.GetReview(requestID)

	testserver.ExpectEqual(t, "request", f.requester.GetRequest(requestID), expected)
}

func TestAdminSeesNoAccessLogOfOwnRequest(t *testing.T) {
	f := startFixture(t)
	request := f.admin.SubmitRequest(f.bank.ID)
	f.CreateAdmin("Amara Diallo").GetReview(request.ID)

	testserver.ExpectEqual(t, "entry count", len(*f.admin.GetReview(request.ID).Review.AccessLog), 0)
}

func TestRepeatedDismissalOfFraudReportIsRecordedOnce(t *testing.T) {
	f := startFixture(t)
	f.sendReportedNotice()
	report := listFraudReports(f.admin)[0]

	dismissFraudReport(f.admin, report).ExpectSuccess()
	dismissFraudReport(f.CreateAdmin("Amara Diallo"), report).ExpectSuccess()

	rows := f.listAccessRows("fraud_report_dismissed")
	testserver.ExpectEqual(t, "cells", selectCells(rows, "actor_name", "fraud_report_id", "request_id", "institution_name"),
		[]string{"Jordan Lee", report.ID.String(), report.RequestID.String(), "Harbour Bank"})
}

func TestOnlyEditOfEmailAddressIsRecorded(t *testing.T) {
	f := startFixture(t)
	path := "/admin/institutions/" + f.bank.ID.String()

	f.admin.Send(http.MethodPatch, path, map[string]string{"name": "Harbour Trust", "email": f.bank.Email}).ExpectSuccess()
	f.admin.Send(http.MethodPatch, path, map[string]string{"email": "new@harbour.example"}).ExpectSuccess()

	testserver.ExpectEqual(t, "cells", selectCells(f.listAccessRows("institution_email_changed"), "actor_id", "institution_id", "detail"),
		[]string{f.admin.UserID.String(), f.bank.ID.String(), "from " + f.bank.Email + " to new@harbour.example"})
}

func TestImportIsRecordedWithItsEmailChanges(t *testing.T) {
	f := startFixture(t)

	f.importInstitutions("?dryRun=true", importFile)
	f.importInstitutions("", importFile)

	testserver.ExpectEqual(t, "cells", selectCells(f.listAccessRows("institution_email_changed", "institutions_imported"), "actor_name", "detail"),
		[]string{"Jordan Lee", "from " + f.bank.Email + " to new@harbour.example", "Jordan Lee", "1 created, 1 updated, 0 unchanged"})
}

func TestRoleChangesAreRecordedWithoutActor(t *testing.T) {
	f := startFixture(t)

	testserver.RequireNoError(t, f.Accounts.GrantAdmin(t.Context(), f.requester.Email))
	testserver.RequireNoError(t, f.Accounts.GrantAdmin(t.Context(), f.requester.Email))
	testserver.RequireNoError(t, f.Accounts.RevokeAdmin(t.Context(), f.requester.Email))

	rows := f.exportAccessLog(audit.Filter{PersonID: &f.requester.UserID}, "admin_granted", "admin_revoked")
	testserver.ExpectEqual(t, "cells", selectCells(rows, "action", "actor_id"), []string{"admin_granted", "", "admin_revoked", ""})
}

func TestExportSelectsFromStartUntilBeforeEnd(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	startAt := f.Clock.Now().Add(time.Hour)
	for range 3 {
		f.admin.GetReview(request.ID)
		f.Clock.Advance(time.Hour)
	}

	rows := f.exportAccessLog(audit.Filter{StartAt: &startAt, EndAt: new(startAt.Add(time.Hour))}, "request_viewed")

	testserver.ExpectEqual(t, "times", selectCells(rows, "time_utc"), []string{startAt.UTC().Format(time.DateTime)})
}

func TestExportByPersonSelectsReadsOfTheirData(t *testing.T) {
	f := startFixture(t)
	request := f.admin.GetReview(f.submitRequest().ID)
	f.admin.GetReview(f.CreateUser("Tom Reed").SubmitRequest(f.bank.ID).ID)

	rows := f.exportAccessLog(audit.Filter{PersonID: &f.requester.UserID}, "request_viewed")

	testserver.ExpectEqual(t, "request ids", selectCells(rows, "request_id"), []string{request.ID.String()})
}

func TestExportEscapesFormulaInName(t *testing.T) {
	f := startFixture(t)
	f.CreateAdmin("=SUM(1,2)").GetReview(f.submitRequest().ID)

	testserver.ExpectEqual(t, "name", selectCells(f.listReadRows(), "actor_name"), []string{"'=SUM(1,2)"})
}

func TestEntryKeepsOnlyIDsOfDeletedAccounts(t *testing.T) {
	f := startFixture(t)
	reviewer := f.CreateAdmin("Amara Diallo")
	reviewer.RejectRequest(f.submitRequest().ID)

	deleteAccount(f.requester).ExpectSuccess()
	deleteAccount(reviewer).ExpectSuccess()

	testserver.ExpectEqual(t, "cells", selectCells(f.listReadRows(), "actor_id", "actor_email", "actor_name", "user_id", "user_email"),
		[]string{reviewer.UserID.String(), "", "Deleted user", f.requester.UserID.String(), ""})
}
