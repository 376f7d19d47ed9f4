import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { StepSegments, Typography } from '../../components';
import { spacing } from '../../themes';
import type { RequestStatus } from '../../types/api';

const ALL_LABELS_MIN_WIDTH = 350;

const steps = ['submitted', 'inReview', 'approved', 'notified'] as const;

export function RequestProgress({ status }: { status: RequestStatus }) {
  const { t } = useTranslation('home');
  const { width, fontScale } = useWindowDimensions();
  const currentStep = status === 'in_review' ? 'inReview' : 'submitted';
  const stepNumber = steps.indexOf(currentStep) + 1;
  const stepName = t(`progress.${currentStep}`);

  return (
    <View style={styles.progress}>
      <StepSegments
        count={steps.length}
        completedCount={stepNumber}
        thickness={6}
        label={t('progress.label', { step: stepName })}
      />
      <View aria-hidden style={styles.labels}>
        {width / fontScale >= ALL_LABELS_MIN_WIDTH ? (
          steps.map(step => (
            <Typography
              key={step}
              variant="tab"
              color={step === currentStep ? 'primary' : 'secondary'}
              style={styles.label}
            >
              {t(`progress.${step}`)}
            </Typography>
          ))
        ) : (
          <Typography variant="tab" style={styles.label}>
            {t('progress.position', {
              stepNumber,
              stepCount: steps.length,
              step: stepName,
            })}
          </Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  labels: { flexDirection: 'row', gap: 5 },
  label: { flex: 1 },
});
