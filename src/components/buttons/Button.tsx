import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, sizes, spacing, useTheme, type Theme } from '../../themes';
import { Typography } from '../typography/Typography';
import { Touchable } from './Touchable';
import { useExclusivePress } from './useExclusivePress';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

export interface ButtonAction {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
  icon?: LucideIcon;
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
  variant: ButtonVariant,
  isDisabled: boolean,
) {
  if (isDisabled) {
    return {
      fill: tones.neutral.fill,
      border: tones.neutral.fill,
      content: tones.neutral.text,
    };
  }
  return {
    primary: {
      fill: colors.accent,
      border: colors.accent,
      content: colors.onAccent,
    },
    secondary: { fill: undefined, border: colors.border, content: colors.text },
    danger: {
      fill: colors.destructive,
      border: colors.destructive,
      content: colors.onDestructive,
    },
  }[variant];
}

export function Button({
  label,
  onPress,
  icon: Icon,
  'aria-label': accessibleLabel = label,
  variant = 'primary',
  loading = false,
  disabled = false,
  compact = false,
  style,
}: ButtonProps) {
  const { fill, border, content } = getButtonColors(
    useTheme(),
    variant,
    disabled,
  );
  const handlePress = useExclusivePress(onPress, loading);

  return (
    <Touchable
      role="button"
      aria-label={accessibleLabel}
      aria-busy={loading}
      disabled={disabled}
      haptic={variant !== 'secondary' && !loading}
      onPress={handlePress}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: border },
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
