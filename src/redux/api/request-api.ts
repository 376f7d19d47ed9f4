import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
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
  cursorPaging,
  listStaleTags,
  type ApiState,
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

export interface RequestMutationLifecycle {
  dispatch: ThunkDispatch<ApiState, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: RequestDetail }>;
}

/** Creates an `onQueryStarted` that stores a mutation's response as the result of `endpointName`. */
export const cacheResponseAs =
  (endpointName: 'getRequest' | 'getRequestForReview') =>
  async (
    _argument: unknown,
    { dispatch, queryFulfilled }: RequestMutationLifecycle,
  ): Promise<void> => {
    // The mutation's caller handles a failure.
    const response = await queryFulfilled.catch(() => null);
    if (response !== null) {
      const value = response.data;
      dispatch(
        requestQueries.util.upsertQueryEntries([
          { endpointName, arg: value.id, value },
        ]),
      );
    }
  };

export const requestApi = requestQueries.injectEndpoints({
  endpoints: build => ({
    submitRequest: build.mutation<RequestDetail, Submission>({
      query: data => ({ method: 'POST', url: '/requests', data }),
      invalidatesTags: (_request, error, { id }) => listStaleTags(id, error),
      onQueryStarted: cacheResponseAs('getRequest'),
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
      onQueryStarted: cacheResponseAs('getRequest'),
    }),
    withdrawRequest: build.mutation<RequestDetail, string>({
      query: id => ({ method: 'POST', url: `/requests/${id}/withdraw` }),
      invalidatesTags: (_request, error, id) => listStaleTags(id, error),
      onQueryStarted: cacheResponseAs('getRequest'),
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
