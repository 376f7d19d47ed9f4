package blob_test

import (
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"readdress.app/server/internal/blob"
	"readdress.app/server/test/testserver"
)

func countEntries(t *testing.T, directory string) int {
	t.Helper()
	entries, err := os.ReadDir(directory)
	testserver.RequireNoError(t, err)
	return len(entries)
}

func TestDirectoryKeepsABlobAsAPrivateFileAtItsKey(t *testing.T) {
	root := filepath.Join(t.TempDir(), "absent")

	putBlob(t, blob.NewDirectory(root), testKey, []byte("content"))

	info, err := os.Stat(filepath.Join(root, testKey))
	testserver.RequireNoError(t, err)
	testserver.ExpectEqual(t, "mode", info.Mode(), fs.FileMode(0o600))
}

func TestFailedPutLeavesNoStagedFile(t *testing.T) {
	directory := blob.NewDirectory(t.TempDir())

	_ = directory.Put(t.Context(), testKey, io.NewSectionReader(failingReaderAt{}, 0, 100))

	testserver.ExpectEqual(t, "staged file count", countEntries(t, directory.GetStagingDirectory()), 0)
}

func TestDeleteRemovesTheStagedFileOfAnInterruptedPut(t *testing.T) {
	directory := blob.NewDirectory(t.TempDir())
	putBlob(t, directory, testKey, []byte("content"))
	testserver.RequireNoError(t, os.WriteFile(filepath.Join(directory.GetStagingDirectory(), "abcdef~1"), []byte("cont"), 0o600))

	testserver.RequireNoError(t, directory.Delete(t.Context(), testKey))

	testserver.ExpectEqual(t, "staged file count", countEntries(t, directory.GetStagingDirectory()), 0)
}

func TestSpooledFileIsReadableWithoutADirectoryEntry(t *testing.T) {
	directory := t.TempDir()

	file, err := blob.Spool(directory, strings.NewReader("content"))

	testserver.RequireNoError(t, err)
	defer file.Close()
	content, err := io.ReadAll(file.NewReader())
	testserver.RequireNoError(t, err)
	testserver.ExpectEqual(t, "content", string(content), "content")
	testserver.ExpectEqual(t, "entry count", countEntries(t, directory), 0)
}
