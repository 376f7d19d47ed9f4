package api_test

import (
	"io/fs"
	"net/http"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"readdress.app/server/internal/document"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/test/testserver"
)

func getUploadPath(requestID uuid.UUID) string {
	return testserver.GetRequestPath(requestID) + "/documents"
}

func getContentPath(documentID uuid.UUID) string {
	return "/documents/" + documentID.String() + "/content"
}

func getPreviewPath(documentID uuid.UUID) string {
	return "/documents/" + documentID.String() + "/preview"
}

func deleteDocument(client *testserver.Client, requestID, documentID uuid.UUID) testserver.Response {
	client.T.Helper()
	return client.Send(http.MethodDelete, getUploadPath(requestID)+"/"+documentID.String(), nil)
}

func copyDocuments(client *testserver.Client, sourceID, draftID uuid.UUID) testserver.Response {
	client.T.Helper()
	return client.Post(testserver.GetRequestPath(sourceID)+"/copy", oapi.DraftTarget{ID: draftID})
}

func waitForPreview(client *testserver.Client, documentID uuid.UUID) testserver.Response {
	client.T.Helper()
	var response testserver.Response
	testserver.WaitUntil(client.T, "the preview is ready", func() bool {
		response = client.Get(getPreviewPath(documentID))
		return response.IsSuccess()
	})
	return response
}

func getStorageKey(documentID uuid.UUID) string {
	return "documents/" + documentID.String()[:2] + "/" + documentID.String()
}

func (f fixture) getStoredFilePath(key string) string {
	return filepath.Join(f.Config.StorageDirectory, key)
}

func (f fixture) writeStoredFile(key string, content []byte) {
	f.T.Helper()
	testserver.RequireNoError(f.T, os.MkdirAll(filepath.Dir(f.getStoredFilePath(key)), 0o700))
	testserver.RequireNoError(f.T, os.WriteFile(f.getStoredFilePath(key), content, 0o600))
}

// countStoredFiles counts the files under the storage directory, staged ones included, apart from the marker.
func (f fixture) countStoredFiles() int {
	f.T.Helper()
	fileCount := 0
	// Jobs remove entries during the walk, and those must not count.
	err := fs.WalkDir(os.DirFS(f.Config.StorageDirectory), ".", func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() && entry.Name() != document.MarkerKey {
			fileCount++
		}
		return nil
	})
	testserver.RequireNoError(f.T, err)
	return fileCount
}

func (f fixture) waitUntilStorageIsEmpty() {
	f.T.Helper()
	testserver.WaitUntil(f.T, "the storage directory has no files", func() bool { return f.countStoredFiles() == 0 })
}

// hasRequestRow also sees drafts, which the API never shows.
func (f fixture) hasRequestRow(requestID uuid.UUID) bool {
	f.T.Helper()
	_, err := f.Database.GetRequest(f.T.Context(), requestID)
	if !postgres.IsNotFound(err) {
		testserver.RequireNoError(f.T, err)
	}
	return err == nil
}

func (f fixture) expectNothingStored(requestID uuid.UUID) {
	f.T.Helper()
	testserver.ExpectEqual(f.T, "stored file count", f.countStoredFiles(), 0)
	testserver.ExpectEqual(f.T, "draft exists", f.hasRequestRow(requestID), false)
}
