package blob

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path"
	"path/filepath"
	"strings"
)

const (
	stagingDirectoryName = "staging"
	directoryMode        = 0o700
)

// Directory is a Store that keeps each blob in the file root/key, with mode 0600.
type Directory struct {
	root string
}

// NewDirectory returns the store at root. The first Put creates root if it is absent.
func NewDirectory(root string) *Directory {
	return &Directory{root: root}
}

// GetStagingDirectory returns the directory for incomplete files, which is on the file system of the blobs.
func (d *Directory) GetStagingDirectory() string {
	return filepath.Join(d.root, stagingDirectoryName)
}

// Put writes and syncs a file in the staging directory, renames it, and syncs the target directory.
func (d *Directory) Put(_ context.Context, key string, content *io.SectionReader) error {
	staged, err := createTemporaryFile(d.GetStagingDirectory(), getStagingPrefix(key))
	if err != nil {
		return err
	}
	defer os.Remove(staged.Name()) // After the rename, the name no longer exists.
	_, err = io.Copy(staged, content)
	if err := errors.Join(err, staged.Sync(), staged.Close()); err != nil {
		return err
	}

	target := d.resolvePath(key)
	if err := d.createDirectory(filepath.Dir(target)); err != nil {
		return err
	}
	if err := os.Rename(staged.Name(), target); err != nil {
		return err
	}
	return syncDirectory(filepath.Dir(target))
}

// Open implements Store.
func (d *Directory) Open(_ context.Context, key string) (io.ReadCloser, error) {
	file, err := os.Open(d.resolvePath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("open %s: %w", key, ErrNotFound)
	}
	if err != nil {
		return nil, err
	}
	return file, nil
}

// Delete also removes the staged files that a crash during a Put of key left.
func (d *Directory) Delete(_ context.Context, key string) error {
	if err := os.Remove(d.resolvePath(key)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	entries, err := os.ReadDir(d.GetStagingDirectory())
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	for _, entry := range entries {
		if strings.HasPrefix(entry.Name(), getStagingPrefix(key)) {
			if err := os.RemoveAll(filepath.Join(d.GetStagingDirectory(), entry.Name())); err != nil {
				return err
			}
		}
	}
	return nil
}

func (d *Directory) resolvePath(key string) string {
	return filepath.Join(d.root, filepath.FromSlash(key))
}

// createDirectory creates directory, at most two levels below root, if it is absent, and syncs the new entries.
func (d *Directory) createDirectory(directory string) error {
	if _, err := os.Stat(directory); err == nil {
		return nil
	}
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	return errors.Join(syncDirectory(filepath.Dir(directory)), syncDirectory(d.root))
}

func getStagingPrefix(key string) string { return path.Base(key) + "~" }

// createTemporaryFile creates a file with mode 0600 and a unique name that starts with prefix.
func createTemporaryFile(directory, prefix string) (*os.File, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, err
	}
	return os.CreateTemp(directory, prefix)
}

func syncDirectory(directory string) error {
	file, err := os.Open(directory)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}
