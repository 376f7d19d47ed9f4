import type {
  AddressFormat,
  AddressFormatList,
  Institution,
  InstitutionPage,
  Operator,
  ReviewTime,
} from '../../types/api';
import { baseApi, type PageCursor } from './base-api';

const INSTITUTION_PAGE_SIZE = 5000;

export const referenceApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Reads every page, so that the form can search offline. */
    listInstitutions: build.query<Institution[], void>({
      async queryFn(_argument, _api, _options, baseQuery) {
        const pages: Institution[][] = [];
        let cursor: PageCursor = null;
        do {
          const { data, error } = await baseQuery({
            url: '/institutions',
            params: { cursor, limit: INSTITUTION_PAGE_SIZE },
          });
          if (error) {
            return { error };
          }
          const page = data as InstitutionPage;
          pages.push(page.items);
          cursor = page.nextCursor;
        } while (cursor !== null);
        // A single unchanged page keeps its identity, so the persisted copy is not written again.
        return { data: pages.length === 1 ? pages[0] : pages.flat() };
      },
      providesTags: ['Institutions'],
    }),
    listAddressFormats: build.query<AddressFormat[], void>({
      query: () => ({ url: '/address-formats' }),
      transformResponse: (list: AddressFormatList) => list.items,
      // The formats change only with a server release, so only a failed load is repeated.
      providesTags: (_formats, error) => (error ? ['AddressFormats'] : []),
      keepUnusedDataFor: Infinity,
    }),
    getOperator: build.query<Operator, void>({
      query: () => ({ url: '/operator' }),
    }),
    getReviewTime: build.query<ReviewTime, void>({
      query: () => ({ url: '/review-time' }),
    }),
  }),
});

export const {
  useListInstitutionsQuery,
  useListAddressFormatsQuery,
  useGetOperatorQuery,
  useGetReviewTimeQuery,
} = referenceApi;
