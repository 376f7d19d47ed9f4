import { Animated, StyleSheet, View } from 'react-native';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { radii, useTheme } from '../../themes';

interface ProgressFillProps {
  /** From 0 to 1. */
  progress: number;
  thickness: number;
}

/** A track whose filled part animates to `progress`. It fills the width of its row. */
export function ProgressFill({ progress, thickness }: ProgressFillProps) {
  const { colors } = useTheme();
  const scaleX = useTransitionValue(progress);

  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <Animated.View
        style={[
          styles.fill,
          {
            height: thickness,
            backgroundColor: colors.accent,
            transform: [{ scaleX }],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radii.full, overflow: 'hidden' },
  fill: { borderRadius: radii.full, transformOrigin: 'left' },
});
