package httpapi

import (
	"context"
	"slices"

	"readdress.app/server/internal/document"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/proof"
)

// loadReviewProofCheck returns nil if nothing was read and nothing is being read.
func (h *handlers) loadReviewProofCheck(ctx context.Context, request db.SubmittedRequest) (*oapi.ProofCheck, error) {
	results, err := h.Documents.CompareDocuments(ctx, request.UserID, request.Content.DocumentIDs, proof.Query{
		Names: []string{request.RequesterName}, NewAddress: &request.Content.NewAddress, CurrentAddress: &request.Content.CurrentAddress,
	})
	if !slices.ContainsFunc(results, func(result document.ProofResult) bool {
		return result.IsPending || result.NameMatch != proof.MatchUnchecked
	}) {
		return nil, err
	}
	return new(toProofCheck(results)), nil
}
