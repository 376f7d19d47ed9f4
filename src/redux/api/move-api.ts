import type {
  MoveNotification,
  Reissue,
  RequestDetail,
  SharedNotice,
} from '../../types/api';
import { isUnlisted, type MoveRow } from '../../utils/move';
import { createSuccessHandler } from './base-api';
import { cacheRequest, requestApi } from './request-api';

/** Puts a mutation's response into the cached detail of `requestId`, so that the row changes before the refetch ends. */
const cacheNotice = createSuccessHandler<MoveRow, { requestId: string }>(
  (row, dispatch, { requestId }) =>
    dispatch(
      requestApi.util.updateQueryData('getRequest', requestId, detail => {
        if (isUnlisted(row)) {
          detail.unlistedNotices = detail.unlistedNotices?.map(notice =>
            notice.id === row.id ? row : notice,
          );
        } else {
          detail.moveNotifications = detail.moveNotifications?.map(notice =>
            notice.institutionId === row.institutionId ? row : notice,
          );
        }
      }),
    ),
);

// Each request of a move shows the move's notices, so these invalidate every detail.
export const moveApi = requestApi.injectEndpoints({
  endpoints: build => ({
    reissueNotice: build.mutation<
      MoveNotification,
      { requestId: string; noticeId: string; reissue: Reissue }
    >({
      query: ({ noticeId, reissue }) => ({
        method: 'POST',
        url: `/notifications/${noticeId}/reissue`,
        data: reissue,
      }),
      invalidatesTags: ['Request'],
      onQueryStarted: cacheNotice,
    }),
    setNoticeSorted: build.mutation<
      MoveRow,
      { requestId: string; row: MoveRow; isSorted: boolean }
    >({
      query: ({ row, isSorted }) => ({
        method: isSorted ? 'PUT' : 'DELETE',
        url: `/${isUnlisted(row) ? 'unlisted-notices' : 'notifications'}/${row.id}/sorted`,
      }),
      invalidatesTags: ['Request'],
      onQueryStarted: cacheNotice,
    }),
    shareUnlistedNotice: build.mutation<SharedNotice, string>({
      query: noticeId => ({
        method: 'POST',
        url: `/unlisted-notices/${noticeId}/share`,
      }),
      invalidatesTags: ['Request'],
    }),
    cancelMove: build.mutation<RequestDetail, string>({
      query: requestId => ({
        method: 'POST',
        url: `/requests/${requestId}/cancel`,
      }),
      invalidatesTags: ['RequestList', 'Request'],
      onQueryStarted: cacheRequest,
    }),
  }),
});

export const {
  useReissueNoticeMutation,
  useSetNoticeSortedMutation,

  useShareUnlistedNoticeMutation,
  useCancelMoveMutation,
} = moveApi;
