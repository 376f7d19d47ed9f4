import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Request } from '../../types/api';
import {
  MAX_DAYS_IN_PAST,
  toCalendarDate,
  toLocalNoon,
} from '../../utils/calendar-date';
import { isInEffect, isSameMove } from '../../utils/move';
import { isOpenStatus } from '../../utils/request';

const OFFER_DAYS_BEFORE_END = 30;

/**
 * Returns the temporary move that Home offers to reverse at `now`. The offer starts once the move has, since a new
 * move replaces its notices, and lasts while its end date is a valid effective date. `requests` is newest first.
 */
export function findMoveToReverse(requests: Request[], now: Date) {
  const move = requests.find(isInEffect);
  if (!move?.endDate || move.effectiveDate > toCalendarDate(now)) {
    return undefined;
  }
  const [latest] = requests;
  const hasUnfinishedRequest =
    requests.some(({ status }) => isOpenStatus(status)) ||
    (latest.status === 'rejected' &&
      !latest.cancelledAt &&
      !isSameMove(latest, move));
  const daysUntilEnd = differenceInCalendarDays(toLocalNoon(move.endDate), now);
  const isNearEnd =
    daysUntilEnd <= OFFER_DAYS_BEFORE_END && daysUntilEnd >= -MAX_DAYS_IN_PAST;
  return isNearEnd && !hasUnfinishedRequest
    ? { move, endDate: move.endDate, hasEnded: daysUntilEnd < 0 }
    : undefined;
}
