package httpapi

import (
	"bytes"
	"context"
	"slices"

	"readdress.app/server/internal/document"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/proof"
	"readdress.app/server/internal/sliceutil"
)

func (h *Handlers) CheckProof(ctx context.Context, request oapi.CheckProofRequestObject) (oapi.CheckProofResponseObject, error) {
	results, err := h.Documents.CheckProof(ctx, getPrincipal(ctx), request.ID, document.ProofQuery{
		DocumentIDs:    request.Body.DocumentIDs,
		NewAddress:     request.Body.NewAddress,
		CurrentAddress: request.Body.CurrentAddress,
		HouseholdNames: optional.GetOrZero(request.Body.HouseholdNames),
	})
	return oapi.CheckProof200JSONResponse(toProofCheck(results)), err
}

func (h *Handlers) GetDocumentPage(ctx context.Context, request oapi.GetDocumentPageRequestObject) (oapi.GetDocumentPageResponseObject, error) {
	image, err := h.Documents.RenderPage(ctx, getPrincipal(ctx), request.ID, request.Page)
	return oapi.GetDocumentPage200ImageJpegResponse{Body: bytes.NewReader(image), ContentLength: int64(len(image))}, err
}

// loadReviewProofCheck returns nil if nothing was read and nothing is being read.
func (h *Handlers) loadReviewProofCheck(ctx context.Context, request db.SubmittedRequest) (*oapi.ProofCheck, error) {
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

// toProofCheck summarizes results, which have the best address first.
func toProofCheck(results []document.ProofResult) oapi.ProofCheck {
	check := oapi.ProofCheck{
		Status: oapi.ProofStatusReady, AddressMatch: oapi.ProofMatchUnchecked, NameMatch: oapi.ProofMatchUnchecked,
		Differences: []oapi.ProofDifference{}, Documents: sliceutil.Map(results, toProofDocument), Regions: []oapi.ProofRegion{},
	}
	if len(results) == 0 {
		return check
	}
	check.AddressMatch = oapi.ProofMatch(results[0].AddressMatch)
	check.Differences = sliceutil.Map(results[0].Differences, func(difference proof.Difference) oapi.ProofDifference {
		return oapi.ProofDifference{Field: oapi.ProofDifferenceField(difference.Field), Typed: difference.Typed, Read: difference.Read}
	})
	bestName := slices.MinFunc(results, func(a, b document.ProofResult) int { return proof.CompareMatches(a.NameMatch, b.NameMatch) })
	if check.NameMatch = oapi.ProofMatch(bestName.NameMatch); bestName.NameMatch == proof.MatchFound {
		check.NameAsRead, check.HouseholdName = &bestName.NameAsRead, bestName.HouseholdName
	}
	for _, result := range results {
		if result.IsPending {
			check.Status = oapi.ProofStatusPending
		}
		if result.HasOnlyCurrentAddress && check.AddressMatch == oapi.ProofMatchNotFound {
			check.HasOnlyCurrentAddress = true
		}
		check.Regions = append(check.Regions, toProofRegions(result)...)
	}
	return check
}

func toProofDocument(result document.ProofResult) oapi.ProofDocument {
	converted := oapi.ProofDocument{
		DocumentID: result.DocumentID, Status: oapi.ProofStatusReady,
		AddressMatch: oapi.ProofMatch(result.AddressMatch), NameMatch: oapi.ProofMatch(result.NameMatch),
	}
	if result.IsPending {
		converted.Status = oapi.ProofStatusPending
	}
	if len(result.Regions) > 0 {
		pageIndex := result.Regions[0].PageIndex
		converted.Page, converted.PageAspectRatio = new(pageIndex+1), new(result.Pages[pageIndex].Width/result.Pages[pageIndex].Height)
	}
	return converted
}

func toProofRegions(result document.ProofResult) []oapi.ProofRegion {
	return sliceutil.Map(result.Regions, func(region proof.Region) oapi.ProofRegion {
		page := result.Pages[region.PageIndex]
		return oapi.ProofRegion{
			DocumentID: result.DocumentID, Page: region.PageIndex + 1,
			Subject: oapi.ProofRegionSubject(region.Subject), Match: oapi.ProofMatch(region.Match),
			X: region.Left / page.Width, Y: region.Top / page.Height,
			Width: (region.Right - region.Left) / page.Width, Height: (region.Bottom - region.Top) / page.Height,
		}
	})
}
