package httpapi

import (
	"slices"

	"readdress.app/server/internal/document"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/proof"
)

// toProofCheck summarizes results, which have the best address first.
func toProofCheck(results []document.ProofResult) oapi.ProofCheck {
	check := oapi.ProofCheck{
		Status: oapi.ProofStatusReady, AddressMatch: oapi.ProofMatchUnchecked, NameMatch: oapi.ProofMatchUnchecked,
		Differences: []oapi.ProofDifference{}, Documents: mapItems(results, toProofDocument), Regions: []oapi.ProofRegion{},
	}
	if len(results) == 0 {
		return check
	}
	check.AddressMatch = oapi.ProofMatch(results[0].AddressMatch)
	check.Differences = mapItems(results[0].Differences, func(difference proof.Difference) oapi.ProofDifference {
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
	return mapItems(result.Regions, func(region proof.Region) oapi.ProofRegion {
		page := result.Pages[region.PageIndex]
		return oapi.ProofRegion{
			DocumentID: result.DocumentID, Page: region.PageIndex + 1,
			Subject: oapi.ProofRegionSubject(region.Subject), Match: oapi.ProofMatch(region.Match),
			X: region.Left / page.Width, Y: region.Top / page.Height,
			Width: (region.Right - region.Left) / page.Width, Height: (region.Bottom - region.Top) / page.Height,
		}
	})
}
