package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

func TestReviewHasTheRequestersLocale(t *testing.T) {
	f := startFixture(t)
	f.requester.Send(http.MethodPatch, "/me", oapi.UserUpdate{Locale: new(oapi.LocaleEs)}).ExpectSuccess()
	testserver.ExpectEqual(t, "requesterLocale", f.admin.GetReview(f.submitRequest().ID).Review.RequesterLocale, oapi.LocaleEs)
}

func TestReviewNamesEveryActorWhoseAccountExists(t *testing.T) {
	f := startFixture(t)
	request, formerAdmin := f.submitRequest(), f.CreateAdmin("Sam Rivera")
	openAndRelease(formerAdmin, request.ID)
	deleteAccount(formerAdmin).ExpectSuccess()
	testserver.ExpectEqual(t, "actorNames", f.admin.RejectRequest(request.ID).Review.ActorNames,
		map[string]string{f.requester.UserID.String(): "Maya Okafor", f.admin.UserID.String(): "Jordan Lee"})
}

func TestReviewNamesTheFilesThatAResubmissionRemoved(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	request := f.admin.RejectRequest(f.requester.Submit(submission).ID)
	f.requester.UploadDocument(request.ID, samplefile.PDF("never submitted"))
	resubmission := oapi.Resubmission{RequestContent: submission.RequestContent, ExpectedVersion: 1}
	resubmission.DocumentIDs = []uuid.UUID{f.requester.UploadDocument(request.ID, samplefile.PDF("whole page")).ID}
	f.requester.Post(testserver.GetRequestPath(request.ID)+"/resubmit", resubmission).ExpectSuccess()

	testserver.ExpectEqual(t, "removedFileNames", f.admin.GetReview(request.ID).Review.RemovedFileNames,
		map[string]string{submission.DocumentIDs[0].String(): "water-bill.pdf"})
}
