import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes';
import { OptionRow, type OptionProps } from './OptionRow';

/** Only the drawing: the enclosing control carries the role and the state. */
export const CheckboxMark = memo(function CheckboxMarkContent({
  checked,
}: {
  checked: boolean;
}) {
  const { colors } = useTheme();
  const markColors = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.secondaryText };

  return (
    <View style={[styles.mark, markColors]}>
      {checked && <Check size={17} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
});

interface CheckboxProps extends OptionProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ checked, onChange, ...optionProps }: CheckboxProps) {
  return (
    <OptionRow
      {...optionProps}
      role="checkbox"
      checked={checked}
      mark={<CheckboxMark checked={checked} />}
      onPress={() => onChange(!checked)}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
  },
});
