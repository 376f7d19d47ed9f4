package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

const overOrphanAge = 24*time.Hour + time.Second

func (f fixture) deleteOrphans() {
	f.T.Helper()
	testserver.RequireNoError(f.T, f.Documents.DeleteOrphans(f.T.Context()))
}

// recordInterruptedWrite leaves the row that a crash during a write of documentID's file does.
func (f fixture) recordInterruptedWrite(documentID uuid.UUID) {
	f.T.Helper()
	_, err := f.Database.InsertDocumentWrite(f.T.Context(), db.InsertDocumentWriteParams{DocumentID: documentID, StartedAt: f.Clock.Now()})
	testserver.RequireNoError(f.T, err)
}

// interruptUpload leaves what a crash between storing a file and inserting its document does.
func (f fixture) interruptUpload() {
	f.T.Helper()
	documentID := uuid.New()
	f.recordInterruptedWrite(documentID)
	f.writeStoredFile(getStorageKey(documentID), samplefile.JPEG())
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
		var cleanupError error

		testserver.RunConcurrently(
			func() { cleanupError = f.Documents.DeleteOrphans(t.Context()) },
			func() { response = requester.Post("/requests", submission) })

		testserver.RequireNoError(t, cleanupError)
		if response.IsSuccess() {
			requester.Get(getContentPath(documentID)).ExpectSuccess()
		} else {
			response.ExpectFieldError("documentIds."+documentID.String(), apperror.FieldMissing)
		}
	}
}

func TestCleanupRemovesTheFilesOfAnUploadThatCrashedBeforeItsCommit(t *testing.T) {
	f := startFixture(t)
	f.interruptUpload()
	f.Clock.Advance(overOrphanAge)

	f.deleteOrphans()

	testserver.ExpectEqual(t, "stored file count", f.countStoredFiles(), 0)
}

func TestCleanupKeepsTheFileOfAnUploadThatCrashedAfterItsCommit(t *testing.T) {
	f := startFixture(t)
	documentID := f.submitRequest().DocumentIDs[0]
	f.recordInterruptedWrite(documentID)
	f.Clock.Advance(overOrphanAge)

	f.deleteOrphans()

	f.requester.Get(getContentPath(documentID)).ExpectSuccess()
}

func TestCleanupKeepsAnUploadInProgress(t *testing.T) {
	f := startFixture(t)
	f.interruptUpload()

	f.deleteOrphans()

	testserver.ExpectEqual(t, "stored file count", f.countStoredFiles(), 1)
}
