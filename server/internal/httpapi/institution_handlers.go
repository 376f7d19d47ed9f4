package httpapi

import (
	"context"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/institution"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres/db"
)

func (h *handlers) ListInstitutions(ctx context.Context, request oapi.ListInstitutionsRequestObject) (oapi.ListInstitutionsResponseObject, error) {
	page, err := h.Institutions.ListActiveInstitutions(ctx, paging.Params(request.Params))
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(row db.ListActiveInstitutionsRow) oapi.Institution {
		return toInstitution(db.Institution{
			ID: row.ID, Name: row.Name, Category: row.Category, ReferenceLabel: row.ReferenceLabel, Active: true,
			ResolvedReferenceLabel: row.ResolvedReferenceLabel, Keywords: row.Keywords,
		})
	})
	return oapi.ListInstitutions200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h *handlers) ListAdminInstitutions(ctx context.Context, request oapi.ListAdminInstitutionsRequestObject) (oapi.ListAdminInstitutionsResponseObject, error) {
	params := paging.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Institutions.SearchInstitutions(ctx, getPrincipal(ctx), getValueOrZero(request.Params.Query), params)
	if err != nil {
		return nil, err
	}
	institutionIDs := mapItems(page.Items, func(row db.Institution) uuid.UUID { return row.ID })
	misdirectedCounts, err := h.Notices.CountMisdirectedNotices(ctx, getPrincipal(ctx), institutionIDs)
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(row db.Institution) oapi.AdminInstitution {
		item := toAdminInstitution(row)
		item.MisdirectedNoticeCount = new(misdirectedCounts[row.ID])
		return item
	})
	return oapi.ListAdminInstitutions200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h *handlers) GetInstitution(ctx context.Context, request oapi.GetInstitutionRequestObject) (oapi.GetInstitutionResponseObject, error) {
	row, err := h.Institutions.GetInstitution(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetInstitution200JSONResponse(toAdminInstitution(row)), nil
}

func (h *handlers) CreateInstitution(ctx context.Context, request oapi.CreateInstitutionRequestObject) (oapi.CreateInstitutionResponseObject, error) {
	body := request.Body
	row, err := h.Institutions.CreateInstitution(ctx, getPrincipal(ctx), institution.Changes{
		Name: &body.Name, Category: (*string)(&body.Category), Email: &body.Email,
		ReferenceLabel: body.ReferenceLabel, Keywords: body.Keywords, Active: body.Active,
	})
	if err != nil {
		return nil, err
	}
	return oapi.CreateInstitution201JSONResponse(toAdminInstitution(row)), nil
}

func (h *handlers) UpdateInstitution(ctx context.Context, request oapi.UpdateInstitutionRequestObject) (oapi.UpdateInstitutionResponseObject, error) {
	body := request.Body
	row, err := h.Institutions.UpdateInstitution(ctx, getPrincipal(ctx), request.ID, institution.Changes{
		Name: body.Name, Category: (*string)(body.Category), Email: body.Email,
		ReferenceLabel: body.ReferenceLabel, Keywords: body.Keywords, Active: body.Active,
	})
	if err != nil {
		return nil, err
	}
	return oapi.UpdateInstitution200JSONResponse(toAdminInstitution(row)), nil
}

func toAdminInstitution(row db.Institution) oapi.AdminInstitution {
	return oapi.AdminInstitution{Institution: toInstitution(row), Email: row.Email, CreatedBy: getValueOrZero(row.CreatedBy), UpdatedAt: row.UpdatedAt}
}
