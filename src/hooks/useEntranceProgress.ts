import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { durations } from '../themes';

/** Runs from 0 to 1 after mounting. With reduce-motion on, Reanimated skips to 1. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durations.medium,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress]);

  return progress;
}
