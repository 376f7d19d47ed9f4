import { useEffect, useState } from 'react';
import { Animated, Easing, type EasingFunction } from 'react-native';
import { durations, useReducedMotion } from '../themes';

const easeOut = Easing.out(Easing.cubic);

interface TransitionOptions {
  /** The value to animate from after mounting. By default, only a change of target animates. */
  initialValue?: number;
  easing?: EasingFunction;
}

/**
 * Returns a value that animates to `target` on the native driver, so it suits
 * only opacity and transforms. With reduce-motion on, it changes at once.
 */
export function useTransitionValue(
  target: number,
  { initialValue = target, easing = easeOut }: TransitionOptions = {},
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(
    () => new Animated.Value(isMotionReduced ? target : initialValue),
  );

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(target);
      return;
    }
    const animation = Animated.timing(value, {
      toValue: target,
      duration: durations.medium,
      easing,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [easing, isMotionReduced, target, value]);

  return value;
}

/** Returns the style that fades a view in after mounting, while it rises by `distance` points. */
export function useEntranceStyle(distance: number) {
  const progress = useTransitionValue(1, { initialValue: 0 });

  return {
    opacity: progress,
    transform: [
      {
        translateY: progress.interpolate({
          inputRange: [0, 1],
          outputRange: [distance, 0],
        }),
      },
    ],
  };
}
