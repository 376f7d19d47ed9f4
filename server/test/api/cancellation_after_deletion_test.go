package api_test

import (
	"testing"

	"readdress.app/server/test/smtpsink"
)

func TestAccountDeletionLeavesAFailedCancellationInTheFailedList(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Fail)
	postRecall(f.admin, sent.request.ID).ExpectSuccess()
	f.waitForIdleJobs()
	deleteAccount(f.requester).ExpectSuccess()
	f.expectFailedCount(1)
}

func TestCancellationThatBouncesAfterAccountDeletionJoinsTheFailedList(t *testing.T) {
	f := startFixture(t)
	postRecall(f.admin, f.sendNotice().request.ID).ExpectSuccess()
	cancellation := f.getLastEmailTo(f.bank.Email)
	deleteAccount(f.requester).ExpectSuccess()
	f.recordBounce(getMessageID(cancellation))
	f.expectFailedCount(1)
}
