package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// approveDeliveredMove returns a new user with an approved request whose email is sent.
func (f fixture) approveDeliveredMove() (*testserver.Client, oapi.RequestDetail) {
	f.T.Helper()
	requester := f.CreateUser("Priya Nair")
	request := f.admin.ApproveRequest(requester.SubmitRequest(f.bank.ID).ID)
	f.waitForDelivery(request.ID, oapi.NotificationStatusSent)
	return requester, request
}

func TestCancelAgainstApprovalOfCorrectionCancelsBothRequests(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		requester, first := f.approveDeliveredMove()
		correction := f.admin.OpenRequest(requester.Submit(prepareFlatCorrection(requester, first)).ID)
		var approval, cancellation testserver.Response
		testserver.RunConcurrently(
			func() {
				approval = postReviewAction(f.admin, correction.ID, "approve", oapi.Approval{ExpectedVersion: 1})
			},
			func() { cancellation = postCancellation(requester, first.ID) })

		cancellation.ExpectSuccess()
		expectedStatus := oapi.RequestStatusApproved
		if !approval.IsSuccess() {
			approval.ExpectError(http.StatusConflict, apperror.InvalidStatus)
			expectedStatus = oapi.RequestStatusWithdrawn
		}
		result := requester.GetRequest(correction.ID)
		testserver.ExpectEqual(t, "status", result.Status, expectedStatus)
		testserver.ExpectEqual(t, "has cancelledAt", result.CancelledAt != nil, true)
	}
}

func TestRecallAgainstSubmissionOfCorrectionLeavesNoOpenRequest(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		requester, first := f.approveDeliveredMove()
		correction := prepareFlatCorrection(requester, first)
		var submission, recall testserver.Response
		testserver.RunConcurrently(
			func() { submission = requester.Post("/requests", correction) },
			func() { recall = postRecall(f.admin, first.ID) })

		recall.ExpectSuccess()
		if submission.IsSuccess() {
			testserver.ExpectEqual(t, "status", requester.GetRequest(correction.ID).Status, oapi.RequestStatusWithdrawn)
		} else {
			submission.ExpectError(http.StatusConflict, apperror.MoveCancelled)
		}
	}
}

func TestCancelAgainstRecallRecordsOneEvent(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		requester, request := f.approveDeliveredMove()
		var cancellation, recall testserver.Response
		testserver.RunConcurrently(
			func() { cancellation = postCancellation(requester, request.ID) },
			func() { recall = postRecall(f.admin, request.ID) })

		cancellation.ExpectSuccess()
		result := testserver.Decode[oapi.RequestDetail](recall)
		eventCount := len(selectAuditEvents(result, oapi.AuditActionCancelled)) + len(selectAuditEvents(result, oapi.AuditActionRecalled))
		testserver.ExpectEqual(t, "event count", eventCount, 1)
	}
}

func TestCancelAgainstDeletionCancelsExactlyIfItSucceeds(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		requester, request := f.approveDeliveredMove()
		var cancellation, deletion testserver.Response
		testserver.RunConcurrently(
			func() { cancellation = postCancellation(requester, request.ID) },
			func() { deletion = deleteAccount(requester) })

		if !cancellation.IsSuccess() {
			cancellation.ExpectError(http.StatusUnauthorized, apperror.Unauthenticated)
		}
		if !deletion.IsSuccess() {
			deletion.ExpectError(http.StatusConflict, apperror.DeletionBlockedEmailsQueued)
		}
		testserver.ExpectEqual(t, "has cancelledAt", f.admin.GetReview(request.ID).CancelledAt != nil, cancellation.IsSuccess())
	}
}

func TestApprovalOfCorrectionSucceedsAgainstDeletion(t *testing.T) {
	f := startFixture(t)
	for range requestRaceRounds {
		requester, first := f.approveDeliveredMove()
		correction := f.admin.OpenRequest(requester.Submit(prepareFlatCorrection(requester, first)).ID)
		var approval, deletion testserver.Response
		testserver.RunConcurrently(
			func() {
				approval = postReviewAction(f.admin, correction.ID, "approve", oapi.Approval{ExpectedVersion: 1})
			},
			func() { deletion = deleteAccount(requester) })

		approval.ExpectSuccess()
		if !deletion.IsSuccess() {
			testserver.ExpectEqual(t, "status of the deletion", deletion.StatusCode, http.StatusConflict)
		}
	}
}
