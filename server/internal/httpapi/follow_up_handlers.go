package httpapi

import (
	"context"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/paging"
)

func (h *handlers) ReissueNotification(ctx context.Context, request oapi.ReissueNotificationRequestObject) (oapi.ReissueNotificationResponseObject, error) {
	state, err := h.Notices.ReissueNotice(ctx, getPrincipal(ctx), request.ID, notice.Reissue{
		RequesterReference: request.Body.CustomerReference,
		Members: mapItems(request.Body.HouseholdMembers, func(member oapi.MemberReference) notice.MemberReference {
			return notice.MemberReference{FullName: member.FullName, CustomerReference: member.CustomerReference}
		}),
	})
	if err != nil {
		return nil, err
	}
	return oapi.ReissueNotification200JSONResponse(toMoveNotification(state)), nil
}

func (h *handlers) MarkNotificationSorted(ctx context.Context, request oapi.MarkNotificationSortedRequestObject) (oapi.MarkNotificationSortedResponseObject, error) {
	state, err := h.Notices.SetSorted(ctx, getPrincipal(ctx), request.ID, true)
	if err != nil {
		return nil, err
	}
	return oapi.MarkNotificationSorted200JSONResponse(toMoveNotification(state)), nil
}

func (h *handlers) UnmarkNotificationSorted(ctx context.Context, request oapi.UnmarkNotificationSortedRequestObject) (oapi.UnmarkNotificationSortedResponseObject, error) {
	state, err := h.Notices.SetSorted(ctx, getPrincipal(ctx), request.ID, false)
	if err != nil {
		return nil, err
	}
	return oapi.UnmarkNotificationSorted200JSONResponse(toMoveNotification(state)), nil
}

func (h *handlers) ListFraudReports(ctx context.Context, request oapi.ListFraudReportsRequestObject) (oapi.ListFraudReportsResponseObject, error) {
	page, err := h.Notices.ListFraudReports(ctx, getPrincipal(ctx), paging.Params(request.Params))
	if err != nil {
		return nil, err
	}
	return oapi.ListFraudReports200JSONResponse{Items: mapItems(page.Items, toFraudReport), NextCursor: page.NextCursor}, nil
}

func (h *handlers) DismissFraudReport(ctx context.Context, request oapi.DismissFraudReportRequestObject) (oapi.DismissFraudReportResponseObject, error) {
	report, err := h.Notices.DismissFraudReport(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.DismissFraudReport200JSONResponse(toFraudReport(report)), nil
}
