package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

func postReviewAction(admin *testserver.Client, requestID uuid.UUID, action string, body any) testserver.Response {
	return admin.Post(testserver.GetReviewPath(requestID)+"/"+action, body)
}

func TestOpenAssignsTheRequestAndRecordsTheAdmin(t *testing.T) {
	f := startFixture(t)
	opened := f.admin.OpenRequest(f.submitRequest().ID)
	testserver.ExpectEqual(t, "assignedAdminId", opened.AssignedAdminID, &f.admin.UserID)
	testserver.ExpectEqual(t, "actions", listAuditActions(opened), []oapi.AuditAction{oapi.AuditActionSubmitted, oapi.AuditActionOpened})
	testserver.ExpectEqual(t, "actorId", opened.AuditEvents[1].ActorID, &f.admin.UserID)
}

func TestReadingForReviewDoesNotOpen(t *testing.T) {
	f := startFixture(t)
	testserver.ExpectEqual(t, "status", f.admin.GetReview(f.submitRequest().ID).Status, oapi.RequestStatusPending)
}

func TestReopeningAddsNoEventAndNoTime(t *testing.T) {
	f := startFixture(t)
	opened := f.admin.OpenRequest(f.submitRequest().ID)
	f.Clock.Advance(time.Hour)
	reopened := f.admin.OpenRequest(opened.ID)
	testserver.ExpectEqual(t, "auditEvents", reopened.AuditEvents, opened.AuditEvents)
	testserver.ExpectEqual(t, "expiresAt", reopened.Review.ExpiresAt, opened.Review.ExpiresAt)
}

func TestSecondAdminSeesTheAssigneesName(t *testing.T) {
	f := startFixture(t)
	request := f.admin.OpenRequest(f.submitRequest().ID)
	review := f.CreateAdmin("Sam Rivera").OpenRequest(request.ID).Review
	testserver.ExpectEqual(t, "assignedAdminName", review.AssignedAdminName, new("Jordan Lee"))
}

func TestOnlyTheAssigneeDecidesOrReleases(t *testing.T) {
	f := startFixture(t)
	request := f.admin.OpenRequest(f.submitRequest().ID)
	otherAdmin := f.CreateAdmin("Sam Rivera")
	for _, action := range []string{"approve", "reject", "release"} {
		postReviewAction(otherAdmin, request.ID, action, oapi.Rejection{ExpectedVersion: 1, Note: testserver.RejectionNote}).
			ExpectError(http.StatusConflict, apperror.NotAssignee)
	}
}

func TestAdminCannotReviewTheirOwnRequest(t *testing.T) {
	f := startFixture(t)
	request := f.admin.SubmitRequest(f.bank.ID)
	for _, action := range []string{"open", "approve", "reject"} {
		postReviewAction(f.admin, request.ID, action, oapi.Rejection{ExpectedVersion: 1, Note: testserver.RejectionNote}).
			ExpectError(http.StatusForbidden, apperror.OwnRequest)
	}
}

func TestDecisionForAStaleVersionIsRefused(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)
	resubmitUnchanged(f.requester, request).ExpectSuccess()
	f.admin.OpenRequest(request.ID)
	postReviewAction(f.admin, request.ID, "approve", oapi.Approval{ExpectedVersion: 1}).
		ExpectError(http.StatusConflict, apperror.VersionMismatch)
}

func TestApprovalReplaySendsNoFurtherEmail(t *testing.T) {
	f := startFixture(t)
	request := f.admin.ApproveRequest(f.submitRequest().ID)
	f.waitForIdleJobs()

	postReviewAction(f.admin, request.ID, "approve", oapi.Approval{ExpectedVersion: 1}).ExpectSuccess()

	f.waitForIdleJobs()
	for _, recipient := range []string{f.bank.Email, f.utility.Email, f.requester.Email} {
		testserver.ExpectEqual(t, "emails to "+recipient, len(f.SMTP.ListMessagesTo(recipient)), 1)
	}
}

func TestApprovalReplayAddsNoEvent(t *testing.T) {
	f := startFixture(t)
	request := f.admin.ApproveRequest(f.submitRequest().ID)
	replayed := testserver.Decode[oapi.RequestDetail](postReviewAction(f.admin, request.ID, "approve", oapi.Approval{ExpectedVersion: 1}))
	testserver.ExpectEqual(t, "approved events", len(selectAuditEvents(replayed, oapi.AuditActionApproved)), 1)
}

func TestRejectionReplayAddsNoEvent(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)
	replayed := testserver.Decode[oapi.RequestDetail](
		postReviewAction(f.admin, request.ID, "reject", oapi.Rejection{ExpectedVersion: 1, Note: testserver.RejectionNote}))
	testserver.ExpectEqual(t, "auditEvents", replayed.AuditEvents, request.AuditEvents)
}

func TestApprovalDoesNotRecheckTheEffectiveDate(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	f.Clock.Advance(200 * 24 * time.Hour)
	testserver.ExpectEqual(t, "status", f.SignIn(f.admin.Email).ApproveRequest(request.ID).Status, oapi.RequestStatusApproved)
}

func TestRejectionNoteHasTenToOneThousandCodePointsAfterTrimming(t *testing.T) {
	f := startFixture(t)
	request := f.admin.OpenRequest(f.submitRequest().ID)
	for note, code := range map[string]apperror.FieldCode{
		"":                        apperror.FieldRequired,
		"  123456789  ":           apperror.FieldTooShort,
		strings.Repeat("𠮷", 1001): apperror.FieldTooLong,
	} {
		postReviewAction(f.admin, request.ID, "reject", oapi.Rejection{ExpectedVersion: 1, Note: note}).ExpectFieldError("note", code)
	}
	postReviewAction(f.admin, request.ID, "reject", oapi.Rejection{ExpectedVersion: 1, Note: strings.Repeat("𠮷", 1000)}).ExpectSuccess()
}

func TestRequesterSeesTheNoteAndTheReason(t *testing.T) {
	f := startFixture(t)
	request := f.admin.OpenRequest(f.submitRequest().ID)
	rejection := oapi.Rejection{ExpectedVersion: 1, Note: testserver.RejectionNote, RejectReason: new(oapi.RejectReasonNeedsMoreInfo)}
	postReviewAction(f.admin, request.ID, "reject", rejection).ExpectSuccess()
	rejected := f.requester.GetRequest(request.ID)
	testserver.ExpectEqual(t, "adminNote", rejected.AdminNote, &rejection.Note)
	testserver.ExpectEqual(t, "rejectReason", rejected.RejectReason, rejection.RejectReason)
}

func TestRejectReasonDefaultsToOther(t *testing.T) {
	f := startFixture(t)
	testserver.ExpectEqual(t, "rejectReason", f.admin.RejectRequest(f.submitRequest().ID).RejectReason, new(oapi.RejectReasonOther))
}

func TestUnknownRejectReasonIsRefused(t *testing.T) {
	f := startFixture(t)
	request := f.admin.OpenRequest(f.submitRequest().ID)
	rejection := oapi.Rejection{ExpectedVersion: 1, Note: testserver.RejectionNote, RejectReason: new(oapi.RejectReason("blurry"))}
	postReviewAction(f.admin, request.ID, "reject", rejection).ExpectFieldError("rejectReason", apperror.FieldInvalid)
}

func TestRequesterViewRevealsNoAdminOrInstitutionAddress(t *testing.T) {
	f := startFixture(t)
	request := f.admin.ApproveRequest(f.submitRequest().ID)
	body := string(f.requester.Get(testserver.GetRequestPath(request.ID)).Body) + string(f.requester.Get("/requests").Body)
	for _, secret := range []string{f.admin.UserID.String(), "Jordan Lee", f.bank.Email} {
		if strings.Contains(body, secret) {
			t.Errorf("the requester's view contains %q", secret)
		}
	}
}

func TestReviewIsReleasedAtTwentyFourHours(t *testing.T) {
	f := startFixture(t)
	request := f.admin.OpenRequest(f.submitRequest().ID)
	getStatusAfter := func(duration time.Duration) oapi.RequestStatus {
		f.Clock.Advance(duration)
		testserver.RequireNoError(t, f.Requests.ReleaseExpiredReviews(t.Context()))
		return f.admin.GetReview(request.ID).Status
	}
	testserver.ExpectEqual(t, "status one second early", getStatusAfter(24*time.Hour-time.Second), oapi.RequestStatusInReview)
	testserver.ExpectEqual(t, "status at 24 h", getStatusAfter(time.Second), oapi.RequestStatusPending)
}

func TestAutomaticReleaseHasNoActor(t *testing.T) {
	f := startFixture(t)
	request := f.admin.OpenRequest(f.submitRequest().ID)
	f.Clock.Advance(24 * time.Hour)
	testserver.RequireNoError(t, f.Requests.ReleaseExpiredReviews(t.Context()))
	event := f.admin.GetReview(request.ID).AuditEvents[2]
	testserver.ExpectEqual(t, "action", event.Action, oapi.AuditActionReleased)
	testserver.ExpectEqual(t, "actorId", event.ActorID, nil)
}

func submitWithContent(requester *testserver.Client, institutionID uuid.UUID, content []byte) oapi.RequestDetail {
	submission := requester.PrepareSubmission(institutionID)
	submission.DocumentIDs = []uuid.UUID{requester.UploadDocument(submission.ID, content).ID}
	return requester.Submit(submission)
}

func TestReviewWarnsOfAFileThatAnotherAccountSubmitted(t *testing.T) {
	f := startFixture(t)
	bill := samplefile.PDF("shared bill")
	submitWithContent(f.CreateUser("Dan Whitlock"), f.bank.ID, bill)
	request := submitWithContent(f.requester, f.bank.ID, bill)
	testserver.ExpectEqual(t, "warnings", f.admin.GetReview(request.ID).Review.Warnings,
		[]oapi.ReviewWarning{{Code: oapi.ReviewWarningCodeDocumentReused, DocumentID: &request.DocumentIDs[0]}})
}

func TestReviewDoesNotWarnOfTheRequestersOwnEarlierFile(t *testing.T) {
	f := startFixture(t)
	bill := samplefile.PDF("own bill")
	f.admin.ApproveRequest(submitWithContent(f.requester, f.bank.ID, bill).ID)
	request := submitWithContent(f.requester, f.bank.ID, bill)
	testserver.ExpectEqual(t, "warnings", f.admin.GetReview(request.ID).Review.Warnings, []oapi.ReviewWarning{})
}

func TestReviewWarnsOfANameThatDiffersFromTheLastApprovedRequest(t *testing.T) {
	f := startFixture(t)
	f.admin.ApproveRequest(f.submitRequest().ID)
	f.requester.CompleteProfile("Maya Adeyemi")
	testserver.ExpectEqual(t, "warnings", f.admin.GetReview(f.submitRequest().ID).Review.Warnings,
		[]oapi.ReviewWarning{{Code: oapi.ReviewWarningCodeNameChanged, PreviousName: new("Maya Okafor")}})
}

func TestDeactivatedInstitutionStaysOnASubmittedRequest(t *testing.T) {
	f := startFixture(t)
	request := f.requester.SubmitRequest(f.bank.ID)
	deactivateInstitutionAsAdmin(f, f.bank.ID)
	institution := f.requester.GetRequest(request.ID).Institutions[0]
	testserver.ExpectEqual(t, "name", institution.Name, "Harbour Bank")
	testserver.ExpectEqual(t, "active", institution.Active, false)
}
