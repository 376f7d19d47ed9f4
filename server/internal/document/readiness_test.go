package document

import (
	"os"
	"path/filepath"
	"testing"

	"readdress.app/server/internal/apperror"
)

func TestCheckStorageFailsIfOnlyTheDocumentsDirectoryIsUnwritable(t *testing.T) {
	storageDirectory := t.TempDir()
	// A file at the directory's path stops even root, whom permissions do not.
	if err := os.WriteFile(filepath.Join(storageDirectory, documentsDirectoryName), nil, fileMode); err != nil {
		t.Fatal(err)
	}

	err := NewService(Dependencies{StorageDirectory: storageDirectory}).CheckStorage()

	if !apperror.HasCode(err, apperror.Unavailable) {
		t.Errorf("got the error %v, expected %s", err, apperror.Unavailable)
	}
}

func TestCheckStorageLeavesNoFile(t *testing.T) {
	storageDirectory := t.TempDir()

	if err := NewService(Dependencies{StorageDirectory: storageDirectory}).CheckStorage(); err != nil {
		t.Fatal(err)
	}

	if paths, err := filepath.Glob(filepath.Join(storageDirectory, "*", "*")); err != nil || len(paths) > 0 {
		t.Errorf("got the files %v and the error %v, expected neither", paths, err)
	}
}
