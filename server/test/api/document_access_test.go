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

func TestDownloadReturnsTheOriginalUncached(t *testing.T) {
	f := startFixture(t)
	content := samplefile.JPEGWithExif(6)
	uploaded := f.requester.UploadDocument(uuid.New(), content)

	response := f.requester.Get(getContentPath(uploaded.ID)).ExpectSuccess()

	testserver.ExpectEqual(t, "body", response.Body, content)
	for name, expected := range map[string]string{
		"Content-Type": "image/jpeg", "Cache-Control": "no-store", "X-Content-Type-Options": "nosniff",
	} {
		testserver.ExpectEqual(t, name, response.Header.Get(name), expected)
	}
}

func TestAdminReadsADocumentOnlyOnceItIsSubmitted(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	path := getContentPath(submission.DocumentIDs[0])
	f.admin.Get(path).ExpectError(http.StatusForbidden, apperror.Forbidden)

	f.requester.Submit(submission)

	f.admin.Get(path).ExpectSuccess()
}

func TestAnotherUserCannotReadASubmittedDocument(t *testing.T) {
	f := startFixture(t)
	documentID, otherUser := f.submitRequest().DocumentIDs[0], f.CreateUser("Sam Carter")

	otherUser.Get(getContentPath(documentID)).ExpectError(http.StatusForbidden, apperror.Forbidden)
	otherUser.Get(getPreviewPath(documentID)).ExpectError(http.StatusForbidden, apperror.Forbidden)
}

func TestDeletingADocumentRemovesItsFiles(t *testing.T) {
	f := startFixture(t)
	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.JPEG())
	waitForPreview(f.requester, uploaded.ID)

	deleteDocument(f.requester, uploaded.RequestID, uploaded.ID).ExpectSuccess()

	f.requester.Get(getContentPath(uploaded.ID)).ExpectError(http.StatusNotFound, apperror.NotFound)
	f.waitUntilStorageIsEmpty()
}

func TestSubmittedDocumentCannotBeDeletedEvenAfterRejection(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)

	deleteDocument(f.requester, request.ID, request.DocumentIDs[0]).ExpectError(http.StatusConflict, apperror.DocumentSubmitted)
}

func TestDeletingADocumentThroughAnotherRequestIsNotFound(t *testing.T) {
	f := startFixture(t)
	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.JPEG())

	deleteDocument(f.requester, uuid.New(), uploaded.ID).ExpectError(http.StatusNotFound, apperror.NotFound)
}

func TestCopiedDocumentsCanBeSubmittedInANewRequest(t *testing.T) {
	f := startFixture(t)
	source, draftID := f.admin.ApproveRequest(f.submitRequest().ID), uuid.New()

	copied := testserver.Decode[oapi.DocumentList](copyDocuments(f.requester, source.ID, draftID)).Items[0]

	content := source.RequestContent
	content.DocumentIDs = []uuid.UUID{copied.ID}
	f.requester.Submit(oapi.Submission{ID: draftID, RequestContent: content})
	testserver.ExpectEqual(t, "content",
		f.admin.Get(getContentPath(copied.ID)).Body, f.admin.Get(getContentPath(source.DocumentIDs[0])).ExpectSuccess().Body)
}

func TestCopyReplayReturnsTheSameDocuments(t *testing.T) {
	f := startFixture(t)
	source, draftID := f.admin.ApproveRequest(f.submitRequest().ID), uuid.New()
	first := testserver.Decode[oapi.DocumentList](copyDocuments(f.requester, source.ID, draftID))

	second := testserver.Decode[oapi.DocumentList](copyDocuments(f.requester, source.ID, draftID))

	testserver.ExpectEqual(t, "id", second.Items[0].ID, first.Items[0].ID)
}

func TestDeletingACopyKeepsTheOriginal(t *testing.T) {
	f := startFixture(t)
	source, draftID := f.admin.ApproveRequest(f.submitRequest().ID), uuid.New()
	copied := testserver.Decode[oapi.DocumentList](copyDocuments(f.requester, source.ID, draftID)).Items[0]
	waitForPreview(f.requester, source.DocumentIDs[0])
	waitForPreview(f.requester, copied.ID)

	deleteDocument(f.requester, draftID, copied.ID).ExpectSuccess()

	testserver.WaitUntil(t, "one original and its preview remain", func() bool { return f.countStoredFiles() == 2 })
	f.requester.Get(getContentPath(source.DocumentIDs[0])).ExpectSuccess()
}

func TestCopyRequiresAnApprovedRequest(t *testing.T) {
	f := startFixture(t)

	copyDocuments(f.requester, f.submitRequest().ID, uuid.New()).ExpectError(http.StatusConflict, apperror.InvalidStatus)
}

func TestCopyIntoAnotherUsersDraftIsForbidden(t *testing.T) {
	f := startFixture(t)
	source := f.admin.ApproveRequest(f.submitRequest().ID)
	otherUsersDraft := f.CreateUser("Sam Carter").PrepareSubmission()

	copyDocuments(f.requester, source.ID, otherUsersDraft.ID).ExpectError(http.StatusForbidden, apperror.Forbidden)
}
