import type { InstitutionResponse, Notification } from '../../types/api';

export type DeliveryState =
  | 'sending'
  | 'retrying'
  | 'sent'
  | 'unconfirmed'
  | 'failed'
  | 'bounced'
  | 'superseded'
  | 'reminded'
  | 'sorted'
  | 'cancelled'
  | 'cancellation_queued'
  | 'cancellation_sent'
  | 'cancellation_failed'
  | InstitutionResponse;

/** A cancellation takes precedence over an institution's answer, and an answer over the email's status. `at` is the state's instant. */
export function getDelivery(notification: Notification): {
  state: DeliveryState;
  at: string | null;
} {
  const { status, institutionResponse, attempts, nextAttemptAt } = notification;
  if (notification.kind === 'cancellation') {
    return status === 'failed' && notification.isSuperseded
      ? { state: 'superseded', at: null }
      : { state: `cancellation_${status}`, at: notification.sentAt };
  }
  if (notification.isCancelled) {
    return { state: 'cancelled', at: null };
  }
  if (notification.sortedAt && institutionResponse !== 'updated') {
    return { state: 'sorted', at: notification.sortedAt };
  }
  if (institutionResponse) {
    return { state: institutionResponse, at: notification.respondedAt };
  }
  if (status === 'sent' && notification.remindedAt) {
    return { state: 'reminded', at: notification.remindedAt };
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

/** Why a notice whose progress is `needs_you` needs the requester. */
export function getProblem({
  institutionResponse,
  failureCause,
}: Notification) {
  if (institutionResponse && institutionResponse !== 'updated') {
    return institutionResponse;
  }
  return failureCause === 'bounced' ? 'bounced' : 'failed';
}
