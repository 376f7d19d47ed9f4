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
      // An added institution leaves `unlistedNames`. A changed request causes no refetch, so the figures hold still.
      providesTags: ['Institutions'],
    }),
  }),
});

export const { useGetOverviewQuery } = overviewApi;
