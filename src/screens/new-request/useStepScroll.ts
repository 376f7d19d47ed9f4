import { useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from '../../themes';

/** Brings a message at either end of a step into view. Pass `ref` as the step's `scrollRef`. */
export function useStepScroll() {
  const ref = useRef<ScrollView>(null);
  const animated = !useReducedMotion();

  return useMemo(
    () => ({
      ref,
      scrollToStart: () => ref.current?.scrollTo({ y: 0, animated }),
      scrollToEnd: () => ref.current?.scrollToEnd({ animated }),
    }),
    [animated],
  );
}
