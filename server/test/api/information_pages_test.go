package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const browserAccept = "text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8"

func startOperatorFixture(t *testing.T) fixture {
	t.Helper()
	return startFixture(t,
		testserver.WithEnvironment("OPERATOR_NAME", "Alder & <b>Sons</b>"),
		testserver.WithEnvironment("SUPPORT_EMAIL", "help@alder.example"),
		testserver.WithEnvironment("PRIVACY_URL", "https://alder.example/privacy"),
		testserver.WithEnvironment("DOCUMENT_RETENTION_DAYS", "30"))
}

func TestOperatorIsReadableWithoutSession(t *testing.T) {
	f := startOperatorFixture(t)

	testserver.ExpectEqual(t, "operator", testserver.Decode[oapi.Operator](f.CreateAnonymousClient().Get("/operator")), oapi.Operator{
		Name: "Alder & <b>Sons</b>", SupportEmail: "help@alder.example", PrivacyURL: "https://alder.example/privacy", DocumentRetentionDays: new(30),
	})
}

func TestOperatorDefaultsToSenderAndOwnPrivacyPage(t *testing.T) {
	f := startFixture(t)

	testserver.ExpectEqual(t, "operator", testserver.Decode[oapi.Operator](f.requester.Get("/operator")), oapi.Operator{
		Name: "Readdress", SupportEmail: "notices@readdress.example", PrivacyURL: f.URL + "/privacy",
	})
}

func TestEveryHostedPageIdentifiesOperatorAsText(t *testing.T) {
	f := startOperatorFixture(t)

	for _, path := range []string{"/", "/privacy", "/delete-account", "/sign-in", "/notices", f.sendNotice().path} {
		page := string(f.getNoticePage(path).Body)
		expectSubstrings(t, page, "run by Alder &amp; &lt;b&gt;Sons", `href="mailto:help@alder.example"`, `href="https://alder.example/privacy"`)
		expectNoSubstrings(t, page, "<b>Sons")
	}
}

func TestEmailsToInstitutionAndRequesterIdentifyOperator(t *testing.T) {
	f := startOperatorFixture(t)
	f.sendNotice()

	for _, recipient := range []string{f.bank.Email, f.requester.Email} {
		email := f.waitForEmailTo(recipient, 1)
		expectSubstrings(t, email.Text, "run by Alder & <b>Sons</b>", "Help: help@alder.example", "Privacy: https://alder.example/privacy")
		expectSubstrings(t, email.HTML, "run by Alder &amp; &lt;b&gt;Sons", "mailto:help@alder.example", `href="https://alder.example/privacy"`)
	}
}

func TestSignInCodeEmailIdentifiesOperator(t *testing.T) {
	server := startSignInServer(t)

	beginSignInAs(t, server, "maya@example.com", "192.0.2.1")

	expectSubstrings(t, server.SMTP.ListMessagesTo("maya@example.com")[0].Text, "Help: notices@readdress.example")
}

func TestPrivacyPageStatesConfiguredRetention(t *testing.T) {
	page := string(startOperatorFixture(t).getNoticePage("/privacy").Body)

	expectSubstrings(t, page, "are erased 30 days after the last decision")
	expectNoSubstrings(t, page, "Documents that you submit are kept")
}

func TestPrivacyPageWithoutRetentionStatesThatDocumentsAreKept(t *testing.T) {
	page := string(startFixture(t).getNoticePage("/privacy").Body)

	expectSubstrings(t, page, "Documents that you submit are kept until you delete your account.")
	expectNoSubstrings(t, page, "after the last decision")
}

func TestDeletionPageLinksToPrefilledEmail(t *testing.T) {
	page := startOperatorFixture(t).getNoticePage("/delete-account")

	expectNoticePage(t, page, http.StatusOK, `href="mailto:help@alder.example?body=Please%20delete`, "subject=Delete%20my%20Readdress%20account")
}

func TestInformationPagesAreTranslated(t *testing.T) {
	f := startOperatorFixture(t)

	for path, expected := range map[string]string{"/": "Verificar un aviso", "/privacy": "30 días después", "/delete-account": "Pedirlo por correo"} {
		page := f.CreateAnonymousClient().WithHeader("Accept-Language", "es-MX").Get(path)
		expectNoticePage(t, page, http.StatusOK, expected)
		expectNoSubstrings(t, string(page.Body), ">home.", ">privacy.", ">deleteAccount.")
	}
}

func TestLocaleParameterOverridesBrowserLanguage(t *testing.T) {
	page := startFixture(t).CreateAnonymousClient().WithHeader("Accept-Language", "es").Get("/privacy?locale=en")

	expectNoticePage(t, page, http.StatusOK, "What we keep", `href="?locale=es"`)
}

func TestInformationPagesAnswerHead(t *testing.T) {
	startFixture(t).CreateAnonymousClient().Send(http.MethodHead, "/privacy", nil).ExpectSuccess()
}

func TestBrowserGetsPageForUnknownPath(t *testing.T) {
	page := startFixture(t).CreateAnonymousClient().WithHeader("Accept", browserAccept).Get("/privcy")

	expectNoticePage(t, page, http.StatusNotFound, "<h1>Page not found</h1>")
}

func TestClientWithTokenGetsJSONForUnknownPathEvenIfItAcceptsHTML(t *testing.T) {
	f := startFixture(t)

	f.requester.WithHeader("Accept", browserAccept).Get("/request").
		ExpectError(http.StatusNotFound, apperror.NotFound)
}
