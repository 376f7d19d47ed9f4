//go:build extended

package postfix_test

import (
	"fmt"
	"net/netip"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/locale"
	"readdress.app/server/test/testserver"
)

// deployment is a server that sends through Postfix, with one requester and one admin.
type deployment struct {
	*testserver.Server
	relay            *instance
	requester, admin *testserver.Client
}

func startDeployment(t *testing.T, extraParameters ...string) deployment {
	t.Helper()
	relay := startPostfix(t, extraParameters...)
	var options []testserver.Option
	for name, value := range relay.getEnvironment() {
		options = append(options, testserver.WithEnvironment(name, value))
	}
	server := testserver.Start(t, options...)
	return deployment{server, relay, server.CreateUser("Maya Okafor"), server.CreateAdmin("Jordan Lee")}
}

// waitForStatus returns the admin's view of the request's notifications once all have status.
func (d deployment) waitForStatus(requestID uuid.UUID, status oapi.NotificationStatus) []oapi.Notification {
	d.T.Helper()
	var notifications []oapi.Notification
	testserver.WaitUntil(d.T, "every notification is "+string(status), func() bool {
		notifications = d.admin.GetReview(requestID).Notifications
		return !slices.ContainsFunc(notifications, func(n oapi.Notification) bool { return n.Status != status })
	})
	return notifications
}

func TestTwentyNoticesAndASignInCodeStayWithinThreeConnections(t *testing.T) {
	d := startDeployment(t)
	var institutionIDs []uuid.UUID
	for index := range 20 {
		institutionIDs = append(institutionIDs, d.admin.CreateInstitution(fmt.Sprint("Bank ", index)).ID)
	}

	request := d.admin.ApproveRequest(d.requester.SubmitRequest(institutionIDs...).ID)
	testserver.RequireNoError(t, d.Accounts.SendCode(t.Context(), account.CodeRequest{
		AuthRequest: account.AuthRequest{CodeChallenge: "challenge", State: "state"},
		Email:       "sam@example.com",
		Locale:      locale.English,
		ClientIP:    netip.MustParseAddr("192.0.2.1"),
	}))

	for _, notification := range d.waitForStatus(request.ID, oapi.NotificationStatusSent) {
		testserver.ExpectEqual(t, "attempts", notification.Attempts, 1)
	}
	// The notices, the code and the decision.
	testserver.ExpectEqual(t, "delivered emails", len(d.relay.waitForMessages(recipientsMailbox, 22)), 22)
	testserver.ExpectEqual(t, "a connection was refused", strings.Contains(d.relay.readLog(), "limit exceeded"), false)
}

func TestSizeLimitIsReadFromTheRelayBeforeAnyEmail(t *testing.T) {
	d := startDeployment(t)

	testserver.WaitUntil(t, "the limit is message_size_limit", func() bool {
		return d.MailSender.GetMaxMessageBytes() == 10_240_000
	})
}
