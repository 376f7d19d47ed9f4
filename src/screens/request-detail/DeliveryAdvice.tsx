import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Typography } from '../../components';
import { getDelivery, INSTITUTION_TEXT_INSET } from '../../components/request';
import { spacing } from '../../themes';
import type { Notification } from '../../types/api';

interface DeliveryAdviceProps {
  notification: Notification;
  /** The labelled customer reference that the institution received. */
  referenceText?: string;
}

/** What the requester should do next, and the institution's note. Renders nothing without either. */
export function DeliveryAdvice({
  notification,
  referenceText,
}: DeliveryAdviceProps) {
  const { t } = useTranslation('request');
  const { state } = getDelivery(notification);
  const note = notification.institutionNote;
  const needsAction =
    state === 'failed' ||
    state === 'bounced' ||
    state === 'customer_not_found' ||
    state === 'contact_required';

  if (!needsAction && !note) {
    return null;
  }
  return (
    <Card style={styles.advice}>
      {needsAction && (
        <Typography variant="captionMedium">{t(`advice.${state}`)}</Typography>
      )}
      {needsAction && referenceText ? (
        <Typography variant="caption" color="secondary" selectable>
          {referenceText}
        </Typography>
      ) : null}
      {note ? (
        <Typography variant="caption" color="secondary" selectable>
          {t('advice.note', { note })}
        </Typography>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  advice: {
    gap: spacing.xs,
    marginLeft: INSTITUTION_TEXT_INSET,
    marginBottom: spacing.xs,
    padding: spacing.md,
  },
});
