package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// submitFlatCorrection submits a correction of request from Flat 2 to Flat 8.
func (f fixture) submitFlatCorrection(request oapi.RequestDetail) oapi.RequestDetail {
	f.T.Helper()
	submission := f.requester.PrepareSubmission()
	submission.InstitutionIDs, submission.CorrectsRequestID = []uuid.UUID{}, &request.ID
	submission.NewAddress.Line2, submission.EffectiveDate = new("Flat 8"), request.EffectiveDate
	return f.requester.Submit(submission)
}

func TestACorrectionNamesTheEarlierReferenceCodeAndWhatChanged(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	correction := f.admin.ApproveRequest(f.submitFlatCorrection(sent.request).ID)

	email := f.waitForEmailTo(f.bank.Email, 2)
	expectSubstrings(t, email.Subject, "Correction", correction.ReferenceCode)
	for _, content := range []string{email.Text, string(f.getNoticePage(getNoticePath(email)).Body)} {
		expectSubstrings(t, content, sent.request.ReferenceCode, "Was: 48 Alder Grove, Flat 2", "Now: 48 Alder Grove, Flat 8")
		testserver.ExpectEqual(t, "difference count", strings.Count(content, "Was: "), 1)
	}
}

func TestACorrectedNoticesPageDoesNotRevealTheLaterAddress(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.admin.ApproveRequest(f.submitFlatCorrection(sent.request).ID)

	page := f.getNoticePage(sent.path)
	expectNoticePage(t, page, http.StatusOK, "This notice was replaced")
	expectNoSubstrings(t, string(page.Body), "Flat 8", "Genuine")
}

func TestEveryRequestOfAMoveShowsItsLatestNotices(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.respondToNotice(sent.path, "updated", "")
	correction := f.admin.ApproveRequest(f.submitFlatCorrection(sent.request).ID)
	f.waitForIdleJobs()

	row := f.getMoveNotification(sent.request.ID)
	testserver.ExpectEqual(t, "row", f.getMoveNotification(correction.ID), row)
	testserver.ExpectEqual(t, "kind", row.Kind, new(oapi.NoticeKindCorrection))
	testserver.ExpectEqual(t, "progress", row.Progress, oapi.ProgressWaiting)
}

func TestACorrectionKeepsAReferenceThatWasReissuedDuringItsReview(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()
	correction := f.submitFlatCorrection(sent.request)
	f.reissueNotice(sent.request.ID, correctedReference)
	f.admin.ApproveRequest(correction.ID)

	row := f.getMoveNotification(correction.ID)
	testserver.ExpectEqual(t, "customerReference", row.CustomerReference, new(correctedReference))
	testserver.ExpectEqual(t, "reissuesLeft", row.ReissuesLeft, 1)
}

func TestAnInstitutionThatNeverGotTheNoticeGetsNoCorrectionButTheNewAddress(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.RejectRecipient)
	f.admin.ApproveRequest(f.submitFlatCorrection(f.requester.GetRequest(failed.RequestID)).ID)

	email := f.getLastEmailTo(f.bank.Email)
	expectSubstrings(t, email.Text, "Flat 8")
	expectNoSubstrings(t, email.Subject+email.Text, "Correction", "Flat 2")
}

func TestTheReissueOfAFailedCorrectionIsACorrection(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.RejectRecipient)
	correction := f.admin.ApproveRequest(f.submitFlatCorrection(sent.request).ID)
	f.waitForIdleJobs()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.reissueNotice(correction.ID, correctedReference)

	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Subject, "Correction")
}
