package api_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/test/testserver"
)

func expectSearchResults(f fixture, expected []uuid.UUID, queries ...string) {
	f.T.Helper()
	for _, query := range queries {
		testserver.ExpectEqual(f.T, query, collectPagedIDs(f.admin, "/admin/requests?query="+url.QueryEscape(query)), expected)
	}
}

func TestSearchIgnoresPunctuationInAName(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "Anne Marie Dubois", "Anne-Marie Dubois", "Dan Whitlock")
	expectSearchResults(f, []uuid.UUID{ids[1], ids[0]}, "Dubois, Anne", "Dubois,Anne", "Anne-Marie", "Anne Marie", "“Anne M. Dubois”")
}

func TestSearchFindsAHyphenatedNameOfShortParts(t *testing.T) {
	f := startFixture(t)
	expectSearchResults(f, submitAsUsers(f, "Yu A-Ra"), "A-Ra", "Yu A-Ra")
}

func TestSearchIgnoresSpacesInACJKName(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "山田 太郎", "山田太郎", "김 민 준")
	expectSearchResults(f, []uuid.UUID{ids[1], ids[0]}, "山田太郎", "山田 太郎", "山田\u3000太郎", "太郎 山田")
	expectSearchResults(f, ids[2:], "김민준", "김 민준", "민준 김", "민 준")
}

func TestMigrationMakesAStoredCJKNameSearchableWithoutSpaces(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "山田 太 郎")
	_, err := f.Database.Pool.Exec(t.Context(), "UPDATE requests SET search_text = 'ra-7k2m-9qxd ra7k2m9qxd 山田 太 郎 taro@example.com'")
	testserver.RequireNoError(t, err)

	migration, err := postgres.MigrationFiles.ReadFile("migrations/0009_review.up.sql")
	testserver.RequireNoError(t, err)
	_, err = f.Database.Pool.Exec(t.Context(), string(migration[strings.Index(string(migration), "UPDATE requests"):]))
	testserver.RequireNoError(t, err)

	expectSearchResults(f, ids, "山田太郎", "ta")
}

func TestSearchFindsAPastedReferenceCode(t *testing.T) {
	f := startFixture(t)
	submitAsUsers(f, "Dan Whitlock")
	request := f.submitRequest()
	code := request.ReferenceCode
	expectSearchResults(f, []uuid.UUID{request.ID}, "("+code+")", "["+code+"]", code+".", "#"+code,
		strings.ReplaceAll(code, "-", "–"), strings.ReplaceAll(code, "-", "\u2011"), strings.ReplaceAll(code, "-", "\u2212"))
}

func TestSearchFindsEachPrefixOfAReferenceCode(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	for length := len("RA-7"); length <= len(request.ReferenceCode); length++ {
		expectSearchResults(f, []uuid.UUID{request.ID}, request.ReferenceCode[:length])
	}
}

func TestSearchFindsAPastedEmailAddress(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	requester := f.SignIn("anne-m.d@example.com")
	requester.CompleteProfile("Anne Dubois")
	expectSearchResults(f, []uuid.UUID{requester.SubmitRequest(f.bank.ID).ID},
		"<anne-m.d@example.com>", "anne-m.d@example.com.", "Anne Dubois <anne-m.d@example.com>", "anne-m.d@", "<.d@example.com> anne")
}

func TestSearchFindsARequestByItsID(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "Dan Whitlock", "Priya Nair")
	id := ids[0].String()
	expectSearchResults(f, ids[:1], id, strings.ToUpper(id), "Request ID: "+id+".", strings.ReplaceAll(id, "-", ""))
}

func TestSearchDoesNotFindADraftByItsID(t *testing.T) {
	f := startFixture(t)
	expectSearchResults(f, []uuid.UUID{}, f.requester.PrepareSubmission(f.bank.ID).ID.String())
}

func TestSearchForPunctuationAloneFindsNothing(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	expectSearchResults(f, []uuid.UUID{}, "'", "’", "-", ".", "@", "<>")
}

func TestQueueItemHasTheRequestersEmailAddress(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	page := testserver.Decode[oapi.QueuePage](f.admin.Get("/admin/requests?status=pending"))
	testserver.ExpectEqual(t, "requesterEmail", page.Items[0].RequesterEmail, f.requester.Email)
}

func TestQueueItemOfADeletedAccountHasNoEmailAddress(t *testing.T) {
	f := startFixture(t)
	f.admin.RejectRequest(f.submitRequest().ID)
	deleteAccount(f.requester).ExpectSuccess()
	page := testserver.Decode[oapi.QueuePage](f.admin.Get("/admin/requests?status=rejected"))
	testserver.ExpectEqual(t, "requesterEmail", page.Items[0].RequesterEmail, "")
}
