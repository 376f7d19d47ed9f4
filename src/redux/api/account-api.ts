import type { PushRegistration, User, UserUpdate } from '../../types/api';
import { baseApi } from './base-api';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUser: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['User'],
    }),
    updateUser: build.mutation<User, UserUpdate>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
      // A call whose response was lost may have been applied.
      invalidatesTags: (_user, error) => (error ? ['User'] : []),
    }),
    setPushToken: build.mutation<void, PushRegistration>({
      query: data => ({ method: 'PUT', url: '/me/push-token', data }),
    }),
  }),
});

export const { useGetUserQuery, useUpdateUserMutation } = accountApi;
