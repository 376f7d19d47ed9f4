package httpapi

import (
	"net/http"
	"net/http/httptest"
	"testing"
)

func TestStrictTransportSecurityFollowsThePublicURL(t *testing.T) {
	for publicURL, expectedValue := range map[string]string{
		"https://readdress.example": "max-age=31536000",
		"http://localhost:8080":     "",
	} {
		h := &Handlers{PublicURL: publicURL}
		recorder := httptest.NewRecorder()

		h.setSecurityHeaders(http.NotFoundHandler()).ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil))

		if value := recorder.Header().Get("Strict-Transport-Security"); value != expectedValue {
			t.Errorf("Strict-Transport-Security for PublicURL %q is %q, expected %q", publicURL, value, expectedValue)
		}
	}
}
