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
// order. Each copy has its own file. A replay returns the same copies.
func (s *Service) CopyToDraft(
	ctx context.Context, principal auth.Principal, sourceID, draftID uuid.UUID,
) ([]db.Document, error) {
	source, err := s.dependencies.Database.GetRequest(ctx, sourceID)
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

	var candidates []candidate
	for _, documentID := range source.DocumentIDs {
		copied, err := s.stageCopy(ctx, documentID)
		if err != nil {
			for _, candidate := range candidates {
				candidate.staged.removeDirectory()
			}
			return nil, err
		}
		candidates = append(candidates, copied)
	}
	return s.addDocuments(ctx, principal, draftID, candidates)
}

func (s *Service) stageCopy(ctx context.Context, documentID uuid.UUID) (candidate, error) {
	original, err := getDocument(ctx, s.dependencies.Database.Queries, documentID)
	if err != nil {
		return candidate{}, err
	}
	file, err := s.OpenContent(original)
	if err != nil {
		return candidate{}, err
	}
	defer file.Close()
	staged, err := s.storage.stage(uuid.New(), file)
	properties := decode.Properties{MimeType: original.MimeType, PageCount: int(original.PageCount)}
	return candidate{staged: staged, fileName: original.FileName, properties: properties}, err
}
