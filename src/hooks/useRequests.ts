import { useMemo } from 'react';
import {
  useGetLastApprovedRequestQuery,
  useGetRequestQuery,
  useListRequestsInfiniteQuery,
} from '../redux/api';
import { useAppSelector } from '../redux/hooks';
import { isAccessError } from '../services/api/api-error';
import { isInEffect } from '../utils/move';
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
  const listed = useAppSelector(state =>
    state.requestCache.list?.find(({ id }) => id === requestId),
  );
  if (isAccessError(error)) {
    return { request: undefined, listed: undefined, error, refetch };
  }
  const isCacheOutdated =
    cached &&
    listed &&
    Date.parse(listed.updatedAt) > Date.parse(cached.updatedAt);
  return {
    request: currentData ?? (isCacheOutdated ? undefined : cached),
    /** The list's copy, which has no institutions' names, documents or timeline. */
    listed,
    error,
    refetch,
  };
}

/** The latest approved request of the user's current move. */
export function useLastApprovedRequest() {
  const { data } = useGetLastApprovedRequestQuery();
  const cached = useAppSelector(state => state.requestCache.lastApproved);
  const request = (data ?? cached)?.request;
  // Home keeps the list current, so `listed` reports a cancellation or a correction before `request` does.
  const listed = useAppSelector(state =>
    state.requestCache.list?.find(({ id }) => id === request?.id),
  );
  return listed && !isInEffect(listed) ? undefined : request;
}
