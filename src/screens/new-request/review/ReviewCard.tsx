import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  Caption,
  Card,
  FieldMessage,
  LinkButton,
  Row,
} from '../../../components';
import type { DraftStep } from '../../../redux/draft/draft';
import { sizes, typography } from '../../../themes';
import { useStepNavigation } from '../useStepNavigation';

type EditableStep = Exclude<DraftStep, 'Review'>;

interface ReviewCardProps extends PropsWithChildren {
  heading?: { title: string; step: EditableStep };
  /** Why the card's content cannot be submitted. */
  error: string | undefined;
}

export function ReviewCard({ heading, error, children }: ReviewCardProps) {
  const { fontScale } = useWindowDimensions();
  // The negative margin keeps the link's touch target without enlarging the card.
  const linkHeight = typography.body.lineHeight * fontScale;
  const headingStyle = {
    marginVertical: Math.min(0, (linkHeight - sizes.touchTarget) / 2),
  };

  return (
    <Card stripe={error ? 'danger' : undefined} gap="sm">
      {heading && (
        <Row
          wrap
          gap="md"
          rowGap={0}
          justify="space-between"
          style={headingStyle}
        >
          <Caption>{heading.title}</Caption>
          <ChangeLink step={heading.step} />
        </Row>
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
