package api_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestWorklistLinkGoesOnlyToTheRegisteredAddress(t *testing.T) {
	f := startFixture(t)
	sent, otherEmail := f.sendNotice(), testserver.GenerateEmail()
	expectNoticePage(t, f.getNoticePage(sent.path), http.StatusOK, "See all your notices")

	page := f.postNoticeForm(sent.path+"/worklist-link", url.Values{"email": {otherEmail}})

	expectNoticePage(t, page, http.StatusOK, "Check your inbox")
	expectNoSubstrings(t, string(page.Body), "/worklists/", f.bank.Email)
	expectSubstrings(t, f.waitForEmailTo(f.bank.Email, 2).Text, "/worklists/", "8 hours")
	testserver.ExpectEqual(t, "emails to another address", len(f.SMTP.ListMessagesTo(otherEmail)), 0)
}

func TestGetOfWorklistLinkSendsNoEmail(t *testing.T) {
	f := startFixture(t)
	f.expectOpenLink(f.sendNotice().path + "/worklist-link")
	f.expectBankEmailCount(1)
}

func TestNoticeAndWorklistTokensAreNotInterchangeable(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()

	f.expectWorklistStatus("/worklists/"+sent.getToken(), f.listWorklistRows(path)[0], http.StatusNotFound)
	f.expectClosedLink(strings.Replace(path, "/worklists/", "/notices/", 1))
}

func TestWorklistDisclosesNoNoticeToken(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()

	noticePage := f.getNoticePage(getRowNoticePath(path, f.listWorklistRows(path)[0])).ExpectSuccess()

	expectNoSubstrings(t, f.readWholeWorklist(path)+string(noticePage.Body), sent.getToken())
}

func TestNoticeAtEarlierAddressSendsNoWorklistLink(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	currentEmail := f.correctBankEmail()

	expectNoSubstrings(t, string(f.getNoticePage(sent.path).ExpectSuccess().Body), "See all your notices")
	expectNoticePage(t, f.postWorklistLink(sent.path), http.StatusForbidden, "No link was sent")
	f.expectBankEmailCount(1)
	testserver.ExpectEqual(t, "emails to the current address", len(f.SMTP.ListMessagesTo(currentEmail)), 0)
}

func TestUnlistedNoticeSendsNoWorklistLink(t *testing.T) {
	f := startFixture(t)
	shared := testserver.Decode[oapi.SharedNotice](f.sendUnlistedAction(http.MethodPost, "share", f.approveUnlisted("Harbour Bank Ltd").ID))

	expectNoticePage(t, f.postWorklistLink(noticePathPattern.FindString(shared.URL)), http.StatusForbidden, "No link was sent")
}

func TestRevokedNoticeSendsNoWorklistLink(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.postNoticeAction(sent.request.ID, "revoke", oapi.NotificationRevocation{}).ExpectSuccess()

	testserver.ExpectEqual(t, "status", f.postWorklistLink(sent.path).StatusCode, http.StatusNotFound)
	f.expectBankEmailCount(1)
}

func TestWorklistLinksAreLimitedPerNoticeAndInstitution(t *testing.T) {
	f := startFixture(t)
	noticePaths := []string{f.sendNotice().path, f.sendNoticeTo(f.bank.Email).path, f.sendNoticeTo(f.bank.Email).path}

	for _, path := range noticePaths[:2] {
		for range 5 {
			f.postWorklistLink(path).ExpectSuccess()
		}
		expectNoticePage(t, f.postWorklistLink(path), http.StatusTooManyRequests, "24 hours", "still works")
	}

	expectNoticePage(t, f.postWorklistLink(noticePaths[2]), http.StatusTooManyRequests, "1 hour")
	f.expectBankEmailCount(len(noticePaths) + 10)
}

func TestRefusedWorklistEmailIsReportedAndCanBeRetried(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Fail)
	for range 5 {
		expectNoticePage(t, f.postWorklistLink(sent.path), http.StatusServiceUnavailable, "could not send the email")
	}
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)

	f.expectOpenLink(f.requestWorklist(sent.path, f.bank.Email))
}

func TestWorklistRoundsTimeLeftToNearestHour(t *testing.T) {
	f := startFixture(t)
	_, path := f.startWorklist()

	f.Clock.Advance(time.Minute)

	expectNoticePage(t, f.getNoticePage(path), http.StatusOK, "about another 8 hours")
}

func TestWorklistExpiresAfterEightHours(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	f.Clock.Advance(8*time.Hour - time.Minute)
	expectNoticePage(t, f.getNoticePage(path), http.StatusOK, "another 1 minute")
	row := f.listWorklistRows(path)[0]

	f.Clock.Advance(time.Minute)

	f.expectWorklistStatus(path, row, http.StatusGone)
	expectNoResponse(t, f.requester.GetRequest(sent.request.ID))
}

func TestWorklistStaysClosedAfterAddressIsChangedBack(t *testing.T) {
	f := startFixture(t)
	_, path := f.startWorklist()
	row := f.listWorklistRows(path)[0]

	f.correctBankEmail()
	f.expectWorklistStatus(path, row, http.StatusNotFound)

	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Email: &f.bank.Email})
	f.expectClosedLink(path)
}

func TestUnknownWorklistTokensShareTheNoticeLimit(t *testing.T) {
	f := startFixture(t)
	_, path := f.startWorklist()
	for range 10 {
		f.expectClosedLink("/notices/unknown")
	}

	expectNoticePage(t, f.getNoticePage("/worklists/unknown"), http.StatusTooManyRequests, "Too many attempts")
	f.expectOpenLink(path)
}

func TestWorklistHasTheNoticePageHeaders(t *testing.T) {
	f := startFixture(t)
	_, path := f.startWorklist()

	for _, suffix := range []string{"", "/notices.csv"} {
		header := f.getNoticePage(path + suffix).ExpectSuccess().Header
		testserver.ExpectEqual(t, "Cache-Control", header.Get("Cache-Control"), "no-store")
		testserver.ExpectEqual(t, "Referrer-Policy", header.Get("Referrer-Policy"), "no-referrer")
		expectSubstrings(t, header.Get("Content-Security-Policy"), "default-src 'none'")
	}
}

func TestWorklistTokenIsNotLogged(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	f.readWholeWorklist(path)
	f.answerRows(path, f.listWorklistRows(path), "updated").ExpectSuccess()
	f.getNoticePage(path + "/unknown")

	expectSubstrings(t, f.ReadLog(), "/worklists/{worklistToken}")
	expectNoSubstrings(t, f.ReadLog(), strings.TrimPrefix(path, "/worklists/"), sent.getToken())
}
