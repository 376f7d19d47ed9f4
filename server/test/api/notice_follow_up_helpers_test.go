package api_test

import (
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

const (
	mistypedReference  = "12345687"
	correctedReference = "12345678"
	reminderDelay      = 168 * time.Hour
)

// sendNoticeWithReference sends the bank a notice with mistypedReference.
func (f fixture) sendNoticeWithReference() sentNotice {
	f.T.Helper()
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): mistypedReference}
	return f.sendNoticeFor(submission)
}

// getMoveNotification returns the requester's view of the first row of the request's move.
func (f fixture) getMoveNotification(requestID uuid.UUID) oapi.MoveNotification {
	f.T.Helper()
	return (*f.requester.GetRequest(requestID).MoveNotifications)[0]
}

func (f fixture) postReissue(noticeID uuid.UUID, customerReference string) testserver.Response {
	f.T.Helper()
	return f.requester.Post("/notifications/"+noticeID.String()+"/reissue", oapi.Reissue{CustomerReference: customerReference})
}

// reissueNotice reissues the request's only notice, and waits for the emails.
func (f fixture) reissueNotice(requestID uuid.UUID, customerReference string) oapi.MoveNotification {
	f.T.Helper()
	reissued := testserver.Decode[oapi.MoveNotification](f.postReissue(f.getMoveNotification(requestID).ID, customerReference))
	f.waitForIdleJobs()
	return reissued
}

// sendSorted sends PUT or DELETE for the request's only notice.
func (f fixture) sendSorted(method string, requestID uuid.UUID) testserver.Response {
	f.T.Helper()
	return f.requester.Send(method, "/notifications/"+f.getMoveNotification(requestID).ID.String()+"/sorted", nil)
}

// sendRemindersAfter advances the clock, runs the reminder job, and waits for the emails.
func (f fixture) sendRemindersAfter(duration time.Duration) {
	f.T.Helper()
	f.Clock.Advance(duration)
	testserver.RequireNoError(f.T, f.Notices.QueueReminders(f.T.Context()))
	f.waitForIdleJobs()
}

// expectBankEmailCount waits for the queued emails first.
func (f fixture) expectBankEmailCount(expected int) {
	f.T.Helper()
	f.waitForIdleJobs()
	testserver.ExpectEqual(f.T, "email count", len(f.SMTP.ListMessagesTo(f.bank.Email)), expected)
}

func (f fixture) getLastEmailTo(recipient string) smtpsink.Message {
	f.T.Helper()
	f.waitForIdleJobs()
	return f.waitForEmailTo(recipient, max(1, len(f.SMTP.ListMessagesTo(recipient))))
}

func getNoticePath(email smtpsink.Message) string { return noticePathPattern.FindString(email.Text) }
