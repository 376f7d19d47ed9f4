package api_test

import (
	"net/http"
	"testing"
	"time"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/push"
	"readdress.app/server/test/pushfake"
	"readdress.app/server/test/testserver"
)

// pushFixture records pushes in place of delivering them.
type pushFixture struct {
	fixture
	sender *pushfake.Sender
}

func startPushFixture(t *testing.T) pushFixture {
	t.Helper()
	sender := &pushfake.Sender{}
	useFakeSender := testserver.WithDependencies(func(dependencies *app.Dependencies) { dependencies.PushSender = sender })
	return pushFixture{fixture: startFixture(t, useFakeSender), sender: sender}
}

func (f pushFixture) waitForPushes(token string, count int) []push.Payload {
	f.T.Helper()
	testserver.WaitUntil(f.T, "the pushes are sent", func() bool { return len(f.sender.ListPayloads(token)) >= count })
	return f.sender.ListPayloads(token)
}

// expectNoPushOnSubmit submits a request, and waits for a second admin's push to know that all were sent.
func (f pushFixture) expectNoPushOnSubmit(token string) {
	f.T.Helper()
	otherAdminToken := f.CreateAdmin("Priya Nair").RegisterPushToken()
	f.CreateUser("Sam Reed").SubmitRequest(f.bank.ID)
	f.waitForPushes(otherAdminToken, 1)
	testserver.ExpectEqual(f.T, "pushes", f.sender.ListPayloads(token), nil)
}

func TestEveryAdminDeviceGetsAPushOnSubmit(t *testing.T) {
	f := startPushFixture(t)
	tokens := []string{
		f.admin.RegisterPushToken(), f.SignIn(f.admin.Email).RegisterPushToken(), f.CreateAdmin("Priya Nair").RegisterPushToken(),
	}
	request := f.submitRequest()
	for _, token := range tokens {
		testserver.ExpectEqual(t, "pushes", f.waitForPushes(token, 1), []push.Payload{{Kind: push.KindSubmitted, RequestID: request.ID}})
	}
}

func TestEachStatusChangeCausesOnePush(t *testing.T) {
	f := startPushFixture(t)
	adminToken, requesterToken := f.admin.RegisterPushToken(), f.requester.RegisterPushToken()
	request := f.admin.RejectRequest(f.submitRequest().ID)
	resubmission := oapi.Resubmission{RequestContent: request.RequestContent, ExpectedVersion: 1}
	f.requester.Post(testserver.GetRequestPath(request.ID)+"/resubmit", resubmission).ExpectSuccess()
	f.admin.ApproveRequest(request.ID)

	testserver.ExpectEqual(t, "requester's pushes", f.waitForPushes(requesterToken, 2),
		[]push.Payload{{Kind: push.KindRejected, RequestID: request.ID}, {Kind: push.KindApproved, RequestID: request.ID}})
	testserver.ExpectEqual(t, "admin's pushes", f.waitForPushes(adminToken, 2),
		[]push.Payload{{Kind: push.KindSubmitted, RequestID: request.ID}, {Kind: push.KindResubmitted, RequestID: request.ID}})
}

func TestFailedPushNeverBlocksAStatusChange(t *testing.T) {
	for name, mode := range map[string]pushfake.Mode{"error": pushfake.Fail, "timeout": pushfake.Hang} {
		t.Run(name, func(t *testing.T) {
			f := startPushFixture(t)
			f.sender.SetMode(mode)
			adminToken := f.admin.RegisterPushToken()
			f.requester.RegisterPushToken()
			request := f.submitRequest()
			f.waitForPushes(adminToken, 1)

			testserver.ExpectEqual(t, "status", f.admin.ApproveRequest(request.ID).Status, oapi.RequestStatusApproved)
			f.waitForDelivery(request.ID, oapi.NotificationStatusSent)
		})
	}
}

func TestPushTokenIsDeletedWithItsSession(t *testing.T) {
	f := startPushFixture(t)
	token := f.admin.RegisterPushToken()
	f.admin.Send(http.MethodDelete, "/sessions/current", nil).ExpectSuccess()
	f.expectNoPushOnSubmit(token)
}

func TestExpiredSessionGetsNoPush(t *testing.T) {
	f := startPushFixture(t)
	token := f.admin.RegisterPushToken()
	f.Clock.Advance(30 * 24 * time.Hour)
	f.expectNoPushOnSubmit(token)
}

func TestPushTokenMovesToTheSessionThatRegisteredItLast(t *testing.T) {
	f := startPushFixture(t)
	token := f.admin.RegisterPushToken()
	f.requester.Send(http.MethodPut, "/me/push-token", oapi.PushRegistration{Token: token}).ExpectSuccess()
	f.expectNoPushOnSubmit(token)
}

func TestEmptyPushTokenIsRefused(t *testing.T) {
	f := startFixture(t)
	f.requester.Send(http.MethodPut, "/me/push-token", oapi.PushRegistration{}).ExpectFieldError("token", apperror.FieldRequired)
}
