package api_test

import (
	"cmp"
	"net/http"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// TestEveryPairOfStatusAndAction sends input that differs from what led to the status, so no call is a replay,
// except a second withdraw or open, which has no input.
func TestEveryPairOfStatusAndAction(t *testing.T) {
	f := startFixture(t)
	const draft, pending, inReview = oapi.RequestStatusDraft, oapi.RequestStatusPending, oapi.RequestStatusInReview
	const approved, rejected, withdrawn = oapi.RequestStatusApproved, oapi.RequestStatusRejected, oapi.RequestStatusWithdrawn
	resultByAllowedPair := map[string]map[oapi.RequestStatus]oapi.RequestStatus{
		"submit":   {draft: pending},
		"withdraw": {pending: withdrawn, withdrawn: withdrawn},
		"resubmit": {rejected: pending},
		"open":     {pending: inReview, inReview: inReview},
		"release":  {inReview: pending},
		"approve":  {inReview: approved},
		"reject":   {inReview: rejected},
	}

	for action, resultByStatus := range resultByAllowedPair {
		for _, status := range []oapi.RequestStatus{draft, pending, inReview, approved, rejected, withdrawn} {
			pair := action + " while " + string(status)
			requester := f.CreateUser("Priya Nair")
			submission := arrangeStatus(f, requester, status)

			response := sendAction(f, requester, action, submission)

			expectedResult, isAllowed := resultByStatus[status]
			expectedStatusCode := http.StatusConflict
			if status == draft && action != "withdraw" && action != "resubmit" {
				expectedStatusCode = http.StatusForbidden // No admin can reach a draft.
			}
			testserver.ExpectEqual(t, pair+": success", response.IsSuccess(), isAllowed)
			if !isAllowed {
				testserver.ExpectEqual(t, pair+": status code", response.StatusCode, expectedStatusCode)
			}
			stored, err := f.Database.GetRequest(t.Context(), submission.ID)
			testserver.RequireNoError(t, err)
			testserver.ExpectEqual(t, pair+": status", oapi.RequestStatus(stored.Status), cmp.Or(expectedResult, status))
		}
	}
}

// arrangeStatus brings a new request of requester to status, and returns the body that submits it.
func arrangeStatus(f fixture, requester *testserver.Client, status oapi.RequestStatus) oapi.Submission {
	submission := requester.PrepareSubmission(f.bank.ID)
	if status != oapi.RequestStatusDraft {
		requester.Submit(submission)
	}
	switch status {
	case oapi.RequestStatusInReview:
		f.admin.OpenRequest(submission.ID)
	case oapi.RequestStatusApproved:
		f.admin.ApproveRequest(submission.ID)
	case oapi.RequestStatusRejected:
		f.admin.RejectRequest(submission.ID)
	case oapi.RequestStatusWithdrawn:
		requester.Post(testserver.GetRequestPath(submission.ID)+"/withdraw", nil).ExpectSuccess()
	}
	return submission
}

func sendAction(f fixture, requester *testserver.Client, action string, submission oapi.Submission) testserver.Response {
	submission.UserMessage = new("A different message")
	requesterPath := testserver.GetRequestPath(submission.ID) + "/" + action
	adminPath := testserver.GetReviewPath(submission.ID) + "/" + action
	switch action {
	case "submit":
		return requester.Post("/requests", submission)
	case "withdraw":
		return requester.Post(requesterPath, nil)
	case "resubmit":
		return requester.Post(requesterPath, oapi.Resubmission{RequestContent: submission.RequestContent, ExpectedVersion: 1})
	case "approve":
		return f.admin.Post(adminPath, oapi.Approval{ExpectedVersion: 1, AttachDocuments: new(true)})
	case "reject":
		return f.admin.Post(adminPath, oapi.Rejection{ExpectedVersion: 1, Note: "A different note"})
	default:
		return f.admin.Post(adminPath, nil)
	}
}
