import type {
  Approval,
  QueuePage,
  Recall,
  Rejection,
  Release,
  RequestDetail,
} from '../../types/api';
import { baseApi, createRequestTag } from './base-api';
import { refreshQueueItems } from './queue-api';
import { cacheResponseAs, type RequestMutationLifecycle } from './request-api';

type WithId<Body> = Body & { id: string };

/** Stores the returned request, and updates its row in the queue without waiting for the live event. */
function onQueryStarted(
  argument: unknown,
  lifecycle: RequestMutationLifecycle,
) {
  cacheResponseAs('getRequestForReview')(argument, lifecycle);
  lifecycle.queryFulfilled.then(
    ({ data }) => lifecycle.dispatch(refreshQueueItems([data.id])),
    // The mutation's caller handles a failure.
    () => undefined,
  );
}

/** A failure means that the cached request and the queue may be stale. */
const listStaleTags = (requestId: string, error: unknown) =>
  error
    ? (['Queue', 'AssignedRequests', createRequestTag(requestId)] as const)
    : [];

const reviewApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listAssignedRequests: build.query<QueuePage, void>({
      query: () => ({
        url: '/admin/requests/assigned',
        params: { limit: 100 },
      }),
      providesTags: ['AssignedRequests'],
      // A kept list would show a request that has been decided since.
      keepUnusedDataFor: 0,
    }),
    claimNextRequest: build.mutation<RequestDetail, string>({
      query: claimId => ({
        method: 'POST',
        url: '/admin/requests/claim-next',
        params: { claimId },
      }),
      invalidatesTags: (_request, error) =>
        error ? ['Queue', 'AssignedRequests'] : [],
      onQueryStarted,
    }),
    openRequest: build.mutation<RequestDetail, string>({
      query: id => ({ method: 'POST', url: `/admin/requests/${id}/open` }),
      invalidatesTags: (_request, error, id) => listStaleTags(id, error),
      onQueryStarted,
    }),
    releaseRequest: build.mutation<RequestDetail, WithId<Release>>({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/admin/requests/${id}/release`,
        data,
      }),
      invalidatesTags: (_request, error, { id }) => listStaleTags(id, error),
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
    recallRequest: build.mutation<RequestDetail, WithId<Recall>>({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/admin/requests/${id}/recall`,
        data,
      }),
      // A recall changes every request of the move, and closes its reports.
      invalidatesTags: ['Request', 'Queue', 'FraudReports'],
      onQueryStarted,
    }),
  }),
});

export const {
  useListAssignedRequestsQuery,
  useClaimNextRequestMutation,
  useOpenRequestMutation,
  useReleaseRequestMutation,
  useApproveRequestMutation,
  useRejectRequestMutation,
  useRecallRequestMutation,
} = reviewApi;
