package api_test

import (
	"net/http"
	"testing"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/push"
	"readdress.app/server/test/testserver"
)

func TestCancelMarksEveryRequestOfMove(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	extension := f.approveSubmission(prepareExtension(f.requester, first, f.utility.ID))
	postCancellation(f.requester, extension.ID).ExpectSuccess()

	listed := testserver.Decode[oapi.RequestPage](f.requester.Get("/requests")).Items
	testserver.ExpectEqual(t, "request count", len(listed), 2)
	for _, request := range listed {
		testserver.ExpectEqual(t, "status", request.Status, oapi.RequestStatusApproved)
		testserver.ExpectEqual(t, "has cancelledAt", request.CancelledAt != nil, true)
		testserver.ExpectEqual(t, "isRecalled", request.IsRecalled, new(false))
	}
}

func TestRepeatedCancelOrRecallRecordsNothing(t *testing.T) {
	f := startFixture(t)
	request := f.approveRequestToBank()
	postCancellation(f.requester, request.ID).ExpectSuccess()
	postCancellation(f.requester, request.ID).ExpectSuccess()
	recalled := testserver.Decode[oapi.RequestDetail](postRecall(f.admin, request.ID))
	testserver.ExpectEqual(t, "cancelled events", len(selectAuditEvents(recalled, oapi.AuditActionCancelled)), 1)
	testserver.ExpectEqual(t, "recalled events", len(selectAuditEvents(recalled, oapi.AuditActionRecalled)), 0)
}

func TestCancelOfPendingRequestIsRefused(t *testing.T) {
	f := startFixture(t)
	postCancellation(f.requester, f.submitRequest().ID).ExpectError(http.StatusConflict, apperror.InvalidStatus)
}

func TestCancelWithdrawsCorrectionInReview(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	correction := f.admin.OpenRequest(f.requester.Submit(prepareFlatCorrection(f.requester, first)).ID)
	postCancellation(f.requester, first.ID).ExpectSuccess()
	testserver.ExpectEqual(t, "status", f.requester.GetRequest(correction.ID).Status, oapi.RequestStatusWithdrawn)
}

func TestCancelKeepsOpenRequestOfAnotherMove(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	other := f.submitRequest()
	postCancellation(f.requester, first.ID).ExpectSuccess()
	testserver.ExpectEqual(t, "request", f.requester.GetRequest(other.ID).Request, other.Request)
}

func TestRejectedRequestOfCancelledMoveCannotBeResubmitted(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	rejected := f.admin.RejectRequest(f.requester.Submit(prepareFlatCorrection(f.requester, first)).ID)
	postCancellation(f.requester, first.ID).ExpectSuccess()
	resubmitUnchanged(f.requester, rejected).ExpectError(http.StatusConflict, apperror.MoveCancelled)
}

func TestEarlierMoveCanBeCorrectedOnceLaterOneIsCancelled(t *testing.T) {
	f := startFixture(t)
	earlier := f.approveRequestToBank()
	f.Clock.Advance(time.Hour)
	postCancellation(f.requester, f.approveRequestToBank().ID).ExpectSuccess()
	f.requester.Post("/requests", prepareFlatCorrection(f.requester, earlier)).ExpectSuccess()
}

func TestCancelIsAnnouncedToAdmins(t *testing.T) {
	f := startFixture(t)
	request := f.sendNotice().request
	socket := f.admin.OpenEventSocket()
	postCancellation(f.requester, request.ID).ExpectSuccess()
	event := socket.WaitForEvent(oapi.EventTypeRequestChanged)
	for event.IsDetailOnly != nil {
		event = socket.WaitForEvent(oapi.EventTypeRequestChanged)
	}
	testserver.ExpectEqual(t, "requestId", event.RequestID, &request.ID)
}

func TestRecallWithoutNoteIsRefused(t *testing.T) {
	f := startFixture(t)
	postReviewAction(f.admin, f.approveRequestToBank().ID, "recall", oapi.Recall{}).ExpectFieldError("note", apperror.FieldRequired)
}

func TestAdminsReadRecallNote(t *testing.T) {
	f := startFixture(t)
	recalled := testserver.Decode[oapi.RequestDetail](postRecall(f.admin, f.approveRequestToBank().ID))
	testserver.ExpectEqual(t, "note", selectAuditEvents(recalled, oapi.AuditActionRecalled)[0].Note, new(recallNote))
}

func TestRecallNoteIsInNeitherDetailNorExport(t *testing.T) {
	f := startFixture(t)
	request := f.approveRequestToBank()
	postRecall(f.admin, request.ID).ExpectSuccess()
	for _, content := range [][]byte{f.requester.Get(testserver.GetRequestPath(request.ID)).Body, downloadExport(t, f.requester)["requests.json"]} {
		expectSubstrings(t, string(content), `"recalled"`)
		expectNoSubstrings(t, string(content), recallNote, f.admin.UserID.String())
	}
}

func TestAdminCannotReadRecallNoteOfOwnMove(t *testing.T) {
	f := startFixture(t)
	otherAdmin := f.CreateAdmin("Sam Rivera")
	request := f.admin.ApproveRequest(otherAdmin.SubmitRequest(f.bank.ID).ID)
	postRecall(f.admin, request.ID).ExpectSuccess()
	testserver.ExpectEqual(t, "note", selectAuditEvents(otherAdmin.GetReview(request.ID), oapi.AuditActionRecalled)[0].Note, nil)
}

func TestRecallIsEmailedWithoutNote(t *testing.T) {
	f := startFixture(t)
	request := f.approveRequestToBank()
	f.waitForEmailTo(f.requester.Email, 1)
	postRecall(f.admin, request.ID).ExpectSuccess()
	email := f.waitForEmailTo(f.requester.Email, 2)
	expectSubstrings(t, email.Text, "has cancelled this move", request.ReferenceCode, "Harbour Bank")
	expectNoSubstrings(t, email.Text, recallNote)
}

func TestRecallIsPushedToRequester(t *testing.T) {
	f := startPushFixture(t)
	token := f.requester.RegisterPushToken()
	request := f.approveRequestToBank()
	f.waitForPushes(token, 1)
	postRecall(f.admin, request.ID).ExpectSuccess()
	testserver.ExpectEqual(t, "push", f.waitForPushes(token, 2)[1], push.Payload{Kind: push.KindRecalled, RequestID: request.ID})
}

func TestMoveOfDeletedAccountCanBeRecalled(t *testing.T) {
	f := startFixture(t)
	request := f.sendNotice().request
	deleteAccount(f.requester).ExpectSuccess()
	recalled := testserver.Decode[oapi.RequestDetail](postRecall(f.admin, request.ID))
	testserver.ExpectEqual(t, "isRecalled", recalled.IsRecalled, new(true))
}

func TestDeletionErasesRecallNote(t *testing.T) {
	f := startFixture(t)
	postRecall(f.admin, f.sendNotice().request.ID).ExpectSuccess()
	f.waitForIdleJobs()
	deleteAccount(f.requester).ExpectSuccess()
	testserver.ExpectEqual(t, "tables", findTablesContaining(t, f.Server, recallNote), []string{})
}
