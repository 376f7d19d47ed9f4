package api_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestEmailedCodeSignsANewUserIn(t *testing.T) {
	server := startSignInServer(t)
	browser, code := beginSignIn(t, server, "192.0.2.1")

	client := server.CreateAnonymousClient()
	client.Token = browser.finishSignIn(code).Token

	user := testserver.Decode[oapi.User](client.Get("/me"))
	testserver.ExpectEqual(t, "user", user, oapi.User{
		ID: user.ID, Email: signInEmail, Locale: "en", Role: "user", CreatedAt: server.Clock.Now(),
	})
}

func TestSignInIgnoresTheCaseAndPaddingOfTheEmailAddress(t *testing.T) {
	server := startSignInServer(t)
	existingUser := server.SignIn(signInEmail)
	browser := openBrowserAt(t, server, "192.0.2.1")

	browser.submitEmail("  Maya.Okafor@Example.COM ")

	testserver.ExpectEqual(t, "user id", browser.finishSignIn(browser.readLatestCode()).User.ID, existingUser.UserID)
}

func TestCompletionRedirectCarriesTheState(t *testing.T) {
	browser, code := beginSignIn(t, startSignInServer(t), "192.0.2.1")

	page := browser.submitCode(code).expect(http.StatusOK, "Email confirmed")

	testserver.ExpectEqual(t, "state", page.url.Query().Get("state"), browser.state)
}

func TestCreateAccountModeHasItsOwnHeading(t *testing.T) {
	_, page := openSignInPage(t, startSignInServer(t), "mode=create-account")

	page.expect(http.StatusOK, "<h1>Create your account</h1>")
}

func TestChosenThemeLastsThroughTheSignInSteps(t *testing.T) {
	browser, _ := openSignInPage(t, startSignInServer(t), "theme=dark")

	browser.submitEmail(signInEmail).expect(http.StatusOK, `data-theme="dark"`)
}

func TestSpanishSignInHasASpanishPageEmailAndAccount(t *testing.T) {
	server := startSignInServer(t)
	browser, _ := openSignInPage(t, server, "locale=es-MX")

	browser.submitEmail(signInEmail).expect(http.StatusOK, "Revisa tu correo")

	code := browser.readLatestCode()
	testserver.ExpectEqual(t, "subject", server.SMTP.ListMessages()[0].Subject, "Tu código para iniciar sesión en Readdress")
	testserver.ExpectEqual(t, "locale", browser.finishSignIn(code).User.Locale, "es")
}

func TestSignInKeepsAnExistingUsersLocale(t *testing.T) {
	server := startSignInServer(t)
	server.SignIn(signInEmail)
	browser, _ := openSignInPage(t, server, "locale=es")

	browser.submitEmail(signInEmail)

	testserver.ExpectEqual(t, "locale", browser.finishSignIn(browser.readLatestCode()).User.Locale, "en")
}

func TestSignInPageRefusesALinkWithoutStateOrChallenge(t *testing.T) {
	browser := openBrowserAt(t, startSignInServer(t), "192.0.2.1")
	challenge := strings.Repeat("a", 43)

	for _, query := range []string{"", "state=s", "state=s&code_challenge=plain", "code_challenge=" + challenge, "state=%00&code_challenge=" + challenge} {
		browser.navigate("/sign-in?"+query, nil).expect(http.StatusBadRequest, "Sign in from the app")
	}
}

func TestInvalidEmailAddressIsRefusedAndKeptAsText(t *testing.T) {
	server := startSignInServer(t)

	openBrowserAt(t, server, "192.0.2.1").submitEmail(`"><b>maya`).
		expect(http.StatusUnprocessableEntity, "Enter an email address like").
		expect(http.StatusUnprocessableEntity, `value="&#34;&gt;&lt;b&gt;maya"`)

	testserver.ExpectEqual(t, "email count", len(server.SMTP.ListMessages()), 0)
}

func TestKnownAndUnknownAddressesGetTheSamePage(t *testing.T) {
	server := startSignInServer(t)
	server.SignIn("known@example.com")
	browser := openBrowserAt(t, server, "192.0.2.1")

	knownPage, unknownPage := browser.submitEmail("known@example.com"), browser.submitEmail("other@example.com")

	testserver.ExpectEqual(t, "page", strings.ReplaceAll(knownPage.body, "known@", "other@"), unknownPage.body)
}

func TestReloadShowsCodeEntryAndSendsNothing(t *testing.T) {
	server := startSignInServer(t)
	browser, _ := beginSignIn(t, server, "192.0.2.1")
	server.Clock.Advance(time.Minute)

	browser.navigate(browser.formPath, nil).expect(http.StatusOK, `name="verificationCode"`)

	testserver.ExpectEqual(t, "email count", len(server.SMTP.ListMessages()), 1)
}

func TestMistypedAddressCanBeCorrectedAtOnce(t *testing.T) {
	browser, _ := beginSignIn(t, startSignInServer(t), "192.0.2.1")

	browser.navigate(browser.formPath+"&view=change-email", nil).expect(http.StatusOK, `type="email" value="`+signInEmail)
	browser.submitEmail("maya@example.com")

	testserver.ExpectEqual(t, "email", browser.finishSignIn(browser.readLatestCode()).User.Email, "maya@example.com")
}

func TestFailedSendIsShownWithTheAddressKept(t *testing.T) {
	server := startSignInServer(t)
	server.SMTP.SetMode(smtpsink.Fail)

	openBrowserAt(t, server, "192.0.2.1").submitEmail(signInEmail).
		expect(http.StatusServiceUnavailable, "We couldn’t send the email").
		expect(http.StatusServiceUnavailable, `type="email" value="`+signInEmail)
}

func TestRefusedRecipientIsShownBesideTheField(t *testing.T) {
	server := startSignInServer(t)
	server.SMTP.SetMode(smtpsink.RejectRecipient)

	openBrowserAt(t, server, "192.0.2.1").submitEmail(signInEmail).
		expect(http.StatusUnprocessableEntity, "Check it for typing mistakes")
}

func TestHangingRelayEndsInAShownFailure(t *testing.T) {
	server := startSignInServer(t)
	server.SMTP.SetMode(smtpsink.Hang)

	openBrowserAt(t, server, "192.0.2.1").submitEmail(signInEmail).
		expect(http.StatusServiceUnavailable, "We couldn’t send the email")
}

func TestSignInPageMayBeFramedOnlyByItsOwnOrigin(t *testing.T) {
	_, page := openSignInPage(t, startSignInServer(t), "")

	for _, directive := range []string{"default-src 'none'", "form-action 'self'", "frame-ancestors 'self'"} {
		if policy := page.header.Get("Content-Security-Policy"); !strings.Contains(policy, directive) {
			t.Errorf("Content-Security-Policy = %q, expected %s", policy, directive)
		}
	}
}

func TestSignInPageLoadsOnlyCacheableAssetsOfTheServer(t *testing.T) {
	browser, page := openSignInPage(t, startSignInServer(t), "")

	references := regexp.MustCompile(`<(?:link|script|img|use) [^>]*(?:href|src)="([^"]+)"`).FindAllStringSubmatch(page.body, -1)

	if len(references) == 0 {
		t.Fatal("the page references no asset")
	}
	for _, reference := range references {
		asset := browser.navigate(reference[1], nil).expect(http.StatusOK, "")
		testserver.ExpectEqual(t, reference[1], asset.header.Get("Cache-Control"), "public, max-age=31536000, immutable")
	}
}

func TestAssetRouteServesNothingButAssetFiles(t *testing.T) {
	browser := openBrowserAt(t, startSignInServer(t), "192.0.2.1")

	for _, path := range []string{"/static/1/", "/static/1/fonts", "/static/1/missing.css", "/static/1/..%2Flayout.html.tmpl"} {
		browser.navigate(path, nil).expect(http.StatusNotFound, "")
	}
}
