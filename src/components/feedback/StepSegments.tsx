import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ProgressFill } from './ProgressFill';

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
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={completedCount}
      style={[styles.segments, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <ProgressFill
          key={index}
          progress={index < completedCount ? 1 : 0}
          thickness={thickness}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 5 },
});
