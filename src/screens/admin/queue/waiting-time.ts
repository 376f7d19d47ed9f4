import { millisecondsInDay } from 'date-fns/constants';
import type { QueueItem } from '../../../types/api';

/** Returns how long an undecided request has waited, and undefined for any other. */
export function getWaitingTime(
  { status, submittedAt }: Pick<QueueItem, 'status' | 'submittedAt'>,
  currentTime: number,
) {
  if (status !== 'pending' && status !== 'in_review') {
    return undefined;
  }
  const durationMs = currentTime - Date.parse(submittedAt);
  return { durationMs, isOverdue: durationMs > millisecondsInDay };
}
