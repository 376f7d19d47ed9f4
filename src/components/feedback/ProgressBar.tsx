import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ProgressFill } from './ProgressFill';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, style }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.row, style]}
    >
      <ProgressFill progress={progress} thickness={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
