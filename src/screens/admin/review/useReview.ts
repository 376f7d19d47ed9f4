import { useEffect, useState } from 'react';
import { useSignedInUser } from '../../../hooks';
import {
  useGetRequestForReviewQuery,
  useOpenRequestMutation,
} from '../../../redux/api';
import { getReviewState } from './review-state';

/**
 * Loads a request and opens it, at most once per mount: only the first response
 * can cause that, so a request that is released later is not claimed again.
 * With `isLinked` it never opens the request by itself.
 */
export function useReview(requestId: string, isLinked = false) {
  const { id: adminId } = useSignedInUser();
  const [mountedAt] = useState(Date.now);
  const query = useGetRequestForReviewQuery(requestId, {
    refetchOnMountOrArgChange: true,
  });
  const { currentData: request, error, fulfilledTimeStamp = 0 } = query;
  const [openRequest, opening] = useOpenRequestMutation();
  const [hasCheckedStatus, setHasCheckedStatus] = useState(isLinked);
  const state = request && getReviewState(request, adminId);
  const isFresh = fulfilledTimeStamp >= mountedAt;

  useEffect(() => {
    if (isFresh && !hasCheckedStatus) {
      setHasCheckedStatus(true);
      if (state === 'unassigned') {
        openRequest(requestId);
      }
    }
  }, [hasCheckedStatus, isFresh, openRequest, requestId, state]);

  return {
    query,
    request,
    state,
    startReview: () => openRequest(requestId),
    isOpening: opening.isLoading || (!hasCheckedStatus && !error),
    openError: opening.error,
  };
}
