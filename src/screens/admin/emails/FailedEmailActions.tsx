import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  Caption,
  Column,
  FieldMessage,
  LinkButton,
  Typography,
  useToast,
} from '../../../components';
import { useIsOnline, useServerCall } from '../../../hooks';
import {
  useDismissNotificationMutation,
  useResendNotificationMutation,
} from '../../../redux/api';
import type { Notification } from '../../../types/api';

interface FailedEmailCall {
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

/** The mail server's own words for a failed attempt. */
export function ServerReply({ reply }: { reply?: string | null }) {
  const { t } = useTranslation('admin');
  return reply ? (
    <Caption selectable numberOfLines={3}>
      {t('emails.serverReply', { reply })}
    </Caption>
  ) : null;
}

interface FailedEmailActionsProps {
  notification: Notification;
  institutionName: string;
  /** False once the request's documents are erased, when every resend goes without them. */
  hasDocuments: boolean;
  calls: FailedEmailCalls;
  /** More links, after the email's own. */
  children?: ReactNode;
}

/** Says why an email failed, and offers the ways to get it delivered. */
export function FailedEmailActions({
  notification,
  institutionName,
  hasDocuments,
  calls: { startCall, latestCall, isRunning, errorText },
  children,
}: FailedEmailActionsProps) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id, institutionId, failureCause = 'unknown' } = notification;
  const ownAction =
    latestCall?.notification.id === id ? latestCall.action : undefined;
  const runAction = (action: FailedEmailCall['action']) =>
    startCall({ action, notification, institutionName });

  const resendButton = (
    <Button
      compact
      icon={Send}
      label={t('emails.resend')}
      subject={institutionName}
      loading={isRunning && ownAction !== undefined && ownAction !== 'dismiss'}
      disabled={!isOnline}
      onPress={() => runAction('resend')}
    />
  );

  return (
    <Column gap="xs">
      <Typography>{t(`emails.causes.${failureCause}`)}</Typography>
      <ServerReply reply={notification.lastError} />
      <View>
        <LinkButton
          icon={Pencil}
          label={t('emails.correctAddress')}
          subject={institutionName}
          onPress={() =>
            navigation.navigate('InstitutionForm', { institutionId })
          }
        />
        {notification.attachDocuments && hasDocuments && (
          <LinkButton
            icon={Paperclip}
            label={t('emails.resendWithoutDocuments')}
            subject={institutionName}
            onPress={() => runAction('resendWithoutDocuments')}
          />
        )}
        {children}
      </View>
      {ownAction && <FieldMessage message={errorText} />}
      {notification.needsAttention ? (
        <ButtonRow>
          <Button
            compact
            variant="secondary"
            label={t('emails.dismiss')}
            subject={institutionName}
            loading={isRunning && ownAction === 'dismiss'}
            disabled={!isOnline}
            onPress={() => runAction('dismiss')}
          />
          {resendButton}
        </ButtonRow>
      ) : (
        resendButton
      )}
    </Column>
  );
}
