import { useTranslation } from 'react-i18next';
import type {
  InstitutionResponse,
  MoveNotification,
  Notification,
} from '../../types/api';
import { isUnlisted, listNoticePeople, type MoveRow } from '../../utils/move';

/** An institution responds once for a whole notice, so it is unknown which of several people it could not find. */
export function getNotFoundSubject(notice: MoveNotification) {
  const [person, ...others] = listNoticePeople(notice);
  if (others.length > 0) {
    return 'several';
  }
  return person.isRequester ? 'requester' : 'member';
}

/** Returns the function that says why a row needs the requester. */
export function useProblemText() {
  const { t } = useTranslation('request');

  return (row: MoveRow): string => {
    if (isUnlisted(row)) {
      return t(row.isCorrected ? 'unlisted.corrected' : 'unlisted.problem');
    }
    const problem = getProblem(row);
    return problem === 'customer_not_found'
      ? t(`problem.customer_not_found.${getNotFoundSubject(row)}`, {
          name: listNoticePeople(row)[0].fullName,
        })
      : t(`problem.${problem}`);
  };
}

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

/** Returns the cause of the progress `needs_you`. */
export function getProblem({
  institutionResponse,
  failureCause,
}: Notification) {
  if (institutionResponse && institutionResponse !== 'updated') {
    return institutionResponse;
  }
  return failureCause === 'bounced' ? 'bounced' : 'failed';
}
