package document

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const (
	previewSuffix       = ".preview.jpg"
	renderedPagesSuffix = ".pages.pdf"
	// storageRetryDelay is how long a job waits for a store that is full, unmounted or unreachable.
	storageRetryDelay = time.Minute
)

var errStoreFailed = errors.New("the blob store failed")

func getStoragePath(documentID uuid.UUID) string {
	name := documentID.String()
	return "documents/" + name[:2] + "/" + name
}

func newBytesSection(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}

func (s *Service) spoolFile(ctx context.Context, content io.Reader) (*blob.SpooledFile, error) {
	file, err := blob.Spool(s.SpoolDirectory, content)
	return file, wrapStorageError(ctx, err)
}

// putFile stores a file of the document documentID, whose row may not exist yet or may be deleted meanwhile. The
// caller passes the result to finishWrite once it knows whether that row was committed. After a crash or an unknown
// commit result, DeleteOrphans calls finishWrite.
func (s *Service) putFile(
	ctx context.Context, documentID uuid.UUID, key string, content *io.SectionReader,
) (db.DocumentWrite, error) {
	write, err := s.Database.InsertDocumentWrite(ctx, db.InsertDocumentWriteParams{
		DocumentID: documentID, StartedAt: s.Now(),
	})
	if err != nil {
		return db.DocumentWrite{}, fmt.Errorf("record the start of a write: %w", err)
	}
	return write, wrapStorageError(ctx, s.Blobs.Put(ctx, key, content))
}

// finishWrite removes the files of write's document if that document has no row, and then deletes write.
func (s *Service) finishWrite(ctx context.Context, write db.DocumentWrite) error {
	deletedCount, err := s.Database.DeleteDocumentWriteIfRecorded(ctx, write.ID)
	if err != nil {
		return fmt.Errorf("finish write: %w", err)
	}
	if deletedCount > 0 {
		return nil
	}
	// deletedCount is also 0 if a concurrent DeleteOrphans has finished the same write.
	_, err = getDocument(ctx, s.Database.Queries, write.DocumentID)
	if !apperror.HasCode(err, apperror.NotFound) {
		return err
	}
	if err := s.deleteFiles(ctx, getStoragePath(write.DocumentID)); err != nil {
		return err
	}
	return s.Database.DeleteDocumentWrite(ctx, write.ID)
}

// deleteFiles removes originals and their rendered files. It checks the store first, because deleting from an unmounted
// directory would succeed and leave the files on the volume.
func (s *Service) deleteFiles(ctx context.Context, storagePaths ...string) error {
	if err := s.CheckStorage(ctx); err != nil {
		return err
	}
	for _, storagePath := range storagePaths {
		for _, key := range []string{storagePath, storagePath + previewSuffix, storagePath + renderedPagesSuffix} {
			if err := s.Blobs.Delete(ctx, key); err != nil {
				return wrapStorageError(ctx, err)
			}
		}
	}
	return nil
}

// wrapStorageError turns err into an Unavailable error, unless it is an *apperror.Error already or ctx has ended.
func wrapStorageError(ctx context.Context, err error) error {
	if _, isAppError := errors.AsType[*apperror.Error](err); err == nil || isAppError || ctx.Err() != nil {
		return err
	}
	return apperror.Wrap(fmt.Errorf("%w: %w", errStoreFailed, err), apperror.Unavailable, "the document storage is unavailable")
}

// snoozeOnStoreFailure returns a job's err, or a snooze if the store caused it. A snooze uses no attempt, so the job
// is not discarded however long the failure lasts.
func (s *Service) snoozeOnStoreFailure(ctx context.Context, err error) error {
	if !errors.Is(err, errStoreFailed) {
		return err
	}
	s.Logger.ErrorContext(ctx, "job waits for the document storage", "error", err)
	return river.JobSnooze(storageRetryDelay)
}

const (
	// MarkerKey is the key of the blob that contains the id in the table blob_store.
	MarkerKey      = "readdress-store-id"
	maxMarkerBytes = 64
	// adoptionSampleSize is the number of documents that adoptStore looks for.
	adoptionSampleSize = 20
)

// CheckStorage returns an Unavailable error unless the blob store is readable and is the one that holds this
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
