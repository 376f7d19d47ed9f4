import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../../components';
import type { DraftStep } from '../../../redux/draft/draft';
import { useStepNavigation } from '../useStepNavigation';

/** Opens `step` above the Review step, so that both its button and the back gesture return there. */
export function ChangeLink({ step }: { step: Exclude<DraftStep, 'Review'> }) {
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
