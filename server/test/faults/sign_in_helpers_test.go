//go:build extended

package faults_test

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"net/url"
	"regexp"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

var verificationCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// signInAttempt is one run of the hosted page. Any replica can serve each of its steps.
type signInAttempt struct {
	*deployment
	email             string
	path              string
	codeVerifier      string
	verificationCode  string
	authorizationCode string
}

func (d *deployment) createSignInAttempt(email string) *signInAttempt {
	codeVerifier := rand.Text() + rand.Text()
	challenge := sha256.Sum256([]byte(codeVerifier))
	path := "/sign-in?state=" + rand.Text() + "&code_challenge=" + base64.RawURLEncoding.EncodeToString(challenge[:])
	return &signInAttempt{deployment: d, email: email, path: path, codeVerifier: codeVerifier}
}

// postForm returns the response itself, without following a redirect.
func (d *deployment) postForm(baseURL, path string, form url.Values) testserver.Response {
	d.t.Helper()
	client := d.connectDirectly(d.createAnonymousClient(), baseURL)
	client.HTTP.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return client.PostForm(path, form)
}

// requestCode returns the status, which is 303 if a code was sent.
func (a *signInAttempt) requestCode(baseURL string) int {
	a.t.Helper()
	return a.postForm(baseURL, a.path, url.Values{"email": {a.email}}).StatusCode
}

// completeSignIn enters the latest emailed code, and returns the signed-in client.
func (a *signInAttempt) completeSignIn(baseURL string) *testserver.Client {
	a.t.Helper()
	messages, err := a.smtp.WaitForMessages(testserver.CreateWaitContext(a.t), a.email, 1)
	testserver.RequireNoError(a.t, err)
	a.verificationCode = verificationCodePattern.FindString(messages[len(messages)-1].Text)
	redirect := a.postForm(baseURL, a.path, url.Values{"verificationCode": {a.verificationCode}})
	location, err := url.Parse(redirect.Header.Get("Location"))
	testserver.RequireNoError(a.t, err)
	a.authorizationCode = location.Query().Get("code")

	client := a.createAnonymousClient()
	client.Get(location.String()).ExpectSuccess()
	exchange := oapi.SessionExchange{AuthorizationCode: a.authorizationCode, CodeVerifier: a.codeVerifier}
	session := testserver.Decode[oapi.Session](client.Post("/sessions", exchange))
	client.Token, client.UserID, client.Email = session.Token, session.User.ID, a.email
	return client
}
