package document

import (
	"crypto/sha256"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
)

const (
	documentsDirectoryName = "documents"
	stagingDirectoryName   = "staging"
	previewSuffix          = ".preview.jpg"
	directoryMode          = 0o700
	fileMode               = 0o600
)

// storage keeps files under one directory, which replicas may share.
type storage struct {
	directory string
}

// stagedFile is a complete file that no row refers to yet. It has a directory of its own, named after the document.
// That directory outlives publish as a marker, so the sweep finds what a crash left without scanning all files.
type stagedFile struct {
	documentID uuid.UUID
	directory  string
	sizeBytes  int64
	sha256     []byte
}

func getStoragePath(documentID uuid.UUID) string {
	name := documentID.String()
	return documentsDirectoryName + "/" + name[:2] + "/" + name
}

func (s storage) resolvePath(storagePath string) string {
	return filepath.Join(s.directory, filepath.FromSlash(storagePath))
}

// stage streams content to disk. It returns an error of content unchanged, and leaves nothing behind on failure.
func (s storage) stage(documentID uuid.UUID, content io.Reader) (*stagedFile, error) {
	parent := s.resolvePath(stagingDirectoryName)
	if err := os.MkdirAll(parent, directoryMode); err != nil {
		return nil, wrapStorageError(err)
	}
	directory, err := os.MkdirTemp(parent, documentID.String()+".")
	if err != nil {
		return nil, wrapStorageError(err)
	}
	staged := &stagedFile{documentID: documentID, directory: directory}
	if err := staged.write(content); err != nil {
		staged.removeDirectory()
		return nil, wrapStorageError(err)
	}
	return staged, nil
}

// publish moves staged to storagePath. Once it returns, the file survives a power failure.
func (s storage) publish(staged *stagedFile, storagePath string) error {
	target := s.resolvePath(storagePath)
	directory := filepath.Dir(target)
	if err := s.createDirectory(directory); err != nil {
		return wrapStorageError(err)
	}
	if err := syncPath(staged.getPath()); err != nil {
		return wrapStorageError(err)
	}
	if err := os.Rename(staged.getPath(), target); err != nil {
		return wrapStorageError(err)
	}
	return wrapStorageError(syncPath(directory))
}

// createDirectory creates directory if it is absent, and makes the new entries durable.
func (s storage) createDirectory(directory string) error {
	if _, err := os.Stat(directory); err == nil {
		return nil
	}
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	return errors.Join(syncPath(filepath.Dir(directory)), syncPath(s.directory))
}

// removeDocumentFiles removes an original and its preview. Absent files are not an error.
func (s storage) removeDocumentFiles(storagePath string) error {
	for _, path := range []string{storagePath, storagePath + previewSuffix} {
		if err := os.Remove(s.resolvePath(path)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

func (f *stagedFile) getPath() string { return filepath.Join(f.directory, "content") }

func (f *stagedFile) write(content io.Reader) error {
	file, err := os.OpenFile(f.getPath(), os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	hash := sha256.New()
	f.sizeBytes, err = io.Copy(io.MultiWriter(file, hash), content)
	f.sha256 = hash.Sum(nil)
	return errors.Join(err, file.Close())
}

// removeDirectory ignores a failure, since the sweep removes the directory later.
func (f *stagedFile) removeDirectory() { _ = os.RemoveAll(f.directory) }

func syncPath(path string) error {
	file, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

// wrapStorageError turns a file system error into an Unavailable refusal, and returns any other error unchanged.
func wrapStorageError(err error) error {
	_, isPathError := errors.AsType[*fs.PathError](err)
	_, isLinkError := errors.AsType[*os.LinkError](err)
	if isPathError || isLinkError {
		return apperror.Wrap(err, apperror.Unavailable, "the document storage is unavailable")
	}
	return err
}
