package api_test

import (
	"context"
	"io"
	"net/http"
	"os"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/document"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

// fillableStore refuses every Put while isFull is set.
type fillableStore struct {
	blob.Store
	isFull atomic.Bool
}

func (s *fillableStore) Put(ctx context.Context, key string, content *io.SectionReader) error {
	if s.isFull.Load() {
		return syscall.ENOSPC
	}
	return s.Store.Put(ctx, key, content)
}

func startFillableFixture(t *testing.T) (fixture, *fillableStore) {
	t.Helper()
	store := &fillableStore{}
	return startFixture(t, testserver.WithDependencies(func(dependencies *app.Dependencies) {
		store.Store, dependencies.Blobs = dependencies.Blobs, store
	})), store
}

// storeDocument returns the id of an unsubmitted document whose preview is ready.
func (f fixture) storeDocument() (requestID, documentID uuid.UUID) {
	f.T.Helper()
	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.JPEG())
	waitForPreview(f.requester, uploaded.ID)
	return uploaded.RequestID, uploaded.ID
}

// unmountStorage replaces the storage directory with an empty one, as an absent volume leaves its mount point.
func (f fixture) unmountStorage() (remountStorage func()) {
	f.T.Helper()
	directory := f.Config.StorageDirectory
	testserver.RequireNoError(f.T, os.Rename(directory, directory+".volume"))
	testserver.RequireNoError(f.T, os.Mkdir(directory, 0o700))
	return func() {
		testserver.RequireNoError(f.T, os.Remove(directory))
		testserver.RequireNoError(f.T, os.Rename(directory+".volume", directory))
	}
}

// removeBinding leaves the state of an upgrade from a release without the marker.
func (f fixture) removeBinding() {
	f.T.Helper()
	_, err := f.Database.Pool.Exec(f.T.Context(), "DELETE FROM blob_store")
	testserver.RequireNoError(f.T, err)
	testserver.RequireNoError(f.T, os.Remove(f.getStoredFilePath(document.MarkerKey)))
}

func (f fixture) hasMarker() bool {
	_, err := os.Stat(f.getStoredFilePath(document.MarkerKey))
	return err == nil
}

func (f fixture) waitForSnoozedJob() {
	f.T.Helper()
	testserver.WaitUntil(f.T, "a job is snoozed", func() bool {
		var isSnoozed bool
		const query = "SELECT EXISTS (SELECT FROM river_job WHERE state = 'scheduled' AND metadata ? 'snoozes')"
		testserver.RequireNoError(f.T, f.Database.Pool.QueryRow(f.T.Context(), query).Scan(&isSnoozed))
		return isSnoozed
	})
}

func (f fixture) resumeSnoozedJobs() {
	f.T.Helper()
	_, err := f.Database.Pool.Exec(f.T.Context(), "UPDATE river_job SET state = 'available', scheduled_at = now() WHERE state = 'scheduled'")
	testserver.RequireNoError(f.T, err)
}

func (f fixture) getReadiness() testserver.Response {
	f.T.Helper()
	return f.CreateAnonymousClient().Get("/readyz")
}

func TestUnmountedStorageIsUnreadyUntilItIsMounted(t *testing.T) {
	f := startFixture(t)
	f.storeDocument()

	remountStorage := f.unmountStorage()

	expectUnavailable(f.getReadiness())
	remountStorage()
	f.getReadiness().ExpectSuccess()
}

func TestUnmountedStorageIsUnreadyAlsoWithoutDocuments(t *testing.T) {
	f := startFixture(t)
	f.getReadiness().ExpectSuccess()

	f.unmountStorage()

	expectUnavailable(f.getReadiness())
}

func TestUnmountedStorageReceivesNoUpload(t *testing.T) {
	f := startFixture(t)
	f.storeDocument()
	f.unmountStorage()

	expectUnavailable(f.requester.PostFile(getUploadPath(uuid.New()), "bill.pdf", samplefile.PDF("Bill")))

	testserver.ExpectEqual(t, "stored file count", f.countStoredFiles(), 0)
}

func TestUnmountedStorageDiscardsNoPreview(t *testing.T) {
	f := startFixture(t)
	_, documentID := f.storeDocument()
	remountStorage := f.unmountStorage()

	expectUnavailable(f.requester.Get(getPreviewPath(documentID)))

	remountStorage()
	f.requester.Get(getPreviewPath(documentID)).ExpectSuccess()
}

func TestAccountDeletionErasesTheFilesOnceTheStorageIsMounted(t *testing.T) {
	f := startFixture(t)
	f.storeDocument()
	remountStorage := f.unmountStorage()
	deleteAccount(f.requester).ExpectSuccess()
	f.waitForSnoozedJob()

	remountStorage()
	f.resumeSnoozedJobs()

	f.waitUntilStorageIsEmpty()
}

func TestStoreOfAnotherDatabaseIsUnready(t *testing.T) {
	f := startFixture(t)

	f.writeStoredFile(document.MarkerKey, []byte(uuid.NewString()))

	expectUnavailable(f.getReadiness())
}

func TestUpgradeAdoptsTheDirectoryThatHoldsTheDocuments(t *testing.T) {
	f := startFixture(t)
	f.storeDocument()
	f.removeBinding()

	f.getReadiness().ExpectSuccess()

	testserver.ExpectEqual(t, "marker exists", f.hasMarker(), true)
}

func TestUpgradeDoesNotAdoptAnEmptyDirectory(t *testing.T) {
	f := startFixture(t)
	f.storeDocument()
	f.removeBinding()
	f.unmountStorage()

	expectUnavailable(f.getReadiness())

	testserver.ExpectEqual(t, "marker exists", f.hasMarker(), false)
}

func TestRestoredDirectoryWithoutItsMarkerIsAdopted(t *testing.T) {
	f := startFixture(t)
	f.storeDocument()
	testserver.RequireNoError(t, os.Remove(f.getStoredFilePath(document.MarkerKey)))

	f.getReadiness().ExpectSuccess()

	testserver.ExpectEqual(t, "marker exists", f.hasMarker(), true)
}

func TestReplicasThatStartTogetherBindTheSameStore(t *testing.T) {
	f := startFixture(t)
	clients := []*testserver.Client{f.CreateAnonymousClient(), f.StartReplica().CreateAnonymousClient()}

	statusCounts := countConcurrentStatuses(2, func(index int) int { return clients[index].Get("/readyz").StatusCode })

	testserver.ExpectEqual(t, "statuses", statusCounts, map[int]int{http.StatusOK: 2})
	testserver.ExpectEqual(t, "marker exists", f.hasMarker(), true)
}

func TestFullStorageRefusesAnUpload(t *testing.T) {
	f, store := startFillableFixture(t)
	f.storeDocument()
	store.isFull.Store(true)

	expectUnavailable(f.requester.PostFile(getUploadPath(uuid.New()), "bill.pdf", samplefile.PDF("Bill")))
}

func TestFullStorageStaysReadyAndReadsAndDeletes(t *testing.T) {
	f, store := startFillableFixture(t)
	requestID, documentID := f.storeDocument()

	store.isFull.Store(true)

	f.getReadiness().ExpectSuccess()
	f.requester.Get(getContentPath(documentID)).ExpectSuccess()
	f.requester.Get("/me/export").ExpectSuccess()
	deleteDocument(f.requester, requestID, documentID).ExpectSuccess()
	f.waitUntilStorageIsEmpty()
}

func TestUpgradeOnFullStorageIsReady(t *testing.T) {
	f, store := startFillableFixture(t)
	f.storeDocument()
	f.removeBinding()

	store.isFull.Store(true)

	f.getReadiness().ExpectSuccess()
}

func TestPreviewWaitsForFreeSpace(t *testing.T) {
	f, store := startFillableFixture(t)
	_, documentID := f.storeDocument()
	store.isFull.Store(true)
	f.requeuePreview(documentID, 0)
	f.waitForSnoozedJob()

	store.isFull.Store(false)
	f.resumeSnoozedJobs()

	waitForPreview(f.requester, documentID)
}
