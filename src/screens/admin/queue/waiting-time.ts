import { millisecondsInDay } from 'date-fns/constants';
import type { QueueItem } from '../../../types/api';
import { isOpenStatus } from '../../../utils/request';

/** Returns how long an undecided request has waited, and undefined for any other. */
export function getWaitingTime(
  { status, submittedAt }: Pick<QueueItem, 'status' | 'submittedAt'>,
  currentTime: number,
) {
  if (!isOpenStatus(status)) {
    return undefined;
  }
  const durationMs = currentTime - Date.parse(submittedAt);
  return { durationMs, isOverdue: durationMs > millisecondsInDay };
}
