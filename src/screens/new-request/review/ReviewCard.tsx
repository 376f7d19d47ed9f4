import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Card, FieldMessage, LinkButton } from '../../../components';
import type { DraftStep } from '../../../redux/draft/draft';
import { useStepNavigation } from '../useStepNavigation';

type EditableStep = Exclude<DraftStep, 'Review'>;

interface ReviewCardProps extends PropsWithChildren {
  heading?: { title: string; step: EditableStep };
  /** Why the card's content cannot be submitted. */
  error: string | undefined;
}

export function ReviewCard({ heading, error, children }: ReviewCardProps) {
  return (
    <Card stripe={error ? 'danger' : undefined} gap="sm">
      {heading && (
        <View style={styles.heading}>
          <Caption style={styles.title}>{heading.title}</Caption>
          <ChangeLink step={heading.step} />
        </View>
      )}
      {children}
      <FieldMessage message={error} />
    </Card>
  );
}

/** Opens `step` above the Review step, so that both its button and the back gesture return there. */
export function ChangeLink({ step }: { step: EditableStep }) {
  const { t } = useTranslation('newRequest');
  const { navigation } = useStepNavigation();

  return (
    <LinkButton
      label={t('review.change')}
      aria-label={t(`review.changeLabels.${step}`)}
      onPress={() => navigation.navigate(step, { returnsToReview: true })}
    />
  );
}

const styles = StyleSheet.create({
  // Negative margins keep the link's 44-point target without enlarging the card.
  heading: { flexDirection: 'row', alignItems: 'center', marginVertical: -12 },
  title: { flex: 1 },
});
