package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func (f fixture) isAccountDeleted(userID uuid.UUID) bool {
	response := f.CreateAnonymousClient().Get("/users/" + userID.String() + "/deletion")
	return testserver.Decode[oapi.AccountDeletion](response).IsDeleted
}

func TestDeletionIsReportedWithoutASession(t *testing.T) {
	f := startFixture(t)

	f.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess()

	testserver.ExpectEqual(t, "isDeleted", f.isAccountDeleted(f.requester.UserID), true)
}

func TestActiveAndUnknownAccountsGetTheSameDeletionStatus(t *testing.T) {
	f := startFixture(t)

	testserver.ExpectEqual(t, "isDeleted of an active account", f.isAccountDeleted(f.requester.UserID), false)
	testserver.ExpectEqual(t, "isDeleted of an unknown ID", f.isAccountDeleted(uuid.New()), false)
}
