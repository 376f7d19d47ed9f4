package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func expectErrorCode(t *testing.T, err error, expected apperror.Code) {
	t.Helper()
	if !apperror.HasCode(err, expected) {
		t.Errorf("error = %v, expected %s", err, expected)
	}
}

func TestAdminRoleCanBeGrantedBeforeTheFirstSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	testserver.RequireNoError(t, server.Accounts.GrantAdmin(t.Context(), " Maya.Okafor@Example.com"))

	testserver.ExpectEqual(t, "role", getProfile(server.SignIn(signInEmail)).Role, "admin")
}

func TestRevokedAdminIsRefusedOnTheNextCall(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateAdmin("Priya Nair")
	admin := server.CreateAdmin("Tom Reed")

	testserver.RequireNoError(t, server.Accounts.RevokeAdmin(t.Context(), admin.Email))

	admin.Get("/admin/requests/counts").ExpectError(http.StatusForbidden, apperror.Forbidden)
}

func TestRemovingAnAdminReleasesTheirReviews(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	institution := server.CreateAdmin("Priya Nair").CreateInstitution("Harbour Bank")

	for name, remove := range map[string]func(*testserver.Client){
		"revocation": func(admin *testserver.Client) {
			testserver.RequireNoError(t, server.Accounts.RevokeAdmin(t.Context(), admin.Email))
		},
		"deletion": func(admin *testserver.Client) { deleteAccount(admin).ExpectSuccess() },
	} {
		admin, user := server.CreateAdmin("Tom Reed"), server.CreateUser("Maya Okafor")
		request := admin.OpenRequest(user.SubmitRequest(institution.ID).ID)

		remove(admin)

		testserver.ExpectEqual(t, "status after "+name, user.GetRequest(request.ID).Status, oapi.RequestStatusPending)
	}
}

func TestLastAdminCannotBeRevoked(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin("Priya Nair")

	expectErrorCode(t, server.Accounts.RevokeAdmin(t.Context(), admin.Email), apperror.LastAdmin)
}

func TestGrantAdminRefusesInvalidAddress(t *testing.T) {
	t.Parallel()

	expectErrorCode(t, testserver.Start(t).Accounts.GrantAdmin(t.Context(), "priya@example"), apperror.ValidationFailed)
}

func TestRevokeAdminRefusesUnknownAddress(t *testing.T) {
	t.Parallel()

	expectErrorCode(t, testserver.Start(t).Accounts.RevokeAdmin(t.Context(), "nobody@example.com"), apperror.NotFound)
}

func TestLastAdminCannotDeleteTheirAccount(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateAdmin("Priya Nair")

	deleteAccount(admin).ExpectError(http.StatusConflict, apperror.LastAdmin)
}

func TestLastTwoAdminsDeletingAtOnceLeaveOne(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	remainingAdmin := server.CreateAdmin("Priya Nair")

	for range 15 {
		admins := []*testserver.Client{remainingAdmin, server.CreateAdmin("Tom Reed")}
		statusCounts := countConcurrentStatuses(len(admins), func(index int) int {
			response := deleteAccount(admins[index])
			if !response.IsSuccess() {
				remainingAdmin = admins[index]
			}
			return response.StatusCode
		})
		testserver.ExpectEqual(t, "statuses", statusCounts, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1})
	}
}
