import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiRequest } from '../../services/api/api-client';
import type { ApiError } from '../../services/api/api-error';
import type { ThunkExtra } from '../thunk-extra';

export const tagTypes = [
  'User',
  'RequestList',
  'Request',
  'Queue',
  'FailedNotifications',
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

export type PageCursor = string | null;

/** Keyset paging for every list. axios omits the first page's `null` cursor. */
export const cursorPaging = {
  initialPageParam: null as PageCursor,
  getNextPageParam: (page: { nextCursor: PageCursor }) => page.nextCursor,
};

/** The lists in which a request appears. */
export const requestListTags = [
  'RequestList',
  'Queue',
  'FailedNotifications',
] as const;

export const createRequestTag = (id: string) =>
  ({ type: 'Request', id }) as const;

/** A refusal means that the cached request is stale. A success returns the request itself. */
export const listStaleTags = (requestId: string, error?: ApiError) =>
  error ? [...requestListTags, createRequestTag(requestId)] : requestListTags;
