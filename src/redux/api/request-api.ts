import type {
  LastApprovedRequest,
  RequestDetail,
  RequestPage,
  Resubmission,
  Submission,
} from '../../types/api';
import {
  baseApi,
  createPagedQuery,
  createRequestTag,
  createSuccessHandler,
  type PageCursor,
} from './base-api';

const requestQueries = baseApi.injectEndpoints({
  endpoints: build => ({
    listRequests: build.infiniteQuery<RequestPage, void, PageCursor>(
      createPagedQuery('/requests', ['RequestList']),
    ),
    getLastApprovedRequest: build.query<LastApprovedRequest, void>({
      query: () => ({ url: '/me/last-approved-request' }),
      providesTags: ['RequestList'],
    }),
    getRequest: build.query<RequestDetail, string>({
      query: id => ({ url: `/requests/${id}` }),
      providesTags: (_request, _error, id) => [createRequestTag(id)],
    }),
    getRequestForReview: build.query<RequestDetail, string>({
      query: id => ({ url: `/admin/requests/${id}` }),
      providesTags: (_request, _error, id) => [createRequestTag(id)],
    }),
  }),
});

/** Stores a mutation's response as the result of `getRequest`. */
export const cacheRequest = createSuccessHandler<RequestDetail>(
  (value, dispatch) =>
    dispatch(
      requestQueries.util.upsertQueryEntries([
        { endpointName: 'getRequest', arg: value.id, value },
      ]),
    ),
);

/** With `error`, the cached request may be stale and is refetched. A successful response is the request itself. */
const listStaleTags = (requestId: string, error: unknown) =>
  error
    ? (['RequestList', createRequestTag(requestId)] as const)
    : (['RequestList'] as const);

export const requestApi = requestQueries.injectEndpoints({
  endpoints: build => ({
    submitRequest: build.mutation<RequestDetail, Submission>({
      query: data => ({ method: 'POST', url: '/requests', data }),
      invalidatesTags: (_request, error, { id }) => listStaleTags(id, error),
      onQueryStarted: cacheRequest,
    }),
    resubmitRequest: build.mutation<
      RequestDetail,
      Resubmission & { id: string }
    >({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/requests/${id}/resubmit`,
        data,
      }),
      invalidatesTags: (_request, error, { id }) => listStaleTags(id, error),
      onQueryStarted: cacheRequest,
    }),
    withdrawRequest: build.mutation<RequestDetail, string>({
      query: id => ({ method: 'POST', url: `/requests/${id}/withdraw` }),
      invalidatesTags: (_request, error, id) => listStaleTags(id, error),
      onQueryStarted: cacheRequest,
    }),
  }),
});

export const {
  useListRequestsInfiniteQuery,
  useGetLastApprovedRequestQuery,
  useGetRequestQuery,
  useGetRequestForReviewQuery,
  useWithdrawRequestMutation,
} = requestApi;
