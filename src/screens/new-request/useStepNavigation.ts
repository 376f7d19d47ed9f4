import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { NewRequestScreenProps } from '../../navigation/types';
import { getDraftSteps, type DraftStep } from '../../redux/draft/draft';
import { useAppSelector } from '../../redux/hooks';

type StepScreenProps = NewRequestScreenProps<DraftStep>;

/** The position of the current step, and the way forward from it. */
export function useStepNavigation() {
  const { t } = useTranslation('newRequest');
  const navigation = useNavigation<StepScreenProps['navigation']>();
  const { name: step, params } = useRoute<StepScreenProps['route']>();
  const steps = useAppSelector(state => getDraftSteps(state.draft));
  // Only a Change link on the Review step opens a step that the draft skips.
  const stepIndex = steps.indexOf(steps.includes(step) ? step : 'Review');
  const returnsToReview = params?.returnsToReview === true;
  const differingField = params?.differingField;
  const returnsToLaterStep = returnsToReview || differingField !== undefined;

  /** Does nothing if the user has left the step, as they can while an upload is awaited. */
  function goToNextStep() {
    if (!navigation.isFocused()) {
      return;
    }
    if (returnsToLaterStep) {
      navigation.goBack();
    } else {
      navigation.navigate(steps[stepIndex + 1]);
    }
  }

  return {
    navigation,
    step,
    stepIndex,
    stepCount: steps.length,
    returnsToLaterStep,
    differingField,
    nextLabel: t(returnsToReview ? 'backToReview' : 'next'),
    goToNextStep,
  };
}
