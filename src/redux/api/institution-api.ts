import type { PickedFile } from '../../services/pickers/types';
import type {
  AdminInstitution,
  AdminInstitutionPage,
  ImportResult,
  InstitutionCreation,
  InstitutionUpdate,
} from '../../types/api';
import type { ThunkExtra } from '../store';
import { baseApi, createPagedQuery, type PageCursor } from './base-api';

const MAX_IMPORT_BYTES = 2 * 1024 * 1024;

/** The queries that show an institution's name, state or email address. */
export const institutionTags = [
  'Institutions',
  'FailedNotifications',
  'Request',
] as const;

export const institutionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listAdminInstitutions: build.infiniteQuery<
      AdminInstitutionPage,
      { query?: string },
      PageCursor
    >(
      createPagedQuery('/admin/institutions', [
        'Institutions',
        'MisdirectedNotices',
      ]),
    ),
    getInstitution: build.query<AdminInstitution, string>({
      query: id => ({ url: `/admin/institutions/${id}` }),
      providesTags: ['Institutions'],
    }),
    createInstitution: build.mutation<AdminInstitution, InstitutionCreation>({
      query: data => ({ method: 'POST', url: '/admin/institutions', data }),
      invalidatesTags: ['Institutions'],
    }),
    updateInstitution: build.mutation<
      AdminInstitution,
      InstitutionUpdate & { id: string }
    >({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/admin/institutions/${id}`,
        data,
      }),
      invalidatesTags: institutionTags,
    }),
    importInstitutions: build.mutation<
      ImportResult,
      { file: PickedFile; dryRun: boolean }
    >({
      queryFn: ({ file, dryRun }, { extra, signal }) =>
        file.sizeBytes > MAX_IMPORT_BYTES
          ? { error: { code: 'import_too_large' } }
          : (extra as ThunkExtra).client.uploadFile<ImportResult>({
              url: '/admin/institutions/import',
              params: { dryRun },
              file,
              signal,
            }),
      invalidatesTags: (_result, _error, { dryRun }) =>
        dryRun ? [] : institutionTags,
    }),
  }),
});

export const {
  useListAdminInstitutionsInfiniteQuery,
  useGetInstitutionQuery,
  useCreateInstitutionMutation,
  useUpdateInstitutionMutation,
  useImportInstitutionsMutation,
} = institutionApi;
