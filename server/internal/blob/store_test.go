package blob_test

import (
	"bytes"
	"errors"
	"io"
	"testing"

	"readdress.app/server/internal/blob"
	"readdress.app/server/test/s3fake"
	"readdress.app/server/test/testserver"
)

const testKey = "documents/ab/abcdef"

// runWithEachStore runs test, a part of the Store contract, against every implementation.
func runWithEachStore(t *testing.T, test func(t *testing.T, store blob.Store)) {
	t.Run("directory", func(t *testing.T) { test(t, blob.NewDirectory(t.TempDir())) })
	t.Run("bucket", func(t *testing.T) { test(t, createBucket(t)) })
}

func createBucket(t *testing.T) *blob.Bucket {
	t.Helper()
	bucket, err := blob.NewBucket(s3fake.Start(t))
	testserver.RequireNoError(t, err)
	return bucket
}

func putBlob(t *testing.T, store blob.Store, key string, content []byte) {
	t.Helper()
	testserver.RequireNoError(t, store.Put(t.Context(), key, io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))))
}

func readBlob(t *testing.T, store blob.Store, key string) []byte {
	t.Helper()
	reader, err := store.Open(t.Context(), key)
	testserver.RequireNoError(t, err)
	defer reader.Close()
	content, err := io.ReadAll(reader)
	testserver.RequireNoError(t, err)
	return content
}

func expectNotFound(t *testing.T, store blob.Store, key string) {
	t.Helper()
	if _, err := store.Open(t.Context(), key); !errors.Is(err, blob.ErrNotFound) {
		t.Errorf("Open(%q) returned the error %v, expected ErrNotFound", key, err)
	}
}

// failingReaderAt returns an error for every read.
type failingReaderAt struct{}

func (failingReaderAt) ReadAt([]byte, int64) (int, error) { return 0, io.ErrClosedPipe }

func TestOpenReturnsTheBytesOfPut(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store blob.Store) {
		content := bytes.Repeat([]byte("\x00\xff\r\n"), 10<<20/4)

		putBlob(t, store, testKey, content)

		testserver.ExpectEqual(t, "content is equal", bytes.Equal(readBlob(t, store, testKey), content), true)
	})
}

func TestPutReplacesABlob(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store blob.Store) {
		putBlob(t, store, testKey, []byte("the first content"))

		putBlob(t, store, testKey, []byte("second"))

		testserver.ExpectEqual(t, "content", string(readBlob(t, store, testKey)), "second")
	})
}

func TestFailedPutKeepsThePreviousBlob(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store blob.Store) {
		putBlob(t, store, testKey, []byte("first"))

		err := store.Put(t.Context(), testKey, io.NewSectionReader(failingReaderAt{}, 0, 100))

		testserver.ExpectEqual(t, "Put returned the read error", errors.Is(err, io.ErrClosedPipe), true)
		testserver.ExpectEqual(t, "content", string(readBlob(t, store, testKey)), "first")
	})
}

func TestOpenOfAnAbsentBlobReturnsErrNotFound(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store blob.Store) { expectNotFound(t, store, testKey) })
}

func TestDeleteRemovesOnlyTheBlobWithItsKey(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store blob.Store) {
		putBlob(t, store, testKey, []byte("original"))
		putBlob(t, store, testKey+".preview.jpg", []byte("preview"))

		testserver.RequireNoError(t, store.Delete(t.Context(), testKey))

		expectNotFound(t, store, testKey)
		testserver.ExpectEqual(t, "other blob", string(readBlob(t, store, testKey+".preview.jpg")), "preview")
	})
}

func TestDeleteOfAnAbsentBlobSucceeds(t *testing.T) {
	runWithEachStore(t, func(t *testing.T, store blob.Store) {
		testserver.RequireNoError(t, store.Delete(t.Context(), testKey))
	})
}

func TestAbsentBucketIsNotAnAbsentBlob(t *testing.T) {
	settings := s3fake.Start(t)
	settings.Bucket = "absent"
	bucket, err := blob.NewBucket(settings)
	testserver.RequireNoError(t, err)

	if _, err := bucket.Open(t.Context(), testKey); err == nil || errors.Is(err, blob.ErrNotFound) {
		t.Errorf("Open returned the error %v, expected one other than ErrNotFound", err)
	}
}
