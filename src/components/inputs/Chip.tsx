import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../typography/Typography';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** Use `checkbox` where several chips can be selected. */
  role?: 'radio' | 'checkbox';
}

/** One of a set of choices. The target is taller than the pill, so wrapped rows need no row gap. */
export function Chip({ label, selected, onPress, role = 'radio' }: ChipProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      haptic
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: selected ? colors.text : colors.input },
        ]}
      >
        <Typography
          variant="label"
          align="center"
          style={{ color: selected ? colors.background : colors.text }}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
});
