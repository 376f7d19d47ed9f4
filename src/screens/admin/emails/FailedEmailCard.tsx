import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Touchable, Typography } from '../../../components';
import { useFormatters } from '../../../i18n';
import { sizes, spacing, useTheme } from '../../../themes';
import type { FailedNotification } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { FailedEmailActions } from './FailedEmailActions';

export function FailedEmailCard({
  notification,
}: {
  notification: FailedNotification;
}) {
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
      />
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
