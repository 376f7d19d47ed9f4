import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing, useTheme } from '../../themes';
import { Icon } from '../badges/Icon';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../typography/Typography';
import { FieldLayout, type FieldProps } from './FieldLayout';
import { getBoxColors, inputStyles } from './input-styles';

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Shows the current choice; `onPress` opens the picker. */
export function SelectField({
  value,
  placeholder = '',
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const theme = useTheme();
  const text = value || placeholder;

  return (
    <FieldLayout {...fieldProps}>
      <Touchable
        role="button"
        aria-label={text ? `${fieldProps.label}, ${text}` : fieldProps.label}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          inputStyles.box,
          inputStyles.row,
          getBoxColors(theme, { isInvalid: Boolean(fieldProps.error) }),
        ]}
      >
        <Typography
          variant="regular"
          color={value ? 'primary' : 'secondary'}
          style={styles.value}
        >
          {text}
        </Typography>
        <Icon icon={icon} />
      </Touchable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
