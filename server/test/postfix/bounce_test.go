//go:build extended

package postfix_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// bounceNotice sends a notice to a mailbox that does not exist, and returns Postfix's report.
func (d deployment) bounceNotice() (requestID uuid.UUID, report string) {
	d.T.Helper()
	bank := d.admin.CreateInstitution("Harbour Bank")
	update := oapi.InstitutionUpdate{Email: new("clerk@unknown.example")}
	d.admin.Send(http.MethodPatch, "/admin/institutions/"+bank.ID.String(), update).ExpectSuccess()
	requestID = d.admin.ApproveRequest(d.requester.SubmitRequest(bank.ID).ID).ID
	d.waitForStatus(requestID, oapi.NotificationStatusSent)
	return requestID, d.relay.waitForMessages(senderMailbox, 1)[0]
}

func (d deployment) expectRecordedBounce(requestID uuid.UUID, report string) {
	d.T.Helper()
	environment := map[string]string{"DATABASE_URL": d.Config.DatabaseURL}
	output, err := binary.RunWithInput(d.T.Context(), environment, report, "ingest-bounce")
	if err != nil || output != "recorded\n" {
		d.T.Fatalf("ingest-bounce: %v\n%s", err, output)
	}
	notification := d.requester.GetRequest(requestID).Notifications[0]
	testserver.ExpectEqual(d.T, "status", notification.Status, oapi.NotificationStatusFailed)
	testserver.ExpectEqual(d.T, "failure cause", notification.FailureCause, new(oapi.FailureCauseBounced))
}

func TestBounceFailsItsNotice(t *testing.T) {
	d := startDeployment(t)

	requestID, report := d.bounceNotice()

	d.expectRecordedBounce(requestID, report)
}

func TestBounceReturnsNeitherTheLinkNorTheAddress(t *testing.T) {
	_, report := startDeployment(t).bounceNotice()

	if strings.Contains(report, "/notices/") || strings.Contains(report, "Alder Grove") {
		t.Errorf("the report returns the notice's body:\n%s", report)
	}
}

func TestBounceFailsItsNoticeAfterTheRelayReplacedTheMessageID(t *testing.T) {
	d := startDeployment(t, "header_checks = regexp:{ {/^Message-ID:/ REPLACE Message-ID: <replaced@relay.example>} }")

	requestID, report := d.bounceNotice()

	testserver.ExpectEqual(t, "is replaced", strings.Contains(report, "Message-ID: <replaced@relay.example>"), true)
	d.expectRecordedBounce(requestID, report)
}
