import type { InstitutionResponse, Notification } from '../../types/api';

export type DeliveryState =
  | 'sending'
  | 'retrying'
  | 'sent'
  | 'unconfirmed'
  | 'failed'
  | 'bounced'
  | 'superseded'
  | InstitutionResponse;

/** An institution's answer takes precedence over the email's status. `at` is the state's instant. */
export function getDelivery(notification: Notification): {
  state: DeliveryState;
  at: string | null;
} {
  const { status, institutionResponse, attempts, nextAttemptAt } = notification;
  if (institutionResponse) {
    return { state: institutionResponse, at: notification.respondedAt };
  }
  if (status === 'sent') {
    // Without a bounce mailbox the server knows only that its relay accepted the email.
    return {
      state: notification.isBounceTracked ? 'sent' : 'unconfirmed',
      at: notification.sentAt,
    };
  }
  if (notification.isSuperseded) {
    return { state: 'superseded', at: null };
  }
  if (status === 'failed') {
    return {
      state: notification.failureCause === 'bounced' ? 'bounced' : 'failed',
      at: null,
    };
  }
  return attempts > 0 && nextAttemptAt
    ? { state: 'retrying', at: nextAttemptAt }
    : { state: 'sending', at: null };
}
