package httpapi

import (
	"context"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
)

func (h *handlers) CheckLiveness(context.Context, oapi.CheckLivenessRequestObject) (oapi.CheckLivenessResponseObject, error) {
	return oapi.CheckLiveness200Response{}, nil
}

func (h *handlers) CheckReadiness(ctx context.Context, _ oapi.CheckReadinessRequestObject) (oapi.CheckReadinessResponseObject, error) {
	if err := h.CheckDependencies(ctx); err != nil {
		return nil, apperror.Wrap(err, apperror.Unavailable, "the database or the document storage is unavailable")
	}
	return oapi.CheckReadiness200Response{}, nil
}
