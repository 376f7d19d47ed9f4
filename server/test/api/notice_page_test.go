package api_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const (
	noticeLifetime     = 90 * 24 * time.Hour
	unknownNoticeToken = "AAAA-AAAA-AAAA-AAAA-AAAA-AAAA-AAAA"
)

func (f fixture) typeNoticeToken(token string) testserver.Response {
	f.T.Helper()
	return f.postNoticeForm("/notices", url.Values{"token": {token}})
}

func (f fixture) exhaustNoticeLookups() {
	f.T.Helper()
	for range 10 {
		expectNoticePage(f.T, f.typeNoticeToken(unknownNoticeToken), http.StatusNotFound, "No notice has this code", unknownNoticeToken)
	}
}

func TestNoticePageShowsChangeWithoutDocuments(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	page := f.getNoticePage(notice.path)

	expectNoticePage(t, page, http.StatusOK, "Maya Okafor", "Harbour Bank", "12 Mill Lane", "48 Alder Grove",
		notice.request.ReferenceCode, notice.request.ID.String(), "compared the proof of address", "Not checked")
	expectNoSubstrings(t, string(page.Body), "water-bill", notice.request.DocumentIDs[0].String(), "noticePage.")
}

func TestNoticePageIsNotCachedAndSendsNoReferrer(t *testing.T) {
	f := startFixture(t)
	header := f.getNoticePage(f.sendNotice().path).Header
	testserver.ExpectEqual(t, "Cache-Control", header.Get("Cache-Control"), "no-store")
	testserver.ExpectEqual(t, "Referrer-Policy", header.Get("Referrer-Policy"), "no-referrer")
}

func TestFollowingANoticeLinkChangesNothing(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	before := f.admin.GetReview(notice.request.ID)
	f.Clock.Advance(time.Minute)

	f.getNoticePage(notice.path + "?institutionResponse=updated").ExpectSuccess()
	f.CreateAnonymousClient().Send(http.MethodHead, notice.path, nil).ExpectSuccess()
	after := f.admin.GetReview(notice.request.ID)
	testserver.ExpectEqual(t, "notifications", after.Notifications, before.Notifications)
	testserver.ExpectEqual(t, "auditEvents", after.AuditEvents, before.AuditEvents)
}

func TestNoticeTokenIsNeitherStoredNorLogged(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.respondToNotice(notice.path, "updated", "").ExpectSuccess()

	var stored string
	const query = "SELECT concat(json_agg(n), (SELECT json_agg(d) FROM deliveries d), (SELECT json_agg(j) FROM river_job j)) FROM notices n"
	testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), query).Scan(&stored))
	expectSubstrings(t, f.ReadLog(), "POST /notices/{token}")
	expectNoSubstrings(t, stored+f.ReadLog(), notice.getToken(), strings.ReplaceAll(notice.getToken(), "-", ""))
}

func TestNoticeExpiresAfterNinetyDays(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.Clock.Advance(noticeLifetime - time.Second)
	f.getNoticePage(notice.path).ExpectSuccess()

	f.Clock.Advance(time.Second)
	for _, page := range []testserver.Response{
		f.getNoticePage(notice.path), f.typeNoticeToken(notice.getToken()), f.respondToNotice(notice.path, "updated", ""),
	} {
		expectNoticePage(t, page, http.StatusGone, "This notice has expired")
		expectNoSubstrings(t, string(page.Body), "Maya Okafor", "Alder Grove")
	}
}

func TestNoticeExpiresWhenTheAccountIsDeleted(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess()
	expectNoticePage(t, f.getNoticePage(notice.path), http.StatusGone, "This notice has expired")
}

func TestTypedTokenOpensTheNotice(t *testing.T) {
	f := startFixture(t)
	typedToken := strings.ToLower(strings.ReplaceAll(f.sendNotice().getToken(), "-", " "))
	expectNoticePage(t, f.getNoticePage("/notices"), http.StatusOK, `name="token"`)
	expectNoticePage(t, f.typeNoticeToken(typedToken), http.StatusOK, "Maya Okafor")
}

func TestNoticePagesOpenWithATrailingSlash(t *testing.T) {
	f := startFixture(t)
	expectNoticePage(t, f.getNoticePage("/notices/"), http.StatusOK, `name="token"`)
	expectNoticePage(t, f.getNoticePage(f.sendNotice().path+"/"), http.StatusOK, "Maya Okafor")
}

func TestMalformedTokenIsExplainedAndNotCountedAsAMiss(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	for _, input := range []string{"", notice.request.ReferenceCode, notice.getToken()[1:]} {
		expectNoticePage(t, f.typeNoticeToken(input), http.StatusUnprocessableEntity, "Type the whole notice code", input)
	}
	f.exhaustNoticeLookups()
}

func TestTypedTokensAreRefusedForTenMinutesAfterTenMisses(t *testing.T) {
	f := startFixture(t)
	token := f.sendNotice().getToken()
	f.exhaustNoticeLookups()
	expectNoticePage(t, f.typeNoticeToken(token), http.StatusTooManyRequests, "Try again in 10 minutes")

	f.Clock.Advance(10 * time.Minute)
	f.typeNoticeToken(token).ExpectSuccess()
}

func TestLookupLimitStopsUnknownLinksButNotValidOnes(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.exhaustNoticeLookups()
	testserver.ExpectEqual(t, "status", f.getNoticePage("/notices/"+unknownNoticeToken).StatusCode, http.StatusTooManyRequests)
	f.getNoticePage(notice.path).ExpectSuccess()
}

func TestResponseIsStoredApartFromTheDeliveryStatus(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	page := f.respondToNotice(notice.path, "contact_required", " Please call <us>\r\non Monday ")
	expectNoticePage(t, page, http.StatusOK, "can see this answer", "Please call &lt;us&gt;")

	notification := f.requester.GetRequest(notice.request.ID).Notifications[0]
	testserver.ExpectEqual(t, "institutionResponse", *notification.InstitutionResponse, oapi.InstitutionResponseContactRequired)
	testserver.ExpectEqual(t, "institutionNote", *notification.InstitutionNote, "Please call <us>\non Monday")
	testserver.ExpectEqual(t, "status", notification.Status, oapi.NotificationStatusSent)
}

func TestCorrectionReplacesTheResponseAndBothAreAudited(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.respondToNotice(notice.path, "customer_not_found", "No match").ExpectSuccess()
	f.respondToNotice(notice.path, "updated", "").ExpectSuccess()

	request := f.requester.GetRequest(notice.request.ID)
	testserver.ExpectEqual(t, "institutionResponse", *request.Notifications[0].InstitutionResponse, oapi.InstitutionResponseUpdated)
	testserver.ExpectEqual(t, "institutionNote", request.Notifications[0].InstitutionNote, nil)
	events := selectAuditEvents(request, oapi.AuditActionInstitutionResponded)
	testserver.ExpectEqual(t, "audited responses", []string{*events[0].Note, *events[1].Note}, []string{"customer_not_found", "updated"})
}

func TestRepeatedResponseIsAuditedOnce(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	respond := func() { f.respondToNotice(notice.path, "updated", "Done") }
	testserver.RunConcurrently(respond, respond)

	events := selectAuditEvents(f.requester.GetRequest(notice.request.ID), oapi.AuditActionInstitutionResponded)
	testserver.ExpectEqual(t, "event count", len(events), 1)
}

func TestRefusedResponseKeepsTheNoteAndStoresNothing(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	longNote := strings.Repeat("é", 301)

	expectNoticePage(t, f.respondToNotice(notice.path, "maybe", "My note"), http.StatusUnprocessableEntity, "Choose one", "My note")
	expectNoticePage(t, f.respondToNotice(notice.path, "updated", longNote), http.StatusUnprocessableEntity, "300 characters or fewer", longNote)
	testserver.ExpectEqual(t, "respondedAt", f.requester.GetRequest(notice.request.ID).Notifications[0].RespondedAt, nil)
}

func TestNoticeTakesTenResponsesADay(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	for index := range 10 {
		f.respondToNotice(notice.path, "updated", strings.Repeat("x", index)).ExpectSuccess()
	}
	expectNoticePage(t, f.respondToNotice(notice.path, "updated", "One more"), http.StatusTooManyRequests, "One more")
}

func TestResponseThatRacesAccountDeletionLeavesNoNote(t *testing.T) {
	f := startFixture(t)
	notice := f.sendNotice()
	f.waitForIdleJobs()
	var deletion testserver.Response

	f.overlapTransactions("audit_events",
		func() { f.respondToNotice(notice.path, "updated", "A personal detail") },
		func() { deletion = deleteAccount(f.requester) })

	deletion.ExpectSuccess()
	review := f.admin.GetReview(notice.request.ID)
	testserver.ExpectEqual(t, "institution_responded events", len(selectAuditEvents(review, oapi.AuditActionInstitutionResponded)), 1)
	testserver.ExpectEqual(t, "institutionNote", review.Notifications[0].InstitutionNote, nil)
}
