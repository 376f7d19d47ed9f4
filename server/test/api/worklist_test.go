package api_test

import (
	"html"
	"net/http"
	"slices"
	"strings"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func TestWorklistListsTheNoticeWithoutContactDetails(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()

	page := f.getNoticePage(f.requestWorklist(sent.path, f.bank.Email))

	expectNoticePage(t, page, http.StatusOK, "Notices for Harbour Bank", "To answer (1)", "Answered (0)", "Maya Okafor",
		mistypedReference, sent.request.ReferenceCode, sent.request.CurrentAddress.Line1, sent.request.NewAddress.Line1)
	expectNoSubstrings(t, string(page.Body), f.requester.Email)
	expectNoResponse(t, f.requester.GetRequest(sent.request.ID))
}

func TestWorklistReachesNothingOfAnotherInstitutionAtTheSameAddress(t *testing.T) {
	f := startFixture(t)
	f.patchInstitution(f.utility.ID, oapi.InstitutionUpdate{Email: &f.bank.Email})
	_, path := f.startWorklist()
	other := f.admin.ApproveRequest(f.CreateUser("Sam Reed").SubmitRequest(f.utility.ID).ID)
	otherRow := f.listWorklistRows(f.requestWorklist(getNoticePath(f.getLastEmailTo(f.bank.Email)), f.bank.Email))[0]

	submitted := f.answerRows(path, []string{otherRow}, "updated")

	expectNoticePage(t, submitted, http.StatusConflict, "1 answer was not saved")
	expectNoSubstrings(t, f.readWholeWorklist(path)+string(submitted.Body), "Sam Reed")
	f.expectClosedLink(getRowNoticePath(path, otherRow))
	testserver.ExpectEqual(t, "status", f.respondToNotice(getRowNoticePath(path, otherRow), "updated", "").StatusCode, http.StatusNotFound)
	expectNoResponse(t, f.admin.GetReview(other.ID))
}

func TestWorklistOmitsNoticesOfEarlierAddressUntilResent(t *testing.T) {
	f := startFixture(t)
	earlier, earlierPath := f.startWorklist()
	earlierRow := f.listWorklistRows(earlierPath)[0]
	currentEmail := f.correctBankEmail()
	path := f.requestWorklist(f.sendNoticeTo(currentEmail).path, currentEmail)

	expectNoSubstrings(t, f.readWholeWorklist(path), "Maya Okafor")
	f.expectClosedLink(getRowNoticePath(path, earlierRow))

	f.postNoticeAction(earlier.request.ID, "resend", oapi.Resend{}).ExpectSuccess()
	f.waitForIdleJobs()
	expectSubstrings(t, f.readWholeWorklist(path), "Maya Okafor")
}

func TestWorklistOmitsUndeliveredNotice(t *testing.T) {
	f := startFixture(t)
	_, path := f.startWorklist()
	failed := f.failNoticeTo(f.bank)

	expectNoSubstrings(t, f.readWholeWorklist(path), "Sam Reed")
	f.expectClosedLink(getRowNoticePath(path, failed.ID.String()))
}

func TestWorklistDropsNoticeWhoseLinkIsClosed(t *testing.T) {
	for name, closeLink := range map[string]func(fixture, sentNotice){
		"revoked": func(f fixture, sent sentNotice) {
			f.postNoticeAction(sent.request.ID, "revoke", oapi.NotificationRevocation{}).ExpectSuccess()
		},
		"bounced":         func(f fixture, sent sentNotice) { f.recordBounce(getMessageID(sent.email)) },
		"account deleted": func(f fixture, _ sentNotice) { f.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess() },
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			sent, path := f.startWorklist()
			rows := f.listWorklistRows(path)

			closeLink(f, sent)

			submitted := f.answerRows(path, rows, "updated")
			expectNoticePage(t, submitted, http.StatusConflict, sent.request.ReferenceCode, "can no longer be read or answered")
			expectNoSubstrings(t, f.readWholeWorklist(path)+string(submitted.Body), "Maya Okafor", sent.request.NewAddress.Line1)
			f.expectClosedLink(getRowNoticePath(path, rows[0]))
		})
	}
}

func TestWorklistDropsExpiredNotice(t *testing.T) {
	f := startFixture(t)
	expired := f.sendNotice()
	f = f.advanceDays(90)

	path := f.requestWorklist(f.sendNoticeTo(f.bank.Email).path, f.bank.Email)

	expectNoSubstrings(t, f.readWholeWorklist(path), "Maya Okafor")
	f.expectClosedLink(getRowNoticePath(path, f.getNotification(expired.request.ID).ID.String()))
}

func TestWorklistShowsCorrectionInsteadOfReplacedNotice(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	replacedRow := f.listWorklistRows(path)[0]

	f.approveAndSend(prepareFlatCorrection(f.requester, sent.request))

	expectNoticePage(t, f.getNoticePage(path), http.StatusOK, "To answer (1)", "Correction", "Flat 8")
	replaced := f.getNoticePage(getRowNoticePath(path, replacedRow))
	expectNoticePage(t, replaced, http.StatusOK, "This notice was replaced")
	expectNoSubstrings(t, string(replaced.Body), sent.request.NewAddress.Line1)
}

func TestWorklistShowsCancellationWithoutAddresses(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()

	postCancellation(f.requester, sent.request.ID).ExpectSuccess()
	f.waitForIdleJobs()

	content := f.readWholeWorklist(path)
	expectSubstrings(t, content, "To answer (1)", "Cancelled", "Disregard notice "+sent.request.ReferenceCode)
	expectNoSubstrings(t, content, sent.request.NewAddress.Line1, sent.request.CurrentAddress.Line1)
}

func TestWorklistShowsRecallOfDeletedAccountWithoutName(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	f.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess()

	postRecall(f.admin, sent.request.ID).ExpectSuccess()
	f.waitForIdleJobs()

	content := f.readWholeWorklist(path)
	expectSubstrings(t, content, "Disregard notice "+sent.request.ReferenceCode, sent.request.ReferenceCode+",cancellation,")
	expectNoSubstrings(t, content, "Maya Okafor", "Deleted", recallNote, sent.request.NewAddress.Line1)
}

func TestWorklistPagesCoverEveryNoticeOnce(t *testing.T) {
	f := startFixture(t)
	_, path := f.startWorklist()
	f.copyNotices(149)

	firstPage := f.getNoticePage(path)
	nextPath := html.UnescapeString(string(nextPagePattern.FindSubmatch(firstPage.Body)[1]))

	firstRows, nextRows := f.listWorklistRows(path), f.listWorklistRows(nextPath)
	expectNoticePage(t, firstPage, http.StatusOK, "To answer (150)")
	testserver.ExpectEqual(t, "rows of the first page", len(firstRows), 100)
	testserver.ExpectEqual(t, "rows of the next page", len(nextRows), 50)
	testserver.ExpectEqual(t, "distinct rows", len(slices.Compact(slices.Sorted(slices.Values(append(firstRows, nextRows...))))), 150)
}

func TestWorklistCapsItsCountButNotItsCSV(t *testing.T) {
	f := startFixture(t)
	_, path := f.startWorklist()
	f.copyNotices(1200)

	expectSubstrings(t, html.UnescapeString(string(f.getNoticePage(path).Body)), "To answer (1000+)")
	testserver.ExpectEqual(t, "CSV rows", len(f.downloadWorklist(path)), 1201)
}

func TestInvalidWorklistCursorShowsTheFirstPage(t *testing.T) {
	f := startFixture(t)
	_, path := f.startWorklist()

	testserver.ExpectEqual(t, "rows", f.listWorklistRows(path+"?cursor=x"), f.listWorklistRows(path))
}

func TestWorklistQueryCountDoesNotGrowWithRows(t *testing.T) {
	f, counter := startCountingFixture(t)
	_, path := f.startWorklist()
	expected := counter.countQueries(t, func() { f.expectOpenLink(path) })

	f.copyNotices(30)

	testserver.ExpectEqual(t, "queryCount", counter.countQueries(t, func() { f.expectOpenLink(path) }), expected)
}

func TestWorklistCSVHasOneRowPerPerson(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.HouseholdMembers = []oapi.HouseholdMember{createMember("Dev Muñoz", f.bank.ID, "4471")}
	sent := f.sendNoticeFor(submission)

	rows := f.downloadWorklist(f.requestWorklist(sent.path, f.bank.Email))

	testserver.ExpectEqual(t, "row count", len(rows), 2)
	testserver.ExpectEqual(t, "first fullName", rows[0]["fullName"], "Maya Okafor")
	for column, expected := range map[string]string{
		"referenceCode": sent.request.ReferenceCode, "kind": "original", "fullName": "Dev Muñoz", "customerReference": "4471",
		"requesterName": "Maya Okafor", "effectiveDate": submission.EffectiveDate, "institutionResponse": "",
		"newAddress.line1": submission.NewAddress.Line1, "newAddress.city": submission.NewAddress.City,
		"currentAddress.line1": submission.CurrentAddress.Line1, "currentAddress.country": submission.CurrentAddress.Country,
	} {
		testserver.ExpectEqual(t, column, rows[1][column], expected)
	}
}

func TestWorklistKeepsUserTextAsText(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): "00482211"}
	submission.NewAddress.Line1, submission.NewAddress.Line2 = "=1+1", new(`<b>Flat "2", rear</b>`)
	path := f.requestWorklist(f.sendNoticeFor(submission).path, f.bank.Email)

	row := f.downloadWorklist(path)[0]

	testserver.ExpectEqual(t, "customerReference", row["customerReference"], "'00482211")
	testserver.ExpectEqual(t, "newAddress.line1", row["newAddress.line1"], "'=1+1")
	testserver.ExpectEqual(t, "newAddress.line2", row["newAddress.line2"], *submission.NewAddress.Line2)
	expectNoticePage(t, f.getNoticePage(path), http.StatusOK, "&lt;b&gt;Flat")
}

func TestRawWorklistCSVHasExactValues(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): "00482211"}
	submission.NewAddress.Line1, submission.NewAddress.City = "=1;+1", "'s-Hertogenbosch"
	path := f.requestWorklist(f.sendNoticeFor(submission).path, f.bank.Email)

	content := f.getNoticePage(path + "/notices.csv?raw=true").ExpectSuccess().Body

	expectSubstrings(t, string(content), ",00482211,", ",=1;+1,", ",'s-Hertogenbosch,")
}

func TestWorklistRowEscapesEveryUserText(t *testing.T) {
	f := startFixture(t)
	const markup = `"><i>`
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.HouseholdMembers = []oapi.HouseholdMember{createMember("Dev "+markup, f.bank.ID, markup)}
	submission.NewAddress.City, submission.CurrentAddress.City = "Bath "+markup, "Hull "+markup
	sent := f.sendNoticeFor(submission)
	f.respondToNotice(sent.path, "contact_required", markup)

	page := string(f.getNoticePage(f.requestWorklist(sent.path, f.bank.Email) + "?tab=answered").Body)

	testserver.ExpectEqual(t, "unescaped values", strings.Count(page, "<i>"), 0)
	// The name is in the link and in the select's label.
	testserver.ExpectEqual(t, "escaped values", strings.Count(page, html.EscapeString(markup)), 6)
}

func TestWorklistOmitsPersonWithLaterNotice(t *testing.T) {
	f := startFixture(t)
	path := f.requestWorklist(f.sendNoticeFor(f.prepareBankMove("1 First Street", true, true)).path, f.bank.Email)

	f.approveAndSend(f.prepareBankMove("2 Second Street", true, false))

	rows := f.downloadWorklist(path)
	testserver.ExpectEqual(t, "row count", len(rows), 2)
	for _, row := range rows {
		testserver.ExpectEqual(t, row["fullName"]+" has the later address", row["newAddress.line1"] == "2 Second Street", row["fullName"] == "Maya Okafor")
	}
}
