import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, useReducedMotion, useTheme } from '../../themes';
import { resolveGap, type Gap } from '../layout/Flex';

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
  const backgroundColor = useTheme().tones.neutral.fill;
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor }, style]}
    />
  );
}

interface SkeletonGroupProps extends PropsWithChildren {
  gap?: Gap;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its skeletons together, and reads as one "Loading" element. */
export function SkeletonGroup({ gap, style, children }: SkeletonGroupProps) {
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
      style={[{ gap: resolveGap(gap), opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

/** A skeleton of one card for each of `heights`. */
export function SkeletonCards({ heights }: { heights: number[] }) {
  return (
    <SkeletonGroup gap="md">
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}
