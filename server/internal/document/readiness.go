package document

import (
	"strings"

	"github.com/google/uuid"
)

// CheckStorage returns an error unless a file can be written to the storage directory.
func (s *Service) CheckStorage() error {
	staged, err := s.storage.stage(uuid.New(), strings.NewReader("readiness probe"))
	if err != nil {
		return err
	}
	staged.removeDirectory()
	return nil
}
