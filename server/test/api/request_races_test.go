package api_test

import (
	"net/http"
	"testing"
	"time"

	"readdress.app/server/internal/apperror"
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
		expectSuccesses(testserver.RepeatConcurrently(2, func(int) testserver.Response { return requester.Post("/requests", submission) }))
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
		var releaseError error
		testserver.RunConcurrently(
			func() { approval = postReviewAction(f.admin, request.ID, "approve", oapi.Approval{ExpectedVersion: 1}) },
			func() { releaseError = f.Requests.ReleaseExpiredReviews(t.Context()) })

		testserver.RequireNoError(t, releaseError)
		expectedStatus, expectedNotificationCount := oapi.RequestStatusPending, 0
		if approval.IsSuccess() {
			expectedStatus, expectedNotificationCount = oapi.RequestStatusApproved, 1
		}
		result := f.admin.GetReview(request.ID)
		testserver.ExpectEqual(t, "status", result.Status, expectedStatus)
		testserver.ExpectEqual(t, "notification count", len(result.Notifications), expectedNotificationCount)
	}
}

func TestConcurrentOpensAssignOneAdmin(t *testing.T) {
	f := startFixture(t)
	admins := []*testserver.Client{f.admin, f.CreateAdmin("Sam Rivera")}
	for range requestRaceRounds {
		requestID := submitAsUsers(f, "Priya Nair")[0]
		responses := testserver.RepeatConcurrently(2, func(index int) testserver.Response {
			return postReviewAction(admins[index], requestID, "open", nil)
		})
		first, second := testserver.Decode[oapi.RequestDetail](responses[0]), testserver.Decode[oapi.RequestDetail](responses[1])
		testserver.ExpectEqual(t, "assignedAdminId", *first.AssignedAdminID, *second.AssignedAdminID)
	}
}

func TestConcurrentClaimsOpenDifferentRequests(t *testing.T) {
	f := startFixture(t)
	admins := []*testserver.Client{f.admin, f.CreateAdmin("Sam Rivera")}
	for range requestRaceRounds {
		submitAsUsers(f, "Priya Nair", "Hana Sato")
		responses := testserver.RepeatConcurrently(2, func(index int) testserver.Response { return admins[index].Post(claimNextPath, nil) })
		first, second := testserver.Decode[oapi.RequestDetail](responses[0]), testserver.Decode[oapi.RequestDetail](responses[1])
		if first.ID == second.ID {
			t.Errorf("both admins claimed request %s", first.ID)
		}
	}
}

func TestRoleRevocationDuringOpenReleasesTheReview(t *testing.T) {
	f := startFixture(t)
	revokedAdmin, requestID := f.CreateAdmin("Sam Rivera"), f.submitRequest().ID
	var revocationError error

	f.overlapTransactions("audit_events",
		func() { postReviewAction(revokedAdmin, requestID, "open", nil) },
		func() { revocationError = f.Accounts.RevokeAdmin(t.Context(), revokedAdmin.Email) })

	testserver.RequireNoError(t, revocationError)
	testserver.ExpectEqual(t, "actions", listAuditActions(f.admin.GetReview(requestID)),
		[]oapi.AuditAction{oapi.AuditActionSubmitted, oapi.AuditActionOpened, oapi.AuditActionReleased})
}

func TestOpenDuringRoleRevocationIsForbidden(t *testing.T) {
	f := startFixture(t)
	revokedAdmin, requestID := f.CreateAdmin("Sam Rivera"), f.submitRequest().ID
	var revocationError error
	var response testserver.Response

	f.overlapTransactions("access_log",
		func() { revocationError = f.Accounts.RevokeAdmin(t.Context(), revokedAdmin.Email) },
		func() { response = postReviewAction(revokedAdmin, requestID, "open", nil) })

	testserver.RequireNoError(t, revocationError)
	response.ExpectError(http.StatusForbidden, apperror.Forbidden)
	testserver.ExpectEqual(t, "actions", listAuditActions(f.admin.GetReview(requestID)), []oapi.AuditAction{oapi.AuditActionSubmitted})
}
