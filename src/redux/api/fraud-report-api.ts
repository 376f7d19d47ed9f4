import type { FraudReport, FraudReportPage } from '../../types/api';
import { baseApi, cursorPaging, type PageCursor } from './base-api';

const fraudReportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listFraudReports: build.infiniteQuery<FraudReportPage, void, PageCursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({
        url: '/admin/fraud-reports',
        params: { cursor },
      }),
      providesTags: ['FraudReports'],
    }),
    dismissFraudReport: build.mutation<FraudReport, FraudReport>({
      query: ({ id }) => ({
        method: 'POST',
        url: `/admin/fraud-reports/${id}/dismiss`,
      }),
      // Every request of the move lists the report.
      invalidatesTags: ['FraudReports', 'QueueCounts', 'Request'],
    }),
  }),
});

export const {
  useListFraudReportsInfiniteQuery,
  useDismissFraudReportMutation,
} = fraudReportApi;
