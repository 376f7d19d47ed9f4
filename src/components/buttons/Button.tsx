import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, sizes, spacing, useTheme, type Theme } from '../../themes';
import { joinIsolated } from '../../utils/bidi';
import { Typography } from '../typography/Typography';
import { TouchableRow } from './Touchable';
import { useExclusivePress } from './useExclusivePress';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

export interface ButtonAction {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
  icon?: LucideIcon;
  /** What the action applies to. A screen reader reads it after `label`, which several buttons of a list share. */
  subject?: string;
  'aria-label'?: string;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant | 'disabled',
) {
  return {
    primary: { fill: colors.accent, content: colors.onAccent },
    secondary: { fill: undefined, content: colors.text },
    danger: { fill: colors.destructive, content: colors.onDestructive },
    disabled: { fill: tones.neutral.fill, content: tones.neutral.text },
  }[variant];
}

export function Button({
  label,
  onPress,
  icon: Icon,
  subject,
  'aria-label': accessibleLabel = joinIsolated([label, subject], ': '),
  variant = 'primary',
  loading = false,
  disabled = false,
  compact = false,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const { fill, content } = getButtonColors(
    theme,
    disabled ? 'disabled' : variant,
  );
  const { handlePress } = useExclusivePress(onPress);

  return (
    <TouchableRow
      gap="sm"
      role="button"
      aria-label={accessibleLabel}
      aria-busy={loading}
      disabled={disabled}
      haptic={variant !== 'secondary' && !loading}
      onPress={loading ? undefined : handlePress}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: fill ?? theme.colors.border },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={content} />}
      {!loading && Icon && <Icon size={compact ? 16 : 20} color={content} />}
      <Typography
        variant={compact ? 'label' : 'strong'}
        align="center"
        style={[styles.label, { color: content }]}
      >
        {label}
      </Typography>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
