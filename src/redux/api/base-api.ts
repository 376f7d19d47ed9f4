import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiRequest } from '../../services/api/api-client';
import type { ApiError } from '../../services/api/api-error';
import type { ThunkExtra } from '../thunk-extra';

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

export type PageCursor = string | null;

/** Keyset paging for every list. axios omits the first page's `null` cursor. */
export const cursorPaging = {
  initialPageParam: null as PageCursor,
  getNextPageParam: (page: { nextCursor: PageCursor }) => page.nextCursor,
};

export const createRequestTag = (id: string) =>
  ({ type: 'Request', id }) as const;

/** A refusal means that the cached request is stale. A success returns the request itself. */
export const listStaleTags = (requestId: string, error?: ApiError) =>
  error
    ? (['RequestList', createRequestTag(requestId)] as const)
    : (['RequestList'] as const);
