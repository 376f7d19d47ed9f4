package httpapi

import (
	"context"

	"readdress.app/server/internal/httpapi/oapi"
)

func (h *handlers) GetReviewTime(ctx context.Context, _ oapi.GetReviewTimeRequestObject) (oapi.GetReviewTimeResponseObject, error) {
	usualSeconds, err := h.Requests.GetUsualReviewSeconds(ctx)
	return oapi.GetReviewTime200JSONResponse{UsualSeconds: usualSeconds}, err
}
