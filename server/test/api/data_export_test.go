package api_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"
	"maps"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

// downloadExport returns the content of each file of the archive, by path.
func downloadExport(t *testing.T, client *testserver.Client) map[string][]byte {
	t.Helper()
	body := client.Get("/me/export").ExpectSuccess().Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	testserver.RequireNoError(t, err)
	files := map[string][]byte{}
	for _, entry := range archive.File {
		files[entry.Name], err = fs.ReadFile(archive, entry.Name)
		testserver.RequireNoError(t, err)
	}
	return files
}

func decodeExportFile[Value any](t *testing.T, content []byte) Value {
	t.Helper()
	var value Value
	testserver.RequireNoError(t, json.Unmarshal(content, &value))
	return value
}

func TestExportHoldsTheProfile(t *testing.T) {
	user := startFixture(t).requester

	files := downloadExport(t, user)

	testserver.ExpectEqual(t, "profile", decodeExportFile[oapi.User](t, files["profile.json"]), getProfile(user))
}

func TestExportHoldsEachRequestAsItsOwnerSeesIt(t *testing.T) {
	f := startFixture(t)
	f.createFullHistory(t)
	f.waitForIdleJobs()

	content := downloadExport(t, f.requester)["requests.json"]

	requests := decodeExportFile[[]oapi.RequestDetail](t, content)
	testserver.ExpectEqual(t, "request count", len(requests), 2)
	for _, exported := range requests {
		testserver.ExpectEqual(t, "request", exported, f.requester.GetRequest(exported.ID))
	}
	for _, hiddenValue := range []string{f.bank.Email, f.admin.UserID.String(), "Jordan"} {
		if strings.Contains(string(content), hiddenValue) {
			t.Errorf("requests.json reveals %s", hiddenValue)
		}
	}
}

func TestExportHoldsEveryDocumentDespiteEqualNames(t *testing.T) {
	user := startFixture(t).requester
	expected := map[uuid.UUID][]byte{}
	for _, content := range [][]byte{samplefile.PDF("first"), samplefile.PDF("second"), samplefile.JPEG()} {
		expected[user.UploadDocument(uuid.New(), content).ID] = content
	}

	files := downloadExport(t, user)

	actual := map[uuid.UUID][]byte{}
	for _, entry := range decodeExportFile[[]struct {
		Document oapi.Document
		Path     string
	}](t, files["documents.json"]) {
		actual[entry.Document.ID] = files[entry.Path]
	}
	testserver.ExpectEqual(t, "documents", actual, expected)
}

func TestAdminsExportHoldsNothingOfOtherUsers(t *testing.T) {
	f := startFixture(t)
	f.admin.OpenRequest(f.requester.SubmitRequest(f.bank.ID).ID)

	files := downloadExport(t, f.admin)

	testserver.ExpectEqual(t, "files", slices.Sorted(maps.Keys(files)), []string{"devices.json", "documents.json", "profile.json", "requests.json"})
	testserver.ExpectEqual(t, "requests", string(files["requests.json"]), "[]\n")
}

func TestExportFailsRatherThanOmitAnUnreadableDocument(t *testing.T) {
	f := startFixture(t)
	f.requester.UploadDocument(uuid.New(), samplefile.PDF("lost"))
	storageDirectory := f.Config.StorageDirectory
	testserver.RequireNoError(t, os.Rename(storageDirectory, storageDirectory+"-unmounted"))

	response := f.requester.Get("/me/export")

	testserver.ExpectEqual(t, "status", response.StatusCode, http.StatusServiceUnavailable)
}
