import type {
  Approval,
  FraudReport,
  FraudReportPage,
  QueuePage,
  Recall,
  Rejection,
  Release,
  RequestDetail,
} from '../../types/api';
import {
  baseApi,
  createPagedQuery,
  createRequestTag,
  createSuccessHandler,
  type PageCursor,
} from './base-api';
import { refreshQueueItems } from './queue-api';
import { requestApi } from './request-api';

type WithId<Body> = Body & { id: string };

/** Stores the returned request, and updates its row in the queue without waiting for the live event. */
const onQueryStarted = createSuccessHandler<RequestDetail>(
  (value, dispatch) => {
    dispatch(
      requestApi.util.upsertQueryEntries([
        { endpointName: 'getRequestForReview', arg: value.id, value },
      ]),
    );
    dispatch(refreshQueueItems([value.id]));
  },
);

/** A failure means that the cached request and the queue may be stale. */
const listStaleTags = (requestId: string, error: unknown) =>
  error
    ? (['Queue', 'AssignedRequests', createRequestTag(requestId)] as const)
    : [];

const createReviewAction = (action: string) => ({
  query: ({ id, ...data }: { id: string }) => ({
    method: 'POST',
    url: `/admin/requests/${id}/${action}`,
    data,
  }),
  invalidatesTags: (
    _request: unknown,
    error: unknown,
    { id }: { id: string },
  ) => listStaleTags(id, error),
  onQueryStarted,
});

const reviewApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listAssignedRequests: build.query<QueuePage, void>({
      query: () => ({
        url: '/admin/requests/assigned',
        params: { limit: 100 },
      }),
      providesTags: ['AssignedRequests'],
      // On the next mount, a cached result could list a request that has been decided since.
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
    releaseRequest: build.mutation<RequestDetail, WithId<Release>>(
      createReviewAction('release'),
    ),
    approveRequest: build.mutation<RequestDetail, WithId<Approval>>(
      createReviewAction('approve'),
    ),
    rejectRequest: build.mutation<RequestDetail, WithId<Rejection>>(
      createReviewAction('reject'),
    ),
    recallRequest: build.mutation<RequestDetail, WithId<Recall>>({
      ...createReviewAction('recall'),
      // A recall changes every request of the move, and closes its reports.
      invalidatesTags: ['Request', 'Queue', 'FraudReports'],
    }),
    listFraudReports: build.infiniteQuery<FraudReportPage, void, PageCursor>(
      createPagedQuery('/admin/fraud-reports', ['FraudReports']),
    ),
    dismissFraudReport: build.mutation<FraudReport, FraudReport>({
      query: ({ id }) => ({
        method: 'POST',
        url: `/admin/fraud-reports/${id}/dismiss`,
      }),
      // Every request of the move lists the report.
      invalidatesTags: ['FraudReports', 'QueueCounts', 'Request'],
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
  useListFraudReportsInfiniteQuery,
  useDismissFraudReportMutation,
} = reviewApi;
