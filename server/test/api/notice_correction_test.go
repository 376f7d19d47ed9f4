package api_test

import (
	"net/http"
	"strings"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestCorrectionNamesTheEarlierReferenceCodeAndWhatChanged(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	correction := f.approveSubmission(prepareFlatCorrection(f.requester, sent.request))

	email := f.waitForEmailTo(f.bank.Email, 2)
	expectSubstrings(t, email.Subject, "Correction", correction.ReferenceCode)
	for _, content := range []string{email.Text, string(f.getNoticePage(getNoticePath(email)).Body)} {
		expectSubstrings(t, content, sent.request.ReferenceCode, "Was: 48 Alder Grove, Flat 2", "Now: 48 Alder Grove, Flat 8")
		testserver.ExpectEqual(t, "difference count", strings.Count(content, "Was: "), 1)
	}
}

func TestCorrectedNoticesPageDoesNotRevealTheLaterAddress(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.approveSubmission(prepareFlatCorrection(f.requester, sent.request))

	page := f.getNoticePage(sent.path)
	expectNoticePage(t, page, http.StatusOK, "This notice was replaced")
	expectNoSubstrings(t, string(page.Body), "Flat 8", "Genuine")
}

func TestEveryRequestOfAMoveShowsItsLatestNotices(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.respondToNotice(sent.path, "updated", "")
	correction := f.approveSubmission(prepareFlatCorrection(f.requester, sent.request))
	f.waitForIdleJobs()

	row := f.getMoveNotification(sent.request.ID)
	testserver.ExpectEqual(t, "row", f.getMoveNotification(correction.ID), row)
	testserver.ExpectEqual(t, "kind", row.Kind, new(oapi.NoticeKindCorrection))
	testserver.ExpectEqual(t, "progress", row.Progress, oapi.ProgressWaiting)
}

func TestCorrectionKeepsAReferenceThatWasReissuedDuringItsReview(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()
	correction := f.requester.Submit(prepareFlatCorrection(f.requester, sent.request))
	f.reissueNotice(sent.request.ID, correctedReference)
	f.admin.ApproveRequest(correction.ID)

	row := f.getMoveNotification(correction.ID)
	testserver.ExpectEqual(t, "customerReference", row.CustomerReference, new(correctedReference))
	testserver.ExpectEqual(t, "reissuesLeft", row.ReissuesLeft, 1)
}

func TestCorrectionOfUndeliveredNoticeIsSentAsNewNotice(t *testing.T) {
	f := startFixture(t)
	failed := f.failNotice(smtpsink.RejectRecipient)
	f.approveSubmission(prepareFlatCorrection(f.requester, f.requester.GetRequest(failed.RequestID)))

	email := f.getLastEmailTo(f.bank.Email)
	expectSubstrings(t, email.Text, "Flat 8")
	expectNoSubstrings(t, email.Subject+email.Text, "Correction", "Flat 2")
}

func TestReissueOfAFailedCorrectionIsACorrection(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.RejectRecipient)
	correction := f.approveSubmission(prepareFlatCorrection(f.requester, sent.request))
	f.waitForIdleJobs()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.reissueNotice(correction.ID, correctedReference)

	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Subject, "Correction")
}
