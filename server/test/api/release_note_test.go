package api_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/push"
	"readdress.app/server/test/testserver"
)

const releaseNote = "The logo on the bill looks edited."

func releaseWithNote(admin *testserver.Client, requestID uuid.UUID, note string) testserver.Response {
	admin.OpenRequest(requestID)
	return postReviewAction(admin, requestID, "release", oapi.Release{Note: &note})
}

func getReleaseNote(detail oapi.RequestDetail) *string {
	return selectAuditEvents(detail, oapi.AuditActionReleased)[0].Note
}

func TestNextReviewerReadsReleaseNote(t *testing.T) {
	f := startFixture(t)
	releaseWithNote(f.admin, f.submitRequest().ID, releaseNote).ExpectSuccess()
	claimed := testserver.Decode[oapi.RequestDetail](f.CreateAdmin("Sam Rivera").Post(claimNextPath, nil))
	testserver.ExpectEqual(t, "note", getReleaseNote(claimed), new(releaseNote))
}

func TestBlankReleaseNoteIsNotStored(t *testing.T) {
	f := startFixture(t)
	released := testserver.Decode[oapi.RequestDetail](releaseWithNote(f.admin, f.submitRequest().ID, " \n "))
	testserver.ExpectEqual(t, "note", getReleaseNote(released), nil)
}

func TestOverlongReleaseNoteKeepsRequestInReview(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	releaseWithNote(f.admin, request.ID, strings.Repeat("a", 1001)).ExpectFieldError("note", apperror.FieldTooLong)
	testserver.ExpectEqual(t, "status", f.admin.GetReview(request.ID).Status, oapi.RequestStatusInReview)
}

func TestReleaseNoteIsInNeitherDetailNorExport(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	releaseWithNote(f.admin, request.ID, releaseNote).ExpectSuccess()
	for _, content := range [][]byte{f.requester.Get(testserver.GetRequestPath(request.ID)).Body, downloadExport(t, f.requester)["requests.json"]} {
		expectSubstrings(t, string(content), `"released"`)
		expectNoSubstrings(t, string(content), releaseNote)
	}
}

func TestRequesterETagIsIndependentOfReleaseNote(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	releaseWithNote(f.admin, request.ID, releaseNote).ExpectSuccess()
	getETag := func() string { return f.requester.Get(testserver.GetRequestPath(request.ID)).Header.Get("ETag") }
	waitForPreview(f.requester, request.DocumentIDs[0])
	etagWithNote := getETag()

	result, err := f.Database.Pool.Exec(t.Context(), "UPDATE audit_events SET note = NULL WHERE note = $1", releaseNote)
	testserver.RequireNoError(t, err)
	testserver.ExpectEqual(t, "erased note count", result.RowsAffected(), 1)
	testserver.ExpectEqual(t, "has ETag", etagWithNote != "", true)
	testserver.ExpectEqual(t, "ETag", getETag(), etagWithNote)
}

func TestReleaseNoteIsInNoEmail(t *testing.T) {
	f := startFixture(t)
	request := f.requester.SubmitRequest(f.bank.ID)
	releaseWithNote(f.admin, request.ID, releaseNote).ExpectSuccess()
	f.admin.ApproveRequest(request.ID)
	for _, recipient := range []string{f.requester.Email, f.bank.Email} {
		email := f.waitForEmailTo(recipient, 1)
		expectSubstrings(t, email.Text, request.ReferenceCode)
		expectNoSubstrings(t, email.Text+email.HTML, releaseNote)
	}
}

func TestReleaseIsNotPushedToRequester(t *testing.T) {
	f := startPushFixture(t)
	token := f.requester.RegisterPushToken()
	request := f.submitRequest()
	releaseWithNote(f.admin, request.ID, releaseNote).ExpectSuccess()
	f.admin.ApproveRequest(request.ID)
	testserver.ExpectEqual(t, "pushes", f.waitForPushes(token, 1), []push.Payload{{Kind: push.KindApproved, RequestID: request.ID}})
}

func TestAdminCannotReadReleaseNoteOfOwnRequest(t *testing.T) {
	f := startFixture(t)
	otherAdmin := f.CreateAdmin("Sam Rivera")
	request := otherAdmin.SubmitRequest(f.bank.ID)
	releaseWithNote(f.admin, request.ID, releaseNote).ExpectSuccess()
	testserver.ExpectEqual(t, "note", getReleaseNote(otherAdmin.GetReview(request.ID)), nil)
}

func TestDeletionErasesReleaseNote(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	releaseWithNote(f.admin, request.ID, releaseNote).ExpectSuccess()
	f.admin.RejectRequest(request.ID)
	f.waitForIdleJobs()
	testserver.ExpectEqual(t, "tables before deletion", findTablesContaining(t, f.Server, releaseNote), []string{"audit_events"})
	deleteAccount(f.requester).ExpectSuccess()
	testserver.ExpectEqual(t, "tables after deletion", findTablesContaining(t, f.Server, releaseNote), []string{})
}
