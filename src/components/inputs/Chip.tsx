import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../typography/Typography';

interface ChipProps {
  label: string;
  'aria-label'?: string;
  selected: boolean;
  onPress: () => void;
  /** Use `checkbox` where several chips can be selected. */
  role?: 'radio' | 'checkbox';
}

/** One of a set of choices. The target is taller than the pill, so wrapped rows need no row gap. */
export function Chip({
  label,
  'aria-label': accessibleLabel = label,
  selected,
  onPress,
  role = 'radio',
}: ChipProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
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
        {role === 'checkbox' && selected && (
          <Check size={15} color={colors.background} />
        )}
        <Typography
          variant="label"
          align="center"
          style={[
            styles.label,
            { color: selected ? colors.background : colors.text },
          ]}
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
  label: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
});
