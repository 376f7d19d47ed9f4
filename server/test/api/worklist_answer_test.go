package api_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/push"
	"readdress.app/server/test/testserver"
)

func (f fixture) expectResponse(requestID uuid.UUID, expected oapi.InstitutionResponse) {
	f.T.Helper()
	testserver.ExpectEqual(f.T, "institutionResponse", f.getNotification(requestID).InstitutionResponse, &expected)
}

func TestWorklistAnswerIsStored(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()

	page := f.answerRows(path, f.listWorklistRows(path), "customer_not_found")

	expectNoticePage(t, page, http.StatusOK, "1 answer saved", "To answer (0)", "Answered (1)", "Nothing to answer")
	f.expectResponse(sent.request.ID, oapi.InstitutionResponseCustomerNotFound)
	events := selectAuditEvents(f.requester.GetRequest(sent.request.ID), oapi.AuditActionInstitutionResponded)
	testserver.ExpectEqual(t, "institution_responded events", len(events), 1)
}

func TestWorklistAnswerNotifiesRequester(t *testing.T) {
	f := startPushFixture(t)
	_, path := f.startWorklist()
	pushToken := f.requester.RegisterPushToken()

	f.answerRows(path, f.listWorklistRows(path), "customer_not_found").ExpectSuccess()

	expectSubstrings(t, f.waitForEmailTo(f.requester.Email, 2).Text, "Harbour Bank")
	testserver.ExpectEqual(t, "push kind", f.waitForPushes(pushToken, 1)[0].Kind, push.KindInstitutionResponded)
}

func TestWorklistDoubleSubmitStoresOneAnswer(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	rows := f.listWorklistRows(path)
	submit := func() {
		expectNoticePage(t, f.answerRows(path, rows, "contact_required"), http.StatusOK, "1 answer saved")
	}

	testserver.RunConcurrently(submit, submit)

	f.waitForIdleJobs()
	events := selectAuditEvents(f.requester.GetRequest(sent.request.ID), oapi.AuditActionInstitutionResponded)
	testserver.ExpectEqual(t, "institution_responded events", len(events), 1)
	testserver.ExpectEqual(t, "decision and response emails", len(f.SMTP.ListMessagesTo(f.requester.Email)), 2)
}

func TestWorklistKeepsAnswerGivenMeanwhileAndSavesOtherRows(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	other := f.sendNoticeTo(f.bank.Email)
	rows := f.listWorklistRows(path)
	f.respondToNotice(sent.path, "customer_not_found", "")

	page := f.answerRows(path, rows, "updated")

	expectNoticePage(t, page, http.StatusConflict, "1 answer saved", "1 answer was not saved", "Maya Okafor", "Someone answered “Customer not found”")
	f.expectResponse(sent.request.ID, oapi.InstitutionResponseCustomerNotFound)
	f.expectResponse(other.request.ID, oapi.InstitutionResponseUpdated)
}

func TestSameWorklistAnswerKeepsTheNote(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	rows := f.listWorklistRows(path)
	f.respondToNotice(getRowNoticePath(path, rows[0]), "contact_required", "Call us.")

	f.answerRows(path, rows, "contact_required").ExpectSuccess()

	testserver.ExpectEqual(t, "institutionNote", f.getNotification(sent.request.ID).InstitutionNote, new("Call us."))
}

func TestWorklistReportsNoticeReplacedMeanwhile(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	rows := f.listWorklistRows(path)
	correction := f.approveAndSend(prepareFlatCorrection(f.requester, sent.request))

	expectNoticePage(t, f.answerRows(path, rows, "updated"), http.StatusConflict, "A later notice replaced this one", "To answer (1)")
	expectNoResponse(t, f.requester.GetRequest(sent.request.ID))
	expectNoResponse(t, f.requester.GetRequest(correction.ID))
}

func TestWorklistReportsNoticeCancelledMeanwhile(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	rows := f.listWorklistRows(path)
	postCancellation(f.requester, sent.request.ID).ExpectSuccess()

	expectNoticePage(t, f.answerRows(path, rows, "updated"), http.StatusConflict, "The move was cancelled")
}

func TestAnsweredTabCorrectsAnAnswer(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	f.respondToNotice(sent.path, "customer_not_found", "")
	answeredPath := path + "?tab=answered"

	f.answerRows(answeredPath, f.listWorklistRows(answeredPath), "updated").ExpectSuccess()

	f.expectResponse(sent.request.ID, oapi.InstitutionResponseUpdated)
}

func TestRateLimitedWorklistAnswerStaysSelected(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	for range 10 {
		f.respondToNotice(sent.path, "updated", uuid.NewString())
	}
	answeredPath := path + "?tab=answered"

	page := f.answerRows(answeredPath, f.listWorklistRows(answeredPath), "contact_required")

	expectNoticePage(t, page, http.StatusConflict, "Too many attempts", `value="contact_required" selected`)
	f.expectResponse(sent.request.ID, oapi.InstitutionResponseUpdated)
}

func TestWorklistRefusesInvalidSubmits(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	rows := f.listWorklistRows(path)

	expectNoticePage(t, f.answerRows(path, rows, ""), http.StatusUnprocessableEntity, "Nothing was sent")
	expectNoticePage(t, f.answerRows(path, []string{"x"}, "updated"), http.StatusUnprocessableEntity, "Nothing was sent")
	expectNoticePage(t, f.answerRows(path, rows, "acknowledged"), http.StatusConflict, "Choose one of the answers", "To answer (1)")
	expectNoResponse(t, f.requester.GetRequest(sent.request.ID))
}

func TestInvalidNoteUnderWorklistIsKept(t *testing.T) {
	f := startFixture(t)
	_, path := f.startWorklist()

	page := f.respondToNotice(getRowNoticePath(path, f.listWorklistRows(path)[0]), "", "Call us.")

	expectNoticePage(t, page, http.StatusUnprocessableEntity, "Call us.", "Back to all notices")
}

func TestWorklistFraudReportIsAnsweredAndHiddenFromRequester(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()

	expectNoticePage(t, f.answerRows(path, f.listWorklistRows(path), "suspected_fraud"), http.StatusOK, "Answered (1)")

	expectNoticePage(t, f.getNoticePage(path+"?tab=answered"), http.StatusOK, `value="suspected_fraud" selected`)
	expectNoResponse(t, f.requester.GetRequest(sent.request.ID))
	testserver.ExpectEqual(t, "open reports", len(testserver.Decode[oapi.FraudReportPage](f.admin.Get("/admin/fraud-reports")).Items), 1)
}

func TestAcknowledgedCancellationMovesToAnswered(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	postCancellation(f.requester, sent.request.ID).ExpectSuccess()
	f.waitForIdleJobs()
	expected := f.requester.GetRequest(sent.request.ID)

	expectNoticePage(t, f.answerRows(path, f.listWorklistRows(path), "acknowledged"), http.StatusOK, "To answer (0)", "Answered (1)")

	testserver.ExpectEqual(t, "request", f.requester.GetRequest(sent.request.ID), expected)
}

func TestBulkAnswerSkipsCancellationsAndLaterArrivals(t *testing.T) {
	f := startFixture(t)
	cancelled, path := f.startWorklist()
	postCancellation(f.requester, cancelled.request.ID).ExpectSuccess()
	f.waitForIdleJobs()
	listed := f.sendNoticeTo(f.bank.Email)
	rows := f.listWorklistRows(path)
	later := f.sendNoticeTo(f.bank.Email)

	page := f.postNoticeForm(path, url.Values{"row": rows, "answer": {"", ""}, "isRestUpdated": {"true"}})

	expectNoticePage(t, page, http.StatusOK, "1 answer saved", "To answer (2)")
	f.expectResponse(listed.request.ID, oapi.InstitutionResponseUpdated)
	expectNoResponse(t, f.admin.GetReview(later.request.ID))
}
