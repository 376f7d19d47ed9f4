package api_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/blob"
	"readdress.app/server/test/s3fake"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

// startBucketFixture returns a fixture that has a bucket and no storage directory.
func startBucketFixture(t *testing.T) fixture {
	t.Helper()
	settings := s3fake.Start(t)
	return startFixture(t,
		testserver.WithEnvironment("STORAGE_DIRECTORY", ""),
		testserver.WithEnvironment("S3_BUCKET", settings.Bucket),
		testserver.WithEnvironment("S3_ENDPOINT", settings.Endpoint),
		testserver.WithEnvironment("S3_REGION", settings.Region),
		testserver.WithEnvironment("S3_ACCESS_KEY_ID", settings.AccessKeyID),
		testserver.WithEnvironment("S3_SECRET_ACCESS_KEY", settings.SecretAccessKey))
}

func TestReplicasShareDocumentsThroughABucket(t *testing.T) {
	f := startBucketFixture(t)
	replicaClient := f.requester.ConnectTo(f.StartReplica().URL)

	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.JPEG())

	testserver.ExpectEqual(t, "content", replicaClient.Get(getContentPath(uploaded.ID)).Body, samplefile.JPEG())
	waitForPreview(replicaClient, uploaded.ID)
}

func TestAccountDeletionErasesTheObjectsInABucket(t *testing.T) {
	f := startBucketFixture(t)
	_, documentID := f.storeDocument()

	deleteAccount(f.requester).ExpectSuccess()

	for _, key := range []string{getStorageKey(documentID), getStorageKey(documentID) + ".preview.jpg"} {
		testserver.WaitUntil(t, key+" is deleted", func() bool {
			content, err := f.Blobs.Open(t.Context(), key)
			if err == nil {
				_ = content.Close()
			}
			return errors.Is(err, blob.ErrNotFound)
		})
	}
}
