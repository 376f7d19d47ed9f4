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
		CreatedCount:   plan.CreatedCount,
		UpdatedCount:   plan.UpdatedCount,
		UnchangedCount: plan.UnchangedCount,
		Changes:        mapItems(plan.Changes, toImportChange),
	}, nil
}

func toImportChange(change institution.ImportChange) oapi.ImportChange {
	converted := oapi.ImportChange{
		Row:      change.RowNumber,
		Action:   oapi.ImportActionCreate,
		Name:     change.Imported.Name,
		Category: oapi.InstitutionCategory(change.Imported.Category),
		Email:    change.Imported.Email,
	}
	if existing := change.Existing; existing != nil {
		converted.Action, converted.InstitutionID = oapi.ImportActionUpdate, &existing.ID
		if existing.Email != change.Imported.Email {
			converted.PreviousEmail = &existing.Email
		}
	}
	return converted
}
