import { useMemo } from 'react';
import {
  useGetLastApprovedRequestQuery,
  useGetRequestQuery,
  useListRequestsInfiniteQuery,
} from '../redux/api';
import { useAppSelector } from '../redux/hooks';
import { isAccessError } from '../services/api/api-error';
import { isOpenStatus } from '../utils/request';
import { useNextPageLoader } from './useNextPageLoader';

// Each hook returns the persisted copy until the server has answered.

export function useRequestList() {
  const query = useListRequestsInfiniteQuery();
  const { data, error, isFetchingNextPage, refetch } = query;
  const loadNextPage = useNextPageLoader(query);
  const cached = useAppSelector(state => state.requestCache.list);
  const requests = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? cached,
    [data, cached],
  );

  return {
    requests,
    openRequest: requests?.find(({ status }) => isOpenStatus(status)),
    error,
    isFetchingNextPage,
    refetch,
    loadNextPage,
  };
}

export function useRequestDetail(requestId: string) {
  const { currentData, error, refetch } = useGetRequestQuery(requestId, {
    refetchOnMountOrArgChange: true,
  });
  const cached = useAppSelector(state =>
    state.requestCache.details.find(({ id }) => id === requestId),
  );
  const request = isAccessError(error) ? undefined : (currentData ?? cached);
  return { request, error, refetch };
}

export function useLastApprovedRequest() {
  const { data } = useGetLastApprovedRequestQuery();
  const cached = useAppSelector(state => state.requestCache.lastApproved);
  return (data ?? cached)?.request;
}
