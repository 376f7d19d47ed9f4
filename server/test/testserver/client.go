package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/test/apiclient"
)

// Client calls the API as one user, or anonymously if Token is empty.
// It fails the test when a JSON response does not match the OpenAPI file.
// A method that returns a Response never calls T.FailNow, so any goroutine may call it.
type Client struct {
	T       testing.TB
	HTTP    *http.Client
	BaseURL string
	Header  http.Header
	Token   string
	UserID  uuid.UUID
	Email   string
}

// Response is a complete HTTP response. Its StatusCode is 0 if the call got none.
type Response struct {
	t testing.TB
	// URL is the request's, after redirects.
	URL        *url.URL
	StatusCode int
	Header     http.Header
	Body       []byte
}

// WithHeader returns a copy of the client that also sends the header name.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.Header = http.Header{}
	maps.Copy(client.Header, c.Header)
	client.Header.Set(name, value)
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.T.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request with body as JSON, or with no body if it is nil.
func (c *Client) Post(path string, body any) Response {
	c.T.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Send sends body as JSON, or no body if it is nil.
func (c *Client) Send(method, path string, body any) Response {
	c.T.Helper()
	if body == nil {
		return c.SendRaw(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	if err != nil {
		c.T.Errorf("%s %s: encode body: %v", method, path, err)
		return Response{t: c.T}
	}
	return c.SendRaw(method, path, "application/json", bytes.NewReader(encodedBody))
}

// PostForm sends form as a browser does.
func (c *Client) PostForm(path string, form url.Values) Response {
	c.T.Helper()
	return c.SendRaw(http.MethodPost, path, apiclient.URLEncodedForm, strings.NewReader(form.Encode()))
}

// PostFile sends content as the multipart field "file".
func (c *Client) PostFile(path, fileName string, content []byte) Response {
	c.T.Helper()
	contentType, body := apiclient.EncodeFileForm(fileName, content)
	return c.SendRaw(http.MethodPost, path, contentType, bytes.NewReader(body))
}

// SendRaw sends body as it is.
func (c *Client) SendRaw(method, path, contentType string, body io.Reader) Response {
	c.T.Helper()
	call := apiclient.Call{Method: method, Path: path, Token: c.Token, Header: c.Header, ContentType: contentType, Body: body}
	httpResponse, err := apiclient.Client{HTTP: c.HTTP, BaseURL: c.BaseURL}.SendUnchecked(c.T.Context(), call)
	if err != nil {
		c.T.Error(err)
		return Response{t: c.T}
	}
	defer httpResponse.Body.Close()

	response := ReadResponse(c.T, httpResponse)
	response.URL = httpResponse.Request.URL
	if err := validateResponse(c.T.Context(), httpResponse.Request, response); err != nil {
		c.T.Errorf("%s %s: the response violates the contract: %v", method, path, err)
	}
	return response
}

// ReadResponse reads the whole body of httpResponse.
func ReadResponse(t testing.TB, httpResponse *http.Response) Response {
	t.Helper()
	body, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		t.Errorf("read response body: %v", err)
	}
	return Response{t: t, StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
}

// IsSuccess reports whether the status is 2xx.
func (r Response) IsSuccess() bool { return r.StatusCode/100 == 2 }

// ExpectSuccess fails the test unless the status is 2xx.
func (r Response) ExpectSuccess() Response {
	r.t.Helper()
	if !r.IsSuccess() {
		r.t.Fatalf("status = %d, expected 2xx; body: %s", r.StatusCode, r.Body)
	}
	return r
}

// ExpectError fails the test unless the response has status and code, and returns its error.
func (r Response) ExpectError(status int, code apperror.Code) apperror.Error {
	r.t.Helper()
	var appError apperror.Error
	if err := json.Unmarshal(r.Body, &appError); err != nil || r.StatusCode != status || appError.Code != code {
		r.t.Fatalf("response = %d %s, expected %d %s", r.StatusCode, r.Body, status, code)
	}
	return appError
}

// ExpectFieldError fails the test unless the response is a 422 with code at path.
func (r Response) ExpectFieldError(path string, code apperror.FieldCode) {
	r.t.Helper()
	fieldErrors := r.ExpectError(http.StatusUnprocessableEntity, apperror.ValidationFailed).FieldErrors
	if fieldErrors[path] != code {
		r.t.Fatalf("fieldErrors = %v, expected %s at %s", fieldErrors, code, path)
	}
}

// Decode returns the JSON body of a 2xx response, and fails the test for any other.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	var body Body
	RequireNoError(response.t, json.Unmarshal(response.ExpectSuccess().Body, &body))
	return body
}
