import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useLastApprovedRequest, useRequestList } from '../../../hooks';
import { useGetRequestQuery } from '../../../redux/api';
import { selectLinkedRequest } from '../../../redux/draft/draft-slice';
import {
  collectMoveCustomers,
  type CustomersByInstitution,
} from '../../../redux/draft/household';
import { useAppSelector } from '../../../redux/hooks';

/** The institutions and customers of the move that the draft belongs to, or else of the last approved move. */
export function useEarlierInstitutions() {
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
    const earlierCustomers: CustomersByInstitution = source
      ? collectMoveCustomers(source, requests ?? [], notices)
      : {};
    return {
      // A linked draft suggests nothing, since the institutions of its move already have a notice.
      suggestedIds: isLinked ? [] : Object.keys(earlierCustomers),
      earlierCustomers,
    };
  }, [isLinked, notices, requests, source]);
}
