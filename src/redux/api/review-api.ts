import type {
  Approval,
  FailedNotificationPage,
  Notification,
  QueueCounts,
  QueuePage,
  Rejection,
  RequestDetail,
  RequestStatus,
  Resend,
} from '../../types/api';
import {
  baseApi,
  cursorPaging,
  listStaleTags,
  requestListTags,
  type PageCursor,
} from './base-api';
import { cacheResponseAs } from './request-api';

interface QueueFilter {
  status?: RequestStatus;
  query?: string;
}

type WithId<Body> = Body & { id: string };

const onQueryStarted = cacheResponseAs('getRequestForReview');

const reviewApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listQueue: build.infiniteQuery<QueuePage, QueueFilter, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/admin/requests',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Queue'],
    }),
    getQueueCounts: build.query<QueueCounts, void>({
      query: () => ({ url: '/admin/requests/counts' }),
      providesTags: ['Queue'],
    }),
    claimNextRequest: build.mutation<RequestDetail, void>({
      query: () => ({ method: 'POST', url: '/admin/requests/claim-next' }),
      invalidatesTags: ['Queue'],
      onQueryStarted,
    }),
    openRequest: build.mutation<RequestDetail, string>({
      query: id => ({ method: 'POST', url: `/admin/requests/${id}/open` }),
      invalidatesTags: (_request, error, id) => listStaleTags(id, error),
      onQueryStarted,
    }),
    releaseRequest: build.mutation<RequestDetail, string>({
      query: id => ({ method: 'POST', url: `/admin/requests/${id}/release` }),
      invalidatesTags: (_request, error, id) => listStaleTags(id, error),
      onQueryStarted,
    }),
    approveRequest: build.mutation<RequestDetail, WithId<Approval>>({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/admin/requests/${id}/approve`,
        data,
      }),
      invalidatesTags: (_request, error, { id }) => listStaleTags(id, error),
      onQueryStarted,
    }),
    rejectRequest: build.mutation<RequestDetail, WithId<Rejection>>({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/admin/requests/${id}/reject`,
        data,
      }),
      invalidatesTags: (_request, error, { id }) => listStaleTags(id, error),
      onQueryStarted,
    }),
    listFailedNotifications: build.infiniteQuery<
      FailedNotificationPage,
      void,
      PageCursor
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({
        url: '/admin/notifications/failed',
        params: { cursor },
      }),
      providesTags: ['FailedNotifications'],
    }),
    resendNotification: build.mutation<Notification, WithId<Resend>>({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/admin/notifications/${id}/resend`,
        data,
      }),
      invalidatesTags: [...requestListTags, 'Request'],
    }),
  }),
});

export const {
  useListQueueInfiniteQuery,
  useGetQueueCountsQuery,
  useClaimNextRequestMutation,
  useOpenRequestMutation,
  useReleaseRequestMutation,
  useApproveRequestMutation,
  useRejectRequestMutation,
  useListFailedNotificationsInfiniteQuery,
  useResendNotificationMutation,
} = reviewApi;
