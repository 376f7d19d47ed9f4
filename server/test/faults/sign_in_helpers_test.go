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

// signInFlow is one run of the hosted page. Any replica can serve each of its steps.
type signInFlow struct {
	*deployment
	email             string
	path              string
	codeVerifier      string
	verificationCode  string
	authorizationCode string
}

func (d *deployment) createSignInFlow(email string) *signInFlow {
	codeVerifier := rand.Text() + rand.Text()
	challenge := sha256.Sum256([]byte(codeVerifier))
	path := "/sign-in?state=" + rand.Text() + "&code_challenge=" + base64.RawURLEncoding.EncodeToString(challenge[:])
	return &signInFlow{deployment: d, email: email, path: path, codeVerifier: codeVerifier}
}

// postForm returns the response itself, without following a redirect.
func (d *deployment) postForm(baseURL, path string, form url.Values) testserver.Response {
	d.t.Helper()
	client := d.connectDirectly(d.createAnonymousClient(), baseURL)
	client.HTTP.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return client.PostForm(path, form)
}

// requestCode returns the status, which is 303 if a code was sent.
func (f *signInFlow) requestCode(baseURL string) int {
	f.t.Helper()
	return f.postForm(baseURL, f.path, url.Values{"email": {f.email}}).StatusCode
}

// completeSignIn enters the latest emailed code, and returns the signed-in client.
func (f *signInFlow) completeSignIn(baseURL string) *testserver.Client {
	f.t.Helper()
	messages, err := f.smtp.WaitForMessages(testserver.CreateWaitContext(f.t), f.email, 1)
	testserver.RequireNoError(f.t, err)
	f.verificationCode = verificationCodePattern.FindString(messages[len(messages)-1].Text)
	redirect := f.postForm(baseURL, f.path, url.Values{"verificationCode": {f.verificationCode}})
	location, err := url.Parse(redirect.Header.Get("Location"))
	testserver.RequireNoError(f.t, err)
	f.authorizationCode = location.Query().Get("code")

	client := f.createAnonymousClient()
	client.Get(location.String()).ExpectSuccess()
	exchange := oapi.SessionExchange{AuthorizationCode: f.authorizationCode, CodeVerifier: f.codeVerifier}
	session := testserver.Decode[oapi.Session](client.Post("/sessions", exchange))
	client.Token, client.UserID, client.Email = session.Token, session.User.ID, f.email
	return client
}
