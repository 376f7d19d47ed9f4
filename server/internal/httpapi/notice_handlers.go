package httpapi

import (
	"context"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/sliceutil"
)

func (h *Handlers) ListFailedNotifications(ctx context.Context, request oapi.ListFailedNotificationsRequestObject) (oapi.ListFailedNotificationsResponseObject, error) {
	list, err := h.Notices.ListFailedNotices(ctx, getPrincipal(ctx), paging.Params(request.Params))
	return oapi.ListFailedNotifications200JSONResponse{
		Items:        sliceutil.Map(list.Items, toFailedNotification),
		Institutions: new(sliceutil.Map(list.Institutions, toInstitutionFailureCount)),
		NextCursor:   list.NextCursor,
	}, err
}

func (h *Handlers) ResendFailedNotifications(ctx context.Context, request oapi.ResendFailedNotificationsRequestObject) (oapi.ResendFailedNotificationsResponseObject, error) {
	result, err := h.Notices.ResendFailedNotices(ctx, getPrincipal(ctx), optional.GetOrZero(request.Body).InstitutionID)
	return oapi.ResendFailedNotifications200JSONResponse(result), err
}

func (h *Handlers) ResendNotification(ctx context.Context, request oapi.ResendNotificationRequestObject) (oapi.ResendNotificationResponseObject, error) {
	body := optional.GetOrZero(request.Body)
	target := notice.Target{NoticeID: request.ID, ExpectedDeliveryID: body.ExpectedDeliveryID}
	state, err := h.Notices.ResendNotice(ctx, getPrincipal(ctx), target, optional.GetOrZero(body.DropAttachments))
	return oapi.ResendNotification200JSONResponse(toAdminNotification(state)), err
}

func (h *Handlers) RevokeNotification(ctx context.Context, request oapi.RevokeNotificationRequestObject) (oapi.RevokeNotificationResponseObject, error) {
	body := optional.GetOrZero(request.Body)
	target := notice.Target{NoticeID: request.ID, ExpectedDeliveryID: body.ExpectedDeliveryID}
	state, err := h.Notices.RevokeNotice(ctx, getPrincipal(ctx), target, optional.GetOrZero(body.Resend))
	return oapi.RevokeNotification200JSONResponse(toAdminNotification(state)), err
}

func (h *Handlers) DismissNotification(ctx context.Context, request oapi.DismissNotificationRequestObject) (oapi.DismissNotificationResponseObject, error) {
	target := notice.Target{NoticeID: request.ID, ExpectedDeliveryID: optional.GetOrZero(request.Body).ExpectedDeliveryID}
	state, err := h.Notices.DismissNotice(ctx, getPrincipal(ctx), target)
	return oapi.DismissNotification200JSONResponse(toAdminNotification(state)), err
}

func (h *Handlers) CountMisdirectedNotices(ctx context.Context, request oapi.CountMisdirectedNoticesRequestObject) (oapi.CountMisdirectedNoticesResponseObject, error) {
	recipients, err := h.Notices.ListMisdirectedRecipients(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	response := oapi.CountMisdirectedNotices200JSONResponse{Recipients: sliceutil.Map(recipients, toMisdirectedRecipient)}
	for _, recipient := range response.Recipients {
		response.NoticeCount += recipient.NoticeCount
	}
	return response, nil
}

func (h *Handlers) RevokeMisdirectedNotices(ctx context.Context, request oapi.RevokeMisdirectedNoticesRequestObject) (oapi.RevokeMisdirectedNoticesResponseObject, error) {
	noticeCount, err := h.Notices.RevokeMisdirectedNotices(ctx, getPrincipal(ctx), request.ID, request.Body.RecipientEmail, request.Body.Resend)
	return oapi.RevokeMisdirectedNotices200JSONResponse{NoticeCount: noticeCount}, err
}

func (h *Handlers) ReissueNotification(ctx context.Context, request oapi.ReissueNotificationRequestObject) (oapi.ReissueNotificationResponseObject, error) {
	state, err := h.Notices.ReissueNotice(ctx, getPrincipal(ctx), request.ID, notice.Reissue{
		RequesterReference: request.Body.CustomerReference,
		Members: sliceutil.Map(request.Body.HouseholdMembers, func(member oapi.MemberReference) notice.MemberReference {
			return notice.MemberReference{FullName: member.FullName, CustomerReference: member.CustomerReference}
		}),
	})
	return oapi.ReissueNotification200JSONResponse(toMoveNotification(state)), err
}

func (h *Handlers) MarkNotificationSorted(ctx context.Context, request oapi.MarkNotificationSortedRequestObject) (oapi.MarkNotificationSortedResponseObject, error) {
	state, err := h.Notices.SetSorted(ctx, getPrincipal(ctx), request.ID, true)
	return oapi.MarkNotificationSorted200JSONResponse(toMoveNotification(state)), err
}

func (h *Handlers) UnmarkNotificationSorted(ctx context.Context, request oapi.UnmarkNotificationSortedRequestObject) (oapi.UnmarkNotificationSortedResponseObject, error) {
	state, err := h.Notices.SetSorted(ctx, getPrincipal(ctx), request.ID, false)
	return oapi.UnmarkNotificationSorted200JSONResponse(toMoveNotification(state)), err
}

func (h *Handlers) ListFraudReports(ctx context.Context, request oapi.ListFraudReportsRequestObject) (oapi.ListFraudReportsResponseObject, error) {
	page, err := h.Notices.ListFraudReports(ctx, getPrincipal(ctx), paging.Params(request.Params))
	return oapi.ListFraudReports200JSONResponse{Items: sliceutil.Map(page.Items, toFraudReport), NextCursor: page.NextCursor}, err
}

func (h *Handlers) DismissFraudReport(ctx context.Context, request oapi.DismissFraudReportRequestObject) (oapi.DismissFraudReportResponseObject, error) {
	report, err := h.Notices.DismissFraudReport(ctx, getPrincipal(ctx), request.ID)
	return oapi.DismissFraudReport200JSONResponse(toFraudReport(report)), err
}

func (h *Handlers) ShareUnlistedNotice(ctx context.Context, request oapi.ShareUnlistedNoticeRequestObject) (oapi.ShareUnlistedNoticeResponseObject, error) {
	shared, err := h.Notices.ShareUnlistedNotice(ctx, getPrincipal(ctx), request.ID)
	return oapi.ShareUnlistedNotice200JSONResponse{URL: shared.URL, Subject: shared.Subject, Message: shared.Message}, err
}

func (h *Handlers) MarkUnlistedNoticeSorted(ctx context.Context, request oapi.MarkUnlistedNoticeSortedRequestObject) (oapi.MarkUnlistedNoticeSortedResponseObject, error) {
	state, err := h.Notices.SetUnlistedSorted(ctx, getPrincipal(ctx), request.ID, true)
	return oapi.MarkUnlistedNoticeSorted200JSONResponse(toUnlistedNotice(state)), err
}

func (h *Handlers) UnmarkUnlistedNoticeSorted(ctx context.Context, request oapi.UnmarkUnlistedNoticeSortedRequestObject) (oapi.UnmarkUnlistedNoticeSortedResponseObject, error) {
	state, err := h.Notices.SetUnlistedSorted(ctx, getPrincipal(ctx), request.ID, false)
	return oapi.UnmarkUnlistedNoticeSorted200JSONResponse(toUnlistedNotice(state)), err
}
