package blob

import (
	"context"
	"fmt"
	"io"
	"net/url"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"readdress.app/server/internal/config"
)

// maxS3Attempts replaces the client's 10, so that a call to an unreachable endpoint fails within about a second.
const maxS3Attempts = 3

// Bucket is a Store that keeps each blob as the object with its key, in S3-compatible storage.
type Bucket struct {
	client *minio.Client
	name   string
}

// NewBucket returns the store for an existing bucket. It makes no network call.
func NewBucket(settings config.S3) (*Bucket, error) {
	endpoint, err := url.Parse(settings.Endpoint)
	if err != nil {
		return nil, fmt.Errorf("parse S3_ENDPOINT: %w", err)
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(settings.AccessKeyID, settings.SecretAccessKey, ""),
		Secure:     endpoint.Scheme == "https",
		Region:     settings.Region,
		MaxRetries: maxS3Attempts,
	})
	if err != nil {
		return nil, fmt.Errorf("create the client for S3_ENDPOINT: %w", err)
	}
	return &Bucket{client: client, name: settings.Bucket}, nil
}

// Put sends one request with a Content-MD5 header, so the service refuses content that changed in transit.
func (b *Bucket) Put(ctx context.Context, key string, content *io.SectionReader) error {
	options := minio.PutObjectOptions{DisableMultipart: true, SendContentMd5: true, DisableContentSha256: true}
	if _, err := b.client.PutObject(ctx, b.name, key, content, content.Size(), options); err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// Open uses minio.Core, which sends the request at once. Client.GetObject would report ErrNotFound only on a read.
func (b *Bucket) Open(ctx context.Context, key string) (io.ReadCloser, error) {
	content, _, _, err := minio.Core{Client: b.client}.GetObject(ctx, b.name, key, minio.GetObjectOptions{})
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		err = ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	return content, nil
}

// Delete implements Store.
func (b *Bucket) Delete(ctx context.Context, key string) error {
	if err := b.client.RemoveObject(ctx, b.name, key, minio.RemoveObjectOptions{}); err != nil {
		return fmt.Errorf("remove object %s: %w", key, err)
	}
	return nil
}
