import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Flex';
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
  const backgroundColor = selected ? colors.text : colors.input;
  const color = selected ? colors.background : colors.text;

  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={selected}
      haptic
      onPress={onPress}
      style={styles.target}
    >
      <Row gap={6} justify="center" style={[styles.pill, { backgroundColor }]}>
        {role === 'checkbox' && selected && <Check size={15} color={color} />}
        <Typography
          variant="label"
          align="center"
          style={[styles.label, { color }]}
        >
          {label}
        </Typography>
      </Row>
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
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
});
