package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/test/testserver"
)

func TestHealthRoutesAnswerHEAD(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).CreateAnonymousClient()

	for _, path := range []string{"/healthz", "/readyz"} {
		testserver.ExpectEqual(t, "status of HEAD "+path, client.Send(http.MethodHead, path, nil).StatusCode, http.StatusOK)
	}
}
