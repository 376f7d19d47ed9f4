package document

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/blob"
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
// caller passes the result to finishWrite once the row is certain to be committed or absent. Otherwise the sweep does.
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
	// deletedCount is also 0 if a concurrent sweep has finished the same write.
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

// wrapStorageError turns err into an Unavailable refusal, unless it is a refusal already or ctx has ended.
func wrapStorageError(ctx context.Context, err error) error {
	if _, isRefusal := errors.AsType[*apperror.Error](err); err == nil || isRefusal || ctx.Err() != nil {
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
