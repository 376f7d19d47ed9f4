import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  FieldMessage,
  LinkButton,
  Typography,
  useToast,
} from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useResendNotificationMutation } from '../../../redux/api';
import { spacing } from '../../../themes';
import type { Notification } from '../../../types/api';

interface FailedEmailActionsProps {
  notification: Notification;
  institutionName: string;
}

/** Says why an email failed, and offers the ways to get it delivered. */
export function FailedEmailActions({
  notification,
  institutionName,
}: FailedEmailActionsProps) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { getErrorText } = useErrorText();
  const [resendNotification, { error, isLoading }] =
    useResendNotificationMutation();
  const { id, institutionId, failureCause = 'unknown' } = notification;
  const nameAction = (label: string) => ({
    label,
    'aria-label': `${label}: ${institutionName}`,
  });

  async function resendEmail(dropAttachments: boolean) {
    const { data } = await resendNotification({ id, dropAttachments });
    if (data) {
      showToast(t('emails.resending', { name: institutionName }));
    }
  }

  return (
    <View style={styles.content}>
      <Typography>{t(`emails.causes.${failureCause}`)}</Typography>
      {notification.lastError ? (
        <Typography
          variant="caption"
          color="secondary"
          selectable
          numberOfLines={3}
        >
          {t('emails.serverReply', { reply: notification.lastError })}
        </Typography>
      ) : null}
      <View>
        <LinkButton
          icon={Pencil}
          {...nameAction(t('emails.correctAddress'))}
          onPress={() =>
            navigation.navigate('InstitutionForm', { institutionId })
          }
        />
        {notification.attachDocuments && (
          <LinkButton
            icon={Paperclip}
            {...nameAction(t('emails.resendWithoutDocuments'))}
            onPress={() => resendEmail(true)}
          />
        )}
      </View>
      {error && <FieldMessage message={getErrorText(error)} />}
      <Button
        compact
        icon={Send}
        {...nameAction(t('emails.resend'))}
        loading={isLoading}
        disabled={!isOnline}
        onPress={() => resendEmail(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
});
