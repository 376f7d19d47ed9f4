import type { MoveNotification, RequestDetail } from '../../types/api';
import {
  cacheResponseAs,
  requestApi,
  type RequestMutationLifecycle,
} from './request-api';

interface NoticeTarget {
  noticeId: string;
  /** The request whose detail shows the notice. */
  requestId: string;
}

/** Puts a mutation's response into the cached detail, so that the row changes before the refetch ends. */
async function cacheNotice(
  { requestId }: NoticeTarget,
  {
    dispatch,
    queryFulfilled,
  }: Pick<RequestMutationLifecycle, 'dispatch'> & {
    queryFulfilled: Promise<{ data: MoveNotification }>;
  },
): Promise<void> {
  // The mutation's caller handles a failure.
  const response = await queryFulfilled.catch(() => null);
  if (response !== null) {
    dispatch(
      requestApi.util.updateQueryData('getRequest', requestId, detail => {
        detail.moveNotifications = detail.moveNotifications?.map(notice =>
          notice.institutionId === response.data.institutionId
            ? response.data
            : notice,
        );
      }),
    );
  }
}

// Each request of a move shows the move's notices, so these invalidate every detail.
export const moveApi = requestApi.injectEndpoints({
  endpoints: build => ({
    reissueNotice: build.mutation<
      MoveNotification,
      NoticeTarget & { customerReference: string }
    >({
      query: ({ noticeId, customerReference }) => ({
        method: 'POST',
        url: `/notifications/${noticeId}/reissue`,
        data: { customerReference },
      }),
      invalidatesTags: ['Request'],
      onQueryStarted: cacheNotice,
    }),
    setNoticeSorted: build.mutation<
      MoveNotification,
      NoticeTarget & { isSorted: boolean }
    >({
      query: ({ noticeId, isSorted }) => ({
        method: isSorted ? 'PUT' : 'DELETE',
        url: `/notifications/${noticeId}/sorted`,
      }),
      invalidatesTags: ['Request'],
      onQueryStarted: cacheNotice,
    }),
    cancelMove: build.mutation<RequestDetail, string>({
      query: requestId => ({
        method: 'POST',
        url: `/requests/${requestId}/cancel`,
      }),
      invalidatesTags: ['RequestList', 'Request'],
      onQueryStarted: cacheResponseAs('getRequest'),
    }),
  }),
});

export const {
  useReissueNoticeMutation,
  useSetNoticeSortedMutation,
  useCancelMoveMutation,
} = moveApi;
