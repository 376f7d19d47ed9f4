import type {
  QueueChanges,
  QueueCounts,
  QueuePage,
  RequestStatus,
} from '../../types/api';
import type { ThunkExtra } from '../store';
import {
  baseApi,
  createPagedQuery,
  type ApiDispatch,
  type ApiState,
  type PageCursor,
} from './base-api';
import { applyItemChange, removeDepartedItems } from './queue-pages';

/** The server's limit on the ids of one call to /admin/requests/changes. */
const MAX_CHANGED_REQUEST_COUNT = 100;

interface QueueFilter {
  status?: RequestStatus;
  query?: string;
}

const queueApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listQueue: build.infiniteQuery<QueuePage, QueueFilter, PageCursor>(
      createPagedQuery('/admin/requests', ['Queue']),
    ),
    getQueueCounts: build.query<QueueCounts, void>({
      query: () => ({ url: '/admin/requests/counts' }),
      providesTags: ['Queue', 'QueueCounts'],
    }),
  }),
});

export const { useListQueueInfiniteQuery, useGetQueueCountsQuery } = queueApi;

const { util } = queueApi;

/** Refreshes run one at a time, so an older response never overwrites a newer one. */
let latestRefresh = Promise.resolve();

/** Updates the counts, and these requests' rows in every loaded list, with one call. */
export const refreshQueueItems =
  (requestIds: string[]) =>
  (dispatch: ApiDispatch, getState: () => ApiState, extra: unknown) => {
    async function applyChanges() {
      const { data } =
        requestIds.length > MAX_CHANGED_REQUEST_COUNT
          ? { data: undefined }
          : await (extra as ThunkExtra).client.sendRequest<QueueChanges>({
              url: '/admin/requests/changes',
              params: { ids: requestIds.join(',') },
            });
      if (!data) {
        dispatch(util.invalidateTags(['Queue']));
        return;
      }
      // A running `fetchNextPage` appends to the pages as they were at its start, which would undo the changes below.
      await Promise.all(dispatch(util.getRunningQueriesThunk()));
      dispatch(
        util.updateQueryData('getQueueCounts', undefined, () => data.counts),
      );
      for (const filter of util.selectCachedArgsForQuery(
        getState(),
        'listQueue',
      )) {
        dispatch(
          util.updateQueryData('listQueue', filter, ({ pages }) =>
            data.items.forEach(item =>
              applyItemChange(pages, filter.status, item),
            ),
          ),
        );
      }
    }

    dispatch(
      util.invalidateTags([
        'AssignedRequests',
        'FailedNotifications',
        'FraudReports',
      ]),
    );
    latestRefresh = latestRefresh.then(applyChanges);
    return latestRefresh;
  };

/** Removes the rows of requests that have left the tab of `status`. */
export const pruneQueueTab = (status: RequestStatus) =>
  util.updateQueryData('listQueue', { status }, ({ pages }) =>
    removeDepartedItems(pages, status),
  );
