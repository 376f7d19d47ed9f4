package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

// resubmitUnchanged sends request's content as its next version.
func resubmitUnchanged(requester *testserver.Client, request oapi.RequestDetail) testserver.Response {
	return requester.Post(testserver.GetRequestPath(request.ID)+"/resubmit",
		oapi.Resubmission{RequestContent: request.RequestContent, ExpectedVersion: request.Version})
}

func TestResubmitWithANewDocumentIsPendingAtVersionTwo(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)
	document := f.requester.UploadDocument(request.ID, samplefile.PDF("whole page"))
	request.DocumentIDs = []uuid.UUID{document.ID}

	resubmitted := testserver.Decode[oapi.RequestDetail](resubmitUnchanged(f.requester, request))

	testserver.ExpectEqual(t, "status", resubmitted.Status, oapi.RequestStatusPending)
	testserver.ExpectEqual(t, "version", resubmitted.Version, 2)
	testserver.ExpectEqual(t, "document", resubmitted.Documents[0].ID, document.ID)
}

func TestResubmitKeepsTheEarlierVersionWithItsNote(t *testing.T) {
	f := startFixture(t)
	rejected := f.admin.RejectRequest(f.submitRequest().ID)
	changed := rejected
	changed.NewAddress.Line1 = "50 Alder Grove"

	resubmitted := testserver.Decode[oapi.RequestDetail](resubmitUnchanged(f.requester, changed))

	testserver.ExpectEqual(t, "earlierVersions", resubmitted.EarlierVersions, []oapi.RequestVersion{rejected.RequestVersion})
	testserver.ExpectEqual(t, "adminNote", resubmitted.AdminNote, nil)
}

func TestResubmitTakesTheCurrentName(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)
	f.requester.CompleteProfile("Maya Adeyemi")
	resubmitted := testserver.Decode[oapi.RequestDetail](resubmitUnchanged(f.requester, request))
	testserver.ExpectEqual(t, "requesterName", resubmitted.RequesterName, "Maya Adeyemi")
}

func TestResubmitReplayAddsNoVersion(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)
	resubmitUnchanged(f.requester, request).ExpectSuccess()
	f.admin.RejectRequest(request.ID)
	replayed := testserver.Decode[oapi.RequestDetail](resubmitUnchanged(f.requester, request))
	testserver.ExpectEqual(t, "version", replayed.Version, 2)
}

func TestResubmitRefusesOtherContentForAStaleVersion(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)
	resubmitUnchanged(f.requester, request).ExpectSuccess()
	f.admin.RejectRequest(request.ID)
	request.UserMessage = new("Typed on a stale screen")
	resubmitUnchanged(f.requester, request).ExpectError(http.StatusConflict, apperror.VersionMismatch)
}

func TestResubmitIsBlockedByAnotherOpenRequest(t *testing.T) {
	f := startFixture(t)
	rejected := f.admin.RejectRequest(f.submitRequest().ID)
	f.submitRequest()
	resubmitUnchanged(f.requester, rejected).ExpectError(http.StatusConflict, apperror.OpenRequestExists)
}
