package api_test

import (
	"net/http"
	"testing"
	"time"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// requestRaceRounds repeats each race, so that both orders occur.
const requestRaceRounds = 10

// expectOneWinner runs both calls together, and expects one success and one 409.
func expectOneWinner(t *testing.T, first, second func() testserver.Response) {
	t.Helper()
	var a, b testserver.Response
	testserver.RunConcurrently(func() { a = first() }, func() { b = second() })
	if b.IsSuccess() {
		a, b = b, a
	}
	if !a.IsSuccess() || b.StatusCode != http.StatusConflict {
		t.Errorf("responses = %d and %d, expected one success and one 409", a.StatusCode, b.StatusCode)
	}
}

func TestConcurrentSubmissionsLeaveOneOpenRequest(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		requester := f.CreateUser("Priya Nair")
		first, second := requester.PrepareSubmission(f.bank.ID), requester.PrepareSubmission(f.bank.ID)
		expectOneWinner(t,
			func() testserver.Response { return requester.Post("/requests", first) },
			func() testserver.Response { return requester.Post("/requests", second) })
	}
}

func TestSubmitAgainstResubmitLeavesOneOpenRequest(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		requester := f.CreateUser("Priya Nair")
		rejected := f.admin.RejectRequest(requester.SubmitRequest(f.bank.ID).ID)
		submission := requester.PrepareSubmission(f.bank.ID)
		expectOneWinner(t,
			func() testserver.Response { return requester.Post("/requests", submission) },
			func() testserver.Response { return resubmitUnchanged(requester, rejected) })
	}
}

func TestSubmitAgainstItsReplayRecordsOneEvent(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		requester := f.CreateUser("Priya Nair")
		submission := requester.PrepareSubmission(f.bank.ID)
		submit := func() { requester.Submit(submission) }
		testserver.RunConcurrently(submit, submit)
		testserver.ExpectEqual(t, "event count", len(requester.GetRequest(submission.ID).AuditEvents), 1)
	}
}

func TestWithdrawAgainstOpenHasOneWinner(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		requester := f.CreateUser("Priya Nair")
		request := requester.SubmitRequest(f.bank.ID)
		expectOneWinner(t,
			func() testserver.Response {
				return requester.Post(testserver.GetRequestPath(request.ID)+"/withdraw", nil)
			},
			func() testserver.Response { return postReviewAction(f.admin, request.ID, "open", nil) })
	}
}

func TestApproveAgainstRejectHasOneWinner(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		request := f.admin.OpenRequest(submitAsUsers(f, "Priya Nair")[0])
		body := oapi.Rejection{ExpectedVersion: 1, Note: testserver.RejectionNote}
		expectOneWinner(t,
			func() testserver.Response { return postReviewAction(f.admin, request.ID, "approve", body) },
			func() testserver.Response { return postReviewAction(f.admin, request.ID, "reject", body) })
	}
}

func TestApproveAgainstAutomaticReleaseHasOneOutcome(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		request := f.admin.OpenRequest(submitAsUsers(f, "Priya Nair")[0])
		f.Clock.Advance(24 * time.Hour)
		var approval testserver.Response
		testserver.RunConcurrently(
			func() { approval = postReviewAction(f.admin, request.ID, "approve", oapi.Approval{ExpectedVersion: 1}) },
			func() { testserver.RequireNoError(t, f.Requests.ReleaseExpiredReviews(t.Context())) })

		expectedStatus, expectedNotificationCount := oapi.RequestStatusPending, 0
		if approval.IsSuccess() {
			expectedStatus, expectedNotificationCount = oapi.RequestStatusApproved, 1
		}
		result := f.admin.GetReview(request.ID)
		testserver.ExpectEqual(t, "status", result.Status, expectedStatus)
		testserver.ExpectEqual(t, "notification count", len(result.Notifications), expectedNotificationCount)
	}
}

func TestTwoAdminsOpeningTogetherSeeTheSameAssignee(t *testing.T) {
	f := startFixture(t)
	otherAdmin := f.CreateAdmin("Sam Rivera")
	for range requestRaceRounds {
		requestID := submitAsUsers(f, "Priya Nair")[0]
		var first, second oapi.RequestDetail
		testserver.RunConcurrently(
			func() { first = f.admin.OpenRequest(requestID) },
			func() { second = otherAdmin.OpenRequest(requestID) })
		testserver.ExpectEqual(t, "assignedAdminId", first.AssignedAdminID, second.AssignedAdminID)
	}
}

func TestTwoAdminsPressingNextTogetherGetDifferentRequests(t *testing.T) {
	f := startFixture(t)
	otherAdmin := f.CreateAdmin("Sam Rivera")
	for range requestRaceRounds {
		submitAsUsers(f, "Priya Nair", "Hana Sato")
		var first, second oapi.RequestDetail
		testserver.RunConcurrently(
			func() { first = testserver.Decode[oapi.RequestDetail](f.admin.Post("/admin/requests/claim-next", nil)) },
			func() {
				second = testserver.Decode[oapi.RequestDetail](otherAdmin.Post("/admin/requests/claim-next", nil))
			})
		if first.ID == second.ID {
			t.Errorf("both admins claimed request %s", first.ID)
		}
	}
}

func TestOpenAgainstRevocationLeavesNoReviewWithTheRevokedAdmin(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		revokedAdmin := f.CreateAdmin("Sam Rivera")
		requestID := submitAsUsers(f, "Priya Nair")[0]
		testserver.RunConcurrently(
			func() { postReviewAction(revokedAdmin, requestID, "open", nil) },
			func() { testserver.RequireNoError(t, f.Accounts.RevokeAdmin(t.Context(), revokedAdmin.Email)) })
		testserver.ExpectEqual(t, "status", f.admin.GetReview(requestID).Status, oapi.RequestStatusPending)
	}
}
