package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func TestUnlinkedRequestStartsMoveDespiteEqualAddresses(t *testing.T) {
	f := startFixture(t)
	f.approveRequestToBank()
	request := f.submitRequest()
	testserver.ExpectEqual(t, "moveId", request.MoveID, &request.ID)
}

func TestLinkedRequestsShareMoveIDOfFirst(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	extension := f.approveSubmission(prepareExtension(f.requester, first, f.utility.ID))
	correction := f.requester.Submit(prepareFlatCorrection(f.requester, extension))
	testserver.ExpectEqual(t, "moveIds", []*uuid.UUID{extension.MoveID, correction.MoveID}, []*uuid.UUID{&first.ID, &first.ID})
}

func TestExtensionKeepsDateAfter90Days(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	f = f.advanceDays(200)
	extension := f.requester.Submit(prepareExtension(f.requester, first, f.utility.ID))
	testserver.ExpectEqual(t, "effectiveDate", extension.EffectiveDate, first.EffectiveDate)
}

func TestExtensionWithAnotherAddressIsRefused(t *testing.T) {
	f := startFixture(t)
	submission := prepareExtension(f.requester, f.approveRequestToBank(), f.utility.ID)
	submission.NewAddress.Line2 = new("Flat 8")
	f.requester.Post("/requests", submission).ExpectError(http.StatusUnprocessableEntity, apperror.MoveMismatch)
}

func TestReviewOfExtensionNamesNotifiedInstitutions(t *testing.T) {
	f := startFixture(t)
	extension := f.requester.Submit(prepareExtension(f.requester, f.approveRequestToBank(), f.bank.ID, f.utility.ID))
	testserver.ExpectEqual(t, "repeatedInstitutionIds", f.admin.GetReview(extension.ID).Review.RepeatedInstitutionIDs, &[]uuid.UUID{f.bank.ID})
}

func TestReviewNamesEarlierApprovalOfProof(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	extension := f.requester.Submit(prepareExtension(f.requester, first, f.utility.ID))
	testserver.ExpectEqual(t, "approvedProofs", f.admin.GetReview(extension.ID).Review.ApprovedProofs, &[]oapi.ApprovedProof{
		{DocumentID: extension.DocumentIDs[0], RequestID: first.ID, ReferenceCode: first.ReferenceCode, ApprovedAt: *first.DecidedAt},
	})
}

func TestProofOfRecalledMoveDoesNotCountAsApproved(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	submission := prepareCopy(f.requester, first)
	submission.InstitutionIDs = []uuid.UUID{f.bank.ID}
	postRecall(f.admin, first.ID).ExpectSuccess()
	testserver.ExpectEqual(t, "approvedProofs", f.admin.GetReview(f.requester.Submit(submission).ID).Review.ApprovedProofs, &[]oapi.ApprovedProof{})
}

func TestProofOfMoveThatIsCancelledAfterAFraudReportDoesNotCountAsApproved(t *testing.T) {
	f := startFixture(t)
	first := f.sendReportedNotice().request
	submission := prepareCopy(f.requester, first)
	submission.InstitutionIDs = []uuid.UUID{f.bank.ID}
	postCancellation(f.requester, first.ID).ExpectSuccess()
	testserver.ExpectEqual(t, "approvedProofs", f.admin.GetReview(f.requester.Submit(submission).ID).Review.ApprovedProofs, &[]oapi.ApprovedProof{})
}

func TestReviewOfCorrectionHasCorrectedContent(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	correction := f.requester.Submit(prepareFlatCorrection(f.requester, first))
	testserver.ExpectEqual(t, "content", f.admin.GetReview(correction.ID).Review.CorrectedRequest.RequestContent, first.RequestContent)
}

func TestPendingCorrectionReplacesNothing(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	f.requester.Submit(prepareFlatCorrection(f.requester, first))
	testserver.ExpectEqual(t, "replacedByRequestId", f.requester.GetRequest(first.ID).ReplacedByRequestID, nil)
}

func TestApprovedCorrectionReplacesEveryApprovedRequestOfMove(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	extension := f.approveSubmission(prepareExtension(f.requester, first, f.utility.ID))
	correction := f.approveSubmission(prepareFlatCorrection(f.requester, first))
	for _, requestID := range []uuid.UUID{first.ID, extension.ID} {
		replaced := f.requester.GetRequest(requestID)
		testserver.ExpectEqual(t, "status", replaced.Status, oapi.RequestStatusApproved)
		testserver.ExpectEqual(t, "replacedByRequestId", replaced.ReplacedByRequestID, &correction.ID)
		testserver.ExpectEqual(t, "event count", len(selectAuditEvents(replaced, oapi.AuditActionReplaced)), 1)
	}
}

func TestCorrectionCoversMoreThan20Institutions(t *testing.T) {
	f := startFixture(t)
	institutionIDs := make([]uuid.UUID, 20)
	for index := range institutionIDs {
		institutionIDs[index] = f.admin.CreateInstitution(fmt.Sprint("Bank ", index)).ID
	}
	first := f.approveRequestToBank()
	f.approveSubmission(prepareExtension(f.requester, first, institutionIDs...))
	correction := f.approveSubmission(prepareFlatCorrection(f.requester, first))
	testserver.ExpectEqual(t, "notification count", len(correction.Notifications), 21)
}

func TestCorrectionReachesDeactivatedInstitution(t *testing.T) {
	f := startFixture(t)
	first := f.sendNotice().request
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Active: new(false)})
	submission := prepareFlatCorrection(f.requester, first)
	submission.InstitutionIDs = first.InstitutionIDs
	f.approveSubmission(submission)
	expectSubstrings(t, f.waitForEmailTo(f.bank.Email, 2).Text, "Flat 8")
}

func TestCorrectionWithoutDifferenceIsRefused(t *testing.T) {
	f := startFixture(t)
	submission := prepareFlatCorrection(f.requester, f.approveRequestToBank())
	submission.NewAddress.Line2 = new(" flat 2 ")
	f.requester.Post("/requests", submission).ExpectError(http.StatusUnprocessableEntity, apperror.CorrectionUnchanged)
}

func TestCorrectedDateMustBeInRange(t *testing.T) {
	f := startFixture(t)
	submission := prepareFlatCorrection(f.requester, f.approveRequestToBank())
	submission.EffectiveDate = "2001-01-01"
	f.requester.Post("/requests", submission).ExpectFieldError("effectiveDate", apperror.FieldTooEarly)
}

func TestCorrectionReplayAfterApprovalChangesNothing(t *testing.T) {
	f := startFixture(t)
	submission := prepareFlatCorrection(f.requester, f.approveRequestToBank())
	f.approveSubmission(submission)
	testserver.ExpectEqual(t, "status", f.requester.Submit(submission).Status, oapi.RequestStatusApproved)
}

func TestResubmittedCorrectionCoversInstitutionsNotifiedSince(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	rejected := f.admin.RejectRequest(f.requester.Submit(prepareFlatCorrection(f.requester, first)).ID)
	f.approveSubmission(prepareExtension(f.requester, first, f.utility.ID))
	resubmitted := testserver.Decode[oapi.RequestDetail](resubmitUnchanged(f.requester, rejected))
	testserver.ExpectEqual(t, "institutionIds", resubmitted.InstitutionIDs, []uuid.UUID{f.bank.ID, f.utility.ID})
}

func TestLinkToAnotherUsersRequestIsForbidden(t *testing.T) {
	f := startFixture(t)
	otherUser := f.CreateUser("Priya Nair")
	submission := otherUser.PrepareSubmission(f.bank.ID)
	submission.CorrectsRequestID = new(f.approveRequestToBank().ID)
	otherUser.Post("/requests", submission).ExpectError(http.StatusForbidden, apperror.Forbidden)
}

func TestLinkToRejectedRequestIsRefused(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.ExtendsRequestID = new(f.admin.RejectRequest(f.submitRequest().ID).ID)
	f.requester.Post("/requests", submission).ExpectError(http.StatusConflict, apperror.InvalidStatus)
}

func TestLinkToReplacedRequestIsRefused(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	f.approveSubmission(prepareFlatCorrection(f.requester, first))
	f.requester.Post("/requests", prepareExtension(f.requester, first, f.utility.ID)).ExpectError(http.StatusConflict, apperror.MoveOutdated)
}

func TestLinkToEarlierMoveIsRefused(t *testing.T) {
	f := startFixture(t)
	earlier := f.approveRequestToBank()
	f.Clock.Advance(time.Hour)
	f.approveRequestToBank()
	f.requester.Post("/requests", prepareFlatCorrection(f.requester, earlier)).ExpectError(http.StatusConflict, apperror.MoveOutdated)
}

func TestSubmissionWithBothLinksIsRefused(t *testing.T) {
	f := startFixture(t)
	submission := prepareFlatCorrection(f.requester, f.approveRequestToBank())
	submission.ExtendsRequestID = submission.CorrectsRequestID
	f.requester.Post("/requests", submission).ExpectFieldError("extendsRequestId", apperror.FieldInvalid)
}

func TestRejectedCorrectionEmailSaysThatEarlierNoticeStands(t *testing.T) {
	f := startFixture(t)
	first := f.approveRequestToBank()
	f.waitForEmailTo(f.requester.Email, 1)
	f.admin.RejectRequest(f.requester.Submit(prepareFlatCorrection(f.requester, first)).ID)
	expectSubstrings(t, f.waitForEmailTo(f.requester.Email, 2).Text, "still have the earlier notice")
}
