package httpapi

import (
	"context"

	"readdress.app/server/internal/httpapi/oapi"
)

func (h *handlers) CancelMove(ctx context.Context, request oapi.CancelMoveRequestObject) (oapi.CancelMoveResponseObject, error) {
	if err := h.Requests.CancelMove(ctx, getPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	detail, err := h.loadRequesterView(ctx, request.ID)
	return oapi.CancelMove200JSONResponse(detail), err
}

func (h *handlers) RecallMove(ctx context.Context, request oapi.RecallMoveRequestObject) (oapi.RecallMoveResponseObject, error) {
	if err := h.Requests.RecallMove(ctx, getPrincipal(ctx), request.ID, request.Body.Note); err != nil {
		return nil, err
	}
	detail, err := h.loadAdminView(ctx, request.ID)
	return oapi.RecallMove200JSONResponse(detail), err
}
