package api_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

// expectedPublicRoutes take no bearer token. The first two authenticate by other means, and have their own tests.
var expectedPublicRoutes = []string{"/sessions", "/events", "/users/{id}/deletion", "/operator", "/healthz", "/readyz", "/notices/{token}", "/worklists/{worklistToken}/notices.csv"}

// TestEveryOperationEnforcesItsAccessRule reads the operations from the OpenAPI file, so a new one is
// tested at once, and fails until it declares and enforces x-access.
func TestEveryOperationEnforcesItsAccessRule(t *testing.T) {
	f := startFixture(t)
	approved := f.approveUnlisted("Alder Gym")
	request := f.admin.RejectRequest(f.submitRequest().ID)
	sessionID := getSessionID(f.requester)

	for route, pathItem := range testserver.LoadContract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			expectStatus := func(caller string, client *testserver.Client, expected int) {
				response := callOperation(client, method, route, request, approved, sessionID)
				testserver.ExpectEqual(t, method+" "+route+" as "+caller, response.StatusCode, expected)
			}
			access := operation.Extensions["x-access"]
			if access == "public" && slices.Contains(expectedPublicRoutes, route) {
				continue
			}

			expectStatus("anonymous", f.CreateAnonymousClient(), http.StatusUnauthorized)
			otherUser := f.CreateUser("Dan Whitlock")
			switch {
			case route == "/me/email-change/confirm":
				confirmEmailChange(otherUser, requestEmailChangeCode(f.Server, otherUser, testserver.GenerateEmail())).ExpectSuccess()
			case access == "user" && !strings.Contains(route, "{") && !strings.HasPrefix(route, "/admin/"):
				callOperation(otherUser, method, route, request, approved, sessionID).ExpectSuccess()
			case access == "owner":
				expectStatus("another user", otherUser, http.StatusForbidden)
				if method != http.MethodGet {
					expectStatus("an admin", f.admin, http.StatusForbidden)
				}
			case access == "admin":
				expectStatus("another user", otherUser, http.StatusForbidden)
				expectStatus("the requester", f.requester, http.StatusForbidden)
			default:
				t.Errorf("%s %s: x-access %v does not fit the route", method, route, access)
			}
		}
	}
}

// callOperation sends a well-formed call that refers to request and its document, to a notice of approved, or to sessionID.
func callOperation(client *testserver.Client, method, route string, request, approved oapi.RequestDetail, sessionID uuid.UUID) testserver.Response {
	id := request.ID
	if strings.HasPrefix(route, "/sessions/") {
		id = sessionID
	}
	if strings.HasPrefix(route, "/documents/") {
		id = request.DocumentIDs[0]
	}
	if strings.HasPrefix(route, "/notifications/") {
		id = approved.Notifications[0].ID
	}
	if strings.HasPrefix(route, "/unlisted-notices/") {
		id = (*approved.UnlistedNotices)[0].ID
	}
	path := strings.NewReplacer("{id}", id.String(), "{documentId}", request.DocumentIDs[0].String(), "{page}", "1").Replace(route)
	switch method + " " + route {
	case "POST /requests":
		return client.Post(path, oapi.Submission{ID: request.ID, RequestContent: request.RequestContent})
	case "POST /requests/{id}/resubmit":
		return resubmitUnchanged(client, request)
	case "POST /requests/{id}/copy":
		return client.Post(path, oapi.DraftTarget{ID: uuid.New()})
	case "POST /requests/{id}/documents":
		return client.PostFile(path, "bill.pdf", samplefile.PDF("bill"))
	case "POST /requests/{id}/proof-check":
		return client.Post(path, oapi.ProofQuery{NewAddress: request.NewAddress, DocumentIDs: request.DocumentIDs})
	case "PUT /me/push-token":
		return client.Send(method, path, oapi.PushRegistration{Token: uuid.NewString()})
	case "POST /notifications/{id}/reissue":
		return client.Post(path, oapi.Reissue{CustomerReference: "00482211"})
	case "POST /me/email-change":
		return requestEmailChange(client, testserver.GenerateEmail())
	case "PATCH /me":
		return client.Send(method, path, oapi.UserUpdate{})
	default:
		return client.Send(method, path, nil)
	}
}

func TestAnotherUserIsDeniedARequest(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	f.CreateUser("Dan Whitlock").Get(testserver.GetRequestPath(request.ID)).ExpectError(http.StatusForbidden, apperror.Forbidden)
}

func TestAdminCannotReadADraft(t *testing.T) {
	f := startFixture(t)
	draft := f.requester.PrepareSubmission(f.bank.ID)
	f.admin.Get(testserver.GetReviewPath(draft.ID)).ExpectError(http.StatusForbidden, apperror.Forbidden)
}

func TestUnknownRequestIsNotFound(t *testing.T) {
	f := startFixture(t)
	f.requester.Get(testserver.GetRequestPath(uuid.New())).ExpectError(http.StatusNotFound, apperror.NotFound)
}
