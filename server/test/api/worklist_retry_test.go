package api_test

import (
	"html"
	"net/http"
	"net/url"
	"regexp"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/notice"
	"readdress.app/server/test/testserver"
)

var hiddenFieldPattern = regexp.MustCompile(`<input type="hidden" name="([^"]*)" value="([^"]*)">`)

// submitWithNewLink posts the form of page, which was served at path, with newLink pasted into it.
func (f fixture) submitWithNewLink(path string, page testserver.Response, newLink string) testserver.Response {
	f.T.Helper()
	form := url.Values{"newLink": {newLink}}
	for _, match := range hiddenFieldPattern.FindAllStringSubmatch(string(page.Body), -1) {
		form.Add(match[1], html.UnescapeString(match[2]))
	}
	return f.postNoticeForm(path, form)
}

// answerExpiredWorklist returns the page that refuses the answer "contact_required" because the link has expired.
func (f fixture) answerExpiredWorklist(path string) testserver.Response {
	f.T.Helper()
	rows := f.listWorklistRows(path)
	f.Clock.Advance(notice.WorklistLifetime)
	return f.answerRows(path, rows, "contact_required")
}

func TestAnswersToExpiredWorklistAreSentWithNewLink(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	expiredPage := f.answerExpiredWorklist(path)
	newPath := f.requestWorklist(sent.path, f.bank.Email)

	page := f.submitWithNewLink(path, expiredPage, "https://filter.example.com/?url="+url.QueryEscape(newPath))

	expectNoticePage(t, page, http.StatusOK, "1 answer saved", newPath)
	f.expectResponse(sent.request.ID, oapi.InstitutionResponseContactRequired)
}

func TestWrongNewLinkKeepsTheAnswers(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()

	page := f.submitWithNewLink(path, f.answerExpiredWorklist(path), sent.path)

	expectNoticePage(t, page, http.StatusGone, "Paste the link", `name="answer" value="contact_required"`)
	expectNoResponse(t, f.requester.GetRequest(sent.request.ID))
}

func TestNoteUnderExpiredWorklistIsSentWithNewLink(t *testing.T) {
	f := startFixture(t)
	sent, path := f.startWorklist()
	noticePath := getRowNoticePath(path, f.listWorklistRows(path)[0])
	f.Clock.Advance(notice.WorklistLifetime)
	expiredPage := f.respondToNotice(noticePath, "contact_required", "Call us.")

	f.submitWithNewLink(noticePath, expiredPage, f.requestWorklist(sent.path, f.bank.Email))

	testserver.ExpectEqual(t, "institutionNote", f.getNotification(sent.request.ID).InstitutionNote, new("Call us."))
}
