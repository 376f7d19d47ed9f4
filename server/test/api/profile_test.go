package api_test

import (
	"net/http"
	"strings"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func getProfile(client *testserver.Client) oapi.User {
	client.T.Helper()
	return testserver.Decode[oapi.User](client.Get("/me"))
}

func patchProfile(client *testserver.Client, fields map[string]string) testserver.Response {
	client.T.Helper()
	return client.Send(http.MethodPatch, "/me", fields)
}

func TestProfileStoresNormalizedValues(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).SignIn(signInEmail)

	patchProfile(user, map[string]string{"fullName": " Zoe\u0308\nMünster ", "phone": "+44 (7700) 900-123"}).ExpectSuccess()

	profile := getProfile(user)
	testserver.ExpectEqual(t, "name and phone", []string{profile.FullName, profile.Phone}, []string{"Zoë Münster", "+447700900123"})
}

func TestProfileUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Maya Okafor")
	expected := getProfile(user)
	expected.Locale = "es"

	updated := testserver.Decode[oapi.User](patchProfile(user, map[string]string{"locale": "es"}))

	testserver.ExpectEqual(t, "user", updated, expected)
}

func TestInvalidProfileFieldIsNamedAndChangesNothing(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Maya Okafor")
	original := getProfile(user)

	for _, testCase := range []struct {
		field, value string
		code         apperror.FieldCode
	}{
		{"fullName", " ", apperror.FieldRequired},
		{"fullName", strings.Repeat("東", 121), apperror.FieldTooLong},
		{"fullName", "Maya\x00", apperror.FieldInvalidCharacters},
		{"phone", "", apperror.FieldRequired},
		{"phone", "123456", apperror.FieldInvalid},
		{"locale", "fr", apperror.FieldInvalid},
	} {
		fields := map[string]string{"fullName": "Other Name", "phone": "1234567", "locale": "es"}
		fields[testCase.field] = testCase.value
		patchProfile(user, fields).ExpectFieldError(testCase.field, testCase.code)
	}

	testserver.ExpectEqual(t, "user", getProfile(user), original)
}

func TestProfileUpdateCannotChangeRoleOrEmail(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Maya Okafor")
	original := getProfile(user)

	patchProfile(user, map[string]string{"role": "admin", "email": "other@example.com"})

	testserver.ExpectEqual(t, "user", getProfile(user), original)
}
