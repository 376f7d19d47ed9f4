import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../../themes';
import { Typography } from '../typography/Typography';

interface BadgeProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  icon: Icon,
  tone,
  numberOfLines,
  style,
}: BadgeProps) {
  const { text, fill } = useTheme().tones[tone];

  // The outer row keeps the pill at its content width inside a column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.row, styles.pill, { backgroundColor: fill }]}>
        <Icon size={14} color={text} />
        <Typography
          variant="badge"
          color={tone}
          // A larger word would break in the narrow column of a row.
          maxFontSizeMultiplier={1.5}
          numberOfLines={numberOfLines}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    gap: 5,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
