package httpapi

import (
	"context"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/institution"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

func (h *Handlers) ListInstitutions(ctx context.Context, request oapi.ListInstitutionsRequestObject) (oapi.ListInstitutionsResponseObject, error) {
	page, err := h.Institutions.ListActiveInstitutions(ctx, paging.Params(request.Params))
	items := sliceutil.Map(page.Items, func(row db.ListActiveInstitutionsRow) oapi.Institution {
		return toInstitution(db.Institution{
			ID: row.ID, Name: row.Name, Category: row.Category, ReferenceLabel: row.ReferenceLabel, Active: true,
			ResolvedReferenceLabel: row.ResolvedReferenceLabel, Keywords: row.Keywords,
		})
	})
	return oapi.ListInstitutions200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (h *Handlers) ListAdminInstitutions(ctx context.Context, request oapi.ListAdminInstitutionsRequestObject) (oapi.ListAdminInstitutionsResponseObject, error) {
	params := paging.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Institutions.SearchInstitutions(ctx, getPrincipal(ctx), optional.GetOrZero(request.Params.Query), params)
	if err != nil {
		return nil, err
	}
	institutionIDs := sliceutil.Map(page.Items, func(row db.Institution) uuid.UUID { return row.ID })
	misdirectedCounts, err := h.Notices.CountMisdirectedNotices(ctx, getPrincipal(ctx), institutionIDs)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(page.Items, func(row db.Institution) oapi.AdminInstitution {
		item := toAdminInstitution(row)
		item.MisdirectedNoticeCount = new(misdirectedCounts[row.ID])
		return item
	})
	return oapi.ListAdminInstitutions200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h *Handlers) GetInstitution(ctx context.Context, request oapi.GetInstitutionRequestObject) (oapi.GetInstitutionResponseObject, error) {
	row, err := h.Institutions.GetInstitution(ctx, getPrincipal(ctx), request.ID)
	return oapi.GetInstitution200JSONResponse(toAdminInstitution(row)), err
}

func (h *Handlers) CreateInstitution(ctx context.Context, request oapi.CreateInstitutionRequestObject) (oapi.CreateInstitutionResponseObject, error) {
	body := request.Body
	row, err := h.Institutions.CreateInstitution(ctx, getPrincipal(ctx), institution.Changes{
		Name: &body.Name, Category: (*db.InstitutionCategory)(&body.Category), Email: &body.Email,
		ReferenceLabel: body.ReferenceLabel, Keywords: body.Keywords, Active: body.Active,
	})
	return oapi.CreateInstitution201JSONResponse(toAdminInstitution(row)), err
}

func (h *Handlers) UpdateInstitution(ctx context.Context, request oapi.UpdateInstitutionRequestObject) (oapi.UpdateInstitutionResponseObject, error) {
	body := request.Body
	row, err := h.Institutions.UpdateInstitution(ctx, getPrincipal(ctx), request.ID, institution.Changes{
		Name: body.Name, Category: (*db.InstitutionCategory)(body.Category), Email: body.Email,
		ReferenceLabel: body.ReferenceLabel, Keywords: body.Keywords, Active: body.Active,
	})
	return oapi.UpdateInstitution200JSONResponse(toAdminInstitution(row)), err
}

func toAdminInstitution(row db.Institution) oapi.AdminInstitution {
	return oapi.AdminInstitution{Institution: toInstitution(row), Email: row.Email, CreatedBy: optional.GetOrZero(row.CreatedBy), UpdatedAt: row.UpdatedAt}
}

func (h *Handlers) ImportInstitutions(ctx context.Context, request oapi.ImportInstitutionsRequestObject) (oapi.ImportInstitutionsResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	plan, err := h.Institutions.ImportInstitutions(ctx, getPrincipal(ctx), file, optional.GetOrZero(request.Params.DryRun))
	if err != nil {
		return nil, err
	}
	return oapi.ImportInstitutions200JSONResponse{
		CreatedCount:    plan.CreatedCount,
		UpdatedCount:    plan.UpdatedCount,
		UnchangedCount:  plan.UnchangedCount,
		Changes:         sliceutil.Map(plan.Changes, toImportChange),
		DeactivatedRows: sliceutil.Map(plan.Deactivated, toImportRow),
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
