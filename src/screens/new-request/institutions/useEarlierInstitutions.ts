import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import {
  useLastApprovedRequest,
  useRequestList,
} from '../../../hooks/useRequests';
import { useGetRequestQuery } from '../../../redux/api';
import { selectLinkedRequest } from '../../../redux/draft/linked-request';
import { useAppSelector } from '../../../redux/hooks';
import type { Request } from '../../../types/api';
import { isInEffect, isSameMove } from '../../../utils/move';

interface EarlierInstitutions {
  /** Suggested in a section of their own. */
  suggestedIds: string[];
  earlierReferences: Record<string, string>;
}

/** Keeps the order of `requests`, which may not reach as far back as `source`. */
function listRequestsOfMove(source: Request, requests: Request[]): Request[] {
  const matches = requests.filter(
    request => isInEffect(request) && isSameMove(request, source),
  );
  return matches.some(({ id }) => id === source.id)
    ? matches
    : [source, ...matches];
}

/** The institutions and customer references of the move that the draft belongs to, or else of the last approved move. */
export function useEarlierInstitutions(): EarlierInstitutions {
  const isLinked = useAppSelector(state => state.draft.moveLink !== null);
  const linkedRequest = useAppSelector(selectLinkedRequest);
  const lastRequest = useLastApprovedRequest();
  const source = isLinked ? linkedRequest : lastRequest;
  const { requests } = useRequestList();
  useGetRequestQuery(source?.id ?? skipToken);
  const notices = useAppSelector(
    state =>
      state.requestCache.details.find(({ id }) => id === source?.id)
        ?.moveNotifications,
  );

  return useMemo(() => {
    const moveRequests = source
      ? listRequestsOfMove(source, requests ?? [])
      : [];
    // The list is newest first, so the latest reference for an institution wins.
    const earlierReferences = moveRequests.reduceRight<Record<string, string>>(
      (references, request) => ({
        ...references,
        ...request.customerReferences,
      }),
      {},
    );
    // Only the notice has a reference that "Fix and resend" replaced.
    for (const { institutionId, customerReference } of notices ?? []) {
      if (customerReference) {
        earlierReferences[institutionId] = customerReference;
      }
    }
    return {
      // A linked draft is for those who were not notified, so it does not suggest those who were.
      suggestedIds: isLinked
        ? []
        : moveRequests.flatMap(request => request.institutionIds),
      earlierReferences,
    };
  }, [isLinked, notices, requests, source]);
}
