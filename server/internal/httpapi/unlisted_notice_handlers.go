package httpapi

import (
	"context"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres/db"
)

func (h *handlers) ShareUnlistedNotice(ctx context.Context, request oapi.ShareUnlistedNoticeRequestObject) (oapi.ShareUnlistedNoticeResponseObject, error) {
	shared, err := h.Notices.ShareUnlistedNotice(ctx, getPrincipal(ctx), request.ID)
	return oapi.ShareUnlistedNotice200JSONResponse{URL: shared.URL, Subject: shared.Subject, Message: shared.Message}, err
}

func (h *handlers) MarkUnlistedNoticeSorted(ctx context.Context, request oapi.MarkUnlistedNoticeSortedRequestObject) (oapi.MarkUnlistedNoticeSortedResponseObject, error) {
	state, err := h.Notices.SetUnlistedSorted(ctx, getPrincipal(ctx), request.ID, true)
	return oapi.MarkUnlistedNoticeSorted200JSONResponse(toUnlistedNotice(state)), err
}

func (h *handlers) UnmarkUnlistedNoticeSorted(ctx context.Context, request oapi.UnmarkUnlistedNoticeSortedRequestObject) (oapi.UnmarkUnlistedNoticeSortedResponseObject, error) {
	state, err := h.Notices.SetUnlistedSorted(ctx, getPrincipal(ctx), request.ID, false)
	return oapi.UnmarkUnlistedNoticeSorted200JSONResponse(toUnlistedNotice(state)), err
}

func toUnlistedNotice(state db.UnlistedNoticeState) oapi.UnlistedNotice {
	converted := oapi.UnlistedNotice{
		ID:              state.ID,
		RequestID:       state.RequestID,
		InstitutionName: state.InstitutionName,
		Progress:        oapi.Progress(notice.GetUnlistedProgress(state)),
		IsCorrected:     state.EarlierRequestID != nil,
		SharedAt:        state.SharedAt,
		SortedAt:        state.SortedAt,
	}
	if state.CancelledAt != nil {
		converted.IsCancelled = new(true)
	}
	return converted
}
