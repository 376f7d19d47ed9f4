//go:build extended

package faults_test

import (
	"testing"
	"time"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestRelayThatClosesAfterAcceptingGetsOneEmail(t *testing.T) {
	d := startDeployment(t)

	requestID := d.approveRequestWithMode(smtpsink.CloseAfterAccepting)

	d.expectSentOnce(requestID)
}

func TestRelayThatClosesBeforeItsReplyGetsTheSameMessageIDEachTime(t *testing.T) {
	d := startDeployment(t)

	notification := d.waitForOutcome(d.approveRequestWithMode(smtpsink.CloseBeforeReply))

	testserver.ExpectEqual(t, "failure cause", notification.FailureCause, new(oapi.FailureCauseInterrupted))
	countByMessageID := map[string]int{}
	for _, message := range d.smtp.ListMessagesTo(d.bank.Email) {
		countByMessageID[message.Header.Get("Message-ID")]++
	}
	testserver.ExpectEqual(t, "number of Message-IDs", len(countByMessageID), 1)
	testserver.ExpectEqual(t, "attempts", notification.Attempts, 4)
}

func TestHangingRelayDoesNotBlockTheAPI(t *testing.T) {
	d := startDeployment(t)
	requestID := d.approveRequestWithMode(smtpsink.Hang)

	testserver.ExpectEqual(t, "status", d.requester.SubmitRequest(d.bank.ID).Status, oapi.RequestStatusPending)

	d.smtp.ResetModes()
	d.expectSentOnce(requestID)
}

func TestHangingRelayTimesOutAndIsRetried(t *testing.T) {
	if !*isLongMode {
		t.Skip("the send timeout is 2 minutes; run with -long")
	}
	d := startDeployment(t)
	requestID := d.approveRequestWithMode(smtpsink.Hang)

	testserver.WaitUntilWithTimeout(t, "the second attempt starts", 5*time.Minute, func() bool {
		return d.smtp.CountAttempts(d.bank.Email) == 2
	})

	d.smtp.ResetModes()
	testserver.ExpectEqual(t, "attempts", d.expectSentOnce(requestID).Attempts, 2)
}
