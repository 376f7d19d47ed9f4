import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row, StepSegments, Typography } from '../../components';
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
    <Column gap="sm">
      <StepSegments
        count={steps.length}
        completedCount={stepNumber}
        thickness={6}
        label={t('progress.label', { step: stepName })}
      />
      <Row aria-hidden gap={5} align="stretch">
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
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
