package httpapi

import (
	"bytes"
	"context"
	"slices"

	"readdress.app/server/internal/document"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/proof"
)

func (h *handlers) CheckProof(ctx context.Context, request oapi.CheckProofRequestObject) (oapi.CheckProofResponseObject, error) {
	results, err := h.Documents.CheckProof(ctx, getPrincipal(ctx), request.ID, document.ProofQuery{
		DocumentIDs:    request.Body.DocumentIDs,
		NewAddress:     request.Body.NewAddress,
		CurrentAddress: request.Body.CurrentAddress,
		HouseholdNames: getValueOrZero(request.Body.HouseholdNames),
	})
	if err != nil {
		return nil, err
	}
	return oapi.CheckProof200JSONResponse(toProofCheck(results)), nil
}

func (h *handlers) GetDocumentPage(ctx context.Context, request oapi.GetDocumentPageRequestObject) (oapi.GetDocumentPageResponseObject, error) {
	image, err := h.Documents.RenderPage(ctx, getPrincipal(ctx), request.ID, request.Page)
	if err != nil {
		return nil, err
	}
	return oapi.GetDocumentPage200ImageJpegResponse{Body: bytes.NewReader(image), ContentLength: int64(len(image))}, nil
}

// loadReviewProofCheck returns nil if nothing was read and nothing is being read.
func (h *handlers) loadReviewProofCheck(ctx context.Context, request db.SubmittedRequest) (*oapi.ProofCheck, error) {
	results, err := h.Documents.CompareDocuments(ctx, request.UserID, request.Content.DocumentIDs, proof.Query{
		Names:      append([]string{request.RequesterName}, request.Content.ListMemberNames()...),
		NewAddress: &request.Content.NewAddress, CurrentAddress: &request.Content.CurrentAddress,
	})
	if !slices.ContainsFunc(results, func(result document.ProofResult) bool {
		return result.IsPending || result.NameMatch != proof.MatchUnchecked
	}) {
		return nil, err
	}
	return new(toProofCheck(results)), nil
}
