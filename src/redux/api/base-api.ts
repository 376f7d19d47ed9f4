import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiRequest } from '../../services/api/api-client';
import type { ApiError } from '../../services/api/api-error';
import type { ThunkExtra } from '../store';

export const tagTypes = [
  'User',
  'Sessions',
  'RequestList',
  'Request',
  'DraftDocuments',
  'Queue',
  'QueueCounts',
  'AssignedRequests',
  'FailedNotifications',
  'FraudReports',
  'MisdirectedNotices',
  'Institutions',
  'AddressFormats',
] as const;

export type TagType = (typeof tagTypes)[number];

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (
  request,
  { extra, signal },
) => (extra as ThunkExtra).client.sendRequest({ ...request, signal });

export const baseApi = createApi({
  baseQuery,
  tagTypes,
  endpoints: () => ({}),
});

export type ApiState = { api: ReturnType<typeof baseApi.reducer> };

export type ApiDispatch = ThunkDispatch<ApiState, unknown, UnknownAction>;

interface MutationLifecycle<Data> {
  dispatch: ApiDispatch;
  queryFulfilled: Promise<{ data: Data }>;
}

/** Creates an `onQueryStarted` that passes a successful response to `handler`. The mutation's caller handles a failure. */
export function createSuccessHandler<Data, Argument = unknown>(
  handler: (data: Data, dispatch: ApiDispatch, argument: Argument) => void,
) {
  return async (
    argument: Argument,
    { dispatch, queryFulfilled }: MutationLifecycle<Data>,
  ) => {
    const response = await queryFulfilled.catch(() => null);
    if (response !== null) {
      handler(response.data, dispatch, argument);
    }
  };
}

export type PageCursor = string | null;

/** Defines an infinite query of a list that is paged by key. axios omits the first page's `null` cursor. */
export const createPagedQuery = (url: string, providesTags: TagType[]) => ({
  infiniteQueryOptions: {
    initialPageParam: null as PageCursor,
    getNextPageParam: (page: { nextCursor: PageCursor }) => page.nextCursor,
  },
  query: (page: { queryArg: object | void; pageParam: PageCursor }) => ({
    url,
    params: { ...page.queryArg, cursor: page.pageParam },
  }),
  providesTags,
});

export const createRequestTag = (id: string) =>
  ({ type: 'Request', id }) as const;
