import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import {
  useDismissNotificationMutation,
  useResendNotificationMutation,
} from '../../../redux/api';
import type { Notification } from '../../../types/api';

export interface FailedEmailCall {
  action: 'resend' | 'resendWithoutDocuments' | 'dismiss';
  notification: Notification;
  institutionName: string;
}

export type FailedEmailCalls = ReturnType<typeof useFailedEmailCalls>;

/**
 * Resends or dismisses one of `notifications` at a time. The list holds this
 * state, since a card leaves the screen as soon as its call has been applied.
 */
export function useFailedEmailCalls(notifications: Notification[]) {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  const [resendNotification] = useResendNotificationMutation();
  const [dismissNotification] = useDismissNotificationMutation();
  const [latestCall, setLatestCall] = useState<FailedEmailCall>();
  const { id, deliveryId } = latestCall?.notification ?? {};
  const current = notifications.find(notification => notification.id === id);
  const isDismissal = latestCall?.action === 'dismiss';

  const { runCall, isRunning, errorText } = useServerCall({
    isApplied: isDismissal
      ? !current?.needsAttention
      : current?.deliveryId !== deliveryId,
    onSuccess(result) {
      // After a lost response, an email that has left the list may have been handled by a colleague instead.
      const isConfirmed = result !== undefined || current !== undefined;
      const successKey = isDismissal ? 'emails.dismissed' : 'emails.resending';
      showToast(
        t(isConfirmed ? successKey : 'emails.handled', {
          name: latestCall?.institutionName,
        }),
      );
    },
  });

  function startCall(call: FailedEmailCall) {
    const { action, notification } = call;
    setLatestCall(call);
    return runCall(() =>
      action === 'dismiss'
        ? dismissNotification({ notification })
        : resendNotification({
            notification,
            dropAttachments: action === 'resendWithoutDocuments',
          }),
    );
  }

  return { startCall, latestCall, isRunning, errorText };
}
