package api_test

import (
	"context"
	"fmt"
	"io"
	"os"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/blob"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

// stallingStore blocks the first read of a document until resumed is closed, so that its job keeps a decoder's slot.
type stallingStore struct {
	blob.Store
	isStalled atomic.Bool
	resumed   chan struct{}
}

func (s *stallingStore) Open(ctx context.Context, key string) (io.ReadCloser, error) {
	if strings.HasPrefix(key, "documents/") && s.isStalled.CompareAndSwap(false, true) {
		<-s.resumed
	}
	return s.Store.Open(ctx, key)
}

// startFixtureWithRenderBacklog returns a server on which another account's previews wait until the test ends.
func startFixtureWithRenderBacklog(t *testing.T) fixture {
	t.Helper()
	const backlogCount = 6
	store := &stallingStore{resumed: make(chan struct{})}
	f := startFixture(t, testserver.WithDependencies(func(dependencies *app.Dependencies) {
		store.Store, dependencies.Blobs = dependencies.Blobs, store
	}))
	t.Cleanup(func() { close(store.resumed) })
	other := f.CreateUser("Owen Pryce")
	for index := range backlogCount {
		other.UploadDocument(uuid.New(), samplefile.PDF(fmt.Sprint("Bill ", index)))
	}
	testserver.WaitUntil(t, "a preview job is stalled", store.isStalled.Load)
	return f
}

func TestPreviewDoesNotWaitForAnotherAccountsBacklog(t *testing.T) {
	f := startFixtureWithRenderBacklog(t)

	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.TransparentPNG())

	waitForPreview(f.requester, uploaded.ID)
}

func TestErasureDoesNotWaitForRendering(t *testing.T) {
	f := startFixtureWithRenderBacklog(t)
	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.TransparentPNG())

	deleteDocument(f.requester, uploaded.RequestID, uploaded.ID).ExpectSuccess()

	testserver.WaitUntil(t, "the original is erased", func() bool {
		_, err := os.Stat(f.getStoredFilePath(getStorageKey(uploaded.ID)))
		return os.IsNotExist(err)
	})
}
