import { useEffect, useState } from 'react';

/** The part of an infinite query's result that paging needs. */
export interface PagingState<Page = unknown> {
  currentData?: { pages: Page[] };
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Returns a list's `onEndReached`. A list may report its end only once, so a call
 * during a refetch or after a failure takes effect when the query is idle again.
 */
export function useNextPageLoader({
  currentData,
  error,
  hasNextPage,
  isFetching,
  fetchNextPage,
}: PagingState) {
  const pageCount = currentData?.pages.length ?? 0;
  const [requestedPageCount, setRequestedPageCount] = useState(0);
  const shouldFetch =
    requestedPageCount > pageCount && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [fetchNextPage, shouldFetch]);

  return () => setRequestedPageCount(pageCount + 1);
}
