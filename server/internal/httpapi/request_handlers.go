package httpapi

import (
	"context"

	"github.com/google/uuid"

	"readdress.app/server/internal/addresschange"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/paging"
)

func (h *handlers) ListRequests(ctx context.Context, request oapi.ListRequestsRequestObject) (oapi.ListRequestsResponseObject, error) {
	page, err := h.Requests.ListRequests(ctx, getPrincipal(ctx), paging.Params(request.Params))
	if err != nil {
		return nil, err
	}
	return oapi.ListRequests200JSONResponse{Items: mapItems(page.Items, toRequest), NextCursor: page.NextCursor}, nil
}

func (h *handlers) GetLastApprovedRequest(ctx context.Context, _ oapi.GetLastApprovedRequestRequestObject) (oapi.GetLastApprovedRequestResponseObject, error) {
	request, isFound, err := h.Requests.FindLastApprovedRequest(ctx, getPrincipal(ctx))
	if err != nil || !isFound {
		return oapi.GetLastApprovedRequest200JSONResponse{}, err
	}
	return oapi.GetLastApprovedRequest200JSONResponse{Request: new(toRequest(request))}, nil
}

func (h *handlers) GetRequest(ctx context.Context, request oapi.GetRequestRequestObject) (oapi.GetRequestResponseObject, error) {
	detail, err := h.loadRequesterView(ctx, request.ID)
	return oapi.GetRequest200JSONResponse(detail), err
}

func (h *handlers) SubmitRequest(ctx context.Context, request oapi.SubmitRequestRequestObject) (oapi.SubmitRequestResponseObject, error) {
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

func (h *handlers) ResubmitRequest(ctx context.Context, request oapi.ResubmitRequestRequestObject) (oapi.ResubmitRequestResponseObject, error) {
	body := request.Body
	if err := h.Requests.ResubmitRequest(ctx, getPrincipal(ctx), request.ID, body.ExpectedVersion, body.RequestContent); err != nil {
		return nil, err
	}
	detail, err := h.loadRequesterView(ctx, request.ID)
	return oapi.ResubmitRequest200JSONResponse(detail), err
}

func (h *handlers) WithdrawRequest(ctx context.Context, request oapi.WithdrawRequestRequestObject) (oapi.WithdrawRequestResponseObject, error) {
	if err := h.Requests.WithdrawRequest(ctx, getPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	detail, err := h.loadRequesterView(ctx, request.ID)
	return oapi.WithdrawRequest200JSONResponse(detail), err
}

func (h *handlers) loadRequesterView(ctx context.Context, requestID uuid.UUID) (oapi.RequestDetail, error) {
	detail, err := h.Requests.GetRequestDetail(ctx, getPrincipal(ctx), requestID)
	if err != nil {
		return oapi.RequestDetail{}, err
	}
	return toRequestDetail(detail, false), nil
}
