import Mails from 'lucide-react-native/icons/mails';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, LinkButton, Typography } from '../../../components';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { FailedNotification } from '../../../types/api';
import { RequestLink } from '../RequestLink';
import { FailedEmailActions } from './FailedEmailActions';
import type { FailedEmailCalls } from './useFailedEmailCalls';

interface FailedEmailCardProps {
  notification: FailedNotification;
  /** How many emails to this institution have failed, this one included. */
  institutionFailureCount: number;
  calls: FailedEmailCalls;
  onResendInstitution: () => void;
}

export function FailedEmailCard({
  notification,
  institutionFailureCount,
  calls,
  onResendInstitution,
}: FailedEmailCardProps) {
  const { t } = useTranslation('admin');
  const { formatInlineDateTime } = useFormatters();
  const {
    institutionName,
    institutionEmail,
    recipientEmail,
    requesterName,
    referenceCode,
    requestId,
  } = notification;
  const isAddressCorrected =
    recipientEmail && recipientEmail !== institutionEmail;

  return (
    <Card stripe="danger" style={styles.card}>
      <View>
        <Typography variant="strong">{institutionName}</Typography>
        <Typography variant="caption" color="secondary">
          {t('emails.failedAt', {
            email: recipientEmail || institutionEmail,
            time: formatInlineDateTime(notification.updatedAt),
          })}
        </Typography>
        {isAddressCorrected ? (
          <Typography variant="captionMedium" color="success">
            {t('emails.newAddress', { email: institutionEmail })}
          </Typography>
        ) : null}
      </View>
      <RequestLink
        requestId={requestId}
        requesterName={requesterName}
        referenceCode={referenceCode}
      />
      <FailedEmailActions
        notification={notification}
        institutionName={institutionName}
        hasDocuments={notification.hasDocuments}
        calls={calls}
      >
        {institutionFailureCount > 1 && (
          <LinkButton
            icon={Mails}
            label={t('resendAll.institutionAction', {
              count: institutionFailureCount,
              name: institutionName,
            })}
            onPress={onResendInstitution}
          />
        )}
      </FailedEmailActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
