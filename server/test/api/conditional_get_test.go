package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/test/testserver"
)

func getIfNoneMatch(t *testing.T, client *testserver.Client, path, etag string) testserver.Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, client.BaseURL+path, nil)
	testserver.RequireNoError(t, err)
	request.Header.Set("Authorization", "Bearer "+client.Token)
	request.Header.Set("If-None-Match", etag)
	response, err := client.HTTP.Do(request)
	testserver.RequireNoError(t, err)
	defer response.Body.Close()
	return testserver.ReadResponse(t, response)
}

func TestUnchangedListIsNotModified(t *testing.T) {
	f := startFixture(t)
	for _, path := range []string{"/institutions", "/address-formats", "/requests"} {
		etag := f.requester.Get(path).ExpectSuccess().Header.Get("ETag")

		response := getIfNoneMatch(t, f.requester, path, etag)

		testserver.ExpectEqual(t, path+" status", response.StatusCode, http.StatusNotModified)
	}
}

func TestChangedListIsSentAgain(t *testing.T) {
	f := startFixture(t)
	etag := f.requester.Get("/institutions").Header.Get("ETag")
	f.admin.Send(http.MethodPatch, "/admin/institutions/"+f.bank.ID.String(), map[string]string{"name": "Harbour Trust"}).ExpectSuccess()

	response := getIfNoneMatch(t, f.requester, "/institutions", etag)

	testserver.ExpectEqual(t, "status", response.StatusCode, http.StatusOK)
}

func TestMatchingETagGrantsNoAccess(t *testing.T) {
	f := startFixture(t)
	path := testserver.GetRequestPath(f.submitRequest().ID)
	etag := f.requester.Get(path).Header.Get("ETag")

	response := getIfNoneMatch(t, f.CreateUser("Sam Reed"), path, etag)

	testserver.ExpectEqual(t, "status", response.StatusCode, http.StatusForbidden)
}
