import type {
  EmailChange,
  EmailChangeConfirmation,
  PushRegistration,
  User,
  UserUpdate,
} from '../../types/api';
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
    requestEmailChange: build.mutation<void, EmailChange>({
      query: data => ({ method: 'POST', url: '/me/email-change', data }),
    }),
    confirmEmailChange: build.mutation<User, EmailChangeConfirmation>({
      query: data => ({
        method: 'POST',
        url: '/me/email-change/confirm',
        data,
      }),
      invalidatesTags: (_user, error) =>
        error ? ['User', 'Sessions'] : ['Sessions'],
    }),
    setPushToken: build.mutation<void, PushRegistration>({
      query: data => ({ method: 'PUT', url: '/me/push-token', data }),
    }),
  }),
});

export const {
  useGetUserQuery,
  useUpdateUserMutation,
  useRequestEmailChangeMutation,
  useConfirmEmailChangeMutation,
} = accountApi;
