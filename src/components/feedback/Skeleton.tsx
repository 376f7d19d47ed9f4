import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion, useTheme } from '../../themes';

const PULSE_DURATION_MS = 1600;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  height,
  width = '100%',
  radius = 6,
  style,
}: SkeletonProps) {
  const { tones } = useTheme();
  return (
    <View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: tones.neutral.fill,
        },
        style,
      ]}
    />
  );
}

interface SkeletonGroupProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Pulses its skeletons together, and reads as one "Loading" element. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}
