import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { NewRequestScreenProps } from '../../navigation/types';
import { DRAFT_STEPS, type DraftStep } from '../../redux/draft/draft';

type StepScreenProps = NewRequestScreenProps<DraftStep>;

/** The position of the current step, and the way forward from it. */
export function useStepNavigation() {
  const { t } = useTranslation('newRequest');
  const navigation = useNavigation<StepScreenProps['navigation']>();
  const { name: step, params } = useRoute<StepScreenProps['route']>();
  const stepIndex = DRAFT_STEPS.indexOf(step);
  const returnsToReview = params?.returnsToReview === true;

  /** Does nothing if the user has left the step, as they can while an upload is awaited. */
  function goToNextStep() {
    if (!navigation.isFocused()) {
      return;
    }
    if (returnsToReview) {
      navigation.goBack();
    } else {
      navigation.navigate(DRAFT_STEPS[stepIndex + 1]);
    }
  }

  return {
    navigation,
    step,
    stepIndex,
    returnsToReview,
    nextLabel: t(returnsToReview ? 'backToReview' : 'next'),
    goToNextStep,
  };
}
