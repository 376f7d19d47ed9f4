package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/push"
	"readdress.app/server/test/testserver"
)

const fraudNote = "Our customer still lives at 9 Quarry Row."

func listFraudReports(admin *testserver.Client) []oapi.FraudReport {
	admin.T.Helper()
	reports := testserver.Decode[oapi.FraudReportPage](admin.Get("/admin/fraud-reports")).Items
	counts := testserver.Decode[oapi.QueueCounts](admin.Get("/admin/requests/counts"))
	testserver.ExpectEqual(admin.T, "fraudReports", counts.FraudReports, new(len(reports)))
	return reports
}

func dismissFraudReport(admin *testserver.Client, report oapi.FraudReport) testserver.Response {
	admin.T.Helper()
	return admin.Post("/admin/fraud-reports/"+report.ID.String()+"/dismiss", nil)
}

func (f fixture) sendReportedNotice() sentNotice {
	f.T.Helper()
	sent := f.sendNotice()
	f.respondToNotice(sent.path, "suspected_fraud", fraudNote)
	return sent
}

// readRequesterData returns the bodies and ETags of the requester's routes, and the export.
func (f fixture) readRequesterData(t *testing.T, requestID uuid.UUID) []string {
	t.Helper()
	f.waitForIdleJobs()
	data := []string{string(downloadExport(t, f.requester)["requests.json"])}
	for _, path := range []string{"/requests", testserver.GetRequestPath(requestID)} {
		response := f.requester.Get(path).ExpectSuccess()
		data = append(data, string(response.Body), response.Header.Get("ETag"))
	}
	return data
}

func TestFraudReportReachesTheAdmins(t *testing.T) {
	f := startPushFixture(t)
	sent := f.sendNotice()
	f.waitForIdleJobs()
	token := f.admin.RegisterPushToken()
	f.respondToNotice(sent.path, "suspected_fraud", fraudNote)

	reports := listFraudReports(f.admin)
	testserver.ExpectEqual(t, "note", reports[0].Note, new(fraudNote))
	testserver.ExpectEqual(t, "the request's reports", *f.admin.GetReview(sent.request.ID).FraudReports, reports)
	testserver.ExpectEqual(t, "pushes", f.waitForPushes(token, 1), []push.Payload{{Kind: push.KindFraudReported, RequestID: sent.request.ID}})
}

func TestFraudReportChangesNothingThatTheRequesterReads(t *testing.T) {
	for _, earlierResponse := range []string{"", "updated", "customer_not_found"} {
		t.Run("earlier response "+earlierResponse, func(t *testing.T) {
			f := startFixture(t)
			sent := f.sendNotice()
			f.respondToNotice(sent.path, earlierResponse, "Thank you.")
			expected := f.readRequesterData(t, sent.request.ID)

			f.Clock.Advance(time.Minute)
			f.respondToNotice(sent.path, "suspected_fraud", fraudNote)
			dismissFraudReport(f.admin, listFraudReports(f.admin)[0]).ExpectSuccess()

			testserver.ExpectEqual(t, "requester's data", f.readRequesterData(t, sent.request.ID), expected)
		})
	}
}

func TestReturningToTheEarlierResponseChangesNothingThatTheRequesterReads(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.respondToNotice(sent.path, "updated", "")
	expected := f.readRequesterData(t, sent.request.ID)

	f.Clock.Advance(time.Minute)
	f.respondToNotice(sent.path, "suspected_fraud", fraudNote)
	f.respondToNotice(sent.path, "updated", "")

	testserver.ExpectEqual(t, "requester's data", f.readRequesterData(t, sent.request.ID), expected)
	testserver.ExpectEqual(t, "isRetracted", listFraudReports(f.admin)[0].IsRetracted, true)
}

func TestReportedNoticeShowsTheUsualReminderTime(t *testing.T) {
	f := startFixture(t)
	sent := f.sendReportedNotice()
	f.sendRemindersAfter(reminderDelay)
	testserver.ExpectEqual(t, "remindedAt", f.getMoveNotification(sent.request.ID).RemindedAt, new(f.Clock.Now()))
}

func TestAdminReadsNoFraudReportOnTheirOwnRequest(t *testing.T) {
	f := startFixture(t)
	f.requester = f.CreateAdmin("Priya Shah")
	sent := f.sendNotice()
	f.sendRemindersAfter(reminderDelay)
	expected := f.requester.GetReview(sent.request.ID)
	f.respondToNotice(sent.path, "suspected_fraud", fraudNote)

	testserver.ExpectEqual(t, "review", f.requester.GetReview(sent.request.ID), expected)
	// A reported notice has no reminder delivery, so its absence must mean nothing.
	testserver.ExpectEqual(t, "delivery count", len(*expected.Notifications[0].Deliveries), 1)
	testserver.ExpectEqual(t, "report count", len(listFraudReports(f.requester)), 0)
	dismissFraudReport(f.requester, listFraudReports(f.admin)[0]).ExpectError(http.StatusNotFound, apperror.NotFound)
}

func TestRequesterGetsNoEventOfAFraudReportEvenAsAnAdmin(t *testing.T) {
	f := startFixture(t)
	f.requester = f.CreateAdmin("Priya Shah")
	sent := f.sendNotice()
	f.waitForIdleJobs()
	f.requester.RegisterPushToken()
	f.admin.RegisterPushToken()
	requesterSocket, adminSocket := f.requester.OpenEventSocket(), f.admin.OpenEventSocket()
	readRequesterEvents := func() (events []oapi.Event) {
		// Events arrive in order, so this one follows every earlier one.
		f.admin.CreateInstitution("Bank " + uuid.NewString())
		for event := requesterSocket.ReadEvent(); event.Type != oapi.EventTypeInstitutionsChanged; event = requesterSocket.ReadEvent() {
			events = append(events, event)
		}
		return events
	}
	readRequesterEvents()

	f.respondToNotice(sent.path, "suspected_fraud", fraudNote)
	adminSocket.WaitForEvent(oapi.EventTypePush)

	testserver.ExpectEqual(t, "events", readRequesterEvents(), nil)
}

func TestRepeatingADismissedReportDoesNotReopenIt(t *testing.T) {
	f := startFixture(t)
	sent := f.sendReportedNotice()
	report := listFraudReports(f.admin)[0]
	for range 2 {
		dismissed := testserver.Decode[oapi.FraudReport](dismissFraudReport(f.admin, report))
		testserver.ExpectEqual(t, "status", dismissed.Status, oapi.FraudReportStatusDismissed)
	}
	f.respondToNotice(sent.path, "suspected_fraud", "")
	testserver.ExpectEqual(t, "report count", len(listFraudReports(f.admin)), 0)
}

func TestNewNoteReopensADismissedReport(t *testing.T) {
	f := startFixture(t)
	sent := f.sendReportedNotice()
	dismissFraudReport(f.admin, listFraudReports(f.admin)[0]).ExpectSuccess()
	f.respondToNotice(sent.path, "suspected_fraud", "The customer has now phoned us.")
	testserver.ExpectEqual(t, "note", listFraudReports(f.admin)[0].Note, new("The customer has now phoned us."))
}

func TestPageKeepsAFraudNoteOutOfTheForm(t *testing.T) {
	f := startFixture(t)
	expectNoticePage(t, f.getNoticePage(f.sendReportedNotice().path), http.StatusOK, "Reported to Readdress", fraudNote, "></textarea>")
}

func TestFormWarnsThatTheNotesReaderIsUnverified(t *testing.T) {
	f := startFixture(t)
	expectNoticePage(t, f.getNoticePage(f.sendNotice().path), http.StatusOK, "We have not verified who will read this note")
}

func TestNewRecipientDoesNotSeeTheReportOfAnEarlierAddress(t *testing.T) {
	f := startFixture(t)
	f.sendReportedNotice()
	correctedEmail := f.correctBankEmail()
	f.revokeMisdirectedNotices(true)
	expectNoSubstrings(t, string(f.getNoticePage(getNoticePath(f.getLastEmailTo(correctedEmail))).ExpectSuccess().Body), fraudNote)
}

func TestAccountDeletionErasesAReportsNoteAndLeavesItOpen(t *testing.T) {
	f := startFixture(t)
	f.sendReportedNotice()
	deleteAccount(f.requester).ExpectSuccess()

	testserver.ExpectEqual(t, "requesterDeleted", listFraudReports(f.admin)[0].RequesterDeleted, true)
	testserver.ExpectEqual(t, "table count", len(findTablesContaining(t, f.Server, fraudNote)), 0)
}
