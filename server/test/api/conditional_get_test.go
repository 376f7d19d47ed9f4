package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/test/testserver"
)

func TestUnchangedListIsNotModified(t *testing.T) {
	f := startFixture(t)
	for _, path := range []string{"/institutions", "/address-formats", "/requests"} {
		etag := f.requester.Get(path).ExpectSuccess().Header.Get("ETag")

		response := f.requester.WithHeader("If-None-Match", etag).Get(path)

		testserver.ExpectEqual(t, path+" status", response.StatusCode, http.StatusNotModified)
	}
}

func TestChangedListIsSentAgain(t *testing.T) {
	f := startFixture(t)
	etag := f.requester.Get("/institutions").Header.Get("ETag")
	f.admin.Send(http.MethodPatch, "/admin/institutions/"+f.bank.ID.String(), map[string]string{"name": "Harbour Trust"}).ExpectSuccess()

	response := f.requester.WithHeader("If-None-Match", etag).Get("/institutions")

	testserver.ExpectEqual(t, "status", response.StatusCode, http.StatusOK)
}

func TestMatchingETagGrantsNoAccess(t *testing.T) {
	f := startFixture(t)
	path := testserver.GetRequestPath(f.submitRequest().ID)
	etag := f.requester.Get(path).Header.Get("ETag")

	response := f.CreateUser("Sam Reed").WithHeader("If-None-Match", etag).Get(path)

	testserver.ExpectEqual(t, "status", response.StatusCode, http.StatusForbidden)
}
