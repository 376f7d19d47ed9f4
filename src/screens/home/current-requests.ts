import type { Request } from '../../types/api';
import { isInEffect, isSameMove } from '../../utils/move';
import { isOpenStatus } from '../../utils/request';

/**
 * The requests that Home shows as cards, in their order. The move's approved request stays among them while a
 * correction or an extension is undecided, so that its `needs_you` notices stay visible. After a withdrawal or a
 * cancellation, the latest move in effect is the current one again. `requests` is newest first.
 */
export function listCurrentRequests(requests: Request[]): Request[] {
  const latest =
    requests.find(({ status }) => isOpenStatus(status)) ?? requests.at(0);
  if (latest === undefined) {
    return [];
  }
  const approved = requests
    .filter(request => isInEffect(request) && isSameMove(request, latest))
    .slice(0, 1);
  if (latest.status === 'rejected' && !latest.cancelledAt) {
    return [latest, ...approved];
  }
  return isOpenStatus(latest.status)
    ? [...approved, latest]
    : requests.filter(isInEffect).slice(0, 1);
}
