package httpapi

import (
	"context"

	"readdress.app/server/internal/httpapi/oapi"
)

func (h *handlers) GetOperator(context.Context, oapi.GetOperatorRequestObject) (oapi.GetOperatorResponseObject, error) {
	return oapi.GetOperator200JSONResponse{
		Name:                  h.Operator.Name,
		SupportEmail:          h.Operator.SupportEmail,
		PrivacyURL:            h.Operator.PrivacyURL,
		DocumentRetentionDays: h.DocumentRetentionDays,
	}, nil
}
