import type { Request, RequestDetail } from '../../types/api';
import type { RootState } from '../store';

/** The detail of the approved request that the draft corrects or extends. The open form keeps it current. */
export function selectLinkedDetail({
  draft,
  requestCache,
}: RootState): RequestDetail | undefined {
  return requestCache.details.find(
    ({ id }) => id === draft.moveLink?.requestId,
  );
}

/** Falls back to the list's copy, since the cache keeps only the latest details. */
export function selectLinkedRequest(state: RootState): Request | undefined {
  const { draft, requestCache } = state;
  return (
    selectLinkedDetail(state) ??
    requestCache.list?.find(({ id }) => id === draft.moveLink?.requestId)
  );
}
