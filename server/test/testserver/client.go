package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
)

// Client calls the API as one user, or anonymously if Token is empty.
// It fails the test when a JSON response does not match the OpenAPI file.
type Client struct {
	T       testing.TB
	HTTP    *http.Client
	BaseURL string
	Token   string
	UserID  uuid.UUID
	Email   string
}

// Response is a complete HTTP response.
type Response struct {
	t          testing.TB
	StatusCode int
	Header     http.Header
	Body       []byte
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
	RequireNoError(c.T, err)
	return c.SendRaw(method, path, "application/json", bytes.NewReader(encodedBody))
}

// PostFile sends content as the multipart field "file".
func (c *Client) PostFile(path, fileName string, content []byte) Response {
	c.T.Helper()
	contentType, body := EncodeFileForm(fileName, content)
	return c.SendRaw(http.MethodPost, path, contentType, bytes.NewReader(body))
}

// EncodeFileForm returns a multipart body whose field "file" holds content.
func EncodeFileForm(fileName string, content []byte) (contentType string, body []byte) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	// Writing to a bytes.Buffer cannot fail.
	part, _ := form.CreateFormFile("file", fileName)
	_, _ = part.Write(content)
	_ = form.Close()
	return form.FormDataContentType(), buffer.Bytes()
}

// SendRaw sends body as it is.
func (c *Client) SendRaw(method, path, contentType string, body io.Reader) Response {
	c.T.Helper()
	request, err := http.NewRequestWithContext(c.T.Context(), method, c.BaseURL+path, body)
	RequireNoError(c.T, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := c.HTTP.Do(request)
	RequireNoError(c.T, err)
	defer httpResponse.Body.Close()

	response := ReadResponse(c.T, httpResponse)
	if err := validateResponse(c.T.Context(), request, response); err != nil {
		c.T.Errorf("%s %s: the response violates the contract: %v", method, path, err)
	}
	return response
}

// ReadResponse reads the whole body of httpResponse.
func ReadResponse(t testing.TB, httpResponse *http.Response) Response {
	t.Helper()
	body, err := io.ReadAll(httpResponse.Body)
	RequireNoError(t, err)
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

// ExpectError fails the test unless the response is the given refusal, which it returns.
func (r Response) ExpectError(status int, code apperror.Code) apperror.Error {
	r.t.Helper()
	var refusal apperror.Error
	if err := json.Unmarshal(r.Body, &refusal); err != nil || r.StatusCode != status || refusal.Code != code {
		r.t.Fatalf("response = %d %s, expected %d %s", r.StatusCode, r.Body, status, code)
	}
	return refusal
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
