package api_test

import (
	"fmt"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// Concurrent calls share the queries of their sessions and details, whose rows the server then has to separate.
func TestConcurrentDetailsEqualDetailsReadAlone(t *testing.T) {
	const requesterCount, callCount = 4, 40
	f := startFixture(t)
	var requesters []*testserver.Client
	var approved []oapi.RequestDetail
	for index, institutionID := range createInstitutions(f, requesterCount) {
		requester := f.CreateUser(fmt.Sprint("Requester ", index))
		submission := requester.PrepareSubmission(f.bank.ID, institutionID)
		submission.UnlistedInstitutionNames = []string{fmt.Sprint("Gym ", index)}
		requesters, approved = append(requesters, requester), append(approved, f.admin.ApproveRequest(requester.Submit(submission).ID))
	}
	f.waitForIdleJobs()

	responses := testserver.RepeatConcurrently(callCount, func(index int) testserver.Response {
		return requesters[index%requesterCount].Get(testserver.GetRequestPath(approved[index%requesterCount].ID))
	})

	for index, response := range responses {
		expected := requesters[index%requesterCount].GetRequest(approved[index%requesterCount].ID)
		testserver.ExpectEqual(t, "detail", testserver.Decode[oapi.RequestDetail](response), expected)
	}
}
