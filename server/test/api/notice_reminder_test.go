package api_test

import (
	"net/http"
	"testing"
	"time"

	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

func TestUnansweredNoticeGetsOneReminderAfterTheDelay(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.sendRemindersAfter(reminderDelay - time.Minute)
	f.expectBankEmailCount(1)

	f.sendRemindersAfter(time.Minute)
	testserver.ExpectEqual(t, "remindedAt", f.getMoveNotification(sent.request.ID).RemindedAt, new(f.Clock.Now()))
	f.sendRemindersAfter(reminderDelay)
	f.expectBankEmailCount(2)
}

func TestReminderHasItsOwnMessageIDAndBothLinksWork(t *testing.T) {
	f := startFixture(t, testserver.WithEnvironment("NOTICE_REMINDER_DELAY", "2h"))
	sent := f.sendNotice()
	f.sendRemindersAfter(2 * time.Hour)

	reminder := f.waitForEmailTo(f.bank.Email, 2)
	testserver.ExpectEqual(t, "subject", reminder.Subject, "Reminder: "+sent.email.Subject)
	expectNoSubstrings(t, getMessageID(reminder), getMessageID(sent.email))
	f.respondToNotice(getNoticePath(reminder), "updated", "")
	expectNoticePage(t, f.getNoticePage(sent.path), http.StatusOK, "can see this answer")
}

func TestReminderIsSkippedUnlessNoticeAwaitsResponse(t *testing.T) {
	changes := map[string]func(fixture, sentNotice){
		"answered": func(f fixture, sent sentNotice) { f.respondToNotice(sent.path, "contact_required", "") },
		"sorted":   func(f fixture, sent sentNotice) { f.sendSorted(http.MethodPut, sent.request.ID).ExpectSuccess() },
		"revoked":  func(f fixture, sent sentNotice) { f.postNoticeAction(sent.request.ID, "revoke", nil).ExpectSuccess() },
		"bounced":  func(f fixture, sent sentNotice) { f.recordBounce(getMessageID(sent.email)) },
		"reported": func(f fixture, sent sentNotice) { f.respondToNotice(sent.path, "suspected_fraud", "") },
		"deleted":  func(f fixture, _ sentNotice) { deleteAccount(f.requester).ExpectSuccess() },
		"expired":  func(f fixture, _ sentNotice) { f.Clock.Advance(90 * 24 * time.Hour) },
	}
	for name, change := range changes {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			change(f, f.sendNotice())
			f.sendRemindersAfter(reminderDelay)
			f.expectBankEmailCount(1)
		})
	}
}

func TestOnlyTheReplacingNoticeGetsAReminder(t *testing.T) {
	f := startFixture(t)
	f.reissueNotice(f.sendNoticeWithReference().request.ID, correctedReference)
	f.sendRemindersAfter(reminderDelay)

	f.expectBankEmailCount(3)
	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Text, correctedReference)
}

func TestFailedReminderLeavesTheNoticeSent(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	expected := f.requester.GetRequest(sent.request.ID)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Fail)
	f.sendRemindersAfter(reminderDelay)

	testserver.ExpectEqual(t, "request", f.requester.GetRequest(sent.request.ID), expected)
	testserver.ExpectEqual(t, "reminder attempts", (*f.getNotification(sent.request.ID).Deliveries)[1].Attempts, 4)
	f.expectFailedCount(0)
}

func TestBouncedReminderClosesOnlyItsOwnLink(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	expected := f.getMoveNotification(sent.request.ID)
	f.sendRemindersAfter(reminderDelay)
	reminder := f.getLastEmailTo(f.bank.Email)
	f.recordBounce(getMessageID(reminder))

	f.expectClosedLink(getNoticePath(reminder))
	f.expectOpenLink(sent.path)
	testserver.ExpectEqual(t, "row", f.getMoveNotification(sent.request.ID), expected)
	f.expectFailedCount(0)
}

func TestRevocationClosesTheRemindersLink(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.sendRemindersAfter(reminderDelay)
	f.postNoticeAction(sent.request.ID, "revoke", nil).ExpectSuccess()
	f.expectClosedLink(getNoticePath(f.getLastEmailTo(f.bank.Email)))
}

func TestReminderThatIsBeingSentDoesNotBlockAccountDeletion(t *testing.T) {
	f := startFixture(t)
	f.sendNotice()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Hang)
	f.Clock.Advance(reminderDelay)
	testserver.RequireNoError(t, f.Notices.QueueReminders(t.Context()))
	testserver.RequireNoError(t, f.SMTP.WaitForAttempts(testserver.CreateWaitContext(t), f.bank.Email, 2))

	deleteAccount(f.requester).ExpectSuccess()

	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	testserver.ExpectEqual(t, "status of the link", f.getNoticePage(getNoticePath(f.getLastEmailTo(f.bank.Email))).StatusCode, http.StatusGone)
}

func TestQueueRemindersCoversMoreNoticesThanOneBatch(t *testing.T) {
	f := startFixture(t)
	institutionIDs := createInstitutions(f, 17)
	for range 6 {
		f.admin.ApproveRequest(f.CreateUser("Sam Reed").SubmitRequest(institutionIDs...).ID)
	}
	f.waitForIdleJobs()
	f.SMTP.DeleteMessages()
	f.sendRemindersAfter(reminderDelay)
	testserver.ExpectEqual(t, "email count", len(f.SMTP.ListMessages()), 102)
}

func TestNoticeOlderThanDelayAtUpgradeGetsNoReminder(t *testing.T) {
	for age, expectedEmailCount := range map[time.Duration]int{reminderDelay - time.Hour: 2, reminderDelay + time.Hour: 1} {
		t.Run(age.String(), func(t *testing.T) {
			f := startFixture(t)
			f.sendNotice()
			_, err := f.Database.Pool.Exec(t.Context(), "UPDATE notices SET migrated_at = $1", f.Clock.Now().Add(age))
			testserver.RequireNoError(t, err)
			f.sendRemindersAfter(2 * reminderDelay)
			f.expectBankEmailCount(expectedEmailCount)
		})
	}
}

func TestMigrationStartsTheReminderDelayOfOnlyTheLatestNotice(t *testing.T) {
	connection := migrateTwoMoves(t, `
		UPDATE notifications SET status = 'sent', sent_at = now() - interval '2 days', token_expires_at = now() + interval '88 days'`)
	testdatabase.ApplyMigrations(t, connection, 15, 16)
	actual := queryStrings(t, connection, `
		SELECT concat_ws(' ', reference_code, extract(day FROM migrated_at - reminder_delay_started_at)) FROM notices ORDER BY 1`)
	testserver.ExpectEqual(t, "age in days at the upgrade", actual, []string{"RA-1", "RA-2 2"})
}
