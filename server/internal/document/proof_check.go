package document

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/proof"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/text"
)

const maxCheckedDocumentCount = 30

// ProofQuery is what a requester has typed so far.
type ProofQuery struct {
	DocumentIDs    []uuid.UUID
	NewAddress     address.Address
	CurrentAddress *address.Address
	HouseholdNames []string
}

// ProofResult is the comparison with one document. It is unchecked while IsPending.
type ProofResult struct {
	proof.Result
	DocumentID uuid.UUID
	IsPending  bool
	// HouseholdName is set if the name that was found is not the requester's.
	HouseholdName *string
	// Pages has the sizes that the regions refer to, and no words.
	Pages []proof.Page
}

// CheckProof compares the caller's documents with query and the profile's name. An invalid
// address is left unchecked rather than refused, because the form calls while it is incomplete.
func (s *Service) CheckProof(ctx context.Context, principal auth.Principal, requestID uuid.UUID, query ProofQuery) ([]ProofResult, error) {
	if _, err := s.getOwnRequest(ctx, principal, requestID); err != nil {
		return nil, err
	}
	if err := validateProofQuery(query); err != nil {
		return nil, err
	}
	user, err := s.Database.GetActiveUser(ctx, principal.UserID)
	if err != nil {
		return nil, postgres.WrapCallerError(err)
	}
	return s.CompareDocuments(ctx, user.ID, query.DocumentIDs, proof.Query{
		Names:          append([]string{user.FullName}, query.HouseholdNames...),
		NewAddress:     getValidAddress(&query.NewAddress),
		CurrentAddress: getValidAddress(query.CurrentAddress),
	})
}

// CompareDocuments returns a result for each of documentIDs that ownerID has, the best evidence first. The first of
// query.Names is the requester's. The caller checks access.
func (s *Service) CompareDocuments(ctx context.Context, ownerID uuid.UUID, documentIDs []uuid.UUID, query proof.Query) ([]ProofResult, error) {
	texts, err := s.Database.ListDocumentTexts(ctx, db.ListDocumentTextsParams{UserID: ownerID, DocumentIDs: documentIDs})
	if err != nil {
		return nil, fmt.Errorf("list document texts: %w", err)
	}
	results := make([]ProofResult, len(texts))
	for index, stored := range texts {
		pages, err := decodePages(stored.Pages)
		if err := cmp.Or(err, ctx.Err()); err != nil {
			return nil, err
		}
		results[index] = ProofResult{Result: proof.Check(pages, query), DocumentID: stored.ID, IsPending: stored.IsPending, Pages: pages}
		if nameIndex := results[index].NameIndex; nameIndex > 0 {
			results[index].HouseholdName = &query.Names[nameIndex]
		}
		for pageIndex := range pages {
			pages[pageIndex].Words = nil
		}
	}
	slices.SortStableFunc(results, func(a, b ProofResult) int {
		return cmp.Or(proof.CompareMatches(a.AddressMatch, b.AddressMatch), proof.CompareMatches(a.NameMatch, b.NameMatch), a.NameIndex-b.NameIndex)
	})
	return results, nil
}

func validateProofQuery(query ProofQuery) error {
	fieldErrors := apperror.FieldErrors{}
	if len(query.DocumentIDs) > maxCheckedDocumentCount {
		fieldErrors.Add("documentIds", apperror.FieldTooMany)
	}
	if len(query.HouseholdNames) > requestcontent.MaxHouseholdMemberCount {
		fieldErrors.Add("householdNames", apperror.FieldTooMany)
		return fieldErrors.Err()
	}
	for index, name := range query.HouseholdNames {
		text.ValidateLine(fieldErrors, fmt.Sprintf("householdNames.%d", index), name, 0, requestcontent.MaxNameLength)
	}
	return fieldErrors.Err()
}

// getValidAddress returns typed, normalized, or nil if it is nil or invalid.
func getValidAddress(typed *address.Address) *address.Address {
	if typed == nil {
		return nil
	}
	fieldErrors := apperror.FieldErrors{}
	if normalized := address.Validate(fieldErrors, "address", *typed); fieldErrors.Err() == nil {
		return &normalized
	}
	return nil
}
