import type {
  BulkResend,
  BulkResendResult,
  Dismissal,
  FailedNotificationPage,
  MisdirectedNotices,
  NoticeCount,
  NoticeRevocation,
  Notification,
  NotificationRevocation,
  Resend,
} from '../../types/api';
import {
  baseApi,
  createPagedQuery,
  createRequestTag,
  createSuccessHandler,
  type PageCursor,
} from './base-api';
import { requestApi } from './request-api';

/** `notification.deliveryId` is sent as `expectedDeliveryId`, so the server rejects a repeated call and sends no second email. */
type NoticeAction<Body> = Body & { notification: Notification };

/** Stores the returned notice in its request, so that an action before the refetch sends the current `deliveryId`. */
const cacheNotice = createSuccessHandler<Notification>((changed, dispatch) =>
  dispatch(
    requestApi.util.updateQueryData(
      'getRequestForReview',
      changed.requestId,
      request => {
        request.notifications = request.notifications.map(cached =>
          cached.id === changed.id
            ? { deliveries: cached.deliveries, ...changed }
            : cached,
        );
      },
    ),
  ),
);

const createNoticeAction = <Body>(action: string) => ({
  query: ({ notification, ...body }: NoticeAction<Body>) => ({
    method: 'POST',
    url: `/admin/notifications/${notification.id}/${action}`,
    data: { ...body, expectedDeliveryId: notification.deliveryId },
  }),
  invalidatesTags: (
    _result: unknown,
    _error: unknown,
    { notification }: NoticeAction<Body>,
  ) => [...noticeTags, createRequestTag(notification.requestId)] as const,
  onQueryStarted: cacheNotice,
});

/** The queries that list or count notices. */
const noticeTags = [
  'FailedNotifications',
  'QueueCounts',
  'MisdirectedNotices',
] as const;

export const noticeApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listFailedNotifications: build.infiniteQuery<
      FailedNotificationPage,
      void,
      PageCursor
    >(createPagedQuery('/admin/notifications/failed', ['FailedNotifications'])),
    resendNotification: build.mutation<Notification, NoticeAction<Resend>>(
      createNoticeAction('resend'),
    ),
    revokeNotification: build.mutation<
      Notification,
      NoticeAction<NotificationRevocation>
    >(createNoticeAction('revoke')),
    dismissNotification: build.mutation<Notification, NoticeAction<Dismissal>>(
      createNoticeAction('dismiss'),
    ),
    resendFailedNotifications: build.mutation<BulkResendResult, BulkResend>({
      query: data => ({
        method: 'POST',
        url: '/admin/notifications/resend-failed',
        data,
      }),
      invalidatesTags: [...noticeTags, 'Request'],
    }),
    getMisdirectedNotices: build.query<MisdirectedNotices, string>({
      query: id => ({ url: `/admin/institutions/${id}/misdirected-notices` }),
      providesTags: ['Institutions', 'MisdirectedNotices'],
    }),
    revokeMisdirectedNotices: build.mutation<
      NoticeCount,
      NoticeRevocation & { id: string }
    >({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/admin/institutions/${id}/misdirected-notices/revoke`,
        data,
      }),
      invalidatesTags: [...noticeTags, 'Request'],
    }),
  }),
});

export const {
  useListFailedNotificationsInfiniteQuery,
  useResendNotificationMutation,
  useRevokeNotificationMutation,
  useDismissNotificationMutation,
  useResendFailedNotificationsMutation,
  useGetMisdirectedNoticesQuery,
  useRevokeMisdirectedNoticesMutation,
} = noticeApi;
