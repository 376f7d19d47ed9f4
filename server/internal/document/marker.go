package document

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"

	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const (
	// MarkerKey is the key of the blob that contains the id in the table blob_store.
	MarkerKey      = "readdress-store-id"
	maxMarkerBytes = 64
	// adoptionSampleSize is the number of documents that adoptStore looks for.
	adoptionSampleSize = 20
)

// CheckStorage returns an Unavailable refusal unless the blob store is readable and is the one that holds this
// database's documents. It does not need free space, so a full store passes.
func (s *Service) CheckStorage(ctx context.Context) error {
	store, err := s.getOrCreateStoreRow(ctx)
	if err != nil {
		return fmt.Errorf("read the blob store's id: %w", err)
	}
	markerID, err := s.readMarker(ctx)
	switch {
	case errors.Is(err, blob.ErrNotFound):
		return wrapStorageError(ctx, s.adoptStore(ctx, store))
	case err != nil:
		return wrapStorageError(ctx, fmt.Errorf("read the marker %s: %w", MarkerKey, err))
	case markerID != store.ID.String():
		return wrapStorageError(ctx, fmt.Errorf(
			"the store belongs to another database: its marker %s contains %q, expected %q", MarkerKey, markerID, store.ID))
	case !store.IsBound:
		return s.Database.SetBlobStoreBound(ctx)
	default:
		return nil
	}
}

func (s *Service) getOrCreateStoreRow(ctx context.Context) (db.BlobStore, error) {
	store, err := s.Database.GetBlobStore(ctx)
	if !postgres.IsNotFound(err) {
		return store, err
	}
	if err := s.Database.InsertBlobStoreIfAbsent(ctx); err != nil {
		return db.BlobStore{}, err
	}
	return s.Database.GetBlobStore(ctx)
}

func (s *Service) readMarker(ctx context.Context) (string, error) {
	marker, err := s.Blobs.Open(ctx, MarkerKey)
	if err != nil {
		return "", err
	}
	defer marker.Close()
	content, err := io.ReadAll(io.LimitReader(marker, maxMarkerBytes))
	return strings.TrimSpace(string(content)), err
}

// adoptStore writes the marker to a store that has none, if the store holds at least half of a sample of the
// documents, as after an upgrade or a restore. Without any document, it adopts only the database's first store.
func (s *Service) adoptStore(ctx context.Context, store db.BlobStore) error {
	storagePaths, err := s.Database.SampleStoragePaths(ctx, adoptionSampleSize)
	if err != nil {
		return fmt.Errorf("sample documents: %w", err)
	}
	foundCount, err := s.countExistingBlobs(ctx, storagePaths)
	if err != nil {
		return err
	}
	isNewDatabase := len(storagePaths) == 0 && !store.IsBound
	holdsDocuments := foundCount > 0 && 2*foundCount >= len(storagePaths)
	if !isNewDatabase && !holdsDocuments {
		return fmt.Errorf("the store is unmounted or not this database's: it has no marker %s, and %d of %d sampled documents",
			MarkerKey, foundCount, len(storagePaths))
	}

	err = s.Blobs.Put(ctx, MarkerKey, newBytesSection([]byte(store.ID.String()+"\n")))
	if err != nil && holdsDocuments {
		// The store is the right one but may be full. The next check writes the marker again.
		s.Logger.WarnContext(ctx, "writing the storage marker failed", "error", err)
		return nil
	}
	if err != nil {
		return fmt.Errorf("write the marker %s: %w", MarkerKey, err)
	}
	return s.Database.SetBlobStoreBound(ctx)
}

func (s *Service) countExistingBlobs(ctx context.Context, keys []string) (int, error) {
	existingCount := 0
	for _, key := range keys {
		content, err := s.Blobs.Open(ctx, key)
		if errors.Is(err, blob.ErrNotFound) {
			continue
		}
		if err != nil {
			return 0, err
		}
		_ = content.Close()
		existingCount++
	}
	return existingCount, nil
}
