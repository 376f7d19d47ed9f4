package api_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

var updatedAnswer = oapi.NoticeAnswer{InstitutionResponse: oapi.NoticeAnswerKindUpdated}

func TestNoticeJSONHasTheFieldsOfThePage(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNoticeWithReference()

	response := f.createJSONClient().Get(sent.path)

	actual := testserver.Decode[oapi.InstitutionNotice](response)
	testserver.ExpectEqual(t, "referenceCode", actual.ReferenceCode, sent.request.ReferenceCode)
	testserver.ExpectEqual(t, "people", actual.People, []oapi.NoticePerson{{FullName: "Maya Okafor", IsRequester: true, CustomerReference: new(mistypedReference)}})
	testserver.ExpectEqual(t, "currentAddress", actual.CurrentAddress, &sent.request.CurrentAddress)
	testserver.ExpectEqual(t, "newAddress", actual.NewAddress, &sent.request.NewAddress)
	testserver.ExpectEqual(t, "effectiveDate", actual.EffectiveDate, &sent.request.EffectiveDate)
	testserver.ExpectEqual(t, "isAnswerable", actual.IsAnswerable, true)
	testserver.ExpectEqual(t, "Vary", response.Header.Get("Vary"), "Accept")
	expectNoSubstrings(t, string(response.Body), f.requester.Email, f.bank.Email, "institutionResponse")
}

func TestRepeatedJSONAnswerIsStoredOnce(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	answer := oapi.NoticeAnswer{InstitutionResponse: oapi.NoticeAnswerKindContactRequired, InstitutionNote: "Call us."}

	f.createJSONClient().Post(sent.path, answer).ExpectSuccess()
	actual := testserver.Decode[oapi.InstitutionNotice](f.createJSONClient().Post(sent.path, answer))

	testserver.ExpectEqual(t, "institutionResponse", actual.InstitutionResponse, &answer.InstitutionResponse)
	request := f.requester.GetRequest(sent.request.ID)
	testserver.ExpectEqual(t, "institutionNote", request.Notifications[0].InstitutionNote, &answer.InstitutionNote)
	testserver.ExpectEqual(t, "institution_responded events", len(selectAuditEvents(request, oapi.AuditActionInstitutionResponded)), 1)
}

func TestFormAnswerWorksWhileAcceptingJSON(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()

	f.createJSONClient().PostForm(sent.path, url.Values{"institutionResponse": {"updated"}}).ExpectSuccess()

	f.expectResponse(sent.request.ID, oapi.InstitutionResponseUpdated)
}

func TestInvalidJSONAnswerIsRefused(t *testing.T) {
	f := startFixture(t)
	sent, client := f.sendNotice(), f.createJSONClient()

	client.Post(sent.path, oapi.NoticeAnswer{InstitutionResponse: "done"}).ExpectFieldError("institutionResponse", apperror.FieldRequired)
	client.Post(sent.path, oapi.NoticeAnswer{InstitutionResponse: "updated", InstitutionNote: strings.Repeat("a", 301)}).
		ExpectFieldError("institutionNote", apperror.FieldTooLong)
	client.SendRaw(http.MethodPost, sent.path, "application/json", strings.NewReader("{")).ExpectError(http.StatusUnprocessableEntity, apperror.MalformedRequest)
	expectNoResponse(t, f.requester.GetRequest(sent.request.ID))
}

func TestReplacedNoticeJSONHasNoAddressAndTakesNoAnswer(t *testing.T) {
	f := startFixture(t)
	sent, client := f.sendNotice(), f.createJSONClient()
	f.approveAndSend(prepareFlatCorrection(f.requester, sent.request))

	expectNoticePage(t, client.Get(sent.path), http.StatusOK, `"isSuperseded":true`, `"isAnswerable":false`)
	expectNoSubstrings(t, string(client.Get(sent.path).Body), "Address", "effectiveDate")
	client.Post(sent.path, updatedAnswer).ExpectError(http.StatusConflict, apperror.NoticeSuperseded)
}

func TestCancellationJSONNamesTheCancelledNotice(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	postCancellation(f.requester, sent.request.ID).ExpectSuccess()

	response := f.createJSONClient().Get(getNoticePath(f.getLastEmailTo(f.bank.Email)))

	actual := testserver.Decode[oapi.InstitutionNotice](response)
	testserver.ExpectEqual(t, "kind", actual.Kind, oapi.NoticeKindCancellation)
	testserver.ExpectEqual(t, "earlierReferenceCodes", actual.EarlierReferenceCodes, []string{sent.request.ReferenceCode})
	expectNoSubstrings(t, string(response.Body), "Address")
}

func TestUnlistedNoticeTakesNoJSONAnswer(t *testing.T) {
	f := startFixture(t)
	shared := testserver.Decode[oapi.SharedNotice](f.sendUnlistedAction(http.MethodPost, "share", f.approveUnlisted("Alder Gym").ID))
	path := noticePathPattern.FindString(shared.URL)

	expectNoticePage(t, f.createJSONClient().Get(path), http.StatusOK, `"isAnswerable":false`)
	f.createJSONClient().Post(path, updatedAnswer).ExpectError(http.StatusForbidden, apperror.Forbidden)
}

func TestExpiredNoticeJSONIsGone(t *testing.T) {
	f := startFixture(t)
	sent := f.sendNotice()
	f = f.advanceDays(90)

	f.createJSONClient().Get(sent.path).ExpectError(http.StatusGone, apperror.NoticeExpired)
	f.createJSONClient().Post(sent.path, updatedAnswer).ExpectError(http.StatusGone, apperror.NoticeExpired)
}

func TestUnknownNoticeTokensAreLimitedInJSON(t *testing.T) {
	f := startFixture(t)
	for range 10 {
		f.createJSONClient().Get("/notices/"+uuid.NewString()).ExpectError(http.StatusNotFound, apperror.NotFound)
	}

	response := f.createJSONClient().Get("/notices/unknown")

	response.ExpectError(http.StatusTooManyRequests, apperror.RateLimited)
	testserver.ExpectEqual(t, "Retry-After", response.Header.Get("Retry-After"), "600")
}
