package httpapi

import (
	"context"

	"github.com/google/uuid"

	"readdress.app/server/internal/addresschange"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/sliceutil"
)

func (h *Handlers) ListRequests(ctx context.Context, request oapi.ListRequestsRequestObject) (oapi.ListRequestsResponseObject, error) {
	page, err := h.Requests.ListRequests(ctx, getPrincipal(ctx), paging.Params(request.Params))
	return oapi.ListRequests200JSONResponse{Items: sliceutil.Map(page.Items, toRequest), NextCursor: page.NextCursor}, err
}

func (h *Handlers) GetLastApprovedRequest(ctx context.Context, _ oapi.GetLastApprovedRequestRequestObject) (oapi.GetLastApprovedRequestResponseObject, error) {
	request, isFound, err := h.Requests.FindLastApprovedRequest(ctx, getPrincipal(ctx))
	if err != nil || !isFound {
		return oapi.GetLastApprovedRequest200JSONResponse{}, err
	}
	return oapi.GetLastApprovedRequest200JSONResponse{Request: new(toRequest(request))}, nil
}

func (h *Handlers) GetRequest(ctx context.Context, request oapi.GetRequestRequestObject) (oapi.GetRequestResponseObject, error) {
	detail, err := h.loadRequesterView(ctx, request.ID)
	return oapi.GetRequest200JSONResponse(detail), err
}

func (h *Handlers) SubmitRequest(ctx context.Context, request oapi.SubmitRequestRequestObject) (oapi.SubmitRequestResponseObject, error) {
	body := request.Body
	submission := addresschange.Submission{
		RequestID: body.ID, Content: body.RequestContent,
		CorrectsRequestID: body.CorrectsRequestID, ExtendsRequestID: body.ExtendsRequestID,
	}
	if err := h.Requests.SubmitRequest(ctx, getPrincipal(ctx), submission); err != nil {
		return nil, err
	}
	detail, err := h.loadRequesterView(ctx, body.ID)
	return oapi.SubmitRequest201JSONResponse(detail), err
}

func (h *Handlers) ResubmitRequest(ctx context.Context, request oapi.ResubmitRequestRequestObject) (oapi.ResubmitRequestResponseObject, error) {
	body := request.Body
	if err := h.Requests.ResubmitRequest(ctx, getPrincipal(ctx), request.ID, body.ExpectedVersion, body.RequestContent); err != nil {
		return nil, err
	}
	detail, err := h.loadRequesterView(ctx, request.ID)
	return oapi.ResubmitRequest200JSONResponse(detail), err
}

func (h *Handlers) WithdrawRequest(ctx context.Context, request oapi.WithdrawRequestRequestObject) (oapi.WithdrawRequestResponseObject, error) {
	if err := h.Requests.WithdrawRequest(ctx, getPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	detail, err := h.loadRequesterView(ctx, request.ID)
	return oapi.WithdrawRequest200JSONResponse(detail), err
}

func (h *Handlers) loadRequesterView(ctx context.Context, requestID uuid.UUID) (oapi.RequestDetail, error) {
	detail, err := h.Requests.GetRequestDetail(ctx, getPrincipal(ctx), requestID)
	if err != nil {
		return oapi.RequestDetail{}, err
	}
	return toRequestDetail(detail, false), nil
}

func (h *Handlers) CancelMove(ctx context.Context, request oapi.CancelMoveRequestObject) (oapi.CancelMoveResponseObject, error) {
	if err := h.Requests.CancelMove(ctx, getPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	detail, err := h.loadRequesterView(ctx, request.ID)
	return oapi.CancelMove200JSONResponse(detail), err
}

func (h *Handlers) RecallMove(ctx context.Context, request oapi.RecallMoveRequestObject) (oapi.RecallMoveResponseObject, error) {
	if err := h.Requests.RecallMove(ctx, getPrincipal(ctx), request.ID, request.Body.Note); err != nil {
		return nil, err
	}
	detail, err := h.loadAdminView(ctx, request.ID)
	return oapi.RecallMove200JSONResponse(detail), err
}

func (h *Handlers) GetReviewTime(ctx context.Context, _ oapi.GetReviewTimeRequestObject) (oapi.GetReviewTimeResponseObject, error) {
	usualSeconds, err := h.Requests.GetUsualReviewSeconds(ctx)
	return oapi.GetReviewTime200JSONResponse{UsualSeconds: usualSeconds}, err
}
