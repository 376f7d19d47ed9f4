package api_test

import (
	"net/http"
	"testing"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func listProgress(request oapi.RequestDetail) []string {
	var rows []string
	for _, row := range *request.MoveNotifications {
		rows = append(rows, row.InstitutionName+": "+string(row.Progress))
	}
	return rows
}

func TestMoveListsWhatNeedsActionFirst(t *testing.T) {
	f := startFixture(t)
	school, insurer := f.admin.CreateInstitution("Elmfield School"), f.admin.CreateInstitution("Northgate Insurance")
	f.SMTP.SetRecipientMode(insurer.Email, smtpsink.RejectRecipient)
	request := f.admin.ApproveRequest(f.requester.SubmitRequest(f.bank.ID, f.utility.ID, school.ID, insurer.ID).ID)
	f.respondToNotice(getNoticePath(f.getLastEmailTo(f.utility.Email)), "updated", "")
	f.respondToNotice(getNoticePath(f.getLastEmailTo(f.bank.Email)), "customer_not_found", "")

	testserver.ExpectEqual(t, "progress", listProgress(f.requester.GetRequest(request.ID)), []string{
		"Harbour Bank: needs_you", "Northgate Insurance: needs_you", "Elmfield School: waiting", "City Water: done",
	})
}

func TestLaterMoveClosesAnUnansweredNotice(t *testing.T) {
	f := startFixture(t)
	earlier := f.sendNotice()
	f.sendNotice()
	testserver.ExpectEqual(t, "progress", listProgress(f.requester.GetRequest(earlier.request.ID)), []string{"Harbour Bank: closed"})
}

func TestSortedNoticeIsDoneWithoutAConfirmation(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.respondToNotice(sent.path, "contact_required", "Call us.")

	sorted := testserver.Decode[oapi.MoveNotification](f.sendSorted(http.MethodPut, sent.request.ID))

	testserver.ExpectEqual(t, "progress", sorted.Progress, oapi.ProgressDone)
	testserver.ExpectEqual(t, "institutionResponse", sorted.InstitutionResponse, new(oapi.InstitutionResponseContactRequired))
}

func TestMarkingSortedAgainKeepsItsTime(t *testing.T) {
	f := startFixture(t)
	requestID := f.sendNotice().request.ID
	first := testserver.Decode[oapi.MoveNotification](f.sendSorted(http.MethodPut, requestID))
	f.Clock.Advance(time.Hour)
	testserver.ExpectEqual(t, "row", testserver.Decode[oapi.MoveNotification](f.sendSorted(http.MethodPut, requestID)), first)
}

func TestUndoingSortedRestoresTheRow(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.respondToNotice(sent.path, "contact_required", "Call us.")
	expected := f.getMoveNotification(sent.request.ID)

	f.sendSorted(http.MethodPut, sent.request.ID).ExpectSuccess()
	f.sendSorted(http.MethodDelete, sent.request.ID).ExpectSuccess()

	testserver.ExpectEqual(t, "row", f.getMoveNotification(sent.request.ID), expected)
}

func TestNewResponseReopensASortedNotice(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.sendSorted(http.MethodPut, sent.request.ID).ExpectSuccess()
	f.respondToNotice(sent.path, "customer_not_found", "")
	testserver.ExpectEqual(t, "progress", f.getMoveNotification(sent.request.ID).Progress, oapi.ProgressNeedsYou)
}

func TestConfirmedNoticeCannotBeMarkedSorted(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.respondToNotice(sent.path, "updated", "")
	f.sendSorted(http.MethodPut, sent.request.ID).ExpectError(http.StatusConflict, apperror.NoticeConfirmed)
}
