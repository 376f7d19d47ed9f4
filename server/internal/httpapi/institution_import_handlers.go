package httpapi

import (
	"context"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/institution"
)

func (h *handlers) ImportInstitutions(ctx context.Context, request oapi.ImportInstitutionsRequestObject) (oapi.ImportInstitutionsResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	plan, err := h.Institutions.ImportInstitutions(ctx, getPrincipal(ctx), file, getValueOrZero(request.Params.DryRun))
	if err != nil {
		return nil, err
	}
	return oapi.ImportInstitutions200JSONResponse{
		CreatedCount:    plan.CreatedCount,
		UpdatedCount:    plan.UpdatedCount,
		UnchangedCount:  plan.UnchangedCount,
		Changes:         mapItems(plan.Changes, toImportChange),
		DeactivatedRows: mapItems(plan.Deactivated, toImportRow),
		IgnoredColumns:  append([]string{}, plan.IgnoredColumns...),
		IgnoredSheets:   append([]string{}, plan.IgnoredSheets...),
	}, nil
}

func toImportRow(entry institution.ImportEntry) oapi.ImportRow {
	return oapi.ImportRow{
		Row:      entry.RowNumber,
		Name:     entry.Imported.Name,
		Category: oapi.InstitutionCategory(entry.Imported.Category),
		Email:    entry.Imported.Email,
	}
}

func toImportChange(entry institution.ImportEntry) oapi.ImportChange {
	change := oapi.ImportChange{ImportRow: toImportRow(entry), Action: oapi.ImportActionCreate, SimilarName: entry.SimilarName}
	if existing := entry.Existing; existing != nil {
		change.Action, change.InstitutionID = oapi.ImportActionUpdate, &existing.ID
		if existing.Name != change.Name {
			change.PreviousName = &existing.Name
		}
		if existing.Email != change.Email {
			change.PreviousEmail = &existing.Email
		}
	}
	return change
}
