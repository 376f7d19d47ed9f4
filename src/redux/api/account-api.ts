import type {
  DeviceSessionPage,
  EmailChange,
  EmailChangeConfirmation,
  PushRegistration,
  User,
  UserUpdate,
} from '../../types/api';
import { baseApi, createPagedQuery, type PageCursor } from './base-api';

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
    listSessions: build.infiniteQuery<DeviceSessionPage, void, PageCursor>(
      createPagedQuery('/sessions', ['Sessions']),
    ),
    /** Takes a session's ID, or `others` for every session but the current one. */
    endSessions: build.mutation<void, string>({
      query: target => ({ method: 'DELETE', url: `/sessions/${target}` }),
      invalidatesTags: ['Sessions'],
    }),
  }),
});

export const {
  useGetUserQuery,
  useUpdateUserMutation,
  useRequestEmailChangeMutation,
  useConfirmEmailChangeMutation,
  useListSessionsInfiniteQuery,
  useEndSessionsMutation,
} = accountApi;
