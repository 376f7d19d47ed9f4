import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import {
  useLastApprovedRequest,
  useRequestList,
} from '../../../hooks/useRequests';
import { useGetRequestQuery } from '../../../redux/api';
import {
  collectMoveCustomers,
  type CustomersByInstitution,
} from '../../../redux/draft/household';
import { selectLinkedRequest } from '../../../redux/draft/linked-request';
import { useAppSelector } from '../../../redux/hooks';

interface EarlierInstitutions {
  /** Suggested in a section of their own. */
  suggestedIds: string[];
  earlierCustomers: CustomersByInstitution;
}

/** The institutions and customers of the move that the draft belongs to, or else of the last approved move. */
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
    const earlierCustomers = source
      ? collectMoveCustomers(source, requests ?? [], notices)
      : {};
    return {
      // A linked draft is for those who were not notified, so it does not suggest those who were.
      suggestedIds: isLinked ? [] : Object.keys(earlierCustomers),
      earlierCustomers,
    };
  }, [isLinked, notices, requests, source]);
}
