package api_test

import (
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// approveAndDeliver approves a request, and waits until none of its emails is queued.
func (f fixture) approveAndDeliver(requestID uuid.UUID) {
	f.admin.ApproveRequest(requestID)
	testserver.WaitUntil(f.T, "the email leaves the queue", func() bool {
		return f.requester.GetRequest(requestID).Notifications[0].Status != oapi.NotificationStatusQueued
	})
}

// createFullHistory gives the requester personal data in every place that can hold some,
// and returns the approved request's id and the path of its notice.
func (f fixture) createFullHistory(t *testing.T) (requestID uuid.UUID, noticePath string) {
	t.Helper()
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.UserMessage = new("Message to the admin")
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): "ACCOUNT-4471"}
	f.admin.RejectRequest(f.requester.Submit(submission).ID)
	resubmission := oapi.Resubmission{RequestContent: submission.RequestContent, ExpectedVersion: 1}
	f.requester.Post(testserver.GetRequestPath(submission.ID)+"/resubmit", resubmission).ExpectSuccess()
	f.approveAndDeliver(submission.ID)

	noticePath = regexp.MustCompile(`/notices/[\w-]+`).FindString(f.SMTP.ListMessagesTo(f.bank.Email)[0].Text)
	answer := url.Values{"institutionResponse": {"contact_required"}, "institutionNote": {"Note from the clerk"}}
	openBrowserAt(t, f.Server, "192.0.2.9").navigate(noticePath, answer).expect(http.StatusOK, "")

	rejectedRequest := f.requester.SubmitRequest(f.bank.ID)
	f.admin.RejectRequest(rejectedRequest.ID)
	f.requester.UploadDocument(uuid.New(), samplefile.PDF("draft"))
	f.requester.Send(http.MethodPut, "/me/push-token", oapi.PushRegistration{Token: "push-token-of-phone"}).ExpectSuccess()
	browser, code := beginSignInAs(t, f.Server, f.requester.Email, "192.0.2.1")
	browser.submitCode(code).requireAuthorizationCode()
	beginSignInAs(t, f.Server, f.requester.Email, "192.0.2.1")
	return submission.ID, noticePath
}

// fillRemainingTables adds what createFullHistory lacks: a document's text, an unlisted notice, a fraud report,
// and a change to newEmail whose alert to the previous address is still unsent.
func (f fixture) fillRemainingTables(t *testing.T) {
	t.Helper()
	document := f.requester.UploadDocument(uuid.New(), createBill(t, 1, 0))
	f.requester.CheckDocument(document, testserver.NewAddress)
	submission := testserver.CreateSubmission(document, f.utility.ID)
	submission.UnlistedInstitutionNames = []string{"Quayside Gym"}
	submission.HouseholdMembers = []oapi.HouseholdMember{createMember("Marisol Quintero", f.utility.ID, "ACC-2")}
	f.shareUnlistedNotice(f.approveAndSend(submission).ID)
	noticePath := regexp.MustCompile(`/notices/[\w-]+`).FindString(f.SMTP.ListMessagesTo(f.utility.Email)[0].Text)
	f.respondToNotice(noticePath, "suspected_fraud", fraudNote)
	f.SMTP.SetRecipientMode(f.requester.Email, smtpsink.Fail)
	confirmEmailChange(f.requester, requestEmailChangeCode(f.Server, f.requester, newEmail)).ExpectSuccess()
	browser, code := beginSignInAs(t, f.Server, newEmail, "192.0.2.1")
	browser.submitCode(code).requireAuthorizationCode()
	beginSignInAs(t, f.Server, newEmail, "192.0.2.1")
}

// impersonalTables hold nothing about a user but an id, so the deletion test needs no row in them.
var impersonalTables = []string{"admin_digests", "document_writes", "worklist_links"}

// listEmptyTables leaves out River's tables, of which only river_job has the application's data.
func listEmptyTables(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	rows, _ := server.Database.Pool.Query(t.Context(), `
		SELECT tablename FROM pg_tables
		WHERE schemaname = 'public' AND (tablename NOT LIKE 'river%' OR tablename = 'river_job')
			AND query_to_xml(format('SELECT 1 FROM %I.%I LIMIT 1', schemaname, tablename), false, true, '')::text = ''`)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	testserver.RequireNoError(t, err)
	return tables
}

func deleteAccount(client *testserver.Client) testserver.Response {
	client.T.Helper()
	return client.Send(http.MethodDelete, "/me", nil)
}

// findTablesContaining searches every column of every table, so that it also covers tables added later.
func findTablesContaining(t *testing.T, server *testserver.Server, value string) []string {
	t.Helper()
	rows, _ := server.Database.Pool.Query(t.Context(), `
		SELECT tablename FROM pg_tables, query_to_xml(format('SELECT to_jsonb(t) FROM %I.%I t', schemaname, tablename), false, false, '') content
		WHERE schemaname = 'public' AND strpos(lower(content::text), lower($1)) > 0`, value)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	testserver.RequireNoError(t, err)
	return tables
}

func TestPendingRequestBlocksDeletionUntilWithdrawn(t *testing.T) {
	f := startFixture(t)
	request := f.requester.SubmitRequest(f.bank.ID)

	deleteAccount(f.requester).ExpectError(http.StatusConflict, apperror.DeletionBlockedPending)
	f.requester.Post(testserver.GetRequestPath(request.ID)+"/withdraw", nil).ExpectSuccess()
	deleteAccount(f.requester).ExpectSuccess()
}

func TestRequestInReviewBlocksDeletion(t *testing.T) {
	f := startFixture(t)
	f.admin.OpenRequest(f.requester.SubmitRequest(f.bank.ID).ID)

	deleteAccount(f.requester).ExpectError(http.StatusConflict, apperror.DeletionBlockedInReview)
}

func TestQueuedEmailBlocksDeletion(t *testing.T) {
	f := startFixture(t)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Hang)
	defer f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.admin.ApproveRequest(f.requester.SubmitRequest(f.bank.ID).ID)

	deleteAccount(f.requester).ExpectError(http.StatusConflict, apperror.DeletionBlockedEmailsQueued)
}

func TestDeletionLeavesNoPersonalDataInAnyTable(t *testing.T) {
	f := startFixture(t)
	f.createFullHistory(t)
	f.fillRemainingTables(t)
	patchProfile(f.requester, map[string]string{"phone": "+447700900456"}).ExpectSuccess()
	personalValues := []string{
		f.requester.Email, "Okafor", "7700900456", "Message to the admin", "ACCOUNT-4471", testserver.RejectionNote,
		"Note from the clerk", "water-bill", "push-token-of-phone", "Quayside Gym", fraudNote, "Marisol Quintero", newEmail,
	}
	// An empty table would pass the search below. Give a new table rows in the set-up, or list it as impersonal.
	for _, table := range listEmptyTables(t, f.Server) {
		if !slices.Contains(impersonalTables, table) {
			t.Errorf("table %s has no row before the deletion, so the test does not cover it", table)
		}
	}
	for _, value := range personalValues {
		if len(findTablesContaining(t, f.Server, value)) == 0 {
			t.Fatalf("no table holds %q before the deletion", value)
		}
	}

	deleteAccount(f.requester).ExpectSuccess()

	for _, value := range personalValues {
		testserver.ExpectEqual(t, "tables that hold "+value, findTablesContaining(t, f.Server, value), []string{})
	}
}

func TestDeletionRemovesDocumentsAndPreviewsFromStorage(t *testing.T) {
	f := startFixture(t)
	request := f.requester.SubmitRequest(f.bank.ID)
	f.approveAndDeliver(request.ID)
	testserver.WaitUntil(t, "the preview exists", func() bool {
		return f.requester.GetRequest(request.ID).Documents[0].PreviewStatus == oapi.PreviewStatusReady
	})

	deleteAccount(f.requester).ExpectSuccess()

	f.waitUntilStorageIsEmpty()
}

func TestDeletedUsersRequestStaysAsTheAuditRecord(t *testing.T) {
	f := startFixture(t)
	requestID, _ := f.createFullHistory(t)
	original := f.admin.GetReview(requestID)

	deleteAccount(f.requester).ExpectSuccess()

	kept := f.admin.GetReview(requestID)
	testserver.ExpectEqual(t, "name", kept.RequesterName, "Deleted user")
	testserver.ExpectEqual(t, "record",
		[]any{kept.Status, kept.CurrentAddress, kept.NewAddress, kept.SubmittedAt, kept.DecidedAt, len(kept.AuditEvents)},
		[]any{original.Status, original.CurrentAddress, original.NewAddress, original.SubmittedAt, original.DecidedAt, len(original.AuditEvents)})
}

func TestDeletedUsersRequestIsStillFoundByReferenceCode(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.requester.SubmitRequest(f.bank.ID).ID)

	deleteAccount(f.requester).ExpectSuccess()

	for _, query := range []string{request.ReferenceCode, strings.ReplaceAll(request.ReferenceCode, "-", "")} {
		page := testserver.Decode[oapi.QueuePage](f.admin.Get("/admin/requests?status=rejected&query=" + query))
		testserver.ExpectEqual(t, "matches of "+query, len(page.Items), 1)
	}
}

func TestQueueMarksADeletedUsersRequest(t *testing.T) {
	f := startFixture(t)
	f.admin.RejectRequest(f.requester.SubmitRequest(f.bank.ID).ID)
	isMarked := func() bool {
		return testserver.Decode[oapi.QueuePage](f.admin.Get("/admin/requests?status=rejected")).Items[0].RequesterDeleted
	}
	testserver.ExpectEqual(t, "requesterDeleted before deletion", isMarked(), false)

	deleteAccount(f.requester).ExpectSuccess()

	testserver.ExpectEqual(t, "requesterDeleted", isMarked(), true)
}

func TestDeletionKeepsOtherUsersData(t *testing.T) {
	f := startFixture(t)
	otherUser := f.CreateUser("Tom Reed")
	request := f.admin.RejectRequest(otherUser.SubmitRequest(f.bank.ID).ID)

	deleteAccount(f.requester).ExpectSuccess()

	kept := otherUser.GetRequest(request.ID)
	testserver.ExpectEqual(t, "version", kept.RequestVersion, request.RequestVersion)
	testserver.ExpectEqual(t, "document count", len(kept.Documents), 1)
}

func TestDeletionEndsNoticeLinks(t *testing.T) {
	f := startFixture(t)
	_, noticePath := f.createFullHistory(t)

	deleteAccount(f.requester).ExpectSuccess()

	notice := f.CreateAnonymousClient().Get(noticePath)
	if notice.IsSuccess() || strings.Contains(string(notice.Body), testserver.NewAddress.Line1) {
		t.Errorf("the notice is still readable, with status %d", notice.StatusCode)
	}
}

func TestDeletionEndsEverySession(t *testing.T) {
	f := startFixture(t)
	tablet := f.SignIn(f.requester.Email)

	deleteAccount(f.requester).ExpectSuccess()

	expectSignedOut(f.requester)
	expectSignedOut(tablet)
}

func TestDeletedAddressRegistersAgainAsANewUser(t *testing.T) {
	f := startFixture(t)
	deleteAccount(f.requester).ExpectSuccess()
	browser, code := beginSignInAs(t, f.Server, f.requester.Email, "192.0.2.1")

	user := browser.finishSignIn(code).User

	if user.ID == f.requester.UserID || user.FullName != "" {
		t.Errorf("user = %+v, expected a new id and no name", user)
	}
}

func TestSubmissionAndDeletionNeverBothSucceed(t *testing.T) {
	f := startFixture(t)

	for range 20 {
		user := f.CreateUser("Tom Reed")
		body := user.PrepareSubmission(f.bank.ID)
		var submission, deletion testserver.Response

		testserver.RunConcurrently(
			func() { submission = user.Post("/requests", body) },
			func() { deletion = deleteAccount(user) },
		)

		if submission.IsSuccess() {
			deletion.ExpectError(http.StatusConflict, apperror.DeletionBlockedPending)
		} else {
			deletion.ExpectSuccess()
			submission.ExpectError(http.StatusUnauthorized, apperror.Unauthenticated)
		}
	}
}
