import type {
  DocumentList,
  LastApprovedRequest,
  RequestDetail,
  RequestPage,
  Resubmission,
  Submission,
} from '../../types/api';
import {
  baseApi,
  createRequestTag,
  createSuccessHandler,
  cursorPaging,
  listStaleTags,
  type PageCursor,
} from './base-api';

const requestQueries = baseApi.injectEndpoints({
  endpoints: build => ({
    listRequests: build.infiniteQuery<RequestPage, void, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({
        url: '/requests',
        params: { cursor },
      }),
      providesTags: ['RequestList'],
    }),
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
    copyRequestDocuments: build.mutation<
      DocumentList,
      { requestId: string; draftId: string }
    >({
      query: ({ requestId, draftId }) => ({
        method: 'POST',
        url: `/requests/${requestId}/copy`,
        data: { id: draftId },
      }),
    }),
    deleteDocument: build.mutation<
      void,
      { requestId: string; documentId: string }
    >({
      query: ({ requestId, documentId }) => ({
        method: 'DELETE',
        url: `/requests/${requestId}/documents/${documentId}`,
      }),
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
