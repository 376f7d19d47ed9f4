package api_test

import (
	"net/http"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func TestProfileIsStoredWithoutRepeatedSpacesOrATrunkPrefix(t *testing.T) {
	f := startFixture(t)
	update := oapi.UserUpdate{FullName: new("Maya   Okafor"), Phone: new("+44 (0)20 7946 0123")}
	user := testserver.Decode[oapi.User](f.requester.Send(http.MethodPatch, "/me", update))
	testserver.ExpectEqual(t, "profile", []string{user.FullName, user.Phone}, []string{"Maya Okafor", "+442079460123"})
}

func TestNoticeToAnInternationalizedDomainGoesToItsPunycode(t *testing.T) {
	f := startFixture(t)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Email: new("post@müller.example")})
	f.approveRequestToBank()
	expectSubstrings(t, f.waitForEmailTo("post@xn--mller-kva.example", 1).Text, "Maya Okafor")
}
