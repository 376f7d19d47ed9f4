package api_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"os"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

// fileDamageByName holds the ways in which the stored file at path can differ from its row.
var fileDamageByName = map[string]func(path string, content []byte) error{
	"absent":    func(path string, _ []byte) error { return os.Remove(path) },
	"truncated": func(path string, content []byte) error { return os.Truncate(path, int64(len(content)-1)) },
	"extended":  func(path string, content []byte) error { return os.WriteFile(path, append(content, 0), 0o600) },
	"altered": func(path string, content []byte) error {
		content[len(content)/2] ^= 1
		return os.WriteFile(path, content, 0o600)
	},
}

func (f fixture) damageStoredFile(key, damageName string) {
	f.T.Helper()
	content, err := os.ReadFile(f.getStoredFilePath(key))
	testserver.RequireNoError(f.T, err)
	testserver.RequireNoError(f.T, fileDamageByName[damageName](f.getStoredFilePath(key), content))
}

// uploadAndDamage damages the original after its preview is rendered, so that no job reads it.
func (f fixture) uploadAndDamage(content []byte, damageName string) oapi.Document {
	f.T.Helper()
	uploaded := f.requester.UploadDocument(uuid.New(), content)
	waitForPreview(f.requester, uploaded.ID)
	f.damageStoredFile(getStorageKey(uploaded.ID), damageName)
	return uploaded
}

func expectUnavailable(response testserver.Response) {
	response.ExpectError(http.StatusServiceUnavailable, apperror.Unavailable)
}

func TestDamagedDocumentIsNotDownloaded(t *testing.T) {
	f := startFixture(t)
	for damageName := range fileDamageByName {
		uploaded := f.uploadAndDamage(samplefile.JPEGWithComment(damageName), damageName)

		expectUnavailable(f.requester.Get(getContentPath(uploaded.ID)))
	}
}

func TestDamagedDocumentIsLoggedWithItsID(t *testing.T) {
	f := startFixture(t)
	uploaded := f.uploadAndDamage(samplefile.JPEG(), "truncated")

	f.requester.Get(getContentPath(uploaded.ID))

	expectSubstrings(t, f.ReadLog(), `msg="stored file is damaged" documentId=`+uploaded.ID.String())
}

func TestDamagedDocumentFailsTheExportBeforeItBegins(t *testing.T) {
	f := startFixture(t)
	f.requester.UploadDocument(uuid.New(), samplefile.HEIC())
	f.uploadAndDamage(samplefile.JPEG(), "truncated")

	expectUnavailable(f.requester.Get("/me/export"))
}

func TestDamagedDocumentIsNotCopied(t *testing.T) {
	f := startFixture(t)
	uploaded, draftID := f.uploadAndDamage(samplefile.JPEG(), "truncated"), uuid.New()
	source := f.admin.ApproveRequest(f.requester.Submit(testserver.CreateSubmission(uploaded, f.bank.ID)).ID)

	expectUnavailable(copyDocuments(f.requester, source.ID, draftID))

	testserver.ExpectEqual(t, "draft exists", f.hasRequestRow(draftID), false)
}

func TestDamagedDocumentIsNotEmailed(t *testing.T) {
	f := startFixture(t)
	requestID, approvePath := f.openRequestWithDocument(samplefile.PDF("attached"))
	f.damageStoredFile(getStorageKey(f.requester.GetRequest(requestID).DocumentIDs[0]), "truncated")

	f.admin.Post(approvePath, approvalWithAttachments).ExpectSuccess()

	f.waitForDelivery(requestID, oapi.NotificationStatusFailed)
	for _, message := range f.SMTP.ListMessages() {
		testserver.ExpectEqual(t, "attachment count", len(message.Attachments), 0)
	}
}

func TestUploadingTheSameBytesRepairsADocument(t *testing.T) {
	f := startFixture(t)
	for damageName := range fileDamageByName {
		content := samplefile.JPEGWithComment(damageName)
		uploaded := f.uploadAndDamage(content, damageName)

		repeated := f.requester.UploadDocument(uploaded.RequestID, content)

		testserver.ExpectEqual(t, "id", repeated.ID, uploaded.ID)
		testserver.ExpectEqual(t, damageName+" content", f.requester.Get(getContentPath(uploaded.ID)).Body, content)
	}
}

func TestUploadToANewDraftRepairsASubmittedDocument(t *testing.T) {
	f := startFixture(t)
	uploaded := f.uploadAndDamage(samplefile.JPEG(), "absent")
	f.requester.Submit(testserver.CreateSubmission(uploaded, f.bank.ID))

	f.requester.UploadDocument(uuid.New(), samplefile.JPEG())

	testserver.ExpectEqual(t, "content", f.admin.Get(getContentPath(uploaded.ID)).Body, samplefile.JPEG())
}

// deletingStore deletes the document with targetKey when its file is opened, as a concurrent call could.
type deletingStore struct {
	blob.Store
	database  *postgres.Database
	targetKey atomic.Value
}

func (s *deletingStore) Open(ctx context.Context, key string) (io.ReadCloser, error) {
	if key == s.targetKey.Load() {
		_, err := s.database.Pool.Exec(ctx, "DELETE FROM documents WHERE storage_path = $1", key)
		return nil, errors.Join(err, blob.ErrNotFound)
	}
	return s.Store.Open(ctx, key)
}

func TestUploadSucceedsWhileDocumentWithSameBytesIsDeleted(t *testing.T) {
	store := &deletingStore{}
	f := startFixture(t, testserver.WithDependencies(func(dependencies *app.Dependencies) {
		store.Store, store.database, dependencies.Blobs = dependencies.Blobs, dependencies.Database, store
	}))
	_, deletedID := f.storeDocument()
	store.targetKey.Store(getStorageKey(deletedID))

	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.JPEG())

	testserver.ExpectEqual(t, "content", f.requester.Get(getContentPath(uploaded.ID)).Body, samplefile.JPEG())
}

func TestRepairRendersAFailedPreviewAgain(t *testing.T) {
	f := startFixture(t)
	uploaded := f.uploadAndDamage(samplefile.JPEG(), "absent")
	_, err := f.Database.Pool.Exec(t.Context(), "UPDATE documents SET preview_status = 'failed'")
	testserver.RequireNoError(t, err)

	f.requester.UploadDocument(uploaded.RequestID, samplefile.JPEG())

	waitForPreview(f.requester, uploaded.ID)
}

func TestDamagedPreviewIsRefusedAndRenderedAgain(t *testing.T) {
	f := startFixture(t)
	documentID := f.requester.UploadDocument(uuid.New(), samplefile.JPEG()).ID
	expected := waitForPreview(f.requester, documentID).Body
	f.damageStoredFile(getStorageKey(documentID)+".preview.jpg", "altered")

	expectUnavailable(f.requester.Get(getPreviewPath(documentID)))

	testserver.ExpectEqual(t, "preview", waitForPreview(f.requester, documentID).Body, expected)
}
