import { useFocusEffect } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Screen,
  StackHeader,
  StepSegments,
  useToast,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { stepOpened } from '../../redux/draft/draft-slice';
import { useAppStore } from '../../redux/hooks';
import { spacing } from '../../themes';
import { useStepNavigation } from './useStepNavigation';

type StepScreenProps = Omit<ComponentProps<typeof Screen>, 'header'>;

/** The frame of every step. It records the step, so that the draft reopens there. */
export function StepScreen(screenProps: StepScreenProps) {
  const { t } = useTranslation('newRequest');
  const store = useAppStore();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { navigation, step, stepIndex, stepCount, returnsToLaterStep } =
    useStepNavigation();
  const title = t('step', { number: stepIndex + 1, total: stepCount });

  useFocusEffect(
    useCallback(() => {
      if (!returnsToLaterStep) {
        store.dispatch(stepOpened(step));
      }
    }, [returnsToLaterStep, step, store]),
  );

  function closeForm() {
    navigation.getParent()?.goBack();
    if (store.getState().draft.isEdited) {
      showToast(t('draft.saved'));
    }
  }

  return (
    <Screen
      {...screenProps}
      header={
        <>
          <StackHeader
            title={title}
            onBack={
              stepIndex > 0 || returnsToLaterStep
                ? () => navigation.goBack()
                : undefined
            }
            onClose={closeForm}
          />
          <StepSegments
            count={stepCount}
            completedCount={stepIndex + 1}
            label={title}
            style={styles.segments}
          />
          {!isOnline && (
            <Banner
              fullWidth
              icon={WifiOff}
              tone="warning"
              message={t('offline')}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
