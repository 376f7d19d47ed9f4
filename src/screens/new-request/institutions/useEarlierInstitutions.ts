import { useMemo } from 'react';
import {
  useLastApprovedRequest,
  useRequestList,
} from '../../../hooks/useRequests';
import { useAppSelector } from '../../../redux/hooks';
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
  const matches = requests.filter(
    ({ status, currentAddress, newAddress }) =>
      status === 'approved' &&
      isSameAddress(currentAddress, source.currentAddress) &&
      isSameAddress(newAddress, source.newAddress),
  );
  return matches.some(({ id }) => id === source.id)
    ? matches
    : [source, ...matches];
}

/** The institutions and customer references of the move that the draft copies, or else of the last approved move. */
export function useEarlierInstitutions(): EarlierInstitutions {
  const origin = useAppSelector(state => state.draft.origin);
  const lastRequest = useLastApprovedRequest();
  const { requests } = useRequestList();

  return useMemo(() => {
    const source =
      origin.kind === 'copy'
        ? requests?.find(({ id }) => id === origin.sourceRequestId)
        : lastRequest;
    const moveRequests = source
      ? listRequestsOfMove(source, requests ?? [])
      : [];
    const institutionIds = moveRequests.flatMap(
      request => request.institutionIds,
    );
    // The list is newest first, so the latest reference for an institution wins.
    const earlierReferences = moveRequests.reduceRight<Record<string, string>>(
      (references, request) => ({
        ...references,
        ...request.customerReferences,
      }),
      {},
    );
    // A copy is for those who were not notified, so it does not suggest those who were.
    return origin.kind === 'copy'
      ? {
          suggestedIds: [],
          notifiedIds: [...origin.notifiedInstitutionIds, ...institutionIds],
          earlierReferences,
        }
      : { suggestedIds: institutionIds, notifiedIds: [], earlierReferences };
  }, [lastRequest, origin, requests]);
}
