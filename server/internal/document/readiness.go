package document

import (
	"os"
	"path/filepath"
	"strings"

	"github.com/google/uuid"
)

const probeStoragePath = documentsDirectoryName + "/readiness-probe"

// CheckStorage returns an error unless a file can be staged and moved to the documents directory, as an upload is.
// It does not sync the file, since anyone can call /readyz.
func (s *Service) CheckStorage() error {
	staged, err := s.storage.stage(uuid.New(), strings.NewReader("readiness probe"))
	if err != nil {
		return err
	}
	defer staged.removeDirectory()

	target := s.storage.resolvePath(probeStoragePath)
	if err := s.storage.createDirectory(filepath.Dir(target)); err != nil {
		return wrapStorageError(err)
	}
	if err := os.Rename(staged.getPath(), target); err != nil {
		return wrapStorageError(err)
	}
	return wrapStorageError(s.storage.removeDocumentFiles(probeStoragePath))
}
