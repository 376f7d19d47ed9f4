package api_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

const overOrphanAge = 24*time.Hour + time.Second

func (f fixture) deleteOrphans() {
	f.T.Helper()
	testserver.RequireNoError(f.T, f.Documents.DeleteOrphans(f.T.Context()))
}

// writeStoredFile creates a file under the storage directory, and backdates its directory by age.
func (f fixture) writeStoredFile(storagePath string, age time.Duration) {
	f.T.Helper()
	path, modifiedAt := filepath.Join(f.Config.StorageDirectory, storagePath), time.Now().Add(-age)
	testserver.RequireNoError(f.T, os.MkdirAll(filepath.Dir(path), 0o700))
	testserver.RequireNoError(f.T, os.WriteFile(path, samplefile.JPEG(), 0o600))
	testserver.RequireNoError(f.T, os.Chtimes(filepath.Dir(path), modifiedAt, modifiedAt))
}

func getStagedPath(documentID uuid.UUID) string {
	return "staging/" + documentID.String() + ".1/content"
}

func TestCleanupDeletesAnOrphanWithItsDraftAndFiles(t *testing.T) {
	f := startFixture(t)
	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.JPEG())
	f.Clock.Advance(overOrphanAge)

	f.deleteOrphans()

	f.requester.Get(getContentPath(uploaded.ID)).ExpectError(http.StatusNotFound, apperror.NotFound)
	testserver.ExpectEqual(t, "draft exists", f.hasRequestRow(uploaded.RequestID), false)
	f.waitUntilStorageIsEmpty()
}

func TestCleanupKeepsADocumentOfExactly24Hours(t *testing.T) {
	f := startFixture(t)
	draft := f.requester.PrepareSubmission()
	f.Clock.Advance(time.Hour)
	recent := f.requester.UploadDocument(draft.ID, samplefile.JPEG())
	f.Clock.Advance(24 * time.Hour)

	f.deleteOrphans()

	f.requester.Get(getContentPath(recent.ID)).ExpectSuccess()
	f.requester.Get(getContentPath(draft.DocumentIDs[0])).ExpectError(http.StatusNotFound, apperror.NotFound)
}

func TestCleanupDeletesADraftWhoseDocumentsWereDeleted(t *testing.T) {
	f := startFixture(t)
	draft := f.requester.PrepareSubmission()
	deleteDocument(f.requester, draft.ID, draft.DocumentIDs[0]).ExpectSuccess()
	f.Clock.Advance(overOrphanAge)

	f.deleteOrphans()

	testserver.ExpectEqual(t, "draft exists", f.hasRequestRow(draft.ID), false)
}

func TestCleanupKeepsOnlyTheSubmittedDocumentsOfARejectedRequest(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)
	unsubmitted := f.requester.UploadDocument(request.ID, samplefile.JPEG())
	f.Clock.Advance(overOrphanAge)

	f.deleteOrphans()

	f.requester.Get(getContentPath(request.DocumentIDs[0])).ExpectSuccess()
	f.requester.Get(getContentPath(unsubmitted.ID)).ExpectError(http.StatusNotFound, apperror.NotFound)
}

func TestCleanupRacingSubmitNeverLeavesARequestWithoutDocuments(t *testing.T) {
	f := startFixture(t)
	for range 15 {
		requester := f.CreateUser("Sam Carter")
		submission := requester.PrepareSubmission(f.bank.ID)
		documentID := submission.DocumentIDs[0]
		f.Clock.Advance(overOrphanAge)
		var response testserver.Response

		testserver.RunConcurrently(f.deleteOrphans, func() { response = requester.Post("/requests", submission) })

		if response.IsSuccess() {
			requester.Get(getContentPath(documentID)).ExpectSuccess()
		} else {
			response.ExpectFieldError("documentIds."+documentID.String(), apperror.FieldMissing)
		}
	}
}

func TestCleanupRemovesTheFilesOfAnUploadThatCrashedBeforeItsCommit(t *testing.T) {
	f := startFixture(t)
	documentID := uuid.New()
	f.writeStoredFile(getStagedPath(documentID), overOrphanAge)
	f.writeStoredFile("documents/"+documentID.String()[:2]+"/"+documentID.String(), overOrphanAge)

	f.deleteOrphans()

	testserver.ExpectEqual(t, "stored file count", f.countStoredFiles(), 0)
}

func TestCleanupKeepsTheFileOfAnUploadThatCrashedAfterItsCommit(t *testing.T) {
	f := startFixture(t)
	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.JPEG())
	f.writeStoredFile(getStagedPath(uploaded.ID), overOrphanAge)

	f.deleteOrphans()

	f.requester.Get(getContentPath(uploaded.ID)).ExpectSuccess()
}

func TestCleanupKeepsAnUploadInProgress(t *testing.T) {
	f := startFixture(t)
	f.writeStoredFile(getStagedPath(uuid.New()), 0)

	f.deleteOrphans()

	testserver.ExpectEqual(t, "stored file count", f.countStoredFiles(), 1)
}
