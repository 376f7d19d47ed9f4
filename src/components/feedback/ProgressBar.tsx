import {
  Animated,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTransitionValue } from '../../hooks';
import { radii, useTheme } from '../../themes';
import { Row } from '../layout/Flex';

interface ProgressFillProps {
  /** From 0 to 1. */
  progress: number;
  thickness: number;
}

/** A track whose filled part animates to `progress`. It fills the width of its row. */
function ProgressFill({ progress, thickness }: ProgressFillProps) {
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

interface StepSegmentsProps {
  count: number;
  completedCount: number;
  label: string;
  thickness?: number;
  style?: StyleProp<ViewStyle>;
}

export function StepSegments({
  count,
  completedCount,
  label,
  thickness = 4,
  style,
}: StepSegmentsProps) {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={completedCount}
      gap={5}
      style={style}
    >
      {Array.from({ length: count }, (_, index) => (
        <ProgressFill
          key={index}
          progress={index < completedCount ? 1 : 0}
          thickness={thickness}
        />
      ))}
    </Row>
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, style }: ProgressBarProps) {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={style}
    >
      <ProgressFill progress={progress} thickness={4} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radii.full, overflow: 'hidden' },
  fill: { borderRadius: radii.full, transformOrigin: 'left' },
});
