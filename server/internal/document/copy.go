package document

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/document/decode"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// CopyToDraft copies the documents of the caller's approved request sourceID into the draft draftID, in their
// order. Each copy has its own file. A replay returns the same copies. If retention has erased the documents, the
// result is empty and no draft is created.
func (s *Service) CopyToDraft(
	ctx context.Context, principal auth.Principal, sourceID, draftID uuid.UUID,
) ([]db.Document, error) {
	source, err := s.Database.GetRequest(ctx, sourceID)
	if postgres.IsNotFound(err) {
		return nil, apperror.New(apperror.NotFound, "request %s does not exist", sourceID)
	}
	if err != nil {
		return nil, fmt.Errorf("get request: %w", err)
	}
	if err := principal.RequireOwner(source.UserID); err != nil {
		return nil, err
	}
	if source.Status != db.RequestStatusApproved {
		return nil, apperror.New(apperror.InvalidStatus, "the request is %s, not approved", source.Status)
	}
	if err := s.CheckStorage(ctx); err != nil {
		return nil, err
	}

	originals, err := s.Database.ListCurrentDocuments(ctx, sourceID)
	if err != nil {
		return nil, fmt.Errorf("list documents to copy: %w", err)
	}
	if len(originals) == 0 {
		return nil, nil
	}
	var candidates []candidate
	for _, original := range originals {
		copied, err := s.spoolCopy(ctx, original)
		if err != nil {
			return nil, err
		}
		defer copied.file.Close()
		// This check spares the store a file that would be refused. addDocuments repeats it under the locks.
		if _, err := s.findDuplicateOrCheckQuotas(ctx, s.Database.Queries, principal.UserID, draftID, copied.file); err != nil {
			return nil, err
		}
		candidates = append(candidates, copied)
	}
	return s.addDocuments(ctx, principal, draftID, candidates)
}

func (s *Service) spoolCopy(ctx context.Context, original db.Document) (candidate, error) {
	content, err := s.OpenContent(ctx, original)
	if err != nil {
		return candidate{}, err
	}
	defer content.Close()
	file, err := s.spoolFile(ctx, content)
	properties := decode.Properties{
		MimeType: original.MimeType, PageCount: int(original.PageCount), IsPassivePDF: original.PDFAttachment == db.PDFAttachmentOriginal,
	}
	return candidate{id: uuid.New(), file: file, fileName: original.FileName, properties: properties}, err
}
