import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../themes';
import { TouchableRow } from '../buttons/Touchable';
import { Column } from '../layout/Flex';
import { Caption } from '../typography/Caption';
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
    <TouchableRow
      gap="md"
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
      <Column fill>
        <Typography
          variant="regular"
          color={disabled ? 'secondary' : 'primary'}
        >
          {label}
        </Typography>
        {description ? <Caption>{description}</Caption> : null}
      </Column>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  disabled: { opacity: 0.4 },
});
