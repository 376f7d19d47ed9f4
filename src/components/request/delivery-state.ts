import type { InstitutionResponse, Notification } from '../../types/api';

export type DeliveryState =
  'sending' | 'retrying' | 'sent' | 'failed' | InstitutionResponse;

/** An institution's answer takes precedence over the email's status. `at` is the state's instant. */
export function getDelivery(notification: Notification): {
  state: DeliveryState;
  at: string | null;
} {
  const { status, institutionResponse, attempts, nextAttemptAt } = notification;
  if (institutionResponse) {
    return { state: institutionResponse, at: notification.respondedAt };
  }
  if (status !== 'queued') {
    return { state: status, at: notification.sentAt };
  }
  return attempts > 0 && nextAttemptAt
    ? { state: 'retrying', at: nextAttemptAt }
    : { state: 'sending', at: null };
}
