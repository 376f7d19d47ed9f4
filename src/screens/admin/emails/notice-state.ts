import type { Notification } from '../../../types/api';

/** A closed notice is never sent again. Of a cancelled move, only the cancellation can be. */
export function isClosedNotice({
  isSuperseded,
  isCancelled,
  kind,
}: Notification): boolean {
  return Boolean(isSuperseded || (isCancelled && kind !== 'cancellation'));
}
