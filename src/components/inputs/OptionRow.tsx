import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../typography/Typography';

export interface OptionProps {
  label: string;
  description?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface OptionRowProps extends OptionProps {
  role: 'checkbox' | 'radio';
  checked: boolean;
  mark: ReactNode;
  onPress: () => void;
}

/** The row that Checkbox and RadioRow share. */
export function OptionRow({
  label,
  description,
  disabled = false,
  style,
  role,
  checked,
  mark,
  onPress,
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={description}
      disabled={disabled}
      haptic
      onPress={onPress}
      style={[styles.row, style]}
    >
      <View style={disabled && styles.disabled}>{mark}</View>
      <View style={styles.text}>
        <Typography
          variant="regular"
          color={disabled ? 'secondary' : 'primary'}
        >
          {label}
        </Typography>
        {description ? (
          <Typography variant="caption" color="secondary">
            {description}
          </Typography>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.4 },
});
