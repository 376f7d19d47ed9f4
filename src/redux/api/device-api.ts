import type { DeviceSessionPage } from '../../types/api';
import { baseApi, cursorPaging, type PageCursor } from './base-api';

const deviceApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listSessions: build.infiniteQuery<DeviceSessionPage, void, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({
        url: '/sessions',
        params: { cursor: pageParam },
      }),
      providesTags: ['Sessions'],
    }),
    /** Takes a session's ID, or `others` for every session but the current one. */
    endSessions: build.mutation<void, string>({
      query: target => ({ method: 'DELETE', url: `/sessions/${target}` }),
      invalidatesTags: ['Sessions'],
    }),
  }),
});

export const { useListSessionsInfiniteQuery, useEndSessionsMutation } =
  deviceApi;
