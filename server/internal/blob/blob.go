// Package blob stores immutable files by key, in a directory or in an S3 bucket.
package blob

import (
	"context"
	"crypto/sha256"
	"errors"
	"io"
	"os"
)

// ErrNotFound means that the store has no blob with the key.
var ErrNotFound = errors.New("the blob does not exist")

// Store holds blobs under keys, which are relative paths with "/" as the separator. It is safe for concurrent use,
// also by several processes.
type Store interface {
	// Put creates or replaces the blob atomically. When it returns nil, the blob survives a power failure.
	Put(ctx context.Context, key string, content *io.SectionReader) error
	// Open returns the blob's content, which the caller closes, or an error that wraps ErrNotFound.
	Open(ctx context.Context, key string) (io.ReadCloser, error)
	// Delete removes the blob. An absent blob is not an error.
	Delete(ctx context.Context, key string) error
}

// SpooledFile is a stream's content in a local temporary file. The file is unlinked while it is open, so a crash
// leaves nothing on disk.
type SpooledFile struct {
	SizeBytes int64
	SHA256    []byte
	file      *os.File
}

// Spool copies content to a new file in directory, and returns a read error of content unchanged. The caller closes
// the result.
func Spool(directory string, content io.Reader) (*SpooledFile, error) {
	file, err := createTemporaryFile(directory, "spool-")
	if err != nil {
		return nil, err
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	hash := sha256.New()
	sizeBytes, err := io.Copy(io.MultiWriter(file, hash), content)
	if err != nil {
		_ = file.Close()
		return nil, err
	}
	return &SpooledFile{SizeBytes: sizeBytes, SHA256: hash.Sum(nil), file: file}, nil
}

// NewReader returns an independent reader at the start of the content.
func (f *SpooledFile) NewReader() *io.SectionReader {
	return io.NewSectionReader(f.file, 0, f.SizeBytes)
}

// Close frees the file's disk space.
func (f *SpooledFile) Close() error { return f.file.Close() }
