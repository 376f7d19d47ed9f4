import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mails from 'lucide-react-native/icons/mails';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, LinkButton, Touchable, Typography } from '../../../components';
import { useFormatters } from '../../../i18n';
import { sizes, spacing, useTheme } from '../../../themes';
import type { FailedNotification } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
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
  const { colors } = useTheme();
  const navigation = useNavigation();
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
  const requestText = joinIsolated([requesterName, referenceCode], ' · ');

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
      <Touchable
        role="button"
        aria-label={t('emails.openRequest', { request: requestText })}
        onPress={() => navigation.navigate('ReviewRequest', { requestId })}
        style={[styles.request, { borderColor: colors.border }]}
      >
        <Typography variant="captionMedium" style={styles.requestText}>
          {requestText}
        </Typography>
        <ChevronRight size={18} color={colors.secondaryText} />
      </Touchable>
      <FailedEmailActions
        notification={notification}
        institutionName={institutionName}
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
  request: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  requestText: { flex: 1 },
});
