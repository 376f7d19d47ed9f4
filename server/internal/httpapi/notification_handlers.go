package httpapi

import (
	"context"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres/db"
)

func (h *handlers) ListFailedNotifications(ctx context.Context, request oapi.ListFailedNotificationsRequestObject) (oapi.ListFailedNotificationsResponseObject, error) {
	page, err := h.Notices.ListFailedNotifications(ctx, getPrincipal(ctx), paging.Params(request.Params))
	if err != nil {
		return nil, err
	}
	return oapi.ListFailedNotifications200JSONResponse{Items: mapItems(page.Items, toFailedNotification), NextCursor: page.NextCursor}, nil
}

func (h *handlers) ResendNotification(ctx context.Context, request oapi.ResendNotificationRequestObject) (oapi.ResendNotificationResponseObject, error) {
	dropAttachments := getValueOrZero(getValueOrZero(request.Body).DropAttachments)
	row, err := h.Notices.ResendNotification(ctx, getPrincipal(ctx), request.ID, dropAttachments)
	if err != nil {
		return nil, err
	}
	return oapi.ResendNotification200JSONResponse(toNotification(row, true)), nil
}

func (h *handlers) CountMisdirectedNotices(ctx context.Context, request oapi.CountMisdirectedNoticesRequestObject) (oapi.CountMisdirectedNoticesResponseObject, error) {
	noticeCount, err := h.Notices.CountMisdirectedNotices(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.CountMisdirectedNotices200JSONResponse{NoticeCount: noticeCount}, nil
}

func (h *handlers) RevokeMisdirectedNotices(ctx context.Context, request oapi.RevokeMisdirectedNoticesRequestObject) (oapi.RevokeMisdirectedNoticesResponseObject, error) {
	noticeCount, err := h.Notices.RevokeMisdirectedNotices(ctx, getPrincipal(ctx), request.ID, request.Body.Resend)
	if err != nil {
		return nil, err
	}
	return oapi.RevokeMisdirectedNotices200JSONResponse{NoticeCount: noticeCount}, nil
}

func toFailedNotification(row db.ListFailedNotificationsRow) oapi.FailedNotification {
	return oapi.FailedNotification{
		Notification:     toNotification(row.Notification, true),
		ReferenceCode:    row.ReferenceCode,
		RequesterName:    row.RequesterName,
		InstitutionName:  row.InstitutionName,
		InstitutionEmail: row.InstitutionEmail,
	}
}
