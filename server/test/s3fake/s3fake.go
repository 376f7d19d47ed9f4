// Package s3fake runs an S3 simulator in the test's process.
package s3fake

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"readdress.app/server/internal/config"
)

const bucketName = "readdress"

// Start serves an empty bucket on loopback until the test ends, and returns the settings that reach it.
func Start(t testing.TB) config.S3 {
	t.Helper()
	backend := s3mem.New()
	if err := backend.CreateBucket(bucketName); err != nil {
		t.Fatal(err)
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return config.S3{
		Bucket: bucketName, Endpoint: server.URL, Region: "us-east-1", AccessKeyID: "test-key", SecretAccessKey: "test-secret",
	}
}
