import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StepSegments, Typography } from '../../components';
import { spacing } from '../../themes';
import type { Notification, RequestStatus } from '../../types/api';

const steps = ['submitted', 'inReview', 'approved', 'notified'] as const;

interface RequestProgressProps {
  status: RequestStatus;
  notifications: Notification[];
}

function getCurrentStep({
  status,
  notifications,
}: RequestProgressProps): (typeof steps)[number] {
  if (status !== 'approved') {
    return status === 'in_review' ? 'inReview' : 'submitted';
  }
  const isAllSent =
    notifications.length > 0 &&
    notifications.every(notification => notification.status === 'sent');
  return isAllSent ? 'notified' : 'approved';
}

export function RequestProgress(props: RequestProgressProps) {
  const { t } = useTranslation('home');
  const currentStep = getCurrentStep(props);

  return (
    <View style={styles.progress}>
      <StepSegments
        count={steps.length}
        completedCount={steps.indexOf(currentStep) + 1}
        thickness={6}
        label={t('progress.label', { step: t(`progress.${currentStep}`) })}
      />
      <View aria-hidden style={styles.labels}>
        {steps.map(step => (
          <Typography
            key={step}
            variant="tab"
            color={step === currentStep ? 'primary' : 'secondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {t(`progress.${step}`)}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1, letterSpacing: -0.2 },
});
