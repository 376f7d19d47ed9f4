import type { Overview, ParameterOverviewDays } from '../../types/api';
import { baseApi } from './base-api';

export interface OverviewPeriod {
  days: ParameterOverviewDays;
  timeZone: string;
}

const overviewApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOverview: build.query<Overview, OverviewPeriod>({
      query: params => ({ url: '/admin/overview', params }),
      // An added institution leaves `unlistedNames`. There is no request tag, so the figures do not change while the admin reads them.
      providesTags: ['Institutions'],
    }),
  }),
});

export const { useGetOverviewQuery } = overviewApi;
