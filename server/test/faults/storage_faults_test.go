//go:build extended

package faults_test

import (
	"net/http"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/document"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

// blockStorage puts a file at the storage directory's path, which stops even root, whom permissions do not.
func (d *deployment) blockStorage() (restoreStorage func()) {
	d.t.Helper()
	directory := d.environment["STORAGE_DIRECTORY"]
	movedDirectory := directory + ".moved"
	testserver.RequireNoError(d.t, os.Rename(directory, movedDirectory))
	testserver.RequireNoError(d.t, os.WriteFile(directory, nil, 0o600))
	return func() {
		testserver.RequireNoError(d.t, os.Remove(directory))
		testserver.RequireNoError(d.t, os.Rename(movedDirectory, directory))
	}
}

func TestUnwritableStorageFailsReadinessUntilItRecovers(t *testing.T) {
	d := startDeployment(t)

	restoreStorage := d.blockStorage()

	d.createAnonymousClient().Get("/readyz").ExpectError(http.StatusServiceUnavailable, apperror.Unavailable)
	restoreStorage()
	d.createAnonymousClient().Get("/readyz").ExpectSuccess()
}

func TestUnwritableStorageRefusesALargeUploadUntilItRecovers(t *testing.T) {
	d := startDeployment(t)
	content := samplefile.PDFOfSize("Bill", document.MaxSizeBytes)
	restoreStorage := d.blockStorage()

	upload := d.startRawUpload(content)
	upload.sendRemainder()

	upload.readResponse().ExpectError(http.StatusServiceUnavailable, apperror.Unavailable)
	restoreStorage()
	expectDocumentContent(d.requester, d.requester.UploadDocument(uuid.New(), content).ID, content)
}

func TestServeRefusesUnwritableStorage(t *testing.T) {
	d := createDeployment(t)
	d.blockStorage()

	d.expectStartFailure("check STORAGE_DIRECTORY")
}

func TestServeRefusesAnEmptyDirectoryInPlaceOfItsStorage(t *testing.T) {
	d := startDeployment(t)
	d.stopServer()

	d.environment["STORAGE_DIRECTORY"] = t.TempDir()

	d.expectStartFailure("the store is unmounted or not this database's")
}

func TestServeStartsOnStorageThatTakesNoNewFile(t *testing.T) {
	d := startDeployment(t)
	d.stopServer()
	// Every write begins in this directory, so a file at its path acts as a full disk.
	stagingDirectory := filepath.Join(d.environment["STORAGE_DIRECTORY"], "staging")
	testserver.RequireNoError(t, os.RemoveAll(stagingDirectory))
	testserver.RequireNoError(t, os.WriteFile(stagingDirectory, nil, 0o600))

	d.startServer()

	d.createAnonymousClient().Get("/readyz").ExpectSuccess()
	d.requester.PostFile(getUploadPath(uuid.New()), "bill.jpg", samplefile.JPEG()).
		ExpectError(http.StatusServiceUnavailable, apperror.Unavailable)
}

func TestUploadThatTheServerCannotFinishInTimeIsAServerError(t *testing.T) {
	d := startDeployment(t)
	var hasResponded atomic.Bool
	resumeCall := d.pauseCall("documents", func() testserver.Response {
		defer hasResponded.Store(true)
		return d.requester.PostFile(getUploadPath(uuid.New()), "bill.jpg", samplefile.JPEG())
	})

	testserver.WaitUntil(t, "the upload times out", hasResponded.Load)

	resumeCall().ExpectError(http.StatusInternalServerError, apperror.Internal)
}
