import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  FieldMessage,
  LinkButton,
  Typography,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../themes';
import type { Notification } from '../../../types/api';
import { ServerReply } from './ServerReply';
import type { FailedEmailCall, FailedEmailCalls } from './useFailedEmailCalls';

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
  const nameAction = (label: string) => ({
    label,
    'aria-label': `${label}: ${institutionName}`,
  });

  const ownAction =
    latestCall?.notification.id === id ? latestCall.action : undefined;
  const runAction = (action: FailedEmailCall['action']) =>
    startCall({ action, notification, institutionName });

  const resendButton = (
    <Button
      compact
      icon={Send}
      {...nameAction(t('emails.resend'))}
      loading={isRunning && ownAction !== undefined && ownAction !== 'dismiss'}
      disabled={!isOnline}
      onPress={() => runAction('resend')}
    />
  );

  return (
    <View style={styles.content}>
      <Typography>{t(`emails.causes.${failureCause}`)}</Typography>
      <ServerReply lastError={notification.lastError} />
      <View>
        <LinkButton
          icon={Pencil}
          {...nameAction(t('emails.correctAddress'))}
          onPress={() =>
            navigation.navigate('InstitutionForm', { institutionId })
          }
        />
        {notification.attachDocuments && hasDocuments && (
          <LinkButton
            icon={Paperclip}
            {...nameAction(t('emails.resendWithoutDocuments'))}
            onPress={() => runAction('resendWithoutDocuments')}
          />
        )}
        {children}
      </View>
      {ownAction && errorText ? <FieldMessage message={errorText} /> : null}
      {notification.needsAttention ? (
        <ButtonRow>
          <Button
            compact
            variant="secondary"
            {...nameAction(t('emails.dismiss'))}
            loading={isRunning && ownAction === 'dismiss'}
            disabled={!isOnline}
            onPress={() => runAction('dismiss')}
          />
          {resendButton}
        </ButtonRow>
      ) : (
        resendButton
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
});
