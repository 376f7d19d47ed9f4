package httpapi

import (
	"context"

	"github.com/google/uuid"

	"readdress.app/server/internal/addresschange"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

func (h *Handlers) ListQueue(ctx context.Context, request oapi.ListQueueRequestObject) (oapi.ListQueueResponseObject, error) {
	params := request.Params
	filter := addresschange.QueueFilter{Status: (*db.RequestStatus)(params.Status), Query: optional.GetOrZero(params.Query)}
	page, err := h.Requests.ListQueue(ctx, getPrincipal(ctx), filter, paging.Params{Cursor: params.Cursor, Limit: params.Limit})
	return oapi.ListQueue200JSONResponse{Items: sliceutil.Map(page.Items, toQueueItem), NextCursor: page.NextCursor}, err
}

func (h *Handlers) ListAssignedRequests(ctx context.Context, request oapi.ListAssignedRequestsRequestObject) (oapi.ListAssignedRequestsResponseObject, error) {
	page, err := h.Requests.ListAssignedRequests(ctx, getPrincipal(ctx), paging.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return oapi.ListAssignedRequests200JSONResponse{Items: sliceutil.Map(page.Items, toQueueItem), NextCursor: page.NextCursor}, err
}

func (h *Handlers) GetQueueCounts(ctx context.Context, _ oapi.GetQueueCountsRequestObject) (oapi.GetQueueCountsResponseObject, error) {
	counts, err := h.Requests.GetQueueCounts(ctx, getPrincipal(ctx))
	return oapi.GetQueueCounts200JSONResponse(toQueueCounts(counts)), err
}

func (h *Handlers) GetQueueChanges(ctx context.Context, request oapi.GetQueueChangesRequestObject) (oapi.GetQueueChangesResponseObject, error) {
	items, err := h.Requests.ListQueueItemsByID(ctx, getPrincipal(ctx), optional.GetOrZero(request.Params.IDs))
	if err != nil {
		return nil, err
	}
	counts, err := h.Requests.GetQueueCounts(ctx, getPrincipal(ctx))
	return oapi.GetQueueChanges200JSONResponse{Items: sliceutil.Map(items, toQueueItem), Counts: toQueueCounts(counts)}, err
}

func toQueueCounts(counts db.GetQueueCountsRow) oapi.QueueCounts {
	return oapi.QueueCounts{
		Pending:         int(counts.Pending),
		InReview:        int(counts.InReview),
		Approved:        int(counts.Approved),
		Rejected:        int(counts.Rejected),
		FailedEmails:    int(counts.FailedEmails),
		FraudReports:    new(int(counts.FraudReports)),
		OldestPendingAt: counts.OldestPendingAt,
	}
}

func (h *Handlers) GetRequestForReview(ctx context.Context, request oapi.GetRequestForReviewRequestObject) (oapi.GetRequestForReviewResponseObject, error) {
	detail, err := h.loadAdminView(ctx, request.ID)
	return oapi.GetRequestForReview200JSONResponse(detail), err
}

func (h *Handlers) OpenRequest(ctx context.Context, request oapi.OpenRequestRequestObject) (oapi.OpenRequestResponseObject, error) {
	if err := h.Requests.OpenRequest(ctx, getPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	detail, err := h.loadAdminView(ctx, request.ID)
	return oapi.OpenRequest200JSONResponse(detail), err
}

func (h *Handlers) ClaimNextRequest(ctx context.Context, request oapi.ClaimNextRequestRequestObject) (oapi.ClaimNextRequestResponseObject, error) {
	requestID, err := h.Requests.ClaimNextRequest(ctx, getPrincipal(ctx), request.Params.ClaimID)
	if err != nil {
		return nil, err
	}
	detail, err := h.loadAdminView(ctx, requestID)
	return oapi.ClaimNextRequest200JSONResponse(detail), err
}

func (h *Handlers) ReleaseRequest(ctx context.Context, request oapi.ReleaseRequestRequestObject) (oapi.ReleaseRequestResponseObject, error) {
	note := optional.GetOrZero(optional.GetOrZero(request.Body).Note)
	if err := h.Requests.ReleaseRequest(ctx, getPrincipal(ctx), request.ID, note); err != nil {
		return nil, err
	}
	detail, err := h.loadAdminView(ctx, request.ID)
	return oapi.ReleaseRequest200JSONResponse(detail), err
}

func (h *Handlers) ApproveRequest(ctx context.Context, request oapi.ApproveRequestRequestObject) (oapi.ApproveRequestResponseObject, error) {
	approval := addresschange.Approval{
		ExpectedVersion: request.Body.ExpectedVersion,
		AttachDocuments: optional.GetOrZero(request.Body.AttachDocuments),
	}
	if err := h.Requests.ApproveRequest(ctx, getPrincipal(ctx), request.ID, approval); err != nil {
		return nil, err
	}
	detail, err := h.loadAdminView(ctx, request.ID)
	return oapi.ApproveRequest200JSONResponse(detail), err
}

func (h *Handlers) RejectRequest(ctx context.Context, request oapi.RejectRequestRequestObject) (oapi.RejectRequestResponseObject, error) {
	rejection := addresschange.Rejection{
		ExpectedVersion: request.Body.ExpectedVersion,
		Note:            request.Body.Note,
		Reason:          db.RejectReason(optional.GetOrZero(request.Body.RejectReason)),
	}
	if err := h.Requests.RejectRequest(ctx, getPrincipal(ctx), request.ID, rejection); err != nil {
		return nil, err
	}
	detail, err := h.loadAdminView(ctx, request.ID)
	return oapi.RejectRequest200JSONResponse(detail), err
}

func (h *Handlers) loadAdminView(ctx context.Context, requestID uuid.UUID) (oapi.RequestDetail, error) {
	review, err := h.Requests.GetReview(ctx, getPrincipal(ctx), requestID)
	if err != nil {
		return oapi.RequestDetail{}, err
	}
	detail := toRequestDetail(review.RequestDetail, true)
	detail.Review = new(toReview(review))
	detail.Review.ProofCheck, err = h.loadReviewProofCheck(ctx, review.Request)
	return detail, err
}
