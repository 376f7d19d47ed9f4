// Package blob stores immutable files by key, in a directory or in an S3 bucket.
package blob

import (
	"context"
	"errors"
	"io"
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
