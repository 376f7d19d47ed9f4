import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../themes';

const PULSE_DURATION_MS = 800;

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
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
