import { useFocusEffect } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useMemo, useRef, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import {
  Banner,
  Screen,
  StackHeader,
  StepSegments,
  Typography,
  useToast,
} from '../../components';
import { useIsOnline } from '../../hooks';
import { selectIsCorrection, stepOpened } from '../../redux/draft/draft-slice';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { spacing, useReducedMotion } from '../../themes';
import { useStepNavigation } from './useStepNavigation';

type StepScreenProps = Omit<ComponentProps<typeof Screen>, 'header'>;

/**
 * The frame of every step. It records the step, so that the draft reopens there. A step with `scrollable={false}`
 * renders `StepHeading` in its own list.
 */
export function StepScreen({ children, ...screenProps }: StepScreenProps) {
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
    >
      {screenProps.scrollable !== false && <StepHeading />}
      {children}
    </Screen>
  );
}

/** The step's question and, in a resubmission, the note that it answers. */
export function StepHeading() {
  const { t } = useTranslation(['newRequest', 'request']);
  const { step } = useStepNavigation();
  const origin = useAppSelector(state => state.draft.origin);
  const isCorrection = useAppSelector(selectIsCorrection);

  return (
    <>
      <Typography variant="title">
        {t(
          isCorrection && step === 'NewAddress'
            ? 'correction.title'
            : `titles.${step}`,
        )}
      </Typography>
      {origin.kind === 'resubmission' && origin.adminNote !== null && (
        <Banner
          icon={MessageSquareText}
          tone="info"
          title={t('request:detail.note')}
          message={origin.adminNote}
        />
      )}
    </>
  );
}

/** Brings a message of a step into view. Pass `ref` as the step's `scrollRef`. */
export function useStepScroll() {
  const ref = useRef<ScrollView>(null);
  const animated = !useReducedMotion();

  return useMemo(
    () => ({
      ref,
      scrollToStart: () => ref.current?.scrollTo({ y: 0, animated }),
      scrollToOffset: (y: number) => ref.current?.scrollTo({ y, animated }),
      scrollToEnd: () => ref.current?.scrollToEnd({ animated }),
    }),
    [animated],
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
