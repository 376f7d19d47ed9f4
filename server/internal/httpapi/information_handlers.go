package httpapi

import (
	"context"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
)

func (h *Handlers) CheckLiveness(context.Context, oapi.CheckLivenessRequestObject) (oapi.CheckLivenessResponseObject, error) {
	return oapi.CheckLiveness200Response{}, nil
}

func (h *Handlers) CheckReadiness(ctx context.Context, _ oapi.CheckReadinessRequestObject) (oapi.CheckReadinessResponseObject, error) {
	err := h.Database.Pool.Ping(ctx)
	if err == nil {
		err = h.Documents.CheckStorage(ctx)
	}
	if err != nil {
		return nil, apperror.Wrap(err, apperror.Unavailable, "the database or the document storage is unavailable")
	}
	return oapi.CheckReadiness200Response{}, nil
}

func (h *Handlers) GetOperator(context.Context, oapi.GetOperatorRequestObject) (oapi.GetOperatorResponseObject, error) {
	return oapi.GetOperator200JSONResponse{
		Name:                  h.Operator.Name,
		SupportEmail:          h.Operator.SupportEmail,
		PrivacyURL:            h.Operator.PrivacyURL,
		DocumentRetentionDays: h.DocumentRetentionDays,
	}, nil
}

func (h *Handlers) ListAddressFormats(
	context.Context, oapi.ListAddressFormatsRequestObject,
) (oapi.ListAddressFormatsResponseObject, error) {
	return oapi.ListAddressFormats200JSONResponse{Items: address.ListFormats()}, nil
}
