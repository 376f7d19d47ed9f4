package seed

import (
	"bytes"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
)

func (s *seeder) postJSON(token, path string, body, result any) {
	content, err := json.Marshal(body)
	s.recordError(err)
	s.sendRequest(http.MethodPost, token, path, "application/json", content, result)
}

func (s *seeder) postFile(token, path, fileName string, content []byte, result any) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	if err == nil {
		_, err = part.Write(content)
	}
	s.recordError(err)
	s.recordError(form.Close())
	s.sendRequest(http.MethodPost, token, path, form.FormDataContentType(), body.Bytes(), result)
}

// sendRequest decodes the JSON response into result, unless result is nil.
func (s *seeder) sendRequest(method, token, path, contentType string, body []byte, result any) {
	if s.err != nil {
		return
	}
	request := httptest.NewRequestWithContext(s.ctx, method, path, bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+token)
	response := httptest.NewRecorder()
	s.Handler.ServeHTTP(response, request)

	if response.Code >= http.StatusBadRequest {
		s.err = fmt.Errorf("%s %s returned %d: %s", method, path, response.Code, response.Body)
	} else if result != nil {
		s.err = json.Unmarshal(response.Body.Bytes(), result)
	}
}

func (s *seeder) recordError(err error) {
	if s.err == nil {
		s.err = err
	}
}
