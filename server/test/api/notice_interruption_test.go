package api_test

import (
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
)

// interruptNotice returns a request whose notice the relay kept without confirming it.
func (f fixture) interruptNotice() oapi.RequestDetail {
	f.T.Helper()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.CloseBeforeReply)
	request := f.approveRequestToBank()
	f.waitForDelivery(request.ID, oapi.NotificationStatusFailed)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	return request
}

func TestInterruptedNoticeGetsACancellation(t *testing.T) {
	f := startFixture(t)
	request := f.interruptNotice()
	postCancellation(f.requester, request.ID).ExpectSuccess()
	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Subject, "Cancelled", request.ReferenceCode)
}

func TestInterruptedNoticeGetsACorrection(t *testing.T) {
	f := startFixture(t)
	f.approveSubmission(prepareFlatCorrection(f.requester, f.interruptNotice()))
	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Subject, "Correction")
}
