import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  useLastApprovedRequest,
  useRequestList,
} from '../../../hooks/useRequests';
import { requestApi } from '../../../redux/api';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import type { Request } from '../../../types/api';
import { isSameAddress } from '../../../utils/address';

interface EarlierInstitutions {
  /** Suggested in a section of their own. */
  suggestedIds: string[];
  /** Already notified of the draft's move. */
  notifiedIds: string[];
  earlierReferences: Record<string, string>;
}

/** "Tell more institutions" spreads one move over several approved requests. Keeps the order of `requests`. */
function listRequestsOfMove(source: Request, requests: Request[]): Request[] {
  const matches = requests.filter(request => isApprovedMove(request, source));
  return matches.some(({ id }) => id === source.id)
    ? matches
    : [source, ...matches];
}

function isApprovedMove(
  request: Request,
  move: Pick<Request, 'currentAddress' | 'newAddress'>,
): boolean {
  return (
    request.status === 'approved' &&
    isSameAddress(request.currentAddress, move.currentAddress) &&
    isSameAddress(request.newAddress, move.newAddress)
  );
}

/** In a copy, the institutions to which an email with the draft's addresses was sent. */
function useNotifiedIds(moveRequests: Request[]): string[] {
  const dispatch = useAppDispatch();
  const isCopy = useAppSelector(state => state.draft.origin.kind === 'copy');

  // Only a request's detail has the state of its emails.
  useEffect(() => {
    for (const { id } of isCopy ? moveRequests : []) {
      dispatch(
        requestApi.endpoints.getRequest.initiate(id, { subscribe: false }),
      );
    }
  }, [dispatch, isCopy, moveRequests]);

  return useAppSelector(
    ({ draft, requestCache }) =>
      requestCache.details
        .filter(request => isCopy && isApprovedMove(request, draft))
        .flatMap(({ notifications }) => notifications)
        .filter(({ status }) => status === 'sent')
        .map(({ institutionId }) => institutionId),
    shallowEqual,
  );
}

/** The institutions and customer references of the move that the draft copies, or else of the last approved move. */
export function useEarlierInstitutions(): EarlierInstitutions {
  const origin = useAppSelector(state => state.draft.origin);
  const lastRequest = useLastApprovedRequest();
  const { requests } = useRequestList();

  const moveRequests = useMemo(() => {
    const source =
      origin.kind === 'copy'
        ? requests?.find(({ id }) => id === origin.sourceRequestId)
        : lastRequest;
    return source ? listRequestsOfMove(source, requests ?? []) : [];
  }, [lastRequest, origin, requests]);
  const notifiedIds = useNotifiedIds(moveRequests);

  return useMemo(
    () => ({
      // A copy is for those who were not notified, so it does not suggest those who were.
      suggestedIds:
        origin.kind === 'copy'
          ? []
          : moveRequests.flatMap(request => request.institutionIds),
      notifiedIds,
      // The list is newest first, so the latest reference for an institution wins.
      earlierReferences: moveRequests.reduceRight<Record<string, string>>(
        (references, request) => ({
          ...references,
          ...request.customerReferences,
        }),
        {},
      ),
    }),
    [moveRequests, notifiedIds, origin],
  );
}
