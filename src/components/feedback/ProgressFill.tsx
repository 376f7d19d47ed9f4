import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations, radii, useTheme } from '../../themes';

interface ProgressFillProps {
  /** From 0 to 1. */
  progress: number;
  thickness: number;
}

/** A track whose filled part animates to `progress`. It fills the width of its row. */
export function ProgressFill({ progress, thickness }: ProgressFillProps) {
  const { colors } = useTheme();
  const shownProgress = useSharedValue(progress);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${shownProgress.get() * 100}%`,
  }));

  useEffect(() => {
    shownProgress.set(withTiming(progress, { duration: durations.medium }));
  }, [progress, shownProgress]);

  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <Animated.View
        style={[
          styles.fill,
          { height: thickness, backgroundColor: colors.accent },
          fillStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radii.full, overflow: 'hidden' },
  fill: { borderRadius: radii.full },
});
