package api_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// collectPagedIDs follows nextCursor from path, which has a query string, to the last page.
func collectPagedIDs(client *testserver.Client, path string) []uuid.UUID {
	ids := []uuid.UUID{}
	for cursor := new(""); cursor != nil; {
		page := testserver.Decode[struct {
			Items      []struct{ ID uuid.UUID }
			NextCursor *string
		}](client.Get(path + "&cursor=" + *cursor))
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		cursor = page.NextCursor
	}
	return ids
}

func listOwnRequestIDs(requester *testserver.Client, query string) []uuid.UUID {
	return collectPagedIDs(requester, "/requests?"+query)
}

// submitAsUsers submits one request per name, a minute apart, and returns their ids.
func submitAsUsers(f fixture, fullNames ...string) []uuid.UUID {
	var ids []uuid.UUID
	for _, fullName := range fullNames {
		ids = append(ids, f.CreateUser(fullName).SubmitRequest(f.bank.ID).ID)
		f.Clock.Advance(time.Minute)
	}
	return ids
}

func TestOwnListPagesNewestFirst(t *testing.T) {
	f := startFixture(t)
	var expected []uuid.UUID
	for range 3 {
		expected = append([]uuid.UUID{f.admin.RejectRequest(f.submitRequest().ID).ID}, expected...)
		f.Clock.Advance(time.Minute)
	}
	testserver.ExpectEqual(t, "ids", listOwnRequestIDs(f.requester, "limit=2"), expected)
}

func TestOwnListOmitsDraftsAndOtherUsersRequests(t *testing.T) {
	f := startFixture(t)
	f.requester.PrepareSubmission(f.bank.ID)
	submitAsUsers(f, "Dan Whitlock")
	testserver.ExpectEqual(t, "ids", listOwnRequestIDs(f.requester, ""), []uuid.UUID{})
}

func TestLastApprovedRequestIgnoresLaterUndecidedOnes(t *testing.T) {
	f := startFixture(t)
	approved := f.admin.ApproveRequest(f.submitRequest().ID)
	f.Clock.Advance(time.Minute)
	f.submitRequest()
	last := testserver.Decode[oapi.LastApprovedRequest](f.requester.Get("/me/last-approved-request"))
	testserver.ExpectEqual(t, "id", last.Request.ID, approved.ID)
}

func TestLastApprovedRequestIsAbsentForANewUser(t *testing.T) {
	f := startFixture(t)
	last := testserver.Decode[oapi.LastApprovedRequest](f.requester.Get("/me/last-approved-request"))
	testserver.ExpectEqual(t, "request", last.Request, nil)
}

func TestPendingTabPagesOldestFirst(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "Tomás Bianchi", "Priya Nair", "Hana Sato")
	testserver.ExpectEqual(t, "ids", collectPagedIDs(f.admin, "/admin/requests?status=pending&limit=2"), ids)
}

func TestPagingSkipsNoRequestWhenTimesAreEqual(t *testing.T) {
	f := startFixture(t)
	for range 3 {
		f.CreateUser("Priya Nair").SubmitRequest(f.bank.ID)
	}
	testserver.ExpectEqual(t, "count", len(collectPagedIDs(f.admin, "/admin/requests?status=pending&limit=1")), 3)
}

func TestDecidedTabListsTheLatestDecisionFirst(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "Tomás Bianchi", "Priya Nair")
	f.admin.RejectRequest(ids[1])
	f.Clock.Advance(time.Minute)
	f.admin.RejectRequest(ids[0])
	testserver.ExpectEqual(t, "ids", collectPagedIDs(f.admin, "/admin/requests?status=rejected&limit=1"), ids)
}

func TestInReviewTabNamesTheAssignee(t *testing.T) {
	f := startFixture(t)
	f.admin.OpenRequest(f.submitRequest().ID)
	page := testserver.Decode[oapi.QueuePage](f.admin.Get("/admin/requests?status=in_review"))
	testserver.ExpectEqual(t, "assignedAdminName", page.Items[0].AssignedAdminName, new("Jordan Lee"))
}

func TestQueueCountsFollowEveryTransition(t *testing.T) {
	f := startFixture(t)
	oldestPendingAt := f.Clock.Now()
	f.submitRequest()
	f.Clock.Advance(time.Hour)
	for _, status := range []oapi.RequestStatus{"draft", "pending", "in_review", "approved", "rejected", "withdrawn"} {
		arrangeStatus(f, f.CreateUser("Priya Nair"), status)
	}
	testserver.ExpectEqual(t, "counts", testserver.Decode[oapi.QueueCounts](f.admin.Get("/admin/requests/counts")),
		oapi.QueueCounts{Pending: 2, InReview: 1, Approved: 1, Rejected: 1, FraudReports: new(0), OldestPendingAt: &oldestPendingAt})
}

func TestQueueRefusesInvalidParameters(t *testing.T) {
	f := startFixture(t)
	for _, query := range []string{"status=draft", "status=late", "limit=0", "limit=101", "limit=many", "cursor=xyz"} {
		name, _, _ := strings.Cut(query, "=")
		f.admin.Get("/admin/requests?"+query).ExpectFieldError(name, apperror.FieldInvalid)
	}
}

func TestSearchMatchesPartialInput(t *testing.T) {
	f := startFixture(t)
	submitAsUsers(f, "Dan Whitlock")
	requester := f.CreateUser("Seán O’Brien 太郎")
	request := requester.SubmitRequest(f.bank.ID)
	for _, query := range []string{
		"sean", "O'BRIEN", " brien  seán ", "太郎", strings.ToUpper(requester.Email),
		request.ReferenceCode, strings.ToLower(request.ReferenceCode[3:]),
		strings.ReplaceAll(request.ReferenceCode, "-", ""), strings.ReplaceAll(request.ReferenceCode, "-", " "),
	} {
		testserver.ExpectEqual(t, query, collectPagedIDs(f.admin, "/admin/requests?query="+url.QueryEscape(query)), []uuid.UUID{request.ID})
	}
}

func TestSearchNeedsEveryWordToMatch(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	localPart, _, _ := strings.Cut(f.requester.Email, "@")
	for _, query := range []string{"okafor dana", "okafor maya 太郎", localPart + "@example.org", f.requester.Email + " 太郎"} {
		testserver.ExpectEqual(t, query, collectPagedIDs(f.admin, "/admin/requests?query="+url.QueryEscape(query)), []uuid.UUID{})
	}
}

func TestSearchForTwoLettersMatchesTheStartOfAWord(t *testing.T) {
	f := startFixture(t)
	var ids []uuid.UUID
	for index, fullName := range []string{"Wei Li", "Olivia Hart"} {
		requester := f.SignIn([]string{"wei@example.com", "hart@example.com"}[index])
		requester.CompleteProfile(fullName)
		ids = append(ids, requester.SubmitRequest(f.bank.ID).ID)
	}
	testserver.ExpectEqual(t, "ids", collectPagedIDs(f.admin, "/admin/requests?query=Li"), ids[:1])
}

func TestSearchMatchesInsideANameWithoutSpaces(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "山田太郎")
	testserver.ExpectEqual(t, "ids", collectPagedIDs(f.admin, "/admin/requests?query="+url.QueryEscape("太郎")), ids)
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	for _, query := range []string{"%", "m_ya", `\`} {
		testserver.ExpectEqual(t, query, collectPagedIDs(f.admin, "/admin/requests?query="+url.QueryEscape(query)), []uuid.UUID{})
	}
}

func TestSearchCanBeLimitedToAStatus(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "Priya Nair", "Priya Shah")
	f.admin.RejectRequest(ids[0])
	testserver.ExpectEqual(t, "ids", collectPagedIDs(f.admin, "/admin/requests?query=priya&status=rejected"), ids[:1])
}

func TestClaimNextOpensTheOldestRequestOfAnotherUser(t *testing.T) {
	f := startFixture(t)
	f.admin.SubmitRequest(f.bank.ID)
	f.Clock.Advance(time.Minute)
	ids := submitAsUsers(f, "Tomás Bianchi", "Priya Nair")
	claimed := testserver.Decode[oapi.RequestDetail](f.admin.Post("/admin/requests/claim-next", nil))
	testserver.ExpectEqual(t, "id", claimed.ID, ids[0])
	testserver.ExpectEqual(t, "assignedAdminId", claimed.AssignedAdminID, &f.admin.UserID)
}

func TestClaimNextReportsAnEmptyQueue(t *testing.T) {
	f := startFixture(t)
	f.admin.Post("/admin/requests/claim-next", nil).ExpectError(http.StatusNotFound, apperror.QueueEmpty)
}
