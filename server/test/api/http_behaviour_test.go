package api_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/test/testserver"
)

func TestMalformedJSONIsRefused(t *testing.T) {
	f := startFixture(t)
	f.requester.SendRaw(http.MethodPost, "/requests", "application/json", strings.NewReader(`{"id":`)).
		ExpectError(http.StatusUnprocessableEntity, apperror.MalformedRequest)
}

func TestWrongJSONTypeNamesTheField(t *testing.T) {
	f := startFixture(t)
	f.requester.Post("/requests", map[string]any{"newAddress": map[string]any{"postalCode": 95014}}).
		ExpectFieldError("newAddress.postalCode", apperror.FieldInvalid)
}

func TestMalformedIdentifierNamesTheParameter(t *testing.T) {
	f := startFixture(t)
	f.requester.Get("/requests/17").ExpectFieldError("id", apperror.FieldInvalid)
}

func TestOversizedJSONBodyIsRefused(t *testing.T) {
	f := startFixture(t)
	f.requester.Post("/requests", map[string]string{"userMessage": strings.Repeat("a", 70_000)}).
		ExpectError(http.StatusUnprocessableEntity, apperror.BodyTooLarge)
}

func TestUnknownRouteGetsAJSONError(t *testing.T) {
	f := startFixture(t)
	f.requester.Get("/request").ExpectError(http.StatusNotFound, apperror.NotFound)
}

func TestServerErrorRevealsNoCause(t *testing.T) {
	f := startFixture(t)
	_, err := f.Database.Pool.Exec(t.Context(), "ALTER VIEW queue_items RENAME TO renamed_queue_items")
	testserver.RequireNoError(t, err)
	t.Cleanup(func() {
		_, err := f.Database.Pool.Exec(context.Background(), "ALTER VIEW renamed_queue_items RENAME TO queue_items")
		testserver.RequireNoError(t, err)
	})
	appError := f.admin.Get("/admin/requests?status=pending").ExpectError(http.StatusInternalServerError, apperror.Internal)
	testserver.ExpectEqual(t, "message", appError.Message, "internal server error")
}

func TestResponsesCarrySecurityHeaders(t *testing.T) {
	f := startFixture(t)
	header := f.requester.Get("/me").Header
	for name, expected := range map[string]string{
		"Cache-Control":           "no-store",
		"Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
		"Referrer-Policy":         "no-referrer",
		"X-Content-Type-Options":  "nosniff",
	} {
		testserver.ExpectEqual(t, name, header.Get(name), expected)
	}
}

func TestRequestIDAppearsInTheLog(t *testing.T) {
	f := startFixture(t)
	requestID := f.requester.Get("/me").Header.Get("X-Request-Id")
	testserver.WaitUntil(t, "the request is logged", func() bool {
		return strings.Contains(f.ReadLog(), "requestId="+requestID+` route="GET /me" status=200`)
	})
}
