import type { PushRegistration, User, UserUpdate } from '../../types/api';
import type { ThunkExtra } from '../thunk-extra';
import { baseApi } from './base-api';

export const EXPORT_FILE_NAME = 'readdress-data.zip';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUser: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['User'],
    }),
    updateUser: build.mutation<User, UserUpdate>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
    }),
    setPushToken: build.mutation<void, PushRegistration>({
      query: data => ({ method: 'PUT', url: '/me/push-token', data }),
    }),
    /** Resolves to the URI of the downloaded ZIP file. */
    exportUserData: build.mutation<string, void>({
      queryFn: (_argument, { extra, signal }) =>
        (extra as ThunkExtra).client.downloadFile({
          url: '/me/export',
          cacheFileName: EXPORT_FILE_NAME,
          bypassCache: true,
          signal,
        }),
    }),
  }),
});

export const {
  useGetUserQuery,
  useUpdateUserMutation,
  useExportUserDataMutation,
} = accountApi;
