//go:build extended

package faults_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func TestTwoReplicasSendNoEmailTwice(t *testing.T) {
	d := startDeployment(t)
	replicaAdmin := d.connectDirectly(d.admin, d.startReplica().URL)
	institutions, institutionIDs := make([]oapi.AdminInstitution, 20), make([]uuid.UUID, 20)
	for index := range institutions {
		institutions[index] = d.admin.CreateInstitution(fmt.Sprint("Bank ", index))
		institutionIDs[index] = institutions[index].ID
	}
	requestID := d.requester.SubmitRequest(institutionIDs...).ID

	// One replica has fewer workers than there are emails, so hanging sends make both take part.
	d.smtp.SetMode(smtpsink.Hang)
	replicaAdmin.ApproveRequest(requestID)
	testserver.WaitUntil(t, "both replicas are sending", func() bool {
		return d.countRows("(SELECT DISTINCT attempted_by FROM river_job WHERE kind = 'institution_email' AND state = 'running') replicas") == 2
	})
	d.smtp.ResetModes()
	d.waitForEmailJobs()

	for _, institution := range institutions {
		testserver.ExpectEqual(t, "emails to "+institution.Name, len(d.smtp.ListMessagesTo(institution.Email)), 1)
	}
	testserver.ExpectEqual(t, "emails to the requester", len(d.smtp.ListMessagesTo(d.requester.Email)), 1)
}

func TestPushReachesASocketOnAnotherReplica(t *testing.T) {
	d := startDeployment(t)
	d.admin.RegisterPushToken()
	socket := d.connectDirectly(d.admin, d.startReplica().URL).OpenEventSocket()

	requestID := d.submitRequest()

	testserver.ExpectEqual(t, "request of the push", socket.WaitForEvent(oapi.EventTypePush).RequestID, &requestID)
}

func TestDocumentIsReadableOnAnotherReplica(t *testing.T) {
	d := startDeployment(t)
	document := d.requester.UploadDocument(uuid.New(), samplefile.JPEG())

	expectDocumentContent(d.connectDirectly(d.requester, d.startReplica().URL), document.ID, samplefile.JPEG())
}

func TestReplicasShareTheSignInLimits(t *testing.T) {
	d := startDeployment(t)
	const sendsPerHour = 5
	email, replicaURLs := testserver.GenerateEmail(), []string{d.getServer().URL, d.startReplica().URL}
	for index := range sendsPerHour {
		testserver.ExpectEqual(t, "status", d.createSignInAttempt(email).requestCode(replicaURLs[index%2]), http.StatusSeeOther)
	}

	for _, replicaURL := range replicaURLs {
		testserver.ExpectEqual(t, "status", d.createSignInAttempt(email).requestCode(replicaURL), http.StatusTooManyRequests)
	}
	testserver.ExpectEqual(t, "number of codes", len(d.smtp.ListMessagesTo(email)), sendsPerHour)
}
