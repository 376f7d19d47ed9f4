package api_test

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"html"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const signInEmail = "maya.okafor@example.com"

var (
	signInFormPattern       = regexp.MustCompile(`<form method="post" action="([^"]+)"`)
	verificationCodePattern = regexp.MustCompile(`\b\d{6}\b`)
)

// signInBrowser is the app's web view during one run of the hosted page.
type signInBrowser struct {
	t            *testing.T
	server       *testserver.Server
	clientIP     string
	state        string
	codeVerifier string
	// formPath is where the first page's form posts to, which a GET reloads.
	formPath string
	email    string
}

// signInResult is the page that a navigation ends on, after redirects.
type signInResult struct {
	t      *testing.T
	status int
	url    *url.URL
	header http.Header
	body   string
}

// startSignInServer trusts loopback as a proxy, so that each browser can have its own IP address.
func startSignInServer(t *testing.T) *testserver.Server {
	t.Helper()
	t.Parallel()
	return testserver.Start(t, testserver.WithEnvironment("TRUSTED_PROXIES", "127.0.0.0/8"))
}

func openSignInPage(t *testing.T, server *testserver.Server, extraQuery string) (*signInBrowser, signInResult) {
	t.Helper()
	browser := &signInBrowser{
		t: t, server: server, clientIP: "192.0.2.1", state: rand.Text(), codeVerifier: rand.Text() + rand.Text(),
	}
	challenge := sha256.Sum256([]byte(browser.codeVerifier))
	query := url.Values{"state": {browser.state}, "code_challenge": {base64.RawURLEncoding.EncodeToString(challenge[:])}}
	page := browser.navigate("/sign-in?"+query.Encode()+"&"+extraQuery, nil)
	browser.formPath = html.UnescapeString(signInFormPattern.FindStringSubmatch(page.body)[1])
	return browser, page
}

func openBrowserAt(t *testing.T, server *testserver.Server, clientIP string) *signInBrowser {
	t.Helper()
	browser, _ := openSignInPage(t, server, "mode=sign-in")
	browser.clientIP = clientIP
	return browser
}

// beginSignIn returns a browser that was sent a code for signInEmail, and that code.
func beginSignIn(t *testing.T, server *testserver.Server, clientIP string) (*signInBrowser, string) {
	t.Helper()
	return beginSignInAs(t, server, signInEmail, clientIP)
}

func beginSignInAs(t *testing.T, server *testserver.Server, email, clientIP string) (*signInBrowser, string) {
	t.Helper()
	browser := openBrowserAt(t, server, clientIP)
	browser.submitEmail(email).expect(http.StatusOK, "Check your email")
	return browser, browser.readLatestCode()
}

// navigate posts form, or sends a GET if it is nil.
func (b *signInBrowser) navigate(path string, form url.Values) signInResult {
	b.t.Helper()
	client := b.server.CreateAnonymousClient().WithHeader("X-Forwarded-For", b.clientIP)
	var response testserver.Response
	if form == nil {
		response = client.Get(path)
	} else {
		response = client.PostForm(path, form)
	}
	return signInResult{b.t, response.StatusCode, response.URL, response.Header, string(response.Body)}
}

func (b *signInBrowser) submitEmail(email string) signInResult {
	b.t.Helper()
	b.email = strings.TrimSpace(email)
	return b.navigate(b.formPath, url.Values{"email": {email}})
}

func (b *signInBrowser) resendCode() signInResult {
	b.t.Helper()
	return b.navigate(b.formPath, url.Values{"email": {b.email}, "resend": {"true"}})
}

func (b *signInBrowser) submitCode(code string) signInResult {
	b.t.Helper()
	return b.navigate(b.formPath, url.Values{"verificationCode": {code}})
}

func (b *signInBrowser) submitWrongCodes(count int) {
	b.t.Helper()
	for range count {
		b.submitCode(b.chooseWrongCode()).expect(http.StatusUnprocessableEntity, "")
	}
}

func (b *signInBrowser) readLatestCode() string {
	messages := b.server.SMTP.ListMessagesTo(b.email)
	return verificationCodePattern.FindString(messages[len(messages)-1].Text)
}

// chooseWrongCode returns a code that no email holds.
func (b *signInBrowser) chooseWrongCode() string {
	var sentTexts strings.Builder
	for _, message := range b.server.SMTP.ListMessages() {
		sentTexts.WriteString(message.Text)
	}
	code := "000000"
	for strings.Contains(sentTexts.String(), code) {
		code = strings.Repeat(string(code[0]+1), len(code))
	}
	return code
}

func (b *signInBrowser) exchangeCode(authorizationCode string) testserver.Response {
	b.t.Helper()
	body := oapi.SessionExchange{AuthorizationCode: authorizationCode, CodeVerifier: b.codeVerifier}
	return b.server.CreateAnonymousClient().Post("/sessions", body)
}

func (b *signInBrowser) finishSignIn(code string) oapi.Session {
	b.t.Helper()
	return testserver.Decode[oapi.Session](b.exchangeCode(b.submitCode(code).requireAuthorizationCode()))
}

func (r signInResult) expect(status int, text string) signInResult {
	r.t.Helper()
	if r.status != status || !strings.Contains(r.body, text) {
		r.t.Fatalf("page has status %d, expected %d with %q:\n%s", r.status, status, text, r.body)
	}
	return r
}

func (r signInResult) requireAuthorizationCode() string {
	r.t.Helper()
	if r.url.Path != "/sign-in/complete" {
		r.t.Fatalf("sign-in did not complete; status %d:\n%s", r.status, r.body)
	}
	return r.url.Query().Get("code")
}
