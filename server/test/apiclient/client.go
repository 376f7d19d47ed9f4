// Package apiclient is the HTTP client of the tests, the benchmark and the development seed.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
)

// URLEncodedForm is the content type of a hosted page's form.
const URLEncodedForm = "application/x-www-form-urlencoded"

// maxErrorBodyBytes bounds the part of a response that an error quotes.
const maxErrorBodyBytes = 500

// Client calls one server.
type Client struct {
	HTTP    *http.Client
	BaseURL string
}

// Call is one HTTP request. It is anonymous if Token is empty.
type Call struct {
	Method      string
	Path        string
	Token       string
	Header      http.Header
	ContentType string
	Body        io.Reader
	// ExpectedStatus, unless 0, is the only status that Send accepts.
	ExpectedStatus int
	// Response receives the JSON body that Send decodes. If it is nil, Send discards the body.
	Response any
}

// SendUnchecked returns the response whatever its status. The caller closes the body.
func (c Client) SendUnchecked(ctx context.Context, call Call) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, call.Method, c.BaseURL+call.Path, call.Body)
	if err != nil {
		return nil, err
	}
	maps.Copy(request.Header, call.Header)
	if call.Token != "" {
		request.Header.Set("Authorization", "Bearer "+call.Token)
	}
	if call.ContentType != "" {
		request.Header.Set("Content-Type", call.ContentType)
	}
	return c.HTTP.Do(request)
}

// Send reads the whole response, and returns an error unless its status is 2xx or call.ExpectedStatus.
func (c Client) Send(ctx context.Context, call Call) error {
	if call.Response == nil {
		// With an explicit Accept-Encoding, net/http spends no time decompressing the discarded body.
		header := http.Header{"Accept-Encoding": {"gzip"}}
		maps.Copy(header, call.Header)
		call.Header = header
	}
	response, err := c.SendUnchecked(ctx, call)
	if err != nil {
		return err
	}
	defer response.Body.Close()

	isSuccess := response.StatusCode/100 == 2
	if call.ExpectedStatus != 0 {
		isSuccess = response.StatusCode == call.ExpectedStatus
	}
	if !isSuccess {
		body, _ := io.ReadAll(io.LimitReader(response.Body, maxErrorBodyBytes)) // The body only adds detail to the status.
		return fmt.Errorf("%s %s: status %d: %s", call.Method, call.Path, response.StatusCode, body)
	}
	if call.Response != nil {
		if err := json.NewDecoder(response.Body).Decode(call.Response); err != nil {
			return fmt.Errorf("%s %s: decode response: %w", call.Method, call.Path, err)
		}
	}
	_, err = io.Copy(io.Discard, response.Body)
	return err
}

// Get is Send for a GET request whose response is discarded.
func (c Client) Get(ctx context.Context, token, path string) error {
	return c.Send(ctx, Call{Method: http.MethodGet, Path: path, Token: token})
}

// SendJSON is Send with body as JSON, or with no body if it is nil.
func (c Client) SendJSON(ctx context.Context, method, token, path string, body, response any) error {
	call := Call{Method: method, Path: path, Token: token, Response: response}
	if body != nil {
		encodedBody, err := json.Marshal(body)
		if err != nil {
			return err
		}
		call.ContentType, call.Body = "application/json", bytes.NewReader(encodedBody)
	}
	return c.Send(ctx, call)
}

// PostForm is Send for an encoded form whose response is discarded.
func (c Client) PostForm(ctx context.Context, token, path, contentType string, body io.Reader) error {
	return c.Send(ctx, Call{Method: http.MethodPost, Path: path, Token: token, ContentType: contentType, Body: body})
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
