package seed

import (
	"bytes"
	"net/http"

	"readdress.app/server/test/apiclient"
)

func (s *seeder) postJSON(token, path string, body, response any) {
	s.sendJSON(http.MethodPost, token, path, body, response)
}

func (s *seeder) sendJSON(method, token, path string, body, response any) {
	if s.err == nil {
		s.err = s.Client.SendJSON(s.ctx, method, token, path, body, response)
	}
}

func (s *seeder) postForm(token, path, contentType string, body []byte, response any) {
	if s.err == nil {
		s.err = s.Client.Send(s.ctx, apiclient.Call{
			Method: http.MethodPost, Path: path, Token: token, ContentType: contentType, Body: bytes.NewReader(body), Response: response,
		})
	}
}

func (s *seeder) recordError(err error) {
	if s.err == nil {
		s.err = err
	}
}
