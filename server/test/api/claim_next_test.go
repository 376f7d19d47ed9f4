package api_test

import (
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const claimNextPath = "/admin/requests/claim-next"

func claimNext(admin *testserver.Client) uuid.UUID {
	return testserver.Decode[oapi.RequestDetail](admin.Post(claimNextPath, nil)).ID
}

func claimNextWithID(admin *testserver.Client, claimID uuid.UUID) uuid.UUID {
	return testserver.Decode[oapi.RequestDetail](admin.Post(claimNextPath+"?claimId="+claimID.String(), nil)).ID
}

func openAndRelease(admin *testserver.Client, requestID uuid.UUID) {
	admin.OpenRequest(requestID)
	postReviewAction(admin, requestID, "release", nil).ExpectSuccess()
}

func TestClaimNextWithoutAClaimIDOpensAnotherRequestEachTime(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "Tomás Bianchi", "Priya Nair")
	testserver.ExpectEqual(t, "ids", []uuid.UUID{claimNext(f.admin), claimNext(f.admin)}, ids)
}

func TestRepeatedClaimReturnsTheSameRequest(t *testing.T) {
	f := startFixture(t)
	ids, claimID := submitAsUsers(f, "Tomás Bianchi", "Priya Nair"), uuid.New()
	claimNextWithID(f.admin, claimID)
	testserver.ExpectEqual(t, "id", claimNextWithID(f.admin, claimID), ids[0])
	testserver.ExpectEqual(t, "event count", len(f.admin.GetReview(ids[0]).AuditEvents), 2)
	testserver.ExpectEqual(t, "status of the other", f.admin.GetReview(ids[1]).Status, oapi.RequestStatusPending)
}

func TestConcurrentRetriesOfAClaimOpenOneRequest(t *testing.T) {
	f := startFixture(t)
	ids, claimID := submitAsUsers(f, "Tomás Bianchi", "Priya Nair"), uuid.New()
	path := claimNextPath + "?claimId=" + claimID.String()
	expectSuccesses(testserver.RepeatConcurrently(2, func(int) testserver.Response { return f.admin.Post(path, nil) }))
	testserver.ExpectEqual(t, "ids", collectPagedIDs(f.admin, "/admin/requests?status=in_review"), ids[:1])
}

func TestRepeatedClaimOpensTheNextRequestAfterADecision(t *testing.T) {
	f := startFixture(t)
	ids, claimID := submitAsUsers(f, "Tomás Bianchi", "Priya Nair"), uuid.New()
	f.admin.RejectRequest(claimNextWithID(f.admin, claimID))
	testserver.ExpectEqual(t, "id", claimNextWithID(f.admin, claimID), ids[1])
}

func TestClaimIDIsScopedToTheAdmin(t *testing.T) {
	f := startFixture(t)
	ids, claimID := submitAsUsers(f, "Tomás Bianchi", "Priya Nair"), uuid.New()
	claimNextWithID(f.admin, claimID)
	testserver.ExpectEqual(t, "id", claimNextWithID(f.CreateAdmin("Sam Rivera"), claimID), ids[1])
}

func TestClaimNextRefusesAMalformedClaimID(t *testing.T) {
	f := startFixture(t)
	f.admin.Post(claimNextPath+"?claimId=first", nil).ExpectFieldError("claimId", apperror.FieldInvalid)
}

func TestClaimNextSkipsARequestThatTheCallerReleased(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "Tomás Bianchi", "Priya Nair")
	openAndRelease(f.admin, ids[0])
	testserver.ExpectEqual(t, "id", claimNext(f.admin), ids[1])
}

func TestClaimNextDoesNotSkipARequestThatAnotherAdminReleased(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "Tomás Bianchi", "Priya Nair")
	openAndRelease(f.CreateAdmin("Sam Rivera"), ids[0])
	testserver.ExpectEqual(t, "id", claimNext(f.admin), ids[0])
}

func TestClaimNextReturnsTheEarliestReleaseWhenNoOtherRequestIsPending(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "Tomás Bianchi", "Priya Nair")
	openAndRelease(f.admin, ids[1])
	openAndRelease(f.admin, ids[0])
	testserver.ExpectEqual(t, "id", claimNext(f.admin), ids[1])
}

func TestAssignedListHoldsOnlyTheCallersUndecidedReviews(t *testing.T) {
	f := startFixture(t)
	ids := submitAsUsers(f, "Tomás Bianchi", "Priya Nair", "Hana Sato", "Dan Whitlock", "Ana Cole")
	f.admin.OpenRequest(ids[1])
	f.admin.OpenRequest(ids[0])
	f.admin.RejectRequest(ids[2])
	f.CreateAdmin("Sam Rivera").OpenRequest(ids[3])
	testserver.ExpectEqual(t, "ids", collectPagedIDs(f.admin, "/admin/requests/assigned?limit=1"), ids[:2])
}
