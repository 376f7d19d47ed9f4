package httpapi

import (
	"context"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/paging"
)

func (h *handlers) ListFailedNotifications(ctx context.Context, request oapi.ListFailedNotificationsRequestObject) (oapi.ListFailedNotificationsResponseObject, error) {
	list, err := h.Notices.ListFailedNotices(ctx, getPrincipal(ctx), paging.Params(request.Params))
	if err != nil {
		return nil, err
	}
	return oapi.ListFailedNotifications200JSONResponse{
		Items:        mapItems(list.Items, toFailedNotification),
		Institutions: new(mapItems(list.Institutions, toInstitutionFailureCount)),
		NextCursor:   list.NextCursor,
	}, nil
}

func (h *handlers) ResendFailedNotifications(ctx context.Context, request oapi.ResendFailedNotificationsRequestObject) (oapi.ResendFailedNotificationsResponseObject, error) {
	result, err := h.Notices.ResendFailedNotices(ctx, getPrincipal(ctx), getValueOrZero(request.Body).InstitutionID)
	if err != nil {
		return nil, err
	}
	return oapi.ResendFailedNotifications200JSONResponse(result), nil
}

func (h *handlers) ResendNotification(ctx context.Context, request oapi.ResendNotificationRequestObject) (oapi.ResendNotificationResponseObject, error) {
	body := getValueOrZero(request.Body)
	target := notice.Target{NoticeID: request.ID, ExpectedDeliveryID: body.ExpectedDeliveryID}
	state, err := h.Notices.ResendNotice(ctx, getPrincipal(ctx), target, getValueOrZero(body.DropAttachments))
	if err != nil {
		return nil, err
	}
	return oapi.ResendNotification200JSONResponse(toAdminNotification(state)), nil
}

func (h *handlers) RevokeNotification(ctx context.Context, request oapi.RevokeNotificationRequestObject) (oapi.RevokeNotificationResponseObject, error) {
	body := getValueOrZero(request.Body)
	target := notice.Target{NoticeID: request.ID, ExpectedDeliveryID: body.ExpectedDeliveryID}
	state, err := h.Notices.RevokeNotice(ctx, getPrincipal(ctx), target, getValueOrZero(body.Resend))
	if err != nil {
		return nil, err
	}
	return oapi.RevokeNotification200JSONResponse(toAdminNotification(state)), nil
}

func (h *handlers) DismissNotification(ctx context.Context, request oapi.DismissNotificationRequestObject) (oapi.DismissNotificationResponseObject, error) {
	target := notice.Target{NoticeID: request.ID, ExpectedDeliveryID: getValueOrZero(request.Body).ExpectedDeliveryID}
	state, err := h.Notices.DismissNotice(ctx, getPrincipal(ctx), target)
	if err != nil {
		return nil, err
	}
	return oapi.DismissNotification200JSONResponse(toAdminNotification(state)), nil
}

func (h *handlers) CountMisdirectedNotices(ctx context.Context, request oapi.CountMisdirectedNoticesRequestObject) (oapi.CountMisdirectedNoticesResponseObject, error) {
	recipients, err := h.Notices.ListMisdirectedRecipients(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	response := oapi.CountMisdirectedNotices200JSONResponse{Recipients: mapItems(recipients, toMisdirectedRecipient)}
	for _, recipient := range response.Recipients {
		response.NoticeCount += recipient.NoticeCount
	}
	return response, nil
}

func (h *handlers) RevokeMisdirectedNotices(ctx context.Context, request oapi.RevokeMisdirectedNoticesRequestObject) (oapi.RevokeMisdirectedNoticesResponseObject, error) {
	noticeCount, err := h.Notices.RevokeMisdirectedNotices(ctx, getPrincipal(ctx), request.ID, request.Body.RecipientEmail, request.Body.Resend)
	if err != nil {
		return nil, err
	}
	return oapi.RevokeMisdirectedNotices200JSONResponse{NoticeCount: noticeCount}, nil
}
